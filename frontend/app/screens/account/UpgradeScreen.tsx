import type { ReactNode } from 'react';
import { SignInMethods } from '@/components/account/SignInMethods';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export default function UpgradeScreen(): ReactNode {
  return (
    <Screen title="Upgrade from trial">
      <EmptyState
        icon="cloud-upload-outline"
        title="Take your work everywhere"
        detail="Sign in to sync your devices and to link Canvas and Google Tasks. Everything from your trial comes with you."
      />
      <SignInMethods />
    </Screen>
  );
}
