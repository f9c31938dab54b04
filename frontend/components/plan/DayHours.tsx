import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { View } from 'react-native';
import type { StudyPreferences } from '@foredue/core/records/studyPreferences';
import { FormPicker } from '../forms/FormPicker';

interface Props {
  control: Control<StudyPreferences>;
  at: number;
}

export function DayHours({ control, at }: Props): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-2 px-4 pb-4">
      <View className="grow basis-36">
        <FormPicker control={control} name={`studyHours.${at}.start`} mode="time" label="From" />
      </View>
      <View className="grow basis-36">
        <FormPicker control={control} name={`studyHours.${at}.end`} mode="time" label="Until" />
      </View>
    </View>
  );
}
