import type { Consent } from '@foredue/core/api/auth';
import {
  GOOGLE_TASKS_SCOPE,
  type GoogleTasksChoices,
  type TaskList,
} from '@foredue/core/api/googleTasks';
import { HOUR } from '@foredue/core/time/units';
import type { Context } from '../../context';
import {
  deleteGrant,
  findGrant,
  queuePush,
  replaceGrant,
  type Grant,
} from '../../db/queries/googleGrants';
import { forgetTasksOutside } from '../../db/queries/pushedTasks';
import { tasksAccount } from '../../providers/googleTasks/client';
import { GoogleTasksFailure, nullIf } from '../../providers/googleTasks/failure';
import { exchangeCode } from '../../providers/oauth/tokens';
import { limitRate } from '../rateLimit';
import { Refusal } from '../refusal';
import { EXPLANATIONS, noteLostConsent, openTasks } from './access';
import { readLink, targetOf, writeLink } from './link';

// All students share one daily quota at Google.
const LIST_READS = { name: 'googleTaskLists', max: 60, windowMs: HOUR };

function refuse(error: unknown): never {
  if (!(error instanceof GoogleTasksFailure)) throw error;
  throw new Refusal(502, 'provider_unavailable', EXPLANATIONS[error.code]);
}

async function requireGrant({ db }: Context, userId: string): Promise<Grant> {
  const grant = await findGrant(db, userId);
  if (grant) return grant;
  throw new Refusal(422, 'google_tasks_not_connected', 'Connect Google Tasks first.');
}

export async function connect(context: Context, userId: string, consent: Consent): Promise<void> {
  await limitRate(context, LIST_READS, userId);
  const { accessToken, refreshToken, scopes } = await exchangeCode(context, 'google', consent);
  if (!scopes.includes(GOOGLE_TASKS_SCOPE) || !refreshToken) {
    const message = 'Foredue wasn’t allowed to edit your tasks. Connect again and tick that box.';
    throw new Refusal(422, 'google_tasks_not_allowed', message);
  }

  const lists = await tasksAccount(context.endpoints.googleTasks, accessToken)
    .lists()
    .catch(refuse);
  const before = await readLink(context.db, userId);
  const sameList = lists.find(({ id }) => id === before?.taskListId);
  const list = sameList ?? lists[0];
  const fields = {
    deleted: false,
    taskListId: list?.id ?? null,
    taskListTitle: list?.title ?? null,
    // Nothing goes to a list that the student has not seen.
    pushEnabled: Boolean(sameList && before?.pushEnabled),
    needsConsent: false,
    lastSyncAt: null,
    lastResult: null,
    lastError: null,
  };
  const sealedRefreshToken = await context.cipher.encrypt(refreshToken);
  await writeLink(context, userId, fields, async (tx) => {
    await replaceGrant(tx, userId, sealedRefreshToken);
    await queuePush(tx, userId);
  });
}

export async function taskLists(context: Context, userId: string): Promise<TaskList[]> {
  const grant = await requireGrant(context, userId);
  await limitRate(context, LIST_READS, userId);
  const lists = await openTasks(context, grant)
    .then((google) => google.lists())
    .catch(nullIf('consent'))
    .catch(refuse);
  if (lists) return lists;
  await noteLostConsent(context, userId);
  throw new Refusal(422, 'google_tasks_not_connected', EXPLANATIONS.consent);
}

export async function choose(
  context: Context,
  userId: string,
  { taskListId, pushEnabled }: GoogleTasksChoices,
): Promise<void> {
  await requireGrant(context, userId);
  const lists =
    taskListId !== undefined || pushEnabled ? await taskLists(context, userId) : undefined;
  const list = lists?.find(({ id }) => id === taskListId);
  if (taskListId !== undefined && !list) {
    throw new Refusal(422, 'task_list_not_found', 'That list is no longer in Google Tasks.');
  }

  const fields = {
    ...(list && { taskListId: list.id, taskListTitle: list.title }),
    ...(pushEnabled !== undefined && { pushEnabled }),
    ...((list || pushEnabled === false) && { lastError: null }),
  };
  await writeLink(context, userId, fields, async (tx) => {
    // Not before pushing starts, since this Google login may have been picked by mistake.
    if (lists && targetOf(await readLink(tx, userId))) await forgetTasksOutside(tx, userId, lists);
    await queuePush(tx, userId);
  });
}

/** Google is not asked to revoke: that would end the grant of any other account on the same login. */
export async function disconnect(context: Context, userId: string): Promise<void> {
  const fields = { deleted: true, pushEnabled: false, lastError: null };
  await writeLink(context, userId, fields, (tx) => deleteGrant(tx, userId));
}
