import { GOOGLE_TASKS_SCOPE, type GoogleTasksChoices } from '@foredue/core/api/googleTasks';
import { GOOGLE_TASKS_LINK_ID, type GoogleTasksLink } from '@foredue/core/records/googleTasksLink';
import { useApi } from '@/hooks/api/useApi';
import { useConfirm } from '@/hooks/feedback/useAsk';
import { useTask, type Task } from '@/hooks/feedback/useTask';
import { useRecord } from '@/hooks/records/useRecord';
import { requestConsent } from '@/services/consent/requestConsent';
import { useAppDispatch } from '@/store/hooks';
import { sync } from '@/store/sync/thunks';

// Google gives a lasting grant only when it shows its consent page, so that is always asked for.
const ASKED = {
  scopes: [GOOGLE_TASKS_SCOPE],
  extraParams: { access_type: 'offline', prompt: 'select_account consent' },
};

interface GoogleTasks {
  link: GoogleTasksLink | undefined;
  connect: Task;
  choose: Task<[GoogleTasksChoices]>;
  disconnect: Task;
}

export function useGoogleTasks(): GoogleTasks {
  const api = useApi();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();

  async function changeLink(method: string, data?: object): Promise<void> {
    await api({ method, url: '/google-tasks', data });
    await dispatch(sync());
  }

  return {
    link: useRecord('googleTasksLink', GOOGLE_TASKS_LINK_ID),
    connect: useTask(async () => {
      const consent = await requestConsent(api, 'google', ASKED);
      if (consent) await changeLink('POST', consent);
    }),
    choose: useTask((choices: GoogleTasksChoices) => changeLink('PATCH', choices)),
    disconnect: useTask(async () => {
      const isSure = await confirm({
        title: 'Disconnect Google Tasks?',
        message: 'Your tasks stay in Google, but Foredue stops updating them.',
        action: 'Disconnect',
      });
      if (isSure) await changeLink('DELETE');
    }),
  };
}
