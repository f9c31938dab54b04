import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastManager, { Toast } from 'toastify-react-native';
import { SECOND } from '@foredue/core/time/units';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const LOOK = {
  error: ({ text1 }: { text1?: string }): ReactNode => (
    <View
      role="alert"
      className="w-11/12 max-w-md flex-row items-center gap-3 self-center rounded-2xl bg-red p-4"
    >
      <Icon name="alert-circle" tone="white" />
      <Text variant="label" tone="white" className="flex-1">
        {text1}
      </Text>
    </View>
  ),
};

export default function ErrorToast({ error }: { error: { message: string } }): ReactNode {
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    Toast.error(error.message);
    AccessibilityInfo.announceForAccessibility(error.message);
  }, [error]);

  return <ToastManager config={LOOK} useModal={false} topOffset={top + 68} duration={7 * SECOND} />;
}
