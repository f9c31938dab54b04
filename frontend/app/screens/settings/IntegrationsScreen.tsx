import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export default function IntegrationsScreen(): ReactNode {
  return <Screen title="Integrations">{null}</Screen>;
}
