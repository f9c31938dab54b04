import { randomUUID } from 'node:crypto';
import ICAL from 'ical.js';
import { afterAll, expect, test } from 'vitest';
import { clockAt } from '../fixtures/clock';
import { startTestBackend } from '../harness/backend';
import { aChange, editOf, newSubmission } from '../harness/changes';

const backend = await startTestBackend({ now: () => clockAt('2027-01-11 09:00').now });
afterAll(backend.stop);

async function subscribed(changes = []) {
  const student = await backend.signIn();
  await student.push(changes, 'America/Los_Angeles');
  return { ...student, url: (await student.api.put('/calendar/address', {})).data.url };
}

async function eventsAt(url) {
  const { data, headers } = await backend.api.get(url);
  expect(headers['content-type']).toBe('text/calendar; charset=utf-8');
  return ICAL.Component.fromString(data)
    .getAllSubcomponents('vevent')
    .map((component) => new ICAL.Event(component))
    .map(({ uid, summary, location, startDate, endDate }) => {
      return { uid, summary, location, start: `${startDate}`, end: `${endDate}` };
    });
}

test('ical.js reads back deadlines and sessions with their dates and times', async () => {
  const essay = newSubmission({ dueAt: '2027-01-20', subject: 'English' });
  const { url } = await subscribed([
    essay,
    newSubmission({ title: 'Quiz', dueAt: '2027-01-22T07:59:00.000Z' }),
    aChange('focusSession', randomUUID(), {
      submissionId: essay.entityId,
      startAt: '2027-01-12T16:00:00.000Z',
      plannedMinutes: 45,
      place: 'Library, floor 2',
      state: 'planned',
    }),
  ]);
  await subscribed([newSubmission({ title: 'Someone else’s', dueAt: '2027-01-20' })]);

  expect(await eventsAt(url)).toMatchObject([
    {
      summary: 'Focus: Essay draft',
      location: 'Library, floor 2',
      start: '2027-01-12T16:00:00Z',
      end: '2027-01-12T16:45:00Z',
    },
    { summary: 'Due: Essay draft (English)', start: '2027-01-20', end: '2027-01-21' },
    { summary: 'Due: Quiz', start: '2027-01-22T07:59:00Z', end: '2027-01-22T07:59:00Z' },
  ]);
});

test('a moved deadline is the same event', async () => {
  const essay = newSubmission({ dueAt: '2027-01-20' });
  const { url, push } = await subscribed([essay]);
  const [{ uid }] = await eventsAt(url);
  await push([editOf(essay, { dueAt: '2027-01-22' })]);
  expect(await eventsAt(url)).toMatchObject([{ uid, start: '2027-01-22' }]);
});

test('titles stay text, and notes stay out', async () => {
  const long = '読書感想文📚'.repeat(8);
  const title = `a;b,c\\n\r\nEND:VEVENT\u0007${long}`;
  const { url } = await subscribed([
    newSubmission({ title, dueAt: '2027-01-20', notes: 'Secret' }),
  ]);
  expect(await eventsAt(url)).toMatchObject([{ summary: `Due: a;b,c\\n END:VEVENT ${long}` }]);
  expect((await backend.api.get(url)).data).not.toContain('Secret');
});

test('the address is off until asked for, stays the same, and is dead once revoked', async () => {
  const { api } = await backend.signIn();
  expect((await api.get('/calendar/address')).data).toEqual({ url: null });
  const { url } = (await api.put('/calendar/address', {})).data;
  expect((await api.put('/calendar/address', {})).data).toEqual({ url });
  expect((await api.get('/calendar/address')).data).toEqual({ url });
  expect(await eventsAt(url)).toEqual([]);

  await api.delete('/calendar/address');
  expect((await api.put('/calendar/address', {})).data.url).not.toBe(url);
  expect((await backend.api.get(url)).status).toBe(404);
});

test('the address is in neither the database nor the log, and goes with the account', async () => {
  const { url, api } = await subscribed();
  await eventsAt(url);
  const kept = JSON.stringify([
    await backend.query('select * from calendar_addresses'),
    backend.logLines,
  ]);
  expect(kept).not.toContain(url.match(/([\w-]+)\.ics$/)[1]);
  await api.delete('/account');
  expect((await backend.api.get(url)).status).toBe(404);
});

test('an address can be read 120 times an hour', async () => {
  const { url } = await subscribed();
  for (let read = 0; read < 120; read++) await eventsAt(url);
  expect((await backend.api.get(url)).status).toBe(429);
});
