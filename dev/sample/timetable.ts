import { derivedId } from '@foredue/core/records/ids';
import type { Edit } from '@foredue/core/sync/edit';
import { addDays, mondayOf, type PlainDate } from '@foredue/core/time/plainDate';

// The palette's colours, written out because Playwright cannot import the app's modules.
const SUBJECTS = {
  English: { color: '#F46D75', room: 'E4', teacherLabel: 'Ms Okafor' },
  Biology: { color: '#2EC4B6', room: 'Lab 1', teacherLabel: 'Dr Lindqvist' },
  History: { color: '#F3C44B', room: 'H2', teacherLabel: 'Mr Brennan' },
  French: { color: '#B59AF2', room: 'L3', teacherLabel: 'Mme Girard' },
  Maths: { color: '#4F9DDE', room: 'M7', teacherLabel: 'Mr Rahman' },
  Chemistry: { color: '#F5934B', room: 'Lab 3', teacherLabel: 'Mrs Chen' },
  Physics: { color: '#63C56B', room: 'Lab 5', teacherLabel: 'Mr Novak' },
  Art: { color: '#EE86C3', room: 'Studio', teacherLabel: 'Miss Alvarez' },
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
        weekday: day + 1,
        period: at + 1,
      },
    })),
  );
  const startsOn = addDays(mondayOf(today), 28);
  const fields = { name: 'Half term', startsOn, endsOn: addDays(startsOn, 4) };
  return [...classes, { entity: 'holiday', id: derivedId('sample', 'holiday'), fields }];
}
