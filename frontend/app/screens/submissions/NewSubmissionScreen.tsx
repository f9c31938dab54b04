import type { ReactNode } from 'react';
import type { ScreenProps } from '@/app/navigation/routes';
import { FormScreen } from '@/components/forms/FormScreen';
import { SubmissionFields } from '@/components/submissions/SubmissionFields';
import { useNewSubmission } from '@/hooks/submissions/useNewSubmission';

export default function NewSubmissionScreen({ route }: ScreenProps<'NewSubmission'>): ReactNode {
  const editor = useNewSubmission(route.params?.classId);
  return (
    <FormScreen title="New submission" editor={editor}>
      <SubmissionFields {...editor} isNew />
    </FormScreen>
  );
}
