import { ValidationError } from 'yup';
import { isObject } from '../json/shape';
import { entities, ENTITY_NAMES, mapEntities, type EntityName } from '../records/entities';
import type { Field } from '../records/entity';
import { choice, flag, instant, requiredText, uuid } from '../records/fields';
import { quickCheck } from '../records/rule';
import type { Change, Operation, Payload } from './protocol';

/** Names the field that is wrong, as in "title: Title is required". */
export class InvalidField extends Error {
  constructor(field: string, problem: string) {
    super(`${field}: ${problem}`);
  }
}

function readerOf<Value>(field: string, schema: Field<Value>): (value: unknown) => Value {
  const isValid = quickCheck(schema);
  const ignoresCase = schema.meta()?.ignoresCase === true;
  return (value) => {
    try {
      const valid = isValid(value)
        ? value
        : schema.validateSync(value, { strict: true, disableStackTrace: true });
      return ignoresCase && typeof valid === 'string' ? (valid.toLowerCase() as Value) : valid;
    } catch (error) {
      // yup tests an object before its members, so a test can trip over a member of the wrong type.
      throw new InvalidField(
        field,
        error instanceof ValidationError ? error.message : 'has the wrong type',
      );
    }
  };
}

const read = {
  id: readerOf('id', requiredText('Change id', 100)),
  entity: readerOf<EntityName>('entity', choice('Entity', ENTITY_NAMES).defined()),
  entityId: readerOf('entityId', uuid('Record id').defined()),
  op: readerOf<Operation>('op', choice('Operation', ['upsert', 'delete']).defined()),
  updatedAt: readerOf('updatedAt', instant('Time updated').defined()),
};

const writableFields = mapEntities((name) => {
  const { fields, serverOnly = [] } = entities[name];
  return Object.entries<Field>({
    ...fields,
    createdAt: instant('Time created'),
    deleted: flag('Deleted'),
  })
    .filter(([field]) => !serverOnly.includes(field))
    .map(([field, schema]) => ({ field, readValue: readerOf(field, schema) }));
});

function readObject(field: string, value: unknown): Record<string, unknown> {
  if (!isObject(value)) throw new InvalidField(field, 'must be an object');
  return value;
}

/** Checks values from outside, and keeps only those that a device may write. */
export function readPayload(entity: EntityName, input: unknown): Payload {
  const values = readObject('payload', input);
  const payload: Payload = { updatedAt: read.updatedAt(values.updatedAt) };
  for (const { field, readValue } of writableFields[entity]) {
    if (values[field] !== undefined) payload[field] = readValue(values[field]);
  }
  return payload;
}

export function readChange(input: unknown): Change & { id: string } {
  const change = readObject('change', input);
  const entity = read.entity(change.entity);
  return {
    id: read.id(change.id),
    entity,
    entityId: entities[entity].onlyId ?? read.entityId(change.entityId),
    op: read.op(change.op),
    payload: readPayload(entity, change.payload),
  };
}
