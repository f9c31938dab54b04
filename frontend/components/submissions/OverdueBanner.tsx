import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAppSelector } from '@/store/hooks';
import { selectMovableOverdue } from '@/store/submissions/selectors';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

export function OverdueBanner(): ReactNode {
  const navigation = useNavigation();
  const count = useAppSelector((state) => selectMovableOverdue(state).length);
  if (count < 2) return null;
  return (
    <Banner icon="arrow-redo-outline" tone="accent" message={`${count} are overdue`}>
      <Button
        compact
        kind="plain"
        label="Move"
        name="Move overdue work"
        onPress={() => navigation.navigate('MoveOverdue')}
      />
    </Banner>
  );
}
