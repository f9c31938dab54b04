import { ExplainedError } from '../explainedError';
import { inTransaction, type Sql } from './sql';

/** A released entry never changes; a later release appends one. */
const MIGRATIONS = [
  `CREATE TABLE records (
     owner TEXT NOT NULL,
     entity TEXT NOT NULL,
     id TEXT NOT NULL,
     confirmed TEXT, -- as the server last sent it
     edited TEXT,    -- that, with this device's pending changes on top
     era TEXT NOT NULL CHECK (era IN ('current', 'past')),
     PRIMARY KEY (owner, entity, id)
   ) WITHOUT ROWID;
   CREATE INDEX records_by_era ON records (owner, era, entity);
   CREATE TABLE pending_changes (
     position INTEGER PRIMARY KEY AUTOINCREMENT,
     owner TEXT NOT NULL,
     entity TEXT NOT NULL,
     record_id TEXT NOT NULL,
     change TEXT NOT NULL,
     state TEXT NOT NULL DEFAULT 'queued' CHECK (state IN ('queued', 'acknowledged', 'rejected')),
     problem TEXT
   );
   CREATE INDEX pending_changes_by_state ON pending_changes (owner, state);
   CREATE INDEX pending_changes_by_record ON pending_changes (owner, record_id);
   CREATE TABLE sync_progress (
     owner TEXT PRIMARY KEY,
     cursor INTEGER NOT NULL,
     synced_at TEXT
   );`,
];

export async function migrate(sql: Sql): Promise<void> {
  const [row] = await sql.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new ExplainedError('Your work was saved by a newer Foredue. Update the app to open it.');
  }
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await inTransaction(sql, () =>
      sql.execAsync(`${migration}; PRAGMA user_version = ${index + 1}`),
    );
  }
}
