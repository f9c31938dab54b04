import { useEffect } from 'react';
import { selectToday } from '@/store/clock/slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { keepRepeatsGoing } from '@/store/submissions/thunks';
import { afterPaint } from './afterPaint';

export function useRepeatUpkeep(): void {
  const dispatch = useAppDispatch();
  const records = useAppSelector((state) => state.records);
  const today = useAppSelector(selectToday);

  useEffect(() => afterPaint(() => dispatch(keepRepeatsGoing())), [dispatch, records, today]);
}
