import { useState, type ReactNode } from 'react';
import type { Course } from '@foredue/core/records/course';
import { MAX_SUBJECT_LENGTH } from '@foredue/core/records/submission';
import { nullIfBlank } from '@foredue/core/text/blank';
import { TextField } from '@/components/forms/TextField';
import { SubjectChips } from '@/components/submissions/SubjectChips';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useAppSelector } from '@/store/hooks';
import { selectSubjects } from '@/store/records/selectors';

interface Props {
  course: Course;
  onChoose: (subject: string | null) => Promise<boolean>;
  onClose: () => void;
}

export function SubjectSheet({ course, onChoose, onClose }: Props): ReactNode {
  const [subject, setSubject] = useState(course.subject ?? '');
  const subjects = useAppSelector(selectSubjects);

  async function save(): Promise<void> {
    if (await onChoose(nullIfBlank(subject))) onClose();
  }

  return (
    <Sheet title={course.name} onClose={onClose}>
      <TextField
        label="Subject"
        placeholder="The course’s own name"
        maxLength={MAX_SUBJECT_LENGTH}
        value={subject}
        onChangeText={setSubject}
        onSubmitEditing={save}
      />
      <SubjectChips
        subjects={subjects}
        value={subject}
        onChange={(chosen) => setSubject(chosen ?? '')}
      />
      <Button label="Save" onPress={save} />
    </Sheet>
  );
}
