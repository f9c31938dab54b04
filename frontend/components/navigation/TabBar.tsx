import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { feelSelection } from '@/services/device/haptics';
import { Icon } from '../ui/Icon';
import { Logo } from '../ui/Logo';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const ICONS = { Home: 'home', Plan: 'calendar', Timetable: 'grid', Settings: 'settings' } as const;

const BAR = { frame: 'border-t', list: 'flex-row', tab: 'flex-1 gap-0.5 pb-2 pt-2.5', chosen: '' };
const RAIL = {
  frame: 'w-56 border-r px-3',
  list: 'gap-1',
  tab: 'flex-row gap-3 rounded-2xl px-4 py-3',
  chosen: 'bg-card',
};

/** The four tabs: along the bottom of a phone, and down the side of a wide window. */
export function TabBar({
  state,
  navigation,
  insets,
  isRail,
}: BottomTabBarProps & { isRail: boolean }): ReactNode {
  const look = isRail ? RAIL : BAR;
  return (
    <View
      role="navigation"
      className={`border-line bg-page ${look.frame}`}
      style={{
        paddingBottom: insets.bottom,
        marginLeft: insets.left,
        paddingTop: isRail ? insets.top : 0,
      }}
    >
      {isRail && (
        <View className="flex-row items-center gap-3 px-3 py-6">
          <Logo size={36} />
          <Text variant="heading">Foredue</Text>
        </View>
      )}
      <View role="tablist" className={look.list}>
        {Object.entries(ICONS).map(([name, icon]) => {
          const isChosen = state.routeNames[state.index] === name;
          const tone = isChosen ? 'accent' : 'quiet';
          const open = (): void => {
            feelSelection();
            navigation.navigate(name);
          };
          return (
            <Touchable
              key={name}
              // VoiceOver has no word for a tab.
              role={Platform.OS === 'ios' ? 'button' : 'tab'}
              aria-label={name}
              aria-selected={isChosen}
              onPress={open}
              className={`items-center ${look.tab} ${isChosen ? look.chosen : ''}`}
            >
              <Icon name={isChosen ? icon : `${icon}-outline`} size={24} tone={tone} />
              <Text
                variant={isRail ? 'strong' : 'badge'}
                tone={tone}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
              >
                {name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
