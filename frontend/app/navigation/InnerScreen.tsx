import type { ComponentType, ReactNode } from 'react';
import DeleteAccountScreen from '../screens/account/DeleteAccountScreen';
import EmailSignInScreen from '../screens/account/EmailSignInScreen';
import SignInLinkScreen from '../screens/account/SignInLinkScreen';
import UpgradeScreen from '../screens/account/UpgradeScreen';
import PlanPreviewScreen from '../screens/plan/PlanPreviewScreen';
import PlanSessionScreen from '../screens/plan/PlanSessionScreen';
import StudyPreferencesScreen from '../screens/plan/StudyPreferencesScreen';
import BackupScreen from '../screens/settings/BackupScreen';
import CalendarAddressScreen from '../screens/settings/CalendarAddressScreen';
import CoursesScreen from '../screens/settings/CoursesScreen';
import IntegrationsScreen from '../screens/settings/IntegrationsScreen';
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
import type { ScreenProps } from './routes';

const SCREENS = {
  NewSubmission: NewSubmissionScreen,
  Submission: SubmissionScreen,
  EditSubmission: EditSubmissionScreen,
  MoveOverdue: MoveOverdueScreen,
  PlanSession: PlanSessionScreen,
  PlanPreview: PlanPreviewScreen,
  StudyPreferences: StudyPreferencesScreen,
  FreeSession: FreeSessionScreen,
  EditClass: EditClassScreen,
  TimetableSettings: TimetableSettingsScreen,
  Term: TermScreen,
  EditHoliday: EditHolidayScreen,
  NotificationSettings: NotificationSettingsScreen,
  Integrations: IntegrationsScreen,
  Courses: CoursesScreen,
  CalendarAddress: CalendarAddressScreen,
  Backup: BackupScreen,
  DeleteAccount: DeleteAccountScreen,
  Upgrade: UpgradeScreen,
  EmailSignIn: EmailSignInScreen,
  SignInLink: SignInLinkScreen,
  Privacy: PrivacyScreen,
};

type Props = ScreenProps<keyof typeof SCREENS>;

/**
 * The screens that open over the tabs, as one piece for a browser to fetch. Were each its own
 * piece, all the code that they share would load ahead of Home.
 */
export default function InnerScreen(props: Props): ReactNode {
  const Screen = SCREENS[props.route.name] as ComponentType<Props>;
  return <Screen {...props} />;
}
