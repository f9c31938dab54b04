import type { PushResponse } from '@foredue/core/sync/protocol';
import type { Context } from '../../context';
import { setTimeZone, type Account } from '../../db/queries/accounts';
import { readStored, type Batch } from '../../db/queries/readStored';
import { writeRecords, type Write } from '../../db/queries/writeRecords';
import { sharedStatement } from '../../db/sharedStatement';
import { applyChanges } from './applyChanges';
import { readChanges, rejectionsOf, type DeviceChange } from './rejections';
import { ruleOn, type Outcome } from './ruling';

type Push = (account: Account, changes: unknown[], timeZone?: string) => Promise<PushResponse>;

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
  const read = sharedStatement((batches: readonly Batch[]) => readStored(db, batches));
  const write = sharedStatement((writes: readonly Write[]) => writeRecords(db, writes));

  /** Takes no lock unless another writer gets in between the read and the write. */
  async function store(account: Account, changes: DeviceChange[]): Promise<Outcome[]> {
    const ruling = ruleOn(account, changes, await read({ userId: account.id, changes }), now());
    const isSettled = ruling.records.length === 0 || (await write(ruling));
    return isSettled ? ruling.outcomes : applyChanges(context, account.id, changes);
  }

  return async (account, inputs, reportedZone) => {
    const { changes, unreadable } = readChanges(inputs);
    const timeZone = zoneToKeep(account.timeZone, reportedZone);
    if (timeZone !== account.timeZone) await setTimeZone(db, account.id, timeZone);

    const outcomes = await store(account, changes);
    return { rejected: [...unreadable, ...rejectionsOf(changes, outcomes)] };
  };
}
