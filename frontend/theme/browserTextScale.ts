import { Platform } from 'react-native';

/** A browser's text size setting. A phone's is `fontScale`, which React Native applies by itself. */
export const browserTextScale =
  Platform.OS === 'web' ? parseFloat(getComputedStyle(document.documentElement).fontSize) / 16 : 1;
