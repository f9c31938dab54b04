import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Punctuality } from '@foredue/core/insights/finishedWork';
import { useTheme } from '@/theme/useTheme';
import { Text } from '../ui/Text';
import { Bar } from './BarRow';
import { InsightCard } from './InsightCard';
import { formatShare } from './wording';

const TITLE = 'Handed in on time';

export function OnTimeCard({ onTime, late }: Punctuality): ReactNode {
  const { colors } = useTheme();
  const total = onTime + late;
  if (total === 0) {
    return (
      <InsightCard title={TITLE} summary="Work with a deadline counts here once you tick it off." />
    );
  }
  return (
    <InsightCard title={TITLE} summary={`${onTime} of ${total} finished by the deadline.`}>
      <View className="flex-row items-center gap-4">
        <Text variant="figure">{formatShare(onTime, total)}</Text>
        <View className="flex-1 rounded-full bg-raised">
          <Bar share={onTime / total} color={colors.success} />
        </View>
      </View>
    </InsightCard>
  );
}
