import type { Instant } from '@foredue/core/time/instant';
import type { Sql } from './sql';

export interface SyncProgress {
  cursor: number;
  syncedAt: Instant | null;
}

export async function readProgress(sql: Sql, owner: string): Promise<SyncProgress> {
  const [progress] = await sql.getAllAsync<SyncProgress>(
    'SELECT cursor, synced_at AS syncedAt FROM sync_progress WHERE owner = ?',
    [owner],
  );
  return progress ?? { cursor: 0, syncedAt: null };
}

export async function writeProgress(
  sql: Sql,
  owner: string,
  { cursor, syncedAt }: SyncProgress,
): Promise<void> {
  await sql.runAsync(
    'INSERT OR REPLACE INTO sync_progress (owner, cursor, synced_at) VALUES (?, ?, ?)',
    [owner, cursor, syncedAt],
  );
}
