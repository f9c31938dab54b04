import { readProgress } from '../database/syncProgress';
import { pull } from './pull';
import { push } from './push';
import type { SyncRun } from './syncRun';

/** One round. Rounds must not overlap, and any of them may be cut off at any point. */
export async function syncOnce(run: SyncRun): Promise<void> {
  const { syncedAt } = await run.database.read((sql) => readProgress(sql, run.owner));
  // The first pull tells whether the account has settings, which a trial's must not replace.
  if (syncedAt === null) await pull(run);
  await push(run);
  await pull(run);
}
