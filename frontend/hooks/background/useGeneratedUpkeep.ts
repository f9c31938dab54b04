import { useEffect } from 'react';
import { selectToday } from '@/store/clock/slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { settleGenerated } from '@/store/records/settleGenerated';
import { afterPaint } from './afterPaint';

export function useGeneratedUpkeep(): void {
  const dispatch = useAppDispatch();
  const records = useAppSelector((state) => state.records);
  const today = useAppSelector(selectToday);

  useEffect(() => afterPaint(() => dispatch(settleGenerated())), [dispatch, records, today]);
}
