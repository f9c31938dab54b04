import isEqual from 'fast-deep-equal';
import { withDefaults } from '../records/defaults';
import type { EntityName } from '../records/entities';
import { groupOf } from './merge';

type Values = Record<string, unknown>;

/** Whether a field, and those that travel with it, still have their defaults. */
export function isUnset(entity: EntityName, record: Values, field: string): boolean {
  const blank: Values = { ...withDefaults(entity, '') };
  const optional = groupOf(entity, field).filter((name) => blank[name] !== undefined);
  return optional.length > 0 && optional.every((name) => isEqual(record[name], blank[name]));
}
