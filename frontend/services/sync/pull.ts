import { entities } from '@foredue/core/records/entities';
import { isUnset } from '@foredue/core/sync/isUnset';
import type { PullResponse } from '@foredue/core/sync/protocol';
import { TIME_ZERO, toInstant } from '@foredue/core/time/instant';
import { MINUTE } from '@foredue/core/time/units';
import {
  entriesFor,
  entriesIn,
  putEntries,
  removeEntries,
  type QueueEntry,
} from '../database/changeQueue';
import { layChangesOver } from '../database/layChanges';
import { keyOf, readRows, type ShownRecords } from '../database/recordRows';
import type { Sql } from '../database/sql';
import { readProgress, writeProgress } from '../database/syncProgress';
import type { SyncRun } from './syncRun';

function isTrialSetting({ change }: QueueEntry): boolean {
  return entities[change.entity].onlyId !== undefined && change.payload.updatedAt === TIME_ZERO;
}

/** An account's settings may be an earlier trial's. Both would be at time zero, and the later would win. */
function yieldingTo({ changes }: PullResponse, entry: QueueEntry): QueueEntry {
  const { entity, entityId, payload } = entry.change;
  const theirs = { ...changes.find((pulled) => pulled.entityId === entityId)?.payload };
  const free = Object.entries(payload).filter(([field]) => isUnset(entity, theirs, field));
  const rest = { ...Object.fromEntries(free), updatedAt: payload.updatedAt };
  return { ...entry, change: { ...entry.change, payload: rest } };
}

async function storePage(sql: Sql, owner: string, page: PullResponse): Promise<ShownRecords> {
  // Only a finished pull is sure to hold the server's ruling on every acknowledged change.
  const settled = page.hasMore ? [] : await entriesIn(sql, owner, 'acknowledged');
  if (page.changes.length + settled.length === 0) return {};

  const trialSettings = (await entriesFor(sql, owner, page.changes)).filter(isTrialSetting);
  await putEntries(
    sql,
    owner,
    trialSettings.map((entry) => yieldingTo(page, entry)),
  );
  await removeEntries(sql, settled);

  const rows = await readRows(
    sql,
    owner,
    settled.map(({ change }) => change),
  );
  for (const { entity, entityId, payload } of page.changes) {
    rows.set(keyOf({ entity, entityId }), { entity, entityId, confirmed: payload });
  }
  return layChangesOver(sql, owner, rows);
}

/** Fetches what is new. Each page is stored with its cursor, so an interrupted pull carries on. */
export async function pull({ database, owner, api, now, onRecords }: SyncRun): Promise<void> {
  for (let hasMore = true; hasMore;) {
    const before = await database.read((sql) => readProgress(sql, owner));
    const page = await api<PullResponse>({ url: '/sync', params: { since: before.cursor } });
    // Kept to the minute, so that an idle device does not write every few seconds.
    const syncedAt = page.hasMore
      ? before.syncedAt
      : toInstant(Math.floor(now() / MINUTE) * MINUTE);

    const records = await database.write(async (sql) => {
      if (page.cursor !== before.cursor || syncedAt !== before.syncedAt) {
        await writeProgress(sql, owner, { cursor: page.cursor, syncedAt });
      }
      return storePage(sql, owner, page);
    });
    onRecords(records);
    hasMore = page.hasMore;
  }
}
