import type { FastifySchemaCompiler } from 'fastify';
import { ValidationError, type AnyObjectSchema } from 'yup';
import { invalidRequest } from '../services/refusal';

/** A timetable's periods, at six levels, are the deepest thing that the app sends. */
const MAX_DEPTH = 16;

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function isDeeperThan(levels: number, value: unknown): boolean {
  if (!isObject(value)) return false;
  return levels === 0 || Object.values(value).some((inner) => isDeeperThan(levels - 1, inner));
}

function validate(schema: AnyObjectSchema, part: string, input: unknown): unknown {
  if (!isObject(input) || Array.isArray(input)) throw invalidRequest(part, 'must be a JSON object');
  if (isDeeperThan(MAX_DEPTH, input)) {
    throw invalidRequest(part, `must not be nested more than ${MAX_DEPTH} levels deep`);
  }
  const known = Object.keys(schema.fields).map((field) => [field, input[field]]);
  try {
    return schema.validateSync(Object.fromEntries(known), { disableStackTrace: true });
  } catch (error) {
    // yup throws a TypeError at objects that it cannot turn into text.
    if (!ValidationError.isError(error))
      throw invalidRequest(part, 'has a field of the wrong type');
    throw invalidRequest(error.path || part, error.message);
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
