import { useWatch, type Control } from 'react-hook-form';
import { sessionFrom, sessionSchema, type SessionValues } from '@foredue/core/planner/sessionForm';
import { getSessionWarnings } from '@foredue/core/planner/sessionWarnings';
import type { FocusSession } from '@foredue/core/records/focusSession';
import { selectClock } from '@/store/clock/slice';
import { useAppSelector } from '@/store/hooks';
import { selectWorkload } from '@/store/plan/selectors';

export function useSessionWarnings(
  control: Control<SessionValues>,
  otherSessions: readonly FocusSession[],
): string[] {
  const values = useWatch({ control }) as SessionValues;
  const workload = useAppSelector(selectWorkload);
  const clock = useAppSelector(selectClock);
  if (!sessionSchema(() => clock).isValidSync(values)) return [];
  const session = sessionFrom(values, clock.zone);
  return getSessionWarnings(session, { ...workload, sessions: otherSessions }, clock);
}
