import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export default function EditClassScreen(): ReactNode {
  return <Screen title="EditClass">{null}</Screen>;
}
