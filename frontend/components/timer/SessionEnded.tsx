import type { ReactNode } from 'react';
import type { FocusSession } from '@foredue/core/records/focusSession';
import { useAfterSession } from '@/hooks/timer/useAfterSession';
import { useSessionLook } from '@/hooks/timer/useSessionLook';
import { CompletionCard } from './CompletionCard';
import { RoundControl } from './RoundControl';
import { TimerFace } from './TimerFace';

/** The completion card, or the break that the student took from it. */
export function SessionEnded({ session }: { session: FocusSession }): ReactNode {
  const after = useAfterSession(session);
  const { submission, ink } = useSessionLook(session);
  const { breakEndsAt } = after;

  if (breakEndsAt === undefined)
    return <CompletionCard session={session} submission={submission} {...after} />;
  return (
    <TimerFace
      title="Break"
      detail="Stand up, stretch, drink some water."
      status="until the next round"
      msLeftAt={(now) => breakEndsAt - now}
      ink={ink}
    >
      <RoundControl icon="play" label="Another round" ink={ink} onPress={after.anotherRound.run} />
      <RoundControl icon="checkmark" label="Finish" ink={ink} onPress={after.finish} />
    </TimerFace>
  );
}
