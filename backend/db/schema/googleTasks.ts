import {
  bigint,
  index,
  json,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import type { Tally } from '@foredue/core/googleTasks/tally';
import type { TaskContent } from '@foredue/core/googleTasks/taskContent';
import { users } from './accounts';

export const googleGrants = pgTable(
  'google_grants',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id, { onDelete: 'cascade' }),
    sealedRefreshToken: text().notNull(),
    /** Google has every submission up to this revision, in this list and dated for this zone. */
    pushedRevision: bigint({ mode: 'number' }).notNull().default(0),
    pushedListId: text(),
    pushedTimeZone: text(),
    /** It stays in the past while a push runs, so one that is cut off is found and resumed. */
    nextPushAt: timestamp({ withTimezone: true }),
    failingSince: timestamp({ withTimezone: true }),
    /** What the push in progress has done so far. */
    tally: json().$type<Tally>().notNull().default({}),
  },
  (table) => [index('google_grants_by_next_push').on(table.nextPushAt)],
);

/** The task that each submission has in Google. It outlives the grant, so reconnecting doubles none. */
export const pushedTasks = pgTable(
  'pushed_tasks',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    submissionId: uuid().notNull(),
    listId: text().notNull(),
    /** Null from asking Google to make the task until it has answered. */
    taskId: text(),
    sent: json().$type<Partial<TaskContent>>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.submissionId] })],
);
