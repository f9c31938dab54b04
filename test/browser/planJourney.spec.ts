import { startSchoolStandIn } from '../../dev/standins/school/server';
import { startTestBackend } from '../harness/backend';
import { aCourse, anAssignment, credentialsFor, resetSchool } from '../harness/school';
import { test as base, expect, WEB_ROOT } from './fixtures';
import { expectSessions, MONDAY_NOON } from './planning';
import { openSignedIn, openTab, tap, text } from './student';

const test = base.extend({
  backend: [
    async ({}, provide) => {
      const canvas = await startSchoolStandIn();
      const backend = await startTestBackend({
        webRoot: WEB_ROOT,
        env: { TRUSTED_SCHOOL_HOSTS: canvas.host },
        now: () => MONDAY_NOON.getTime(),
      });
      await provide({ ...backend, canvas });
      await backend.stop();
      await canvas.stop();
    },
    { scope: 'worker' },
  ],
});

test('imported work becomes a plan, a finished session and figures in Insights', async ({
  page,
  backend,
}) => {
  resetSchool(
    backend.canvas,
    aCourse([
      anAssignment({ id: '1', name: 'Essay draft', dueAt: '2025-01-15T09:00:00Z' }),
      anAssignment({ id: '2', name: 'Sonnet', dueAt: '2025-01-17T09:00:00Z' }),
    ]),
  );
  const account = await backend.signIn();
  await account.api.post('/canvas/sync', credentialsFor(backend.canvas));
  await page.clock.install({ time: MONDAY_NOON });
  await openSignedIn(page, account);
  await expect(text(page, 'Start by tomorrow')).toBeVisible();
  await expect(text(page, 'Start by Thursday')).toBeVisible();

  await openTab(page, 'Plan');
  await tap(page, 'Plan my week');
  await tap(page, 'Accept plan');
  await expectSessions(page, ['Essay draft, Today, 16:00, 1 h', 'Sonnet, Tomorrow, 16:00, 1 h']);

  await page.clock.fastForward('04:00:00');
  await tap(page, 'Start Essay draft, Today, 16:00');
  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
  await page.clock.fastForward('01:00:00');
  await expect(text(page, '60 focused minutes')).toBeVisible();
  await tap(page, 'Mark done');
  await expectSessions(page, ['Sonnet, Tomorrow, 16:00, 1 h']);

  await tap(page, 'Insights');
  for (const figure of ['Focused: 1 h', 'Session: 1', '20% of your goal', 'English 100%']) {
    await expect(page.getByLabel(figure, { exact: true })).toBeVisible();
  }
  await expect(text(page, '1 of 1 finished by the deadline.')).toBeVisible();
});
