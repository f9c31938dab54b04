import { useState, type ReactNode } from 'react';
import { useWhileInView } from '@/hooks/plan/useWhileInView';
import { selectAgenda } from '@/store/plan/selectors';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Section } from '../ui/Section';
import { AgendaRow } from './AgendaRow';
import { SessionsByDay } from './SessionsByDay';

/** More than a full week holds. */
const SESSIONS_AT_A_TIME = 40;

export function Agenda(): ReactNode {
  const { missed = [], upcoming = [] } = useWhileInView(selectAgenda) ?? {};
  const [shown, setShown] = useState(SESSIONS_AT_A_TIME);
  return (
    <>
      {missed.length > 0 && (
        <Section title="Missed">
          {missed.map((session) => (
            <AgendaRow key={session.id} session={session} />
          ))}
        </Section>
      )}
      <SessionsByDay
        sessions={upcoming.slice(0, shown)}
        renderRow={(session) => <AgendaRow key={session.id} session={session} under="day" />}
      />
      {upcoming.length > shown && (
        <Button
          kind="plain"
          label="Show later sessions"
          onPress={() => setShown(shown + SESSIONS_AT_A_TIME)}
        />
      )}
      {upcoming.length === 0 && (
        <EmptyState
          icon="calendar-outline"
          title="Nothing planned"
          detail="Foredue can fit your work around your classes, ahead of each deadline."
        />
      )}
    </>
  );
}
