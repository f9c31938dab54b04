import type { FastifySchemaCompiler } from 'fastify';
import { ValidationError, type AnyObjectSchema, type Schema } from 'yup';
import { isDeeperThan, isObject } from '@foredue/core/json/shape';
import { invalidRequest } from '../services/refusal';

/** A timetable's periods, at six levels, are the deepest thing that the app sends. */
const MAX_DEPTH = 16;

/** yup would cast a list to a number, and throws at some objects where it expects text. */
function knownFields({ fields }: AnyObjectSchema, input: Record<string, unknown>): object {
  const known = Object.entries(fields as Record<string, Schema>).map(([field, { type }]) => {
    const value = input[field];
    if (value instanceof Object && type !== 'array' && type !== 'object') {
      throw invalidRequest(field, 'has the wrong type');
    }
    return [field, value] as const;
  });
  return Object.fromEntries(known);
}

function validate(schema: AnyObjectSchema, part: string, input: unknown): unknown {
  if (!isObject(input)) throw invalidRequest(part, 'must be a JSON object');
  if (isDeeperThan(MAX_DEPTH, input)) {
    throw invalidRequest(part, `must not be nested more than ${MAX_DEPTH} levels deep`);
  }
  try {
    return schema.validateSync(knownFields(schema, input), { disableStackTrace: true });
  } catch (error) {
    throw ValidationError.isError(error)
      ? invalidRequest(error.path || part, error.message)
      : error;
  }
}

export const compileValidator: FastifySchemaCompiler<AnyObjectSchema> =
  ({ schema, httpPart = 'body' }) =>
  (input: unknown) => {
    try {
      return { value: validate(schema, httpPart, input) };
    } catch (error) {
      return { error: error as Error };
    }
  };
