import { screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { launchTrial, setClock, tap, type } from './launchApp';

beforeEach(async () => {
  setClock('2027-01-11T09:00');
  await launchTrial();
});

test('a single-line input gives its whole height to the text, and grows with it', () => {
  expect(screen.getByLabelText('Quick add')).toHaveStyle({
    height: 'auto',
    paddingTop: 0,
    paddingBottom: 0,
  });
});

test('a dialog supports landscape', async () => {
  await tap('Add submission');
  await type('Title', 'Essay');
  await tap('Back');
  expect(screen.UNSAFE_getByType(Modal).props.supportedOrientations).toContain('landscape');
});

test('a sheet supports landscape', async () => {
  await tap('Plan', 'tab');
  await tap('Insights');
  await tap(/Weekly goal/);
  expect(screen.UNSAFE_getByType(Modal).props.supportedOrientations).toContain('landscape');
});
