import { sampleTerm } from '../../dev/sample/sampleTerm';
import { clockAt } from '../fixtures/clock';
import { pushEdits } from './pushEdits';
import { openSignedIn } from './student';

/** Opens a new account that holds the sample term, after school on Friday 22 January 2027. */
export async function openSampleTerm(page, backend, path = '/') {
  const clock = clockAt('2027-01-22 15:40', 'Europe/London');
  const account = backend.device(await backend.signIn());
  await pushEdits(account, sampleTerm(clock), clock.now);
  await page.clock.setSystemTime(clock.now);
  await openSignedIn(page, account, path);
  return account;
}
