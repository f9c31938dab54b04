import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { RangeUnit } from '@foredue/core/insights/dateRange';
import type { FocusedTime } from '@foredue/core/insights/focusedTime';
import type { GoalProgress } from '@foredue/core/insights/insights';
import { formatMinutes } from '@foredue/core/text/duration';
import { LinkRow } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Text } from '../ui/Text';
import { GoalRing } from './GoalRing';
import { GoalSheet } from './GoalSheet';
import { unbrokenMinutes } from './wording';

interface Props {
  focus: FocusedTime;
  goal: GoalProgress;
  unit: RangeUnit;
}

const UNIT = /( [a-z]+)/;

function Figure({ value, caption }: { value: string; caption: string }): ReactNode {
  return (
    <View accessible role="group" aria-label={`${caption}: ${value}`} className="items-center">
      <Text variant="figure">
        {value.split(UNIT).map((part) =>
          UNIT.test(part) ? (
            // On Android, a nested text's line height applies to the whole line.
            <Text key={part} variant="label" className="native:leading-8">
              {part}
            </Text>
          ) : (
            part
          ),
        )}
      </Text>
      <Text variant="small" tone="quiet">
        {caption}
      </Text>
    </View>
  );
}

function describeGoal({ minutes, target }: GoalProgress, unit: RangeUnit): string {
  const goal = `the ${unit === 'month' ? 'month' : 'week'}’s ${unbrokenMinutes(target)}`;
  return minutes >= target ? `You reached ${goal}` : `${unbrokenMinutes(minutes)} of ${goal}`;
}

export function HeadlineFigures({ focus, goal, unit }: Props): ReactNode {
  const [isChangingGoal, setIsChangingGoal] = useState(false);
  const sessions = focus.entries.length;
  return (
    <>
      <View className="flex-row flex-wrap items-center justify-around gap-2">
        <Figure value={formatMinutes(focus.minutes)} caption="Focused" />
        <Figure value={String(sessions)} caption={sessions === 1 ? 'Session' : 'Sessions'} />
        <GoalRing {...goal} />
      </View>
      <RowGroup>
        <LinkRow
          icon="flag-outline"
          label="Weekly goal"
          detail={describeGoal(goal, unit)}
          onPress={() => setIsChangingGoal(true)}
        />
      </RowGroup>
      {isChangingGoal && <GoalSheet onClose={() => setIsChangingGoal(false)} />}
    </>
  );
}
