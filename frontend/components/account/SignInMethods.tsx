import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTask } from '@/hooks/feedback/useTask';
import { signInWith } from '@/store/account/signIn';
import { useAppDispatch } from '@/store/hooks';
import { Button, type ButtonKind } from '../ui/Button';

export function SignInMethods({
  emailKind,
  children,
}: {
  emailKind?: ButtonKind;
  children?: ReactNode;
}): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const google = useTask(() => dispatch(signInWith('google')));
  const twitter = useTask(() => dispatch(signInWith('twitter')));
  return (
    <View className="w-full max-w-md gap-3 self-center">
      {children}
      <Button
        kind={emailKind}
        icon="mail-outline"
        label="Continue with e-mail"
        onPress={() => navigation.navigate('EmailSignIn')}
      />
      <View className="flex-row flex-wrap gap-3">
        <Button
          kind="secondary"
          icon="logo-google"
          label="Google"
          name="Continue with Google"
          className="grow"
          busy={google.isBusy}
          disabled={twitter.isBusy}
          onPress={google.run}
        />
        <Button
          kind="secondary"
          icon="logo-twitter"
          label="Twitter"
          name="Continue with Twitter"
          className="grow"
          busy={twitter.isBusy}
          disabled={google.isBusy}
          onPress={twitter.run}
        />
      </View>
      <Button
        compact
        kind="plain"
        label="Privacy"
        className="self-center"
        onPress={() => navigation.navigate('Privacy')}
      />
    </View>
  );
}
