import { and, eq, sql } from 'drizzle-orm';
import type { Submission } from '@foredue/core/records/submission';
import type { StampedRecord } from '@foredue/core/sync/merge';
import type { Queryable } from '../database';
import { records } from '../schema/records';

type StampedSubmission = StampedRecord & { record: Submission };

/** With their stamps, which tell the fields that the student has set from those they haven't. */
export async function readImportedSubmissions(
  db: Queryable,
  userId: string,
): Promise<StampedSubmission[]> {
  const isImported = sql`${records.record} ->> 'externalId' is not null`;
  const rows = await db
    .select({ record: records.record, stamps: records.stamps })
    .from(records)
    .where(and(eq(records.userId, userId), eq(records.entity, 'submission'), isImported));
  return rows as StampedSubmission[];
}
