import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { object } from 'yup';
import { SIGN_IN_LINK_MINUTES, signInCode } from '@foredue/core/api/auth';
import { useTask } from '@/hooks/feedback/useTask';
import { sendSignInMail, signInByMail } from '@/store/account/signIn';
import { confirmationShown } from '@/store/feedback/slice';
import { useAppDispatch } from '@/store/hooks';
import { FormText } from '../forms/FormText';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

const resolver = yupResolver(object({ code: signInCode }));

export function InboxStep({
  email,
  onChangeAddress,
}: {
  email: string;
  onChangeAddress: () => void;
}): ReactNode {
  const dispatch = useAppDispatch();
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { code: '' } });
  const verify = useTask(handleSubmit(({ code }) => dispatch(signInByMail({ email, code }))));
  const resend = useTask(async () => {
    await dispatch(sendSignInMail(email));
    dispatch(confirmationShown({ message: 'A new link is on its way' }));
  });
  return (
    <Screen
      title="Continue with e-mail"
      footer={<Button label="Sign in with code" busy={verify.isBusy} onPress={verify.run} />}
    >
      <View>
        <EmptyState
          icon="mail-unread-outline"
          title="Check your inbox"
          detail={`Open the link that we sent to ${email}. It works for ${SIGN_IN_LINK_MINUTES} minutes.`}
        />
      </View>
      <FormText
        control={control}
        name="code"
        label="Or type the code from the e-mail"
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={verify.run}
      />
      <View className="flex-row flex-wrap justify-center">
        <Button
          compact
          kind="plain"
          label="Send a new link"
          busy={resend.isBusy}
          onPress={resend.run}
        />
        <Button compact kind="plain" label="Use another address" onPress={onChangeAddress} />
      </View>
    </Screen>
  );
}
