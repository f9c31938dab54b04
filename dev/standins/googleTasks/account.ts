import { randomBytes } from 'node:crypto';
import { Refusal } from './refusal';

export interface TaskFields {
  title?: string | null;
  notes?: string | null;
  due?: string | null;
  status?: string;
}

export interface StoredTask {
  kind: 'tasks#task';
  id: string;
  title: string;
  updated: string;
  status: string;
  notes?: string;
  due?: string;
  completed?: string;
  hidden?: true;
  deleted?: true;
}

export interface StoredList {
  id: string;
  title: string;
  tasks: Map<string, StoredTask>;
}

const newId = (): string => randomBytes(16).toString('base64url');
const now = (): string => new Date().toISOString();

function check({ title, notes, due, status = 'needsAction' }: TaskFields): void {
  const isValid =
    (title ?? '').length <= 1024 &&
    (notes ?? '').length <= 8192 &&
    (!due || (due.includes('T') && !Number.isNaN(Date.parse(due)))) &&
    ['needsAction', 'completed'].includes(status);
  if (!isValid) throw new Refusal('invalid');
}

/** One person's lists and tasks, kept by Google's rules. */
export class Account {
  readonly lists = new Map<string, StoredList>();

  constructor() {
    this.addList('My Tasks');
    this.addList('School');
  }

  addList(title: string): StoredList {
    const list = { id: newId(), title, tasks: new Map<string, StoredTask>() };
    this.lists.set(list.id, list);
    return list;
  }

  list(listId: string): StoredList {
    const list = this.lists.get(listId);
    if (!list) throw new Refusal('notFound');
    return list;
  }

  task(listId: string, taskId: string): StoredTask {
    const task = this.list(listId).tasks.get(taskId);
    if (!task) throw new Refusal('notFound');
    return task;
  }

  insert(listId: string, fields: TaskFields): StoredTask {
    check(fields);
    const id = newId();
    const blank = { id, title: '', status: 'needsAction', updated: now() };
    this.list(listId).tasks.set(id, { kind: 'tasks#task', ...blank });
    return this.patch(listId, id, fields);
  }

  /** An omitted field stays, and null clears one. A deleted task takes the patch and stays deleted. */
  patch(listId: string, taskId: string, fields: TaskFields): StoredTask {
    check(fields);
    const task = this.task(listId, taskId);
    const { title, notes, due, status } = { ...task, ...fields };
    const isCompleted = status === 'completed';
    return Object.assign(task, {
      title: title?.trim() ?? '',
      notes: notes?.trim() || undefined,
      due: due ? `${new Date(due).toISOString().slice(0, 10)}T00:00:00.000Z` : undefined,
      status,
      completed: isCompleted ? (task.completed ?? now()) : undefined,
      hidden: isCompleted ? task.hidden : undefined,
      updated: now(),
    });
  }

  move(listId: string, taskId: string, toListId: string): StoredTask {
    const task = this.task(listId, taskId);
    const destination = this.list(toListId);
    this.list(listId).tasks.delete(taskId);
    destination.tasks.set(taskId, task);
    return Object.assign(task, { updated: now() });
  }

  delete(listId: string, taskId: string): void {
    Object.assign(this.task(listId, taskId), { deleted: true, updated: now() });
  }
}
