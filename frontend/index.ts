import { startApp } from './app/startApp';
import { startCrashlytics } from './services/crashReports/crashlytics';
import { deviceServices } from './services/deviceServices';

startApp({
  ...deviceServices(process.env.EXPO_PUBLIC_API_URL ?? ''),
  crashReports: startCrashlytics(),
});
