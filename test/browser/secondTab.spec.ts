import { expect, test } from './fixtures';
import { field, row, startTrial, tap, text } from './student';

let secondTab;

test.beforeEach('refuse a second tab while a form has unsaved text', async ({ page, context }) => {
  await startTrial(page);
  await tap(page, 'Add submission');
  await field(page, 'Title').fill('Essay');

  const beforeUnloadDialog = page.waitForEvent('dialog');
  secondTab = await context.newPage();
  await secondTab.goto('/');
  await (await beforeUnloadDialog).dismiss();
  await expect(text(secondTab, 'Open in another tab')).toBeVisible();
});

test('the first tab keeps its unsaved text', async ({ page }) => {
  await expect(field(page, 'Title')).toHaveValue('Essay');
});

test('the second tab can take over after the first tab saves', async ({ page }) => {
  await tap(page, 'Save');
  await expect(row(page, 'Essay')).toBeVisible();
  await tap(secondTab, 'Use Foredue here');
  await expect(row(secondTab, 'Essay')).toBeVisible();
});
