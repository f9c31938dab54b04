import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { sessionStatus } from '@foredue/core/focus/sessionStatus';
import type { FocusSession } from '@foredue/core/records/focusSession';
import { useTask } from '@/hooks/feedback/useTask';
import { selectClock } from '@/store/clock/slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { runSession } from '@/store/timer/thunks';
import { Button } from '../ui/Button';
import { SessionRow, type SessionRowProps } from './SessionRow';

interface Props extends Pick<SessionRowProps, 'under'> {
  session: FocusSession;
}

/** A planned session, to start or move, or a missed one, to plan again. */
export function AgendaRow({ session, under }: Props): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isMissed = useAppSelector(
    (state) => sessionStatus(session, selectClock(state).now) === 'missed',
  );
  const move = (): void => navigation.navigate('PlanSession', { sessionId: session.id });
  const start = useTask(async () => {
    if (await dispatch(runSession(session))) navigation.navigate('Timer', { id: session.id });
  });
  const label = isMissed ? 'Plan again' : 'Start';

  return (
    <SessionRow
      session={session}
      under={under}
      note={isMissed && under === 'submission' && 'Missed'}
      onMove={move}
      action={(name) => (
        <Button
          compact
          kind="secondary"
          label={label}
          name={`${label} ${name}`}
          disabled={start.isBusy}
          onPress={isMissed ? move : start.run}
        />
      )}
    />
  );
}
