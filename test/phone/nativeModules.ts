import 'react-native-gesture-handler/jestSetup';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));

// Nothing is laid out in jest, so the list is told that a phone's screen holds about ten rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

jest.mock('expo-crypto', () => {
  const { createHash, randomUUID, webcrypto } = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID,
    getRandomValues: (bytes) => webcrypto.getRandomValues(bytes),
    digestStringAsync: async (_, text, { encoding }) =>
      createHash('sha256').update(text).digest(encoding),
  };
});
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB' }],
  getCalendars: () => [
    { timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone, uses24hourClock: true },
  ],
}));
jest.mock('expo-linking', () => {
  const { launchUrl } = jest.requireActual('./launchUrl');
  return {
    ...jest.requireActual('expo-linking'),
    createURL: (path) => `foredue://${path}`,
    getLinkingURL: () => launchUrl.value,
    useLinkingURL: () => jest.requireActual('react').useState(launchUrl.value)[0],
    clearInitialURL: () => (launchUrl.value = null),
  };
});

// Android's picker dialogs. A test says what the next one answers.
const dialog = { open: jest.fn() };
for (const name of ['Date', 'Time', 'MaterialDate', 'MaterialTime'])
  NativeModules[`RNC${name}Picker`] = dialog;

configure({ asyncUtilTimeout: 10_000 });
beforeEach(() => AsyncStorage.clear());
