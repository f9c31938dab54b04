import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export default function FreeSessionScreen(): ReactNode {
  return <Screen title="FreeSession">{null}</Screen>;
}
