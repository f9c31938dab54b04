import { screen } from '@testing-library/react-native';
import { create } from 'axios';
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import * as SecureStore from 'expo-secure-store';
import { defineTask } from 'expo-task-manager';
import { Refusal } from '@foredue/backend/services/refusal';
import { CANVAS_LINK_ID } from '@foredue/core/records/canvasLink';
import { withDefaults } from '@foredue/core/records/defaults';
import { DAY, HOUR } from '@foredue/core/time/units';
import { defineCanvasTask } from '@/app/canvasTask';
import { storedValue } from '@/services/device/storedValue';
import { pickTextFile } from '@/services/files/pickTextFile';
import { deviceSecrets } from '@/services/secrets/deviceSecrets';
import { createStore } from '@/store/store';
import { createFakeApi } from '../fakes/fakeApi';
import { memorySecrets } from '../fakes/memorySecrets';
import { aCalendar, anEvent, EASTERN_ZONE } from '../fixtures/calendars';
import { aRecord, aSubmission } from '../fixtures/records';
import {
  launchApp,
  launchTrial,
  letTimePass,
  phoneServices,
  setClock,
  tap,
  type,
} from './launchApp';

jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task/build/BackgroundTask.types'),
  registerTaskAsync: jest.fn(async () => {}),
  unregisterTaskAsync: jest.fn(async () => {}),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'readable while locked',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));
jest.mock('@/services/files/pickTextFile', () => ({ pickTextFile: jest.fn() }));

const CREDENTIALS = { baseUrl: 'https://school.instructure.com', token: '7~student' };

let api, services, keychain, written;
const serverWrites = (entity, payload) =>
  written.push({ entity, entityId: payload.id, op: 'upsert', payload });
const writeLink = (fields = {}) =>
  serverWrites(
    'canvasLink',
    withDefaults('canvasLink', CANVAS_LINK_ID, {
      baseUrl: CREDENTIALS.baseUrl,
      lastSyncAt: new Date().toISOString(),
      ...fields,
    }),
  );
const canvasSyncs = () => api.requests.filter(({ route }) => route === 'POST /canvas/sync');

beforeEach(() => {
  jest.clearAllMocks();
  setClock('2027-01-11T09:00');
  keychain = memorySecrets();
  SecureStore.getItemAsync.mockImplementation(keychain.get);
  SecureStore.setItemAsync.mockImplementation(keychain.set);
  SecureStore.deleteItemAsync.mockImplementation(keychain.remove);

  written = [];
  api = createFakeApi();
  api.routes['GET /sync'] = ({ query }) => ({
    changes: written.slice(query.since),
    cursor: written.length,
    hasMore: false,
  });
  api.routes['POST /canvas/sync'] = () => void writeLink({ lastResult: '1 added' });
  services = phoneServices({ http: create({ adapter: api.adapter }), secrets: deviceSecrets });
});

async function signIn() {
  const session = api.signIn('sam@school.example');
  await storedValue('session').write(session);
  return session.user;
}

async function linkEarlier() {
  await keychain.set((await signIn()).id, JSON.stringify(CREDENTIALS));
  writeLink();
}

function runInBackground() {
  defineCanvasTask(createStore(services));
  const [, task] = defineTask.mock.lastCall;
  return task();
}

test('a token that works goes into the keychain, where a locked phone can read it', async () => {
  const { id } = await signIn();
  await launchApp(services);
  await tap('Settings', 'tab');
  await tap(/Integrations/);
  await type('Canvas address', 'School.instructure.com/courses/7');
  await type('Access token', ' 7~student ');
  await tap('Sync now');

  await screen.findByText(/1 added/);
  const [key, secret, options] = SecureStore.setItemAsync.mock.lastCall;
  expect([key, JSON.parse(secret), options]).toEqual([
    id,
    CREDENTIALS,
    { keychainAccessible: 'readable while locked' },
  ]);
});

test.each([
  [5, 0],
  [6, 1],
])('opening the app %i hours after a sync makes %i more', async (hours, syncs) => {
  await linkEarlier();
  jest.setSystemTime(Date.now() + hours * HOUR);
  await launchApp(services);
  await letTimePass(1000);
  expect(canvasSyncs()).toHaveLength(syncs);
});

test('the background task syncs without a screen, and reminders follow a moved deadline', async () => {
  await linkEarlier();
  await services.notifier.requestPermission();
  const essay = aSubmission({ source: 'canvas' });
  const remindersWhenDue = async (dueAt) => {
    api.routes['POST /canvas/sync'] = () => void serverWrites('submission', { ...essay, dueAt });
    expect(await runInBackground()).toBe(BackgroundTaskResult.Success);
    return (await services.notifier.scheduled()).map(({ at }) => at);
  };

  const forFriday = await remindersWhenDue('2027-01-22');
  expect(forFriday).not.toEqual([]);
  expect(await remindersWhenDue('2027-01-20')).toEqual(forFriday.map((at) => at - 2 * DAY));
  expect(canvasSyncs()[0].body).toEqual(CREDENTIALS);
  expect(registerTaskAsync).toHaveBeenCalledWith('canvas-sync', { minimumInterval: 360 });
});

test('a refused token is not sent again', async () => {
  await linkEarlier();
  api.routes['POST /canvas/sync'] = () => {
    throw new Refusal(422, 'canvas_token_invalid', 'Token invalid');
  };
  expect(await runInBackground()).toBe(BackgroundTaskResult.Failed);
  await runInBackground();
  expect(canvasSyncs()).toHaveLength(1);
});

test('disconnecting on another device ends the task here, and forgets the token', async () => {
  await linkEarlier();
  await runInBackground();
  writeLink({ deleted: true });
  await runInBackground();

  expect(canvasSyncs()).toHaveLength(1);
  expect(keychain.held.size).toBe(0);
  expect(unregisterTaskAsync).toHaveBeenCalledWith('canvas-sync');
});

test('Home names every link that has stopped', async () => {
  await signIn();
  writeLink({ lastSyncAt: '2027-01-04T09:00:00.000Z' });
  serverWrites('calendarFeed', aRecord('calendarFeed', { host: 'a.example', lastError: 'Down.' }));
  serverWrites('googleTasksLink', aRecord('googleTasksLink', { lastError: 'Connect again.' }));
  await launchApp(services);

  expect(await screen.findByText(/Canvas: No sync/)).toHaveTextContent(
    /School calendar: Down.\sGoogle Tasks: Connect again./,
  );
});

test('the trial imports a calendar file, in the file’s own time zone', async () => {
  const essay = anEvent(
    'UID:a',
    'SUMMARY:Essay',
    'DTSTART;TZID=Eastern Standard Time:20270120T235900',
  );
  pickTextFile.mockResolvedValue({ name: 'term.ics', text: aCalendar(EASTERN_ZONE, essay) });
  const { store } = await launchTrial(services);
  await tap('Settings', 'tab');
  await tap(/Import calendar file/);
  await tap('Choose file');
  await tap('Import');

  await screen.findByText('1 added');
  expect([...store.getState().records.submission.values()]).toMatchObject([
    { title: 'Essay', dueAt: '2027-01-21T04:59:00.000Z', source: 'calendar' },
  ]);
  expect(api.requests).toEqual([]);
});
