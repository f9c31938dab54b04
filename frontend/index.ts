import { defineCanvasTask } from './app/canvasTask';
import { startApp } from './app/startApp';
import { startCrashlytics } from './services/crashReports/crashlytics';
import { deviceServices } from './services/deviceServices';

const services = deviceServices(process.env.EXPO_PUBLIC_API_URL ?? '');

defineCanvasTask(startApp({ ...services, crashReports: startCrashlytics() }));
