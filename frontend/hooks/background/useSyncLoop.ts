import NetInfo, { useNetInfo } from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { MINUTE, SECOND } from '@foredue/core/time/units';
import { selectSignedIn } from '@/store/account/slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { syncUpdated } from '@/store/sync/slice';
import { loadSyncStatus, sync } from '@/store/sync/thunks';
import { useIsForeground } from '../device/useIsForeground';

const SETTLE_MS = 200;
const POLL_MS = 5 * SECOND;

// Sync itself shows whether the server answers, and the trial must make no request at all.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Doubles with each failure, and is spread so that a whole school does not retry at once. */
function retryDelay(failures: number): number {
  return Math.min(2 ** failures * SECOND, MINUTE) * (0.75 + Math.random() / 2);
}

/** Syncs on opening, after a save, when the connection returns, and every few seconds while open. */
export function useSyncLoop(): void {
  const dispatch = useAppDispatch();
  const signedIn = useAppSelector(selectSignedIn);
  const saves = useAppSelector((state) => state.sync.saves);
  const isForeground = useIsForeground();
  const isDisconnected = useNetInfo().isConnected === false;

  useEffect(() => {
    if (signedIn) void dispatch(loadSyncStatus(signedIn.user.id));
  }, [dispatch, signedIn]);

  useEffect(() => {
    if (!signedIn) return undefined;
    if (isDisconnected) dispatch(syncUpdated({ isOffline: true }));

    // One last try, with no timer, since Android holds them all once the app is left.
    if (!isForeground) return void dispatch(sync());

    let isStopped = false;
    let timer: ReturnType<typeof setTimeout>;
    const syncAfter = (delay: number, failures: number): void => {
      timer = setTimeout(() => {
        void dispatch(sync()).then((succeeded) => {
          if (isStopped) return;
          if (succeeded) syncAfter(POLL_MS, 0);
          else syncAfter(retryDelay(failures + 1), failures + 1);
        });
      }, delay);
    };
    syncAfter(SETTLE_MS, 0);

    return () => {
      isStopped = true;
      clearTimeout(timer);
    };
  }, [dispatch, signedIn, saves, isForeground, isDisconnected]);
}
