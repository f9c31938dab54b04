import { eq, lte, sql } from 'drizzle-orm';
import type { Queryable } from '../database';
import { rateLimits } from '../schema/rateLimits';

type Window = typeof rateLimits.$inferSelect;

/** Counts one use in the key's window, opening a new window if the last one is over. */
export async function countUse(
  db: Queryable,
  key: string,
  now: number,
  windowMs: number,
): Promise<Window> {
  const fresh = { key, uses: 1, resetsAt: new Date(now + windowMs) };
  const isOver = lte(rateLimits.resetsAt, new Date(now));
  const [window = fresh] = await db
    .insert(rateLimits)
    .values(fresh)
    .onConflictDoUpdate({
      target: rateLimits.key,
      set: {
        uses: sql`case when ${isOver} then 1 else ${rateLimits.uses} + 1 end`,
        resetsAt: sql`case when ${isOver} then excluded.resets_at else ${rateLimits.resetsAt} end`,
      },
    })
    .returning();
  return window;
}

export async function uncountUse(db: Queryable, key: string): Promise<void> {
  await db
    .update(rateLimits)
    .set({ uses: sql`greatest(${rateLimits.uses} - 1, 0)` })
    .where(eq(rateLimits.key, key));
}
