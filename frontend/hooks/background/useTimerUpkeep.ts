import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { endOfRun, isRunningOn } from '@foredue/core/focus/timer';
import { selectClock } from '@/store/clock/slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectCurrentSession } from '@/store/timer/selectors';
import { settleSessions } from '@/store/timer/thunks';

/** Completes this device's timer at zero, or on return if that passed unseen, and shows the result. */
export function useTimerUpkeep(): void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const session = useAppSelector(selectCurrentSession);
  const deviceId = useAppSelector((state) => state.settings.deviceId);
  const clock = useAppSelector(selectClock);

  useEffect(() => {
    if (!session) return undefined;
    const end = isRunningOn(deviceId, session) ? endOfRun(session) : undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const check = (): void => {
      const now = Date.now();
      void dispatch(settleSessions());
      if (end === undefined) return;
      if (now < end) timer = setTimeout(check, end - now);
      else navigation.navigate('Timer', { id: session.id });
    };
    check();
    return () => clearTimeout(timer);
  }, [dispatch, navigation, session, deviceId, clock]);
}
