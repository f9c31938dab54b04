import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export default function TimetableScreen(): ReactNode {
  return <Screen title="Timetable">{null}</Screen>;
}
