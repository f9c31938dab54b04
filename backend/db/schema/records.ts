import { bigint, boolean, index, json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import type { EntityName, RecordOf } from '@foredue/core/records/entities';
import type { StampedRecord } from '@foredue/core/sync/merge';

// There is no foreign key, whose check would run for each row of a batch. Rows are only
// written under their user's row lock, and deleting an account deletes them by name.

export const records = pgTable(
  'records',
  {
    userId: uuid().notNull(),
    id: uuid().notNull(),
    revision: bigint({ mode: 'number' }).notNull(),
    entity: text().$type<EntityName>().notNull(),
    deleted: boolean().notNull(),
    record: json().$type<RecordOf<EntityName>>().notNull(),
    stamps: json().$type<StampedRecord['stamps']>().notNull(),
    /** The latest changes applied, so that one which is sent again is skipped. */
    changeIds: json().$type<string[]>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id, table.entity] }),
    index('records_by_revision').on(table.userId, table.revision),
  ],
);
