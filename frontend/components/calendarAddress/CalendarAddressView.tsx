import type { ReactNode } from 'react';
import { Fetching } from '@/components/feedback/Fetching';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Hint } from '@/components/ui/Hint';
import { Text } from '@/components/ui/Text';
import { useCalendarAddress } from '@/hooks/calendarAddress/useCalendarAddress';
import { WhereToPaste } from './WhereToPaste';

export function CalendarAddressView(): ReactNode {
  const { fetched, create, copy, subscribe, revoke } = useCalendarAddress();
  if (!fetched.answer) return <Fetching {...fetched} />;

  const { url } = fetched.answer;
  if (url === null) {
    return (
      <EmptyState
        icon="calendar-outline"
        title="See your work in any calendar"
        detail="A private address shows your deadlines and planned sessions, with their times, in Apple Calendar, Google Calendar or Outlook."
      >
        <Button
          label="Create address"
          className="mt-3 w-full max-w-sm"
          busy={create.isBusy}
          onPress={create.run}
        />
      </EmptyState>
    );
  }
  return (
    <>
      <Card>
        <Text selectable variant="small" tone="accent">
          {url}
        </Text>
        <Hint>
          Keep it private: whoever has it can see your titles, subjects, times and places.
        </Hint>
        <Button icon="copy-outline" label="Copy address" onPress={() => copy.run(url)} />
        <Button kind="secondary" label="Open in calendar app" onPress={() => subscribe.run(url)} />
      </Card>
      <WhereToPaste />
      <Button kind="danger" label="Revoke address" onPress={revoke.run} />
    </>
  );
}
