import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';
import { useApi } from '@/hooks/api/useApi';
import { useFetched, type Fetched } from '@/hooks/api/useFetched';
import { useConfirm } from '@/hooks/feedback/useAsk';
import { useTask, type Task } from '@/hooks/feedback/useTask';
import { ExplainedError } from '@/services/explainedError';
import { confirmationShown } from '@/store/feedback/slice';
import { useAppDispatch } from '@/store/hooks';

const ROUTE = '/calendar/address';

interface CalendarAddress {
  fetched: Fetched<{ url: string | null }>;
  create: Task;
  copy: Task<[string]>;
  subscribe: Task<[string]>;
  revoke: Task;
}

export function useCalendarAddress(): CalendarAddress {
  const api = useApi();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const fetched = useFetched<{ url: string | null }>(ROUTE);
  return {
    fetched,
    create: useTask(async () =>
      fetched.replace(await api({ method: 'PUT', url: ROUTE, data: {} })),
    ),
    copy: useTask(async (url: string) => {
      if (!(await setStringAsync(url))) {
        throw new ExplainedError(
          'That couldn’t be copied. Select the address and copy it yourself.',
        );
      }
      dispatch(confirmationShown({ message: 'Address copied' }));
    }),
    subscribe: useTask((url: string) =>
      Linking.openURL(url.replace(/^https?:/, 'webcal:')).catch(() => {
        throw new ExplainedError('No calendar app here can subscribe. Copy the address instead.');
      }),
    ),
    revoke: useTask(async () => {
      const isSure = await confirm({
        title: 'Revoke this address?',
        message: 'Calendars that use it stop updating. You can create a new one afterwards.',
        action: 'Revoke',
      });
      if (!isSure) return;
      await api({ method: 'DELETE', url: ROUTE });
      fetched.replace({ url: null });
    }),
  };
}
