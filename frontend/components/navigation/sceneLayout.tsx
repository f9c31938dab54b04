import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Platform, View } from 'react-native';

function Scene({ children }: { children: ReactNode }): ReactNode {
  const hiding = useIsFocused() ? '' : 'web:[content-visibility:hidden]';
  return <View className={`flex-1 ${hiding}`}>{children}</View>;
}

/**
 * In a browser, hides a covered screen from sight and keyboard but keeps its layout. The navigators'
 * own `display: none` throws that away, and laying Home out again takes two frames.
 */
export const sceneLayout = Platform.select({
  web: ({ children }: { children: ReactNode }): ReactElement => <Scene>{children}</Scene>,
});
