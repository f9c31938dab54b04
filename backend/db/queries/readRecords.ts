import { and, eq, gt } from 'drizzle-orm';
import type { EntityName, RecordOf } from '@foredue/core/records/entities';
import type { Queryable } from '../database';
import { records } from '../schema/records';

/** A user's records of one kind, deleted ones included, written after a given revision. */
export async function readRecords<E extends EntityName>(
  db: Queryable,
  userId: string,
  entity: E,
  since = 0,
): Promise<RecordOf<E>[]> {
  const rows = await db
    .select({ record: records.record })
    .from(records)
    .where(and(eq(records.userId, userId), eq(records.entity, entity), gt(records.revision, since)))
    .orderBy(records.revision);
  return rows.map(({ record }) => record as RecordOf<E>);
}

export async function readRecord<E extends EntityName>(
  db: Queryable,
  userId: string,
  entity: E,
  id: string,
): Promise<RecordOf<E> | undefined> {
  const [row] = await db
    .select({ record: records.record })
    .from(records)
    .where(and(eq(records.userId, userId), eq(records.id, id), eq(records.entity, entity)));
  return row?.record as RecordOf<E> | undefined;
}
