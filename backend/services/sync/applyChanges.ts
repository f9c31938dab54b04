import type { Context } from '../../context';
import { inTransaction, type Queryable } from '../../db/database';
import { lockAccount, type Account } from '../../db/queries/accounts';
import { readStored, type Batch } from '../../db/queries/readStored';
import { writeRecords } from '../../db/queries/writeRecords';
import { accountDeleted } from '../refusal';
import { ruleOn, type Outcome } from './ruling';

type Changes = Batch['changes'];

/**
 * Merges changes into an account's records under its lock. A change without an id is skipped when
 * it alters no value. A `plan` that is a function runs under the lock, so what it reads stays true.
 * `alongside` commits or fails together with the changes.
 */
export function applyChanges(
  { db, now }: Context,
  userId: string,
  plan: Changes | ((tx: Queryable, account: Account) => Promise<Changes>),
  alongside?: (tx: Queryable) => Promise<unknown>,
): Promise<Outcome[]> {
  return inTransaction(db, async (tx) => {
    const account = await lockAccount(tx, userId);
    if (!account) throw accountDeleted();

    const changes = typeof plan === 'function' ? await plan(tx, account) : plan;
    const [stored] = await readStored(tx, [{ userId, changes }]);
    const ruling = ruleOn(account, changes, stored!, now());
    if (ruling.records.length > 0) await writeRecords(tx, [ruling]);
    await alongside?.(tx);
    return ruling.outcomes;
  });
}
