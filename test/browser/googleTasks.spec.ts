import { newSubmission } from '../harness/changes';
import { startWithGoogleTasks } from '../harness/googleTasks';
import { expectAccessible } from './accessibility';
import { test as base, expect } from './fixtures';
import { button, choose, field, openSignedIn, tap } from './student';
import { WEB_ROOT } from './webRoot';

const test = base.extend({
  google: [
    async ({}, provide) => {
      const google = await startWithGoogleTasks({ webRoot: WEB_ROOT });
      await provide(google);
      await google.stop();
    },
    { scope: 'worker' },
  ],
  backend: [({ google }, provide) => provide(google.backend), { scope: 'worker' }],
});

const card = (page) => page.getByRole('group', { name: 'Google Tasks' });

async function consentPage(page, opener = 'Connect Google Tasks') {
  const [popup] = await Promise.all([page.waitForEvent('popup'), tap(page, opener)]);
  return popup;
}

test('a submission becomes a task in the chosen list, and is completed with it', async ({
  page,
  google,
}) => {
  const student = await google.aStudent();
  await openSignedIn(page, student, '/settings/integrations');
  await tap(await consentPage(page), student.login);
  await page.getByRole('button', { name: 'Task list' }).click();
  await expect(page.getByRole('radio', { name: 'My Tasks' })).toBeChecked();
  await expectAccessible(page);
  await choose(page, 'School');
  await page.getByRole('switch', { name: 'Push submissions' }).click();
  await expect(card(page)).toContainText('Last sync');
  await expectAccessible(page);

  await page.goto('/submissions/new');
  await field(page, 'Title').fill('Essay draft');
  await field(page, 'Due date').fill('2099-01-20');
  await tap(page, 'Save');
  const tasks = () => student.tasks(student.school);
  await expect
    .poll(tasks)
    .toMatchObject([{ title: 'Essay draft', due: '2099-01-20T00:00:00.000Z' }]);

  await page.getByRole('checkbox', { name: 'Essay draft' }).click();
  await expect.poll(tasks).toMatchObject([{ status: 'completed' }]);
});

test('consent that is denied, or given without tasks, leaves it off', async ({ page, google }) => {
  const student = await google.aStudent();
  await openSignedIn(page, student, '/settings/integrations');
  await tap(await consentPage(page), 'Cancel');

  const popup = await consentPage(page);
  await popup.getByLabel('Let Foredue edit your tasks').uncheck();
  await tap(popup, student.login);
  await expect(page.getByText('wasn’t allowed to edit your tasks')).toBeVisible();
  await expect(button(page, 'Connect Google Tasks')).toBeEnabled();
  expect(await student.link()).toBeUndefined();
});

test('revoked consent shows on Home, is given again, and can be disconnected', async ({
  page,
  google,
}) => {
  const student = await google.aPushingStudent();
  google.backend.google.revoke(student.login);
  await student.push([newSubmission()]);
  await student.pushed();
  await openSignedIn(page, student);
  await expect(page.getByText('Google Tasks: Foredue no longer has your permission')).toBeVisible();

  await page.goto('/settings/integrations');
  await tap(await consentPage(page, 'Connect again'), student.login);
  await expect.poll(() => student.tasks()).toHaveLength(1);

  await tap(page, 'Disconnect Google Tasks');
  await tap(page, 'Disconnect');
  await expect(button(page, 'Connect Google Tasks')).toBeVisible();
  expect(student.tasks()).toHaveLength(1);
});
