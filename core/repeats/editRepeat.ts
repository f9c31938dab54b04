import { derivedId } from '../records/ids';
import type { Repeat } from '../records/repeat';
import type { Submission } from '../records/submission';
import { dueDateOf, dueTimeOf, type DueAt } from '../submissions/deadline';
import { deletion, type Edit } from '../sync/edit';
import type { Zone } from '../time/zone';
import type { Turn } from './turns';

export type RepeatRule = Pick<Repeat, 'frequency' | 'endsOn'>;

const COPIED_FIELDS = ['title', 'subject', 'notes', 'estimateMinutes'] as const;

/** A submission as the form is saving it. */
type Saved = Pick<Submission, 'id' | 'dueAt' | (typeof COPIED_FIELDS)[number]>;

function turnAt(dueAt: DueAt, zone: Zone): Turn {
  return { date: dueDateOf(dueAt, zone), time: dueTimeOf(dueAt, zone) };
}

/** Makes a submission the first of a repeat. Write these after the submission's own edit. */
export function startRepeat(first: Saved & { dueAt: DueAt }, rule: RepeatRule, zone: Zone): Edit[] {
  const { id, title, subject, notes, estimateMinutes } = first;
  const repeatId = derivedId('repeat', id);
  const turn = turnAt(first.dueAt, zone);
  const schedule = { ...rule, startsOn: turn.date, dueTime: turn.time, appliesAfter: null };
  return [
    {
      entity: 'repeat',
      id: repeatId,
      fields: { title, subject, notes, estimateMinutes, ...schedule, deleted: false },
    },
    { entity: 'submission', id, fields: { repeatId, turn } },
  ];
}

/**
 * Carries what this save changes over to the later occurrences. The repeat is changed in place:
 * two devices that each split it into a new one would double every occurrence.
 */
export function changeFromHere(
  repeat: Repeat,
  before: Submission,
  after: Saved,
  rule: RepeatRule,
  zone: Zone,
): Edit[] {
  if (before.turn === null) return [];
  const was = before.dueAt === null ? before.turn : turnAt(before.dueAt, zone);
  const now = after.dueAt === null ? was : turnAt(after.dueAt, zone);
  const isRescheduled = now.date !== was.date || rule.frequency !== repeat.frequency;
  const changed = COPIED_FIELDS.filter((field) => after[field] !== before[field]);

  const change: Edit = {
    entity: 'repeat',
    id: repeat.id,
    fields: {
      ...Object.fromEntries(changed.map((field) => [field, after[field]])),
      ...rule,
      ...(isRescheduled && { startsOn: now.date }),
      ...(now.time !== was.time && { dueTime: now.time }),
      appliesAfter: before.turn.date,
    },
  };
  if (!isRescheduled) return [change];
  return [change, { entity: 'submission', id: before.id, fields: { turn: now } }];
}

/** Makes an occurrence the last of its repeat. */
export function stopAfter({ repeatId, turn }: Submission): Edit[] {
  if (repeatId === null || turn === null) return [];
  return [{ entity: 'repeat', id: repeatId, fields: { endsOn: turn.date } }];
}

export function deleteFromHere(occurrence: Submission): Edit[] {
  return [deletion('submission', occurrence.id), ...stopAfter(occurrence)];
}
