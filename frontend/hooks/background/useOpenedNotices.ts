import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '@/store/hooks';

/** A tapped notice opens its submission, or the timer for its session. */
export function useOpenedNotices(): void {
  const navigation = useNavigation();
  const { notifier } = useServices();

  useEffect(
    () =>
      notifier?.onOpened(({ kind, id }) =>
        navigation.navigate(kind === 'submission' ? 'Submission' : 'Timer', { id }),
      ),
    [navigation, notifier],
  );
}
