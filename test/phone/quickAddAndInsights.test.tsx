import { act, fireEvent, screen } from '@testing-library/react-native';
import { Rect } from 'react-native-svg';
import { deviceClock } from '@/services/device/clock';
import { selectStudyPreferences, selectSubmissions } from '@/store/records/selectors';
import { sampleTerm } from '../../dev/sample/sampleTerm';
import { launchApp, launchTrial, setClock, tap, type } from './launchApp';

async function launchSampleTerm() {
  setClock('2027-01-22T15:40');
  const app = await launchTrial();
  await app.save(sampleTerm(deviceClock()));
  return app;
}

test('a quickly added line is saved as its chips showed, and survives a restart', async () => {
  const app = await launchSampleTerm();
  await type('Quick add', 'maths worksheet 3/4 5pm 45m');
  await screen.findByRole('button', { name: 'Remove subject Maths' });
  await tap('Remove estimate 45 min');
  await act(async () => fireEvent(screen.getByLabelText('Quick add'), 'submitEditing'));
  await screen.findByText('Added: worksheet 45m');

  app.close();
  const { store } = await launchApp(app.services);
  expect(selectSubmissions(store.getState())).toContainEqual(
    expect.objectContaining({
      title: 'worksheet 45m',
      subject: 'Maths',
      dueAt: new Date('2027-04-03T17:00').toISOString(),
      estimateMinutes: null,
    }),
  );
});

test('a line that cannot be stored stays in the field', async () => {
  const app = await launchSampleTerm();
  await type('Quick add', 'essay fri');
  await app.sql.execAsync('PRAGMA query_only = ON');
  await act(async () => fireEvent(screen.getByLabelText('Quick add'), 'submitEditing'));
  await screen.findByText(/couldn’t be saved/);
  expect(screen.getByLabelText('Quick add')).toHaveDisplayValue('essay fri');
});

test('Insights opens from Plan, draws the week and changes the goal', async () => {
  const { store } = await launchSampleTerm();
  await tap('Plan', 'tab');
  await tap('Insights');
  await screen.findByLabelText('Focused: 4 h 45 min');

  for (const chart of screen.getAllByRole('img')) {
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 330, height: 200 } } });
  }
  const segments = screen
    .UNSAFE_getAllByType(Rect)
    .filter(({ props }) => props.fill !== 'transparent');
  expect(segments).toHaveLength(9);

  await tap(/Weekly goal/);
  await tap('Raise each week');
  await tap('Save');
  expect(selectStudyPreferences(store.getState()).weeklyGoalMinutes).toBe(330);

  await tap('Month', 'radio');
  await tap(/19 January/);
  expect(screen.getByLabelText('Focused: 1 h 5 min')).toBeOnTheScreen();
});
