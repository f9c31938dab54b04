import { useState, type ReactNode } from 'react';
import type { ScreenProps } from '@/app/navigation/routes';
import { SessionForm } from '@/components/plan/SessionForm';
import { Missing } from '@/components/ui/Missing';
import { useRecord } from '@/hooks/records/useRecord';

export default function PlanSessionScreen({ route }: ScreenProps<'PlanSession'>): ReactNode {
  const { sessionId, submissionId } = route.params ?? {};
  const submission = useRecord('submission', submissionId);
  // As it was on opening, so that the form outlives its cancellation.
  const [session] = useState(useRecord('focusSession', sessionId));

  if (sessionId !== undefined && session?.state !== 'planned')
    return <Missing kind="Planned session" />;
  return <SessionForm session={session} submissionId={submission?.id} />;
}
