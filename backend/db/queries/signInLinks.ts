import { and, eq, gt, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../database';
import { signInLinks } from '../schema/accounts';

export type SignInLink = typeof signInLinks.$inferSelect;

function isLive(tokenHash: string, now: Date): SQL | undefined {
  return and(eq(signInLinks.tokenHash, tokenHash), gt(signInLinks.expiresAt, now));
}

export async function insertLink(db: Queryable, link: SignInLink): Promise<void> {
  await db.insert(signInLinks).values(link);
}

export async function findLink(
  db: Queryable,
  tokenHash: string,
  now: Date,
): Promise<SignInLink | undefined> {
  const [link] = await db.select().from(signInLinks).where(isLive(tokenHash, now));
  return link;
}

/** Of any number of callers, one gets the link. */
export async function spendLink(
  db: Queryable,
  tokenHash: string,
  now: Date,
): Promise<SignInLink | undefined> {
  const [link] = await db.delete(signInLinks).where(isLive(tokenHash, now)).returning();
  return link;
}

/** Takes a try from each of the address's codes, and gives the links that had one to take. */
export function spendCodeTry(db: Queryable, email: string, now: Date): Promise<SignInLink[]> {
  const { codeTriesLeft, expiresAt } = signInLinks;
  return db
    .update(signInLinks)
    .set({ codeTriesLeft: sql`${codeTriesLeft} - 1` })
    .where(and(eq(signInLinks.email, email), gt(expiresAt, now), gt(codeTriesLeft, 0)))
    .returning();
}
