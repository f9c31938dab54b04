import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ThemeScope } from '@/theme/ThemeScope';
import { useTheme } from '@/theme/useTheme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

const AT_BOTTOM = { justifyContent: 'flex-end', margin: 0 } as const;

/** A panel that rises from the bottom. It is open while it is rendered. */
export function Sheet({ title, onClose, children }: Props): ReactNode {
  const { colors, reducesMotion } = useTheme();
  const insets = useSafeAreaInsets();
  const isScreenOnTop = useIsFocused();
  // A browser's Back changes the screen beneath.
  useEffect(() => {
    if (!isScreenOnTop) onClose();
  }, [isScreenOnTop, onClose]);

  return (
    <Modal
      isVisible
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      style={AT_BOTTOM}
      backdropColor={colors.scrim}
      backdropOpacity={1}
      animationInTiming={reducesMotion ? 1 : 200}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        className="max-h-[90%] w-full max-w-column self-center"
      >
        <ThemeScope className="shrink">
          <View className="shrink rounded-t-3xl bg-card" style={{ paddingBottom: insets.bottom }}>
            <View className="flex-row items-center gap-2 pl-5 pr-3 pt-3">
              <Text level={2} variant="heading" className="flex-1">
                {title}
              </Text>
              <IconButton kind="plain" icon="close" name="Close" onPress={onClose} />
            </View>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="gap-3 px-5 pb-5 pt-2"
            >
              {children}
            </ScrollView>
          </View>
        </ThemeScope>
      </KeyboardAvoidingView>
    </Modal>
  );
}
