import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { Submission } from '@foredue/core/records/submission';
import { moveToDate } from '@foredue/core/submissions/edits';
import { plural } from '@foredue/core/text/plural';
import { addDays } from '@foredue/core/time/plainDate';
import { deviceZone } from '@/services/device/clock';
import { selectToday } from '@/store/clock/slice';
import { useAppSelector } from '@/store/hooks';
import { selectMovableOverdue } from '@/store/submissions/selectors';
import { useSave } from '../records/useSave';

export interface MoveOverdue {
  overdue: Submission[];
  leftOut: string[];
  toggle: (id: string) => void;
  date: string | null;
  setDate: (date: string | null) => void;
  dateProblem?: string;
  count: number;
  move: () => Promise<void>;
}

export function useMoveOverdue(): MoveOverdue {
  const navigation = useNavigation();
  const save = useSave();
  const today = useAppSelector(selectToday);
  const overdue = useAppSelector(selectMovableOverdue);
  const [leftOut, setLeftOut] = useState<string[]>([]);
  const [date, setDate] = useState<string | null>(addDays(today, 1));
  const chosen = overdue.filter(({ id }) => !leftOut.includes(id));
  const isDateAhead = date !== null && date >= today;

  return {
    overdue,
    leftOut,
    toggle: (id) =>
      setLeftOut(leftOut.includes(id) ? leftOut.filter((other) => other !== id) : [...leftOut, id]),
    date,
    setDate,
    dateProblem: isDateAhead ? undefined : 'Pick today or a later date',
    count: chosen.length,
    async move() {
      if (!isDateAhead) return;
      const edits = chosen.map((submission) => moveToDate(submission, date, deviceZone));
      if (await save(edits, `Moved ${plural(chosen.length, 'submission')}`)) navigation.goBack();
    },
  };
}
