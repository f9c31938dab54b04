import { TIME_ZERO } from '../time/instant';
import { entities, mapEntities, type EntityName, type RecordOf } from './entities';

const defaults = mapEntities((entity): Record<string, unknown> =>
  Object.fromEntries(
    Object.entries(entities[entity].fields).map(([name, field]) => [name, field.getDefault()]),
  ),
);

const requiredFields = mapEntities((entity) =>
  Object.keys(defaults[entity]).filter((name) => defaults[entity][name] === undefined),
);

/** The fields that these values still lack to make a record. */
export function missingFields(entity: EntityName, values: object): string[] {
  return requiredFields[entity].filter((name) => !(name in values));
}

/** A record of these values, with the defaults in place of what they leave out. */
export function withDefaults<E extends EntityName>(
  entity: E,
  id: string,
  values: object = {},
): RecordOf<E> {
  return {
    id,
    createdAt: TIME_ZERO,
    updatedAt: TIME_ZERO,
    deleted: false,
    ...defaults[entity],
    ...values,
  } as RecordOf<E>;
}
