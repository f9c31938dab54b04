import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LinkAttentionBanner } from '../integrations/LinkAttentionBanner';
import { RemindersOffBanner } from '../reminders/RemindersOffBanner';
import { OverdueBanner } from './OverdueBanner';

export function HomeNotices(): ReactNode {
  return (
    <View className="gap-2.5 px-5">
      <LinkAttentionBanner />
      <RemindersOffBanner dismissable />
      <OverdueBanner />
      {/* Gives the last notice its gap, and takes no room when there is none. */}
      <View />
    </View>
  );
}
