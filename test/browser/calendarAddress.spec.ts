import { DAY } from '@foredue/core/time/units';
import { newSubmission } from '../harness/changes';
import { expectAccessible } from './accessibility';
import { expect, test } from './fixtures';
import { button, openSignedIn, startTrial, tap, text } from './student';

test('an address is created, copied, read and revoked', async ({ page, context, backend }) => {
  const student = await backend.signIn();
  await student.push([newSubmission({ dueAt: new Date(Date.now() + DAY).toISOString() })]);
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await context.route('**/calendar/address', (route) => route.abort(), { times: 1 });
  await openSignedIn(page, student, '/settings/calendar');
  await tap(page, 'Try again');

  await tap(page, 'Create address');
  await tap(page, 'Copy address');
  await expect(text(page, 'Address copied')).toBeVisible();
  const url = await page.evaluate(() => navigator.clipboard.readText());
  expect((await backend.api.get(url)).data).toContain('SUMMARY:Due: Essay draft');
  await expectAccessible(page);

  await tap(page, 'Revoke address');
  await tap(page, 'Revoke');
  await expect(button(page, 'Create address')).toBeVisible();
  expect((await backend.api.get(url)).status).toBe(404);
});

test('the trial is offered the upgrade', async ({ page }) => {
  await startTrial(page);
  await page.goto('/settings/calendar');
  await expect(button(page, 'Upgrade from trial')).toBeVisible();
});
