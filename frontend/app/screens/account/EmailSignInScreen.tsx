import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export default function EmailSignInScreen(): ReactNode {
  return <Screen title="EmailSignIn">{null}</Screen>;
}
