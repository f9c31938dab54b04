import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { entities, ENTITY_NAMES } from '@foredue/core/records/entities';
import { MAX_RECORDS_PER_ACCOUNT } from '@foredue/core/sync/protocol';
import { readPayload } from '@foredue/core/sync/readChange';
import { startTestBackend } from '../../harness/backend';
import { aChange, editOf, newSubmission } from '../../harness/changes';

const backend = await startTestBackend();
const device = await backend.signIn();
afterAll(backend.stop);

const postText = (path, text) =>
  device.api.post(path, Buffer.from(text), { headers: { 'content-type': 'application/json' } });
const untextable = { toString: 1, valueOf: 1 };

test.each([
  ['title', newSubmission({ title: 'Essay\0' })],
  ['title', newSubmission({ title: 'Essay \ud83d' })],
  ['title', newSubmission({ title: ' ' })],
  ['title', newSubmission({ title: 'x'.repeat(121) })],
  ['title', newSubmission({ title: untextable })],
  ['dueAt', newSubmission({ dueAt: '2027-02-29T09:00:00.000Z' })],
  ['updatedAt', newSubmission({ updatedAt: 'yesterday' })],
  ['status', newSubmission({ status: 'lost' })],
  ['entity', { ...newSubmission(), entity: 'constructor' }],
  ['entityId', { ...newSubmission(), entityId: "1' or '1'='1" }],
  ['op', { ...newSubmission(), op: 'merge' }],
  ['id', { ...newSubmission(), id: '\0' }],
  ['payload', { ...newSubmission(), payload: null }],
  ['plannedMinutes', aChange('focusSession', randomUUID(), { plannedMinutes: 241 })],
  [
    'studyHours',
    aChange('studyPreferences', randomUUID(), {
      studyHours: [{ weekday: 1, start: untextable, end: '09:00' }],
    }),
  ],
])('a change with a bad %s is rejected by name (%#)', async (field, change) => {
  expect((await device.push([change])).data.rejected).toEqual([
    { id: change.id, code: 'invalid_change', message: expect.stringMatching(`^${field}: `) },
  ]);
});

test.each([
  ['no body', '', /^body: /],
  ['broken JSON', '{"changes": [', /JSON/],
  ['a list', '[]', /^body: /],
  ['no changes', '{}', /^changes: /],
  ['changes as text', '{"changes": "[]"}', /^changes: /],
  ['a change with no id', '{"changes": [null]}', /^changes\[0\]\.id: /],
  ['a zone that is not text', '{"changes": [], "timeZone": {}}', /^timeZone: /],
  [
    'deep nesting',
    `{"changes": ${'['.repeat(200_000)}${']'.repeat(200_000)}}`,
    /^body: .* 16 levels/,
  ],
])('%s is a 400 that says why', async (_case, body, message) => {
  expect(await postText('/sync', body)).toMatchObject({
    status: 400,
    data: { code: 'invalid_request', message: expect.stringMatching(message) },
  });
});

test('an oversized body is a 413 that states the limit', async () => {
  expect(await postText('/auth/email/send', ' '.repeat(70_000))).toMatchObject({
    status: 413,
    data: { code: 'body_too_large', message: 'body: must be at most 65,536 bytes' },
  });
});

test.each(['-1', '1.5', 'abc', '1e30', '%00', '1&since=2'])(
  'the cursor %s is refused by name',
  async (since) => {
    expect((await device.api.get(`/sync?since=${since}`)).data.message).toMatch(/^since: /);
  },
);

test('a full batch of the longest records fits, and any text comes back as it went', async () => {
  const student = await backend.signIn();
  const notes = `"\\u0000\n\r\t'); -- $1 {a,b} NULL <b>\u2028 👩🏽‍🔬 עברית `.padEnd(2000, '漢');
  const batch = Array.from({ length: 500 }, (_, index) => ({
    ...newSubmission({ title: '📚'.repeat(60), notes }),
    id: `line\n"${index}"`,
  }));

  expect((await student.push(batch)).data).toEqual({ rejected: [] });
  await student.push(batch);
  const { changes, cursor } = await student.pull();
  expect(changes.map(({ payload }) => payload)).toMatchObject(batch.map(({ payload }) => payload));
  expect(cursor).toBe(500);
});

test('a full account takes no new record, but its records can still be edited', async () => {
  const student = await backend.signIn();
  await backend.query('update users set record_count = $2 where id = $1', [
    student.user.id,
    MAX_RECORDS_PER_ACCOUNT - 1,
  ]);
  const [last, extra] = [newSubmission(), newSubmission()];

  await student.push([last]);
  const { data } = await student.push([extra, editOf(last, { status: 'done' })]);
  expect(data.rejected).toMatchObject([{ id: extra.id, code: 'too_many_records' }]);
  expect(await student.records()).toMatchObject([{ status: 'done' }]);
});

test('the account keeps the last zone that is real, and an unknown one blocks nothing', async () => {
  await device.push([], 'Asia/Tokyo');
  expect((await device.push([newSubmission()], 'Etc/Unknown')).data).toEqual({ rejected: [] });
  expect(
    await backend.query('select time_zone from users where id = $1', [device.user.id]),
  ).toEqual([{ time_zone: 'Asia/Tokyo' }]);
});

test('fuzzed changes are each stored or rejected, and all that is stored is valid', async () => {
  const student = await backend.signIn();
  const junk = fc.oneof(
    fc.jsonValue({ stringUnit: 'binary' }),
    fc.string({ unit: fc.constantFrom('\0', '\n', '\\', '"', '\ud83d', '\ude00', 'a', '%') }),
    fc.date({ noInvalidDate: true }).map((date) => date.toISOString()),
    fc.constantFrom(
      untextable,
      [untextable],
      '0000-01-01T00:00+23:59',
      '9999-12-31T23:59-23:59',
      true,
    ),
  );
  const usual = {
    ...newSubmission().payload,
    subject: 'Art',
    color: '#4F9DDE',
    weekday: 1,
    period: 1,
    name: 'Art',
  };
  const change = fc.constantFrom(...ENTITY_NAMES, 'submission').chain((entity) => {
    const field = fc.constantFrom(
      ...Object.keys(entities[entity].fields),
      'id',
      'createdAt',
      'updatedAt',
      'deleted',
    );
    return fc
      .tuple(field, junk)
      .map(([name, value]) => aChange(entity, randomUUID(), { ...usual, [name]: value }));
  });

  const acceptedIds = new Set();
  const pushes = fc.asyncProperty(fc.array(change, { minLength: 30 }), async (changes) => {
    const { status, data } = await student.push(changes);
    expect(status).toBe(200);
    for (const { id, entity, entityId } of changes) {
      if (data.rejected.every((rejection) => rejection.id !== id))
        acceptedIds.add(entities[entity].onlyId ?? entityId);
    }
  });
  await fc.assert(pushes, { numRuns: 60 });

  const { changes } = await student.pull();
  expect(acceptedIds.size).toBeGreaterThan(100);
  expect(changes.map(({ entityId }) => entityId).sort()).toEqual([...acceptedIds].sort());
  for (const { entity, entityId, payload } of changes) {
    expect(payload).toMatchObject({ id: entityId, ...readPayload(entity, payload) });
  }
});

test('no body makes a sign-in route fail', async () => {
  const path = fc.constantFrom('email/send', 'email/peek', 'email/verify', 'google', 'twitter');
  const field = fc.constantFrom(
    'email',
    'token',
    'code',
    'codeVerifier',
    'nonce',
    'idToken',
    'toString',
  );
  const value = fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' }), fc.constant(untextable));
  await fc.assert(
    fc.asyncProperty(path, fc.dictionary(field, value), async (route, body) => {
      expect([400, 410]).toContain((await postText(`/auth/${route}`, JSON.stringify(body))).status);
    }),
    { numRuns: 200 },
  );
});
