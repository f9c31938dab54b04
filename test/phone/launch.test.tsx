import { screen } from '@testing-library/react-native';
import { launchApp, launchTrial, setClock } from './launchApp';

beforeEach(() => setClock('2027-01-11T09:00'));

test('the trial is remembered across a restart', async () => {
  const app = await launchTrial();
  app.close();
  await launchApp(app.services);
  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});
