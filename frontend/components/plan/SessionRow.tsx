import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ProposedSession } from '@foredue/core/planner/planChanges';
import { formatMinutes } from '@foredue/core/text/duration';
import { joinFacts } from '@foredue/core/text/facts';
import { useRecord } from '@/hooks/records/useRecord';
import { useSubjectColors } from '@/hooks/records/useSubjectColors';
import { formatTime, formatWhen } from '@/services/device/dateFormats';
import { selectToday } from '@/store/clock/slice';
import { useAppSelector } from '@/store/hooks';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export interface SessionRowProps {
  session: ProposedSession;
  /** What the heading above already says, and so the row leaves out. */
  under?: 'day' | 'submission';
  note?: string | false | null;
  onMove: () => void;
  /** The control at the row's end, given a name that tells this session from the others. */
  action: (name: string) => ReactNode;
}

export function SessionRow({ session, under, note, onMove, action }: SessionRowProps): ReactNode {
  const submission = useRecord('submission', session.submissionId);
  const color = useSubjectColors()(submission?.subject);
  const when = formatWhen(session.startAt, useAppSelector(selectToday));
  const title = submission?.title ?? 'Free session';
  const name = `${title}, ${when}`;
  const start = under === 'day' ? formatTime(Date.parse(session.startAt)) : when;
  const facts = joinFacts(formatMinutes(session.plannedMinutes), session.place, note);

  return (
    <View className="flex-row flex-wrap items-center rounded-2xl bg-card">
      <Touchable
        aria-label={`Move ${name}, ${facts}`}
        onPress={onMove}
        className="max-w-full grow basis-40 flex-row gap-3 py-3 pl-3"
      >
        <View className="w-1 rounded-full" style={{ backgroundColor: color }} />
        <View className="flex-1">
          <Text variant="strong" numberOfLines={2}>
            {under === 'submission' ? when : title}
          </Text>
          <Text variant="small" tone="quiet">
            {joinFacts(under !== 'submission' && start, facts)}
          </Text>
        </View>
      </Touchable>
      <View className="ml-auto px-3 py-2">{action(name)}</View>
    </View>
  );
}
