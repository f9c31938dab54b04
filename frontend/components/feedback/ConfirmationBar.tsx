import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { confirmationDismissed } from '@/store/feedback/slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { save } from '@/store/records/thunks';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** Says what was just done, with Undo. It floats over the foot of a screen’s content. */
export function ConfirmationBar(): ReactNode {
  const dispatch = useAppDispatch();
  const isInView = useIsFocused();
  const confirmation = useAppSelector((state) => (isInView ? state.feedback.confirmation : null));
  const dismiss = (): unknown => dispatch(confirmationDismissed());

  const undo = async (): Promise<void> => {
    if (await dispatch(save(confirmation?.undo ?? []))) dismiss();
  };

  return (
    <View role="status" className="absolute bottom-3 w-11/12 max-w-md self-center">
      {confirmation && (
        <View className="flex-row items-center rounded-2xl bg-action-deep pl-4">
          <Text variant="small" tone="white" numberOfLines={3} className="flex-1 py-4 pr-3">
            {confirmation.message}
          </Text>
          {confirmation.undo && (
            <Touchable onPress={undo} className="min-h-11 justify-center px-2">
              <Text variant="strong" tone="white">
                Undo
              </Text>
            </Touchable>
          )}
          <Touchable
            aria-label="Hide message"
            onPress={dismiss}
            className="h-11 w-11 items-center justify-center"
          >
            <Icon name="close" size={18} tone="white" />
          </Touchable>
        </View>
      )}
    </View>
  );
}
