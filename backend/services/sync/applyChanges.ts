import type { Context } from '../../context';
import { inTransaction, type Queryable } from '../../db/database';
import { lockAccount } from '../../db/queries/accounts';
import { readPriors, type Batch } from '../../db/queries/readRecords';
import { writeRecords } from '../../db/queries/writeRecords';
import { accountDeleted } from '../refusal';
import { ruleOn, type Outcome } from './ruling';

/**
 * Merges changes into an account's records under its lock. A change without an id is skipped when
 * it alters no value. `alongside` commits or fails together with the changes.
 */
export function applyChanges(
  { db, now }: Context,
  userId: string,
  changes: Batch['changes'],
  alongside?: (tx: Queryable) => Promise<unknown>,
): Promise<Outcome[]> {
  return inTransaction(db, async (tx) => {
    const account = await lockAccount(tx, userId);
    if (!account) throw accountDeleted();

    const [priors] = await readPriors(tx, [{ userId, changes }]);
    const ruling = ruleOn(account, changes, priors!, now());
    if (ruling.records.length > 0) await writeRecords(tx, [ruling]);
    await alongside?.(tx);
    return ruling.outcomes;
  });
}
