import type { EntityName } from '@foredue/core/records/entities';
import type { StampedRecord } from '@foredue/core/sync/merge';
import type { Queryable } from '../database';
import type { Account } from './accounts';

/** Queued with `{userId}`, under the job key `submissionsChanged:<userId>`. */
export const SUBMISSIONS_CHANGED_TASK = 'submissionsChanged';

export interface Write {
  /** The account as it was when the records were read. */
  account: Account;
  records: (StampedRecord & { entity: EntityName })[];
  createdCount: number;
  changeIds: string[];
}

// Skipping locked accounts means that one account never holds up the others, or deadlocks.
const WRITE_RECORDS = `
  with free as (
    select id from users where id = any($1) for no key update skip locked
  ), advanced as (
    update users set
      revision = users.revision + head.written,
      record_count = record_count + head.created
    from json_to_recordset($2) as head(
      batch int, id uuid, revision bigint, written int, created int, "hasSubmissions" boolean)
    where users.id = any(array(select id from free))
      and users.id = head.id and users.revision = head.revision
    returning batch, users.id as user_id, submissions_watched and "hasSubmissions" as notifies
  ), stored as (
    insert into records (user_id, id, entity, revision, deleted, record, stamps)
    select user_id, id, entity, revision, deleted, record, stamps
    from json_to_recordset($3) as merged(
      batch int, id uuid, entity text, revision bigint, deleted boolean, record json, stamps json)
    join advanced using (batch)
    on conflict (user_id, id, entity) do update set
      (revision, deleted, record, stamps) =
      (excluded.revision, excluded.deleted, excluded.record, excluded.stamps)
  ), remembered as (
    insert into applied_changes (user_id, change_id)
    select user_id, id from json_to_recordset($4) as applied(batch int, id text)
    join advanced using (batch)
  )
  select batch, case when notifies then (graphile_worker.add_job(
    '${SUBMISSIONS_CHANGED_TASK}', json_build_object('userId', user_id),
    job_key => '${SUBMISSIONS_CHANGED_TASK}:' || user_id)).id end as job
  from advanced`;

/**
 * Stores each write whole, in one statement, on condition that its account's revision has not
 * moved and nobody else holds the account. Says of each whether it was stored.
 */
export async function writeRecords(db: Queryable, writes: readonly Write[]): Promise<boolean[]> {
  const heads = writes.map(({ account, records, createdCount }, batch) => ({
    batch,
    id: account.id,
    revision: account.revision,
    written: records.length,
    created: createdCount,
    hasSubmissions: records.some(({ entity }) => entity === 'submission'),
  }));
  const merged = writes.flatMap(({ account, records }, batch) =>
    records.map(({ entity, record, stamps }, index) => {
      const revision = account.revision + index + 1;
      return { batch, id: record.id, entity, revision, deleted: record.deleted, record, stamps };
    }),
  );
  const applied = writes.flatMap(({ changeIds }, batch) => changeIds.map((id) => ({ batch, id })));

  const { rows } = await db.$client.query<{ batch: number }>({
    name: 'write_records',
    text: WRITE_RECORDS,
    values: [
      heads.map(({ id }) => id),
      ...[heads, merged, applied].map((set) => JSON.stringify(set)),
    ],
  });
  const stored = new Set(rows.map(({ batch }) => batch));
  return heads.map(({ batch }) => stored.has(batch));
}
