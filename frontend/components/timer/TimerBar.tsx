import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { remainingMs } from '@foredue/core/focus/timer';
import type { FocusSession } from '@foredue/core/records/focusSession';
import { formatCountdown } from '@foredue/core/text/duration';
import { useRecord } from '@/hooks/records/useRecord';
import { useSecondsLeft } from '@/hooks/timer/useSecondsLeft';
import { useSessionLook } from '@/hooks/timer/useSessionLook';
import { useAppSelector } from '@/store/hooks';
import { selectActiveBreak, selectCurrentSession } from '@/store/timer/selectors';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface BarProps {
  /** Sets the bar's colour and the Timer screen that it opens. */
  session: FocusSession;
  /** Defaults to the title of the session's submission. */
  title?: string;
  icon: IconName;
  state: string;
  getRemainingMs: (now: number) => number;
  className?: string;
}

function TimeLeft({ getRemainingMs }: Pick<BarProps, 'getRemainingMs'>): ReactNode {
  return formatCountdown(useSecondsLeft(getRemainingMs));
}

function Bar({ session, title, icon, state, getRemainingMs, className }: BarProps): ReactNode {
  const navigation = useNavigation();
  const { title: sessionTitle, color, ink } = useSessionLook(session);
  const label = title ?? sessionTitle;
  return (
    <View className={className}>
      <Touchable
        aria-label={`Open timer: ${label}, ${state}`}
        onPress={() => navigation.navigate('Timer', { id: session.id })}
        className="min-h-12 flex-row items-center gap-3 rounded-2xl px-4"
        style={{ backgroundColor: color }}
      >
        <Icon name={icon} size={20} color={ink} />
        <Text variant="label" numberOfLines={1} className="flex-1" style={{ color: ink }}>
          {label}
        </Text>
        <Text variant="strong" style={{ color: ink }}>
          <TimeLeft getRemainingMs={getRemainingMs} />
        </Text>
      </Touchable>
    </View>
  );
}

/** Links to the Timer screen while a session is running or paused, or a break is active. */
export function TimerBar({ className }: { className?: string }): ReactNode {
  const isFocused = useIsFocused();
  const session = useAppSelector(selectCurrentSession);
  const studyBreak = useAppSelector(selectActiveBreak);
  const sessionBeforeBreak = useRecord('focusSession', studyBreak?.afterSessionId);

  if (!isFocused) return null;
  if (session) {
    return (
      <Bar
        session={session}
        icon={session.state === 'paused' ? 'pause' : 'timer-outline'}
        state={session.state}
        getRemainingMs={(now) => remainingMs(session, now)}
        className={className}
      />
    );
  }
  if (!studyBreak || !sessionBeforeBreak) return null;
  return (
    <Bar
      session={sessionBeforeBreak}
      title="Break"
      icon="cafe-outline"
      state="running"
      getRemainingMs={(now) => studyBreak.endsAt - now}
      className={className}
    />
  );
}
