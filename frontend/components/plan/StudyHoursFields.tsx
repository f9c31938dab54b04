import type { ReactNode } from 'react';
import { useFieldArray, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import { USUAL_STUDY_HOURS, type StudyPreferences } from '@foredue/core/records/studyPreferences';
import { formatWeekday } from '@/services/device/dateFormats';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/RowGroup';
import { SwitchRow } from '../ui/SwitchRow';
import { DayHours } from './DayHours';

const MONDAY = 1;
const FRIDAY = 5;

export function StudyHoursFields({ form }: { form: UseFormReturn<StudyPreferences> }): ReactNode {
  const { control, getValues } = form;
  const { fields, append, remove, replace } = useFieldArray({ control, name: 'studyHours' });

  const copyToSchoolDays = (at: number): void => {
    const { start, end } = getValues(`studyHours.${at}`);
    replace(
      getValues('studyHours').map((day) => (day.weekday <= FRIDAY ? { ...day, start, end } : day)),
    );
  };

  return (
    <RowGroup>
      {USUAL_STUDY_HOURS.map((usual) => {
        const day = formatWeekday(usual.weekday);
        const at = fields.findIndex(({ weekday }) => weekday === usual.weekday);
        const hours = fields[at];
        return (
          <View key={day} role="group" aria-label={`Hours on ${day}`}>
            <SwitchRow
              label={day}
              detail={hours ? undefined : 'Day off'}
              value={hours !== undefined}
              onChange={() => (hours ? remove(at) : append(usual, { shouldFocus: false }))}
            />
            {hours && <DayHours key={hours.id} control={control} at={at} />}
            {hours?.weekday === MONDAY && (
              <Button
                compact
                kind="plain"
                label="Use for Monday to Friday"
                className="-mt-2 mb-2"
                onPress={() => copyToSchoolDays(at)}
              />
            )}
          </View>
        );
      })}
    </RowGroup>
  );
}
