import { useEffect } from 'react';
import { HOUR } from '@foredue/core/time/units';
import { selectSignedIn } from '@/store/account/slice';
import { selectClock } from '@/store/clock/slice';
import { reportFailure } from '@/store/feedback/thunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { syncCanvasOnSchedule } from '@/store/school/canvas';
import { useIsForeground } from '../device/useIsForeground';

/** Sees whether a Canvas sync is due on opening, on reconnecting, and each hour while open. */
export function useCanvasSchedule(): void {
  const dispatch = useAppDispatch();
  const signedIn = useAppSelector(selectSignedIn);
  const isOffline = useAppSelector((state) => state.sync.isOffline);
  const hour = useAppSelector((state) => Math.floor(selectClock(state).now / HOUR));
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!signedIn || !isForeground || isOffline) return;
    dispatch(syncCanvasOnSchedule()).catch((error: unknown) => dispatch(reportFailure(error)));
  }, [dispatch, signedIn, isForeground, isOffline, hour]);
}
