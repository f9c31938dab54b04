import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ProgressRing } from 'react-native-chart-kit/v2';
import type { GoalProgress } from '@foredue/core/insights/insights';
import { chartTheme } from '@/theme/chartTheme';
import { useTheme } from '@/theme/useTheme';
import { Text } from '../ui/Text';
import { ChartFrame } from './ChartFrame';
import { formatShare } from './wording';

const STROKE = 6;
// chart-kit always lays a ring out in at least this height, however small the ring is.
const MIN_CHART_HEIGHT = 120;

export function GoalRing({ minutes, target }: GoalProgress): ReactNode {
  const { colors } = useTheme();
  const share = formatShare(minutes, target);
  return (
    <ChartFrame description={`${share} of your goal`} className="h-20 w-20">
      {(size) => (
        <>
          <ProgressRing
            value={Math.min(1, minutes / target)}
            width={size}
            height={Math.max(size, MIN_CHART_HEIGHT)}
            radius={(size - STROKE) / 2}
            strokeWidth={STROKE}
            color={minutes >= target ? colors.success : colors.accent}
            backgroundRingColor={colors.raised}
            theme={chartTheme(colors)}
            legend={false}
          />
          <View className="absolute inset-0 items-center justify-center">
            <Text variant="strong" maxFontSizeMultiplier={1.2} className="leading-5">
              {share}
            </Text>
            <Text variant="caption" tone="quiet" maxFontSizeMultiplier={1.2}>
              of goal
            </Text>
          </View>
        </>
      )}
    </ChartFrame>
  );
}
