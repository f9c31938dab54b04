import { randomUUID } from 'expo-crypto';
import type { Edit } from '@foredue/core/sync/edit';
import type { Database } from '@/services/database/database';
import type { ShownRecords } from '@/services/database/recordRows';
import type { Replica } from '@/services/database/replica';
import { writeEdits } from '@/services/database/writeEdits';
import { selectOwner } from '../account/slice';
import { confirmationShown } from '../feedback/slice';
import { showFailure } from '../feedback/thunks';
import type { AppThunk } from '../state';
import { editsQueued } from '../sync/slice';
import { recordsStored } from './slice';

const NOT_SAVED =
  'That couldn’t be saved. Your device may be out of space; free some and try again.';

export function replicaOf(database: Database, owner: string): Replica {
  return { database, owner, now: () => Date.now(), newId: randomUUID };
}

/** Shows newly stored records, unless their owner has left in the meantime. */
export function showRecords(owner: string, records: ShownRecords): AppThunk<void> {
  return (dispatch, getState) => {
    if (selectOwner(getState()) === owner) dispatch(recordsStored(records));
  };
}

/**
 * The one way to change records: all of the edits are stored, or the student is told that none
 * was. Given a message, it confirms with that and offers Undo.
 */
export function save(edits: readonly Edit[], undoMessage?: string): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { database }) => {
    const owner = selectOwner(getState());
    if (owner === null) return false;
    if (edits.length === 0) return true;
    try {
      const { records, undo } = await writeEdits(replicaOf(database, owner), edits);
      dispatch(showRecords(owner, records));
      dispatch(editsQueued());
      // A second tap that changed nothing must not replace the first one's undo.
      if (undoMessage && undo.length > 0)
        dispatch(confirmationShown({ message: undoMessage, undo }));
      return true;
    } catch (error) {
      dispatch(showFailure(error, NOT_SAVED));
      return false;
    }
  };
}
