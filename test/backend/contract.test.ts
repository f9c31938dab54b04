import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { toInstant } from '@foredue/core/time/instant';
import { DAY, HOUR, MINUTE } from '@foredue/core/time/units';
import { createFakeApi } from '../fakes/fakeApi';
import { apiClient, deviceOf } from '../harness/apiClient';
import { startTestBackend } from '../harness/backend';
import { deletionOf, editOf, newSubmission } from '../harness/changes';
import { anAddress } from '../harness/signIn';

const IMPLEMENTATIONS = {
  'the real backend': async (now) => {
    const { url, mails, stop } = await startTestBackend({ now });
    return { config: { baseURL: url }, mails, stop };
  },
  'the fake API': async (now) => {
    const { adapter, mails } = createFakeApi({ now });
    return { config: { adapter }, mails };
  },
};

describe.each(Object.entries(IMPLEMENTATIONS))('%s', (_name, start) => {
  let time = Date.parse('2020-09-01T08:00:00Z');
  let server, api;
  beforeAll(async () => {
    server = await start(() => time);
    api = apiClient(server.config);
  });
  afterAll(() => server.stop?.());

  const verify = (proof) => api.post('/auth/email/verify', proof);
  const ago = (ms) => ({ updatedAt: toInstant(time - ms) });

  async function mailTo(email = anAddress()) {
    expect((await api.post('/auth/email/send', { email })).status).toBe(204);
    return (await server.mails()).at(-1);
  }

  async function signIn(email?) {
    const { token } = await mailTo(email);
    return deviceOf(server.config, (await verify({ token })).data);
  }

  async function twoDevicesWithAnEssay() {
    const phone = await signIn();
    const essay = newSubmission(ago(2 * HOUR));
    await phone.push([essay]);
    const { cursor } = await phone.pull();
    return { phone, laptop: await signIn(phone.user.email), essay, cursor };
  }

  describe('signing in', () => {
    test('a link works once, however often it is looked at first', async () => {
      const { token, to: email } = await mailTo();
      expect((await api.post('/auth/email/peek', { token })).data).toEqual({ email });
      expect((await verify({ token })).data).toEqual({
        token: expect.any(String),
        user: { id: expect.any(String), authMethod: 'email', email, createdAt: toInstant(time) },
      });
      expect((await verify({ token })).status).toBe(410);
      expect((await api.post('/auth/email/peek', { token })).status).toBe(410);
    });

    test('a link lasts 15 minutes', async () => {
      const [early, late] = [await mailTo(), await mailTo()];
      time += 15 * MINUTE - 1;
      expect((await verify({ token: early.token })).status).toBe(200);
      time += 1;
      expect(await verify({ token: late.token })).toMatchObject({
        status: 410,
        data: { code: 'link_expired', message: 'Link expired, send a new one' },
      });
      expect((await verify({ email: late.to, code: late.code })).status).toBe(410);
    });

    test('a code works as people type it, and spends its link', async () => {
      const { to, code, token } = await mailTo();
      const typed = {
        email: ` ${to.toUpperCase()} `,
        code: `${code.slice(0, 3)} ${code.slice(3)}`,
      };
      expect((await verify(typed)).data.user.email).toBe(to);
      expect((await verify({ token })).status).toBe(410);
    });

    test('five wrong guesses end a code, but not its link', async () => {
      const { to: email, code, token } = await mailTo();
      const wrong = code === '000000' ? '000001' : '000000';
      for (let guess = 0; guess < 5; guess++) {
        expect((await verify({ email, code: wrong })).data.code).toBe('wrong_code');
      }
      expect((await verify({ email, code })).status).toBe(410);
      expect((await verify({ token })).status).toBe(200);
    });

    test('an address reaches one account whatever its case and outer spaces', async () => {
      const { user } = await signIn();
      expect((await signIn(`  ${user.email.toUpperCase()}\n`)).user.id).toBe(user.id);
    });

    test('signing out ends that session alone', async () => {
      const { phone, laptop } = await twoDevicesWithAnEssay();
      expect((await phone.api.post('/auth/sign-out')).status).toBe(204);
      expect(await phone.push([])).toMatchObject({ status: 401, data: { code: 'unauthorized' } });
      expect(await laptop.records()).toHaveLength(1);
    });

    test('a deleted account tells its other devices, and is not the one signed in to next', async () => {
      const { phone, laptop } = await twoDevicesWithAnEssay();
      expect((await phone.api.delete('/account')).status).toBe(204);
      expect(await laptop.push([])).toMatchObject({
        status: 401,
        data: { code: 'account_deleted' },
      });
      const again = await signIn(phone.user.email);
      expect(again.user.id).not.toBe(phone.user.id);
      expect(await again.records()).toEqual([]);
    });
  });

  describe('sync', () => {
    test('a pull gives whole records, and then only what is new', async () => {
      const { laptop, essay, cursor } = await twoDevicesWithAnEssay();
      const payload = { id: essay.entityId, ...essay.payload, notes: null, deleted: false };
      expect((await laptop.pull()).changes).toMatchObject([
        { entity: 'submission', entityId: essay.entityId, op: 'upsert', payload },
      ]);
      expect((await laptop.api.get(`/sync?since=${cursor}`)).data).toEqual({
        changes: [],
        cursor,
        hasMore: false,
      });
    });

    test('notes edited on one device and a tick made offline on another both stand', async () => {
      const { phone, laptop, essay } = await twoDevicesWithAnEssay();
      await laptop.push([editOf(essay, { notes: 'Chapter 4', ...ago(0) })]);
      await phone.push([editOf(essay, { status: 'done', ...ago(HOUR) })]);
      expect(await laptop.records()).toMatchObject([{ notes: 'Chapter 4', status: 'done' }]);
    });

    test('a device away for 100 days learns of a deletion, and its edit revives nothing', async () => {
      const { phone, laptop, essay, cursor } = await twoDevicesWithAnEssay();
      await laptop.push([deletionOf(essay, ago(0))]);
      time += 100 * DAY;
      await phone.push([editOf(essay, { title: 'Late edit', ...ago(0) })]);
      expect((await phone.pull(cursor)).changes).toMatchObject([
        { op: 'delete', payload: { deleted: true, status: 'open' } },
      ]);
    });

    test('a record is sent again after a change that lost', async () => {
      const { phone, essay, cursor } = await twoDevicesWithAnEssay();
      await phone.push([editOf(essay, { title: 'Stale', ...ago(DAY) })]);
      expect((await phone.pull(cursor)).changes).toMatchObject([
        { payload: { title: 'Essay draft' } },
      ]);
    });

    test('a fast clock’s change is capped, and sending it again changes nothing', async () => {
      const { phone, laptop, essay } = await twoDevicesWithAnEssay();
      const hasty = editOf(essay, { title: 'From tomorrow', ...ago(-DAY) });
      await phone.push([hasty, hasty]);
      time += MINUTE;
      await laptop.push([editOf(essay, { title: 'Corrected', ...ago(0) })]);
      expect((await phone.push([hasty])).data).toEqual({ rejected: [] });
      expect(await phone.records()).toMatchObject([{ title: 'Corrected', ...ago(0) }]);
    });

    test('a bad change is rejected alone', async () => {
      const phone = await signIn();
      const [good, bad] = [newSubmission(), newSubmission({ dueAt: '2027-02-30' })];
      const partial = editOf(newSubmission(), { notes: 'Of nothing' });
      expect((await phone.push([bad, partial, good])).data.rejected).toEqual([
        { id: bad.id, code: 'invalid_change', message: 'dueAt: Due date must be a real date' },
        { id: partial.id, code: 'unknown_record', message: expect.any(String) },
      ]);
      expect(await phone.records()).toMatchObject([{ id: good.entityId }]);
    });

    test('a device cannot write what only the server may', async () => {
      const phone = await signIn();
      await phone.push([newSubmission({ googleTaskId: 'forged' })]);
      expect(await phone.records()).toMatchObject([{ googleTaskId: null }]);
    });

    test('a batch holds at most 500 changes, and a long pull comes in pages', async () => {
      const phone = await signIn();
      const batchOf = (length) => Array.from({ length }, () => newSubmission());
      expect((await phone.push(batchOf(501))).data.message).toBe(
        'changes: must hold at most 500 changes',
      );
      for (let batch = 0; batch < 11; batch++) await phone.push(batchOf(500));
      expect((await phone.api.get('/sync?since=0')).data.hasMore).toBe(true);
      const ids = (await phone.records()).map(({ id }) => id);
      expect([ids.length, new Set(ids).size]).toEqual([5500, 5500]);
    });

    test('a cursor from before a restored backup starts again from the beginning', async () => {
      const { phone, cursor } = await twoDevicesWithAnEssay();
      expect(await phone.pull(cursor + 50)).toEqual(await phone.pull());
    });
  });
});
