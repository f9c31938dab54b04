import type { ReactNode } from 'react';
import type { ScreenProps } from '@/app/navigation/routes';
import { SubmissionDetail } from '@/components/submissions/SubmissionDetail';
import { Missing } from '@/components/ui/Missing';
import { useRecord } from '@/hooks/records/useRecord';

export default function SubmissionScreen({ route }: ScreenProps<'Submission'>): ReactNode {
  const submission = useRecord('submission', route.params.id);
  return submission ? <SubmissionDetail submission={submission} /> : <Missing kind="Submission" />;
}
