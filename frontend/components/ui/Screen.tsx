import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ConfirmationBar } from '../feedback/ConfirmationBar';
import { IconButton } from './IconButton';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { Text } from './Text';

interface Props extends Pick<ScreenFrameProps, 'footer' | 'scrolls' | 'children'> {
  title: string;
  /** Icon buttons at the top right. */
  actions?: ReactNode;
}

/** A screen that opens over the tabs, with a way back. */
export function Screen({ title, actions, ...frame }: Props): ReactNode {
  const navigation = useNavigation();
  const goBack = (): void =>
    navigation.canGoBack()
      ? navigation.goBack()
      : navigation.reset({ routes: [{ name: 'Welcome' }] });
  return (
    <ScreenFrame
      {...frame}
      overlay={<ConfirmationBar />}
      header={
        <View className="flex-row items-center gap-2 px-5 py-3">
          <IconButton icon="chevron-back" name="Back" onPress={goBack} />
          <Text
            level={1}
            variant="heading"
            maxFontSizeMultiplier={actions ? 1.1 : 1.4}
            className="flex-1 pl-1"
          >
            {title}
          </Text>
          {actions}
        </View>
      }
    />
  );
}
