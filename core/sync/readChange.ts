import { ValidationError } from 'yup';
import { entities, ENTITY_NAMES, mapEntities, type EntityName } from '../records/entities';
import type { Field } from '../records/entity';
import { choice, flag, instant, requiredText, uuid } from '../records/fields';
import type { Change, Payload } from './protocol';

/** Names the field that is wrong, as in "title: Title is required". */
export class InvalidField extends Error {
  constructor(field: string, problem: string) {
    super(`${field}: ${problem}`);
  }
}

const envelope = {
  id: requiredText('Change id', 100),
  entity: choice('Entity', ENTITY_NAMES).defined(),
  entityId: uuid('Record id').defined(),
  op: choice('Operation', ['upsert', 'delete']).defined(),
  updatedAt: instant('Time updated').defined(),
};

const writableFields = mapEntities((name) => {
  const { fields, serverOnly = [] } = entities[name];
  return Object.entries<Field>({
    ...fields,
    createdAt: instant('Time created'),
    deleted: flag('Deleted'),
  }).filter(([field]) => !serverOnly.includes(field));
});

function read<Value>(field: string, schema: Field<Value>, value: unknown): Value {
  try {
    return schema.validateSync(value, { strict: true, disableStackTrace: true });
  } catch (error) {
    throw error instanceof ValidationError ? new InvalidField(field, error.message) : error;
  }
}

function readObject(field: string, value: unknown): Record<string, unknown> {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) {
    throw new InvalidField(field, 'must be an object');
  }
  return value as Record<string, unknown>;
}

/** Checks values from outside, and keeps only those that a device may write. */
export function readPayload(entity: EntityName, input: unknown): Payload {
  const values = readObject('payload', input);
  const payload: Payload = { updatedAt: read('updatedAt', envelope.updatedAt, values.updatedAt) };
  for (const [field, schema] of writableFields[entity]) {
    if (values[field] !== undefined) payload[field] = read(field, schema, values[field]);
  }
  return payload;
}

export function readChange(input: unknown): Change & { id: string } {
  const change = readObject('change', input);
  const entity = read('entity', envelope.entity, change.entity);
  return {
    id: read('id', envelope.id, change.id),
    entity,
    entityId: read('entityId', envelope.entityId, change.entityId).toLowerCase(),
    op: read('op', envelope.op, change.op),
    payload: readPayload(entity, change.payload),
  };
}
