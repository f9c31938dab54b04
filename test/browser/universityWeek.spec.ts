import { CANVAS_TOKENS } from '../../dev/standins/school/sampleSchool';
import { aCourse, anAssignment, resetSchool } from '../harness/school';
import { LAPTOP } from './chromium';
import { expect, test } from './fixtures';
import {
  choose,
  expectPath,
  field,
  fillIn,
  MONDAY_MORNING,
  openSignedIn,
  openTab,
  returnAt,
  row,
  tap,
  text,
  tick,
  untilInstalled,
  workThrough,
} from './student';

test('a university week with Canvas, on a phone and a laptop', async ({
  page: phone,
  anotherDevice,
  backend,
  serverClock,
  standIn,
}) => {
  test.slow();
  const quiz = anAssignment({ id: '1', name: 'Reading quiz', dueAt: '2026-11-04T12:00:00Z' });
  const paper = anAssignment({ id: '2', name: 'Term paper', dueAt: '2026-11-08T17:00:00Z' });
  const proofs = anAssignment({ id: '3', name: 'Proofs', dueAt: '2026-11-06T09:00:00Z' });
  const algebra = aCourse([proofs], { id: '8', name: 'Linear Algebra' });
  resetSchool(standIn, aCourse([quiz, paper]), algebra);

  const laptop = await anotherDevice(LAPTOP);
  const step = (page, name) => page.getByRole('checkbox', { name });
  async function bothReturnAt(time) {
    serverClock.heldAt = Date.parse(time);
    await Promise.all([returnAt(phone, time), returnAt(laptop, time)]);
  }
  serverClock.heldAt = MONDAY_MORNING.getTime();
  const account = await backend.signIn();

  await test.step('Monday: Canvas is linked on the phone, and the week planned on the laptop', async () => {
    for (const page of [phone, laptop]) await page.clock.install({ time: MONDAY_MORNING });
    await openSignedIn(phone, account, '/settings/integrations');
    await fillIn(phone, { 'Canvas address': standIn.url, 'Access token': CANVAS_TOKENS.valid });
    await tap(phone, 'Sync now');

    await openSignedIn(laptop, await backend.signIn(account.user.email));
    await row(laptop, 'Term paper').click();
    for (const title of ['Sources', 'Outline']) {
      await field(laptop, 'New step').fill(title);
      await tap(laptop, 'Add step');
      await expect(step(laptop, title)).toBeVisible();
    }
    await tap(laptop, 'Back');
    await openTab(laptop, 'Plan');
    await tap(laptop, 'Plan my week');
    await tap(laptop, 'Accept plan');
    await expectPath(laptop, '/plan');
    await expect.poll(() => account.records('focusSession')).toHaveLength(3);

    await bothReturnAt('2026-11-02T16:00Z');
    await openTab(phone, 'Plan');
    await workThrough(phone, 'Reading quiz', 60, 'Not yet');
  });

  await test.step('Tuesday: Canvas has a hand-in, a moved deadline and new work', async () => {
    quiz.handIn = { submittedAt: '2026-11-02T18:00:00Z' };
    paper.dueAt = '2026-11-06T17:00:00Z';
    algebra.assignments.push(
      anAssignment({ id: '4', name: 'Eigenvalues', dueAt: '2026-11-13T09:00:00Z' }),
    );
    await bothReturnAt('2026-11-03T09:00Z');
    await expect(row(laptop, 'Eigenvalues')).toContainText('Linear Algebra');
    await expect(row(laptop, 'Term paper')).toContainText('3 days');
    await expect(row(laptop, 'Reading quiz')).toBeHidden();
  });

  await test.step('Wednesday: a step is ticked on each device, the phone offline', async () => {
    await untilInstalled(phone);
    await phone.context().setOffline(true);
    await bothReturnAt('2026-11-04T09:00Z');
    await expect(text(phone, 'Offline – changes will sync')).toBeVisible();
    for (const [page, title] of [
      [phone, 'Sources'],
      [laptop, 'Outline'],
    ]) {
      await row(page, 'Term paper').click();
      await step(page, title).click();
    }
    await phone.context().setOffline(false);
    for (const page of [phone, laptop])
      await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);
  });

  await test.step('Thursday: work on paper is ticked by hand', async () => {
    await bothReturnAt('2026-11-05T18:00Z');
    await tick(laptop, 'Proofs');
    await expect(row(phone, 'Term paper')).toBeVisible();
    await expect(row(phone, 'Proofs')).toBeHidden();
  });

  await test.step('Friday: the token expires, and both devices say so until it is replaced', async () => {
    paper.handIn = { submittedAt: '2026-11-06T11:00:00Z' };
    standIn.school.tokens = { [CANVAS_TOKENS.valid]: 'expired', '7~new': 'valid' };
    await bothReturnAt('2026-11-06T12:00Z');
    await expect(text(laptop, 'Canvas: Token invalid')).toBeVisible();
    await tap(phone, 'Fix in Integrations');
    await field(phone, 'Access token').fill('7~new');
    await tap(phone, 'Sync now');
    await expect(text(laptop, 'Canvas: Token invalid')).toBeHidden();
  });

  await test.step('Sunday: both hold the same work, once', async () => {
    await bothReturnAt('2026-11-08T12:00Z');
    for (const page of [phone, laptop]) {
      await expect(page.getByRole('checkbox')).toHaveCount(1);
      await expect(row(page, 'Eigenvalues')).toContainText('5 days');
      await choose(page, 'Done');
      await expect(page.getByRole('checkbox')).toHaveCount(3);
    }
    expect(await account.records()).toHaveLength(4);
  });
});
