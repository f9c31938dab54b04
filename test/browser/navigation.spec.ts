import { expect, test } from './fixtures';
import { startTrial, tap } from './student';

const PARENT_TABS = {
  '/submissions/new': 'Home',
  '/insights': 'Plan',
  '/timetable/settings': 'Timetable',
  '/settings/backup': 'Settings',
};

for (const [path, tabName] of Object.entries(PARENT_TABS)) {
  test(`Back from a directly opened ${path} goes to ${tabName}`, async ({ page }) => {
    await startTrial(page);
    await page.goto(path);
    await tap(page, 'Back');
    await expect(page.getByRole('tab', { name: tabName, selected: true })).toBeVisible();
  });
}

test('Back from a directly opened /privacy goes to Welcome when signed out', async ({ page }) => {
  await page.goto('/privacy');
  await tap(page, 'Back');
  await expect(page).toHaveURL('/welcome');
});
