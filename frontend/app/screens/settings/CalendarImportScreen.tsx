import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export default function CalendarImportScreen(): ReactNode {
  return <Screen title="CalendarImport">{null}</Screen>;
}
