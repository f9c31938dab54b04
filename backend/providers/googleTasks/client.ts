import axios, { type AxiosRequestConfig } from 'axios';
import { array, boolean, mixed, object, string, type InferType, type Schema } from 'yup';
import type { TaskList } from '@foredue/core/api/googleTasks';
import type { TaskContent } from '@foredue/core/googleTasks/taskContent';
import { toInstant } from '@foredue/core/time/instant';
import { PROVIDER_TIMEOUT } from '../oauth/provider';
import { failureCodeOf, GoogleTasksFailure } from './failure';

// Google holds at most 100,000 tasks for a person, and gives 100 at a time.
const MAX_PAGES = 1000;

const taskList = object({ id: string().required(), title: string().default('') });

const task = object({
  id: string().required(),
  title: string().default(''),
  notes: string().nullable().default(null),
  due: string().nullable().default(null),
  deleted: boolean().default(false),
});

export type Task = InferType<typeof task>;

/** One person's tasks. A call fails with a `GoogleTasksFailure`, and is never repeated here. */
export interface TasksAccount {
  lists(): Promise<TaskList[]>;
  tasksChangedSince(listId: string, time: number): Promise<Task[]>;
  insert(listId: string, content: TaskContent): Promise<Task>;
  patch(listId: string, taskId: string, content: Partial<TaskContent>): Promise<Task>;
  move(listId: string, taskId: string, toListId: string): Promise<Task>;
  delete(listId: string, taskId: string): Promise<unknown>;
}

const tasksIn = (listId: string): string => `/lists/${encodeURIComponent(listId)}/tasks`;
const taskAt = (listId: string, taskId: string): string =>
  `${tasksIn(listId)}/${encodeURIComponent(taskId)}`;

export function tasksAccount(baseURL: string, accessToken: string): TasksAccount {
  async function call<Answer>(
    answer: Schema<Answer>,
    request: AxiosRequestConfig,
  ): Promise<Answer> {
    try {
      const { data } = await axios<unknown>({
        ...request,
        baseURL,
        headers: {
          Authorization: `Bearer ${accessToken}`,
          'Content-Type': 'data' in request && 'application/json',
        },
        maxRedirects: 0,
        signal: AbortSignal.timeout(PROVIDER_TIMEOUT),
      });
      return answer.validateSync(data, { stripUnknown: true });
    } catch (error) {
      throw new GoogleTasksFailure(failureCodeOf(error), error);
    }
  }

  async function everyPage<Item>(item: Schema<Item>, url: string, params: object): Promise<Item[]> {
    const page = object({ items: array(item).default([]), nextPageToken: string() });
    const items: Item[] = [];
    let pageToken: string | undefined;
    for (let count = 0; count < MAX_PAGES; count++) {
      const answer = await call(page, { url, params: { ...params, pageToken } });
      items.push(...answer.items);
      pageToken = answer.nextPageToken;
      if (!pageToken) return items;
    }
    throw new GoogleTasksFailure('unavailable');
  }

  return {
    lists: () => everyPage(taskList, '/users/@me/lists', {}),
    tasksChangedSince: (listId, time) =>
      everyPage(task, tasksIn(listId), {
        updatedMin: toInstant(time),
        // Google's own apps hide a task when it is ticked.
        showHidden: true,
        maxResults: 100,
      }),
    insert: (listId, data) => call(task, { method: 'POST', url: tasksIn(listId), data }),
    patch: (listId, taskId, data) =>
      call(task, { method: 'PATCH', url: taskAt(listId, taskId), data }),
    move: (listId, taskId, destinationTasklist) =>
      call(task, {
        method: 'POST',
        url: `${taskAt(listId, taskId)}/move`,
        params: { destinationTasklist },
      }),
    delete: (listId, taskId) => call(mixed(), { method: 'DELETE', url: taskAt(listId, taskId) }),
  };
}
