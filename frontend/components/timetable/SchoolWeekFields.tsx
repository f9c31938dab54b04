import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { MAX_PERIODS } from '@foredue/core/records/timetableConfig';
import { periodProblems, periodsShown, withPeriod } from '@foredue/core/timetable/periods';
import type { SchoolWeek } from '@foredue/core/timetable/schoolWeek';
import type { EditForm } from '@/hooks/forms/useEditForm';
import { Field } from '../forms/Field';
import { PickerField } from '../forms/PickerField';
import { LinkRow } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { StepperRow } from '../ui/StepperRow';
import { SwitchRow } from '../ui/SwitchRow';

const EDGES = ['start', 'end'] as const;

export function SchoolWeekFields({ form: { control }, change }: EditForm<SchoolWeek>): ReactNode {
  const navigation = useNavigation();
  const [periodsPerDay, periods, showWeekend] = useWatch({
    control,
    name: ['periodsPerDay', 'periods', 'showWeekend'],
  });
  const day = { periodsPerDay, periods };
  const problems = periodProblems(day);

  return (
    <>
      <RowGroup>
        <StepperRow
          label="Periods per day"
          min={1}
          max={MAX_PERIODS}
          value={periodsPerDay}
          onChange={(count) => change({ periodsPerDay: count })}
        />
        <SwitchRow
          label="Show Saturday and Sunday"
          value={showWeekend}
          onChange={(isOn) => change({ showWeekend: isOn })}
        />
        <LinkRow
          label="Term and holidays"
          detail="Dates, A/B weeks, a new term"
          onPress={() => navigation.navigate('Term')}
        />
      </RowGroup>
      {periodsShown(day).map((period) => (
        <Field
          key={period.index}
          label={`Period ${period.index}`}
          error={problems.get(period.index)}
        >
          <View className="flex-row flex-wrap gap-3">
            {EDGES.map((edge) => (
              <View key={edge} className="grow basis-32">
                <PickerField
                  hideLabel
                  mode="time"
                  label={`Period ${period.index} ${edge}`}
                  value={period[edge]}
                  onChange={(time) =>
                    change({ periods: withPeriod(day, { ...period, [edge]: time ?? '' }) })
                  }
                />
              </View>
            ))}
          </View>
        </Field>
      ))}
    </>
  );
}
