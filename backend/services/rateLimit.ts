import { plural } from '@foredue/core/text/plural';
import { HOUR, MINUTE, SECOND } from '@foredue/core/time/units';
import type { Context } from '../context';
import { countUse, uncountUse } from '../db/queries/rateLimits';
import { Refusal } from './refusal';

export interface RateLimit {
  name: string;
  max: number;
  windowMs: number;
}

function keyOf({ cipher }: Context, limit: RateLimit, subject: string): string {
  return cipher.fingerprint(`${limit.name}:${subject}`);
}

function tooManyTries(waitMs: number): Refusal {
  const wait =
    waitMs > HOUR
      ? plural(Math.ceil(waitMs / HOUR), 'hour')
      : plural(Math.ceil(waitMs / MINUTE), 'minute');
  return new Refusal(429, 'rate_limited', `Too many tries. Try again in ${wait}.`, {
    'retry-after': Math.ceil(waitMs / SECOND),
  });
}

/** Counts a use by this subject across all servers, and refuses it when it is one too many. */
export async function limitRate(
  context: Context,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const now = context.now();
  const key = keyOf(context, limit, subject);
  const { uses, resetsAt } = await countUse(context.db, key, now, limit.windowMs);
  if (uses > limit.max) throw tooManyTries(resetsAt.getTime() - now);
}

/** Gives back a use that came to nothing through no fault of the subject's. */
export function refundUse(context: Context, limit: RateLimit, subject: string): Promise<void> {
  return uncountUse(context.db, keyOf(context, limit, subject));
}
