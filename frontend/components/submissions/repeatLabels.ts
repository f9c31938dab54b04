import type { Repeat } from '@foredue/core/records/repeat';
import type { Option } from '../ui/ChipChoice';

export const FREQUENCIES: Option<Repeat['frequency'] | null>[] = [
  { label: 'Never', value: null },
  { label: 'Weekly', value: 'weekly' },
  { label: 'Every two weeks', value: 'fortnightly' },
  { label: 'Every class', value: 'everyClass' },
];
