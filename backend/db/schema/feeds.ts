import { index, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts';

/** The part of a `calendarFeed` record that stays on the server. */
export const feeds = pgTable(
  'feeds',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    id: uuid().notNull(),
    sealedUrl: text().notNull(),
    nextReadAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index('feeds_by_next_read').on(table.nextReadAt),
  ],
);
