import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import { datesIn, rangeAround } from '@foredue/core/insights/dateRange';
import type { DayTotal } from '@foredue/core/insights/focusedTime';
import { weekdayOf, type PlainDate } from '@foredue/core/time/plainDate';
import { HEAT_COLORS } from '@/theme/chartTheme';
import { inkOn } from '@/theme/subjectColors';
import { useTheme } from '@/theme/useTheme';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { describeDay, formatWeekdayInitial } from './wording';

interface Props {
  days: readonly DayTotal[];
  today: PlainDate;
  onOpen: (date: PlainDate) => void;
}

// Just under a seventh, so that rounding never wraps Sunday onto the next line.
const columns = (count: number): DimensionValue => `${14.28 * count}%`;

/** A calendar in which each day is shaded by its focused time. */
export function MonthGrid({ days, today, onOpen }: Props): ReactNode {
  const { mode, colors } = useTheme();
  const shades = HEAT_COLORS[mode];
  const most = Math.max(...days.map(({ minutes }) => minutes));

  return (
    <View className="-mx-2 gap-2">
      <View aria-hidden className="flex-row">
        {datesIn(rangeAround(today, 'week')).map((date) => (
          <Text key={date} variant="caption" tone="quiet" className="flex-1 text-center">
            {formatWeekdayInitial(date)}
          </Text>
        ))}
      </View>
      <View className="flex-row flex-wrap">
        {days.map((day, at) => {
          const shade = shades[Math.ceil((shades.length * day.minutes) / most) - 1];
          const marginStart = columns(at === 0 ? weekdayOf(day.date) - 1 : 0);
          const borderColor = day.date === today ? colors.ink : (shade ?? colors.raised);
          return (
            <Touchable
              key={day.date}
              aria-label={describeDay(day)}
              disabled={day.date > today}
              onPress={() => onOpen(day.date)}
              className="min-h-11 p-0.5"
              style={{ width: columns(1), marginStart }}
            >
              <View
                className="grow items-center justify-center rounded-xl border"
                style={{ backgroundColor: shade, borderColor }}
              >
                <Text
                  variant="badge"
                  maxFontSizeMultiplier={1.5}
                  style={{ color: shade ? inkOn(shade) : colors.quiet }}
                >
                  {at + 1}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
      <View aria-hidden className="flex-row items-center justify-center gap-1.5 pt-1">
        <Text variant="caption" tone="quiet">
          Less
        </Text>
        {shades.map((shade) => (
          <View key={shade} className="h-3.5 w-3.5 rounded" style={{ backgroundColor: shade }} />
        ))}
        <Text variant="caption" tone="quiet">
          More
        </Text>
      </View>
    </View>
  );
}
