import type { TestConfig } from 'yup';
import type { Field } from './entity';

type Predicate<Value> = (value: Value) => boolean;

/** A yup test whose predicate `quickCheck` can also call directly. Absent values pass. */
export function rule<Value>(
  name: string,
  message: string,
  holds: Predicate<Value>,
  params: object = {},
): TestConfig<Value | undefined> {
  return {
    name,
    message,
    exclusive: true,
    params: { ...params, holds },
    test: (value) => value === undefined || value === null || holds(value),
  };
}

/**
 * Recognises a valid value many times faster than yup, by calling the field's own rules. False
 * means "ask yup": the value is wrong, or the field has a test that is not a `rule`.
 */
export function quickCheck<Value>(field: Field<Value>): (value: unknown) => value is Value {
  const { type, nullable, oneOf, notOneOf, tests } = field.describe();
  const rules = tests.flatMap(({ params }) => (params?.holds as Predicate<unknown>) ?? []);
  const isAllRules = type !== 'object' && rules.length === tests.length && notOneOf.length === 0;

  return (value): value is Value => {
    if (!isAllRules) return false;
    if (value === null) return nullable;
    if (typeof value !== type || Number.isNaN(value)) return false;
    return (oneOf.length === 0 || oneOf.includes(value)) && rules.every((holds) => holds(value));
  };
}
