import { beforeEach, expect, test } from 'vitest';
import { TIMETABLE_CONFIG_ID } from '@foredue/core/records/timetableConfig';
import { DAY, HOUR, SECOND } from '@foredue/core/time/units';
import { createFakeApi } from '../fakes/fakeApi';
import { createDevice } from './device';

const MAYA = 'maya@school.example';
let time, server, phone, laptop, essay;
const now = () => (time += SECOND);

async function signedInDevice(clock = now) {
  const device = createDevice(server, clock);
  await device.signIn(server.signIn(MAYA));
  await device.sync();
  return device;
}

async function syncBoth() {
  for (const device of [phone, laptop, phone]) await device.sync();
}

beforeEach(async () => {
  time = Date.parse('2027-01-11T09:00Z');
  server = createFakeApi({ now, pageSize: 2 });
  [phone, laptop] = [await signedInDevice(), await signedInDevice()];
  essay = await phone.add('Essay');
  await syncBoth();
});

test('notes edited on one device and a tick made offline on another both stand', async () => {
  await phone.edit(essay, { status: 'done' });
  await laptop.edit(essay, { notes: 'Cite three sources' });
  await laptop.sync();
  await syncBoth();

  expect(await phone.records()).toMatchObject([{ status: 'done', notes: 'Cite three sources' }]);
  expect(await laptop.records()).toEqual(await phone.records());
});

test('a deletion reaches a device that returns after 100 days with an edit', async () => {
  await phone.edit(essay, { deleted: true });
  await phone.sync();
  time += 100 * DAY;
  await laptop.edit(essay, { notes: 'Still here?' });
  await syncBoth();

  expect([await phone.titles(), await laptop.titles()]).toEqual([[], []]);
});

test('a phone an hour slow pulls a title, edits it, and wins', async () => {
  const slow = await signedInDevice(() => now() - HOUR);
  await slow.edit(essay, { title: 'Final essay' });
  await slow.sync();
  await phone.sync();

  expect(await phone.titles()).toEqual(['Final essay']);
});

test('a device whose change lost ends up with the winner, even after a lost reply', async () => {
  await phone.edit(essay, { title: 'Earlier' });
  await laptop.edit(essay, { title: 'Later' });
  await laptop.sync();
  phone.line.loseReply = true;
  await expect(phone.sync()).rejects.toThrow('Can’t reach Foredue');
  phone.line.loseReply = false;
  await phone.sync();

  expect(await phone.titles()).toEqual(['Later']);
  expect(await phone.queue('acknowledged')).toEqual([]);
});

test('an edit made while a pull is on its way stays on top of it', async () => {
  await laptop.edit(essay, { notes: 'From the laptop' });
  await laptop.sync();
  const { adapter } = phone.line;
  phone.line.adapter = async (request) => {
    const response = await adapter(request);
    await phone.edit(essay, { title: 'Typed meanwhile' });
    return response;
  };
  await phone.sync();

  expect(await phone.records()).toMatchObject([
    { title: 'Typed meanwhile', notes: 'From the laptop' },
  ]);
});

test('3 trial items join an account of 5, though the upload is cut and retried', async () => {
  for (const title of 'ABCD') await phone.add(title);
  await phone.sync();
  const trial = createDevice(server, now);
  for (const title of 'XYZ') await trial.add(title);
  await trial.signIn(server.signIn(MAYA));

  const { adapter } = trial.line;
  trial.line.adapter = (request) => {
    trial.line.loseReply = request.method === 'post';
    return adapter(request);
  };
  await expect(trial.sync()).rejects.toThrow();
  Object.assign(trial.line, { adapter, loseReply: false });
  await trial.sync();
  await phone.sync();

  expect(await trial.titles()).toHaveLength(8);
  expect(await phone.titles()).toEqual(await trial.titles());
});

test('a trial’s settings fill those that an account has not set, and replace none', async () => {
  await phone.edit(TIMETABLE_CONFIG_ID, { showWeekend: true }, 'timetableConfig');
  await phone.sync();
  for (const periodsPerDay of [8, 4]) {
    const trial = createDevice(server, now);
    await trial.edit(TIMETABLE_CONFIG_ID, { periodsPerDay }, 'timetableConfig');
    await trial.signIn(server.signIn(MAYA));
    await trial.sync();
    expect(await trial.records('timetableConfig')).toMatchObject([
      { periodsPerDay: 8, showWeekend: true },
    ]);
  }
});

test('after a 401, queued edits wait for the same account and never reach another', async () => {
  await phone.add('Queued');
  await phone.edit(essay, { title: 'Edited' });
  phone.line.fail = 401;
  await expect(phone.sync()).rejects.toMatchObject({ status: 401 });
  phone.line.fail = null;

  const leo = server.signIn('leo@school.example');
  await phone.signIn(leo);
  await phone.sync();
  expect([await phone.titles(), server.recordsOf(leo.user.id)]).toEqual([[], []]);

  await phone.signIn(server.signIn(MAYA));
  await syncBoth();
  expect(await laptop.titles()).toEqual(['Edited', 'Queued']);
});

test('a refused record blocks nothing and stays, and goes up whole once it is mended', async () => {
  const broken = await phone.add('Half an emoji \ud83d');
  await phone.add('Fine');
  await syncBoth();
  expect(await laptop.titles()).toEqual(['Essay', 'Fine']);
  expect(await phone.titles()).toHaveLength(3);
  expect(await phone.queue('rejected')).toMatchObject([
    { problem: expect.stringContaining('title') },
  ]);

  await phone.edit(broken, { title: 'Mended' });
  await syncBoth();
  expect(await laptop.titles()).toEqual(['Essay', 'Fine', 'Mended']);
  expect(await phone.unsent()).toBe(0);
});
