import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export default function NotificationSettingsScreen(): ReactNode {
  return <Screen title="NotificationSettings">{null}</Screen>;
}
