import { Mutex } from 'async-mutex';
import type { PushRequest } from '@foredue/core/sync/protocol';
import { entriesIn } from '@/services/database/changeQueue';
import { readProgress } from '@/services/database/syncProgress';
import { deviceZoneName } from '@/services/device/clock';
import { patientApi } from '@/services/sync/patientApi';
import { requeueRejected } from '@/services/sync/push';
import { syncOnce } from '@/services/sync/syncOnce';
import type { SyncRun } from '@/services/sync/syncRun';
import { sessionApi } from '../account/sessionApi';
import { selectOwner, selectSignedIn } from '../account/slice';
import { reportFailure } from '../feedback/thunks';
import { replicaOf, showRecords } from '../records/thunks';
import type { AppThunk } from '../state';
import { syncUpdated } from './slice';

const rounds = new Mutex();

function reportZone({ api, timeZone }: SyncRun): AppThunk {
  return async (dispatch, getState) => {
    if (getState().sync.reportedZone === timeZone) return;
    await api({
      method: 'POST',
      url: '/sync',
      data: { changes: [], timeZone } satisfies PushRequest,
    });
    dispatch(syncUpdated({ reportedZone: timeZone }));
  };
}

export function loadSyncStatus(owner: string): AppThunk {
  return async (dispatch, getState, { database }) => {
    const { syncedAt } = await database.read((sql) => readProgress(sql, owner));
    const rejected = await database.read((sql) => entriesIn(sql, owner, 'rejected'));
    const problems = Object.fromEntries(
      rejected.map(({ change, problem }) => [change.entityId, problem ?? '']),
    );
    if (selectOwner(getState()) === owner) dispatch(syncUpdated({ syncedAt, problems }));
  };
}

/** Sends the queue and fetches what is new. Never throws; false means that it will need a retry. */
export function sync({ retryRejected = false } = {}): AppThunk<Promise<boolean>> {
  return (dispatch, getState, { database }) =>
    rounds.runExclusive(async () => {
      const owner = selectSignedIn(getState())?.user.id;
      if (owner === undefined) return true;
      const setOffline = (isOffline: boolean): void => {
        if (selectOwner(getState()) === owner) dispatch(syncUpdated({ isOffline }));
      };
      const run: SyncRun = {
        ...replicaOf(database, owner),
        api: patientApi(dispatch(sessionApi()), () => setOffline(true)),
        timeZone: deviceZoneName(),
        onRecords: (records) => dispatch(showRecords(owner, records)),
      };
      try {
        if (retryRejected) await requeueRejected(run);
        await dispatch(reportZone(run));
        await syncOnce(run);
        await dispatch(loadSyncStatus(owner));
        setOffline(false);
        return true;
      } catch (error) {
        dispatch(reportFailure(error));
        setOffline(true);
        return false;
      }
    });
}
