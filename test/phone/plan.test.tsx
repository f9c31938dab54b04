import { randomUUID } from 'node:crypto';
import { act, screen } from '@testing-library/react-native';
import { HOUR, MINUTE } from '@foredue/core/time/units';
import { launchApp, launchTrial, letTimePass, setClock, tap, type } from './launchApp';
import { pick } from './pick';

beforeEach(() => setClock('2027-01-11T12:00'));

async function launchWithEssay() {
  const app = await launchTrial();
  const essay = { title: 'Essay', dueAt: '2027-01-15', estimateMinutes: 120 };
  const fields = { ...essay, status: 'open', source: 'manual' };
  await app.save([{ entity: 'submission', id: randomUUID(), fields }]);
  return app;
}

async function sessionReminders({ notifier }) {
  await letTimePass(1000);
  const ofSessions = notifier.reminders.filter(({ target }) => target.kind === 'session');
  return ofSessions.map(({ at }) => at).sort();
}

const at = (...localTimes) => localTimes.map((time) => new Date(`2027-01-${time}`).getTime());

test('an accepted plan sets reminders, survives a restart and is mended after a miss', async () => {
  const app = await launchWithEssay();
  await screen.findByText('Start by Friday');
  await tap('Plan', 'tab');
  await tap('Plan my week');
  await tap(/^Move Essay, Tomorrow/);
  await pick('Start time', '2027-01-11T18:30');
  await tap('Move');
  await tap('Accept plan');
  await screen.findByRole('button', { name: 'Start Essay, Tomorrow, 18:30' });
  expect(await sessionReminders(app)).toEqual(at('11T16:00', '12T18:30'));

  app.close();
  await act(async () => jest.setSystemTime(Date.now() + 5 * HOUR + MINUTE));
  await launchApp(app.services);
  await tap('Plan', 'tab');
  await tap('Mend plan');
  await screen.findByRole('button', { name: 'Start Essay, Today, 17:10' });
  expect(await sessionReminders(app)).toEqual(expect.arrayContaining(at('11T17:10', '12T18:30')));
});

test('a 25-minute session two minutes from now has a reminder until it is cancelled', async () => {
  const app = await launchWithEssay();
  await tap(/^Essay/);
  await tap('Plan session');
  await pick('Start time', '2027-01-11T12:02');
  await type('Duration in minutes', '25');
  await type('Place', 'Library');
  await tap('Save');
  await screen.findByText('25 min · Library');
  expect(await sessionReminders(app)).toEqual(at('11T12:02'));

  await tap(/^Move Essay/);
  await tap('Cancel session');
  await screen.findByText('Session cancelled');
  expect(await sessionReminders(app)).toEqual([]);
});
