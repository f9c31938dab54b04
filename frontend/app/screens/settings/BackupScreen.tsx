import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export default function BackupScreen(): ReactNode {
  return <Screen title="Backup">{null}</Screen>;
}
