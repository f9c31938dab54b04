import { randomUUID } from 'node:crypto';
import { changeFor } from '@foredue/core/sync/edit';
import { overlay } from '@foredue/core/sync/merge';
import { MAX_CHANGES_PER_PUSH } from '@foredue/core/sync/protocol';

/** Puts edits into an account, as another of its devices would. */
export async function pushEdits(account, edits, now = Date.now()) {
  const records = new Map();
  const changes = edits.flatMap((edit) => {
    const change = changeFor(edit, records.get(edit.id), now);
    if (!change) return [];
    records.set(edit.id, overlay(records.get(edit.id), change));
    return { ...change, id: randomUUID() };
  });
  while (changes.length > 0) {
    const { data } = await account.push(changes.splice(0, MAX_CHANGES_PER_PUSH));
    if (data.rejected?.length !== 0) throw new Error(JSON.stringify(data));
  }
}
