import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DonutChart } from 'react-native-chart-kit/v2';
import type { FocusedTime } from '@foredue/core/insights/focusedTime';
import { formatMinutes } from '@foredue/core/text/duration';
import { useSubjectColors } from '@/hooks/records/useSubjectColors';
import { chartTheme } from '@/theme/chartTheme';
import { useTheme } from '@/theme/useTheme';
import { Dot } from '../ui/Dot';
import { Text } from '../ui/Text';
import { ChartFrame } from './ChartFrame';
import { InsightCard } from './InsightCard';
import { formatShare, subjectLabel, unbrokenMinutes } from './wording';

export function SubjectsCard({ focus }: { focus: FocusedTime }): ReactNode {
  const { colors } = useTheme();
  const colorOf = useSubjectColors();
  const slices = focus.subjects.map(({ subject, minutes }) => ({
    label: subjectLabel(subject),
    color: colorOf(subject),
    share: formatShare(minutes, focus.minutes),
    minutes,
  }));

  return (
    <InsightCard title="By subject" summary={`Where your ${unbrokenMinutes(focus.minutes)} went.`}>
      <View className="flex-row flex-wrap items-center justify-center gap-x-8 gap-y-3">
        <ChartFrame
          description={slices.map(({ label, share }) => `${label} ${share}`).join(', ')}
          className="h-[192px] w-[192px]"
        >
          {(size) => (
            <DonutChart
              data={slices}
              valueKey="minutes"
              labelKey="label"
              colorKey="color"
              width={size}
              height={size}
              innerRadiusRatio={0.64}
              sliceSeparator={{ visible: slices.length > 1, color: colors.card, width: 3 }}
              theme={chartTheme(colors)}
              legend={false}
            />
          )}
        </ChartFrame>
        <View role="list" className="max-w-full grow basis-56 gap-2">
          {slices.map(({ label, color, minutes, share }, at) => (
            <View
              key={at}
              accessible
              role="listitem"
              className="flex-row flex-wrap items-center gap-x-2"
            >
              <View className="max-w-full flex-row items-center gap-2">
                <Dot color={color} />
                <Text variant="label" className="shrink">
                  {label}
                </Text>
              </View>
              <View className="ml-auto flex-row">
                <Text variant="small">{formatMinutes(minutes)}</Text>
                <Text variant="small" tone="quiet" className="w-[3rem] text-right">
                  {share}
                </Text>
              </View>
            </View>
          ))}
        </View>
      </View>
    </InsightCard>
  );
}
