import type { Context } from '../context';
import { queueDuePushes } from '../db/queries/googleGrants';
import { SUBMISSIONS_CHANGED_TASK } from '../db/queries/writeRecords';
import { googleTasksRoutes } from '../routes/googleTasks';
import { pushToGoogle } from '../services/googleTasks/push';
import type { Feature } from './feature';

export function googleTasks(context: Context): Feature {
  const queueGooglePushes = (): Promise<void> =>
    queueDuePushes(context.db, new Date(context.now()));
  return {
    routes(api) {
      googleTasksRoutes(api, context);
      api.addHook('onReady', queueGooglePushes);
    },
    tasks: {
      [SUBMISSIONS_CHANGED_TASK]: (payload) =>
        pushToGoogle(context, (payload as { userId: string }).userId),
      queueGooglePushes,
    },
    cronItems: [{ task: 'queueGooglePushes', match: '* * * * *' }],
  };
}
