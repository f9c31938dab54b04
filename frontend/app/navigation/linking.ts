import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { CONSENT_RETURN } from '@foredue/core/api/auth';
import type { Routes } from './routes';

export const linking: LinkingOptions<Routes> = {
  prefixes: [createURL('')],
  // The consent request is waiting for this one.
  filter: (url) => !url.startsWith(CONSENT_RETURN.app),
  // A sign-in link's token is in the fragment, which its screen reads for itself.
  getStateFromPath: (path, config) => getStateFromPath(path.replace(/#.*/, ''), config),
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Home: '', Plan: 'plan', Timetable: 'timetable', Settings: 'settings' } },
      NewSubmission: 'submissions/new',
      MoveOverdue: 'submissions/overdue',
      Submission: 'submissions/:id',
      EditSubmission: 'submissions/:id/edit',
      PlanSession: 'plan/session',
      PlanPreview: 'plan/week',
      StudyPreferences: 'settings/study',
      Insights: 'insights',
      FreeSession: 'timer/new',
      Timer: 'timer/:id',
      EditClass: { path: 'timetable/class', parse: { weekday: Number, period: Number } },
      TimetableSettings: 'timetable/settings',
      Term: 'timetable/term',
      EditHoliday: 'timetable/holiday',
      NotificationSettings: 'settings/notifications',
      Integrations: 'settings/integrations',
      Courses: 'settings/integrations/courses',
      CalendarImport: 'settings/import',
      CalendarAddress: 'settings/calendar',
      Backup: 'settings/backup',
      DeleteAccount: 'settings/delete',
      Upgrade: 'settings/upgrade',
      Privacy: 'privacy',
      Welcome: 'welcome',
      EmailSignIn: 'sign-in/email',
      SignInLink: 'sign-in',
    },
  },
};
