import type { ReactNode } from 'react';
import { EstimatesCard } from '@/components/insights/EstimatesCard';
import { FocusCards } from '@/components/insights/FocusCards';
import { HeadlineFigures } from '@/components/insights/HeadlineFigures';
import { OnTimeCard } from '@/components/insights/OnTimeCard';
import { RangePicker } from '@/components/insights/RangePicker';
import { Screen } from '@/components/ui/Screen';
import { useInsights } from '@/hooks/insights/useInsights';

export default function InsightsScreen(): ReactNode {
  const { insights, ...choice } = useInsights();
  return (
    <Screen title="Insights">
      <RangePicker {...choice} />
      <HeadlineFigures focus={insights.focus} goal={insights.goal} unit={choice.range.unit} />
      <FocusCards focus={insights.focus} {...choice} />
      <OnTimeCard {...insights.punctuality} />
      <EstimatesCard checks={insights.estimates} />
    </Screen>
  );
}
