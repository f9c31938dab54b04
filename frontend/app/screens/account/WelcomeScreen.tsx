import type { ReactNode } from 'react';
import { SignInMethods } from '@/components/account/SignInMethods';
import { WelcomeHero } from '@/components/account/WelcomeHero';
import { Button } from '@/components/ui/Button';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { useTask } from '@/hooks/feedback/useTask';
import { beginSession } from '@/store/account/session';
import { useAppDispatch } from '@/store/hooks';

export default function WelcomeScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const trial = useTask(() => dispatch(beginSession('trial')));
  return (
    <ScreenFrame>
      <WelcomeHero />
      <SignInMethods emailKind="secondary">
        <Button label="Try without account" busy={trial.isBusy} onPress={trial.run} />
      </SignInMethods>
    </ScreenFrame>
  );
}
