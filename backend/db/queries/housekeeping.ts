import { lt } from 'drizzle-orm';
import type { Queryable } from '../database';
import { sessions, signInLinks } from '../schema/accounts';
import { rateLimits } from '../schema/rateLimits';

export async function deleteExpired(db: Queryable, now: Date): Promise<void> {
  await db.delete(signInLinks).where(lt(signInLinks.expiresAt, now));
  await db.delete(rateLimits).where(lt(rateLimits.resetsAt, now));
}

export async function deleteUnusedSince(db: Queryable, cutOff: Date): Promise<void> {
  await db.delete(sessions).where(lt(sessions.lastUsedAt, cutOff));
}
