import { expectAccessible } from './accessibility';
import { expect, test } from './fixtures';
import { expectSessions, homework, openPlan, sessionRow } from './planning';
import { button, field, openTab, tap, text } from './student';

test('two taps plan the week, planning again adds nothing, and Undo takes it back', async ({
  page,
  backend,
}) => {
  await openPlan(page, backend, [homework('Essay', 17, 120), homework('Sums', 14, 30)]);
  await expect(text(page, 'Nothing planned')).toBeVisible();
  await expectAccessible(page);

  await tap(page, 'Plan my week');
  await tap(page, 'Accept plan');
  await tap(page, 'Undo');
  await expect(text(page, 'Nothing planned')).toBeVisible();

  await tap(page, 'Plan my week');
  await button(page, 'Accept plan').dblclick();
  await expectSessions(page, [
    'Sums, Today, 16:00, 30 min',
    'Essay, Today, 16:40, 1 h',
    'Essay, Tomorrow, 16:00, 1 h',
  ]);
  await tap(page, 'Tuesday 14 January: 1 h of study · 2 h free · 1 due');
  await expect(button(page, 'Sums')).toBeVisible();
  await expectAccessible(page);

  await tap(page, 'Plan my week');
  await expect(text(page, 'Nothing to add')).toBeVisible();
  await expect(button(page, 'Accept plan')).toBeHidden();
});

test('proposed sessions can be dropped and moved', async ({ page, backend }) => {
  await openPlan(page, backend, [homework('Essay', 17, 120), homework('Sums', 14, 30)]);
  await tap(page, 'Plan my week');
  await tap(page, 'Drop Essay, Today, 16:40');
  await tap(page, 'Back');
  await tap(page, 'Keep editing');

  await sessionRow(page, 'Sums').click();
  await field(page, 'Date').fill('2025-01-14');
  await expect(text(page, 'This overlaps another session, for “Essay”')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Start time').fill('18:00');
  await tap(page, 'Move');
  await tap(page, 'Accept plan');

  await expectSessions(page, ['Essay, Tomorrow, 16:00, 1 h', 'Sums, Tomorrow, 18:00, 30 min']);
  await expect(button(page, 'Mend plan')).toBeHidden();
});

test('one tap mends the plan after a missed session', async ({ page, backend }) => {
  await openPlan(page, backend, [homework('Essay', 17, 120)]);
  await tap(page, 'Plan my week');
  await tap(page, 'Accept plan');
  await expect(button(page, 'Start Essay, Today, 16:00')).toBeVisible();

  await page.clock.fastForward('24:00:00');
  await expect(text(page, 'A session was missed. Mending adds 1 session.')).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Mend plan');
  await expectSessions(page, ['Essay, Today, 16:00, 1 h', 'Essay, Tomorrow, 16:00, 1 h']);
  await expect(button(page, 'Mend plan')).toBeHidden();
});

test('work that cannot fit says by how much, and the advice works', async ({ page, backend }) => {
  await openPlan(page, backend, [homework('Project', 14, 420), homework('Poem', 17)]);
  await tap(page, 'Plan my week');
  await expectAccessible(page);
  await text(page, '1 h won’t fit. See what would help.').click();
  await expect(button(page, 'Ask for an extension until Wednesday')).toBeVisible();
  await expectAccessible(page);

  await tap(page, 'Raise your daily maximum to 3 h 30 min');
  await button(page, 'Raise daily maximum').click({ clickCount: 2 });
  await tap(page, 'Save');
  await expect(text(page, 'Start today')).toBeVisible();

  await tap(page, 'Back');
  await tap(page, 'Back');
  await openTab(page, 'Home');
  await text(page, 'Start by Friday').click();
  await expect(text(page, 'About 1 h, a guess until you set an estimate.')).toBeVisible();
});

test('the plan follows the study preferences', async ({ page, backend }) => {
  await openPlan(page, backend, [homework('Essay', 17, 120)]);
  await tap(page, 'Plan my week');
  await tap(page, 'Study preferences');
  const monday = page.getByRole('group', { name: 'Hours on Monday' });
  await field(monday, 'From').fill('22:00');
  await tap(page, 'Save');
  await expect(text(monday, 'The end must be after the start')).toBeVisible();
  await expectAccessible(page);

  await field(monday, 'Until').fill('00:00');
  await tap(page, 'Use for Monday to Friday');
  await page.getByRole('switch', { name: 'Tuesday' }).click();
  await field(page, 'Usual place').fill(' Library ');
  await tap(page, 'Save');
  await tap(page, 'Accept plan');
  await expectSessions(page, [
    'Essay, Today, 22:00, 1 h · Library',
    'Essay, Wed 15 Jan, 22:00, 1 h · Library',
  ]);
});
