import { getApp } from '@react-native-firebase/app';
import * as crashlytics from '@react-native-firebase/crashlytics';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Directory, File, Paths } from 'expo-file-system';
import * as Haptics from 'expo-haptics';
import { router } from 'expo-router';
import { preventScreenCaptureAsync } from 'expo-screen-capture';
import { AppState, Platform, type AppStateStatus } from 'react-native';
import { crashReports } from '@/platform/crash-reports';
import { pickFile } from '@/platform/files';
import { signInAs } from './support/accounts';
import { answerAlert, expectRoute, openApp, press } from './support/app';
import { expoCamera } from './support/camera';
import { MemoryApi, type TestPerson } from './support/memory-api';
import { phone } from './support/phone';

jest.mock('@react-native-firebase/app', () => ({ getApp: jest.fn().mockReturnValue({}) }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => 'instance'),
  deleteUnsentReports: jest.fn(),
  setCrashlyticsCollectionEnabled: jest.fn(),
}));
jest.mock('expo-camera', () => require('./support/camera').expoCamera);
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(() => Promise.reject(new Error('This phone cannot vibrate'))),
}));
jest.mock('expo-constants', () => {
  const real = jest.requireActual('expo-constants');
  return {
    ...real,
    __esModule: true,
    default: { ...real.default, expoConfig: { scheme: 'giaplai', extra: {} } },
  };
});

const switchState = Platform.OS === 'ios' ? 'value' : 'on';
const listeners = new Set<(state: AppStateStatus) => void>();
let api: MemoryApi;
let an: TestPerson;
beforeEach(async () => {
  jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  Constants.expoConfig!.extra!.hasFirebase = false;
  api = new MemoryApi();
  an = await api.signUp();
});

const become = (state: AppStateStatus) => act(async () => listeners.forEach((tell) => tell(state)));
const settings = () => screen.queryByRole('heading', { name: 'Settings' });

async function turn(label: string, on: boolean) {
  const control = await screen.findByLabelText(label);
  await act(async () => void fireEvent(control, 'valueChange', on));
}

async function leaveFor(seconds: number) {
  const clock = jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime() - seconds * 1000);
  await become('background');
  clock.mockRestore();
  await become('active');
}

test('the app switcher is shown nothing of the screen', async () => {
  await openApp(api, an, '/settings');
  if (Platform.OS === 'android') return expect(preventScreenCaptureAsync).toHaveBeenCalled();
  await become('inactive');
  expect(screen.getByRole('heading', { name: 'Giáp Lai' })).toBeOnTheScreen();
  await become('active');
  expect(screen.queryByRole('heading', { name: 'Giáp Lai' })).toBeNull();
});

test('the lock is off until chosen, and then asks for the owner after a minute away', async () => {
  await openApp(api, an, '/settings');
  await leaveFor(3600);
  expect(settings()).not.toBeNull();

  await turn('Lock the app', true);
  phone.heldByOwner = false;
  await leaveFor(10);
  expect(settings()).not.toBeNull();
  await leaveFor(61);
  await press('Unlock');
  await leaveFor(1);
  expect(settings()).toBeNull();

  phone.heldByOwner = true;
  await press('Unlock');
  expect(settings()).not.toBeNull();
});

test('a locked app starts locked, and the password is a way back in', async () => {
  await openApp(api, an, '/settings');
  await turn('Lock the app', true);
  screen.unmount();
  phone.heldByOwner = false;
  await openApp(api, null, '/settings');
  expect(screen.getByText('The app is locked.')).toBeOnTheScreen();
  expect(screen.queryByText(an.user.email)).toBeNull();

  await press('Sign in again with a password');
  await press('Sign out');
  await expectRoute('/sign-in');
  await signInAs(an);
  expect(await screen.findByText('No contracts yet')).toBeOnTheScreen();
});

test('a phone with no screen lock cannot turn the lock on', async () => {
  phone.hasScreenLock = false;
  await openApp(api, an, '/settings');
  await turn('Lock the app', true);
  expect(screen.getByText(/Set a screen lock/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Lock the app')).toHaveProp(switchState, false);
});

test('without Firebase’s files, crash reports are neither offered nor loaded', async () => {
  await crashReports.start();
  await openApp(api, an, '/settings');
  await screen.findByLabelText('Lock the app');
  expect(screen.queryByLabelText('Send crash reports')).toBeNull();
  expect(crashlytics.getCrashlytics).not.toHaveBeenCalled();
});

test('crash reports are on only while the user who agreed is signed in', async () => {
  Constants.expoConfig!.extra!.hasFirebase = true;
  const { deleteUnsentReports, setCrashlyticsCollectionEnabled } = jest.mocked(crashlytics);
  const expectReporting = (on: boolean) =>
    waitFor(() => {
      expect(setCrashlyticsCollectionEnabled).toHaveBeenLastCalledWith('instance', on);
      expect(getApp().automaticDataCollectionEnabled).toBe(on);
    });
  async function handOverTo(person: TestPerson) {
    await press('Sign out');
    await answerAlert('Sign out');
    await expectReporting(false);
    await signInAs(person);
    await screen.findByText('No contracts yet');
    await act(async () => router.navigate('/settings'));
    return screen.findByLabelText('Send crash reports');
  }

  await openApp(api, an, '/settings');
  await expectReporting(false);
  await turn('Send crash reports', true);
  await expectReporting(true);
  // Crashes from before the agreement are dropped first.
  expect(deleteUnsentReports.mock.invocationCallOrder[1]).toBeLessThan(
    setCrashlyticsCollectionEnabled.mock.invocationCallOrder[1],
  );

  expect(await handOverTo(await api.signUp())).toHaveProp(switchState, false);
  await expectReporting(false);
  expect(await handOverTo(an)).toHaveProp(switchState, true);
  await expectReporting(true);
});

test('a crash reaches Crashlytics with its frames and without its message, until that is withdrawn', async () => {
  Constants.expoConfig!.extra!.hasFirebase = true;
  const [earlier, crash, report] = [ErrorUtils.getGlobalHandler(), jest.fn(), jest.fn()];
  ErrorUtils.setGlobalHandler(crash);
  crashlytics.getCrashlytics.mockImplementationOnce(() => ErrorUtils.setGlobalHandler(report));
  await crashReports.start();
  await crashReports.setAgreed(true);
  ErrorUtils.getGlobalHandler()(new TypeError('MARKER pays\n    at MARKER 10:30:00'), true);
  ErrorUtils.getGlobalHandler()({ email: 'MARKER' }, true);
  await crashReports.setAgreed(false);
  ErrorUtils.getGlobalHandler()(new RangeError('MARKER'), true);
  ErrorUtils.setGlobalHandler(earlier);
  expect(crash.mock.calls).toEqual([[new Error('RangeError'), true]]);

  const reports = report.mock.calls.map(([{ message, stack }]) => message + stack);
  expect(reports).toEqual([
    expect.stringMatching(/TypeError\n.*phone-privacy/),
    expect.any(String),
  ]);
  expect(reports.join()).not.toContain('MARKER');
});

test('the scanner’s camera is off in the background, under the lock and under another screen', async () => {
  const cameras = () => screen.UNSAFE_queryAllByType(expoCamera.CameraView).length;
  await openApp(api, an, '/settings');
  await turn('Lock the app', true);
  await act(async () => router.push('/verify/scan'));
  await waitFor(() => expect(cameras()).toBe(1));
  await become('background');
  expect(cameras()).toBe(0);
  await become('active');

  phone.heldByOwner = false;
  await leaveFor(61);
  expect(cameras()).toBe(0);
  phone.heldByOwner = true;
  await press('Unlock');
  expect(cameras()).toBe(1);
  await act(async () => router.push('/info/faq'));
  expect(cameras()).toBe(0);
});

test('files that a crash left behind are removed at the next start', async () => {
  const files = [
    'Shared',
    'DocumentPicker',
    'Print',
    'Camera',
    'ImagePicker',
    'ImageManipulator',
  ].map((folder) => new File(Paths.cache, folder, 'left.bin'));
  files.forEach((file) => file.create({ intermediates: true }));
  await openApp(api);
  await waitFor(() => expect(files.filter(({ exists }) => exists)).toEqual([]));
});

test('picking leaves no copy of a file, even of one that is too large to read', async () => {
  const inbox = new File(Paths.document.parentDirectory, 'tmp/vn.giaplai.app-Inbox/gia.pdf');
  if (Platform.OS === 'ios') inbox.create({ intermediates: true });
  phone.pickable = { name: 'gia.pdf', mediaType: 'application/pdf', bytes: new Uint8Array(11) };
  expect(await pickFile(undefined, 10)).toMatchObject({ size: 11 });
  expect(new Directory(Paths.cache, 'DocumentPicker').list()).toEqual([]);
  expect(inbox.exists).toBe(false);
});

test('a refused form is felt', async () => {
  await openApp(api, an, '/contracts/new');
  await press('Send invites');
  await waitFor(() => expect(Haptics.notificationAsync).toHaveBeenLastCalledWith('error'));
});
