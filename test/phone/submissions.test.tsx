import { act, fireEvent, screen } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import Localization from 'expo-localization';
import { BackHandler } from 'react-native';
import { HOUR } from '@foredue/core/time/units';
import { FONTS, PALETTES } from '@/theme/tokens';
import {
  addSubmission,
  launchApp,
  launchTrial,
  letTimePass,
  setClock,
  tap,
  type,
} from './launchApp';
import { pick } from './pick';
import { leaveAppFor } from './system';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

beforeEach(() => setClock('2027-01-11T09:00'));

test('a date and time from the system’s pickers give the badge, and survive a restart', async () => {
  const app = await launchTrial();
  await screen.findByText('No submissions yet – tap + to add one');
  await tap('Add submission');
  await type('Title', 'Essay');
  await type('Subject', 'English');
  await pick('Due date', '2027-01-14T12:00');
  await pick('Due time', '2027-01-11T14:30');
  await tap('Save');
  const badge = await screen.findByText('3 days');
  expect(badge).toHaveStyle({
    color: PALETTES.dark.navy,
    fontFamily: FONTS.semibold,
    fontSize: 12,
  });

  app.close();
  await launchApp(app.services);
  expect(await screen.findByText('English · Thu 14 Jan, 14:30')).toBeVisible();
});

test('the badge changes at midnight, and when the app resumes a day later', async () => {
  await launchTrial();
  await addSubmission('Essay', 'Tomorrow');
  await screen.findByText('1 day');
  await leaveAppFor(14.99 * HOUR);
  await letTimePass(0.02 * HOUR);
  expect(screen.getByText('Today')).toBeVisible();

  await leaveAppFor(24 * HOUR);
  expect(screen.getByText('Overdue 1 day')).toBeVisible();
});

test('a phone in a new time zone restarts the app, but not over an open form', async () => {
  await launchTrial();
  await tap('Add submission');
  const travel = jest
    .spyOn(Localization, 'getCalendars')
    .mockReturnValue([{ timeZone: 'Asia/Thimphu' }]);
  await leaveAppFor(HOUR);
  expect(reloadAppAsync).not.toHaveBeenCalled();

  await tap('Back');
  await leaveAppFor(HOUR);
  travel.mockRestore();
  expect(reloadAppAsync).toHaveBeenCalled();
});

test('a tick and a deletion can be undone', async () => {
  await launchTrial();
  await addSubmission('Essay');
  await tap('Done: Essay', 'checkbox');
  await screen.findByText('All done');
  await tap('Undo');
  await tap(/^Essay/);
  await tap('Delete submission');
  await tap('Delete');
  await screen.findByText('No submissions yet – tap + to add one');
  await tap('Undo');
  expect(await screen.findByRole('checkbox', { name: 'Done: Essay' })).not.toBeChecked();
});

test('the system’s back button asks before typed text is lost', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await launchTrial();
  const [[, onBack]] = listen.mock.calls;
  await tap('Add submission');
  await type('Notes', 'Half a thought');

  await act(async () => onBack());
  await tap('Keep editing');
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Half a thought');

  await act(async () => onBack());
  await tap('Discard');
  expect(screen.queryByLabelText('Notes')).toBeNull();
  // On Home the press is the system's, which closes the app.
  expect(onBack()).toBe(false);
});

test('with the disk full, a save says so and keeps the form', async () => {
  const { sql } = await launchTrial();
  sql.db.exec('PRAGMA max_page_count = 1');
  await tap('Add submission');
  await type('Title', 'Essay');
  await type('Notes', '宿'.repeat(2000));
  await tap('Save');
  await screen.findByText(/couldn’t be saved/);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Essay');

  sql.db.exec('PRAGMA max_page_count = 1000');
  await tap('Save');
  expect(await screen.findAllByRole('checkbox')).toHaveLength(1);
});

test('work added from a class has its subject, its next lesson and the source "timetable"', async () => {
  await launchTrial();
  await tap('Timetable', 'tab');
  await tap('Add class: Tuesday, period 2');
  await type('Subject', 'Maths');
  await tap('Save');
  await tap('Maths, Tuesday, period 2');
  await tap('Add submission for this class');
  expect(await screen.findByLabelText('Subject')).toHaveDisplayValue('Maths');
  await type('Title', 'Worksheet');
  await tap('Save');

  await tap('Home', 'tab');
  await tap(/^Worksheet/);
  await screen.findByText('Tomorrow, 9:30');
  expect(screen.getByText('Timetable')).toBeVisible();
});

test('a double tap does not tick the row that slides under the finger', async () => {
  await launchTrial();
  for (const title of ['Essay', 'Poster']) await addSubmission(title);
  for (const title of ['Essay', 'Poster']) {
    const touch = { currentTarget: title, nativeEvent: { pageX: 50, pageY: 250 } };
    await act(async () => fireEvent.press(screen.getByLabelText(`Done: ${title}`), touch));
  }
  expect(screen.getByRole('checkbox')).toHaveAccessibleName('Done: Poster');
});
