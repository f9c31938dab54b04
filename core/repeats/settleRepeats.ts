import isEqual from 'fast-deep-equal';
import type { Patch } from '../records/entities';
import { derivedId } from '../records/ids';
import type { Repeat } from '../records/repeat';
import type { Step } from '../records/step';
import type { Submission } from '../records/submission';
import { RESTORED, WITHDRAWN } from '../records/withdrawal';
import { dueAtOf } from '../submissions/deadline';
import type { Edit } from '../sync/edit';
import { TIME_ZERO } from '../time/instant';
import { addDays, type PlainDate } from '../time/plainDate';
import { todayOf, type Clock, type Zone } from '../time/zone';
import type { Timetable } from '../timetable/timetable';
import { turnsBetween, type Turn } from './turns';

export interface RepeatRecords {
  /** With the deleted ones, whose occurrences must go. */
  repeats: readonly Repeat[];
  /** With the deleted ones, which must not be made again. */
  submissions: readonly Submission[];
  steps: readonly Step[];
  timetable: Timetable;
}

/** `isTouched`: the student has edited, ticked or deleted it, or given it steps. */
type Occurrence = Submission & { turn: Turn; isTouched: boolean };

interface Series {
  repeat: Repeat;
  occurrences: Occurrence[];
  timetable: Timetable;
  today: PlainDate;
  zone: Zone;
}

const DAYS_AHEAD = 28;

function contentOf({ title, subject, notes, estimateMinutes }: Repeat): Patch<'submission'> {
  return { title, subject, notes, estimateMinutes };
}

function timingOf(turn: Turn, zone: Zone): Patch<'submission'> {
  return { turn, dueAt: dueAtOf(turn.date, turn.time, zone) };
}

function appliesOn({ appliesAfter }: Repeat, date: PlainDate): boolean {
  return appliesAfter === null || date > appliesAfter;
}

function isToDoBefore(
  date: PlainDate,
  { status, deleted, turn }: Occurrence,
  today: PlainDate,
): boolean {
  return status === 'open' && !deleted && today < turn.date && turn.date < date;
}

/** What the repeat asks of an occurrence that exists. */
function wantedOf(occurrence: Occurrence, series: Series): Patch<'submission'> {
  const { repeat, occurrences, timetable, today, zone } = series;
  const { date, time } = occurrence.turn;
  // One device may withdraw an occurrence while the student works on it on another.
  if (occurrence.isTouched) return occurrence.withdrawn ? RESTORED : {};

  const isReplaced = occurrences.some((other) => other.isTouched && other.turn.date === date);
  if (repeat.deleted || isReplaced || date > (repeat.endsOn ?? date)) return WITHDRAWN;
  if (date < today || !appliesOn(repeat, date)) return {};

  const [turn] = turnsBetween(repeat, timetable, date, date, zone);
  // As when a tick that brought this one forward is undone.
  const isPremature = occurrences.some(
    (other) => other.isTouched && isToDoBefore(date, other, today),
  );
  if (!turn || isPremature) return WITHDRAWN;
  // Compared by wall time, or devices in two zones would rewrite the deadline in turn for ever.
  return { ...RESTORED, ...contentOf(repeat), ...(turn.time !== time && timingOf(turn, zone)) };
}

function corrections(series: Series): Edit[] {
  return series.occurrences.flatMap((occurrence): Edit[] => {
    const fields = wantedOf(occurrence, series);
    if (isEqual(occurrence, { ...occurrence, ...fields })) return [];
    return [{ entity: 'submission', id: occurrence.id, fields, stamp: occurrence.updatedAt }];
  });
}

/** Today's occurrence and the next that is still to do. Turns that passed unseen are not made. */
function additions({ repeat, occurrences, timetable, today, zone }: Series): Edit[] {
  if (repeat.deleted) return [];
  const edits: Edit[] = [];
  for (const turn of turnsBetween(repeat, timetable, today, addDays(today, DAYS_AHEAD), zone)) {
    if (occurrences.some((other) => isToDoBefore(turn.date, other, today))) break;

    const id = derivedId('occurrence', repeat.id, turn.date);
    const exists = occurrences.some((other) => other.id === id || other.turn.date === turn.date);
    if (exists || !appliesOn(repeat, turn.date)) continue;

    const fields = { ...contentOf(repeat), ...timingOf(turn, zone), repeatId: repeat.id };
    edits.push({
      entity: 'submission',
      id,
      fields: { ...fields, status: 'open', source: 'manual' },
      stamp: TIME_ZERO,
    });
    if (turn.date > today) break;
  }
  return edits;
}

/** The writes that bring every repeat's occurrences into line with it; none once they are. */
export function settleRepeats(records: RepeatRecords, clock: Clock): Edit[] {
  const { repeats, submissions, steps, timetable } = records;
  const withSteps = new Set(steps.map((step) => step.submissionId));
  const byRepeat = new Map(repeats.map(({ id }): [string, Occurrence[]] => [id, []]));
  for (const submission of submissions) {
    const { id, repeatId, turn, updatedAt } = submission;
    if (repeatId === null || turn === null) continue;
    const isTouched = Date.parse(updatedAt) > 0 || withSteps.has(id);
    byRepeat.get(repeatId)?.push({ ...submission, turn, isTouched });
  }

  return repeats.flatMap((repeat) => {
    const occurrences = byRepeat.get(repeat.id) ?? [];
    const series = { repeat, occurrences, timetable, today: todayOf(clock), zone: clock.zone };
    const edits = corrections(series);
    const corrected = occurrences.map((occurrence) => ({
      ...occurrence,
      deleted: edits.find(({ id }) => id === occurrence.id)?.fields.deleted ?? occurrence.deleted,
    }));
    return [...edits, ...additions({ ...series, occurrences: corrected })];
  });
}
