import { and, eq, gt } from 'drizzle-orm';
import type { EntityName, RecordOf } from '@foredue/core/records/entities';
import type { StampedRecord } from '@foredue/core/sync/merge';
import type { Change } from '@foredue/core/sync/protocol';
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

const READ_PRIORS = `
  select * from (
    select batch, position,
      (select json_build_object('record', record, 'stamps', stamps) from records
        where (user_id, id, entity) = (wanted."userId", wanted."entityId", wanted.entity)) as stored,
      (select true from applied_changes
        where (user_id, change_id) = (wanted."userId", wanted."changeId")) as applied
    from json_to_recordset($1) as wanted(
      batch int, position int, "userId" uuid, entity text, "entityId" uuid, "changeId" text)
    offset 0
  ) as found
  where stored is not null or applied`;

interface PriorRow {
  batch: number;
  position: number;
  stored: StampedRecord | null;
  applied: true | null;
}

/** For each batch, the priors by the position of their change. A wholly new change has none. */
export async function readPriors(
  db: Queryable,
  batches: readonly Batch[],
): Promise<Map<number, Prior>[]> {
  const wanted = batches.flatMap(({ userId, changes }, batch) =>
    changes.map(({ id: changeId, entity, entityId }, position) => ({
      batch,
      position,
      userId,
      entity,
      entityId,
      changeId,
    })),
  );
  const { rows } = await db.$client.query<PriorRow>({
    name: 'read_priors',
    text: READ_PRIORS,
    values: [JSON.stringify(wanted)],
  });
  const priors = batches.map(() => new Map<number, Prior>());
  for (const { batch, position, stored, applied } of rows) {
    priors[batch]?.set(position, { stored: stored ?? undefined, isApplied: applied ?? false });
  }
  return priors;
}

// The page is put together as text, so that the server never parses what it only passes on.
const READ_PAGE = `
  select coalesce(max(revision), $2)::float8 as cursor, coalesce(string_agg(
    '{"entity":"' || entity || '","entityId":"' || id || '","op":"' ||
    case when deleted then 'delete' else 'upsert' end || '","payload":' || record::text || '}',
    ','), '') as changes
  from (
    select * from records where user_id = $1 and revision > $2 order by revision limit $3
  ) as page`;

interface Page {
  /** The JSON of each `PulledRecord`, joined by commas. */
  changes: string;
  cursor: number;
}

export async function readPage(
  db: Queryable,
  userId: string,
  since: number,
  size: number,
): Promise<Page> {
  const values = [userId, since, size];
  const { rows } = await db.$client.query<Page>({ name: 'read_page', text: READ_PAGE, values });
  return rows[0]!;
}
