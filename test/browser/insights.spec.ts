import { expectAccessible } from './accessibility';
import { expect, test } from './fixtures';
import { openSampleTerm } from './sampleTerm';
import { button, choose, startTrial, tap, text } from './student';

const card = (page, name) => page.getByRole('region', { name });
const figure = (page, name) => page.getByRole('group', { name, exact: true });

test('a week, its month and one of its days each show where the time went', async ({
  page,
  backend,
}) => {
  await openSampleTerm(page, backend, '/insights');
  await expect(figure(page, 'Focused: 4 h 45 min')).toBeVisible();
  await expect(figure(page, 'Sessions: 9')).toBeVisible();
  await expect(card(page, 'By day').getByRole('img')).toHaveAccessibleName(
    /20 January: 1 h 30 min/,
  );
  await expect(card(page, 'By subject').getByRole('listitem').first()).toHaveText(
    /Biology.*1 h 20 min.*28%/,
  );
  await expect(card(page, 'Estimate and actual')).toContainText(
    'You expected 3 h 15 min, and it took 3 h 35 min.',
  );
  await expect(button(page, 'Next week')).toBeDisabled();
  await expectAccessible(page);

  await tap(page, 'Previous week');
  await expect(text(page, 'Last week')).toBeVisible();
  await expect(card(page, 'Handed in on time')).toContainText(/4 of 5 .*80%/);

  await choose(page, 'Month');
  await expect(text(page, 'January 2027')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: '19 January: 1 h 5 min' }).click();
  await expect(card(page, 'By session').getByRole('listitem')).toHaveText([
    /Enzymes practical write-up.*16:30 · 45 min/,
    /Write about your town.*17:30 · 20 min/,
  ]);
  await expectAccessible(page);
});

test('the weekly goal is changed in Insights, and syncs', async ({ page, backend }) => {
  await page.addInitScript(() =>
    localStorage.setItem('foredue.settings', '{"appearance":"light"}'),
  );
  const account = await openSampleTerm(page, backend, '/insights');
  await expect(page.getByRole('img', { name: '95% of your goal' })).toBeVisible();

  await page.getByRole('button', { name: 'Weekly goal' }).click();
  await tap(page, 'Lower each week');
  await expectAccessible(page);
  await tap(page, 'Save');
  await expect(text(page, 'You reached the week’s 4 h 30 min')).toBeVisible();
  await expect
    .poll(() => account.records('studyPreferences'))
    .toMatchObject([{ weeklyGoalMinutes: 270 }]);

  await choose(page, 'Month');
  await expect(text(page, '17 h 45 min of the month’s 20 h')).toBeVisible();
  await expectAccessible(page);
});

test('a newcomer is shown how to fill it', async ({ page }) => {
  await startTrial(page);
  await page.goto('/insights');
  await expect(text(page, 'No focused time yet')).toBeVisible();
  await expect(card(page, 'Handed in on time')).toContainText('once you tick it off');
  await expectAccessible(page);
  await tap(page, 'Start a session');
  await expect(page).toHaveURL('/timer/new');
});
