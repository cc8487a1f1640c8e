import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { Alert } from 'react-native';
import { phone as mockPhone, resetPhone } from './phone';

process.env.EXPO_PUBLIC_SERVER_URL = 'https://giaplai.example.test';
configure({ asyncUtilTimeout: 20_000 });

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-webview', () => ({
  __esModule: true,
  default: 'WebView',
  WebView: 'WebView',
}));
jest.mock('@/documents/engine/EngineDom', () => ({
  __esModule: true,
  default: require('./web-views').EngineDom,
}));
jest.mock('@/documents/viewer/ViewerDom', () => ({
  __esModule: true,
  default: require('./web-views').ViewerDom,
}));
jest.mock('@/documents/editor/EditorDom', () => ({
  __esModule: true,
  default: require('./web-views').EditorDom,
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('react-native-quick-crypto', () => ({ ...require('node:crypto'), install() {} }));
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
  useFonts: () => [true, null],
  renderToImageAsync: async () => ({ uri: 'icon.png' }),
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: mockPhone.language }],
}));

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (name: string) => mockPhone.keychain.get(name) ?? null,
  setItemAsync: async (name: string, secret: string) => void mockPhone.keychain.set(name, secret),
  deleteItemAsync: async (name: string) => void mockPhone.keychain.delete(name),
}));

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  refresh: async () => mockPhone.networkListeners.forEach((tell) => tell()),
  addEventListener(listener: (...state: object[]) => void) {
    const tell = () =>
      listener({ isConnected: mockPhone.online, isInternetReachable: mockPhone.online });
    mockPhone.networkListeners.add(tell);
    tell();
    return () => mockPhone.networkListeners.delete(tell);
  },
}));

jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: jest.fn(async () => undefined),
  enableAppSwitcherProtectionAsync: jest.fn(async () => undefined),
}));

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  getEnrolledLevelAsync: async () => Number(mockPhone.hasScreenLock),
  authenticateAsync: async () => ({ success: mockPhone.heldByOwner }),
}));

jest.mock('expo-clipboard', () => ({
  async setStringAsync(text: string) {
    mockPhone.clipboard = text;
    return true;
  },
}));

function mockCacheFile(folder: string, content: string | Uint8Array): string {
  const { File } = require('expo-file-system');
  const file = new File(Paths.cache, folder, crypto.randomUUID());
  file.create({ intermediates: true });
  file.write(content);
  return file.uri;
}

jest.mock('expo-document-picker', () => ({
  async getDocumentAsync() {
    if (!mockPhone.pickable) return { canceled: true, assets: null };
    const { name, mediaType, bytes } = mockPhone.pickable;
    return {
      canceled: false,
      assets: [{ name, mimeType: mediaType, uri: mockCacheFile('DocumentPicker', bytes) }],
    };
  },
}));

jest.mock('expo-print', () => ({
  async printToFileAsync({ html }: { html: string }) {
    mockPhone.printed.push(html);
    return { uri: mockCacheFile('Print', '%PDF-') };
  },
}));

jest.mock('expo-sharing', () => ({
  async shareAsync(uri: string) {
    const file = new (require('expo-file-system').File)(uri);
    mockPhone.shared.push({ name: file.name, bytes: await file.bytes() });
  },
}));

beforeEach(async () => {
  resetPhone();
  await AsyncStorage.clear();
  [Paths.document, Paths.cache]
    .flatMap((folder) => folder.list())
    .forEach((entry) => entry.delete());
  jest.spyOn(Alert, 'alert').mockReset();
});

// The preset's frames ask Jest for the time, which fails the run if the store's last one comes late.
globalThis.requestAnimationFrame = (draw) => setTimeout(() => draw(Date.now()), 0);

// The change feed and the store update screens on their own time, outside any act().
const print = console.error;
const logged = jest.spyOn(console, 'error').mockImplementation((...call) => {
  if (!String(call[0]).includes('not wrapped in act')) print(...call);
});

// The app survives a screen that crashes, but a test must not.
afterEach(() => {
  const crashes = logged.mock.calls.filter((call) => call.join().includes('ScreenBoundary')).length;
  logged.mockClear();
  expect({ crashes }).toEqual({ crashes: 0 });
});
