import {
  MAX_CHANGES_PER_PUSH,
  type PendingChange,
  type PushRequest,
  type PushResponse,
  type Rejection,
} from '@foredue/core/sync/protocol';
import { entriesFor, entriesIn, putEntries, type QueueEntry } from '../database/changeQueue';
import { keyOf, readRows, shownOf } from '../database/recordRows';
import type { Sql } from '../database/sql';
import type { SyncRun } from './syncRun';

const isWholeRecord = (change: PendingChange): boolean => 'id' in change.payload;

/** Queues changes again under new ids, with the values that their records have now. */
async function requeue(
  sql: Sql,
  { owner, newId }: SyncRun,
  entries: QueueEntry[],
  fields: 'all' | 'same',
): Promise<void> {
  if (entries.length === 0) return;
  const rows = await readRows(
    sql,
    owner,
    entries.map(({ change }) => change),
  );
  const renewed = entries.map(({ position, change }): QueueEntry => {
    const values = Object.entries<unknown>({ ...shownOf(rows.get(keyOf(change))) }).filter(
      // Only a change that set `deleted` carries it, or it would act as an undo.
      ([field]) => field in change.payload || (fields === 'all' && field !== 'deleted'),
    );
    const payload = { ...Object.fromEntries(values), updatedAt: change.payload.updatedAt };
    return { position, change: { ...change, id: newId(), payload }, state: 'queued' };
  });
  await putEntries(sql, owner, renewed);
}

async function recordAnswer(
  sql: Sql,
  run: SyncRun,
  sent: QueueEntry[],
  rejected: Rejection[],
): Promise<void> {
  const rejections = new Map(rejected.map((rejection) => [rejection.id, rejection]));
  const answered = sent.map((entry): QueueEntry => {
    const problem = rejections.get(entry.change.id)?.message;
    return { ...entry, problem, state: problem === undefined ? 'acknowledged' : 'rejected' };
  });

  // A later edit that the server accepts may have mended what it refused before.
  const accepted = answered.filter(({ state }) => state === 'acknowledged');
  const earlier = await entriesFor(
    sql,
    run.owner,
    accepted.map(({ change }) => change),
  );
  const refusedBefore = earlier.filter(({ state }) => state === 'rejected');

  const unknownToServer = sent.filter(
    ({ change }) => rejections.get(change.id)?.code === 'unknown_record' && !isWholeRecord(change),
  );

  await putEntries(sql, run.owner, answered);
  await requeue(sql, run, refusedBefore, 'same');
  await requeue(sql, run, unknownToServer, 'all');
}

/** Sends the queue in order. A batch whose answer is lost goes again under the same ids. */
export async function push(run: SyncRun): Promise<void> {
  const { database, owner, api, timeZone } = run;
  for (;;) {
    const batch = await database.read((sql) =>
      entriesIn(sql, owner, 'queued', MAX_CHANGES_PER_PUSH),
    );
    if (batch.length === 0) return;
    const data: PushRequest = { changes: batch.map(({ change }) => change), timeZone };
    const { rejected } = await api<PushResponse>({ method: 'POST', url: '/sync', data });
    await database.write((sql) => recordAnswer(sql, run, batch, rejected));
  }
}

/** Gives every rejected change another try, as when the student has made room in the account. */
export function requeueRejected(run: SyncRun): Promise<void> {
  return run.database.write(async (sql) =>
    requeue(sql, run, await entriesIn(sql, run.owner, 'rejected'), 'same'),
  );
}
