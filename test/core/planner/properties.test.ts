import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { mendFor } from '@foredue/core/planner/mend';
import { outlookFor } from '@foredue/core/planner/outlook';
import { planWeek } from '@foredue/core/planner/planWeek';
import { remediesFor } from '@foredue/core/planner/remedies';
import { addDays } from '@foredue/core/time/plainDate';
import { timeOf, todayOf } from '@foredue/core/time/zone';
import { coversAllWork, minutesUncovered, rulesBroken } from '../../fixtures/planner/rules';
import { oddWeeks, schoolWeeks } from '../../fixtures/planner/weeks';
import { accepting, withSubmission } from '../../fixtures/planner/workload';
import { aSubmission } from '../../fixtures/records';

const forAll = (weeks, check) => fc.assert(fc.property(weeks, check), { numRuns: 300 });
const anyWeek = fc.oneof(schoolWeeks, oddWeeks);

describe('in any zone, across clock changes', () => {
  test('a proposed session breaks no rule', () =>
    forAll(anyWeek, ({ workload, clock }) => {
      expect(rulesBroken(workload, planWeek(workload, clock), clock)).toEqual([]);
    }));

  test('planning twice changes nothing', () =>
    forAll(anyWeek, ({ workload, clock }) => {
      const plan = planWeek(workload, clock);
      const planned = accepting(workload, plan, clock);
      expect(planWeek(planned, clock)).toEqual({ ...plan, added: [], removed: [] });
      expect(mendFor(planned, clock)).toBeNull();
    }));

  test('making room for urgent work breaks no rule, and moves nothing that the student placed', () =>
    forAll(anyWeek, ({ workload, clock }) => {
      const urgent = aSubmission({
        id: 'urgent',
        dueAt: addDays(todayOf(clock), 1),
        estimateMinutes: 150,
      });
      const upset = withSubmission(accepting(workload, planWeek(workload, clock), clock), urgent);
      const plan = planWeek(upset, clock);
      expect(rulesBroken(upset, plan, clock)).toEqual([]);
      expect(plan.removed.filter(({ placedBy }) => placedBy === 'student')).toEqual([]);
      expect(planWeek(accepting(upset, plan, clock), clock)).toMatchObject({
        added: [],
        removed: [],
      });
    }));

  test('a shortfall is exactly the work left without a session', () =>
    forAll(schoolWeeks, ({ workload, clock }) => {
      const { added, shortfalls } = planWeek(workload, clock);
      for (const submission of workload.submissions.values()) {
        const shortfall = shortfalls.find(({ submissionId }) => submissionId === submission.id);
        expect(shortfall?.minutes ?? 0).toBe(
          minutesUncovered(submission, [...workload.sessions, ...added]),
        );
      }
    }));

  test('work that is cut down as advised fits', () =>
    forAll(schoolWeeks, ({ workload, clock }) => {
      const [id] = [...outlookFor(workload, clock)].find(([, { kind }]) => kind === 'short') ?? [];
      const trim = id && remediesFor(id, workload, clock).find(({ kind }) => kind === 'trim');
      fc.pre(Boolean(trim));
      const cut = { ...workload.submissions.get(id), estimateMinutes: trim.estimateMinutes };
      expect(outlookFor(withSubmission(workload, cut), clock).get(id)?.kind).not.toBe('short');
    }));

  test('everything still fits for a student who waits until the first start-by day', () =>
    forAll(schoolWeeks, ({ workload, clock }) => {
      const outlooks = [...outlookFor(workload, clock).values()];
      fc.pre(outlooks.every(({ kind }) => kind === 'startBy'));
      const [first] = outlooks.map(({ date }) => date).sort();
      const then = { ...clock, now: Math.max(clock.now, timeOf(first, '00:00', clock.zone)) };
      expect(coversAllWork(workload, planWeek(workload, then).added)).toBe(true);
    }));
});
