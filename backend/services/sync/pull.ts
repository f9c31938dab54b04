import { Readable } from 'node:stream';
import { MAX_RECORDS_PER_PULL } from '@foredue/core/sync/protocol';
import type { Context } from '../../context';
import type { Account } from '../../db/queries/accounts';
import { readSlice, type Slice } from '../../db/queries/readSlice';

const SLICES = 5;
const OPENING = '{"changes":[';

function closing({ cursor, hasMore }: Omit<Slice, 'changes'>): string {
  return `],"cursor":${cursor},"hasMore":${hasMore}}`;
}

/** One slice is compressed and sent while the next is read, and a slow phone ties up little. */
async function* inSlices(
  first: Slice,
  readAfter: (cursor: number) => Promise<Slice>,
): AsyncGenerator<string> {
  let slice = first;
  yield OPENING + slice.changes;
  for (let count = 1; slice.hasMore && count < SLICES; count++) {
    slice = await readAfter(slice.cursor);
    if (slice.changes) yield `,${slice.changes}`;
  }
  yield closing(slice);
}

/** A `PullResponse` as JSON. Most pulls find nothing new, and need no query of their own. */
export async function pull(
  { db }: Context,
  account: Account,
  since: number,
): Promise<string | Readable> {
  if (since === account.revision) return OPENING + closing({ cursor: since, hasMore: false });

  const readAfter = (cursor: number): Promise<Slice> =>
    readSlice(db, account.id, cursor, MAX_RECORDS_PER_PULL / SLICES);
  // A cursor from the future means that the database was restored, so the device starts again.
  const first = await readAfter(since > account.revision ? 0 : since);
  return first.hasMore
    ? Readable.from(inSlices(first, readAfter))
    : OPENING + first.changes + closing(first);
}
