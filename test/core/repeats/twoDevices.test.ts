import fc from 'fast-check';
import { expect, test } from 'vitest';
import { changeFromHere, startRepeat, stopAfter } from '@foredue/core/repeats/editRepeat';
import { TIME_ZERO } from '@foredue/core/time/instant';
import { addDays } from '@foredue/core/time/plainDate';
import { DAY, MINUTE } from '@foredue/core/time/units';
import { AWKWARD_ZONES, clockAt } from '../../fixtures/clock';
import { aClass, aSubmission } from '../../fixtures/records';
import { aTimetable } from '../../fixtures/timetable';
import { Device } from './devices';

const FREQUENCIES = ['weekly', 'fortnightly', 'everyClass'];
const timetableWith = (weekday) =>
  aTimetable({
    classes: [aClass({ weekday, period: weekday }), aClass({ weekday: 3, period: 6 })],
  });

const SINGLE_EDITS = {
  edit: (_, n) => ({ notes: `Page ${n}` }),
  move: ({ turn }, n) => ({ dueAt: `${addDays(turn.date, n)}T01:23:00.000Z` }),
  tick: () => ({ status: 'done' }),
  delete: () => ({ deleted: true }),
};

const anAction = fc.record({
  kind: fc.constantFrom(
    ...Object.keys(SINGLE_EDITS),
    ...['rename', 'reschedule', 'stop', 'moveClass', 'wait', 'wait', 'sync'],
  ),
  on: fc.nat(1),
  pick: fc.nat(2),
  n: fc.nat(8),
});

/** Plays the actions on two devices, and returns what the student last set on each occurrence. */
function play(actions, devices, server) {
  const intended = new Map();
  const intend = ({ id }, fields) => intended.set(id, { ...intended.get(id), ...fields });

  for (const { kind, on, pick, n } of actions) {
    const device = devices[on];
    for (const each of devices) {
      each.clock.now += kind === 'wait' ? n * DAY : MINUTE;
      if (kind === 'moveClass') each.timetable = timetableWith(1 + (n % 5));
    }
    device.write();
    if (kind === 'sync') device.sync(server);
    const target = device.shown.at(-1 - pick) ?? device.shown[0];
    if (!target) continue;

    if (kind === 'stop') device.write(stopAfter(target));
    if (kind in SINGLE_EDITS) {
      const fields = SINGLE_EDITS[kind](target, n);
      if (Object.entries(fields).some(([name, value]) => target[name] !== value))
        intend(target, fields);
      device.edit(target, fields);
    }
    if (kind === 'rename' || kind === 'reschedule') {
      const { repeat, clock } = device;
      const fields =
        kind === 'rename' ? { title: `List ${n}` } : { dueAt: addDays(target.turn.date, n) };
      const frequency = kind === 'rename' ? repeat.frequency : FREQUENCIES[n % 3];
      const rule = { frequency, endsOn: repeat.endsOn };
      if (fields.dueAt && fields.dueAt !== target.dueAt) intend(target, fields);
      device.write([
        { entity: 'submission', id: target.id, fields },
        ...changeFromHere(repeat, target, { ...target, ...fields }, rule, clock.zone),
      ]);
    }
  }
  return intended;
}

test('two devices that work apart agree on one set of occurrences, and keep what the student did', () => {
  const zone = fc.constantFrom(...AWKWARD_ZONES);
  const actions = fc.array(anAction, { minLength: 8, maxLength: 30 });

  fc.assert(
    fc.property(
      fc.tuple(zone, zone),
      fc.constantFrom(...FREQUENCIES),
      actions,
      (zones, frequency, actions) => {
        const server = new Map();
        const { now } = clockAt('2027-03-08');
        const devices = zones.map(
          (name) => new Device({ ...clockAt('2027-03-08', name), now }, timetableWith(1)),
        );
        const first = aSubmission({ subject: 'Maths', dueAt: '2027-03-10T15:00:00.000Z' });
        devices[0].edit(first, first);
        for (const device of devices) device.sync(server);
        for (const device of devices) {
          device.clock.now += MINUTE;
          device.write(startRepeat(first, { frequency, endsOn: null }, device.clock.zone));
        }

        const intended = play(actions, devices, server);
        for (let round = 0; round < 4; round++) devices.forEach((device) => device.sync(server));

        const [phone, laptop] = devices;
        expect([...phone.queue, ...laptop.queue, ...phone.unsettled]).toEqual([]);
        expect(phone.shown).toEqual(laptop.shown);
        expect(phone.all('repeat')).toHaveLength(1);
        for (const { turn } of phone.shown.filter(({ updatedAt }) => updatedAt === TIME_ZERO)) {
          expect(phone.shown.filter((other) => other.turn.date === turn.date)).toHaveLength(1);
          expect(turn.date <= (phone.repeat.endsOn ?? turn.date)).toBe(true);
        }
        for (const [id, fields] of intended) {
          expect(server.get(id).record).toMatchObject({ deleted: false, ...fields });
        }
      },
    ),
    { numRuns: 300 },
  );
});
