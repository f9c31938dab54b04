import { act, screen } from '@testing-library/react-native';
import { MINUTE, SECOND } from '@foredue/core/time/units';
import { recordingNotifier } from '../fakes/recordingNotifier';
import { addSubmission, launchTrial, letTimePass, phoneServices, setClock, tap } from './launchApp';
import { leaveAppFor } from './system';

const THIS_EVENING = [
  { title: 'Essay', body: 'Due tomorrow', at: new Date('2027-01-11T18:00').getTime() },
];

async function launchWithEssay(notifier = recordingNotifier()) {
  setClock('2027-01-11T15:00');
  await launchTrial(phoneServices({ notifier }));
  await letTimePass(SECOND);
  expect(notifier.timesAsked).toBe(0);
  await addSubmission('Essay', 'Tomorrow');
  await letTimePass(SECOND);
  return notifier;
}

test('permission is asked when first needed, and finished work has no reminder', async () => {
  const notifier = await launchWithEssay();
  expect(notifier).toMatchObject({ timesAsked: 1, reminders: THIS_EVENING });
  await tap('Done: Essay', 'checkbox');
  await letTimePass(SECOND);
  expect(notifier.reminders).toEqual([]);
});

test('a tick just before the app is left still takes its reminder away', async () => {
  const notifier = await launchWithEssay();
  await tap('Done: Essay', 'checkbox');
  await leaveAppFor(MINUTE);
  expect(notifier.reminders).toEqual([]);
});

test('a schedule that the system lost is back, once, and its notice opens the item', async () => {
  const notifier = await launchWithEssay();
  notifier.reminders = [];
  await leaveAppFor(MINUTE);
  await letTimePass(2 * MINUTE);
  expect(notifier.reminders).toMatchObject(THIS_EVENING);

  await act(async () => notifier.tap(notifier.reminders[0]));
  expect(await screen.findByRole('heading', { name: 'Essay' })).toBeVisible();
});

test('a kind of reminder can be switched off', async () => {
  const notifier = await launchWithEssay();
  await tap('Settings', 'tab');
  await tap('Notifications');
  await tap('The evening before', 'switch');
  await letTimePass(SECOND);
  expect(notifier.reminders).toEqual([]);
});

test('a refusal shows a banner that leads to the system’s settings', async () => {
  const notifier = await launchWithEssay(recordingNotifier({ answer: 'denied' }));
  await screen.findByText(/^Reminders are off/);
  await tap('Open settings');
  expect(notifier).toMatchObject({ timesAsked: 1, timesSettingsOpened: 1, reminders: [] });
});

test('where alarms need allowing, that is asked, and reminders are then set again', async () => {
  const notifier = Object.assign(recordingNotifier(), { openExactAlarmSettings: jest.fn() });
  await launchWithEssay(notifier);
  const [inexact] = notifier.reminders;
  await tap('Allow alarms');
  await letTimePass(SECOND);
  expect(notifier.openExactAlarmSettings).toHaveBeenCalledTimes(1);
  expect(notifier.reminders).toEqual([inexact]);
  expect(notifier.reminders[0]).not.toBe(inexact);
});
