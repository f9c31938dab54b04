import { SCHOOL_SYNC_INTERVAL } from '@foredue/core/canvas/link';
import type { Reading } from '@foredue/core/imports/reading';
import type { ImportResult } from '@foredue/core/imports/result';
import { hostOf } from '@foredue/core/imports/schoolAddress';
import type { Patch } from '@foredue/core/records/entities';
import { derivedId } from '@foredue/core/records/ids';
import type { Edit } from '@foredue/core/sync/edit';
import type { Context } from '../../context';
import { findAccount, type Account } from '../../db/queries/accounts';
import {
  countFeeds,
  deleteFeed,
  findSealedUrl,
  saveFeed,
  type FeedKey,
} from '../../db/queries/feeds';
import { readRecord } from '../../db/queries/readRecords';
import { readFeed } from '../../providers/school/feed';
import { createSchoolFetcher } from '../../providers/school/fetcher';
import { SchoolError } from '../../providers/school/schoolError';
import { Refusal } from '../refusal';
import { applyChanges } from '../sync/applyChanges';
import { asChange } from '../sync/asChange';
import { clockOf, storeReading } from './storeReading';

const MAX_FEEDS = 10;

function feedEdit(id: string, fields: Patch<'calendarFeed'>): Edit {
  return { entity: 'calendarFeed', id, fields };
}

function read(context: Context, account: Account, url: string): Promise<Reading> {
  const fetchSchool = createSchoolFetcher(context.settings.trustedSchoolHosts);
  return readFeed(fetchSchool, url, clockOf(context, account));
}

/** Reads the feed now. A new one is kept only if it can be read. */
export async function addFeed(
  context: Context,
  account: Account,
  url: string,
): Promise<ImportResult> {
  const { cipher, db, now } = context;
  const userId = account.id;
  const id = derivedId('calendarFeed', userId, cipher.fingerprint(url));
  const known = await readRecord(db, userId, 'calendarFeed', id);
  if (known && !known.deleted) return syncFeed(context, account, id);

  const reading = await read(context, account, url);
  const sealedUrl = await cipher.encrypt(url);
  return storeReading(context, userId, reading, async (status, tx) => {
    await saveFeed(tx, {
      userId,
      id,
      sealedUrl,
      nextReadAt: new Date(now() + SCHOOL_SYNC_INTERVAL),
    });
    if ((await countFeeds(tx, userId)) > MAX_FEEDS) {
      throw new Refusal(422, 'too_many_feeds', `You can link at most ${MAX_FEEDS} calendars.`);
    }
    return feedEdit(id, { ...status, host: hostOf(url), deleted: false });
  });
}

export async function syncFeed(
  context: Context,
  account: Account,
  id: string,
): Promise<ImportResult> {
  const sealedUrl = await findSealedUrl(context.db, { userId: account.id, id });
  if (!sealedUrl) throw new Refusal(404, 'not_found', 'That calendar is no longer linked.');
  try {
    const url = await context.cipher.decrypt(sealedUrl).catch(() => {
      throw new SchoolError('not_a_calendar', 'Remove this calendar and add it again.');
    });
    const reading = await read(context, account, url);
    return await storeReading(context, account.id, reading, (status) => feedEdit(id, status));
  } catch (error) {
    if (error instanceof SchoolError) {
      const failure = feedEdit(id, { lastError: error.message });
      await applyChanges(context, account.id, [asChange(failure, context.now())]);
    }
    throw error;
  }
}

export async function syncFeedOnSchedule(context: Context, key: FeedKey): Promise<void> {
  const account = await findAccount(context.db, key.userId);
  const feed = await readRecord(context.db, key.userId, 'calendarFeed', key.id);
  if (!account || !feed || feed.deleted) return deleteFeed(context.db, key);

  await syncFeed(context, account, key.id).catch((error: unknown) => {
    // The student has been told, and the next reading is already scheduled.
    if (!(error instanceof Refusal)) throw error;
  });
}

export async function removeFeed(context: Context, key: FeedKey): Promise<void> {
  const removal = asChange(feedEdit(key.id, { deleted: true }), context.now());
  await applyChanges(context, key.userId, [removal], (tx) => deleteFeed(tx, key));
}
