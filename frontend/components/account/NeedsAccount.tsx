import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

interface Props {
  title: string;
  detail: string;
  /** What the trial can do instead. */
  children?: ReactNode;
}

/** Fills a screen that the trial can't use, and offers the upgrade. */
export function NeedsAccount({ title, detail, children }: Props): ReactNode {
  const navigation = useNavigation();
  return (
    <EmptyState icon="link-outline" title={title} detail={detail}>
      <Button
        label="Upgrade from trial"
        className="mt-3 w-full max-w-sm"
        onPress={() => navigation.navigate('Upgrade')}
      />
      {children}
    </EmptyState>
  );
}
