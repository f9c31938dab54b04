import { weakMapMemoize } from '@reduxjs/toolkit';
import { useDeferredValue } from 'react';
import { outlookFor, type Outlook } from '@foredue/core/planner/outlook';
import { selectClock } from '@/store/clock/slice';
import { useAppSelector } from '@/store/hooks';
import { selectWorkload } from '@/store/plan/selectors';

const sharedOutlook = weakMapMemoize(outlookFor);

/** Deferred, so that an edit is painted before all the work is weighed again. */
export function useOutlook(submissionId: string): Outlook | undefined {
  const workload = useDeferredValue(useAppSelector(selectWorkload));
  const clock = useAppSelector(selectClock);
  return sharedOutlook(workload, clock).get(submissionId);
}
