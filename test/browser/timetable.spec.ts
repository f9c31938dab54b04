import { expect, test } from './fixtures';
import {
  addClass,
  button,
  expectPath,
  field,
  openTab,
  row,
  startTrialOnMonday,
  tap,
  text,
} from './student';

const MATHS = 'Maths, Tuesday, period 2';

test.beforeEach(async ({ page }) => {
  await startTrialOnMonday(page);
  await openTab(page, 'Timetable');
  await addClass(page, 'Tuesday, period 2', {
    Subject: 'Maths',
    Room: 'M7',
    Teacher: 'Ms Adeyemi',
  });
});

test('work added from a class has its subject, its next lesson and the source "timetable"', async ({
  page,
}) => {
  await tap(page, MATHS);
  await tap(page, 'Add submission for this class');
  await expect(field(page, 'Title')).toBeFocused();
  await expect(field(page, 'Subject')).toHaveValue('Maths');
  await field(page, 'Title').fill('Worksheet');
  await tap(page, 'Save');

  await tap(page, `${MATHS}, 1 due`);
  await row(page, 'Worksheet').click();
  await expect(text(page, 'Tomorrow, 9:30')).toBeVisible();
  await expect(text(page, 'Source').locator('..')).toContainText('Timetable');
});

test('a known subject brings its room and teacher, and a taken cell is refused', async ({
  page,
}) => {
  await tap(page, 'Add class: Tuesday, period 3');
  await tap(page, 'Maths');
  await expect(field(page, 'Teacher')).toHaveValue('Ms Adeyemi');
  await tap(page, '2');
  await tap(page, 'Save');
  await expect(text(page, 'Maths already has this period')).toBeVisible();
  await tap(page, 'Wed');
  await tap(page, 'Save');
  await expect(button(page, 'Maths, Wednesday, period 2')).toContainText('M7');
});

test('fewer periods hide a class after a confirmation, and more bring it back', async ({
  page,
}) => {
  await tap(page, 'Timetable settings');
  for (let periods = 6; periods > 1; periods -= 1) await tap(page, 'Lower periods per day');
  await tap(page, 'Save');
  await expect(text(page, 'Hide 1 class?')).toBeVisible();
  await tap(page, 'Hide');
  await expect(page.getByRole('button', { name: 'Tuesday, period' })).toHaveCount(1);

  await tap(page, 'Timetable settings');
  await tap(page, 'Raise periods per day');
  await field(page, 'Period 2 start').fill('09:00');
  await expect(text(page, 'This starts before period 1 ends')).toBeVisible();
  await field(page, 'Period 2 start').fill('09:25');
  await tap(page, 'Save');
  await tap(page, MATHS);
  await expect(page.getByText('9:25 – 10:20')).toBeVisible();
});

test('a deleted class can be brought back, and a new term clears the grid', async ({ page }) => {
  await tap(page, MATHS);
  await tap(page, 'Edit class');
  await tap(page, 'Delete class');
  await expect(button(page, 'Add class: Tuesday, period 2')).toBeVisible();
  await tap(page, 'Undo');
  await expect(button(page, MATHS)).toBeVisible();
  await expectPath(page, '/timetable');

  await page.goto('/timetable/term');
  await tap(page, 'Start a new term');
  await tap(page, 'Clear the timetable');
  await expect(button(page, 'Undo')).toBeVisible();
  await page.goto('/timetable');
  await expect(text(page, 'Tap a cell to add a class.')).toBeVisible();
});

test('the browser’s Back closes a class’s sheet', async ({ page }) => {
  await tap(page, MATHS);
  await expect(button(page, 'Edit class')).toBeVisible();
  await page.goBack();
  await expect(button(page, 'Edit class')).toBeHidden();
});
