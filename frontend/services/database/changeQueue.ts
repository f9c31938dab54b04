import type { PendingChange } from '@foredue/core/sync/protocol';
import type { RecordKey } from './recordRows';
import type { Sql } from './sql';

export interface QueueEntry {
  /** A new entry has none, and joins the end of the queue. */
  position?: number;
  change: PendingChange;
  state: 'queued' | 'acknowledged' | 'rejected';
  /** Why the server rejected the change. */
  problem?: string | null;
}

async function readEntries(
  sql: Sql,
  condition: string,
  parameters: (string | number)[],
): Promise<QueueEntry[]> {
  const rows = await sql.getAllAsync<Omit<QueueEntry, 'change'> & { change: string }>(
    `SELECT position, change, state, problem FROM pending_changes WHERE owner = ? AND ${condition}`,
    parameters,
  );
  return rows.map((row) => ({ ...row, change: JSON.parse(row.change) as PendingChange }));
}

const NO_LIMIT = -1;

export function entriesIn(
  sql: Sql,
  owner: string,
  state: QueueEntry['state'],
  limit = NO_LIMIT,
): Promise<QueueEntry[]> {
  return readEntries(sql, 'state = ? ORDER BY position LIMIT ?', [owner, state, limit]);
}

export function entriesFor(
  sql: Sql,
  owner: string,
  keys: readonly RecordKey[],
): Promise<QueueEntry[]> {
  return readEntries(sql, 'record_id IN (SELECT value FROM json_each(?)) ORDER BY position', [
    owner,
    JSON.stringify(keys.map(({ entityId }) => entityId)),
  ]);
}

export async function putEntries(
  sql: Sql,
  owner: string,
  entries: readonly QueueEntry[],
): Promise<void> {
  const values = entries.map(({ position, change, state, problem }) => [
    position,
    change.entity,
    change.entityId,
    JSON.stringify(change),
    state,
    problem,
  ]);
  await sql.runAsync(
    `INSERT OR REPLACE INTO pending_changes (owner, position, entity, record_id, change, state, problem)
     SELECT ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5
     FROM json_each(?)`,
    [owner, JSON.stringify(values)],
  );
}

export async function removeEntries(sql: Sql, entries: readonly QueueEntry[]): Promise<void> {
  await sql.runAsync(
    'DELETE FROM pending_changes WHERE position IN (SELECT value FROM json_each(?))',
    [JSON.stringify(entries.map(({ position }) => position))],
  );
}

/** How many records have changes that the server has not taken. */
export async function countUnsent(sql: Sql, owner: string): Promise<number> {
  const [row] = await sql.getAllAsync<{ count: number }>(
    `SELECT count(DISTINCT record_id) AS count FROM pending_changes
     WHERE owner = ? AND state <> 'acknowledged'`,
    [owner],
  );
  return row?.count ?? 0;
}
