import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { DayLoad } from '@foredue/core/planner/weekLoad';
import { weekdayOf } from '@foredue/core/time/plainDate';
import { formatLongDate, formatWeekday } from '@/services/device/dateFormats';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { loadText } from './loadText';

const BAR_HEIGHT = 56;
const DAY_OFF_HEIGHT = 4;
// Seven columns share the width, so their text cannot grow far. The line below says it all in full.
const CRAMPED = { numberOfLines: 1, maxFontSizeMultiplier: 1.3 };

interface Props {
  day: DayLoad;
  /** The minutes that a bar of full height stands for. */
  scale: number;
  isToday: boolean;
  isOpen: boolean;
  onPress: () => void;
}

export function DayColumn({ day, scale, isToday, isOpen, onPress }: Props): ReactNode {
  const { date, loadMinutes, freeMinutes, isOverMaximum, due } = day;
  const heightOf = (minutes: number): number => (minutes / scale) * BAR_HEIGHT;
  return (
    <Touchable
      aria-label={`${formatLongDate(date)}: ${loadText([day])} · ${due.length} due`}
      aria-expanded={isOpen}
      onPress={onPress}
      className={`flex-1 items-center rounded-2xl py-2 ${isOpen ? 'bg-card' : ''}`}
    >
      <Text {...CRAMPED} variant="caption" tone={isToday ? 'accent' : 'quiet'}>
        {formatWeekday(weekdayOf(date), 'short')}
      </Text>
      <Text {...CRAMPED} variant="strong" tone={isToday ? 'accent' : 'ink'}>
        {Number(date.slice(8))}
      </Text>
      <View className="my-2 justify-end" style={{ height: BAR_HEIGHT }}>
        <View
          className="w-5 justify-end overflow-hidden rounded-lg bg-raised"
          style={{ height: Math.max(DAY_OFF_HEIGHT, heightOf(loadMinutes + freeMinutes)) }}
        >
          <View
            className={isOverMaximum ? 'bg-warning' : 'bg-accent'}
            style={{ height: heightOf(loadMinutes) }}
          />
        </View>
      </View>
      {due.length > 0 && (
        <View className="flex-row items-center gap-0.5">
          <Icon name="flag" size={12} tone="quiet" />
          <Text {...CRAMPED} variant="badge">
            {due.length}
          </Text>
        </View>
      )}
    </Touchable>
  );
}
