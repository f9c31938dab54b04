import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export default function PlanPreviewScreen(): ReactNode {
  return <Screen title="PlanPreview">{null}</Screen>;
}
