import { integer, pgTable, text, timestamp } from 'drizzle-orm/pg-core';

export const rateLimits = pgTable('rate_limits', {
  /** A keyed hash, so that the table holds no e-mail or IP address. */
  key: text().primaryKey(),
  uses: integer().notNull(),
  resetsAt: timestamp({ withTimezone: true }).notNull(),
});
