import type { StampedRecord } from '@foredue/core/sync/merge';
import type { Change } from '@foredue/core/sync/protocol';
import { columnsOf, rowsFrom } from '../bulkRows';
import type { Queryable } from '../database';

export interface Batch {
  userId: string;
  /** A device's changes have ids. The server's own have none. */
  changes: readonly (Change & { id?: string })[];
}

/** What is already stored that bears on one change. */
export interface Prior {
  stored?: StampedRecord;
  isApplied: boolean;
}

type PriorRow = { batch: number; position: number; isApplied: boolean } & (
  StampedRecord | { record: null }
);

// Each `limit` makes its subquery an index look-up, however stale the table's statistics are.
const READ_PRIORS = `
  select batch, position, record, stamps, applied.change_id is not null as "isApplied"
  from ${rowsFrom(1, ['int', 'int', 'uuid', 'uuid', 'text', 'text'])}
    as wanted (batch, position, user_id, id, entity, change_id)
  left join lateral (
    select record, stamps from records
    where (user_id, id, entity) = (wanted.user_id, wanted.id, wanted.entity) limit 1
  ) as stored on true
  left join lateral (
    select change_id from applied_changes
    where (user_id, change_id) = (wanted.user_id, wanted.change_id) limit 1
  ) as applied on true
  where record is not null or applied.change_id is not null`;

/** For each batch, the priors by the position of their change. A wholly new change has none. */
export async function readPriors(
  db: Queryable,
  batches: readonly Batch[],
): Promise<Map<number, Prior>[]> {
  const wanted = batches.flatMap(({ userId, changes }, batch) =>
    changes.map(({ id = '', entity, entityId }, position) => [
      batch,
      position,
      userId,
      entityId,
      entity,
      encodeURI(id),
    ]),
  );
  const { rows } = await db.$client.query<PriorRow>({
    name: 'read_priors',
    text: READ_PRIORS,
    values: columnsOf(wanted, 6),
  });

  const priors = batches.map(() => new Map<number, Prior>());
  for (const row of rows) {
    const stored = row.record ? { record: row.record, stamps: row.stamps } : undefined;
    priors[row.batch]?.set(row.position, { stored, isApplied: row.isApplied });
  }
  return priors;
}
