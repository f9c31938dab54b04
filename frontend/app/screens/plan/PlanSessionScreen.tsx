import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export default function PlanSessionScreen(): ReactNode {
  return <Screen title="PlanSession">{null}</Screen>;
}
