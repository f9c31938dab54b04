import isEqual from 'fast-deep-equal';
import { merge, type StampedRecord } from '@foredue/core/sync/merge';
import { MAX_CHANGES_PER_PUSH, MAX_RECORDS_PER_ACCOUNT } from '@foredue/core/sync/protocol';
import type { Account } from '../../db/queries/accounts';
import type { Batch, StoredRecord } from '../../db/queries/readStored';
import type { Write } from '../../db/queries/writeRecords';

export type Outcome = 'created' | 'updated' | 'skipped' | 'unknown_record' | 'too_many_records';

export interface Ruling extends Write {
  /** One for each change, in their order. */
  outcomes: Outcome[];
}

/** A whole batch for one record is still recognised after as many changes from other devices. */
const REMEMBERED_CHANGES = 2 * MAX_CHANGES_PER_PUSH;

function hasSameValues({ record }: StampedRecord, other: StampedRecord): boolean {
  return isEqual({ ...record, updatedAt: other.record.updatedAt }, other.record);
}

/** Merges a batch into what is stored, and gives the write that would make it so. */
export function ruleOn(
  account: Account,
  changes: Batch['changes'],
  stored: StoredRecord[],
  now: number,
): Ruling {
  const before = new Map(stored.map((one) => [one.entity + one.record.id, one]));
  const written = new Map<string, StoredRecord>();
  let createdCount = 0;

  const outcomes = changes.map((change): Outcome => {
    const { id, entity, entityId } = change;
    const key = entity + entityId;
    const current = written.get(key) ?? before.get(key);
    const applied = current?.changeIds ?? [];
    if (id && applied.includes(id)) return 'skipped';

    const merged = merge(current, change, now);
    if (!merged) return 'unknown_record';
    if (!current && account.recordCount + createdCount >= MAX_RECORDS_PER_ACCOUNT) {
      return 'too_many_records';
    }
    // A device's change is written even when it lost, so that the device pulls the winner.
    if (!id && current && hasSameValues(current, merged)) return 'skipped';

    const changeIds = id ? [...applied, id].slice(-REMEMBERED_CHANGES) : applied;
    written.set(key, { entity, changeIds, record: merged.record, stamps: merged.stamps });
    if (current) return 'updated';
    createdCount += 1;
    return 'created';
  });

  return { account, records: [...written.values()], createdCount, outcomes };
}
