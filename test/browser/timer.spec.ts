import { expect, test } from './fixtures';
import { getShownNotifications, recordNotifications } from './notifications';
import {
  addSubmission,
  button,
  fillIn,
  openTab,
  row,
  setHidden,
  startTrialOnMonday,
  tap,
  text,
} from './student';

test.beforeEach(async ({ page }) => {
  await recordNotifications(page);
  await startTrialOnMonday(page);
  await addSubmission(page, { Title: 'Essay', Subject: 'English' });
  await row(page, 'Essay').click();
});

test('a session planned two minutes ahead is announced at its start, and the notice opens it', async ({
  page,
  context,
}) => {
  await tap(page, 'Plan session');
  await page.clock.setSystemTime('2026-11-02T09:10:00Z');
  await fillIn(page, {
    Date: '2026-11-02',
    'Start time': '09:12',
    'Duration in minutes': '25',
    Place: 'Library',
  });
  await tap(page, 'Save');
  await expect(text(page, 'Today, 9:12')).toBeVisible();
  await page.clock.pauseAt('2026-11-02T09:11:58Z');
  expect(await getShownNotifications(page)).toEqual([]);

  await page.clock.runFor(2000);
  await expect
    .poll(() => getShownNotifications(page))
    .toEqual(['Essay: Time to start · 25 min · Library']);
  await page.clock.resume();

  await context.serviceWorkers()[0].evaluate(async () => {
    const [notification] = await self.registration.getNotifications();
    self.dispatchEvent(new NotificationEvent('notificationclick', { notification }));
  });
  await expect(page.getByRole('timer')).toHaveText('25:00');
});

test('a one-minute session completes during 90 seconds in the background', async ({ page }) => {
  await tap(page, 'Focus now');
  await tap(page, '5 min');
  for (let minutes = 5; minutes > 1; minutes -= 1) await tap(page, 'Shorter');
  await tap(page, 'Start');
  await expect(button(page, 'Pause')).toBeVisible();
  await page.clock.runFor(1000);

  await setHidden(page, true);
  await page.clock.fastForward(90_000);
  await expect
    .poll(() => getShownNotifications(page))
    .toEqual(['Time’s up: 1 min focused · Essay']);
  await setHidden(page, false);

  await expect(text(page, 'Session complete')).toBeVisible();
  await expect(text(page, '1 focused minute')).toBeVisible();
  await expect(text(page, 'Mark submission done?')).toBeVisible();
  await tap(page, 'Mark done');
  await expect(button(page, 'Mark undone')).toBeVisible();
  await expect(text(page, '1 minute')).toBeVisible();
});

test('a paused timer survives a restart, is reachable from every tab, and counts when stopped', async ({
  page,
}) => {
  await tap(page, 'Focus now');
  await tap(page, 'Start');
  await expect(button(page, 'Pause')).toBeVisible();
  await page.clock.fastForward('10:00');
  await tap(page, 'Pause');
  await expect(text(page, 'Paused')).toBeVisible();
  await page.clock.fastForward('08:00:00');
  await page.goto('/');

  for (const tab of ['Plan', 'Timetable', 'Settings', 'Home']) {
    await openTab(page, tab);
    await expect(button(page, 'Open timer: Essay, paused')).toContainText(/14:\d\d|15:00/);
  }
  await tap(page, 'Open timer: Essay, paused');
  await tap(page, 'Resume');
  await expect(button(page, 'Pause')).toBeVisible();
  await tap(page, 'Stop');
  await expect(text(page, '10 focused minutes')).toBeVisible();

  await tap(page, 'Take a break');
  await expect(page.getByRole('timer')).toHaveText(/09:\d\d/);
  await tap(page, 'Another round');
  await expect(page.getByRole('timer')).toHaveText(/24:\d\d/);
});
