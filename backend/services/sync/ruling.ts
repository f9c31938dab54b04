import isEqual from 'fast-deep-equal';
import { merge, type StampedRecord } from '@foredue/core/sync/merge';
import { MAX_RECORDS_PER_ACCOUNT } from '@foredue/core/sync/protocol';
import type { Account } from '../../db/queries/accounts';
import type { Batch, Prior } from '../../db/queries/readPriors';
import type { Write } from '../../db/queries/writeRecords';

export type Outcome = 'created' | 'updated' | 'skipped' | 'unknown_record' | 'too_many_records';

export interface Ruling extends Write {
  /** One for each change, in their order. */
  outcomes: Outcome[];
}

function hasSameValues({ record }: StampedRecord, other: StampedRecord): boolean {
  return isEqual({ ...record, updatedAt: other.record.updatedAt }, other.record);
}

/** Merges a batch into what is stored, and gives the write that would make it so. */
export function ruleOn(
  account: Account,
  changes: Batch['changes'],
  priors: Map<number, Prior>,
  now: number,
): Ruling {
  const written = new Map<string, Write['records'][number]>();
  const changeIds = new Set<string>();
  let createdCount = 0;

  const outcomes = changes.map((change, position): Outcome => {
    const { id, entity, entityId } = change;
    const prior = priors.get(position);
    if (id && (prior?.isApplied || changeIds.has(id))) return 'skipped';

    const key = entity + entityId;
    const current = written.get(key) ?? prior?.stored;
    const merged = merge(current, change, now);
    if (!merged) return 'unknown_record';
    if (!current && account.recordCount + createdCount >= MAX_RECORDS_PER_ACCOUNT) {
      return 'too_many_records';
    }

    // A device's change is written even when it lost, so that the device pulls the winner.
    if (id) changeIds.add(id);
    else if (current && hasSameValues(current, merged)) return 'skipped';

    written.set(key, { entity, ...merged });
    if (current) return 'updated';
    createdCount += 1;
    return 'created';
  });

  return {
    account,
    records: [...written.values()],
    changeIds: [...changeIds],
    createdCount,
    outcomes,
  };
}
