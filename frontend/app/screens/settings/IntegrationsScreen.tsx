import type { ReactNode } from 'react';
import { Links } from '@/components/integrations/Links';
import { Screen } from '@/components/ui/Screen';

export default function IntegrationsScreen(): ReactNode {
  return (
    <Screen title="Integrations">
      <Links />
    </Screen>
  );
}
