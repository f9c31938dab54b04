import { fileURLToPath } from 'node:url';
import { migrate as migrateTables } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { inTransaction, lockName, type Database } from './database';

// The same folder from here as from the bundle in dist/.
const migrationsFolder = fileURLToPath(new URL('../db/migrations', import.meta.url));

/** Servers that start together take turns, and all but the first find nothing to do. */
export async function migrate(db: Database): Promise<void> {
  await inTransaction(db, async (turn) => {
    await lockName(turn, 'migrations');
    await migrateJobQueue({ pgPool: db.$client });
    await migrateTables(db, { migrationsFolder });
  });
}
