import ical, { ICalEventTransparency } from 'ical-generator';
import { calendarEntries } from '@foredue/core/calendarAddress/entries';
import { HOUR, SECOND } from '@foredue/core/time/units';
import type { Context } from '../context';
import { findAddress, insertAddress } from '../db/queries/calendarAddresses';
import { readRecords } from '../db/queries/readRecords';
import { limitRate } from './rateLimit';
import { Refusal } from './refusal';
import { hashToken, newToken } from './tokens';

const READS = { name: 'calendarAddress', max: 120, windowMs: HOUR };

export async function addressOf(
  { db, cipher, settings }: Context,
  userId: string,
): Promise<string | null> {
  const address = await findAddress(db, 'userId', userId);
  if (!address) return null;
  return `${settings.publicUrl}/calendar/${await cipher.decrypt(address.sealedToken)}.ics`;
}

export async function createAddress({ db, cipher }: Context, userId: string): Promise<void> {
  const token = newToken();
  const sealedToken = await cipher.encrypt(token);
  await insertAddress(db, { userId, tokenHash: hashToken(token), sealedToken });
}

/** iCalendar has no escape for control characters, and a strict reader drops the whole file for one. */
function oneLine(text: string): string {
  return text.replace(/\p{Control}+/gu, ' ');
}

export async function calendarAt(context: Context, token: string): Promise<string> {
  const address = await findAddress(context.db, 'tokenHash', hashToken(token));
  if (!address) throw new Refusal(404, 'not_found', 'This calendar address isn’t in use');
  await limitRate(context, READS, address.tokenHash);

  const now = context.now();
  const submissions = await readRecords(context.db, address.userId, 'submission');
  const sessions = await readRecords(context.db, address.userId, 'focusSession');
  return ical({
    name: 'Foredue',
    prodId: '//Foredue//Calendar//EN',
    ttl: HOUR / SECOND,
    events: calendarEntries(submissions, sessions, now).map((entry) => ({
      id: `${entry.kind}-${entry.id}@foredue`,
      stamp: new Date(now),
      start: new Date(entry.start),
      end: new Date(entry.end),
      allDay: entry.isAllDay,
      summary: oneLine(entry.title),
      location: entry.place ? oneLine(entry.place) : null,
      transparency: ICalEventTransparency[entry.kind === 'session' ? 'OPAQUE' : 'TRANSPARENT'],
    })),
  }).toString();
}
