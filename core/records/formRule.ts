import type { TestConfig } from 'yup';

/** A check of one field that looks at the whole form. */
export function formRule<Values>(message: string, holds: (values: Values) => boolean): TestConfig {
  return { name: message, message, test: (_, { parent }) => holds(parent as Values) };
}
