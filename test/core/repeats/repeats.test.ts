import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  changeFromHere,
  deleteFromHere,
  startRepeat,
  stopAfter,
} from '@foredue/core/repeats/editRepeat';
import { deletion } from '@foredue/core/sync/edit';
import { clockAt } from '../../fixtures/clock';
import { aClass, aSubmission } from '../../fixtures/records';
import { aTimetable } from '../../fixtures/timetable';
import { Device } from './devices';

const WEEKLY = { frequency: 'weekly', endsOn: null };
const EVERY_CLASS = { frequency: 'everyClass', endsOn: null };
const DOUBLE_TUESDAY_AND_FRIDAY = [
  aClass({ weekday: 2, period: 1 }),
  aClass({ weekday: 2, period: 2 }),
  aClass({ weekday: 5, period: 3 }),
];

/** A device on Monday 11 January, with work that first falls due on the Friday. */
function repeating(rule, { dueAt = '2027-01-15', zone = 'UTC', ...timetable } = {}) {
  const device = new Device(
    clockAt('2027-01-11', zone),
    aTimetable({ classes: DOUBLE_TUESDAY_AND_FRIDAY, ...timetable }),
  );
  const first = aSubmission({ title: 'Vocabulary', subject: 'Maths', dueAt });
  device.edit(first, first);
  device.write(startRepeat(first, rule, device.clock.zone));
  return device;
}

function openOn(device, date, zone) {
  device.clock = clockAt(date, zone);
  device.write();
}

function changeOnwards(device, before, fields, rule = WEEKLY) {
  const onwards = changeFromHere(
    device.repeat,
    before,
    { ...before, ...fields },
    rule,
    device.clock.zone,
  );
  device.write([{ entity: 'submission', id: before.id, fields }, ...onwards]);
}

const deadlines = (device) => device.shown.map(({ dueAt }) => dueAt.slice(5, 16));
const titles = (device) => device.shown.map(({ title }) => title);

describe('the next occurrence', () => {
  test('waits until the one before is done, deleted or due', () => {
    const device = repeating(WEEKLY);
    expect(deadlines(device)).toEqual(['01-15']);
    openOn(device, '2027-01-15');
    expect(deadlines(device)).toEqual(['01-15', '01-22']);
    device.edit(device.shown[1], { status: 'done' });
    device.edit(device.shown[2], { deleted: true });
    expect(deadlines(device)).toEqual(['01-15', '01-22', '02-05']);
  });

  test('keeps its fortnight after a long absence, with no pile of overdue copies', () => {
    const device = repeating({ ...WEEKLY, frequency: 'fortnightly' });
    openOn(device, '2027-04-27');
    expect(deadlines(device)).toEqual(['01-15', '05-07']);
  });

  test('may fall on the last date, and not after it', () => {
    const device = repeating({ ...WEEKLY, endsOn: '2027-01-22' });
    ['2027-01-16', '2027-01-23'].forEach((date) => openOn(device, date));
    expect(deadlines(device)).toEqual(['01-15', '01-22']);
  });

  test('keeps its time of day when the clocks change', () => {
    const zone = 'America/New_York';
    const device = repeating(WEEKLY, { dueAt: '2027-03-12T22:00:00.000Z', zone });
    openOn(device, '2027-03-13', zone);
    expect(deadlines(device)).toEqual(['03-12T22:00', '03-19T21:00']);
  });
});

describe('every class', () => {
  test('is due as the lesson starts, once for a double lesson', () => {
    const device = repeating(EVERY_CLASS);
    openOn(device, '2027-01-19');
    expect(deadlines(device)).toEqual(['01-15', '01-19T08:30', '01-22T10:40']);
  });

  test('skips holidays and ends with the term', () => {
    const holidays = [['2027-01-18', '2027-01-24']];
    const device = repeating(EVERY_CLASS, { holidays, termEndsOn: '2027-01-27' });
    ['2027-01-16', '2027-01-27'].forEach((date) => openOn(device, date));
    expect(deadlines(device)).toEqual(['01-15', '01-26T08:30']);
  });

  test('follows a class that moves, there and back, and leaves overdue work alone', () => {
    const device = repeating(EVERY_CLASS);
    ['2027-01-16', '2027-01-20'].forEach((date) => openOn(device, date));
    const moveTo = (cell) => {
      device.timetable = aTimetable({ classes: [aClass(cell)] });
      device.write();
      return deadlines(device).slice(1);
    };
    expect(moveTo({ weekday: 4, period: 1 })).toEqual(['01-19T08:30', '01-21T08:30']);
    expect(moveTo({ weekday: 5, period: 2 })).toEqual(['01-19T08:30', '01-22T09:30']);
  });
});

describe('from here on', () => {
  /** Shows 15, 22 and 29 January. */
  function threeWeeks() {
    const device = repeating(WEEKLY);
    openOn(device, '2027-01-22');
    return device;
  }

  test('a new title reaches later occurrences and no earlier one', () => {
    const device = threeWeeks();
    changeOnwards(device, device.shown[2], { title: 'Verbs' });
    openOn(device, '2027-01-29');
    expect(titles(device)).toEqual(['Vocabulary', 'Vocabulary', 'Verbs', 'Verbs']);
  });

  test('a new day and time move the later occurrences', () => {
    const device = threeWeeks();
    changeOnwards(device, device.shown[1], { dueAt: '2027-01-25T09:00:00.000Z' });
    openOn(device, '2027-01-25');
    expect(deadlines(device)).toEqual(['01-15', '01-25T09:00', '02-01T09:00']);
  });

  test('what was changed for one occurrence alone does not spread with a later change', () => {
    const device = threeWeeks();
    device.edit(device.shown[1], { dueAt: '2027-01-23', notes: 'Unit 4' });
    changeOnwards(device, device.shown[1], { title: 'Verbs' });
    expect(device.shown[2]).toMatchObject({ title: 'Verbs', dueAt: '2027-01-29', notes: null });
  });

  test('a stop takes later occurrences away, and lifting it brings them back', () => {
    const device = threeWeeks();
    device.write(stopAfter(device.shown[1]));
    expect(deadlines(device)).toEqual(['01-15', '01-22']);
    changeOnwards(device, device.shown[1], {});
    expect(deadlines(device)).toEqual(['01-15', '01-22', '01-29']);
  });

  test('a stop spares an occurrence that has steps', () => {
    const device = threeWeeks();
    const fields = { submissionId: device.shown[2].id, title: 'Make cards' };
    device.write([{ entity: 'step', id: randomUUID(), fields }, ...stopAfter(device.shown[0])]);
    expect(deadlines(device)).toEqual(['01-15', '01-29']);
  });

  test('deleting takes this occurrence too', () => {
    const device = threeWeeks();
    device.write(deleteFromHere(device.shown[1]));
    openOn(device, '2027-02-10');
    expect(deadlines(device)).toEqual(['01-15']);
  });

  test('a deleted repeat leaves only the work that it began with', () => {
    const device = threeWeeks();
    device.write([deletion('repeat', device.repeat.id)]);
    expect(deadlines(device)).toEqual(['01-15']);
  });
});
