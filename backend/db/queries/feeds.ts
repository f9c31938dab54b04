import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../database';
import { feeds } from '../schema/feeds';

/** Queued with a `FeedKey`. */
export const READ_FEED_TASK = 'readFeed';

export interface FeedKey {
  userId: string;
  id: string;
}

function isFeed({ userId, id }: FeedKey): SQL | undefined {
  return and(eq(feeds.userId, userId), eq(feeds.id, id));
}

export async function countFeeds(db: Queryable, userId: string): Promise<number> {
  return db.$count(feeds, eq(feeds.userId, userId));
}

export async function findSealedUrl(db: Queryable, key: FeedKey): Promise<string | undefined> {
  const [feed] = await db.select().from(feeds).where(isFeed(key));
  return feed?.sealedUrl;
}

export async function saveFeed(db: Queryable, feed: typeof feeds.$inferInsert): Promise<void> {
  await db.insert(feeds).values(feed).onConflictDoNothing();
}

export async function deleteFeed(db: Queryable, key: FeedKey): Promise<void> {
  await db.delete(feeds).where(isFeed(key));
}

/**
 * One statement moves each due feed on and queues its job, so two servers never both queue it.
 * The low priority lets work that a student is waiting for go first.
 */
export async function queueDueFeeds(db: Queryable, now: Date, next: Date): Promise<void> {
  await db.execute(sql`
    with due as (
      update feeds set next_read_at = ${next} where next_read_at <= ${now} returning user_id, id
    )
    select graphile_worker.add_job(
      ${READ_FEED_TASK}, json_build_object('userId', user_id, 'id', id),
      job_key => ${READ_FEED_TASK} || ':' || user_id || ':' || id, priority => 10, max_attempts => 3)
    from due`);
}
