import { entities } from '@foredue/core/records/entities';
import { TIME_ZERO } from '@foredue/core/time/instant';
import { entriesIn, putEntries } from './changeQueue';
import { layChangesOver } from './layChanges';
import { readRows } from './recordRows';
import type { Sql } from './sql';

export const TRIAL_OWNER = 'trial';

export async function eraseOwner(sql: Sql, owner: string): Promise<void> {
  for (const table of ['records', 'pending_changes', 'sync_progress']) {
    await sql.runAsync(`DELETE FROM ${table} WHERE owner = ?`, [owner]);
  }
}

/** Hands the trial's work to an account. The trial's queue holds all of it, never having synced. */
export async function adoptTrial(sql: Sql, userId: string): Promise<void> {
  const entries = await entriesIn(sql, TRIAL_OWNER, 'queued');
  if (entries.length === 0) return;

  const changes = entries.map(({ change }) => change);
  for (const { entity, payload } of changes) {
    if (entities[entity].onlyId) payload.updatedAt = TIME_ZERO;
  }
  await eraseOwner(sql, TRIAL_OWNER);
  await putEntries(
    sql,
    userId,
    changes.map((change) => ({ change, state: 'queued' })),
  );
  await layChangesOver(sql, userId, await readRows(sql, userId, changes));
}
