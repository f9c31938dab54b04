import type { Patch } from '@foredue/core/records/entities';
import { GOOGLE_TASKS_LINK_ID, type GoogleTasksLink } from '@foredue/core/records/googleTasksLink';
import type { Context } from '../../context';
import type { Queryable } from '../../db/database';
import { watchSubmissions } from '../../db/queries/accounts';
import { readRecord } from '../../db/queries/readRecords';
import { applyChanges } from '../sync/applyChanges';
import { asChange } from '../sync/asChange';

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
  await applyChanges(
    context,
    userId,
    [asChange({ entity: 'googleTasksLink', id: GOOGLE_TASKS_LINK_ID, fields }, context.now())],
    async (tx) => {
      await watchSubmissions(tx, userId, targetOf(await readLink(tx, userId)) !== null);
      await alongside?.(tx);
    },
  );
}
