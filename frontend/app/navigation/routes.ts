import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Week } from '@foredue/core/timetable/timetable';

export type TabRoutes = Record<'Home' | 'Plan' | 'Timetable' | 'Settings', undefined>;

export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  NewSubmission: { classId?: string } | undefined;
  Submission: { id: string };
  EditSubmission: { id: string };
  MoveOverdue: undefined;
  PlanSession: { submissionId?: string; sessionId?: string } | undefined;
  PlanPreview: undefined;
  StudyPreferences: undefined;
  Insights: undefined;
  FreeSession: { submissionId?: string } | undefined;
  Timer: { id: string };
  EditClass: { id?: string; weekday?: number; period?: number; week?: Week } | undefined;
  TimetableSettings: undefined;
  Term: undefined;
  EditHoliday: { id?: string } | undefined;
  NotificationSettings: undefined;
  Integrations: undefined;
  Courses: undefined;
  CalendarImport: undefined;
  CalendarAddress: undefined;
  Backup: undefined;
  DeleteAccount: undefined;
  Privacy: undefined;
  Welcome: undefined;
  Upgrade: undefined;
  EmailSignIn: undefined;
  SignInLink: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
