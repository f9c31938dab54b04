import { screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { HOUR, MINUTE, SECOND } from '@foredue/core/time/units';
import { addSubmission, launchApp, launchTrial, letTimePass, setClock, tap } from './launchApp';
import { leaveAppFor } from './system';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(),
}));

let app;
beforeEach(async () => {
  setClock('2027-01-11T16:00');
  app = await launchTrial();
  await addSubmission('Essay');
  for (const name of [/^Essay/, 'Focus now', 'Start']) await tap(name);
  await screen.findByRole('button', { name: 'Pause' });
});

test('the timer keeps time while the app is suspended, and completes there with a notice', async () => {
  await letTimePass(SECOND);
  expect(app.notifier.reminders).toMatchObject([{ title: 'Time’s up' }]);
  await leaveAppFor(13 * MINUTE);
  await screen.findByLabelText(/^11:5\d left/);

  await leaveAppFor(HOUR);
  await screen.findByText('25 focused minutes');
  await tap('Mark done');
  expect(await screen.findByRole('button', { name: 'Mark undone' })).toBeVisible();
});

test('a pause lets the screen sleep, drops the notice and survives a restart', async () => {
  expect(activateKeepAwakeAsync).toHaveBeenCalled();
  await leaveAppFor(10 * MINUTE);
  deactivateKeepAwake.mockClear();
  await tap('Pause');
  await letTimePass(SECOND);
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
  expect(app.notifier.reminders).toEqual([]);

  app.close();
  jest.setSystemTime(Date.now() + 8 * HOUR);
  await launchApp(app.services);
  await tap('Settings', 'tab');
  await tap('Open timer: Essay, paused');
  await screen.findByLabelText('15:00 left');
  await tap('Stop');
  await screen.findByText('10 focused minutes');
});

test('finishing the work stops its timer', async () => {
  await leaveAppFor(10 * MINUTE);
  await tap('Close timer');
  await screen.findByRole('button', { name: 'Open timer: Essay, running' });
  await tap('Mark done');
  await leaveAppFor(HOUR);
  expect(screen.getByText('10 minutes')).toBeVisible();
});

test('taking a break schedules its notification', async () => {
  await tap('Stop');
  await letTimePass(SECOND);
  await tap('Take a break');
  await letTimePass(SECOND);
  expect(app.notifier.reminders).toMatchObject([{ title: 'Break’s over' }]);
});

test('ending a break early cancels its notification', async () => {
  await tap('Stop');
  await tap('Take a break');
  await letTimePass(SECOND);
  await tap('Finish');
  await letTimePass(SECOND);
  expect(app.notifier.reminders).toEqual([]);
});

describe('a break whose screen was closed', () => {
  beforeEach(async () => {
    for (const name of ['Stop', 'Take a break', 'Close timer']) await tap(name);
  });

  test('is reopened from the timer bar', async () => {
    await tap('Open timer: Break, running');
    expect(await screen.findByText('until the next round')).toBeVisible();
  });

  test('has no timer bar after it ends', async () => {
    await screen.findByRole('button', { name: /^Open timer/ });
    await leaveAppFor(11 * MINUTE);
    expect(screen.queryByRole('button', { name: /^Open timer/ })).toBeNull();
  });
});
