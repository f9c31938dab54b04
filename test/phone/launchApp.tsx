import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { create } from 'axios';
import { Platform } from 'react-native';
import { App } from '@/app/App';
import { createDatabase } from '@/services/database/database';
import { save } from '@/store/records/thunks';
import { createStore } from '@/store/store';
import { memorySecrets } from '../fakes/memorySecrets';
import { recordingNotifier } from '../fakes/recordingNotifier';
import { openSqlite } from '../fakes/sqlite';

export function phoneServices({ sql = openSqlite(), ...services } = {}) {
  return {
    sql,
    database: createDatabase(async () => sql),
    http: create({ adapter: () => Promise.reject(new Error('This test has no backend')) }),
    secrets: memorySecrets(),
    notifier: recordingNotifier(),
    ...services,
  };
}

/** Starts the whole app. Launching again with the same services is a restart. */
export async function launchApp(services = phoneServices()) {
  const store = createStore(services);
  const { unmount } = render(<App store={store} />);
  await screen.findAllByRole('heading');
  return {
    ...services,
    services,
    store,
    close: unmount,
    save: (edits) => act(() => store.dispatch(save(edits))),
  };
}

export async function launchTrial(services = phoneServices()) {
  const app = await launchApp(services);
  await tap('Try without account');
  await findControl('Home', 'tab');
  return app;
}

export const findControl = (name, role = 'button') =>
  screen.findByRole(role === 'tab' && Platform.OS === 'ios' ? 'button' : role, {
    name,
    disabled: false,
  });

export async function tap(name, role?) {
  const control = await findControl(name, role);
  await act(async () => void fireEvent.press(control, {}));
}

export async function type(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** Stops the clock at a local time, such as `2027-01-11T09:00`. Waiting in a test moves it on. */
export const setClock = (local) =>
  jest.useFakeTimers({ now: new Date(local), doNotFake: ['nextTick', 'queueMicrotask'] });

export const letTimePass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

/** From Home. `chips` are tapped before saving. */
export async function addSubmission(title, ...chips) {
  await tap('Add submission');
  await type('Title', title);
  for (const name of [...chips, 'Save']) await tap(name);
  await screen.findByRole('checkbox', { name: `Done: ${title}` });
}
