import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export default function StudyPreferencesScreen(): ReactNode {
  return <Screen title="StudyPreferences">{null}</Screen>;
}
