import { aCourse, anAssignment, credentialsFor, resetSchool } from '../harness/school';
import { expect, test } from './fixtures';
import { expectSessions, MONDAY_NOON } from './planning';
import { openSignedIn, openTab, tap, text, workThrough } from './student';

test('imported work becomes a plan, a finished session and figures in Insights', async ({
  page,
  backend,
  serverClock,
  standIn,
}) => {
  serverClock.heldAt = MONDAY_NOON.getTime();
  resetSchool(
    standIn,
    aCourse([
      anAssignment({ id: '1', name: 'Essay draft', dueAt: '2025-01-15T09:00:00Z' }),
      anAssignment({ id: '2', name: 'Sonnet', dueAt: '2025-01-17T09:00:00Z' }),
    ]),
  );
  const account = await backend.signIn();
  await account.api.post('/canvas/sync', credentialsFor(standIn));
  await page.clock.install({ time: MONDAY_NOON });
  await openSignedIn(page, account);
  await expect(text(page, 'Start by tomorrow')).toBeVisible();
  await expect(text(page, 'Start by Thursday')).toBeVisible();

  await openTab(page, 'Plan');
  await tap(page, 'Plan my week');
  await tap(page, 'Accept plan');
  await expectSessions(page, ['Essay draft, Today, 16:00, 1 h', 'Sonnet, Tomorrow, 16:00, 1 h']);

  await page.clock.fastForward('04:00:00');
  await workThrough(page, 'Essay draft', 60, 'Mark done');
  await expectSessions(page, ['Sonnet, Tomorrow, 16:00, 1 h']);

  await tap(page, 'Insights');
  for (const figure of ['Focused: 1 h', 'Session: 1', '20% of your goal', 'English 100%']) {
    await expect(page.getByLabel(figure, { exact: true })).toBeVisible();
  }
  await expect(text(page, '1 of 1 finished by the deadline.')).toBeVisible();
});
