import type { Tally } from '@foredue/core/googleTasks/tally';
import { taskContentOf } from '@foredue/core/googleTasks/taskContent';
import type { GoogleTasksLink } from '@foredue/core/records/googleTasksLink';
import type { Submission } from '@foredue/core/records/submission';
import type { Change } from '@foredue/core/sync/protocol';
import { TIME_ZERO } from '@foredue/core/time/instant';
import { HOUR, SECOND } from '@foredue/core/time/units';
import { namedZone } from '@foredue/core/time/zone';
import type { Context } from '../../context';
import type { Account } from '../../db/queries/accounts';
import type { Grant } from '../../db/queries/googleGrants';
import { findPushedTasks, type PushedTask } from '../../db/queries/pushedTasks';
import { readRecords } from '../../db/queries/readRecords';
import { GoogleTasksFailure } from '../../providers/googleTasks/failure';
import { applyChanges } from '../sync/applyChanges';
import { asChange } from '../sync/asChange';
import { openTasks } from './access';
import { needsCall, TaskWriter, type Pair } from './taskWriter';

/** After this long a push goes to the back of the queue, so that no student holds up the others. */
const ROUND_MS = 5 * SECOND;
const MAX_REFUSALS = 10;
/** How far our clock is trusted to agree with Google's. */
const CLOCK_MARGIN = HOUR;

export interface Push {
  account: Account;
  grant: Grant;
  link: GoogleTasksLink;
  listId: string;
  /** The revision up to which this list is known to be right. */
  since: number;
  /** Each round adds to it. */
  tally: Tally;
  /** A scheduled push checks the grant even when it has nothing to send. */
  isScheduled: boolean;
  /** False once the student has disconnected, switched push off or chosen another list. */
  isStillWanted: () => Promise<boolean>;
}

async function tasksOf(
  { db }: Context,
  userId: string,
  submissions: Submission[],
): Promise<Map<string, PushedTask>> {
  const ids = submissions.map(({ id }) => id);
  const tasks = await findPushedTasks(db, userId, 'submissionId', ids);
  return new Map(tasks.map((task) => [task.submissionId, task]));
}

async function publishTaskIds(
  context: Context,
  userId: string,
  submissions: Submission[],
): Promise<void> {
  const tasks = await tasksOf(context, userId, submissions);
  const changes = submissions.flatMap((submission): Change[] => {
    const googleTaskId = tasks.get(submission.id)?.taskId ?? null;
    if (googleTaskId === submission.googleTaskId) return [];
    const fields = { googleTaskId };
    return [
      asChange(
        { entity: 'submission', id: submission.id, fields, stamp: TIME_ZERO },
        context.now(),
      ),
    ];
  });
  if (changes.length > 0) await applyChanges(context, userId, changes);
}

async function send(context: Context, push: Push, pairs: Pair[]): Promise<number> {
  const { account, grant, link, listId, tally } = push;
  const settledAt = link.lastSyncAt ? Date.parse(link.lastSyncAt) - CLOCK_MARGIN : 0;
  const google = await openTasks(context, grant);
  const writer = new TaskWriter(context.db, google, { userId: account.id, listId, settledAt });
  const endOfRound = context.now() + ROUND_MS;
  let refusals = 0;

  for (const [index, pair] of pairs.entries()) {
    const hasHadItsTurn = context.now() > endOfRound && index > refusals;
    if (hasHadItsTurn || !(await push.isStillWanted())) return pairs.length - index;
    try {
      const outcome = await writer.write(pair);
      if (outcome) tally[outcome] = (tally[outcome] ?? 0) + 1;
    } catch (error) {
      const isAboutThisTask = error instanceof GoogleTasksFailure && error.code === 'refused';
      if (!isAboutThisTask || ++refusals === MAX_REFUSALS) throw error;
    }
  }
  if (refusals > 0) throw new GoogleTasksFailure('refused');
  return 0;
}

/** Sends what Google lacks for a few seconds, and gives the number of tasks still to send. */
export async function pushRound(context: Context, push: Push): Promise<number> {
  const { account, listId, since } = push;
  const submissions = await readRecords(context.db, account.id, 'submission', since);
  const tasks = await tasksOf(context, account.id, submissions);
  const zone = namedZone(account.timeZone);
  const pairs = submissions
    .map((submission) => ({
      submissionId: submission.id,
      wanted: submission.deleted ? null : taskContentOf(submission, zone),
      pushed: tasks.get(submission.id),
    }))
    .filter((pair) => needsCall(pair, listId));

  try {
    return pairs.length > 0 || push.isScheduled ? await send(context, push, pairs) : 0;
  } finally {
    await publishTaskIds(context, account.id, submissions);
  }
}
