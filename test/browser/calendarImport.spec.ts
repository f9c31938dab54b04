import { aCalendar, aMoodleEvent } from '../fixtures/calendars';
import { expectAccessible } from './accessibility';
import { expect, test } from './fixtures';
import { button, chooseCalendar, expectHome, openTab, startTrial, tap, text } from './student';

const termCalendar = (essayDue = '20270120T120000Z') =>
  aCalendar(
    aMoodleEvent(1, 'Résumé is due', essayDue),
    aMoodleEvent(2, 'Quiz opens', '20270118T120000Z'),
    aMoodleEvent(3, 'Final project is due', '20270601T120000Z'),
  );

async function openImport(page) {
  await openTab(page, 'Settings');
  await tap(page, /^Import calendar file/);
}

test.beforeEach(async ({ page }) => {
  await page.clock.install({ time: '2027-01-11T12:00:00Z' });
  await startTrial(page);
  await openImport(page);
});

test('the trial previews a file and imports it, and a newer export only updates', async ({
  page,
}) => {
  await chooseCalendar(page, termCalendar());
  await expect(text(page, '1 to add')).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Import');
  await expectHome(page);
  await expect(text(page, '9 days')).toBeVisible();

  await openImport(page);
  await chooseCalendar(page, termCalendar());
  await expect(text(page, 'Nothing new to import')).toBeVisible();
  await chooseCalendar(page, termCalendar('20270122T120000Z'));
  await expect(text(page, '1 to update')).toBeVisible();
  await tap(page, 'Import');
  await expect(text(page, '11 days')).toBeVisible();
  await expect(text(page, 'Résumé')).toHaveCount(1);
});

test('a file that is not a calendar is explained, and can’t be imported', async ({ page }) => {
  await chooseCalendar(page, termCalendar());
  await chooseCalendar(page, '<html>Please log in</html>');
  await expect(text(page, /web page/)).toBeVisible();
  await expect(button(page, 'Import')).toBeHidden();
  await expectAccessible(page);
});
