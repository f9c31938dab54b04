import { useState, type ReactNode } from 'react';
import { TextField } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useTask } from '@/hooks/feedback/useTask';
import { deleteAccount } from '@/store/account/leave';
import { selectSignedIn } from '@/store/account/slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

const FOR_ACCOUNT =
  'Your submissions, sessions and timetable are removed from your account and from every device. What is in Canvas and Google stays as it is.';
const FOR_TRIAL =
  'Your submissions, sessions and timetable are removed from this device, which has the only copy.';

export default function DeleteAccountScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const isSignedIn = useAppSelector(selectSignedIn) !== null;
  const [typed, setTyped] = useState('');
  const removal = useTask(() => dispatch(deleteAccount()));
  return (
    <Screen
      title="Delete my account and data"
      footer={
        <Button
          kind="destructive"
          label="Delete everything"
          disabled={typed.trim() !== 'DELETE'}
          busy={removal.isBusy}
          onPress={removal.run}
        />
      }
    >
      <Card>
        <Text variant="strong" tone="danger">
          This can’t be undone
        </Text>
        <Text>{isSignedIn ? FOR_ACCOUNT : FOR_TRIAL}</Text>
      </Card>
      <TextField
        label="Type DELETE to confirm"
        autoCapitalize="characters"
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
      />
    </Screen>
  );
}
