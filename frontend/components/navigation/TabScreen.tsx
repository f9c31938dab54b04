import type { ReactNode } from 'react';
import { View } from 'react-native';
import { OfflineBanner } from '../account/OfflineBanner';
import { ConfirmationBar } from '../feedback/ConfirmationBar';
import { TimerBar } from '../timer/TimerBar';
import { ScreenFrame, type ScreenFrameProps } from '../ui/ScreenFrame';
import { Text } from '../ui/Text';

interface Props extends Pick<ScreenFrameProps, 'scrolls' | 'fullWidth' | 'children'> {
  title: string;
  subtitle?: string;
  /** Icon buttons at the top right. */
  actions?: ReactNode;
}

/** One of the four tabs: a large title, the offline banner, and the way to a running timer. */
export function TabScreen({ title, subtitle, actions, ...frame }: Props): ReactNode {
  return (
    <>
      <ScreenFrame
        {...frame}
        overlay={<ConfirmationBar />}
        reachesBottom={false}
        header={
          <View className="gap-3 px-5 pb-3 pt-5">
            <View className="flex-row flex-wrap items-center justify-between gap-x-2">
              <Text level={1} variant="title" maxFontSizeMultiplier={1.3}>
                {title}
              </Text>
              <View className="flex-row gap-2">{actions}</View>
              {!!subtitle && (
                <Text variant="small" tone="quiet" className="w-full">
                  {subtitle}
                </Text>
              )}
            </View>
            <OfflineBanner />
          </View>
        }
      />
      <TimerBar className="w-full max-w-column self-center px-5 py-2" />
    </>
  );
}
