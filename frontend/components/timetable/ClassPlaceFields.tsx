import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import type { ClassDraft } from '@foredue/core/timetable/classDraft';
import { weekdaysShown } from '@foredue/core/timetable/grid';
import { periodAt, periodsShown } from '@foredue/core/timetable/periods';
import type { EditForm } from '@/hooks/forms/useEditForm';
import { formatWeekday } from '@/services/device/dateFormats';
import { useAppSelector } from '@/store/hooks';
import { selectTimetable } from '@/store/records/selectors';
import { Field } from '../forms/Field';
import { FieldPair } from '../forms/FieldPair';
import { FormPicker } from '../forms/FormPicker';
import { ChipChoice } from '../ui/ChipChoice';
import { Pills } from '../ui/Pills';
import { RowGroup } from '../ui/RowGroup';
import { SwitchRow } from '../ui/SwitchRow';
import { WEEKS } from './wording';

const WEEK_CHOICES = [{ label: 'Every week', value: null }, ...WEEKS];

export function ClassPlaceFields({ form: { control }, change }: EditForm<ClassDraft>): ReactNode {
  const { errors } = useFormState({ control });
  const [weekday, period, week, startTime, endTime] = useWatch({
    control,
    name: ['weekday', 'period', 'week', 'startTime', 'endTime'],
  });
  const { config } = useAppSelector(selectTimetable);
  const hasOwnTimes = startTime !== null || endTime !== null;

  const setHasOwnTimes = (isOn: boolean): void => {
    const { start, end } = periodAt(config.periods, period);
    change(isOn ? { startTime: start, endTime: end } : { startTime: null, endTime: null });
  };

  return (
    <>
      <Field label="Weekday" error={errors.weekday?.message}>
        <ChipChoice
          name="Weekday"
          options={weekdaysShown(config).map((value) => ({
            value,
            label: formatWeekday(value, 'short'),
          }))}
          value={weekday}
          onChange={(picked) => change({ weekday: picked })}
        />
      </Field>
      <Field label="Period" error={errors.period?.message}>
        <ChipChoice
          name="Period"
          options={periodsShown(config).map(({ index }) => ({
            value: index,
            label: String(index),
          }))}
          value={period}
          onChange={(picked) => change({ period: picked })}
        />
      </Field>
      {config.weekAStartsOn !== null && (
        <Pills
          name="Weeks"
          options={WEEK_CHOICES}
          value={week}
          onChange={(picked) => change({ week: picked })}
        />
      )}
      <RowGroup>
        <SwitchRow
          label="Its own times"
          detail="For a late start or a long lecture"
          value={hasOwnTimes}
          onChange={setHasOwnTimes}
        />
      </RowGroup>
      {hasOwnTimes && (
        <FieldPair>
          <FormPicker control={control} name="startTime" mode="time" label="Start" />
          <FormPicker control={control} name="endTime" mode="time" label="End" />
        </FieldPair>
      )}
    </>
  );
}
