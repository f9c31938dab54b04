import type { CanvasCredentials, CanvasIdentity } from '@foredue/core/api/school';
import type { ImportResult } from '@foredue/core/imports/result';
import { CANVAS_LINK_ID } from '@foredue/core/records/canvasLink';
import type { Patch } from '@foredue/core/records/entities';
import type { Edit } from '@foredue/core/sync/edit';
import type { Context } from '../../context';
import { readRecord } from '../../db/queries/readRecords';
import { createCanvasClient, type CanvasClient } from '../../providers/canvas/client';
import { createSchoolFetcher } from '../../providers/school/fetcher';
import { SchoolError } from '../../providers/school/schoolError';
import { applyChanges } from '../sync/applyChanges';
import { asChange } from '../sync/asChange';
import { storeReading } from './storeReading';

function canvasOf({ settings }: Context): CanvasClient {
  return createCanvasClient(createSchoolFetcher(settings.trustedSchoolHosts));
}

function linkEdit(fields: Patch<'canvasLink'>): Edit {
  return { entity: 'canvasLink', id: CANVAS_LINK_ID, fields };
}

/** A mistyped address makes no link, and a failure never replaces the link to another school. */
async function recordFailure(
  context: Context,
  userId: string,
  baseUrl: string,
  { code, message }: SchoolError,
): Promise<void> {
  await applyChanges(context, userId, async (tx) => {
    const link = await readRecord(tx, userId, 'canvasLink', CANVAS_LINK_ID);
    const concernsLink =
      link && !link.deleted ? link.baseUrl === baseUrl : code === 'canvas_token_invalid';
    const failure = linkEdit({ baseUrl, deleted: false, lastError: message });
    return concernsLink ? [asChange(failure, context.now())] : [];
  });
}

export function testCanvas(
  context: Context,
  credentials: CanvasCredentials,
): Promise<CanvasIdentity> {
  return canvasOf(context).identify(credentials);
}

/** The token serves this one call. It is never stored, queued or logged. */
export async function syncCanvas(
  context: Context,
  userId: string,
  credentials: CanvasCredentials,
): Promise<ImportResult> {
  const { baseUrl } = credentials;
  try {
    const reading = await canvasOf(context).read(credentials, context.now());
    return await storeReading(context, userId, reading, (status) =>
      linkEdit({ ...status, baseUrl, deleted: false }),
    );
  } catch (error) {
    if (error instanceof SchoolError) await recordFailure(context, userId, baseUrl, error);
    throw error;
  }
}

export async function disconnectCanvas(context: Context, userId: string): Promise<void> {
  const removal = linkEdit({ deleted: true, lastSyncAt: null, lastResult: null, lastError: null });
  await applyChanges(context, userId, [asChange(removal, context.now())]);
}
