import type { FocusSession } from '@foredue/core/records/focusSession';
import type { Submission } from '@foredue/core/records/submission';
import { inkOn } from '@/theme/subjectColors';
import { useTheme } from '@/theme/useTheme';
import { useRecord } from '../records/useRecord';
import { useSubjectColors } from '../records/useSubjectColors';

interface SessionLook {
  submission: Submission | undefined;
  title: string;
  color: string;
  /** For text and icons on `color`. */
  ink: string;
}

export function useSessionLook({ submissionId }: FocusSession): SessionLook {
  const { colors } = useTheme();
  const colorOf = useSubjectColors();
  const submission = useRecord('submission', submissionId);
  const color = submission?.subject ? colorOf(submission.subject) : colors.action;
  return { submission, title: submission?.title ?? 'Free session', color, ink: inkOn(color) };
}
