import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export default function EditHolidayScreen(): ReactNode {
  return <Screen title="EditHoliday">{null}</Screen>;
}
