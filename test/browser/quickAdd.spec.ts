import { expectAccessible } from './accessibility';
import { expect, test } from './fixtures';
import { openSampleTerm } from './sampleTerm';
import { button, field, startTrial, tap, text } from './student';

const chips = (page) => page.getByRole('button', { name: /^Remove / });
const saved = (account, title) =>
  expect.poll(async () => (await account.records()).filter((record) => record.title === title));

test('lines typed one after another are each saved once, as their chips showed', async ({
  page,
  backend,
}) => {
  const account = await openSampleTerm(page, backend);
  await field(page, 'Quick add').pressSequentially('maths worksheet wed 5pm 45m');
  await expect(chips(page)).toContainText(['Maths', /Wed,? 27 Jan, 17:00/, '45 min']);
  await expectAccessible(page);

  await page.keyboard.type('\n\nchem p. 12 q 3-5 next class\n');
  await saved(account, 'worksheet').toMatchObject([
    { subject: 'Maths', dueAt: '2027-01-27T17:00:00.000Z', estimateMinutes: 45 },
  ]);
  await saved(account, 'p. 12 q 3-5').toMatchObject([
    { subject: 'Chemistry', dueAt: '2027-01-26T10:40:00.000Z' },
  ]);
  await expect(field(page, 'Quick add')).toBeEmpty();
});

test('a dismissed chip gives its words back to the title', async ({ page, backend }) => {
  const account = await openSampleTerm(page, backend);
  await field(page, 'Quick add').fill('history Gloomy Sunday notes');
  await expect(button(page, 'Remove subject History')).toBeVisible();
  await page.getByRole('button', { name: 'Remove due date' }).click();
  await page.keyboard.press('Enter');
  await saved(account, 'Gloomy Sunday notes').toMatchObject([{ subject: 'History', dueAt: null }]);
});

test('a line without a title is kept with the reason, and an addition can be undone', async ({
  page,
}) => {
  await startTrial(page);
  await field(page, 'Quick add').pressSequentially('tomorrow 5pm\n');
  await expect(text(page, 'Add a title, such as “worksheet”')).toBeVisible();
  await expect(field(page, 'Quick add')).toHaveValue('tomorrow 5pm');

  await page.keyboard.type(' Poster');
  await tap(page, 'Add this');
  await expect(text(page, 'Poster')).toBeVisible();
  await tap(page, 'Undo');
  await expect(text(page, 'Poster')).toBeHidden();
});

for (const [locale, shown] of [
  ['en-GB', '3 Apr'],
  ['en-US', 'Mar 4'],
  ['ja-JP', '3月4日'],
]) {
  test.describe(locale, () => {
    test.use({ locale });
    test(`3/4 is ${shown}`, async ({ page }) => {
      await startTrial(page);
      await field(page, 'Quick add').fill('essay 3/4');
      await expect(chips(page)).toContainText([shown]);
    });
  });
}
