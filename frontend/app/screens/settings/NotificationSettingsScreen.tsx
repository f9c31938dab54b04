import type { ReactNode } from 'react';
import { DeliveryNotes } from '@/components/reminders/DeliveryNotes';
import { ReminderSwitches } from '@/components/reminders/ReminderSwitches';
import { RemindersOffBanner } from '@/components/reminders/RemindersOffBanner';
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
