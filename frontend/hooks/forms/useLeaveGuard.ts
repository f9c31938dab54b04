import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { useConfirm } from '../feedback/useAsk';

/**
 * Asks before the screen is left, by any way back or by closing the browser's tab. Gives the way
 * back that does not ask.
 */
export function useLeaveGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeaving = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeaving.current) return navigation.dispatch(data.action);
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

  return () => {
    // A double tap must not close the screen beneath as well.
    if (!navigation.isFocused()) return;
    isLeaving.current = true;
    navigation.goBack();
  };
}
