import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { PROVIDER_LABELS } from '@foredue/core/api/auth';
import { selectSignedIn } from '@/store/account/slice';
import { useAppSelector } from '@/store/hooks';
import { LinkRow, Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { SyncProblems, SyncRow } from './SyncStatus';

const METHODS = { ...PROVIDER_LABELS, email: 'e-mail' };

export function AccountCard(): ReactNode {
  const navigation = useNavigation();
  const user = useAppSelector(selectSignedIn)?.user;
  return (
    <Section title="Account">
      {user ? (
        <RowGroup>
          <Row
            icon="person-circle-outline"
            label={user.email ?? 'Your account'}
            detail={`Signed in with ${METHODS[user.authMethod]}`}
          />
          <SyncRow />
        </RowGroup>
      ) : (
        <RowGroup>
          <Row
            icon="person-circle-outline"
            label="Trial"
            detail="Your work is on this device only"
          />
          <LinkRow
            icon="cloud-upload-outline"
            tone="accent"
            label="Upgrade from trial"
            onPress={() => navigation.navigate('Upgrade')}
          />
        </RowGroup>
      )}
      <SyncProblems />
    </Section>
  );
}
