import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { Pool, type PoolClient } from 'pg';
import type { Logger } from 'pino';
import { SECOND } from '@foredue/core/time/units';

export type Database = NodePgDatabase & { $client: Pool };

/** The whole database, or one transaction in it. */
export type Queryable = NodePgDatabase & { $client: Pool | PoolClient };

const NAMING = { casing: 'snake_case' } as const;

export function openPool(connectionString: string, max: number, log: Logger): Pool {
  const pool = new Pool({
    connectionString,
    max,
    connectionTimeoutMillis: 5 * SECOND,
    keepAlive: true,
  });
  // Without listeners, a dropped connection would end the process. The pool opens another.
  const report = (err: Error): void => log.warn({ err }, 'database connection lost');
  return pool.on('error', report).on('connect', (client) => client.on('error', report));
}

export function openDatabase(url: string, log: Logger): Database {
  return drizzle(openPool(url, 12, log), NAMING);
}

/** Unlike drizzle's own, this transaction shows its connection, which named statements need. */
export async function inTransaction<Result>(
  db: Database,
  work: (tx: Queryable) => Promise<Result>,
): Promise<Result> {
  const client = await db.$client.connect();
  try {
    await client.query('begin');
    const result = await work(drizzle(client, NAMING));
    await client.query('commit');
    client.release();
    return result;
  } catch (error) {
    // Closing the connection rolls back, whatever state it is in.
    client.release(true);
    throw error;
  }
}

/** Waits until no other transaction, on any server, holds this name. */
export async function lockName(tx: Queryable, name: string): Promise<void> {
  await tx.$client.query('select pg_advisory_xact_lock(hashtextextended($1, 0))', [name]);
}
