import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { MAX_SESSION_MINUTES } from '@foredue/core/records/focusSession';
import { useAppSelector } from '@/store/hooks';
import { selectCurrentSession } from '@/store/timer/selectors';
import type { FreeSession } from '@/store/timer/thunks';
import { FormText } from '../forms/FormText';
import { MinuteChips } from '../forms/MinuteChips';
import { SubmissionChoice } from '../plan/SubmissionChoice';
import { Card } from '../ui/Card';
import { Hint } from '../ui/Hint';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

const USUAL_MINUTES = [5, 15, 25, 45, 60, 120];
const STEP = 5;

export function FreeSessionFields({ control }: { control: Control<FreeSession> }): ReactNode {
  const { value: minutes, onChange: setMinutes } = useController({
    control,
    name: 'plannedMinutes',
  }).field;
  const { value: submissionId, onChange: setSubmissionId } = useController({
    control,
    name: 'submissionId',
  }).field;
  const isAnotherUnderway = useAppSelector(selectCurrentSession) !== undefined;
  return (
    <>
      <Card>
        <View className="flex-row items-center justify-between gap-2 py-3">
          <IconButton
            kind="secondary"
            icon="remove"
            name="Shorter"
            disabled={minutes <= 1}
            onPress={() => setMinutes(minutes - (minutes > STEP ? STEP : 1))}
          />
          <Text
            variant="title"
            aria-live="polite"
            className="shrink text-center"
          >{`${minutes} min`}</Text>
          <IconButton
            kind="secondary"
            icon="add"
            name="Longer"
            disabled={minutes >= MAX_SESSION_MINUTES}
            onPress={() => setMinutes(minutes + (minutes >= STEP ? STEP : 1))}
          />
        </View>
        <MinuteChips
          name="Duration"
          usual={USUAL_MINUTES}
          value={USUAL_MINUTES.find((usual) => usual === minutes)}
          onChange={setMinutes}
        />
      </Card>
      <SubmissionChoice value={submissionId} onChange={setSubmissionId} />
      <FormText
        control={control}
        name="place"
        label="Place"
        placeholder="Library, kitchen table…"
      />
      <Hint>
        {isAnotherUnderway && 'This stops your current session. Its minutes still count.'}
      </Hint>
    </>
  );
}
