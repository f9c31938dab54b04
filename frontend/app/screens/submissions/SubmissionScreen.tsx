import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export default function SubmissionScreen(): ReactNode {
  return <Screen title="Submission">{null}</Screen>;
}
