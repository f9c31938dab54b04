import { eq, lte, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../database';
import { googleGrants } from '../schema/googleTasks';
import { SUBMISSIONS_CHANGED_TASK } from './writeRecords';

export type Grant = typeof googleGrants.$inferSelect;

export async function findGrant(db: Queryable, userId: string): Promise<Grant | undefined> {
  const [grant] = await db.select().from(googleGrants).where(eq(googleGrants.userId, userId));
  return grant;
}

export async function deleteGrant(db: Queryable, userId: string): Promise<void> {
  await db.delete(googleGrants).where(eq(googleGrants.userId, userId));
}

export async function replaceGrant(
  tx: Queryable,
  userId: string,
  sealedRefreshToken: string,
): Promise<void> {
  await deleteGrant(tx, userId);
  await tx.insert(googleGrants).values({ userId, sealedRefreshToken });
}

export async function updateGrant(
  db: Queryable,
  userId: string,
  values: Partial<Grant>,
): Promise<void> {
  await db.update(googleGrants).set(values).where(eq(googleGrants.userId, userId));
}

/**
 * Whether this transaction is now the only one, on any server, to push for the user. The job
 * queue's own locks outlast a killed server by hours, while this one ends with its connection.
 */
export async function claimPush(tx: Queryable, userId: string): Promise<boolean> {
  const { rows } = await tx.execute<{ claimed: boolean }>(
    sql`select pg_try_advisory_xact_lock(hashtextextended(${`googleTasks:${userId}`}, 0)) as claimed`,
  );
  return rows[0]!.claimed;
}

async function queuePushes(db: Queryable, grants: SQL, delayMs: number): Promise<void> {
  await db.execute(sql`
    select count(graphile_worker.add_job(
      ${SUBMISSIONS_CHANGED_TASK}, json_build_object('userId', user_id),
      job_key => ${`${SUBMISSIONS_CHANGED_TASK}:`} || user_id,
      run_at => now() + ${delayMs} * interval '1 millisecond'))
    from ${googleGrants} where ${grants}`);
}

export function queuePush(db: Queryable, userId: string, delayMs = 0): Promise<void> {
  return queuePushes(db, eq(googleGrants.userId, userId), delayMs);
}

export function queueDuePushes(db: Queryable, now: Date): Promise<void> {
  return queuePushes(db, lte(googleGrants.nextPushAt, now), 0);
}
