import {
  boolean,
  number,
  setLocale,
  string,
  type BooleanSchema,
  type NumberSchema,
  type StringSchema,
} from 'yup';
import { isInstant } from '../time/instant';
import { isPlainDate } from '../time/plainDate';
import { isWallTime } from '../time/wallTime';
import { rule } from './rule';

// PostgreSQL can store neither a NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/u;
const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
const WEB_ADDRESS = /^https?:\/\/\S+$/i;

// yup's own message quotes the whole value, however large or deep it is.
setLocale({ mixed: { notType: '${path} has the wrong type' } });

function checkedText(
  label: string,
  problem: string,
  holds: (value: string) => boolean,
): StringSchema {
  return string()
    .label(label)
    .typeError('${label} must be text')
    .test(rule(problem, `\${label} ${problem}`, holds));
}

export function text(label: string, max: number): StringSchema {
  const tooLong = '${label} can have at most ${max} characters';
  return checkedText(
    label,
    'has a character that can’t be saved',
    (value) => !UNSTORABLE.test(value),
  ).test(rule('max', tooLong, (value: string) => value.length <= max, { max }));
}

export function requiredText(label: string, maxLength: number): StringSchema<string> {
  const message = '${label} is required';
  return text(label, maxLength)
    .test(rule('filled', message, (value: string) => /\S/.test(value)))
    .defined(message)
    .nonNullable(message);
}

export function choice<const Option extends string>(
  label: string,
  options: readonly Option[],
): StringSchema<Option | undefined> {
  return string().label(label).typeError('${label} must be text').oneOf(options);
}

export function wholeNumber(label: string, min: number, max: number): NumberSchema {
  const message = `\${label} must be a whole number from ${min} to ${max}`;
  return number()
    .label(label)
    .typeError(message)
    .test(rule<number>('integer', message, Number.isInteger))
    .test(rule('min', message, (value: number) => value >= min, { min }))
    .test(rule('max', message, (value: number) => value <= max, { max }));
}

export function flag(label: string): BooleanSchema {
  return boolean().label(label).typeError('${label} must be true or false');
}

export function uuid(label: string): StringSchema {
  return checkedText(label, 'must be a UUID', (value) => UUID.test(value)).meta({
    ignoresCase: true,
  });
}

export function instant(label: string): StringSchema {
  return checkedText(label, 'must be a real date and time', isInstant);
}

export function plainDate(label: string): StringSchema {
  return checkedText(label, 'must be a real date', isPlainDate);
}

export function dateOrInstant(label: string): StringSchema {
  return checkedText(
    label,
    'must be a real date',
    (value) => isPlainDate(value) || isInstant(value),
  );
}

export function wallTime(label: string): StringSchema {
  return checkedText(label, 'must be a time such as 08:30', isWallTime);
}

export function hexColor(label: string): StringSchema {
  return checkedText(label, 'must be # and six hex digits', (value) =>
    /^#[0-9a-f]{6}$/i.test(value),
  );
}

export function webAddress(label: string): StringSchema {
  return text(label, 2000).test(
    rule('address', '${label} must be a web address', (value: string) => WEB_ADDRESS.test(value)),
  );
}
