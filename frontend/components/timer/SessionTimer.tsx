import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { pauseTimer, remainingMs, stopTimer } from '@foredue/core/focus/timer';
import type { FocusSession } from '@foredue/core/records/focusSession';
import { formatMinutes } from '@foredue/core/text/duration';
import { joinFacts } from '@foredue/core/text/facts';
import { useSave } from '@/hooks/records/useSave';
import { useSessionLook } from '@/hooks/timer/useSessionLook';
import { useStayAwake } from '@/hooks/timer/useStayAwake';
import { useAppDispatch } from '@/store/hooks';
import { runSession } from '@/store/timer/thunks';
import { RoundControl } from './RoundControl';
import { TimerFace } from './TimerFace';

/** A session that is about to start, running or paused. */
export function SessionTimer({ session }: { session: FocusSession }): ReactNode {
  const { state, place, plannedMinutes } = session;
  const dispatch = useAppDispatch();
  const save = useSave();
  const { submission, title, ink } = useSessionLook(session);
  useStayAwake(useIsFocused() && state === 'running');

  return (
    <TimerFace
      title={title}
      detail={joinFacts(submission?.subject, place)}
      status={state === 'paused' ? 'Paused' : `${formatMinutes(plannedMinutes)} session`}
      msLeftAt={(now) => remainingMs(session, now)}
      ink={ink}
    >
      {state === 'running' ? (
        <RoundControl
          icon="pause"
          label="Pause"
          ink={ink}
          onPress={() => save(pauseTimer(session, Date.now()))}
        />
      ) : (
        <RoundControl
          icon="play"
          label={state === 'paused' ? 'Resume' : 'Start'}
          ink={ink}
          onPress={() => dispatch(runSession(session))}
        />
      )}
      {state !== 'planned' && (
        <RoundControl
          icon="stop"
          label="Stop"
          ink={ink}
          onPress={() => save(stopTimer(session, Date.now()))}
        />
      )}
    </TimerFace>
  );
}
