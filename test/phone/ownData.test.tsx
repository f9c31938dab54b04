import { screen } from '@testing-library/react-native';
import { create } from 'axios';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import { GOOGLE_TASKS_SCOPE } from '@foredue/core/api/googleTasks';
import { writeBackup } from '@foredue/core/backup/writeBackup';
import { storedValue } from '@/services/device/storedValue';
import { pickTextFile } from '@/services/files/pickTextFile';
import { createFakeApi } from '../fakes/fakeApi';
import { SAVED, term } from '../fixtures/backedUpTerm';
import { holding } from '../fixtures/heldRecords';
import { launchApp, launchTrial, phoneServices, setClock, tap } from './launchApp';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

beforeEach(() => setClock('2027-01-12T09:00'));

/** The system picker hands over a copy in the app's cache. */
function willPick(text) {
  const copy = new File(Paths.cache, 'picked.json');
  copy.write(text);
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ name: 'backup.json', uri: copy.uri }] });
  return copy;
}

async function openSignedIn(row, routes) {
  const api = createFakeApi();
  Object.assign(api.routes, routes);
  await storedValue('session').write(api.signIn('maya@school.example'));
  await launchApp(phoneServices({ http: create({ adapter: api.adapter }) }));
  await tap('Settings', 'tab');
  await tap(row);
}

test('a picked backup is restored, and the next is handed to the share sheet', async () => {
  await launchTrial();
  await tap('Settings', 'tab');
  await tap(/Backup/);
  const copy = willPick(writeBackup(holding(term), SAVED).text);
  await tap('Choose a backup');
  await tap('Restore');
  await screen.findByText('Backup restored');
  expect(copy.exists).toBe(false);

  await tap('Save a backup');
  await tap('Save a backup');
  const [uri, options] = shareAsync.mock.calls[1];
  expect(uri).toBe(new File(Paths.cache, 'foredue-backup-2027-01-12.json').uri);
  expect(options).toEqual({ mimeType: 'application/json' });
  expect(JSON.parse(await new File(uri).text()).records).toEqual(term);
});

test('the picker can be cancelled, and refuses a large file without keeping its copy', async () => {
  const wanted = { types: ['text/plain'], maxBytes: 1e6 };
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await pickTextFile(wanted)).toBeNull();

  const copy = willPick('x'.repeat(1e6 + 1));
  await expect(pickTextFile(wanted)).rejects.toThrow('The limit is 1 MB');
  expect(copy.exists).toBe(false);
});

test('the calendar address opens as a subscription, or says that no app takes it', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No activity'));
  await openSignedIn(/Calendar address/, {
    'GET /calendar/address': () => ({ url: 'https://foredue.example/calendar/abc.ics' }),
  });
  await tap('Open in calendar app');
  expect(openURL).toHaveBeenCalledWith('webcal://foredue.example/calendar/abc.ics');
  expect(await screen.findByText(/No calendar app here/)).toBeOnTheScreen();
});

test('Google is asked for lasting access to tasks, and its answer comes back by the app’s link', async () => {
  const connect = jest.fn();
  openAuthSessionAsync.mockImplementationOnce(async (url, back) => ({
    type: 'success',
    url: `${back}?code=granted&state=${new URL(url).searchParams.get('state')}`,
  }));
  await openSignedIn(/Integrations/, { 'POST /google-tasks': connect });
  await tap('Connect Google Tasks');
  await screen.findByRole('button', { name: 'Connect Google Tasks', disabled: false });

  const asked = new URL(openAuthSessionAsync.mock.calls[0][0]).searchParams;
  expect(Object.fromEntries(asked)).toMatchObject({
    scope: GOOGLE_TASKS_SCOPE,
    access_type: 'offline',
    prompt: expect.stringContaining('consent'),
  });
  expect(connect.mock.calls[0][0].body).toEqual({
    code: 'granted',
    codeVerifier: expect.any(String),
  });
});
