import type { ReactNode } from 'react';
import { isSameSubject } from '@foredue/core/subjects/subjectKey';
import { useSubjectColors } from '@/hooks/records/useSubjectColors';
import { ChipChoice } from '../ui/ChipChoice';

interface Props {
  subjects: readonly string[];
  value: string | null;
  onChange: (subject: string | null) => void;
}

export function SubjectChips({ subjects, value, onChange }: Props): ReactNode {
  const colorOf = useSubjectColors();
  return (
    <ChipChoice
      name="Your classes"
      options={subjects.map((subject) => ({
        label: subject,
        value: subject,
        color: colorOf(subject),
      }))}
      value={subjects.find((subject) => isSameSubject(subject, value ?? ''))}
      onChange={onChange}
      onClear={() => onChange(null)}
    />
  );
}
