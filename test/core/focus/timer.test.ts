import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isOnPlan, sessionStatus } from '@foredue/core/focus/sessionStatus';
import {
  focusedMinutes,
  isUnderway,
  pauseTimer,
  remainingMs,
  runTimer,
  settleTimers,
  stopTimer,
} from '@foredue/core/focus/timer';
import { HOUR, MINUTE } from '@foredue/core/time/units';
import { aSession, aSubmission } from '../../fixtures/records';

const START = Date.parse(aSession().startAt);
const apply = (session, edits) =>
  edits
    .filter(({ id }) => id === session.id)
    .reduce((all, { fields }) => ({ ...all, ...fields }), session);
const started = (plannedMinutes, device = 'phone', at = START) => {
  const session = aSession({ plannedMinutes });
  return apply(session, runTimer(session, [], device, at));
};

test('time keeps passing while the app is suspended, up to the planned minutes', () => {
  const session = started(20);
  expect(remainingMs(session, START + 13 * MINUTE)).toBe(7 * MINUTE);
  expect(settleTimers([session], 'phone', START + 13 * MINUTE)).toEqual([]);
  expect(apply(session, settleTimers([session], 'phone', START + 73 * MINUTE))).toMatchObject({
    state: 'completed',
    actualMinutes: 20,
  });
});

test('a pause of eight hours counts nothing', () => {
  const session = started(25);
  const paused = apply(session, pauseTimer(session, START + 10 * MINUTE));
  expect(focusedMinutes(paused, START + 8 * HOUR)).toBe(10);
  expect(remainingMs(paused, START + 8 * HOUR)).toBe(15 * MINUTE);
});

test('only the device that runs a timer completes it', () => {
  expect(settleTimers([started(20)], 'laptop', START + HOUR)).toEqual([]);
});

test('a timer started later elsewhere stops this one, with its minutes counted', () => {
  const mine = started(25);
  const edits = settleTimers(
    [mine, started(25, 'laptop', START + 7 * MINUTE)],
    'phone',
    START + HOUR,
  );
  expect(apply(mine, edits)).toMatchObject({ state: 'abandoned', actualMinutes: 7 });
});

test('a session is missed an hour after its start', () => {
  expect(sessionStatus(aSession(), START + HOUR)).toBe('planned');
  expect(sessionStatus(aSession(), START + HOUR + 1)).toBe('missed');
});

test.each([
  [{}, true],
  [{ status: 'done' }, false],
  [{ deleted: true }, false],
])('a session for a submission with %o is on the plan: %s', (fields, expected) => {
  const submission = aSubmission(fields);
  const session = aSession({ submissionId: submission.id });
  expect(isOnPlan(session, new Map([[submission.id, submission]]))).toBe(expected);
});

test('under any taps, states follow the rules, one timer runs, and only running time counts', () => {
  const NEXT = {
    planned: ['running'],
    running: ['paused', 'completed', 'abandoned'],
    paused: ['running', 'abandoned'],
    completed: [],
    abandoned: [],
  };
  const ACTIONS = [
    (session, all, now) => runTimer(session, all, 'phone', now),
    (session, _, now) => pauseTimer(session, now),
    (session, _, now) => stopTimer(session, now),
    (_, all, now) => settleTimers(all, 'phone', now),
  ];
  const tap = fc.tuple(fc.constantFrom(...ACTIONS), fc.nat(2), fc.nat(15 * MINUTE));

  fc.assert(
    fc.property(fc.array(tap, { maxLength: 30 }), (taps) => {
      let sessions = [aSession(), aSession(), aSession()];
      let now = START;
      const ranFor = [0, 0, 0];
      for (const [action, target, wait] of taps) {
        now += wait;
        const edits = action(sessions[target], sessions, now);
        sessions = sessions.map((before, index) => {
          const after = apply(before, edits);
          if (before.state === 'running') ranFor[index] += wait;
          expect([before.state, ...NEXT[before.state]]).toContain(after.state);
          expect(remainingMs(after, now)).toBe(Math.max(0, 25 * MINUTE - ranFor[index]));
          return after;
        });
        expect(sessions.filter(isUnderway).length).toBeLessThanOrEqual(1);
      }
    }),
  );
});
