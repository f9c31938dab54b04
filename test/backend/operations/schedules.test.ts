import { expect, onTestFinished, test, vi } from 'vitest';
import { startWorker } from '@foredue/backend/jobs/worker';
import { DAY, MINUTE } from '@foredue/core/time/units';
import { startTestBackend } from '../../harness/backend';
import { newSubmission } from '../../harness/changes';

test('two servers on one database run each scheduled job once', async () => {
  const backend = await startTestBackend();
  onTestFinished(backend.stop);
  const ticks = [];
  // Both servers find the same missed minutes to catch up on, so the test need not wait for one.
  const feature = {
    tasks: { tick: ({ _cron }) => void ticks.push(_cron.ts) },
    cronItems: [{ task: 'tick', match: '* * * * *', options: { backfillPeriod: 20 * MINUTE } }],
  };
  await backend.query(`insert into graphile_worker._private_known_crontabs (identifier, known_since)
    values ('tick', now() - interval '1 hour')`);

  const stops = await Promise.all([1, 2].map(() => startWorker(backend.context, [feature])));
  await vi.waitFor(() => expect(new Set(ticks).size).toBeGreaterThanOrEqual(19), 30_000);
  await backend.waitForDueJobs();
  await Promise.all(stops.map((stop) => stop()));
  expect(ticks).toHaveLength(new Set(ticks).size);
});

test('sessions are forgotten after 400 days, and records never', async () => {
  let daysOn = 0;
  const backend = await startTestBackend({ now: () => Date.now() + daysOn * DAY });
  onTestFinished(backend.stop);
  await (await backend.signIn()).push([newSubmission()]);

  async function rowCountsAfter(days) {
    daysOn = days;
    await backend.runJob('deleteUnused');
    const contents = await backend.database.contents();
    return ['sessions', 'records'].map((table) => contents[`public.${table}`].length);
  }
  expect(await rowCountsAfter(399)).toEqual([1, 1]);
  expect(await rowCountsAfter(401)).toEqual([0, 1]);
});
