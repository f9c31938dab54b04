import isEqual from 'fast-deep-equal';
import { object } from 'yup';
import { changedFields } from '../records/changedFields';
import { plainDate } from '../records/fields';
import { formRule } from '../records/formRule';
import { repeatEntity, type Repeat } from '../records/repeat';
import { submissionEntity, type Submission } from '../records/submission';
import { changeFromHere, startRepeat, stopAfter } from '../repeats/editRepeat';
import type { Edit } from '../sync/edit';
import { nullIfBlank } from '../text/blank';
import { isPlainDate, type PlainDate } from '../time/plainDate';
import type { WallTime } from '../time/wallTime';
import type { Clock, Zone } from '../time/zone';
import { deadlineOf, dueAtOf, dueDateOf, dueTimeOf } from './deadline';

type Typed = Pick<Submission, 'title' | 'subject' | 'notes' | 'estimateMinutes'>;

/** A submission as its form holds it. */
export interface SubmissionDraft extends Typed {
  dueDate: PlainDate | null;
  dueTime: WallTime | null;
  frequency: Repeat['frequency'] | null;
  endsOn: PlainDate | null;
}

export const EMPTY_DRAFT: SubmissionDraft = {
  title: '',
  subject: '',
  notes: '',
  estimateMinutes: null,
  dueDate: null,
  dueTime: null,
  frequency: null,
  endsOn: null,
};

const { title, subject, notes, estimateMinutes } = submissionEntity.fields;
const { dueTime, frequency, endsOn } = repeatEntity.fields;
const rule = formRule<SubmissionDraft>;

export const draftSchema = object({
  title: title.trim(),
  subject: subject
    .trim()
    .test(
      rule(
        'Pick a subject to repeat this every class',
        (draft) => draft.frequency !== 'everyClass' || !!draft.subject,
      ),
    ),
  notes,
  estimateMinutes,
  dueDate: plainDate('Due date')
    .nullable()
    .test(
      rule(
        'Pick a date to go with the time',
        (draft) => draft.dueDate !== null || draft.dueTime === null,
      ),
    )
    .test(
      rule(
        'Pick the first due date of this repeat',
        (draft) => draft.dueDate !== null || draft.frequency === null,
      ),
    ),
  dueTime,
  frequency: frequency.nullable(),
  endsOn: endsOn.test(
    rule(
      'The last date is before the due date',
      (draft) => !draft.frequency || !draft.endsOn || draft.endsOn >= (draft.dueDate ?? ''),
    ),
  ),
});

export function draftOf(
  submission: Submission,
  repeat: Repeat | undefined,
  zone: Zone,
): SubmissionDraft {
  const { dueAt, turn } = submission;
  const goesOn = repeat && turn && (repeat.endsOn === null || repeat.endsOn > turn.date);
  return {
    title: submission.title,
    subject: submission.subject ?? '',
    notes: submission.notes ?? '',
    estimateMinutes: submission.estimateMinutes,
    dueDate: dueAt && dueDateOf(dueAt, zone),
    dueTime: dueTimeOf(dueAt, zone),
    frequency: goesOn ? repeat.frequency : null,
    endsOn: goesOn ? repeat.endsOn : null,
  };
}

function fieldsOf(draft: SubmissionDraft, zone: Zone): Typed & Pick<Submission, 'dueAt'> {
  return {
    title: draft.title,
    subject: nullIfBlank(draft.subject),
    notes: nullIfBlank(draft.notes),
    estimateMinutes: draft.estimateMinutes,
    dueAt: draft.dueDate && dueAtOf(draft.dueDate, draft.dueTime, zone),
  };
}

export function isInThePast(
  date: string | null,
  time: string | null,
  { now, zone }: Clock,
): boolean {
  return (
    date !== null && isPlainDate(date) && deadlineOf(dueAtOf(date, time || null, zone), zone) < now
  );
}

function repeatStart(id: string, draft: SubmissionDraft, zone: Zone): Edit[] {
  const { dueAt, ...typed } = fieldsOf(draft, zone);
  if (draft.frequency === null || dueAt === null) return [];
  return startRepeat(
    { id, dueAt, ...typed },
    { frequency: draft.frequency, endsOn: draft.endsOn },
    zone,
  );
}

export function createSubmission(
  id: string,
  draft: SubmissionDraft,
  source: Submission['source'],
  zone: Zone,
): Edit[] {
  return [
    { entity: 'submission', id, fields: { ...fieldsOf(draft, zone), status: 'open', source } },
    ...repeatStart(id, draft, zone),
  ];
}

export interface Revision {
  submission: Submission;
  repeat: Repeat | undefined;
  opened: SubmissionDraft;
  saved: SubmissionDraft;
}

/** Whether the change could be meant for this occurrence alone, or for the later ones too. */
export function needsScope({ opened, saved }: Revision): boolean {
  const changed = Object.keys(changedFields(opened, saved));
  const changesRule = changed.includes('frequency') || changed.includes('endsOn');
  return opened.frequency !== null && changed.length > 0 && !changesRule;
}

function repeatRevision({ submission, repeat, opened, saved }: Revision, zone: Zone): Edit[] {
  const { id } = submission;
  if (!repeat) return repeatStart(id, saved, zone);
  if (saved.frequency === null) return opened.frequency === null ? [] : stopAfter(submission);
  const before = { ...submission, ...fieldsOf(opened, zone) };
  const newRule = { frequency: saved.frequency, endsOn: saved.endsOn };
  return changeFromHere(repeat, before, { id, ...fieldsOf(saved, zone) }, newRule, zone);
}

export function reviseSubmission(revision: Revision, scope: 'one' | 'onward', zone: Zone): Edit[] {
  const { submission, opened, saved } = revision;
  const changed = changedFields(fieldsOf(opened, zone), fieldsOf(saved, zone));
  const leavesRepeat = scope === 'one' || isEqual(opened, saved);
  return [
    // If it was deleted while the form was open, the form has said that saving restores it.
    { entity: 'submission', id: submission.id, fields: { ...changed, deleted: false } },
    ...(leavesRepeat ? [] : repeatRevision(revision, zone)),
  ];
}
