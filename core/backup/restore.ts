import isEqual from 'fast-deep-equal';
import { stopTimer } from '../focus/timer';
import type { EntityName, HeldRecords, RecordOf } from '../records/entities';
import type { SyncedRecord } from '../records/entity';
import type { Edit } from '../sync/edit';
import { isUnset } from '../sync/isUnset';
import { toInstant } from '../time/instant';
import { BACKED_UP_ENTITIES, ownFields, type Backup } from './format';

type Values = SyncedRecord & Record<string, unknown>;

/** What restoring would write. It never deletes, and never undoes a later edit. */
export interface Restore {
  added: Edit[];
  updated: Edit[];
  /** Brings back what was deleted since. Only the student knows if that was meant, so they choose. */
  revived: Edit[];
}

function pick(record: Values, fields: readonly string[]): Record<string, unknown> {
  return Object.fromEntries(fields.map((field) => [field, record[field]]));
}

/** A timer can't go on from a file, so it ends where the backup was made, with its minutes counted. */
function atRest(record: RecordOf<EntityName>, savedAt: number): Values {
  return { ...record, ...('runStartedAt' in record && stopTimer(record, savedAt)[0]?.fields) };
}

function fieldsToTake(entity: EntityName, saved: Values, held: Values, isNewer: boolean): string[] {
  // Settings and imports get the same id wherever they are made. A fresh import is newer than the
  // backup's, yet its empty notes are not an edit of the saved ones.
  const isRemade = Date.parse(saved.createdAt) !== Date.parse(held.createdAt);
  return ownFields(entity).filter((field) => {
    // An empty field may just mean that the backup's device had not heard of a tick or a note.
    if (isEqual(saved[field], held[field]) || isUnset(entity, saved, field)) return false;
    return isNewer || (isRemade && isUnset(entity, held, field));
  });
}

function restoreRecord(
  entity: EntityName,
  saved: Values,
  held: Values | undefined,
  now: number,
): [keyof Restore, Pick<Edit, 'fields' | 'stamp'>] | null {
  // With the backup's own stamp, an edit that this device has yet to hear of still wins.
  const savedStamp = Math.max(0, Math.min(Date.parse(saved.updatedAt), now));
  if (!held) {
    const fields = pick(saved, [...ownFields(entity), 'createdAt', 'deleted']);
    return ['added', { fields, stamp: toInstant(savedStamp) }];
  }
  if (saved.deleted) return null;

  const heldStamp = Date.parse(held.updatedAt);
  const taken = fieldsToTake(entity, saved, held, savedStamp > heldStamp);
  const fields = pick(saved, taken);
  if (held.deleted) {
    return held.withdrawn ? null : ['revived', { fields: { ...fields, deleted: false } }];
  }
  const stamp = toInstant(Math.max(savedStamp, heldStamp));
  return taken.length > 0 ? ['updated', { fields, stamp }] : null;
}

export function planRestore(backup: Backup, records: HeldRecords, now: number): Restore {
  const restore: Restore = { added: [], updated: [], revived: [] };
  const savedAt = Date.parse(backup.savedAt);
  for (const entity of BACKED_UP_ENTITIES) {
    for (const saved of backup.records[entity] ?? []) {
      const held = records[entity].get(saved.id);
      const outcome = restoreRecord(entity, atRest(saved, savedAt), held && { ...held }, now);
      if (outcome) restore[outcome[0]].push({ entity, id: saved.id, ...outcome[1] } as Edit);
    }
  }
  return restore;
}
