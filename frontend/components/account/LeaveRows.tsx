import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useSignOut } from '@/hooks/account/useSignOut';
import { useTask } from '@/hooks/feedback/useTask';
import { selectSignedIn } from '@/store/account/slice';
import { useAppSelector } from '@/store/hooks';
import { LinkRow, Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';

export function LeaveRows(): ReactNode {
  const navigation = useNavigation();
  const isSignedIn = useAppSelector(selectSignedIn) !== null;
  const signOut = useTask(useSignOut());
  return (
    <RowGroup>
      {isSignedIn &&
        (signOut.isBusy ? (
          <Row icon="log-out-outline" label="Signing out…" />
        ) : (
          <LinkRow icon="log-out-outline" label="Sign out" onPress={signOut.run} />
        ))}
      <LinkRow
        icon="trash-outline"
        tone="danger"
        label="Delete my account and data"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </RowGroup>
  );
}
