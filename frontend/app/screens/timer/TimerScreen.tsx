import type { ReactNode } from 'react';
import { isUnderway } from '@foredue/core/focus/timer';
import type { FocusSession } from '@foredue/core/records/focusSession';
import type { ScreenProps } from '@/app/navigation/routes';
import { SessionEnded } from '@/components/timer/SessionEnded';
import { SessionTimer } from '@/components/timer/SessionTimer';
import { TimerStage } from '@/components/timer/TimerStage';
import { Missing } from '@/components/ui/Missing';
import { useRecord } from '@/hooks/records/useRecord';
import { useSessionLook } from '@/hooks/timer/useSessionLook';

function Timer({ session }: { session: FocusSession }): ReactNode {
  const Stage = session.state === 'planned' || isUnderway(session) ? SessionTimer : SessionEnded;
  return (
    <TimerStage color={useSessionLook(session).color}>
      <Stage key={session.id} session={session} />
    </TimerStage>
  );
}

export default function TimerScreen({ route }: ScreenProps<'Timer'>): ReactNode {
  const session = useRecord('focusSession', route.params.id);
  return session ? <Timer session={session} /> : <Missing kind="Session" />;
}
