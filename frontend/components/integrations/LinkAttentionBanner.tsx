import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useAppSelector } from '@/store/hooks';
import { selectLinkProblems } from '@/store/school/selectors';

export function LinkAttentionBanner(): ReactNode {
  const navigation = useNavigation();
  const problems = useAppSelector(selectLinkProblems);
  if (problems === '') return null;
  return (
    <Banner icon="warning-outline" message={problems}>
      <Button
        compact
        kind="plain"
        label="Fix"
        name="Fix in Integrations"
        onPress={() => navigation.navigate('Integrations')}
      />
    </Banner>
  );
}
