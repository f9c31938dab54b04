import { SCHOOL_SYNC_INTERVAL } from '@foredue/core/canvas/link';
import type { Context } from '../context';
import { queueDueFeeds, READ_FEED_TASK, type FeedKey } from '../db/queries/feeds';
import { schoolRoutes } from '../routes/school';
import { syncFeedOnSchedule } from '../services/school/feeds';
import type { Feature } from './feature';

export function school(context: Context): Feature {
  const { db, now } = context;
  return {
    routes: (api) => schoolRoutes(api, context),
    tasks: {
      queueDueFeeds: () =>
        queueDueFeeds(db, new Date(now()), new Date(now() + SCHOOL_SYNC_INTERVAL)),
      [READ_FEED_TASK]: (key) => syncFeedOnSchedule(context, key as FeedKey),
    },
    // Each feed keeps its own six hours, so no school gets all its students' requests at once.
    cronItems: [{ task: 'queueDueFeeds', match: '*/5 * * * *' }],
  };
}
