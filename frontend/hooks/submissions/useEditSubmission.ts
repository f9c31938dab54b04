import { useState } from 'react';
import type { Submission } from '@foredue/core/records/submission';
import {
  draftOf,
  draftSchema,
  needsScope,
  reviseSubmission,
  type SubmissionDraft,
} from '@foredue/core/submissions/draft';
import { deviceZone } from '@/services/device/clock';
import { useEditForm, type EditForm } from '../forms/useEditForm';
import { useRecord } from '../records/useRecord';
import { useSave } from '../records/useSave';
import { useRepeatScope } from './useRepeatScope';

export function useEditSubmission(submission: Submission): EditForm<SubmissionDraft> {
  const save = useSave();
  const askScope = useRepeatScope();
  const repeat = useRecord('repeat', submission.repeatId);
  const [opened] = useState(() => draftOf(submission, repeat, deviceZone));

  return useEditForm({
    schema: draftSchema,
    initial: opened,
    async onSave(saved) {
      const revision = { submission, repeat, opened, saved };
      const scope = needsScope(revision)
        ? await askScope({ title: 'Save for which ones?' })
        : 'onward';
      return scope !== undefined && save(reviseSubmission(revision, scope, deviceZone));
    },
  });
}
