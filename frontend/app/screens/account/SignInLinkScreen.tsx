import type { ReactNode } from 'react';
import type { ScreenProps } from '@/app/navigation/routes';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loading } from '@/components/ui/Loading';
import { Screen } from '@/components/ui/Screen';
import { useSignInLink } from '@/hooks/account/useSignInLink';

export default function SignInLinkScreen({ navigation }: ScreenProps<'SignInLink'>): ReactNode {
  const { outcome, proceed, appUrl } = useSignInLink();
  if (!outcome) return <Loading name="Signing in" />;

  if ('problem' in outcome) {
    const canAskAgain = navigation.getState().routeNames.includes('EmailSignIn');
    return (
      <Screen
        title="Sign in"
        footer={
          canAskAgain && (
            <Button label="Send a new link" onPress={() => navigation.replace('EmailSignIn')} />
          )
        }
      >
        <EmptyState icon="time-outline" title={outcome.problem} />
      </Screen>
    );
  }

  const actions = (
    <>
      {appUrl !== undefined && (
        <Button label="Open the Foredue app" onPress={() => location.assign(appUrl)} />
      )}
      <Button
        kind={appUrl ? 'secondary' : 'primary'}
        label={appUrl ? 'Continue in this browser' : 'Continue'}
        busy={proceed.isBusy}
        onPress={proceed.run}
      />
    </>
  );
  return (
    <Screen title="Sign in" footer={actions}>
      <EmptyState
        icon="person-circle-outline"
        title={outcome.email}
        detail="Continue only if this is your address."
      />
    </Screen>
  );
}
