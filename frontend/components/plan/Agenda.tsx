import type { ReactNode } from 'react';
import { useFirstFew } from '@/hooks/plan/useFirstFew';
import { useWhileInView } from '@/hooks/records/useWhileInView';
import { selectAgenda } from '@/store/plan/selectors';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Section } from '../ui/Section';
import { AgendaRow } from './AgendaRow';
import { SessionsByDay } from './SessionsByDay';

export function Agenda(): ReactNode {
  const agenda = useWhileInView(selectAgenda);
  const missed = useFirstFew([...(agenda?.missed ?? [])].reverse(), 2);
  const upcoming = useFirstFew(agenda?.upcoming ?? [], 30);
  return (
    <>
      {missed.shown.length > 0 && (
        <Section title="Missed">
          {missed.shown.map((session) => (
            <AgendaRow key={session.id} session={session} />
          ))}
          {missed.hiddenCount > 0 && (
            <Button
              compact
              kind="plain"
              label={`${missed.hiddenCount} more missed`}
              onPress={missed.showMore}
            />
          )}
        </Section>
      )}
      <SessionsByDay
        sessions={upcoming.shown}
        renderRow={(session) => <AgendaRow key={session.id} session={session} under="day" />}
      />
      {upcoming.hiddenCount > 0 && (
        <Button kind="plain" label="Show later sessions" onPress={upcoming.showMore} />
      )}
      {agenda?.upcoming.length === 0 && (
        <EmptyState
          icon="calendar-outline"
          title="Nothing planned"
          detail="Foredue can fit your work around your classes, ahead of each deadline."
        />
      )}
    </>
  );
}
