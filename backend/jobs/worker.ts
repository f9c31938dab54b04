import { Logger, parseCronItems, run } from 'graphile-worker';
import type { Context } from '../context';
import { openPool } from '../db/database';
import type { Feature } from '../feature';

/** Runs the features' jobs and schedules, and gives the function that stops them. */
export async function startWorker(
  { settings, log }: Context,
  features: Feature[],
): Promise<() => Promise<void>> {
  // The queue has connections of its own, so that it never competes with requests for one.
  const pgPool = openPool(settings.databaseUrl, 4, log);
  const runner = await run({
    pgPool,
    concurrency: 4,
    noHandleSignals: true,
    taskList: Object.fromEntries(features.flatMap(({ tasks = {} }) => Object.entries(tasks))),
    parsedCronItems: parseCronItems(features.flatMap(({ cronItems = [] }) => cronItems)),
    // The queue's own lines quote the messages of errors, so only the errors are passed on.
    logger: new Logger(({ taskIdentifier }) => (_level, _message, details) => {
      if (details?.error) log.error({ err: details.error, task: taskIdentifier }, 'job failed');
    }),
  });

  return async () => {
    await runner.stop();
    await pgPool.end();
  };
}
