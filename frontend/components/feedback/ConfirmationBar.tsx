import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SECOND } from '@foredue/core/time/units';
import { useKeyboardHeight } from '@/hooks/device/useKeyboardHeight';
import { confirmationDismissed } from '@/store/feedback/slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { save } from '@/store/records/thunks';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const SHOWN_FOR_MS = 7 * SECOND;

/** Says what was just done, with Undo. It floats clear of the tab bar and of main actions. */
export function ConfirmationBar(): ReactNode {
  const dispatch = useAppDispatch();
  const confirmation = useAppSelector((state) => state.feedback.confirmation);
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();

  useEffect(() => {
    if (!confirmation) return undefined;
    AccessibilityInfo.announceForAccessibility(confirmation.message);
    const timer = setTimeout(() => dispatch(confirmationDismissed()), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [confirmation, dispatch]);

  const undo = async (): Promise<void> => {
    if (await dispatch(save(confirmation?.undo ?? []))) dispatch(confirmationDismissed());
  };

  return (
    <View
      role="status"
      className="absolute w-11/12 max-w-md self-center"
      style={{ bottom: bottom + Math.max(88, keyboardHeight + 12) }}
    >
      {confirmation && (
        <View className="flex-row items-center rounded-2xl bg-action-deep pl-4">
          <Text variant="small" tone="white" numberOfLines={3} className="flex-1 py-4 pr-3">
            {confirmation.message}
          </Text>
          {confirmation.undo && (
            <Touchable onPress={undo} className="min-h-11 justify-center px-4">
              <Text variant="strong" tone="white">
                Undo
              </Text>
            </Touchable>
          )}
        </View>
      )}
    </View>
  );
}
