import { MAX_RECORDS_PER_PULL } from '@foredue/core/sync/protocol';
import type { Context } from '../../context';
import type { Account } from '../../db/queries/accounts';
import { readPage } from '../../db/queries/readRecords';

/** A `PullResponse` as JSON. Most pulls find nothing new, and need no query of their own. */
export async function pull({ db }: Context, account: Account, since: number): Promise<string> {
  // A cursor from the future means that the database was restored, so the device starts again.
  const from = since > account.revision ? 0 : since;
  const { changes, cursor } =
    from === account.revision
      ? { changes: '', cursor: from }
      : await readPage(db, account.id, from, MAX_RECORDS_PER_PULL);
  return `{"changes":[${changes}],"cursor":${cursor},"hasMore":${cursor < account.revision}}`;
}
