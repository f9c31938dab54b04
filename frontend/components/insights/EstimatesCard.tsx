import type { ReactNode } from 'react';
import { View } from 'react-native';
import { sumOfChecks, type EstimateCheck } from '@foredue/core/insights/finishedWork';
import { formatMinutes } from '@foredue/core/text/duration';
import { joinFacts } from '@foredue/core/text/facts';
import { useSubjectColors } from '@/hooks/records/useSubjectColors';
import { Text } from '../ui/Text';
import { Bar, BarRow } from './BarRow';
import { InsightCard } from './InsightCard';
import { subjectLabel, unbrokenMinutes } from './wording';

const TITLE = 'Estimate and actual';
const MARK = 'h-4 w-0.5 rounded-full bg-ink';

function verdictOn({ estimated, actual }: EstimateCheck): string {
  if (actual === estimated) return 'spot on';
  return `${formatMinutes(Math.abs(actual - estimated))} ${actual > estimated ? 'over' : 'under'}`;
}

export function EstimatesCard({ checks }: { checks: readonly EstimateCheck[] }): ReactNode {
  const colorOf = useSubjectColors();
  if (checks.length === 0) {
    return (
      <InsightCard
        title={TITLE}
        summary="Give some work an estimate and finish it with the timer to see how close you were."
      />
    );
  }

  const total = sumOfChecks(checks);
  const longest = Math.max(...checks.flatMap(({ estimated, actual }) => [estimated, actual]));
  return (
    <InsightCard
      title={TITLE}
      summary={`You expected ${unbrokenMinutes(total.estimated)}, and it took ${unbrokenMinutes(total.actual)}.`}
    >
      <View role="list" className="gap-3">
        {checks.map((check) => (
          <BarRow
            key={check.subject}
            label={subjectLabel(check.subject)}
            value={joinFacts(formatMinutes(check.actual), verdictOn(check))}
          >
            <View className="h-4 justify-center">
              <Bar share={check.actual / longest} color={colorOf(check.subject)} />
              <View
                className={`absolute ${MARK}`}
                style={{ start: `${(100 * check.estimated) / longest}%` }}
              />
            </View>
          </BarRow>
        ))}
      </View>
      <View aria-hidden className="flex-row items-center justify-center gap-2 pt-1">
        <View className={MARK} />
        <Text variant="caption" tone="quiet">
          Your estimate
        </Text>
      </View>
    </InsightCard>
  );
}
