import { eq, sql } from 'drizzle-orm';
import type { Queryable } from '../database';
import { deletionMarkers, sessions, users } from '../schema/accounts';
import { sharedStatement } from '../sharedStatement';
import { accountColumns, type Account } from './accounts';

interface Session {
  lastUsedAt: Date;
  account: Account;
}

export function sessionFinder(db: Queryable): (tokenHash: string) => Promise<Session | undefined> {
  const statement = db
    .select({
      tokenHash: sessions.tokenHash,
      lastUsedAt: sessions.lastUsedAt,
      account: accountColumns,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(sql`${sessions.tokenHash} = any(${sql.placeholder('tokenHashes')})`)
    .prepare('find_sessions');

  return sharedStatement(async (tokenHashes) => {
    const found = await statement.execute({ tokenHashes });
    return tokenHashes.map((wanted) => found.find(({ tokenHash }) => tokenHash === wanted));
  });
}

export async function insertSession(
  db: Queryable,
  session: typeof sessions.$inferInsert,
): Promise<void> {
  await db.insert(sessions).values(session);
}

export async function touchSession(db: Queryable, tokenHash: string, now: Date): Promise<void> {
  await db.update(sessions).set({ lastUsedAt: now }).where(eq(sessions.tokenHash, tokenHash));
}

export async function deleteSession(db: Queryable, tokenHash: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

export async function hasDeletionMarker(db: Queryable, tokenHash: string): Promise<boolean> {
  return (await db.$count(deletionMarkers, eq(deletionMarkers.tokenHash, tokenHash))) > 0;
}
