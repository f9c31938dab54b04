import isEqual from 'fast-deep-equal';
import { withDefaults } from '../records/defaults';
import type { AnyRecord, EntityName, Patch } from '../records/entities';
import { toInstant, type Instant } from '../time/instant';
import { groupOf } from './merge';
import type { Change } from './protocol';

/**
 * What a rule or a screen asks the device's store to write. An unknown id creates the record,
 * `deleted: true` deletes it, and `deleted: false` brings it back.
 */
export type Edit<E extends EntityName = EntityName> = {
  [Name in EntityName]: {
    entity: Name;
    id: string;
    fields: Patch<Name>;
    /** For writes that the student is not making now: `TIME_ZERO` if generated, or a backup's. */
    stamp?: Instant;
  };
}[E];

type Values = Record<string, unknown>;

export function deletion(entity: EntityName, id: string): Edit {
  return { entity, id, fields: { deleted: true } };
}

function changedValues({ entity, id, fields }: Edit, current: AnyRecord | undefined): Values {
  const before: Values = { ...(current ?? withDefaults(entity, id)) };
  const changed = Object.entries<unknown>(fields).filter(
    ([field, value]) => value !== undefined && !isEqual(value, before[field]),
  );
  const after = { ...before, ...Object.fromEntries(changed) };
  const travelling = changed.flatMap(([field]) => groupOf(entity, field));
  return Object.fromEntries(travelling.map((field) => [field, after[field]]));
}

/** The change that carries an edit, or null when it changes nothing or the record outranks it. */
export function changeFor(edit: Edit, current: AnyRecord | undefined, now: number): Change | null {
  const lastUpdate = current ? Date.parse(current.updatedAt) : 0;
  if (edit.stamp !== undefined && Date.parse(edit.stamp) < lastUpdate) return null;

  const values = changedValues(edit, current);
  if (Object.keys(values).length === 0) return null;

  // Later than the record, so that a slow clock cannot lose to the value that it replaces.
  const updatedAt = edit.stamp ?? toInstant(Math.max(now, lastUpdate + 1));
  return {
    entity: edit.entity,
    entityId: edit.id,
    op: values.deleted === true ? 'delete' : 'upsert',
    payload: { ...(!current && { createdAt: toInstant(now) }), ...values, updatedAt },
  };
}
