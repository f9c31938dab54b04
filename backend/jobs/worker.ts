import { setTimeout } from 'node:timers/promises';
import { Logger, parseCronItems, run, type Runner, type RunnerOptions } from 'graphile-worker';
import { SECOND } from '@foredue/core/time/units';
import type { Context } from '../context';
import { openPool } from '../db/database';
import type { Feature } from '../features/feature';

function runnerOptions({ log }: Context, features: Feature[]): RunnerOptions {
  return {
    concurrency: 4,
    noHandleSignals: true,
    taskList: Object.fromEntries(features.flatMap(({ tasks = {} }) => Object.entries(tasks))),
    parsedCronItems: parseCronItems(features.flatMap(({ cronItems = [] }) => cronItems)),
    // Only when the ends of jobs are batched does the queue wait for them, and catch their errors.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    // The queue's own lines quote the messages of errors, so only the errors are passed on.
    logger: new Logger(({ taskIdentifier }) => (_level, _message, details) => {
      if (details?.error) log.error({ err: details.error, task: taskIdentifier }, 'job failed');
    }),
  };
}

/** Runs the features' jobs and schedules, and gives the function that stops them. */
export async function startWorker(
  context: Context,
  features: Feature[],
): Promise<() => Promise<void>> {
  const { settings, log } = context;
  // The queue has connections of its own, so that it never competes with requests for one.
  const pgPool = openPool(settings.databaseUrl, 4, log);
  const options = { ...runnerOptions(context, features), pgPool };
  const stopping = new AbortController();

  async function untilStopped(runner: Runner): Promise<void> {
    // A runner refuses to be stopped while it is stopping by itself.
    const stop = (): void => void runner.stop().catch(() => undefined);
    stopping.signal.onabort = stop;
    if (stopping.signal.aborted) stop();
    await runner.promise;
  }

  // A runner stops for good if the database goes away as a job ends or a schedule falls due.
  async function keepRunning(first: Runner): Promise<void> {
    await untilStopped(first);
    while (!stopping.signal.aborted) {
      log.warn('restarting the job queue');
      await run(options).then(untilStopped, () => setTimeout(SECOND));
    }
  }

  const running = keepRunning(await run(options));
  return async () => {
    stopping.abort();
    await running;
    await pgPool.end();
  };
}
