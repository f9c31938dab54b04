import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export default function SignInLinkScreen(): ReactNode {
  return <Screen title="SignInLink">{null}</Screen>;
}
