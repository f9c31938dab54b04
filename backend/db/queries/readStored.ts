import type { Change } from '@foredue/core/sync/protocol';
import { columnsOf, rowsFrom } from '../bulkRows';
import type { Queryable } from '../database';
import type { records } from '../schema/records';

export interface Batch {
  userId: string;
  /** A device's changes have ids. The server's own have none. */
  changes: readonly (Change & { id?: string })[];
}

export type StoredRecord = Pick<
  typeof records.$inferSelect,
  'entity' | 'record' | 'stamps' | 'changeIds'
>;

// The `limit` makes the subquery an index look-up, however stale the table's statistics are.
const READ_STORED = `
  select batch, entity, record, stamps, change_ids as "changeIds"
  from (
    select distinct * from ${rowsFrom(1, ['int', 'uuid', 'uuid', 'text'])} as changes (batch, user_id, id, entity)
  ) as wanted, lateral (
    select record, stamps, change_ids from records
    where (user_id, id, entity) = (wanted.user_id, wanted.id, wanted.entity) limit 1
  ) as stored`;

/** For each batch, those of the records that it changes which exist already. */
export async function readStored(
  db: Queryable,
  batches: readonly Batch[],
): Promise<StoredRecord[][]> {
  const wanted = batches.flatMap(({ userId, changes }, batch) =>
    changes.map(({ entity, entityId }) => [batch, userId, entityId, entity]),
  );
  const { rows } = await db.$client.query<StoredRecord & { batch: number }>({
    name: 'read_stored',
    text: READ_STORED,
    values: columnsOf(wanted, 4),
  });
  return batches.map((_, batch) => rows.filter((row) => row.batch === batch));
}
