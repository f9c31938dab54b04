import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import { anonymousError } from './anonymousError';
import type { CrashReports } from './crashReports';

/** Undefined in a build made without a Firebase project. */
export function startCrashlytics(): CrashReports | undefined {
  if (getApps().length === 0) return undefined;
  const crashlytics = getCrashlytics();

  // Crashlytics has just installed its handler for uncaught errors, which would send messages.
  const sendUncaught = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => sendUncaught(anonymousError(error), isFatal));

  return { report: (error) => recordError(crashlytics, anonymousError(error)) };
}
