import { useState, type ReactNode } from 'react';
import type { ScreenProps } from '@/app/navigation/routes';
import { SessionForm } from '@/components/plan/SessionForm';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useRecord } from '@/hooks/records/useRecord';

export default function PlanSessionScreen({ route }: ScreenProps<'PlanSession'>): ReactNode {
  const { sessionId, submissionId } = route.params ?? {};
  const submission = useRecord('submission', submissionId);
  // As it was on opening, so that the form outlives its cancellation.
  const [session] = useState(useRecord('focusSession', sessionId));

  if (sessionId !== undefined && session?.state !== 'planned') {
    return (
      <Screen title="Plan session">
        <EmptyState
          icon="calendar-outline"
          title="This session is no longer planned"
          detail="It was started or cancelled."
        />
      </Screen>
    );
  }
  return <SessionForm session={session} submissionId={submission?.id} />;
}
