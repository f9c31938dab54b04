import { randomUUID } from 'node:crypto';
import { aChange } from '../harness/changes';
import { expectAccessible } from './accessibility';
import { expect, test } from './fixtures';
import { expectSessions, homework, openPlan, sessionRow, SET_LAST_WEEK } from './planning';
import { field, openTab, tap, text } from './student';

function essayWithSession(startAt) {
  const essay = homework('Essay', 17);
  const session = { submissionId: essay.entityId, startAt, plannedMinutes: 25, state: 'planned' };
  return [essay, aChange('focusSession', randomUUID(), { ...session, ...SET_LAST_WEEK })];
}

test('a session is planned by hand, with warnings that do not block it', async ({
  page,
  backend,
}) => {
  const maths = { subject: 'Maths', color: '#4F9DDE', weekday: 2, period: 3 };
  await openPlan(page, backend, [homework('Essay', 13), aChange('classSlot', randomUUID(), maths)]);
  await tap(page, 'Plan session');
  await tap(page, 'No submission');
  await tap(page, 'Essay Today');
  await field(page, 'Start time').fill('11:00');
  await field(page, 'Duration in minutes').fill('241');
  await tap(page, 'Save');
  await expect(text(page, 'The start must be at least 1 minute from now')).toBeVisible();
  await expect(text(page, 'Duration must be a whole number from 1 to 240')).toBeVisible();

  await field(page, 'Date').fill('2025-01-14');
  await expect(text(page, 'The start must be at least 1 minute from now')).toBeHidden();
  await tap(page, '25 min');
  await expect(text(page, 'This overlaps your Maths class')).toBeVisible();
  await expect(text(page, 'This ends after the deadline')).toBeVisible();
  await expectAccessible(page);

  await field(page, 'Place').fill('Library');
  await tap(page, 'Save');
  await expectSessions(page, ['Essay, Tomorrow, 11:00, 25 min · Library']);
});

test('a session is moved, cancelled and brought back, and leaves with its work', async ({
  page,
  backend,
}) => {
  await openPlan(page, backend, essayWithSession('2025-01-13T16:00:00.000Z'));
  await sessionRow(page, 'Essay').click();
  await field(page, 'Start time').fill('16:10');
  await expect(page.getByText('This overlaps')).toBeHidden();
  await tap(page, 'Save');

  await sessionRow(page, 'Essay, Today, 16:10').click();
  await tap(page, 'Cancel session');
  await expect(text(page, 'Nothing planned')).toBeVisible();
  await tap(page, 'Undo');
  await expectSessions(page, ['Essay, Today, 16:10, 25 min']);

  await openTab(page, 'Home');
  await page.getByRole('checkbox', { name: 'Done: Essay' }).click();
  await openTab(page, 'Plan');
  await expect(text(page, 'Nothing planned')).toBeVisible();
});

test('a missed session is planned again, at the next free time', async ({ page, backend }) => {
  await openPlan(page, backend, essayWithSession('2025-01-13T10:30:00.000Z'));
  await tap(page, 'Plan again Essay, Today, 10:30');
  await tap(page, 'Save');
  await expectSessions(page, ['Essay, Today, 16:00, 25 min']);
  await expect(text(page, 'Missed')).toBeHidden();
});
