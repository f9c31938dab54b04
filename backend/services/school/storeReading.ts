import { planImport, type KnownRecords } from '@foredue/core/imports/planImport';
import type { Reading } from '@foredue/core/imports/reading';
import { resultOf, type ImportResult } from '@foredue/core/imports/result';
import { CANVAS_LINK_ID } from '@foredue/core/records/canvasLink';
import type { LinkStatus } from '@foredue/core/records/linkStatus';
import type { Edit } from '@foredue/core/sync/edit';
import { MAX_RECORDS_PER_ACCOUNT } from '@foredue/core/sync/protocol';
import { toInstant } from '@foredue/core/time/instant';
import { namedZone, type Clock } from '@foredue/core/time/zone';
import type { Context } from '../../context';
import type { Queryable } from '../../db/database';
import type { Account } from '../../db/queries/accounts';
import { readImportedSubmissions } from '../../db/queries/importedSubmissions';
import { readRecord, readRecords } from '../../db/queries/readRecords';
import { SchoolError } from '../../providers/school/schoolError';
import { applyChanges } from '../sync/applyChanges';
import { asChange } from '../sync/asChange';

export function clockOf({ now }: Context, { timeZone }: Account): Clock {
  return { now: now(), zone: namedZone(timeZone) };
}

async function readKnown(tx: Queryable, userId: string): Promise<KnownRecords> {
  const imported = await readImportedSubmissions(tx, userId);
  const stampsById = new Map(imported.map(({ record, stamps }) => [record.id, stamps]));
  return {
    submissions: imported.map(({ record }) => record),
    courses: await readRecords(tx, userId, 'course'),
    canvasLink: await readRecord(tx, userId, 'canvasLink', CANVAS_LINK_ID),
    setByStudent: ({ id }, field) => (stampsById.get(id)?.[field] ?? 0) > 0,
  };
}

/** Stores a reading's news and its link's status together, under the account's lock. */
export async function storeReading(
  context: Context,
  userId: string,
  reading: Reading,
  updateLink: (status: LinkStatus, tx: Queryable) => Edit | Promise<Edit>,
): Promise<ImportResult> {
  let result!: ImportResult;
  await applyChanges(context, userId, async (tx, account) => {
    const clock = clockOf(context, account);
    const plan = planImport(reading, await readKnown(tx, userId), clock);
    if (account.recordCount + plan.added.length > MAX_RECORDS_PER_ACCOUNT) {
      throw new SchoolError('too_much_data', 'Your account has no room for this much work.');
    }

    result = resultOf(plan, reading);
    const status = {
      lastSyncAt: toInstant(clock.now),
      lastResult: result.summary,
      lastError: null,
    };
    return [await updateLink(status, tx), ...plan.edits].map((edit) => asChange(edit, clock.now));
  });
  return result;
}
