import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export default function DeleteAccountScreen(): ReactNode {
  return <Screen title="DeleteAccount">{null}</Screen>;
}
