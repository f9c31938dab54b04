import { CANVAS_TOKENS } from '../../dev/standins/school/sampleSchool';
import { aChange } from '../harness/changes';
import { aCourse, anAssignment, resetSchool } from '../harness/school';
import { expectAccessible } from './accessibility';
import { test as base, expect } from './fixtures';
import { button, field, openSignedIn, openTab, startTrial, tap, text } from './student';

const test = base.extend({
  async student({ page, backend, standIn }, provide) {
    resetSchool(standIn, aCourse([anAssignment()]));
    const student = await backend.signIn();
    await openSignedIn(page, student, '/settings/integrations');
    await provide(student);
  },
});

const expectShown = (page, words) => expect(text(page, words)).toBeVisible();
const confirmWith = (page, name) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true }).click();

async function enterCanvas(page, { host }, token = CANVAS_TOKENS.valid) {
  await field(page, 'Canvas address').fill(`${host}/courses/7`);
  await field(page, 'Access token').fill(token);
}

async function linkCanvas(page, standIn) {
  await enterCanvas(page, standIn);
  await tap(page, 'Sync now');
  await expectShown(page, /^Last sync: .* 1 added$/);
}

test('Canvas brings an assignment in once, and Disconnect leaves it', async ({
  page,
  standIn,
  student,
}) => {
  await enterCanvas(page, standIn);
  await tap(page, 'Test');
  await expectShown(page, /Canvas knows you as Sam Rivera/);
  await expectAccessible(page);
  await linkCanvas(page, standIn);

  await page.reload();
  await tap(page, 'Sync now');
  await expectShown(page, /Nothing new$/);
  expect(await student.records()).toMatchObject([{ title: 'Essay draft', source: 'canvas' }]);
  await expectAccessible(page);

  await tap(page, 'Disconnect');
  await confirmWith(page, 'Disconnect');
  await expect(field(page, 'Canvas address')).toBeEmpty();
  await tap(page, 'Back');
  await openTab(page, 'Home');
  await expectShown(page, 'Essay draft');
});

test('a revoked token says so, also on Home, keeps the work, and can be replaced', async ({
  page,
  standIn,
  student,
}) => {
  await enterCanvas(page, standIn, 'revoked');
  await tap(page, 'Sync now');
  await expectShown(page, 'Token invalid');
  await linkCanvas(page, standIn);

  standIn.school.tokens = { '7~new': 'valid' };
  await tap(page, 'Sync now');
  await expectShown(page, 'Token invalid');
  await expectAccessible(page);
  await tap(page, 'Back');
  await openTab(page, 'Home');
  await expectShown(page, 'Canvas: Token invalid');
  await expectShown(page, 'Essay draft');

  await tap(page, 'Fix in Integrations');
  await field(page, 'Access token').fill('7~new');
  await tap(page, 'Sync now');
  await expectShown(page, /Nothing new$/);
  expect(await student.records('canvasLink')).toMatchObject([{ lastError: null }]);
});

test('the browser keeps the token sealed, and uses it when opened six hours later', async ({
  page,
  standIn,
  student,
}) => {
  await linkCanvas(page, standIn);
  const storage = await page.context().storageState({ indexedDB: true });
  expect(JSON.stringify(storage.origins[0].indexedDB)).toContain(student.user.id);
  expect(JSON.stringify(storage)).not.toContain(CANVAS_TOKENS.valid);

  standIn.school.courses[0].assignments.push(anAssignment({ id: '43', name: 'Book review' }));
  await page.clock.install({ time: Date.now() + 6 * 3_600_000 });
  await page.goto('/');
  await expectShown(page, 'Book review');
});

test('a course can take a timetable subject, or be switched off', async ({
  page,
  standIn,
  student,
}) => {
  const lesson = { subject: 'Literature', color: '#4F9DDE', weekday: 1, period: 1 };
  await student.push([aChange('classSlot', crypto.randomUUID(), lesson)]);
  await linkCanvas(page, standIn);

  await tap(page, /^Courses/);
  await tap(page, /^Subject/);
  await tap(page, 'Literature');
  await expectAccessible(page);
  await tap(page, 'Save');
  await expect.poll(() => student.records()).toMatchObject([{ subject: 'Literature' }]);

  await page.getByRole('switch', { name: 'English' }).click();
  await expectAccessible(page);
  await tap(page, 'Delete its 1 open submission');
  await expect.poll(() => student.records()).toMatchObject([{ deleted: true }]);
  expect(await student.records('course')).toMatchObject([{ enabled: false }]);
});

test('a calendar feed is added once it can be read, reports trouble, and can be removed', async ({
  page,
  standIn,
  student,
}) => {
  standIn.school.fault = 'signInPage';
  await tap(page, 'Add a calendar');
  await field(page, 'Calendar address').fill(standIn.feedUrl('moodle').replace('http', 'webcal'));
  await tap(page, 'Add calendar');
  await expectShown(page, /sign-in page, not a calendar/);

  delete standIn.school.fault;
  await tap(page, 'Add calendar');
  await expectShown(page, /1 added$/);
  expect(await student.records()).toMatchObject([{ subject: 'ENG 101', source: 'calendar' }]);

  standIn.school.fault = 'down';
  await tap(page, `Sync now: ${standIn.host}`);
  await expectShown(page, `${standIn.host} is down. Try again later.`);
  await expectAccessible(page);

  await tap(page, `Remove ${standIn.host}`);
  await confirmWith(page, 'Remove');
  await expect(text(page, standIn.host)).toBeHidden();
});

test('the trial is told that links need an account', async ({ page }) => {
  await startTrial(page);
  await page.goto('/settings/integrations');
  await expectShown(page, 'Links need an account');
  await expectAccessible(page);
  await tap(page, 'Upgrade from trial');
  await expect(button(page, 'Continue with e-mail')).toBeVisible();
});
