import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export default function TermScreen(): ReactNode {
  return <Screen title="Term">{null}</Screen>;
}
