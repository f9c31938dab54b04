import { columnsOf, rowsFrom } from '../bulkRows';
import type { Queryable } from '../database';
import type { Account } from './accounts';
import type { StoredRecord } from './readStored';

/** Queued with `{userId}`, under the job key `submissionsChanged:<userId>`. */
export const SUBMISSIONS_CHANGED_TASK = 'submissionsChanged';

export interface Write {
  /** The account as it was when the records were read. */
  account: Account;
  records: StoredRecord[];
  createdCount: number;
}

// Skipping locked accounts means that one account never holds up the others, or deadlocks.
const WRITE_RECORDS = `
  with head (batch, id, revision, written, created, has_submissions) as (
    select * from ${rowsFrom(1, ['int', 'uuid', 'bigint', 'int', 'int', 'boolean'])}
  ), free as (
    select id from users where id = any(array(select id from head)) for no key update skip locked
  ), advanced as (
    update users set revision = users.revision + written, record_count = record_count + created
    from head
    where users.id = any(array(select id from free))
      and users.id = head.id and users.revision = head.revision
    returning batch, users.id as user_id, submissions_watched and has_submissions as notifies
  ), stored as (
    insert into records (user_id, id, entity, revision, deleted, record, stamps, change_ids)
    select user_id, id, entity, revision, deleted, record, stamps, change_ids
    from ${rowsFrom(7, ['int', 'uuid', 'text', 'bigint', 'boolean', 'json', 'json', 'json'])}
      as merged (batch, id, entity, revision, deleted, record, stamps, change_ids)
    join advanced using (batch)
    on conflict (user_id, id, entity) do update set
      (revision, deleted, record, stamps, change_ids) =
      (excluded.revision, excluded.deleted, excluded.record, excluded.stamps, excluded.change_ids)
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
  const heads = writes.map(({ account, records, createdCount }, batch) => {
    const hasSubmissions = records.some(({ entity }) => entity === 'submission');
    return [batch, account.id, account.revision, records.length, createdCount, hasSubmissions];
  });
  const merged = writes.flatMap(({ account, records }, batch) =>
    records.map(({ entity, record, stamps, changeIds }, index) => [
      batch,
      record.id,
      entity,
      account.revision + index + 1,
      record.deleted,
      JSON.stringify(record),
      JSON.stringify(stamps),
      JSON.stringify(changeIds),
    ]),
  );

  const { rows } = await db.$client.query<{ batch: number }>({
    name: 'write_records',
    text: WRITE_RECORDS,
    values: [...columnsOf(heads, 6), ...columnsOf(merged, 8)],
  });
  return writes.map((_, batch) => rows.some((stored) => stored.batch === batch));
}
