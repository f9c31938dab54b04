import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { runTimer } from '@foredue/core/focus/timer';
import { planEdits, restoreUsedSessions } from '@foredue/core/planner/planEdits';
import { SECOND } from '@foredue/core/time/units';
import { createFakeApi } from '../fakes/fakeApi';
import { createDevice } from './device';

const PLAN = ['12', '13', '14'].map((day) => ({
  submissionId: null,
  startAt: `2027-01-${day}T16:00:00.000Z`,
  plannedMinutes: 50,
  placedBy: 'planner',
}));
const FINISHED = { state: 'completed', actualMinutes: 50 };

let time, phone, laptop;
const now = () => (time += SECOND);

const heldBy = async (device) =>
  new Map((await device.records('focusSession')).map((session) => [session.id, session]));
const sessionsOn = async (device) =>
  (await device.records('focusSession'))
    .filter(({ deleted }) => !deleted)
    .sort((a, b) => a.startAt.localeCompare(b.startAt));
const accept = async (device, added, removed = []) =>
  device.save(planEdits({ added, removed }, await heldBy(device)));

async function syncBoth() {
  for (const device of [phone, laptop, phone, laptop, phone]) {
    await device.sync();
    await device.save(restoreUsedSessions(await heldBy(device)));
  }
}

beforeEach(async () => {
  time = Date.parse('2027-01-11T09:00Z');
  const server = createFakeApi({ now });
  [phone, laptop] = [createDevice(server, now), createDevice(server, now)];
  for (const device of [phone, laptop]) await device.signIn(server.signIn('maya@school.example'));
  await accept(phone, PLAN);
});

test('a plan accepted on two devices makes each session once, and resets none', async () => {
  await phone.edit((await sessionsOn(phone))[0].id, FINISHED, 'focusSession');
  await accept(laptop, PLAN);
  await syncBoth();
  expect(await sessionsOn(laptop)).toMatchObject([FINISHED, PLAN[1], PLAN[2]]);
});

test('a plan can be accepted again after it was taken off', async () => {
  await accept(phone, [], await sessionsOn(phone));
  await accept(phone, PLAN);
  await syncBoth();
  expect(await sessionsOn(laptop)).toMatchObject(PLAN);
});

test('replanning takes off no session that was finished or moved on another device', async () => {
  await syncBoth();
  const [first, second] = await sessionsOn(phone);
  await phone.edit(first.id, FINISHED, 'focusSession');
  await phone.edit(second.id, { placedBy: 'student' }, 'focusSession');
  await accept(laptop, [], await sessionsOn(laptop));
  await syncBoth();
  expect(await sessionsOn(laptop)).toMatchObject([FINISHED, { placedBy: 'student' }]);
  expect(await sessionsOn(phone)).toEqual(await sessionsOn(laptop));
});

test('a timer started on a device that is behind leaves a finished session alone', async () => {
  const [first, second] = await sessionsOn(phone);
  await phone.edit(first.id, { state: 'paused', actualMinutes: 5 }, 'focusSession');
  await syncBoth();
  await phone.edit(first.id, FINISHED, 'focusSession');
  await laptop.save(runTimer(second, await sessionsOn(laptop), randomUUID(), now()));
  await syncBoth();
  expect(await sessionsOn(laptop)).toMatchObject([FINISHED, { state: 'running' }, PLAN[2]]);
});
