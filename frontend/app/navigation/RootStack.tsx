import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { deferred } from '@/components/navigation/deferred';
import { sceneLayout } from '@/components/navigation/sceneLayout';
import { Loading } from '@/components/ui/Loading';
import { selectOwner, selectSignedIn } from '@/store/account/slice';
import { useAppSelector } from '@/store/hooks';
import WelcomeScreen from '../screens/account/WelcomeScreen';
import type { Routes } from './routes';
import { Tabs } from './Tabs';

const InnerScreen = deferred(() => import('./InnerScreen'), <Loading />);
// These bring large libraries, which the other screens need not wait for.
const TimerScreen = deferred(() => import('../screens/timer/TimerScreen'), <Loading />);
const InsightsScreen = deferred(() => import('../screens/insights/InsightsScreen'), <Loading />);
const CalendarImportScreen = deferred(
  () => import('../screens/settings/CalendarImportScreen'),
  <Loading />,
);

const Stack = createNativeStackNavigator<Routes>();
// This leaves the hiding of covered screens to `sceneLayout`.
const presentation = Platform.OS === 'web' ? 'transparentModal' : 'card';

export function RootStack(): ReactNode {
  const owner = useAppSelector(selectOwner);
  const isSignedIn = useAppSelector(selectSignedIn) !== null;
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, presentation }}
      screenLayout={sceneLayout}
    >
      {/* A new key closes every screen, so each owner starts afresh on Home or Welcome. */}
      <Stack.Group navigationKey={owner ?? 'nobody'}>
        {owner === null ? (
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
        ) : (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="NewSubmission" component={InnerScreen} />
            <Stack.Screen name="Submission" component={InnerScreen} />
            <Stack.Screen name="EditSubmission" component={InnerScreen} />
            <Stack.Screen name="MoveOverdue" component={InnerScreen} />
            <Stack.Screen name="PlanSession" component={InnerScreen} />
            <Stack.Screen name="PlanPreview" component={InnerScreen} />
            <Stack.Screen name="StudyPreferences" component={InnerScreen} />
            <Stack.Screen name="Insights" component={InsightsScreen} />
            <Stack.Screen name="FreeSession" component={InnerScreen} />
            <Stack.Screen name="Timer" component={TimerScreen} />
            <Stack.Screen name="EditClass" component={InnerScreen} />
            <Stack.Screen name="TimetableSettings" component={InnerScreen} />
            <Stack.Screen name="Term" component={InnerScreen} />
            <Stack.Screen name="EditHoliday" component={InnerScreen} />
            <Stack.Screen name="NotificationSettings" component={InnerScreen} />
            <Stack.Screen name="Integrations" component={InnerScreen} />
            <Stack.Screen name="Courses" component={InnerScreen} />
            <Stack.Screen name="CalendarImport" component={CalendarImportScreen} />
            <Stack.Screen name="CalendarAddress" component={InnerScreen} />
            <Stack.Screen name="Backup" component={InnerScreen} />
            <Stack.Screen name="DeleteAccount" component={InnerScreen} />
            {!isSignedIn && <Stack.Screen name="Upgrade" component={InnerScreen} />}
          </>
        )}
        {!isSignedIn && <Stack.Screen name="EmailSignIn" component={InnerScreen} />}
        <Stack.Screen name="SignInLink" component={InnerScreen} />
        <Stack.Screen name="Privacy" component={InnerScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
