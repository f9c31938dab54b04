import { newSubmission } from '../harness/changes';
import { anAddress } from '../harness/signIn';
import { expect, test } from './fixtures';
import {
  addSubmission,
  button,
  expectHome,
  field,
  openSignedIn,
  openTab,
  row,
  startTrial,
  tap,
  text,
} from './student';

const OFFLINE = 'Offline – changes will sync';
const EMPTY_HOME = 'No submissions yet – tap + to add one';

async function askForMail(page, backend, email = anAddress()) {
  await page.goto('/');
  await tap(page, 'Continue with e-mail');
  await field(page, 'E-mail address').fill(` ${email.toUpperCase()} `);
  await tap(page, 'Send link');
  await expect(text(page, 'Check your inbox')).toBeVisible();
  return (await backend.mails(email)).at(-1);
}

async function answerConsent(page, provider, answer) {
  const [popup] = await Promise.all([
    page.waitForEvent('popup'),
    tap(page, `Continue with ${provider}`),
  ]);
  await Promise.all([
    popup.waitForEvent('close'),
    popup.getByRole('button', { name: answer }).click({ noWaitAfter: true }),
  ]);
}

async function accountWithEssay(backend) {
  const account = await backend.signIn();
  await account.push([newSubmission({ title: 'Essay' })]);
  return account;
}

test.describe('by e-mail', () => {
  test('the link signs in the browser that asked, in a new tab that takes over from the old', async ({
    page,
    context,
    backend,
  }) => {
    const { link } = await askForMail(page, backend);
    const newTab = await context.newPage();
    await newTab.goto(link);
    await expectHome(newTab);
    await expect(newTab).toHaveURL('/');
    await tap(page, 'Use Foredue here');
    await expectHome(page);
    await expect(text(newTab, 'Open in another tab')).toBeVisible();
  });

  test('a scanner spends nothing; elsewhere the link asks first, and works once', async ({
    page,
    backend,
    anotherDevice,
  }) => {
    const { link, to } = await askForMail(page, backend);
    const [scanner, laptop] = [await anotherDevice(), await anotherDevice()];
    for (const visitor of [scanner, laptop]) {
      await visitor.goto(link);
      await expect(text(visitor, to)).toBeVisible();
    }
    await tap(laptop, 'Continue');
    await expectHome(laptop);

    await page.goto(link);
    await expect(text(page, 'Link expired, send a new one')).toBeVisible();
    await tap(page, 'Send a new link');
    await expect(field(page, 'E-mail address')).toBeVisible();
  });

  test('the code serves mail that is read elsewhere', async ({ page, backend }) => {
    const { code } = await askForMail(page, backend);
    await field(page, 'Or type the code from the e-mail').fill(
      code === '000000' ? '111111' : '000000',
    );
    await tap(page, 'Sign in with code');
    await expect(page.getByRole('alert')).toContainText('code');
    await field(page, 'Or type the code from the e-mail').fill(
      `${code.slice(0, 3)} ${code.slice(3)}`,
    );
    await tap(page, 'Sign in with code');
    await expectHome(page);
  });

  test('another account’s link signs the first one out, and shows none of its work', async ({
    page,
    backend,
    anotherDevice,
  }) => {
    const first = await accountWithEssay(backend);
    await openSignedIn(page, first);
    await expect(row(page, 'Essay')).toBeVisible();
    await page.goto((await askForMail(await anotherDevice(), backend)).link);
    await tap(page, 'Continue');
    await expect(text(page, EMPTY_HOME)).toBeVisible();
    await expect.poll(async () => (await first.api.get('/sync?since=0')).status).toBe(401);
  });

  test('a link for the account that is open goes on to Home', async ({
    page,
    backend,
    anotherDevice,
  }) => {
    const account = await accountWithEssay(backend);
    await openSignedIn(page, account);
    await page.goto((await askForMail(await anotherDevice(), backend, account.user.email)).link);
    await tap(page, 'Continue');
    await expect(row(page, 'Essay')).toBeVisible();
  });
});

test('a trial’s three submissions survive signing in with Google, and are stored remotely', async ({
  page,
  backend,
}) => {
  const titles = ['Essay', 'Map', 'Poster'];
  await startTrial(page);
  for (const Title of titles) await addSubmission(page, { Title });
  await openTab(page, 'Settings');
  await tap(page, 'Upgrade from trial');
  await answerConsent(page, 'Google', 'Leo Tanaka');

  for (const title of titles) await expect(row(page, title)).toBeVisible();
  const sameAccount = await backend.signIn('leo@hillside.example');
  await expect
    .poll(async () => (await sameAccount.records()).map(({ title }) => title).sort())
    .toEqual(titles);
});

test('Twitter signs in, and cancelling it is not an error', async ({ page }) => {
  await page.goto('/');
  await answerConsent(page, 'Twitter', 'Cancel');
  await expect(button(page, 'Continue with Twitter')).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);

  await answerConsent(page, 'Twitter', 'Sam Rivera');
  await openTab(page, 'Settings');
  await expect(text(page, 'Signed in with Twitter')).toBeVisible();
});

test('a failed sign-in shows a toast and stays on Welcome', async ({ page, context }) => {
  await page.goto('/');
  await context.route('**/auth/providers', (route) => route.abort());
  await tap(page, 'Continue with Google');
  await expect(page.getByRole('alert')).toContainText('Can’t reach Foredue');
  await expect(button(page, 'Try without account')).toBeVisible();
});

test('a title edited offline reaches a second device once the connection returns', async ({
  page,
  context,
  backend,
  anotherDevice,
}) => {
  const account = await accountWithEssay(backend);
  const laptop = await anotherDevice();
  await Promise.all([openSignedIn(page, account), openSignedIn(laptop, account)]);
  await row(page, 'Essay').click();

  await context.setOffline(true);
  await tap(page, 'Edit');
  await field(page, 'Title').fill('Final essay');
  await tap(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Final essay' })).toBeVisible();
  await tap(page, 'Back');
  await expect(text(page, OFFLINE)).toBeVisible();

  await context.setOffline(false);
  await expect(text(page, OFFLINE)).toBeHidden();
  await expect(row(laptop, 'Final essay')).toBeVisible();
});

test('unsent edits outlast a server that is down, a near sign-out and a 401', async ({
  page,
  context,
  backend,
}) => {
  const account = await backend.signIn();
  await context.route('**/sync*', (route) => route.fulfill({ status: 503 }));
  await openSignedIn(page, account);
  await addSubmission(page, { Title: 'Essay' });
  await expect(text(page, OFFLINE)).toBeVisible();
  await openTab(page, 'Settings');
  await tap(page, 'Sign out');
  await tap(page, 'Stay signed in');

  await account.api.post('/auth/sign-out', {});
  await context.unrouteAll();
  await page.reload();
  await expect(page.getByRole('alert')).toContainText('You were signed out');
  await page.goto((await askForMail(page, backend, account.user.email)).link);
  const sameAccount = await backend.signIn(account.user.email);
  await expect.poll(() => sameAccount.records()).toMatchObject([{ title: 'Essay' }]);
});

test('deleting the account empties it, and wipes the other device too', async ({
  page,
  backend,
  anotherDevice,
}) => {
  const account = await accountWithEssay(backend);
  const laptop = await anotherDevice();
  await openSignedIn(laptop, await backend.signIn(account.user.email));
  await expect(row(laptop, 'Essay')).toBeVisible();

  await openSignedIn(page, account, '/settings');
  await tap(page, 'Delete my account and data');
  await expect(button(page, 'Delete everything')).toBeDisabled();
  await field(page, 'Type DELETE to confirm').fill('DELETE');
  await tap(page, 'Delete everything');
  await expect(button(page, 'Try without account')).toBeVisible();
  await expect(laptop.getByRole('alert')).toContainText('This account was deleted');

  await page.goto((await askForMail(page, backend, account.user.email)).link);
  await expect(text(page, EMPTY_HOME)).toBeVisible();
});
