import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { sceneLayout } from '@/components/navigation/sceneLayout';
import { TabBar } from '@/components/navigation/TabBar';
import { useIsWide } from '@/hooks/device/useIsWide';
import PlanScreen from '../screens/plan/PlanScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import HomeScreen from '../screens/submissions/HomeScreen';
import TimetableScreen from '../screens/timetable/TimetableScreen';
import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactNode {
  const isWide = useIsWide();
  return (
    <Tab.Navigator
      backBehavior="history"
      screenLayout={sceneLayout}
      screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
      tabBar={(props) => <TabBar {...props} isRail={isWide} />}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Plan" component={PlanScreen} />
      <Tab.Screen name="Timetable" component={TimetableScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
