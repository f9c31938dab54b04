import type { Edit } from '@foredue/core/sync/edit';
import type { Change } from '@foredue/core/sync/protocol';
import { toInstant } from '@foredue/core/time/instant';

/** One of the server's own edits, as a change to merge. */
export function asChange({ entity, id, fields, stamp }: Edit, now: number): Change {
  const payload = { ...fields, updatedAt: stamp ?? toInstant(now) };
  return { entity, entityId: id, op: 'upsert', payload };
}
