import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { deferred } from '@/components/navigation/deferred';
import { Loading } from '@/components/ui/Loading';
import { selectOwner, selectSignedIn } from '@/store/account/slice';
import { useAppSelector } from '@/store/hooks';
import DeleteAccountScreen from '../screens/account/DeleteAccountScreen';
import EmailSignInScreen from '../screens/account/EmailSignInScreen';
import SignInLinkScreen from '../screens/account/SignInLinkScreen';
import UpgradeScreen from '../screens/account/UpgradeScreen';
import WelcomeScreen from '../screens/account/WelcomeScreen';
import PlanPreviewScreen from '../screens/plan/PlanPreviewScreen';
import PlanSessionScreen from '../screens/plan/PlanSessionScreen';
import StudyPreferencesScreen from '../screens/plan/StudyPreferencesScreen';
import NotificationSettingsScreen from '../screens/settings/NotificationSettingsScreen';
import PrivacyScreen from '../screens/settings/PrivacyScreen';
import EditSubmissionScreen from '../screens/submissions/EditSubmissionScreen';
import MoveOverdueScreen from '../screens/submissions/MoveOverdueScreen';
import NewSubmissionScreen from '../screens/submissions/NewSubmissionScreen';
import SubmissionScreen from '../screens/submissions/SubmissionScreen';
import FreeSessionScreen from '../screens/timer/FreeSessionScreen';
import EditClassScreen from '../screens/timetable/EditClassScreen';
import EditHolidayScreen from '../screens/timetable/EditHolidayScreen';
import TermScreen from '../screens/timetable/TermScreen';
import TimetableSettingsScreen from '../screens/timetable/TimetableSettingsScreen';
import type { Routes } from './routes';
import { Tabs } from './Tabs';

// These bring large libraries or are seldom opened, so Home does not wait for them.
const TimerScreen = deferred(() => import('../screens/timer/TimerScreen'), <Loading />);
const InsightsScreen = deferred(() => import('../screens/insights/InsightsScreen'), <Loading />);
const CalendarImportScreen = deferred(
  () => import('../screens/settings/CalendarImportScreen'),
  <Loading />,
);
const BackupScreen = deferred(() => import('../screens/settings/BackupScreen'), <Loading />);
const CalendarAddressScreen = deferred(
  () => import('../screens/settings/CalendarAddressScreen'),
  <Loading />,
);
const CoursesScreen = deferred(() => import('../screens/settings/CoursesScreen'), <Loading />);
const IntegrationsScreen = deferred(
  () => import('../screens/settings/IntegrationsScreen'),
  <Loading />,
);

const Stack = createNativeStackNavigator<Routes>();

export function RootStack(): ReactNode {
  const owner = useAppSelector(selectOwner);
  const isSignedIn = useAppSelector(selectSignedIn) !== null;
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {/* A new key closes every screen, so each owner starts afresh on Home or Welcome. */}
      <Stack.Group navigationKey={owner ?? 'nobody'}>
        {owner === null ? (
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
        ) : (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="NewSubmission" component={NewSubmissionScreen} />
            <Stack.Screen name="Submission" component={SubmissionScreen} />
            <Stack.Screen name="EditSubmission" component={EditSubmissionScreen} />
            <Stack.Screen name="MoveOverdue" component={MoveOverdueScreen} />
            <Stack.Screen name="PlanSession" component={PlanSessionScreen} />
            <Stack.Screen name="PlanPreview" component={PlanPreviewScreen} />
            <Stack.Screen name="StudyPreferences" component={StudyPreferencesScreen} />
            <Stack.Screen name="Insights" component={InsightsScreen} />
            <Stack.Screen name="FreeSession" component={FreeSessionScreen} />
            <Stack.Screen name="Timer" component={TimerScreen} />
            <Stack.Screen name="EditClass" component={EditClassScreen} />
            <Stack.Screen name="TimetableSettings" component={TimetableSettingsScreen} />
            <Stack.Screen name="Term" component={TermScreen} />
            <Stack.Screen name="EditHoliday" component={EditHolidayScreen} />
            <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
            <Stack.Screen name="Integrations" component={IntegrationsScreen} />
            <Stack.Screen name="Courses" component={CoursesScreen} />
            <Stack.Screen name="CalendarImport" component={CalendarImportScreen} />
            <Stack.Screen name="CalendarAddress" component={CalendarAddressScreen} />
            <Stack.Screen name="Backup" component={BackupScreen} />
            <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
            {!isSignedIn && <Stack.Screen name="Upgrade" component={UpgradeScreen} />}
          </>
        )}
        {!isSignedIn && <Stack.Screen name="EmailSignIn" component={EmailSignInScreen} />}
        <Stack.Screen name="SignInLink" component={SignInLinkScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
