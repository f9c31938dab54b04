import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export default function TimerScreen(): ReactNode {
  return <Screen title="Timer">{null}</Screen>;
}
