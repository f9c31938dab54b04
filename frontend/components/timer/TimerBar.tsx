import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { remainingMs } from '@foredue/core/focus/timer';
import type { FocusSession } from '@foredue/core/records/focusSession';
import { formatCountdown } from '@foredue/core/text/duration';
import { useSecondsLeft } from '@/hooks/timer/useSecondsLeft';
import { useSessionLook } from '@/hooks/timer/useSessionLook';
import { useAppSelector } from '@/store/hooks';
import { selectCurrentSession } from '@/store/timer/selectors';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function TimeLeft({ session }: { session: FocusSession }): ReactNode {
  return formatCountdown(useSecondsLeft((now) => remainingMs(session, now)));
}

function Bar({ session }: { session: FocusSession }): ReactNode {
  const navigation = useNavigation();
  const { title, color, ink } = useSessionLook(session);
  return (
    <Touchable
      aria-label={`Open timer: ${title}, ${session.state}`}
      onPress={() => navigation.navigate('Timer', { id: session.id })}
      className="min-h-12 flex-row items-center gap-3 rounded-2xl px-4"
      style={{ backgroundColor: color }}
    >
      <Icon name={session.state === 'paused' ? 'pause' : 'timer-outline'} size={20} color={ink} />
      <Text variant="label" numberOfLines={1} className="flex-1" style={{ color: ink }}>
        {title}
      </Text>
      <Text variant="strong" style={{ color: ink }}>
        <TimeLeft session={session} />
      </Text>
    </Touchable>
  );
}

/** The way back to a running or paused timer. */
export function TimerBar({ className }: { className?: string }): ReactNode {
  const session = useAppSelector(selectCurrentSession);
  return (
    useIsFocused() &&
    session && (
      <View className={className}>
        <Bar session={session} />
      </View>
    )
  );
}
