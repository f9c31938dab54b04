import { changeFor, type Edit } from '@foredue/core/sync/edit';
import { overlay } from '@foredue/core/sync/merge';
import { undoOf } from '@foredue/core/sync/undo';
import { toInstant } from '@foredue/core/time/instant';
import { putEntries, type QueueEntry } from './changeQueue';
import {
  keyOf,
  readRows,
  shownOf,
  writeRows,
  type RecordKey,
  type RecordRow,
  type ShownRecords,
} from './recordRows';
import type { Replica } from './replica';

export interface Written {
  records: ShownRecords;
  undo: Edit[];
}

const recordKey = ({ entity, id }: Edit): RecordKey => ({ entity, entityId: id });

/** Stores the edited records and queues their changes, in one transaction. */
export function writeEdits(
  { database, owner, now, newId }: Replica,
  edits: readonly Edit[],
): Promise<Written> {
  return database.write(async (sql) => {
    const rows = await readRows(sql, owner, edits.map(recordKey));
    const edited = new Set<RecordRow>();
    const entries: QueueEntry[] = [];
    const undo: Edit[] = [];

    for (const edit of edits) {
      const row = rows.get(keyOf(recordKey(edit)));
      const before = shownOf(row);
      const change = changeFor(edit, before, now());
      const after = change && overlay(before, change);
      if (!row || !change || !after) continue;

      row.edited = after;
      edited.add(row);
      entries.push({
        change: { ...change, id: newId(), createdAt: toInstant(now()) },
        state: 'queued',
      });
      undo.push(undoOf(change, before));
    }

    await putEntries(sql, owner, entries);
    return { records: await writeRows(sql, owner, edited), undo: undo.reverse() };
  });
}
