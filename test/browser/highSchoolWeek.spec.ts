import { expect, test } from './fixtures';
import {
  addClass,
  button,
  choose,
  expectPath,
  field,
  fillIn,
  openTab,
  quickAdd,
  returnAt,
  row,
  startTrialOnMonday,
  tap,
  text,
  tick,
  workThrough,
} from './student';

const CLASSES = [
  ['English', 'Monday, period 2'],
  ['Maths', 'Tuesday, period 1'],
  ['Biology', 'Wednesday, period 3'],
  ['History', 'Thursday, period 2'],
  ['French', 'Friday, period 1'],
  ['Physics', 'Friday, period 4'],
  ['Art', 'Monday, period 1', 'Week A'],
];

async function setUpTheTerm(page) {
  await openTab(page, 'Timetable');
  await tap(page, 'Timetable settings');
  await tap(page, /^Term and holidays/);
  await page.getByRole('switch', { name: 'A/B weeks' }).click();
  await tap(page, 'Add a holiday');
  await fillIn(page, { Name: 'Training day', 'First day': '2026-11-06', 'Last day': '2026-11-06' });
  await tap(page, 'Save');
  await expect(button(page, /^Training day/)).toBeVisible();
  await tap(page, 'Save');
  await expect(text(page, 'Periods per day')).toBeVisible();
  await tap(page, 'Back');

  for (const [Subject, cell, week] of CLASSES)
    await addClass(page, cell, { Subject }, week ?? 'Every week');
  await choose(page, 'Week B');
  await addClass(page, 'Monday, period 1', { Subject: 'Chemistry' }, 'Week B');
}

test('a high-school week with eight subjects, A/B weeks and a day off', async ({ page }) => {
  test.slow();
  await startTrialOnMonday(page);
  await setUpTheTerm(page);

  await test.step('Monday: work is noted in class, planned, and begun', async () => {
    await openTab(page, 'Home');
    for (const line of [
      'maths Worksheet next class 30m',
      'history Essay thu 2h',
      'french Verbs next class 15m',
      'art Sketch next class 1h',
      'chem Equations next class 30m',
    ])
      await quickAdd(page, line);
    await expect(row(page, 'Worksheet')).toContainText('1 day');
    await expect(row(page, 'Essay')).toContainText('3 days');
    await expect(row(page, 'Equations')).toContainText('Mon 9 Nov');
    await expect(row(page, 'Verbs')).toContainText('Fri 13 Nov');
    await expect(row(page, 'Sketch')).toContainText('Mon 16 Nov');

    await openTab(page, 'Plan');
    await tap(page, 'Plan my week');
    await tap(page, 'Accept plan');
    await expect(button(page, 'Start Worksheet, Today, 16:00')).toBeVisible();
    await expectPath(page, '/plan');
    await returnAt(page, '2026-11-02T16:00Z', '/plan');
    await workThrough(page, 'Worksheet', 30, 'Mark done');
  });

  await test.step('Tuesday: the essay’s first session is missed, and the plan mended', async () => {
    await returnAt(page, '2026-11-03T18:00Z', '/plan');
    await expect(text(page, 'Missed')).toBeVisible();
    await tap(page, 'Mend plan');
    await workThrough(page, 'Essay', 60, 'Not yet');
  });

  await test.step('Wednesday: the essay shows on its class, and is finished', async () => {
    await returnAt(page, '2026-11-04T16:00Z', '/timetable');
    await expect(button(page, 'History, Thursday, period 2, 1 due')).toBeVisible();
    await openTab(page, 'Plan');
    await workThrough(page, 'Essay', 60, 'Mark done');
  });

  await test.step('Thursday: new work comes from a class, and the equations are ticked', async () => {
    await returnAt(page, '2026-11-05T10:00Z', '/timetable');
    await expect(text(page, 'Now')).toBeVisible();
    await tap(page, 'History, Thursday, period 2');
    await tap(page, 'Add submission for this class');
    await field(page, 'Title').fill('Timeline');
    await tap(page, 'Save');
    await openTab(page, 'Home');
    await expect(row(page, 'Timeline')).toContainText('7 days');
    await tick(page, 'Equations');
    await openTab(page, 'Plan');
    await expect(text(page, 'Nothing planned')).toBeVisible();
  });

  await test.step('Friday: no school, and the week adds up', async () => {
    await returnAt(page, '2026-11-06T09:00Z', '/timetable');
    await expect(text(page, 'Training day: no classes 6 Nov')).toBeVisible();
    await expect(text(page, 'Now')).toBeHidden();
    await page.goto('/insights');
    await expect(page.getByLabel('Focused: 2 h 30 min')).toBeVisible();
    await expect(text(page, '3 of 3 finished by the deadline.')).toBeVisible();
  });

  await test.step('Sunday: the grid has turned to week B', async () => {
    await returnAt(page, '2026-11-08T12:00Z', '/timetable');
    await expect(page.getByRole('radio', { name: 'Week B' })).toBeChecked();
    await expect(button(page, 'Chemistry, Monday, period 1')).toBeVisible();
    await openTab(page, 'Home');
    await expect(page.getByRole('checkbox')).toHaveCount(3);
  });
});
