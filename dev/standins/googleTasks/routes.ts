import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Account, StoredTask, TaskFields } from './account';

type Query = Partial<Record<string, string>>;

interface Call {
  Params: { list: string; task: string };
  Querystring: Query;
  Body: TaskFields;
}

function page(kind: string, all: object[], query: Query, usual: number, most: number): object {
  const start = Number(atob(query.pageToken ?? ''));
  const end = start + Math.min(Number(query.maxResults ?? usual), most);
  return {
    kind,
    items: all.length > start ? all.slice(start, end) : undefined,
    nextPageToken: all.length > end ? btoa(String(end)) : undefined,
  };
}

function isListed(task: StoredTask, query: Query): boolean {
  return (
    (!task.deleted || query.showDeleted === 'true') &&
    (!task.hidden || query.showHidden === 'true') &&
    (!task.completed || query.showCompleted !== 'false') &&
    (!query.updatedMin || Date.parse(task.updated) >= Date.parse(query.updatedMin))
  );
}

export function tasksRoutes(
  api: FastifyInstance,
  accountFor: (request: FastifyRequest) => Account,
): void {
  api.get<Call>('/users/@me/lists', (request) => {
    const lists = [...accountFor(request).lists.values()];
    const items = lists.map(({ id, title }) => ({ kind: 'tasks#taskList', id, title }));
    return page('tasks#taskLists', items, request.query, 1000, 1000);
  });

  api.get<Call>('/lists/:list/tasks', (request) => {
    const tasks = [...accountFor(request).list(request.params.list).tasks.values()];
    const items = tasks.filter((task) => isListed(task, request.query)).reverse();
    return page('tasks#tasks', items, request.query, 20, 100);
  });

  api.post<Call>('/lists/:list/tasks', (request) =>
    accountFor(request).insert(request.params.list, request.body),
  );

  api.patch<Call>('/lists/:list/tasks/:task', (request) =>
    accountFor(request).patch(request.params.list, request.params.task, request.body),
  );

  api.post<Call>('/lists/:list/tasks/:task/move', (request) => {
    const { list, task } = request.params;
    return accountFor(request).move(list, task, request.query.destinationTasklist ?? list);
  });

  api.delete<Call>('/lists/:list/tasks/:task', (request, reply) => {
    accountFor(request).delete(request.params.list, request.params.task);
    return reply.code(204).send();
  });
}
