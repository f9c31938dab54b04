import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useFocusReturn } from '@/hooks/device/useFocusReturn';
import { selectAwaitsPast } from '@/store/account/slice';
import { useAppSelector } from '@/store/hooks';

interface Props {
  route: { name: string };
  children: ReactNode;
}

const NEED_NO_PAST = ['Tabs', 'Home'];

function Scene({ route, children }: Props): ReactNode {
  const mustWait = useAppSelector(selectAwaitsPast) && !NEED_NO_PAST.includes(route.name);
  const isOnTop = useIsFocused();
  const noteFocus = useFocusReturn(isOnTop);
  // This hides a covered screen from sight and keyboard, but keeps its layout. The navigators' own
  // `display: none` throws that away, and laying Home out again takes two frames.
  const hiding = isOnTop ? '' : 'web:[content-visibility:hidden]';
  return (
    <View onFocus={noteFocus} className={`flex-1 ${hiding}`}>
      {!mustWait && children}
    </View>
  );
}

/** Shows a screen only while it is on top, and once the records that it may need are loaded. */
export function sceneLayout({ route, children }: Props): ReactElement {
  return <Scene route={route}>{children}</Scene>;
}
