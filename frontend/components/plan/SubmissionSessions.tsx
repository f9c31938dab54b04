import type { ReactNode } from 'react';
import type { Submission } from '@foredue/core/records/submission';
import { useAppSelector } from '@/store/hooks';
import { selectAgenda } from '@/store/plan/selectors';
import { Section } from '../ui/Section';
import { AgendaRow } from './AgendaRow';

export function SubmissionSessions({ submission }: { submission: Submission }): ReactNode {
  const { missed, upcoming } = useAppSelector(selectAgenda);
  const own = [...missed, ...upcoming].filter(({ submissionId }) => submissionId === submission.id);
  if (own.length === 0) return null;
  return (
    <Section title="Planned sessions">
      {own.map((session) => (
        <AgendaRow key={session.id} session={session} under="submission" />
      ))}
    </Section>
  );
}
