import { derivedId } from '@foredue/core/records/ids';
import type { Edit } from '@foredue/core/sync/edit';
import { addDays, mondayOf, type PlainDate } from '@foredue/core/time/plainDate';
import { SUBJECT_COLORS } from '@/theme/subjectColors';

const SUBJECTS = {
  English: { room: 'E4', teacherLabel: 'Ms Okafor' },
  Biology: { room: 'Lab 1', teacherLabel: 'Dr Lindqvist' },
  History: { room: 'H2', teacherLabel: 'Mr Brennan' },
  French: { room: 'L3', teacherLabel: 'Mme Girard' },
  Maths: { room: 'M7', teacherLabel: 'Mr Rahman' },
  Chemistry: { room: 'Lab 3', teacherLabel: 'Mrs Chen' },
  Physics: { room: 'Lab 5', teacherLabel: 'Mr Novak' },
  Art: { room: 'Studio', teacherLabel: 'Miss Alvarez' },
};

export type Subject = keyof typeof SUBJECTS;

const MONDAY_TO_FRIDAY: Subject[][] = [
  ['Maths', 'English', 'Biology', 'French', 'History', 'Physics'],
  ['English', 'Maths', 'Chemistry', 'Chemistry', 'French', 'Biology'],
  ['History', 'Physics', 'Maths', 'English', 'Art', 'Art'],
  ['Biology', 'French', 'English', 'History', 'Maths', 'Chemistry'],
  ['Physics', 'Maths', 'French', 'Art', 'English', 'History'],
];

export function sampleTimetable(today: PlainDate): Edit[] {
  const classes = MONDAY_TO_FRIDAY.flatMap((subjects, day) =>
    subjects.map((subject, at): Edit => ({
      entity: 'classSlot',
      id: derivedId('sample', 'class', `${day} ${at}`),
      fields: {
        subject,
        ...SUBJECTS[subject],
        color: SUBJECT_COLORS[Object.keys(SUBJECTS).indexOf(subject)],
        weekday: day + 1,
        period: at + 1,
      },
    })),
  );
  const startsOn = addDays(mondayOf(today), 28);
  const fields = { name: 'Half term', startsOn, endsOn: addDays(startsOn, 4) };
  return [...classes, { entity: 'holiday', id: derivedId('sample', 'holiday'), fields }];
}
