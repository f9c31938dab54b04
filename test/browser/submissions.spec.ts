import { expect, test } from './fixtures';
import {
  addSubmission,
  button,
  choose,
  expectHome,
  field,
  fillIn,
  row,
  startTrial,
  startTrialOnMonday,
  tap,
  text,
  tick,
} from './student';

const [RED, AMBER] = ['rgb(210, 47, 60)', 'rgb(255, 185, 56)'];
const badge = (page, label) => text(page, label).locator('..');

test('the trial opens on an empty Home without asking the backend anything', async ({ page }) => {
  const calls = [];
  page.on('request', (request) => request.resourceType() === 'xhr' && calls.push(request.url()));
  await startTrial(page);
  await expect(text(page, 'No submissions yet – tap + to add one')).toBeVisible();
  await addSubmission(page, { Title: 'Essay' });
  await page.reload();
  await expect(row(page, 'Essay')).toContainText('No deadline');
  expect(calls).toEqual([]);
});

test.describe('on a Monday', () => {
  test.beforeEach(({ page }) => startTrialOnMonday(page));

  test('Thursday is "3 days" in amber, yesterday "Overdue 1 day" in red, and both change at midnight', async ({
    page,
  }) => {
    await addSubmission(page, {
      Title: 'Essay',
      'Due date': '2026-11-05',
      'Due time': '14:00',
      Subject: 'English',
    });
    await tap(page, 'Add submission');
    await fillIn(page, { Title: 'Poster', 'Due date': '2026-11-01' });
    await expect(text(page, 'This due date is in the past.')).toBeVisible();
    await tap(page, 'Save');

    await expect(badge(page, '3 days')).toHaveCSS('background-color', AMBER);
    await expect(badge(page, 'Overdue 1 day')).toHaveCSS('background-color', RED);
    await expect(row(page, 'Essay')).toContainText('English · Thu 5 Nov, 14:00');

    await page.clock.fastForward('15:00:00');
    await expect(row(page, 'Essay')).toContainText('2 days');
    await expect(row(page, 'Poster')).toContainText('Overdue 2 days');
  });

  test('a tick and a deletion can each be undone', async ({ page }) => {
    await addSubmission(page, { Title: 'Essay' }, ['Tomorrow']);
    await tick(page, 'Essay');
    await expect(text(page, 'All done')).toBeVisible();
    await tap(page, 'Undo');
    await row(page, 'Essay').click();
    await tap(page, 'Delete submission');
    await tap(page, 'Delete');
    await expect(text(page, 'No submissions yet – tap + to add one')).toBeVisible();
    await tap(page, 'Undo');
    await expect(row(page, 'Essay')).toContainText('1 day');
  });

  test('a double tap ticks one row, not the one that slides under it, and can be undone', async ({
    page,
  }) => {
    for (const Title of ['Essay', 'Poster']) await addSubmission(page, { Title });
    await tick(page, 'Essay');
    await expect(row(page, 'Essay')).toBeHidden();
    await page.mouse.down({ clickCount: 2 });
    await page.mouse.up({ clickCount: 2 });
    await tap(page, 'Undo');
    await expect(page.getByRole('checkbox')).toHaveCount(2);
  });

  test('the browser’s Back takes a screen’s question away with it', async ({ page }) => {
    await addSubmission(page, { Title: 'Essay', 'Due date': '0026-11-05' });
    await row(page, 'Essay').filter({ hasText: '3 days' }).click();
    await tap(page, 'Delete submission');
    await page.goBack();
    await expect(page.getByRole('dialog')).toBeHidden();
  });

  test('the form names what is wrong, a half-typed date included', async ({ page }) => {
    await tap(page, 'Add submission');
    await expect(field(page, 'Title')).toBeFocused();
    await field(page, 'Due date').pressSequentially('11');
    await tap(page, 'Save');
    await expect(text(page, 'Title is required')).toBeVisible();
    await expect(text(page, 'Due date must be a real date')).toBeVisible();

    await field(page, 'Title').fill('<b>宿題</b> 📚');
    await tap(page, 'Clear due date');
    await tap(page, 'Save');
    await expect(row(page, '<b>宿題</b> 📚')).toBeVisible();
  });

  test('the browser’s Back asks before typed text is lost', async ({ page }) => {
    await tap(page, 'Add submission');
    await field(page, 'Notes').fill('Half a thought');
    await page.goBack();
    await tap(page, 'Keep editing');
    await expect(field(page, 'Notes')).toHaveValue('Half a thought');
    await expect(page).toHaveURL('/submissions/new');
    await page.goBack();
    await tap(page, 'Discard');
    await expectHome(page);
  });

  test('a double tap on Save makes one submission, which has an address of its own', async ({
    page,
  }) => {
    await tap(page, 'Add submission');
    await field(page, 'Title').fill('Essay');
    await button(page, 'Save').evaluate((save) => [save.click(), save.click()]);
    await row(page, 'Essay').click();
    await expect(page).toHaveURL(/submissions\/[\w-]{36}/);
    await page.reload();
    await expect(page.getByRole('heading', { name: 'Essay' })).toBeVisible();
    await tap(page, 'Back');
    await expect(row(page, 'Essay')).toHaveCount(1);
  });

  test('steps show their progress on the row', async ({ page }) => {
    await addSubmission(page, { Title: 'Essay' });
    await row(page, 'Essay').click();
    for (const step of ['Outline', 'Draft']) {
      await field(page, 'New step').fill(step);
      await page.keyboard.press('Enter');
      await expect(page.getByRole('checkbox', { name: step })).toBeVisible();
    }
    await page.getByRole('checkbox', { name: 'Outline' }).click();
    await tap(page, 'Back');
    await expect(row(page, 'Essay')).toContainText('1/2 steps');
  });

  test('search and the subject filter narrow the list', async ({ page }) => {
    await addSubmission(page, { Title: 'Résumé', Subject: 'French' });
    await addSubmission(page, {
      Title: 'Worksheet',
      Subject: 'Maths',
      Notes: 'Resume at question 4',
    });
    await addSubmission(page, { Title: 'Poster' });
    await tap(page, 'Search and filter');
    await field(page, 'Search').fill('RESUME');
    await expect(page.getByRole('checkbox')).toHaveCount(2);
    await tap(page, 'French');
    await expect(page.getByRole('checkbox')).toHaveAccessibleName('Done: Résumé');
    await choose(page, 'Done');
    await expect(text(page, 'Nothing matches')).toBeVisible();
  });

  test('several overdue items move to a new date at once', async ({ page }) => {
    for (const Title of ['Essay', 'Poster', 'Map'])
      await addSubmission(page, { Title, 'Due date': '2026-10-30' });
    await tap(page, 'Move overdue work');
    await page.getByRole('checkbox', { name: 'Map' }).click();
    await tap(page, 'Next week');
    await tap(page, 'Move 2 submissions');
    await expect(text(page, '7 days')).toHaveCount(2);
    await expect(row(page, 'Map')).toContainText('Overdue 3 days');
  });

  test('a weekly repeat comes again, and can be changed singly or from here on', async ({
    page,
  }) => {
    await addSubmission(page, { Title: 'Vocabulary' }, ['Tomorrow', 'Make it repeat', 'Weekly']);
    for (const [from, to, scope] of [
      ['Vocabulary', 'Verbs', 'This and later ones'],
      ['Verbs', 'Irregular verbs', 'Only this one'],
    ]) {
      await row(page, from).filter({ hasText: '1 day' }).click();
      await tap(page, 'Edit');
      await field(page, 'Title').fill(to);
      await tap(page, 'Save');
      await tap(page, scope);
      await expect(page.getByRole('heading', { name: to })).toBeVisible();
      await tap(page, 'Back');
    }
    await page.clock.fastForward('48:00:00');
    await expect(row(page, 'Irregular verbs')).toContainText('Overdue 1 day');
    await expect(row(page, 'Verbs')).toContainText('6 days');
  });
});
