import type { ReactNode } from 'react';
import { Controller, type Control } from 'react-hook-form';
import { PACE_SETTINGS, type StudyPreferences } from '@foredue/core/records/studyPreferences';
import { formatMinutes } from '@foredue/core/text/duration';
import { RowGroup } from '../ui/RowGroup';
import { StepperRow } from '../ui/StepperRow';

const NAMES = Object.keys(PACE_SETTINGS) as (keyof typeof PACE_SETTINGS)[];

export function PaceFields({ control }: { control: Control<StudyPreferences> }): ReactNode {
  return (
    <RowGroup>
      {NAMES.map((name) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field: { value, onChange } }) => (
            <StepperRow
              {...PACE_SETTINGS[name]}
              value={value}
              onChange={onChange}
              format={formatMinutes}
            />
          )}
        />
      ))}
    </RowGroup>
  );
}
