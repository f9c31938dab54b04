import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts';

export const calendarAddresses = pgTable('calendar_addresses', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  tokenHash: text().notNull().unique('calendar_addresses_by_token'),
  /** Kept so that each of the student's devices can show the address. */
  sealedToken: text().notNull(),
});
