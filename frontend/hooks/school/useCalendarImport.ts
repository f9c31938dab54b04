import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { MAX_CALENDAR_BYTES, UnreadableCalendar } from '@foredue/core/calendar/limits';
import { readCalendar } from '@foredue/core/calendar/readCalendar';
import { planImport, type ImportPlan } from '@foredue/core/imports/planImport';
import type { Reading } from '@foredue/core/imports/reading';
import { resultOf } from '@foredue/core/imports/result';
import { ExplainedError } from '@/services/explainedError';
import { pickTextFile } from '@/services/files/pickTextFile';
import { selectClock } from '@/store/clock/slice';
import { confirmationShown } from '@/store/feedback/slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectKnownRecords } from '@/store/school/selectors';
import { useTask, type Task } from '../feedback/useTask';
import { useSave } from '../records/useSave';

export interface Preview {
  fileName: string;
  reading: Reading;
  plan: ImportPlan;
}

interface CalendarImport {
  preview?: Preview;
  /** Why the chosen file can't be read. */
  problem?: string;
  choose: Task;
  /** Absent while there is nothing to import. */
  confirm?: Task;
}

export function useCalendarImport(): CalendarImport {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const save = useSave();
  const clock = useAppSelector(selectClock);
  const known = useAppSelector(selectKnownRecords);
  const [chosen, setChosen] = useState<{ file?: Omit<Preview, 'plan'>; problem?: string }>({});
  const { file, problem } = chosen;

  const preview = useMemo(
    () => file && { ...file, plan: planImport(file.reading, known, clock) },
    [file, known, clock],
  );

  const choose = useTask(async () => {
    try {
      // A downloaded .ics file often lacks the calendar type, and would be greyed out.
      const picked = await pickTextFile({ types: ['*/*'], maxBytes: MAX_CALENDAR_BYTES });
      if (picked)
        setChosen({ file: { fileName: picked.name, reading: readCalendar(picked.text, clock) } });
    } catch (error) {
      if (!(error instanceof UnreadableCalendar || error instanceof ExplainedError)) throw error;
      setChosen({ problem: error.message });
    }
  });

  const confirm = useTask(async () => {
    if (!preview || !(await save(preview.plan.edits))) return;
    dispatch(confirmationShown({ message: resultOf(preview.plan, preview.reading).summary }));
    navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
  });

  return { preview, problem, choose, confirm: preview?.plan.edits.length ? confirm : undefined };
}
