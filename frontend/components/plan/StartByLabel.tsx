import { createSelector } from '@reduxjs/toolkit';
import {
  createContext,
  startTransition,
  use,
  useEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import type { Outlook } from '@foredue/core/planner/outlook';
import type { Submission } from '@foredue/core/records/submission';
import { Text } from '@/components/ui/Text';
import { selectAwaitsPast } from '@/store/account/slice';
import { selectClock, selectToday } from '@/store/clock/slice';
import { useAppSelector } from '@/store/hooks';
import { selectOutlook, selectWorkload } from '@/store/plan/selectors';
import { isAlarm, outlookText } from './outlookText';

const selectInputs = createSelector(
  [selectWorkload, selectClock, selectAwaitsPast],
  (workload, clock, isProvisional) => ({ workload, clock, isProvisional }),
);

const Outlooks = createContext({ byId: new Map<string, Outlook>(), isProvisional: false });

/** Weighs all the work for the labels inside it, a frame late, so that an edit is painted first. */
export function StartByLabels({ children }: { children: ReactNode }): ReactNode {
  const latest = useAppSelector(selectInputs);
  const [painted, setPainted] = useState(latest);

  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setPainted(latest)));
    return () => cancelAnimationFrame(frame);
  }, [latest]);

  // Shares the selector's cache, so that an open detail screen does not repeat the computation.
  const outlooks = useMemo(
    () => ({ ...painted, byId: selectOutlook.memoizedResultFunc(painted.workload, painted.clock) }),
    [painted],
  );
  return <Outlooks value={outlooks}>{children}</Outlooks>;
}

export function StartByLabel({ submission }: { submission: Submission }): ReactNode {
  const { byId, isProvisional } = use(Outlooks);
  const outlook = byId.get(submission.id);
  const today = useAppSelector(selectToday);
  if (!outlook) return null;
  return (
    // Without the minutes already focused the words could be wrong, so they only hold their place.
    <Text
      className={isProvisional ? 'opacity-0' : ''}
      variant="caption"
      tone={isAlarm(outlook) ? 'warning' : 'quiet'}
    >
      {outlookText(outlook, today)}
    </Text>
  );
}
