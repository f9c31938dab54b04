import type { ReactNode } from 'react';
import { isLinked } from '@foredue/core/imports/isLinked';
import type { Submission } from '@foredue/core/records/submission';
import type { ScreenProps } from '@/app/navigation/routes';
import { FormScreen } from '@/components/forms/FormScreen';
import { SubmissionFields } from '@/components/submissions/SubmissionFields';
import { Hint } from '@/components/ui/Hint';
import { Missing } from '@/components/ui/Missing';
import { useEditSubmission } from '@/hooks/submissions/useEditSubmission';
import { useAppSelector } from '@/store/hooks';
import { selectSchoolLinks } from '@/store/school/selectors';

function EditSubmission({ submission }: { submission: Submission }): ReactNode {
  const editor = useEditSubmission(submission);
  const linkedTo = isLinked(submission, useAppSelector(selectSchoolLinks)) && submission.source;
  return (
    <FormScreen title="Edit submission" editor={editor}>
      <Hint tone="warning">
        {submission.deleted && 'This has been deleted. Saving brings it back.'}
      </Hint>
      <Hint>
        {linkedTo === 'canvas' &&
          'Canvas owns the title and due date. The rest is yours to change.'}
      </Hint>
      <Hint>
        {linkedTo === 'calendar' &&
          'If this is from a linked calendar, the next sync sets its title and due date back.'}
      </Hint>
      <SubmissionFields {...editor} isLinked={linkedTo === 'canvas'} />
    </FormScreen>
  );
}

export default function EditSubmissionScreen({ route }: ScreenProps<'EditSubmission'>): ReactNode {
  // Deleted ones too, so that a deletion elsewhere does not take away what is being typed.
  const submission = useAppSelector((state) => state.records.submission.get(route.params.id));
  return submission ? <EditSubmission submission={submission} /> : <Missing kind="Submission" />;
}
