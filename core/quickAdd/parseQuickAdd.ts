import { MAX_TITLE_LENGTH, type Submission } from '../records/submission';
import { dueAtOf, type DueAt } from '../submissions/deadline';
import { toInstant } from '../time/instant';
import { addDays, type PlainDate } from '../time/plainDate';
import { todayOf, wallTimeAt, type Clock } from '../time/zone';
import { nextLesson, type Lesson } from '../timetable/lessons';
import type { Timetable } from '../timetable/timetable';
import { isBareWeekday } from './days';
import { cover, fold, HIDDEN, without } from './line';
import { findPhrases, NEXT_CLASS, type Phrases } from './phrases';
import { chooseSubject, findMentions } from './subjects';
import { timeOnDay } from './times';
import { findTitleWords } from './titleWords';

const MAX_LINE_LENGTH = 300;

/** What the line can give besides a title. Each shows as a chip. */
export type Detail = 'subject' | 'dueAt' | 'estimateMinutes';

export interface QuickAddContext {
  clock: Clock;
  subjects: readonly string[];
  timetable: Timetable;
  /** Whether the device writes 3 April as 3/4. */
  isDayFirst: boolean;
}

export interface QuickAddReading {
  fields: Pick<Submission, 'title' | Detail>;
  /** Why this cannot be saved. */
  problem?: string;
  /** Why some words were left in the title. */
  hint?: string;
}

function deadlineFrom(
  line: string,
  { day, time }: Phrases,
  clock: Clock,
  lesson?: Lesson,
): DueAt | null {
  const today = todayOf(clock);
  const now = wallTimeAt(clock.now, clock.zone);
  const dayWords = day ? line.slice(day.start, day.end) : '';
  const dueTime = time
    ? timeOnDay(time.value, { time: line.slice(time.start, time.end), day: dayWords }, now)
    : null;
  const on = (date: PlainDate): DueAt => dueAtOf(date, dueTime, clock.zone);
  const isLaterToday = dueTime !== null && dueTime > now;

  if (!day) return time ? on(addDays(today, isLaterToday ? 0 : 1)) : null;
  if (day.value === NEXT_CLASS) {
    if (!lesson) return null;
    return time ? on(lesson.date) : toInstant(lesson.start);
  }
  // Work set on a Friday for "fri" has a week to run.
  const isNextWeek = day.value === today && !isLaterToday && isBareWeekday(dayWords);
  return on(addDays(day.value, isNextWeek ? 7 : 0));
}

function titleProblem(title: string): string | undefined {
  if (title === '') return 'Add a title, such as “worksheet”';
  if (title.length <= MAX_TITLE_LENGTH) return undefined;
  return `The title can have at most ${MAX_TITLE_LENGTH} characters`;
}

function nextClassHint(subject: string | null): string {
  return subject === null
    ? 'Name a subject to use its next class'
    : `Your timetable has no ${subject} class coming up`;
}

/** Reads a line such as "maths worksheet fri 5pm 45m". A dismissed detail's words stay in the title. */
export function parseQuickAdd(
  input: string,
  { clock, subjects, timetable, isDayFirst }: QuickAddContext,
  dismissed: readonly Detail[] = [],
): QuickAddReading {
  // Dictation on iOS can leave this character behind.
  const typed = input.replaceAll(HIDDEN, ' ');
  if (typed.length > MAX_LINE_LENGTH) {
    return {
      fields: { title: typed, subject: null, dueAt: null, estimateMinutes: null },
      problem: `Quick add takes at most ${MAX_LINE_LENGTH} characters`,
    };
  }
  const line = cover(fold(typed), findTitleWords(typed), HIDDEN);
  const mentions = findMentions(line, subjects, timetable.classes);
  const phrases = findPhrases(cover(line, mentions, ' '), clock, isDayFirst);
  const { day, time } = phrases;
  const estimate = dismissed.includes('estimateMinutes') ? undefined : phrases.estimate;

  const read = [day, time, phrases.estimate].filter((phrase) => phrase !== undefined);
  const { subject = null, label } =
    chooseSubject(cover(line, read, ' '), dismissed.includes('subject') ? [] : mentions) ?? {};

  const wantsLesson = day?.value === NEXT_CLASS;
  const lesson = wantsLesson && subject ? nextLesson(timetable, subject, clock) : undefined;
  const dueAt = dismissed.includes('dueAt') ? null : deadlineFrom(line, phrases, clock, lesson);

  const used = [...(dueAt ? [day, time] : []), estimate].filter((phrase) => phrase !== undefined);
  // In "maths fri" the subject is all the title there is.
  const title = (label && without(typed, [...used, label])) || without(typed, used);
  return {
    fields: { title, subject, dueAt, estimateMinutes: estimate?.value ?? null },
    problem: titleProblem(title),
    hint: wantsLesson && !lesson ? nextClassHint(subject) : undefined,
  };
}
