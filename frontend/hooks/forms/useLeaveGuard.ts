import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useConfirm } from '../feedback/useAsk';

/** Asks before the screen is left, by any way back or by closing the browser's tab. */
export function useLeaveGuard(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  const confirm = useConfirm();

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    void confirm({
      title: 'Discard changes?',
      message: 'What you changed here hasn’t been saved.',
      action: 'Discard',
      cancel: 'Keep editing',
    }).then((discards) => discards && navigation.dispatch(data.action));
  });

  useEffect(() => {
    if (Platform.OS !== 'web' || !hasUnsavedChanges) return undefined;
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [hasUnsavedChanges]);
}
