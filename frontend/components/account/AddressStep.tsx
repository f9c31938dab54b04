import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { emailAddress } from '@foredue/core/api/auth';
import { useTask } from '@/hooks/feedback/useTask';
import { sendSignInMail } from '@/store/account/signIn';
import { useAppDispatch } from '@/store/hooks';
import { FormText } from '../forms/FormText';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';

const resolver = yupResolver(object({ email: emailAddress }));

export function AddressStep({ onSent }: { onSent: (email: string) => void }): ReactNode {
  const dispatch = useAppDispatch();
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { email: '' } });
  const send = useTask(
    handleSubmit(async ({ email }) => {
      await dispatch(sendSignInMail(email));
      onSent(email);
    }),
  );
  return (
    <Screen
      title="Continue with e-mail"
      footer={<Button label="Send link" busy={send.isBusy} onPress={send.run} />}
    >
      <Text tone="quiet">
        There is no password. We send you a link that signs you in, or makes your account if you are
        new.
      </Text>
      <FormText
        control={control}
        name="email"
        label="E-mail address"
        autoFocus
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={send.run}
      />
    </Screen>
  );
}
