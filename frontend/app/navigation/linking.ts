import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { createURL, getLinkingURL } from 'expo-linking';
import { CONSENT_RETURN } from '@foredue/core/api/auth';
import type { Routes, TabRoutes } from './routes';

/** The parent tab of a screen, by the first segment of its path. The default is Home. */
const PARENT_TABS = new Map<string | undefined, keyof TabRoutes>([
  ['plan', 'Plan'],
  ['insights', 'Plan'],
  ['timer', 'Plan'],
  ['timetable', 'Timetable'],
  ['settings', 'Settings'],
  ['privacy', 'Settings'],
]);

/** Selects the parent tab under a deep-linked screen, so that Back returns to that tab. */
const getStateWithParentTab: typeof getStateFromPath = (path, config) => {
  // SignInLinkScreen reads the token from the fragment itself.
  const pathWithoutFragment = path.replace(/#.*/, '');
  const state = getStateFromPath(pathWithoutFragment, config);
  const parentTab = PARENT_TABS.get(/[a-z]+/.exec(pathWithoutFragment)?.[0]);
  const [tabsRoute, screenRoute] = state?.routes ?? [];
  if (!parentTab || !tabsRoute || !screenRoute) return state;
  const tabsState = { routes: [{ name: parentTab }] };
  return { ...state, routes: [{ ...tabsRoute, state: tabsState }, screenRoute] };
};

export const linking: LinkingOptions<Routes> = {
  prefixes: [createURL('')],
  // The default discards the launch URL if the native call takes more than 150 ms.
  getInitialURL: getLinkingURL,
  // The consent request is waiting for this one.
  filter: (url) => !url.startsWith(CONSENT_RETURN.app),
  getStateFromPath: getStateWithParentTab,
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
