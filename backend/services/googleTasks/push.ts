import { setTimeout } from 'node:timers/promises';
import { describeTally } from '@foredue/core/googleTasks/tally';
import { plural } from '@foredue/core/text/plural';
import { toInstant } from '@foredue/core/time/instant';
import { HOUR, MINUTE, SECOND } from '@foredue/core/time/units';
import type { Context } from '../../context';
import { inTransaction, type Queryable } from '../../db/database';
import { findAccount } from '../../db/queries/accounts';
import { claimPush, findGrant, queuePush, updateGrant } from '../../db/queries/googleGrants';
import { GoogleTasksFailure } from '../../providers/googleTasks/failure';
import { EXPLANATIONS, noteLostConsent } from './access';
import { readLink, targetOf, writeLink } from './link';
import { pushRound, type Push } from './round';

const PUSH_INTERVAL = 6 * HOUR;
/** Trouble that passes sooner than this is not worth the student's attention. */
const PATIENCE = 10 * MINUTE;

/** The push before is usually just ending. If it is not, waiting here would tie up a worker. */
async function claimSoon(claim: Queryable, userId: string): Promise<boolean> {
  for (let tries = 0; tries < 5; tries++) {
    if (await claimPush(claim, userId)) return true;
    await setTimeout(50);
  }
  return false;
}

async function readPush(claim: Queryable, userId: string, now: number): Promise<Push | null> {
  const account = await findAccount(claim, userId);
  const grant = await findGrant(claim, userId);
  const link = await readLink(claim, userId);
  const listId = targetOf(link);
  if (!account || !grant || !link || !listId) return null;
  const isSameSetup = grant.pushedListId === listId && grant.pushedTimeZone === account.timeZone;
  return {
    account,
    grant,
    link,
    listId,
    since: isSameSetup ? grant.pushedRevision : 0,
    tally: grant.tally,
    isScheduled: (grant.nextPushAt?.getTime() ?? 0) <= now,
    // Asked on the claim's connection, so that a push which has lost its claim fails here.
    isStillWanted: async () =>
      targetOf(await readLink(claim, userId)) === listId &&
      (await findGrant(claim, userId))?.sealedRefreshToken === grant.sealedRefreshToken,
  };
}

async function finish(context: Context, push: Push): Promise<void> {
  const { account, link, tally, isScheduled } = push;
  const now = context.now();
  if (isScheduled || link.lastError || Object.keys(tally).length > 0) {
    const status = {
      lastSyncAt: toInstant(now),
      lastResult: describeTally(tally),
      lastError: null,
    };
    await writeLink(context, account.id, status);
  }
  await updateGrant(context.db, account.id, {
    pushedRevision: account.revision,
    nextPushAt: new Date(now + PUSH_INTERVAL),
    failingSince: null,
    tally: {},
  });
}

function carryOn(context: Context, { account, tally }: Push, left: number): Promise<void> {
  const status = { lastResult: `${plural(left, 'task')} still to send`, lastError: null };
  return writeLink(context, account.id, status, async (tx) => {
    await updateGrant(tx, account.id, { tally, failingSince: null });
    await queuePush(tx, account.id);
  });
}

async function fail(
  context: Context,
  { account, grant, tally }: Push,
  err: unknown,
): Promise<void> {
  context.log.warn({ err }, 'push to Google Tasks failed');
  const code = err instanceof GoogleTasksFailure ? err.code : 'unavailable';
  if (code === 'consent') return noteLostConsent(context, account.id);
  if (code === 'notFound') {
    const noList = { taskListId: null, taskListTitle: null, lastError: EXPLANATIONS.notFound };
    return writeLink(context, account.id, noList);
  }

  const now = context.now();
  const failingSince = grant.failingSince ?? new Date(now);
  const failingFor = now - failingSince.getTime();
  // Waiting as long as the trouble has lasted doubles the wait each time.
  const wait = Math.min(Math.max(failingFor, SECOND), HOUR);
  await updateGrant(context.db, account.id, {
    tally,
    failingSince,
    nextPushAt: new Date(now + wait),
  });
  await queuePush(context.db, account.id, wait);
  if (failingFor >= PATIENCE) {
    await writeLink(context, account.id, {
      lastError: `${EXPLANATIONS[code]} Foredue will keep trying.`,
    });
  }
}

/** The job that brings one student's tasks up to date. Running it again, or twice, does no harm. */
export function pushToGoogle(context: Context, userId: string): Promise<void> {
  const { db, now } = context;
  return inTransaction(db, async (claim) => {
    if (!(await claimSoon(claim, userId))) return queuePush(claim, userId, SECOND);

    const push = await readPush(claim, userId, now());
    if (!push) return updateGrant(db, userId, { nextPushAt: null });
    await updateGrant(db, userId, {
      pushedRevision: push.since,
      pushedListId: push.listId,
      pushedTimeZone: push.account.timeZone,
      nextPushAt: new Date(now()),
    });

    const [round] = await Promise.allSettled([pushRound(context, push)]);
    if (!(await push.isStillWanted())) return;
    if (round.status === 'rejected') return fail(context, push, round.reason);
    return round.value > 0 ? carryOn(context, push, round.value) : finish(context, push);
  });
}
