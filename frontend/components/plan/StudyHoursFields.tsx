import type { ReactNode } from 'react';
import { useFieldArray, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { USUAL_STUDY_HOURS, type StudyPreferences } from '@foredue/core/records/studyPreferences';
import { formatWeekday } from '@/services/device/dateFormats';
import { FormPicker } from '../forms/FormPicker';
import { RowGroup } from '../ui/RowGroup';
import { SwitchRow } from '../ui/SwitchRow';

export function StudyHoursFields({ control }: { control: Control<StudyPreferences> }): ReactNode {
  const { fields, append, remove } = useFieldArray({ control, name: 'studyHours' });
  return (
    <RowGroup>
      {USUAL_STUDY_HOURS.map((usual) => {
        const day = formatWeekday(usual.weekday);
        const at = fields.findIndex(({ weekday }) => weekday === usual.weekday);
        const isOn = at >= 0;
        return (
          <View key={usual.weekday}>
            <SwitchRow
              label={day}
              detail={isOn ? undefined : 'Day off'}
              value={isOn}
              onChange={() => (isOn ? remove(at) : append(usual, { shouldFocus: false }))}
            />
            {isOn && (
              <View className="flex-row flex-wrap gap-2 px-4 pb-4">
                {(['start', 'end'] as const).map((edge) => (
                  <View key={edge} className="grow basis-36">
                    <FormPicker
                      hideLabel
                      control={control}
                      name={`studyHours.${at}.${edge}`}
                      mode="time"
                      label={`${day} ${edge}`}
                    />
                  </View>
                ))}
              </View>
            )}
          </View>
        );
      })}
    </RowGroup>
  );
}
