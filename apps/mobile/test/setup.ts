import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';
import '../src/i18n';

// The GPX reader's decoder takes a global Buffer to mean Node. Loaded without one, it runs as it does on a phone.
const nodeBuffer = Buffer;
globalThis.Buffer = undefined;
require('@exodus/bytes/encoding.js');
globalThis.Buffer = nodeBuffer;

configure({ asyncUtilTimeout: 30_000 });

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
jest.mock('expo-secure-store', () => require('./phone').secureStore);
jest.mock('expo-file-system', () => require('./phone').fileSystem);
jest.mock('expo-file-system/legacy', () => require('./phone').legacyFileSystem);
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), createURL: () => 'racestory://' }));
jest.mock('expo-crypto', () => ({ getRandomBytes: require('node:crypto').randomBytes }));
jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ status: 'undetermined' })),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: () => null,
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('expo-av', () => ({
  Video: 'Video',
  ResizeMode: { CONTAIN: 'contain', COVER: 'cover' },
  Audio: { setAudioModeAsync: async () => undefined, Sound: { createAsync: jest.fn() } },
}));
