import { appendFile, cp, rm } from 'node:fs/promises';
import { startTestBackend } from '../harness/backend';
import { LAPTOP } from './chromium';
import { expect, test } from './fixtures';
import {
  addSubmission,
  button,
  expectHome,
  field,
  openTab,
  row,
  startTrial,
  tap,
  text,
  untilInstalled,
} from './student';
import { WEB_ROOT } from './webRoot';

test.use(LAPTOP);

async function tabTo(page, control) {
  await expect(control).toBeVisible();
  for (let presses = 0; presses < 60; presses += 1) {
    if (await control.evaluate((element) => element === document.activeElement)) return;
    await page.keyboard.press('Tab');
  }
  throw new Error(`The keyboard never reached ${control}`);
}

test('a wide window has a side rail, a centred column and a full-width timetable', async ({
  page,
}) => {
  await startTrial(page);
  await addSubmission(page, { Title: 'Essay' });
  expect((await row(page, 'Essay').boundingBox()).width).toBeLessThan(640);
  const tab = page.getByRole('tab', { name: 'Timetable' });
  expect(await tab.boundingBox()).toMatchObject({ x: 12 });
  await tab.click();
  const { x, width } = await button(page, 'Add class: Friday, period 1').boundingBox();
  expect(x + width).toBeGreaterThan(1240);
});

test('work is added, deleted and ticked by keyboard alone', async ({ page }) => {
  await startTrial(page);
  const press = async (control, key = 'Enter') => {
    await tabTo(page, control);
    await page.keyboard.press(key);
  };
  await press(button(page, 'Add submission'));
  await expect(field(page, 'Title')).toBeFocused();
  await page.keyboard.type('Essay\n');
  await press(row(page, 'Essay'));
  await press(button(page, 'Delete submission'));
  await press(button(page, 'Cancel'), 'Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await press(button(page, 'Back'));
  await expect(row(page, 'Essay')).toBeFocused();
  await press(page.getByRole('checkbox', { name: 'Done: Essay' }), 'Space');
  await expect(text(page, 'All done')).toBeVisible();
  await press(page.getByRole('tab', { name: 'Settings' }));
  await press(page.getByRole('radio', { name: 'Light' }), 'Space');
  await expect(page.getByRole('radio', { name: 'Light' })).toBeChecked();
});

test('it can be installed, asks to keep its storage, and opens with no connection', async ({
  page,
  context,
}) => {
  await page.addInitScript(
    () => (navigator.storage.persist = async () => (window.askedToPersist = true)),
  );
  await startTrial(page);
  await addSubmission(page, { Title: 'Essay' });
  await untilInstalled(page);
  const { installabilityErrors } = await (
    await context.newCDPSession(page)
  ).send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  expect(await page.evaluate(() => window.askedToPersist)).toBe(true);

  await context.setOffline(true);
  await page.goto('/insights');
  await tap(page, 'Back');
  await openTab(page, 'Home');
  await expect(row(page, 'Essay')).toBeVisible();
});

test('a new version waits for a tap, and keeps the work', async ({ page }, testInfo) => {
  const webRoot = testInfo.outputPath('site');
  await cp(WEB_ROOT, webRoot, { recursive: true });
  const site = await startTestBackend({ webRoot });
  try {
    await page.goto(site.url);
    await tap(page, 'Try without account');
    await addSubmission(page, { Title: 'Essay' });
    await untilInstalled(page);

    await appendFile(`${webRoot}/sw.js`, '\n// The next release');
    await page.reload();
    await expect(text(page, 'A new version of Foredue is ready.')).toBeVisible();
    await Promise.all([page.waitForEvent('load'), tap(page, 'Update')]);
    await expectHome(page);
    await expect(row(page, 'Essay')).toBeVisible();
    await expect(button(page, 'Update')).toBeHidden();
  } finally {
    await page.close();
    await site.stop();
    await rm(webRoot, { recursive: true });
  }
});

test('with storage full, a save says so and keeps the form', async ({ page, context, backend }) => {
  await startTrial(page);
  await untilInstalled(page);
  const devtools = await context.newCDPSession(page);
  const setQuota = (quotaSize?) =>
    devtools.send('Storage.overrideQuotaForOrigin', { origin: backend.url, quotaSize });
  await setQuota(1);
  await page.goto('/submissions/new');

  await field(page, 'Title').fill('Essay');
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('couldn’t be saved');
  await expect(field(page, 'Title')).toHaveValue('Essay');

  await setQuota();
  await tap(page, 'Save');
  await expect(row(page, 'Essay')).toHaveCount(1);
});
