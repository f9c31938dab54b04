import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export default function TimetableSettingsScreen(): ReactNode {
  return <Screen title="TimetableSettings">{null}</Screen>;
}
