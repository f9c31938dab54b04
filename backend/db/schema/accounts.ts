import {
  bigint,
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import type { User } from '@foredue/core/api/auth';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  authMethod: text().$type<User['authMethod']>().notNull(),
  /** For display only. An address signs in through `identities`. */
  email: text(),
  createdAt: timestamp({ withTimezone: true }).notNull(),
  timeZone: text().notNull().default('UTC'),
  /** Rises by one for each record written. Sync cursors are its values. */
  revision: bigint({ mode: 'number' }).notNull().default(0),
  recordCount: integer().notNull().default(0),
  /** While set, every write to a submission queues `SUBMISSIONS_CHANGED_TASK`. */
  submissionsWatched: boolean().notNull().default(false),
});

/** The column of a table whose rows go when their user does. */
const owner = uuid()
  .notNull()
  .references(() => users.id, { onDelete: 'cascade' });

export const identities = pgTable(
  'identities',
  {
    method: text().$type<User['authMethod']>().notNull(),
    /** The e-mail address, or the provider's id for the person. */
    subject: text().notNull(),
    userId: owner,
  },
  (table) => [
    primaryKey({ columns: [table.method, table.subject] }),
    index('identities_by_user').on(table.userId),
  ],
);

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: owner,
    lastUsedAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index('sessions_by_user').on(table.userId)],
);

export const signInLinks = pgTable(
  'sign_in_links',
  {
    tokenHash: text().primaryKey(),
    email: text().notNull(),
    codeHash: text().notNull(),
    codeTriesLeft: integer().notNull(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index('sign_in_links_by_email').on(table.email)],
);

/** All that is left of a deleted account: enough to tell its devices to wipe their copies. */
export const deletionMarkers = pgTable('deletion_markers', {
  tokenHash: text().primaryKey(),
  userId: uuid().notNull(),
  deletedRequestedAt: timestamp({ withTimezone: true }).notNull(),
});
