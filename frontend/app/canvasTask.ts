import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { SCHOOL_SYNC_INTERVAL } from '@foredue/core/canvas/link';
import { MINUTE } from '@foredue/core/time/units';
import { reportFailure } from '@/store/feedback/thunks';
import { launch } from '@/store/launch';
import { refreshReminders } from '@/store/reminders/thunks';
import { syncCanvasOnSchedule } from '@/store/school/canvas';
import { selectCanvasLink } from '@/store/school/selectors';
import type { AppStore } from '@/store/store';

const TASK = 'canvas-sync';

async function runTask({ dispatch }: AppStore): Promise<BackgroundTaskResult> {
  await dispatch(launch());
  try {
    // The system keeps the time here. Passing up a turn that came early would double the wait.
    await dispatch(syncCanvasOnSchedule(() => true));
    return BackgroundTaskResult.Success;
  } catch (error) {
    dispatch(reportFailure(error));
    return BackgroundTaskResult.Failed;
  } finally {
    await dispatch(refreshReminders());
  }
}

/**
 * Has a phone sync Canvas while the app is closed, for as long as Canvas is linked. Call it as the
 * entry point loads, because the system runs the task without showing any screen.
 */
export function defineCanvasTask(store: AppStore): void {
  defineTask(TASK, () => runTask(store));

  let wasLinked = false;
  store.subscribe(() => {
    const isLinked = selectCanvasLink(store.getState()) !== undefined;
    if (isLinked === wasLinked) return;
    wasLinked = isLinked;

    const change = isLinked
      ? registerTaskAsync(TASK, { minimumInterval: SCHOOL_SYNC_INTERVAL / MINUTE })
      : unregisterTaskAsync(TASK);
    change.catch((error: unknown) => store.dispatch(reportFailure(error)));
  });
}
