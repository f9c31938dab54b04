import { isPlainDate } from './plainDate';

/** A moment as records store it, such as `2027-01-20T14:00:00.000Z`. Rules use epoch milliseconds. */
export type Instant = string;

const TIME_WITH_OFFSET =
  /^T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,9})?)?(Z|[+-]([01]\d|2[0-3]):[0-5]\d)$/;

export function isInstant(text: string): boolean {
  return isPlainDate(text.slice(0, 10)) && TIME_WITH_OFFSET.test(text.slice(10));
}

export function toInstant(time: number): Instant {
  return new Date(time).toISOString();
}

/** The stamp of generated writes, which any edit by the student outranks. */
export const TIME_ZERO: Instant = toInstant(0);
