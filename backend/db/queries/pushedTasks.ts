import { and, eq, notInArray, sql } from 'drizzle-orm';
import type { TaskList } from '@foredue/core/api/googleTasks';
import type { Queryable } from '../database';
import { pushedTasks } from '../schema/googleTasks';

export type PushedTask = typeof pushedTasks.$inferSelect;

export function findPushedTasks(
  db: Queryable,
  userId: string,
  by: 'submissionId' | 'taskId',
  ids: string[],
): Promise<PushedTask[]> {
  // One array parameter, since a statement can't have as many parameters as a user has records.
  const isWanted = sql`${pushedTasks[by]} = any(${sql.param(ids)})`;
  return db
    .select()
    .from(pushedTasks)
    .where(and(eq(pushedTasks.userId, userId), isWanted));
}

export async function savePushedTask(db: Queryable, task: PushedTask): Promise<void> {
  await db
    .insert(pushedTasks)
    .values(task)
    .onConflictDoUpdate({ target: [pushedTasks.userId, pushedTasks.submissionId], set: task });
}

export async function forgetPushedTask(
  db: Queryable,
  { userId, submissionId }: PushedTask,
): Promise<void> {
  await db
    .delete(pushedTasks)
    .where(and(eq(pushedTasks.userId, userId), eq(pushedTasks.submissionId, submissionId)));
}

export async function forgetTasksOutside(
  db: Queryable,
  userId: string,
  lists: TaskList[],
): Promise<void> {
  const listIds = lists.map(({ id }) => id);
  await db
    .delete(pushedTasks)
    .where(and(eq(pushedTasks.userId, userId), notInArray(pushedTasks.listId, listIds)));
}
