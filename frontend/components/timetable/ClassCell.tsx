import type { ReactNode } from 'react';
import { View } from 'react-native';
import { shortName } from '@foredue/core/subjects/shortName';
import type { GridCell } from '@foredue/core/timetable/weekView';
import { MAX_GRID_TEXT_SCALE } from '@/hooks/timetable/useGridSize';
import { inkOn } from '@/theme/subjectColors';
import { useTheme } from '@/theme/useTheme';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { cellName } from './wording';

interface Props {
  cell: GridCell;
  letters: number;
  /** There is no school that day. */
  isOff: boolean;
  onPress: () => void;
}

export function ClassCell({ cell, letters, isOff, onPress }: Props): ReactNode {
  const { slot, joinsAbove, joinsBelow, due } = cell;
  const { colors } = useTheme();
  if (!slot) {
    return (
      <Touchable
        aria-label={`Add class: ${cellName(cell)}`}
        onPress={onPress}
        className="mb-1 h-[4.5rem] rounded-xl bg-card"
      />
    );
  }

  const fill = isOff ? colors.raised : slot.color;
  const line = {
    maxFontSizeMultiplier: MAX_GRID_TEXT_SCALE,
    className: 'max-w-full text-center',
    style: { color: inkOn(fill) },
  };
  const dueLabel = due.length > 0 && `${due.length} due`;
  const shape = `${joinsAbove ? '' : 'rounded-t-xl'} ${joinsBelow ? 'h-[4.75rem]' : 'mb-1 h-[4.5rem] rounded-b-xl'}`;

  return (
    <Touchable
      aria-label={[slot.subject, cellName(cell), dueLabel].filter(Boolean).join(', ')}
      onPress={onPress}
      className={`items-center justify-center overflow-hidden px-0.5 ${shape}`}
      style={{ backgroundColor: fill }}
    >
      {!joinsAbove && (
        <>
          <Text {...line} variant="badge" numberOfLines={2}>
            {shortName(slot.subject, letters)}
          </Text>
          <Text {...line} variant="caption" numberOfLines={1}>
            {slot.room}
          </Text>
          {dueLabel && (
            <View className="rounded-full bg-navy px-1.5">
              <Text variant="caption" tone="white" numberOfLines={1} maxFontSizeMultiplier={1}>
                {dueLabel}
              </Text>
            </View>
          )}
        </>
      )}
    </Touchable>
  );
}
