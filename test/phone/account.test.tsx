import { createHash } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { create } from 'axios';
import { openAuthSessionAsync } from 'expo-web-browser';
import { MINUTE, SECOND } from '@foredue/core/time/units';
import { createFakeApi } from '../fakes/fakeApi';
import {
  addSubmission,
  findControl,
  launchApp,
  launchTrial,
  letTimePass,
  phoneServices,
  setClock,
  tap,
  type,
} from './launchApp';
import { launchUrl } from './launchUrl';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const [MAYA, LEO] = ['maya@school.example', 'leo@school.example'];
const EMPTY_HOME = 'No submissions yet – tap + to add one';

let api, services;
beforeEach(() => {
  setClock('2027-01-11T09:00');
  api = createFakeApi();
  services = phoneServices({ http: create({ adapter: api.adapter }) });
});

const titlesOf = (email) => api.recordsOf(api.signIn(email).user.id).map(({ title }) => title);

async function askForMail(email) {
  await tap('Continue with e-mail');
  await type('E-mail address', email);
  await tap('Send link');
  await screen.findByText('Check your inbox');
  return api.mails(email).at(-1);
}

async function signInByCode(email) {
  await type('Or type the code from the e-mail', (await askForMail(email)).code);
  await tap('Sign in with code');
  await findControl('Home', 'tab');
}

async function launchFromSignInLink(email) {
  const app = await launchApp(services);
  const { token } = await askForMail(email);
  app.close();
  launchUrl.value = `foredue://sign-in#token=${token}`;
  return launchApp(services);
}

test('a sign-in link launches the app, and signs in the phone that asked', async () => {
  await launchFromSignInLink(MAYA);
  await tap('Settings', 'tab');
  expect(await screen.findByText(MAYA)).toBeVisible();
});

test('a JavaScript reload does not reopen the sign-in link that launched the app', async () => {
  const app = await launchFromSignInLink(MAYA);
  await findControl('Home', 'tab');
  app.close();

  await launchApp(services);
  await letTimePass(SECOND);
  expect(screen.getByText(EMPTY_HOME)).toBeVisible();
});

test('Google returns by the app’s scheme, with PKCE, and the trial’s work is uploaded', async () => {
  let asked;
  openAuthSessionAsync
    .mockResolvedValueOnce({ type: 'cancel' })
    .mockImplementation(async (url, returnUrl) => {
      asked = { ...Object.fromEntries(new URL(url).searchParams), returnUrl };
      return { type: 'success', url: `${returnUrl}?code=granted&state=${asked.state}` };
    });
  await launchTrial(services);
  await addSubmission('Essay');
  expect(api.requests).toEqual([]);
  await tap('Settings', 'tab');
  await tap('Upgrade from trial');
  await tap('Continue with Google');
  expect(screen.queryByText(/try again/)).toBeNull();
  await tap('Continue with Google');

  await waitFor(() => expect(titlesOf('maya@google.example')).toEqual(['Essay']));
  const { body } = api.requests.find(({ route }) => route === 'POST /auth/google');
  expect(asked).toMatchObject({
    returnUrl: 'foredue://consent',
    redirect_uri: 'https://foredue.example/auth/callback',
    nonce: body.nonce,
    code_challenge: createHash('sha256').update(body.codeVerifier).digest('base64url'),
  });
});

test('edits that a 401 interrupts wait for their own account, and no other', async () => {
  const { store } = await launchApp(services);
  await signInByCode(MAYA);
  api.fail = 'offline';
  await addSubmission('Essay');
  await screen.findByText('Offline – changes will sync');

  api.revoke(store.getState().account.session.token);
  api.fail = null;
  await letTimePass(MINUTE);
  await signInByCode(LEO);
  await screen.findByText(EMPTY_HOME);
  await tap('Settings', 'tab');
  await tap('Sign out');

  await signInByCode(MAYA);
  await waitFor(() => expect([titlesOf(MAYA), titlesOf(LEO)]).toEqual([['Essay'], []]));
});

test('deleting the account leaves no record, secret or reminder on the phone', async () => {
  const { store, sql, secrets, notifier } = await launchApp(services);
  await signInByCode(MAYA);
  await addSubmission('Essay', 'Tomorrow');
  await letTimePass(SECOND);
  const { id } = store.getState().account.session.user;
  await secrets.set(id, '{}');
  expect(notifier.reminders).toHaveLength(1);

  await tap('Settings', 'tab');
  await tap('Delete my account and data');
  await type('Type DELETE to confirm', 'DELETE');
  await tap('Delete everything');
  await screen.findByRole('button', { name: 'Try without account' });
  await letTimePass(SECOND);

  const rows = ['records', 'pending_changes', 'sync_progress'].flatMap((table) =>
    sql.db.all(`SELECT * FROM ${table}`),
  );
  expect([rows, notifier.reminders, await secrets.get(id)]).toEqual([[], [], null]);
  await signInByCode(MAYA);
  await screen.findByText(EMPTY_HOME);
});
