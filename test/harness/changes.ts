import { randomUUID } from 'node:crypto';

/** A change as a device queues it, stamped now unless the fields hold an `updatedAt`. */
export function aChange(entity, entityId, fields = {}, op = 'upsert') {
  const now = new Date().toISOString();
  return {
    id: randomUUID(),
    entity,
    entityId,
    op,
    payload: { updatedAt: now, ...fields },
    createdAt: now,
  };
}

export const newSubmission = (fields = {}) =>
  aChange('submission', randomUUID(), {
    title: 'Essay draft',
    status: 'open',
    source: 'manual',
    ...fields,
  });

export const editOf = ({ entity, entityId }, fields) => aChange(entity, entityId, fields);

export const deletionOf = ({ entity, entityId }, fields = {}) =>
  aChange(entity, entityId, fields, 'delete');
