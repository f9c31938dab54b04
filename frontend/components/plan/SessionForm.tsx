import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useSessionForm, type SessionFormSubject } from '@/hooks/plan/useSessionForm';
import { FormScreen } from '../forms/FormScreen';
import { FormText } from '../forms/FormText';
import { MinuteChips } from '../forms/MinuteChips';
import { Button } from '../ui/Button';
import { StartFields } from './StartFields';
import { SubmissionChoice } from './SubmissionChoice';

const USUAL_DURATIONS = [15, 25, 45, 60];

export function SessionForm(subject: SessionFormSubject): ReactNode {
  const { otherSessions, cancelSession, ...editor } = useSessionForm(subject);
  const { control } = editor.form;
  const [chosenId, typedMinutes] = useWatch({ control, name: ['submissionId', 'minutes'] });
  return (
    <FormScreen title="Plan session" editor={editor}>
      <SubmissionChoice
        value={chosenId}
        onChange={(submissionId) => editor.change({ submissionId })}
      />
      <StartFields control={control} otherSessions={otherSessions} />
      <View className="gap-2">
        <FormText
          control={control}
          name="minutes"
          label="Duration in minutes"
          inputMode="numeric"
        />
        <MinuteChips
          name="Usual durations"
          usual={USUAL_DURATIONS}
          value={USUAL_DURATIONS.find((minutes) => minutes === Number(typedMinutes))}
          onChange={(minutes) => editor.change({ minutes: String(minutes) })}
        />
      </View>
      <FormText
        control={control}
        name="place"
        label="Place"
        placeholder="Library, kitchen table…"
      />
      {subject.session && <Button kind="danger" label="Cancel session" onPress={cancelSession} />}
    </FormScreen>
  );
}
