import type { Patch } from '@foredue/core/records/entities';
import { GOOGLE_TASKS_LINK_ID, type GoogleTasksLink } from '@foredue/core/records/googleTasksLink';
import { toInstant } from '@foredue/core/time/instant';
import type { Context } from '../../context';
import type { Queryable } from '../../db/database';
import { watchSubmissions } from '../../db/queries/accounts';
import { readRecord } from '../../db/queries/readRecords';
import { applyChanges } from '../sync/applyChanges';

export function readLink(db: Queryable, userId: string): Promise<GoogleTasksLink | undefined> {
  return readRecord(db, userId, 'googleTasksLink', GOOGLE_TASKS_LINK_ID);
}

/** The list that submissions go to, or null while nothing is to be sent. */
export function targetOf(link: GoogleTasksLink | undefined): string | null {
  return link?.pushEnabled && !link.deleted && !link.needsConsent ? link.taskListId : null;
}

export async function writeLink(
  context: Context,
  userId: string,
  fields: Patch<'googleTasksLink'>,
  alongside?: (tx: Queryable) => Promise<void>,
): Promise<void> {
  const payload = { ...fields, updatedAt: toInstant(context.now()) };
  await applyChanges(
    context,
    userId,
    [{ entity: 'googleTasksLink', entityId: GOOGLE_TASKS_LINK_ID, op: 'upsert', payload }],
    async (tx) => {
      await watchSubmissions(tx, userId, targetOf(await readLink(tx, userId)) !== null);
      await alongside?.(tx);
    },
  );
}
