import { derivedId } from '@foredue/core/records/ids';
import { startRepeat } from '@foredue/core/repeats/editRepeat';
import type { Edit } from '@foredue/core/sync/edit';
import { toInstant } from '@foredue/core/time/instant';
import { addDays, weekdayOf, type PlainDate } from '@foredue/core/time/plainDate';
import { timeOf, todayOf, type Clock } from '@foredue/core/time/zone';
import { session, work, workId } from './work';

const ESSAY = 'Macbeth essay: ambition';
const LAB_REPORT = 'Titration lab report';
const WORKSHEET = 'Quadratics worksheet';
const REVISION = 'Revise for the forces test';

function steps(title: string, names: string[], doneCount: number, now: number): Edit[] {
  return names.map((name, at) => ({
    entity: 'step',
    id: derivedId('sample', 'step', title, name),
    fields: {
      submissionId: workId(title),
      title: name,
      done: at < doneCount,
      createdAt: toInstant(now - names.length + at),
    },
  }));
}

/** The school day that is this many from the date, forwards or back. */
function schoolDay(date: PlainDate, count: number): PlainDate {
  if (count === 0) return date;
  const next = addDays(date, Math.sign(count));
  return schoolDay(next, weekdayOf(next) > 5 ? count : count - Math.sign(count));
}

function weeklyVocabulary(clock: Clock): Edit[] {
  const today = todayOf(clock);
  const title = 'Learn the week’s vocabulary';
  const dueAt = addDays(today, (12 - weekdayOf(today)) % 7 || 7);
  const fields = { subject: 'French', dueAt, notes: null, estimateMinutes: 20 };
  const first = { id: workId(title), title, ...fields };
  return [
    work(title, fields),
    ...startRepeat(first, { frequency: 'weekly', endsOn: null }, clock.zone),
  ];
}

export function openWork(clock: Clock): Edit[] {
  const day = (count: number): PlainDate => schoolDay(todayOf(clock), count);
  const at = (count: number, time: string): number => timeOf(day(count), time, clock.zone);
  return [
    work('Berlin Airlift sources', { subject: 'History', dueAt: day(-1), estimateMinutes: 30 }),
    work('Label the heart diagram', { subject: 'Biology', dueAt: day(0), estimateMinutes: 15 }),
    work(WORKSHEET, {
      subject: 'Maths',
      dueAt: day(2),
      estimateMinutes: 45,
      notes: 'Questions 1 to 12. Show the working.',
      source: 'timetable',
    }),
    work(LAB_REPORT, {
      subject: 'Chemistry',
      dueAt: toInstant(at(3, '16:00')),
      estimateMinutes: 90,
    }),
    work(REVISION, { subject: 'Physics', dueAt: day(5), estimateMinutes: 120 }),
    work(ESSAY, {
      subject: 'English',
      dueAt: toInstant(at(6, '09:00')),
      estimateMinutes: 180,
      notes: '800 to 1,000 words, with at least five quotations.',
    }),
    work('Prepare the speaking card', { subject: 'French', dueAt: day(8) }),
    work('Still life in charcoal', { subject: 'Art', dueAt: day(12), estimateMinutes: 150 }),
    work('Choose a book for the reading project', { subject: 'English' }),
    ...weeklyVocabulary(clock),

    ...steps(
      ESSAY,
      ['Collect quotations', 'Plan the argument', 'Write the draft', 'Proofread'],
      2,
      clock.now,
    ),
    ...steps(LAB_REPORT, ['Results table', 'Graph', 'Conclusion'], 1, clock.now),

    session(ESSAY, 'quotations', 'completed', at(-2, '20:15'), 40),
    session(LAB_REPORT, 'results', 'completed', at(-1, '20:15'), 30),
    session(WORKSHEET, 'all', 'planned', at(1, '16:30'), 45),
    session(LAB_REPORT, 'graph', 'planned', at(1, '19:00'), 30),
    session(LAB_REPORT, 'conclusion', 'planned', at(2, '17:00'), 30),
    session(REVISION, 'notes', 'planned', at(3, '16:30'), 45),
  ];
}
