import type { ReactNode } from 'react';
import { DeliveryNotes } from '@/components/reminders/DeliveryNotes';
import { RemindersOffBanner } from '@/components/reminders/RemindersOffBanner';
import { ReminderSwitches } from '@/components/reminders/ReminderSwitches';
import { Screen } from '@/components/ui/Screen';

export default function NotificationSettingsScreen(): ReactNode {
  return (
    <Screen title="Notifications">
      <RemindersOffBanner />
      <ReminderSwitches />
      <DeliveryNotes />
    </Screen>
  );
}
