import { missingFields, withDefaults } from '../records/defaults';
import { entities, type AnyRecord, type EntityName } from '../records/entities';
import { toInstant } from '../time/instant';
import type { Change } from './protocol';

/** A record as the server keeps it, with the time at which each field was last set. */
export interface StampedRecord {
  record: AnyRecord;
  /** Epoch milliseconds by field; fields that belong together share the first one's entry. */
  stamps: Record<string, number>;
}

/** A field, with the fields that always travel with it. */
export function groupOf(entity: EntityName, field: string): readonly string[] {
  return entities[entity].together?.find((group) => group.includes(field)) ?? [field];
}

function valuesOf({ op, payload }: Change): Record<string, unknown> {
  return op === 'delete' ? { ...payload, deleted: true } : payload;
}

/**
 * The record with a change laid on top, whatever their stamps: what a device shows until the
 * server has ruled. Null when there is no record and the change is too partial to make one.
 */
export function overlay(record: AnyRecord | undefined, change: Change): AnyRecord | null {
  const values = valuesOf(change);
  const stamp = change.payload.updatedAt;
  if (record) {
    const updatedAt = Date.parse(stamp) > Date.parse(record.updatedAt) ? stamp : record.updatedAt;
    return { ...record, ...values, createdAt: record.createdAt, updatedAt };
  }
  if (missingFields(change.entity, values).length > 0) return null;
  return withDefaults(change.entity, change.entityId, { createdAt: stamp, ...values });
}

/**
 * The server's ruling: field by field, the last stamp wins and a tie goes to the later arrival.
 * Stamps are capped at `now`, so a fast clock cannot lock a field. Null as for `overlay`.
 */
export function merge(
  current: StampedRecord | undefined,
  change: Change,
  now: number,
): StampedRecord | null {
  const stamp = Math.max(0, Math.min(Date.parse(change.payload.updatedAt), now));
  const stamps = { ...current?.stamps };
  const winners: Record<string, unknown> = {};

  for (const [field, value] of Object.entries(valuesOf(change))) {
    const [stampKey = field] = groupOf(change.entity, field);
    if (stamp < (stamps[stampKey] ?? 0)) continue;
    winners[field] = value;
    if (field !== 'updatedAt' && field !== 'createdAt') stamps[stampKey] = stamp;
  }

  const payload = { ...winners, updatedAt: toInstant(stamp) };
  const record = overlay(current?.record, { ...change, op: 'upsert', payload });
  return record && { record, stamps };
}
