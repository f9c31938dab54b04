import { useEffect } from 'react';
import { MINUTE } from '@foredue/core/time/units';
import { deviceClock } from '@/services/device/clock';
import { clockTicked } from '@/store/clock/slice';
import { useAppDispatch } from '@/store/hooks';
import { useIsForeground } from '../device/useIsForeground';

/** Moves the store's clock on the minute, and whenever the app comes back. */
export function useClockTicks(): void {
  const dispatch = useAppDispatch();
  const isForeground = useIsForeground();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const tick = (): void => {
      dispatch(clockTicked(deviceClock()));
      timer = setTimeout(tick, MINUTE - (Date.now() % MINUTE));
    };
    tick();
    return () => clearTimeout(timer);
  }, [dispatch, isForeground]);
}
