import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Submission } from '@foredue/core/records/submission';
import { stepProgress } from '@foredue/core/submissions/steps';
import { joinFacts } from '@foredue/core/text/facts';
import { useSubjectColors } from '@/hooks/records/useSubjectColors';
import { formatCalendarDay, formatWhen } from '@/services/device/dateFormats';
import { selectToday } from '@/store/clock/slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectStepsOf } from '@/store/submissions/selectors';
import { toggleDone } from '@/store/submissions/thunks';
import { StartByLabel } from '../plan/StartByLabel';
import { Checkbox } from '../ui/Checkbox';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { DueBadge } from './DueBadge';

export const SubmissionRow = memo(function SubmissionRow({
  submission,
}: {
  submission: Submission;
}): ReactNode {
  const { id, title, subject, dueAt, status } = submission;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const color = useSubjectColors()(subject);
  const facts = useAppSelector((state) =>
    joinFacts(
      subject,
      dueAt && formatWhen(dueAt, selectToday(state), formatCalendarDay),
      stepProgress(selectStepsOf(state, id)),
      id in state.sync.problems && 'Not synced',
    ),
  );

  return (
    <View className="mx-5 mb-2.5 flex-row overflow-hidden rounded-2xl bg-card">
      <View className="w-1.5" style={{ backgroundColor: color }} />
      <Checkbox
        name={`Done: ${title}`}
        checked={status === 'done'}
        color={color}
        onPress={() => dispatch(toggleDone(submission))}
        className="px-3 web:-outline-offset-4"
      />
      <Touchable
        onPress={() => navigation.navigate('Submission', { id })}
        className="min-h-16 flex-1 justify-center gap-0.5 py-3 pr-3 web:-outline-offset-4"
      >
        <View className="flex-row flex-wrap items-start gap-x-2 gap-y-1">
          <Text variant="strong" numberOfLines={3} className="max-w-full grow basis-28">
            {title}
          </Text>
          <DueBadge submission={submission} />
        </View>
        {facts !== '' && (
          <Text variant="small" tone="quiet" className="text-left">
            {facts}
          </Text>
        )}
        <StartByLabel submission={submission} />
      </Touchable>
    </View>
  );
});
