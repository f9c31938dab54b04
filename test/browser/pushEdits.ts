import { randomUUID } from 'node:crypto';
import { MAX_CHANGES_PER_PUSH } from '@foredue/core/sync/protocol';
import { applyEdits, holding } from '../fixtures/heldRecords';

/** Puts edits into an account, as another of its devices would. */
export async function pushEdits(account, edits, now = Date.now()) {
  const changes = applyEdits(holding(), edits, now).map((change) => ({
    ...change,
    id: randomUUID(),
  }));
  while (changes.length > 0) {
    const { data } = await account.push(changes.splice(0, MAX_CHANGES_PER_PUSH));
    if (data.rejected?.length !== 0) throw new Error(JSON.stringify(data));
  }
}
