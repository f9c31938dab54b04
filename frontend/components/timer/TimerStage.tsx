import { useIsFocused, useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { inkOn, translucent } from '@/theme/subjectColors';
import { useTheme } from '@/theme/useTheme';
import { RoundControl } from './RoundControl';

/** The whole screen, easing from the page's colour into the subject's. */
export function TimerStage({ color, children }: { color: string; children: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const { colors, reducesMotion } = useTheme();
  const { top, bottom, left } = useSafeAreaInsets();
  const ink = inkOn(color);
  const isDeep = ink === colors.white;
  // Shading away from the text's colour can only add contrast.
  const shade = isDeep ? colors.navy : colors.white;
  const easeIn = useMemo(
    () => ({
      animationName: { from: { backgroundColor: colors.page } },
      animationDuration: reducesMotion ? 0 : 400,
    }),
    [colors.page, reducesMotion],
  );

  return (
    <Animated.View
      style={{ flex: 1, backgroundColor: color, paddingTop: top, paddingBottom: bottom, ...easeIn }}
    >
      {useIsFocused() && <StatusBar style={isDeep ? 'light' : 'dark'} />}
      <LinearGradient
        colors={[translucent(shade, 0.22), translucent(shade, 0)]}
        style={StyleSheet.absoluteFill}
      />
      <View className="items-start px-5 py-3" style={{ marginLeft: left }}>
        <RoundControl
          quiet
          icon="chevron-down"
          label="Close timer"
          ink={ink}
          onPress={() => navigation.goBack()}
        />
      </View>
      <ScrollView contentContainerClassName="w-full max-w-column grow justify-center self-center px-5 pb-12">
        {children}
      </ScrollView>
    </Animated.View>
  );
}
