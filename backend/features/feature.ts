import type { CronItem, TaskList } from 'graphile-worker';
import type { Api } from '../http/api';

/** One part of the backend: the routes that it answers, and the jobs that it runs. */
export interface Feature {
  routes?: (api: Api) => void;
  tasks?: TaskList;
  cronItems?: CronItem[];
}
