import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { CANVAS_TOKENS } from '../../../dev/standins/school/sampleSchool';
import { startSchoolStandIn } from '../../../dev/standins/school/server';
import { startTestBackend } from '../../harness/backend';
import { aChange } from '../../harness/changes';
import { aCourse, anAssignment, credentialsFor, inDays, resetSchool } from '../../harness/school';

const standIn = await startSchoolStandIn();
const backend = await startTestBackend({ env: { TRUSTED_SCHOOL_HOSTS: standIn.host } });
afterAll(() => Promise.all([backend.stop(), standIn.stop()]));

let student, essay, course;
beforeEach(async () => {
  essay = anAssignment();
  course = aCourse([essay]);
  resetSchool(standIn, course);
  student = await backend.signIn();
});

const sync = (token?) => student.api.post('/canvas/sync', credentialsFor(standIn, token));

async function edit(fields, entity = 'submission') {
  const [{ id }] = await student.records(entity);
  expect((await student.push([aChange(entity, id, fields)])).data.rejected).toEqual([]);
}

test('Test names the token’s owner and links nothing', async () => {
  const pasted = { baseUrl: `${standIn.url}/courses/7/`, token: ` ${CANVAS_TOKENS.valid}\n` };
  expect((await student.api.post('/canvas/test', pasted)).data).toEqual({ name: 'Sam Rivera' });
  expect((await student.pull()).changes).toEqual([]);
});

test('an assignment becomes one submission, and a sync with no news writes none', async () => {
  expect((await sync()).data).toEqual({ added: 1, updated: 0, summary: '1 added' });
  expect(await student.records()).toMatchObject([
    {
      title: 'Essay draft',
      subject: 'English',
      dueAt: essay.dueAt,
      status: 'open',
      source: 'canvas',
      externalUrl: `${standIn.url}/courses/7/assignments/42`,
    },
  ]);

  const { cursor } = await student.pull();
  await sync();
  expect((await student.pull(cursor)).changes).toMatchObject([
    { entity: 'canvasLink', payload: { baseUrl: standIn.url, lastResult: 'Nothing new' } },
  ]);
});

test('two devices syncing at once make one row', async () => {
  const answers = await Promise.all([sync(), sync()]);
  expect(answers.map(({ data }) => data.added).sort()).toEqual([0, 1]);
  expect(await student.records()).toHaveLength(1);
});

test('the token is neither stored nor logged', async () => {
  await sync();
  standIn.school.fault = 'down';
  await sync();
  const [{ dump }] = await backend.query(`select schema_to_xml('public', true, false, '') as dump`);
  expect(dump).toContain('Essay draft');
  expect(dump + backend.logLines.join()).not.toContain(CANVAS_TOKENS.valid);
});

test('a first try at an address that isn’t Canvas leaves no link', async () => {
  standIn.school.fault = 'signInPage';
  expect(await sync()).toMatchObject({ status: 422, data: { code: 'not_canvas' } });
  expect(await student.records('canvasLink')).toEqual([]);
});

describe('once imported', () => {
  beforeEach(async () => {
    await sync();
  });

  test.each([5, 200, -3])(
    'work follows its deadline to day %i, and keeps its notes',
    async (days) => {
      await edit({ notes: 'Ask about sources', title: 'My name for it' });
      essay.dueAt = inDays(days);

      expect((await sync()).data.summary).toBe('1 updated');
      expect(await student.records()).toMatchObject([
        { title: 'Essay draft', dueAt: essay.dueAt, notes: 'Ask about sources' },
      ]);
    },
  );

  test('handing in marks it done', async () => {
    essay.handIn = { submittedAt: inDays(-1) };
    await sync();
    expect(await student.records()).toMatchObject([
      { status: 'done', doneAt: essay.handIn.submittedAt },
    ]);
  });

  test.each([
    [{ status: 'done', doneAt: inDays(-1) }, undefined],
    [{ status: 'open', doneAt: null }, { submittedAt: inDays(-1) }],
  ])('the student’s own %j stands', async (own, handIn) => {
    await edit(own);
    essay.handIn = handIn;
    expect((await sync()).data.updated).toBe(0);
    expect(await student.records()).toMatchObject([own]);
  });

  test('a tick made offline before a later sync still stands', async () => {
    essay.name = 'Final essay';
    await sync();
    await edit({ status: 'done', doneAt: inDays(-2), updatedAt: inDays(-2) });
    expect(await student.records()).toMatchObject([{ title: 'Final essay', status: 'done' }]);
  });

  test('what the student deleted stays deleted', async () => {
    await edit({ deleted: true });
    essay.dueAt = inDays(9);
    expect((await sync()).data.summary).toBe('Nothing new');
    expect(await student.records()).toMatchObject([{ deleted: true }]);
  });

  test('what Canvas removed, and what a disconnected Canvas gave, stays', async () => {
    course.assignments = [];
    await sync();
    expect((await student.api.delete('/canvas')).status).toBe(204);
    expect(await student.records('canvasLink')).toMatchObject([{ deleted: true }]);
    expect(await student.records()).toMatchObject([{ deleted: false }]);
  });

  test('a mapped course files its old and new work under the subject', async () => {
    await edit({ subject: 'Lit' }, 'course');
    course.assignments.push(anAssignment({ id: '43' }));
    await sync();
    expect(await student.records()).toMatchObject([{ subject: 'Lit' }, { subject: 'Lit' }]);
  });

  test('a course that is switched off brings nothing', async () => {
    await edit({ enabled: false }, 'course');
    course.assignments.push(anAssignment({ id: '43' }));
    expect((await sync()).data.added).toBe(0);
  });

  test.each(['revoked', CANVAS_TOKENS.expired])(
    'the token "%s" marks the link until a good one comes',
    async (token) => {
      expect(await sync(token)).toMatchObject({
        status: 422,
        data: { code: 'canvas_token_invalid' },
      });
      expect(await student.records('canvasLink')).toMatchObject([{ lastError: 'Token invalid' }]);
      expect(await student.records()).toMatchObject([{ deleted: false }]);

      await sync();
      expect(await student.records('canvasLink')).toMatchObject([{ lastError: null }]);
    },
  );

  test('a Canvas that is down is reported, and the last good sync is remembered', async () => {
    const [{ lastSyncAt }] = await student.records('canvasLink');
    const { cursor } = await student.pull();
    standIn.school.fault = 'down';

    expect(await sync()).toMatchObject({ status: 502, data: { code: 'school_unreachable' } });
    expect((await student.pull(cursor)).changes).toMatchObject([
      { payload: { lastSyncAt, lastError: expect.stringContaining('is down') } },
    ]);
  });

  test('an edit made while Canvas is being waited for is kept', async () => {
    essay.dueAt = inDays(3);
    standIn.school.throttleNext = 1;
    const syncing = sync();
    await expect.poll(() => standIn.school.throttleNext, { timeout: 30_000 }).toBe(0);
    await edit({ notes: 'Written meanwhile' });
    await syncing;
    expect(await student.records()).toMatchObject([
      { notes: 'Written meanwhile', dueAt: essay.dueAt },
    ]);
  });
});
