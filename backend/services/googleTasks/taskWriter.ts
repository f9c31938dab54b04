import type { Outcome } from '@foredue/core/googleTasks/tally';
import {
  compareWithSent,
  taskFingerprint,
  type TaskContent,
} from '@foredue/core/googleTasks/taskContent';
import type { Queryable } from '../../db/database';
import {
  findPushedTasks,
  forgetPushedTask,
  savePushedTask,
  type PushedTask,
} from '../../db/queries/pushedTasks';
import type { Task, TasksAccount } from '../../providers/googleTasks/client';
import { GoogleTasksFailure, nullIf } from '../../providers/googleTasks/failure';

/** A submission beside its task. A deleted submission wants none. */
export interface Pair {
  submissionId: string;
  wanted: TaskContent | null;
  pushed: PushedTask | undefined;
}

type KnownTask = PushedTask & { taskId: string };

/** Finished work gets no new task, and its old one stays in the list where it was finished. */
export function needsCall({ wanted, pushed }: Pair, listId: string): boolean {
  const isOpen = wanted?.status === 'needsAction';
  if (!pushed) return isOpen;
  if (!wanted || !pushed.taskId || (isOpen && pushed.listId !== listId)) return true;
  return compareWithSent(wanted, pushed.sent).news !== null;
}

/**
 * Brings tasks into line with their submissions. Before each call it stores what the call puts in
 * doubt, so that a lost reply or a killed server leaves enough for the next try to put it right.
 */
export class TaskWriter {
  private readonly recentTasks = new Map<string, Task[]>();

  constructor(
    private readonly db: Queryable,
    private readonly google: TasksAccount,
    /** No call made before `settledAt` is still in doubt. */
    private readonly target: { userId: string; listId: string; settledAt: number },
  ) {}

  async write({ submissionId, wanted, pushed }: Pair): Promise<Outcome | null> {
    const task = pushed && (await this.identify(pushed).catch(nullIf('notFound')));
    const outcome = task && (wanted ? await this.update(task, wanted) : await this.remove(task));
    if (outcome) return wanted && !pushed.taskId ? 'added' : outcome;
    if (wanted?.status === 'needsAction') return this.create(submissionId, wanted);
    if (pushed) await forgetPushedTask(this.db, pushed);
    return null;
  }

  /** Google takes no id or key of ours, so a task whose reply was lost is found by what it says. */
  private async identify(pushed: PushedTask): Promise<KnownTask | null> {
    const { userId, listId, taskId, sent } = pushed;
    if (taskId) return { ...pushed, taskId };

    const recent =
      this.recentTasks.get(listId) ??
      (await this.google.tasksChangedSince(listId, this.target.settledAt));
    this.recentTasks.set(listId, recent);
    const fingerprint = taskFingerprint(sent);
    const alike = recent
      .filter((task) => taskFingerprint(task) === fingerprint)
      .map(({ id }) => id);
    const known = await findPushedTasks(this.db, userId, 'taskId', alike);
    const others = known.filter(({ submissionId }) => submissionId !== pushed.submissionId);
    const found = alike.find((id) => others.every((other) => other.taskId !== id));
    return found ? this.save({ ...pushed, taskId: found }) : null;
  }

  private async create(submissionId: string, sent: TaskContent): Promise<Outcome> {
    const { userId, listId } = this.target;
    const attempt = await this.save({ userId, submissionId, listId, taskId: null, sent });
    try {
      const { id } = await this.google.insert(listId, sent);
      await this.save({ ...attempt, taskId: id });
      return 'added';
    } catch (error) {
      const wasTurnedDown = error instanceof GoogleTasksFailure && error.code !== 'unavailable';
      if (wasTurnedDown) await forgetPushedTask(this.db, attempt);
      throw error;
    }
  }

  /** Null when the task is no longer in Google. */
  private async update(before: KnownTask, wanted: TaskContent): Promise<Outcome | null> {
    const isMisplaced = wanted.status === 'needsAction' && before.listId !== this.target.listId;
    const task = isMisplaced ? await this.move(before) : before;
    if (!task) return null;

    const { known, news } = compareWithSent(wanted, task.sent);
    if (news) {
      await this.save({ ...task, sent: known });
      const patched = await this.google
        .patch(task.listId, task.taskId, news)
        .catch(nullIf('notFound'));
      if (!patched || patched.deleted) return null;
      await this.save({ ...task, sent: wanted });
    }
    return isMisplaced ? 'moved' : 'updated';
  }

  private async move(task: KnownTask): Promise<KnownTask | null> {
    const { listId } = this.target;
    const moved = await this.google
      .move(task.listId, task.taskId, listId)
      .catch(nullIf('notFound', 'refused'));
    if (!moved) return this.identify({ ...task, listId, taskId: null });
    return moved.deleted ? null : this.save({ ...task, listId, taskId: moved.id });
  }

  private async remove(task: KnownTask): Promise<Outcome> {
    await this.save({ ...task, sent: {} });
    await this.google.delete(task.listId, task.taskId).catch(nullIf('notFound'));
    await forgetPushedTask(this.db, task);
    return 'removed';
  }

  private async save<Saved extends PushedTask>(task: Saved): Promise<Saved> {
    await savePushedTask(this.db, task);
    return task;
  }
}
