import { describe, expect, test } from 'vitest';
import { BACKED_UP_ENTITIES } from '@foredue/core/backup/format';
import { readBackup } from '@foredue/core/backup/readBackup';
import { planRestore } from '@foredue/core/backup/restore';
import { describeEdits } from '@foredue/core/backup/wording';
import { writeBackup } from '@foredue/core/backup/writeBackup';
import { TIMETABLE_CONFIG_ID } from '@foredue/core/records/timetableConfig';
import { merge } from '@foredue/core/sync/merge';
import { toInstant } from '@foredue/core/time/instant';
import { DAY, MINUTE } from '@foredue/core/time/units';
import { essay, made, SAVED, term } from '../../fixtures/backedUpTerm';
import { applyEdits, holding } from '../../fixtures/heldRecords';
import { aRecord, aSession, aSubmission } from '../../fixtures/records';

const NOW = SAVED.now + 30 * DAY;
const LATER = toInstant(SAVED.now + DAY);
const NOTHING = { added: [], updated: [], revived: [] };

const backupOf = (lists) => readBackup(writeBackup(holding(lists), SAVED).text);

function restore(saved, here = {}, { revive = false } = {}) {
  const [backup, held] = [backupOf(saved), holding(here)];
  const { added, updated, revived } = planRestore(backup, held, NOW);
  const changes = applyEdits(held, [...added, ...updated, ...(revive ? revived : [])], NOW);

  const again = planRestore(backup, held, NOW + DAY);
  expect(again, 'a second restore').toEqual({ ...NOTHING, revived: revive ? [] : revived });
  return { held, changes, revived, essay: held.submission.get(essay.id) };
}

describe('into an empty app', () => {
  test('every kind of record comes back as it was', () => {
    expect(Object.keys(term).sort()).toEqual(BACKED_UP_ENTITIES.toSorted());
    expect(restore(term).held).toEqual(holding(term));
  });

  test('the server makes the same records from the queued changes', () => {
    for (const change of restore(term).changes) {
      expect([merge(undefined, change, NOW).record]).toEqual(term[change.entity]);
    }
  });

  test('links stay behind, with the task that a submission had in Google', () => {
    const { held } = restore({
      submission: [{ ...essay, googleTaskId: 'task-1' }],
      googleTasksLink: [aRecord('googleTasksLink', { taskListId: 'list-1' })],
    });
    expect(held).toEqual(holding({ submission: [essay] }));
  });

  test('a deleted import stays deleted, and other deleted work is not in the file', () => {
    const quiz = aSubmission({ ...made, externalId: 'school/42', deleted: true });
    const { held } = restore({ submission: [quiz, { ...essay, deleted: true }] });
    expect([...held.submission.values()]).toEqual([quiz]);
  });

  test('a running timer ends where the backup was made', () => {
    const runStartedAt = toInstant(SAVED.now - 10 * MINUTE);
    const session = aSession({ ...made, state: 'running', runStartedAt });
    const { held } = restore({ focusSession: [session] });
    expect(held.focusSession.get(session.id)).toMatchObject({
      state: 'abandoned',
      actualMinutes: 10,
    });
  });

  test('a stamp from a fast clock does not outrank edits still to come', () => {
    const ahead = { ...essay, updatedAt: '2099-01-01T00:00:00.000Z' };
    expect(restore({ submission: [ahead] }).essay.updatedAt).toBe(toInstant(NOW));
  });
});

describe('into an app that is in use', () => {
  test('the app that made the backup is left alone', () => {
    expect(planRestore(backupOf(term), holding(term), NOW)).toEqual(NOTHING);
  });

  test('other work stays', () => {
    const poster = aSubmission({ title: 'Poster' });
    const { held } = restore(term, { submission: [poster] });
    expect([...held.submission.values()]).toEqual([poster, essay]);
  });

  test('the later version wins, whichever side has it', () => {
    const edited = { ...essay, title: 'Final essay', notes: 'Two pages', updatedAt: LATER };
    expect(restore({ submission: [essay] }, { submission: [edited] }).essay).toEqual(edited);
    expect(restore({ submission: [edited] }, { submission: [essay] }).essay).toEqual(edited);
  });

  test('what was deleted since comes back only if asked for, with its last edits', () => {
    const here = { submission: [{ ...essay, notes: 'Newer', deleted: true, updatedAt: LATER }] };
    expect(restore(term, here).essay.deleted).toBe(true);
    expect(restore(term, here, { revive: true }).essay).toMatchObject({
      deleted: false,
      notes: 'Newer',
    });
  });

  test('sessions that the planner replaced are not offered back', () => {
    const session = aSession({ ...made, placedBy: 'planner' });
    const here = {
      focusSession: [{ ...session, deleted: true, withdrawn: true, updatedAt: LATER }],
    };
    expect(restore({ focusSession: [session] }, here).revived).toEqual([]);
  });

  test('a newer backup from a device that had not heard of a tick does not reopen the work', () => {
    const saved = { ...essay, status: 'open', doneAt: null, notes: 'Two pages', updatedAt: LATER };
    const ticked = { ...essay, status: 'done', doneAt: made.updatedAt };
    expect(restore({ submission: [saved] }, { submission: [ticked] }).essay).toMatchObject({
      status: 'done',
      notes: 'Two pages',
    });
  });

  test('nothing is deleted', () => {
    const imported = { ...essay, externalId: 'school/42' };
    const saved = { submission: [{ ...imported, deleted: true, updatedAt: LATER }] };
    expect(restore(saved, { submission: [imported] }).essay).toEqual(imported);
  });
});

describe('into another account that has made the same records itself', () => {
  const remade = { createdAt: LATER, updatedAt: LATER };

  test('a fresh import keeps its deadline, and gains the saved notes and tick', () => {
    const ticked = { ...essay, source: 'canvas', status: 'done', doneAt: made.updatedAt };
    const fresh = aSubmission({ ...remade, id: essay.id, source: 'canvas', dueAt: '2027-01-22' });
    expect(restore({ submission: [ticked] }, { submission: [fresh] }).essay).toMatchObject({
      title: fresh.title,
      dueAt: '2027-01-22',
      notes: essay.notes,
      status: 'done',
      doneAt: made.updatedAt,
    });
  });

  test('settings chosen here stay, and the rest come from the backup', () => {
    const id = TIMETABLE_CONFIG_ID;
    const config = aRecord('timetableConfig', { ...remade, id, showWeekend: true });
    expect(restore(term, { timetableConfig: [config] }).held.timetableConfig.get(id)).toMatchObject(
      {
        showWeekend: true,
        periodsPerDay: 1,
        periods: term.timetableConfig[0].periods,
      },
    );
  });

  test('a course that was switched off is switched off again', () => {
    const course = aRecord('course', { ...made, name: 'Homeroom', enabled: false });
    const { held } = restore(
      { course: [course] },
      { course: [{ ...course, ...remade, enabled: true }] },
    );
    expect(held.course.get(course.id)).toMatchObject({ name: 'Homeroom', enabled: false });
  });
});

test('the file is named for the student’s day, and its contents are counted in their words', () => {
  expect(writeBackup(holding(), SAVED).name).toBe('foredue-backup-2027-01-11.json');
  expect(describeEdits(planRestore(backupOf(term), holding(), NOW).added)).toMatch(
    /^1 submission, 1 step, 1 repeat, 1 session, \d settings, 1 class, 1 holiday, 1 course$/,
  );
});
