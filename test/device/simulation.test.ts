import fc from 'fast-check';
import { expect, test } from 'vitest';
import { derivedId } from '@foredue/core/records/ids';
import { HOUR, MINUTE } from '@foredue/core/time/units';
import { ApiError } from '@/services/api/api';
import { createFakeApi } from '../fakes/fakeApi';
import { createDevice, Killed } from './device';

const EDITS = [
  (step) => ({ title: `Title ${step}` }),
  (step) => ({ notes: `Notes ${step}` }),
  (_, { status }) => ({ status: status === 'open' ? 'done' : 'open' }),
  (_, { deleted }) => ({ deleted: !deleted }),
];

const anEvent = fc.record({
  device: fc.nat(2),
  kind: fc.constantFrom(
    'add',
    'edit',
    'edit',
    'edit',
    'sync',
    'sync',
    'outage',
    'lostReply',
    'restart',
    'wrongClock',
  ),
  edit: fc.constantFrom(...EDITS),
  pick: fc.nat(30),
  wait: fc.oneof(fc.constant(0), fc.nat(10 * MINUTE)),
  skew: fc.integer({ min: -5 * HOUR, max: 5 * HOUR }),
});

const byId = (records) => records.toSorted((a, b) => a.id.localeCompare(b.id));

async function simulate(events) {
  let time = Date.parse('2027-01-11T09:00Z');
  const server = createFakeApi({ now: () => time, pageSize: 2 });
  const account = server.signIn('maya@school.example');
  const skews = [0, -HOUR, HOUR];
  const devices = skews.map((_, index) => createDevice(server, () => time + skews[index]));
  for (const device of devices) await device.signIn(account);

  const made = new Map();
  const arrivals = new Map();
  const accept = server.routes['POST /sync'];
  server.routes['POST /sync'] = (request) => {
    for (const { id } of request.body.changes) if (!arrivals.has(id)) arrivals.set(id, time);
    return accept(request);
  };

  async function write(device, id, fields) {
    await device.edit(id, fields);
    const { change } = (await device.queue()).at(-1);
    made.set(change.id, { id, fields, stamp: Date.parse(change.payload.updatedAt) });
  }

  /** Syncs over a line that turns bad at its nth request. */
  async function syncUnder(device, fault, nth = 0) {
    const { adapter } = device.line;
    device.line.adapter = (request) => {
      if (nth-- === 0) Object.assign(device.line, fault);
      return adapter(request);
    };
    await device.sync().catch((error) => {
      if (!(error instanceof ApiError || error instanceof Killed)) throw error;
    });
    Object.assign(device.line, { adapter, fail: null, loseReply: false });
  }

  const happenings = {
    add: (device, step) =>
      write(device, derivedId(`${step}`), {
        title: `New ${step}`,
        status: 'open',
        source: 'manual',
      }),
    async edit(device, step, { pick, edit }) {
      const records = byId(await device.records()).slice(0, 3);
      const record = records[pick % records.length];
      if (record) await write(device, record.id, edit(step, record));
    },
    sync: (device) => device.sync(),
    outage: (device, _, { pick }) =>
      syncUnder(device, { fail: pick % 2 ? 'offline' : 503 }, pick % 3),
    lostReply: (device, _, { pick }) => syncUnder(device, { loseReply: true }, pick % 3),
    async restart(device, _, { pick }) {
      device.killAfter(pick);
      await syncUnder(device, {});
      device.restart();
    },
    wrongClock: (_device, _step, { device, skew }) => (skews[device] = skew),
  };

  for (const [step, event] of events.entries()) {
    time += event.wait;
    await happenings[event.kind](devices[event.device], step, event);
  }
  for (const device of [...devices, ...devices]) await device.sync();
  return { devices, made, arrivals, onServer: byId(server.recordsOf(account.user.id)) };
}

/** Without the merge: each field goes to its latest capped stamp, and then to the later arrival. */
function rightfulValues(made, arrivals) {
  const edits = [...arrivals].map(([id, arrival]) => ({
    ...made.get(id),
    stamp: Math.min(made.get(id).stamp, arrival),
  }));
  const records = new Map();
  for (const { id, fields } of edits.toSorted((a, b) => a.stamp - b.stamp)) {
    records.set(id, { id, deleted: false, ...records.get(id), ...fields });
  }
  return byId([...records.values()]);
}

test('three devices converge, and an edit gives way only to a later one of the same field', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(anEvent, { minLength: 40, maxLength: 90 }), async (events) => {
      const { devices, made, arrivals, onServer } = await simulate(events);

      expect(new Set(arrivals.keys())).toEqual(new Set(made.keys()));
      expect(onServer).toMatchObject(rightfulValues(made, arrivals));
      for (const device of devices) {
        expect(byId(await device.records())).toEqual(onServer);
        expect(await device.unsent()).toBe(0);
        device.db.close();
      }
    }),
    { numRuns: 150 },
  );
});
