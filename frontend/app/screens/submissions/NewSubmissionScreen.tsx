import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export default function NewSubmissionScreen(): ReactNode {
  return <Screen title="NewSubmission">{null}</Screen>;
}
