import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export default function UpgradeScreen(): ReactNode {
  return <Screen title="Upgrade">{null}</Screen>;
}
