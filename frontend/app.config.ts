import 'tsx/cjs';
import path from 'node:path';
import type { ExpoConfig } from 'expo/config';
import { PRIVACY_MANIFEST } from './config/privacyManifest';
import { PALETTES } from './theme/tokens';

const { page, action } = PALETTES.dark;
const { GOOGLE_SERVICES_JSON, GOOGLE_SERVICES_PLIST } = process.env as Record<
  string,
  string | undefined
>;

// Firebase's plugins fail without its files, and its Swift packages can't be linked statically.
const firebasePlugins: NonNullable<ExpoConfig['plugins']> =
  GOOGLE_SERVICES_JSON || GOOGLE_SERVICES_PLIST
    ? [
        ['@react-native-firebase/app', { ios: { disableSPM: true } }],
        '@react-native-firebase/crashlytics',
        [
          'expo-build-properties',
          { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
        ],
      ]
    : [];

export default function appConfig({ projectRoot }: { projectRoot: string }): ExpoConfig {
  const asset = (name: string): string =>
    `./${path.relative(projectRoot, path.join(__dirname, 'assets', name))}`;
  return {
    name: 'Foredue',
    slug: 'foredue',
    scheme: 'foredue',
    version: '1.0.0',
    icon: asset('icon.png'),
    userInterfaceStyle: 'automatic',
    backgroundColor: page,
    ios: {
      bundleIdentifier: 'app.foredue',
      supportsTablet: true,
      googleServicesFile: GOOGLE_SERVICES_PLIST,
      config: { usesNonExemptEncryption: false },
      infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
      privacyManifests: PRIVACY_MANIFEST,
    },
    android: {
      package: 'app.foredue',
      googleServicesFile: GOOGLE_SERVICES_JSON,
      adaptiveIcon: {
        foregroundImage: asset('mark.png'),
        monochromeImage: asset('mark.png'),
        backgroundColor: action,
      },
      // A device backup would carry the session token.
      allowBackup: false,
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    experiments: { reactCompiler: true },
    web: { output: 'single', favicon: asset('logo.png'), themeColor: page },
    plugins: [
      ['expo-splash-screen', { image: asset('logo.png'), imageWidth: 112, backgroundColor: page }],
      ['expo-notifications', { icon: asset('notification.png'), color: action }],
      ['expo-secure-store', { faceIDPermission: false }],
      'expo-background-task',
      'expo-localization',
      'expo-sqlite',
      'expo-web-browser',
      '@react-native-community/datetimepicker',
      ...firebasePlugins,
    ],
  };
}
