import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { DateRange, RangeUnit } from '@foredue/core/insights/dateRange';
import { addDays, type PlainDate } from '@foredue/core/time/plainDate';
import type { RangeChoice } from '@/hooks/insights/useInsights';
import { dateFormat, formatDateRange, formatDay } from '@/services/device/dateFormats';
import type { Option } from '../ui/ChipChoice';
import { IconButton } from '../ui/IconButton';
import { Pills } from '../ui/Pills';
import { Text } from '../ui/Text';

const UNITS: Option<RangeUnit>[] = [
  { label: 'Day', value: 'day' },
  { label: 'Week', value: 'week' },
  { label: 'Month', value: 'month' },
];

const formatMonth = dateFormat({ month: 'long', year: 'numeric' });

function nameOf({ unit, from, to }: DateRange, today: PlainDate): string {
  if (unit === 'day') return formatDay(from, today);
  if (unit === 'month') return formatMonth(from);
  if (to >= today) return 'This week';
  return addDays(to, 7) >= today ? 'Last week' : formatDateRange(from, to);
}

export function RangePicker({ range, today, show }: RangeChoice): ReactNode {
  const { unit, from, to } = range;
  const isLatest = to >= today;
  return (
    <View className="gap-3">
      <Pills
        name="Period"
        options={UNITS}
        value={unit}
        onChange={(next) => show(isLatest ? today : to, next)}
      />
      <View className="flex-row items-center">
        <IconButton
          icon="chevron-back"
          name={`Previous ${unit}`}
          onPress={() => show(addDays(from, -1), unit)}
        />
        <Text variant="heading" aria-live="polite" className="flex-1 text-center">
          {nameOf(range, today)}
        </Text>
        <IconButton
          icon="chevron-forward"
          name={`Next ${unit}`}
          disabled={isLatest}
          onPress={() => show(addDays(to, 1), unit)}
        />
      </View>
    </View>
  );
}
