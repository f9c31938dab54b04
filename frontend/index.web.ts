import { startApp } from './app/startApp';
import { deviceServices } from './services/deviceServices';

startApp(deviceServices(location.origin));
