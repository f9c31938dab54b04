import { and, eq, sql } from 'drizzle-orm';
import type { Queryable } from '../database';
import { deletionMarkers, identities, sessions, signInLinks, users } from '../schema/accounts';
import { records } from '../schema/records';

export type UserRow = typeof users.$inferSelect;
export type Identity = Omit<typeof identities.$inferSelect, 'userId'>;

export const accountColumns = {
  id: users.id,
  timeZone: users.timeZone,
  revision: users.revision,
  recordCount: users.recordCount,
};

export type Account = Pick<UserRow, keyof typeof accountColumns>;

export async function findAccount(db: Queryable, id: string): Promise<Account | undefined> {
  const [account] = await db.select(accountColumns).from(users).where(eq(users.id, id));
  return account;
}

/** Keeps every other writer of this account's records waiting until the transaction ends. */
export async function lockAccount(tx: Queryable, id: string): Promise<Account | undefined> {
  const [account] = await tx
    .select(accountColumns)
    .from(users)
    .where(eq(users.id, id))
    .for('no key update');
  return account;
}

export async function findUser(
  tx: Queryable,
  { method, subject }: Identity,
): Promise<UserRow | undefined> {
  const [found] = await tx
    .select()
    .from(identities)
    .innerJoin(users, eq(users.id, identities.userId))
    .where(and(eq(identities.method, method), eq(identities.subject, subject)))
    .for('key share', { of: users });
  return found?.users;
}

export async function insertUser(db: Queryable, user: typeof users.$inferInsert): Promise<UserRow> {
  const [inserted] = await db.insert(users).values(user).returning();
  return inserted!;
}

/** An identity that already leads to an account stays with that one. */
export async function attachIdentities(
  db: Queryable,
  userId: string,
  proven: Identity[],
): Promise<void> {
  const rows = proven.map((identity) => ({ ...identity, userId }));
  await db.insert(identities).values(rows).onConflictDoNothing();
}

export async function setTimeZone(db: Queryable, userId: string, timeZone: string): Promise<void> {
  await db.update(users).set({ timeZone }).where(eq(users.id, userId));
}

export async function watchSubmissions(
  db: Queryable,
  userId: string,
  submissionsWatched: boolean,
): Promise<void> {
  await db.update(users).set({ submissionsWatched }).where(eq(users.id, userId));
}

export async function eraseAccount(tx: Queryable, userId: string, now: Date): Promise<void> {
  await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('update');
  await tx.execute(sql`
    insert into ${deletionMarkers} (token_hash, user_id, deleted_requested_at)
    select token_hash, user_id, ${now} from ${sessions} where user_id = ${userId}`);
  await tx.delete(signInLinks).where(sql`email in (
    select subject from ${identities} where user_id = ${userId}
    union select email from ${users} where id = ${userId})`);
  await tx.delete(records).where(eq(records.userId, userId));
  await tx.delete(users).where(eq(users.id, userId));
}
