import type { ReactNode } from 'react';
import type { Submission } from '@foredue/core/records/submission';
import type { ScreenProps } from '@/app/navigation/routes';
import { FormScreen } from '@/components/forms/FormScreen';
import { SubmissionFields } from '@/components/submissions/SubmissionFields';
import { Hint } from '@/components/ui/Hint';
import { Missing } from '@/components/ui/Missing';
import { useEditSubmission } from '@/hooks/submissions/useEditSubmission';
import { useAppSelector } from '@/store/hooks';
import { selectLinkedSources } from '@/store/submissions/selectors';

function EditSubmission({ submission }: { submission: Submission }): ReactNode {
  const editor = useEditSubmission(submission);
  const isLinked = useAppSelector(selectLinkedSources).includes(submission.source);
  const owner = submission.source === 'canvas' ? 'Canvas' : 'Your school calendar';
  return (
    <FormScreen title="Edit submission" editor={editor}>
      <Hint tone="warning">
        {submission.deleted && 'This has been deleted. Saving brings it back.'}
      </Hint>
      <Hint>
        {isLinked && `${owner} owns the title and due date. The rest is yours to change.`}
      </Hint>
      <SubmissionFields {...editor} isLinked={isLinked} />
    </FormScreen>
  );
}

export default function EditSubmissionScreen({ route }: ScreenProps<'EditSubmission'>): ReactNode {
  // Deleted ones too, so that a deletion elsewhere does not take away what is being typed.
  const submission = useAppSelector((state) => state.records.submission.get(route.params.id));
  return submission ? <EditSubmission submission={submission} /> : <Missing kind="Submission" />;
}
