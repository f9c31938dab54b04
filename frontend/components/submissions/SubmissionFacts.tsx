import type { ReactNode } from 'react';
import { Linking, View } from 'react-native';
import { focusedBySubmission } from '@foredue/core/focus/focusedBySubmission';
import type { Submission } from '@foredue/core/records/submission';
import { plural } from '@foredue/core/text/plural';
import { useTask } from '@/hooks/feedback/useTask';
import { useRecord } from '@/hooks/records/useRecord';
import { useSubjectColors } from '@/hooks/records/useSubjectColors';
import { formatWhen } from '@/services/device/dateFormats';
import { selectClock, selectToday } from '@/store/clock/slice';
import { useAppSelector } from '@/store/hooks';
import { selectSessions } from '@/store/records/selectors';
import { Dot } from '../ui/Dot';
import { Hint } from '../ui/Hint';
import { LinkRow, ValueRow } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Text } from '../ui/Text';
import { DueBadge } from './DueBadge';
import { FREQUENCIES } from './repeatLabels';

const SOURCES: Record<Submission['source'], string> = {
  manual: 'Manual',
  canvas: 'Canvas',
  timetable: 'Timetable',
  calendar: 'Calendar',
};

export function SubmissionFacts({ submission }: { submission: Submission }): ReactNode {
  const { id, title, subject, dueAt, source, externalUrl, repeatId } = submission;
  const today = useAppSelector(selectToday);
  const { now } = useAppSelector(selectClock);
  const problem = useAppSelector((state) => state.sync.problems[id]);
  const color = useSubjectColors()(subject);
  const repeat = useRecord('repeat', repeatId);
  const frequency = FREQUENCIES.find(({ value }) => value === repeat?.frequency);
  const openLink = useTask((url: string) => Linking.openURL(url));
  const minutes = focusedBySubmission(useAppSelector(selectSessions), now).get(id) ?? 0;

  return (
    <View className="gap-3">
      <Text level={2} variant="figure" selectable>
        {title}
      </Text>
      <View className="mb-1 flex-row flex-wrap items-center gap-3">
        <DueBadge submission={submission} />
        {!!subject && (
          <View className="max-w-full flex-row items-center gap-2">
            <Dot color={color} />
            <Text variant="label" className="shrink">
              {subject}
            </Text>
          </View>
        )}
      </View>
      <Hint tone="warning">
        {problem !== undefined && `Not synced, but safe on this device. ${problem}`}
      </Hint>
      <RowGroup>
        {dueAt !== null && (
          <ValueRow icon="calendar-outline" label="Due" value={formatWhen(dueAt, today)} />
        )}
        {frequency && <ValueRow icon="repeat" label="Repeats" value={frequency.label} />}
        <ValueRow icon="timer-outline" label="Focused" value={plural(minutes, 'minute')} />
        <ValueRow icon="enter-outline" label="Source" value={SOURCES[source]} />
        {externalUrl !== null && (
          <LinkRow
            icon="open-outline"
            label={source === 'canvas' ? 'Open in Canvas' : 'Open at your school'}
            onPress={() => openLink.run(externalUrl)}
          />
        )}
      </RowGroup>
    </View>
  );
}
