import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export default function CalendarAddressScreen(): ReactNode {
  return <Screen title="CalendarAddress">{null}</Screen>;
}
