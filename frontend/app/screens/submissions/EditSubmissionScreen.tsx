import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export default function EditSubmissionScreen(): ReactNode {
  return <Screen title="EditSubmission">{null}</Screen>;
}
