import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { startApp } from '@/app/startApp';
import { deviceServices } from '@/services/deviceServices';
import { fillEmptyTrial } from './fillEmptyTrial';

/** A phone reaches the backend on the computer that serves it the app. */
function backendUrl(): string {
  if (Platform.OS === 'web') return location.origin;
  const [host] = (Constants.expoConfig?.hostUri ?? 'localhost').split(':');
  return `http://${host}:${process.env.EXPO_PUBLIC_API_PORT}`;
}

const store = startApp(deviceServices(backendUrl()));
if (process.env.EXPO_PUBLIC_SAMPLE_TERM) fillEmptyTrial(store);
