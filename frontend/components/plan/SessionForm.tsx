import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { View } from 'react-native';
import { formatMinutes } from '@foredue/core/text/duration';
import { useSessionForm, type SessionFormSubject } from '@/hooks/plan/useSessionForm';
import { FormText } from '../forms/FormText';
import { Button } from '../ui/Button';
import { ChipChoice } from '../ui/ChipChoice';
import { Screen } from '../ui/Screen';
import { StartFields } from './StartFields';
import { SubmissionChoice } from './SubmissionChoice';

const DURATIONS = [15, 25, 45, 60].map((minutes) => ({
  label: formatMinutes(minutes),
  value: String(minutes),
}));

export function SessionForm(subject: SessionFormSubject): ReactNode {
  const { form, submit, isSaving, otherSessions, cancelSession } = useSessionForm(subject);
  const { control } = form;
  return (
    <Screen title="Plan session" footer={<Button label="Save" busy={isSaving} onPress={submit} />}>
      <Controller
        control={control}
        name="submissionId"
        render={({ field: { value, onChange } }) => (
          <SubmissionChoice value={value} onChange={onChange} />
        )}
      />
      <StartFields control={control} otherSessions={otherSessions} />
      <View className="gap-2">
        <FormText
          control={control}
          name="minutes"
          label="Duration in minutes"
          inputMode="numeric"
        />
        <Controller
          control={control}
          name="minutes"
          render={({ field: { value, onChange } }) => (
            <ChipChoice
              name="Usual durations"
              options={DURATIONS}
              value={value}
              onChange={onChange}
            />
          )}
        />
      </View>
      <FormText
        control={control}
        name="place"
        label="Place"
        placeholder="Library, kitchen table…"
      />
      {subject.session && <Button kind="danger" label="Cancel session" onPress={cancelSession} />}
    </Screen>
  );
}
