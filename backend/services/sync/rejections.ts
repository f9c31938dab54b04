import { MAX_RECORDS_PER_ACCOUNT, type Rejection } from '@foredue/core/sync/protocol';
import { InvalidField, readChange } from '@foredue/core/sync/readChange';
import { invalidRequest } from '../refusal';
import type { Outcome } from './ruling';

export type DeviceChange = ReturnType<typeof readChange>;

const REASONS = {
  unknown_record: 'entityId: there is no such record, and the change lacks fields to make one',
  too_many_records: `An account can hold at most ${MAX_RECORDS_PER_ACCOUNT.toLocaleString('en')} records`,
};

/** Parts the changes that can be read from those that cannot, so that a bad one fails alone. */
export function readChanges(inputs: unknown[]): {
  changes: DeviceChange[];
  unreadable: Rejection[];
} {
  const changes: DeviceChange[] = [];
  const unreadable: Rejection[] = [];
  inputs.forEach((input, position) => {
    try {
      changes.push(readChange(input));
    } catch (error) {
      if (!(error instanceof InvalidField)) throw error;
      const id = (input as { id?: unknown } | null)?.id;
      // A rejection that named no id would read as an acceptance.
      if (typeof id !== 'string') throw invalidRequest(`changes[${position}].id`, 'must be text');
      unreadable.push({ id, code: 'invalid_change', message: error.message });
    }
  });
  return { changes, unreadable };
}

export function rejectionsOf(changes: DeviceChange[], outcomes: Outcome[]): Rejection[] {
  return changes.flatMap(({ id }, position) => {
    const code = outcomes[position];
    const isRejected = code === 'unknown_record' || code === 'too_many_records';
    return isRejected ? { id, code, message: REASONS[code] } : [];
  });
}
