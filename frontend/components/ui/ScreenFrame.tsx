import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export interface ScreenFrameProps {
  header?: ReactNode;
  /** Stays above the keyboard and the home bar: the place for the main action. */
  footer?: ReactNode;
  /** Floats over the content, clear of the footer. */
  overlay?: ReactNode;
  /** False when the content brings its own list. */
  scrolls?: boolean;
  /** Fills a wide window rather than keeping to the centred column. */
  fullWidth?: boolean;
  /** False above the tab bar, which keeps clear of the home bar itself. */
  reachesBottom?: boolean;
  children: ReactNode;
}

export function ScreenFrame({
  header,
  footer,
  overlay,
  scrolls = true,
  fullWidth,
  reachesBottom = true,
  children,
}: ScreenFrameProps): ReactNode {
  const insets = useSafeAreaInsets();
  const column = `w-full self-center ${fullWidth ? '' : 'max-w-column'}`;
  const padding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: reachesBottom ? insets.bottom : 0,
  };
  return (
    <View className="flex-1 bg-page" style={padding}>
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <View className={column}>{header}</View>
        <View className="flex-1">
          {scrolls ? (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="grow"
            >
              <View className={`${column} grow gap-5 px-5 pb-6 pt-2`}>{children}</View>
            </ScrollView>
          ) : (
            <View className={`${column} flex-1`}>{children}</View>
          )}
          {overlay}
        </View>
        {!!footer && <View className={`${column} gap-2 px-5 pb-4 pt-3`}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}
