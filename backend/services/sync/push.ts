import {
  MAX_RECORDS_PER_ACCOUNT,
  type PushResponse,
  type Rejection,
} from '@foredue/core/sync/protocol';
import { InvalidField, readChange } from '@foredue/core/sync/readChange';
import type { Context } from '../../context';
import { setTimeZone, type Account } from '../../db/queries/accounts';
import { readPriors, type Batch } from '../../db/queries/readRecords';
import { writeRecords, type Write } from '../../db/queries/writeRecords';
import { sharedStatement } from '../../db/sharedStatement';
import { invalidRequest } from '../refusal';
import { applyChanges } from './applyChanges';
import { ruleOn, type Outcome } from './ruling';

type DeviceChange = ReturnType<typeof readChange>;
type Push = (account: Account, changes: unknown[], timeZone?: string) => Promise<PushResponse>;

const REASONS = {
  unknown_record: 'entityId: there is no such record, and the change lacks fields to make one',
  too_many_records: `An account can hold at most ${MAX_RECORDS_PER_ACCOUNT.toLocaleString('en')} records`,
};

function sortOut(inputs: unknown[]): { changes: DeviceChange[]; rejected: Rejection[] } {
  const changes: DeviceChange[] = [];
  const rejected: Rejection[] = [];
  inputs.forEach((input, position) => {
    try {
      changes.push(readChange(input));
    } catch (error) {
      if (!(error instanceof InvalidField)) throw error;
      const id = (input as { id?: unknown } | null)?.id;
      // A rejection that named no id would read as an acceptance.
      if (typeof id !== 'string') throw invalidRequest(`changes[${position}].id`, 'must be text');
      rejected.push({ id, code: 'invalid_change', message: error.message });
    }
  });
  return { changes, rejected };
}

/** A zone that this server does not know is ignored, since it must not hold up a device's edits. */
function zoneToKeep(current: string, reported = current): string {
  try {
    if (reported !== current) new Intl.DateTimeFormat('en', { timeZone: reported });
    return reported;
  } catch {
    return current;
  }
}

export function createPush(context: Context): Push {
  const { db, now } = context;
  const read = sharedStatement((batches: readonly Batch[]) => readPriors(db, batches));
  const write = sharedStatement((writes: readonly Write[]) => writeRecords(db, writes));

  /** Takes no lock unless another writer gets in between the read and the write. */
  async function store(account: Account, changes: DeviceChange[]): Promise<Outcome[]> {
    const ruling = ruleOn(account, changes, await read({ userId: account.id, changes }), now());
    const isSettled = ruling.records.length === 0 || (await write(ruling));
    return isSettled ? ruling.outcomes : applyChanges(context, account.id, changes);
  }

  return async (account, inputs, reportedZone) => {
    const { changes, rejected } = sortOut(inputs);
    const timeZone = zoneToKeep(account.timeZone, reportedZone);
    if (timeZone !== account.timeZone) await setTimeZone(db, account.id, timeZone);

    const outcomes = await store(account, changes);
    changes.forEach(({ id }, position) => {
      const code = outcomes[position];
      if (code === 'unknown_record' || code === 'too_many_records') {
        rejected.push({ id, code, message: REASONS[code] });
      }
    });
    return { rejected };
  };
}
