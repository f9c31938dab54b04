import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export default function InsightsScreen(): ReactNode {
  return <Screen title="Insights">{null}</Screen>;
}
