import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import { screen } from '@testing-library/react-native';
import { startCrashlytics } from '@/services/crashReports/crashlytics';
import { addSubmission, launchTrial, phoneServices, setClock, tap } from './launchApp';

jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn(() => [{}]) }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));
jest.mock('@/components/submissions/SubmissionFacts', () => ({
  SubmissionFacts({ submission }) {
    throw new RangeError(`Cannot draw\n    at ${submission.title}`);
  },
}));

const allOf = ({ message, stack }) => `${message} ${stack}`;

test('a screen that breaks offers a way back, and is reported without the student’s words', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  setClock('2027-01-11T09:00');
  await launchTrial(phoneServices({ crashReports: startCrashlytics() }));
  await addSubmission('Diary entry');
  await tap(/^Diary entry/);
  await tap('Back to Home');
  await screen.findByRole('checkbox', { name: 'Done: Diary entry' });

  const [[, report]] = recordError.mock.calls;
  expect(allOf(report)).toMatch(/^RangeError.*at SubmissionFacts/s);
  expect(allOf(report)).not.toContain('Diary');
});

test('an uncaught error reaches Crashlytics’s own handler without its message', () => {
  const handler = jest.fn();
  getCrashlytics.mockImplementationOnce(() => ErrorUtils.setGlobalHandler(handler));
  startCrashlytics();
  ErrorUtils.reportFatalError(new TypeError('Diary entry'));
  expect(handler).toHaveBeenCalledWith(expect.objectContaining({ name: 'TypeError' }), true);
  expect(allOf(handler.mock.lastCall[0])).not.toContain('Diary');
});

test('a build without a Firebase project sends no reports', () => {
  getApps.mockReturnValueOnce([]);
  expect(startCrashlytics()).toBeUndefined();
});
