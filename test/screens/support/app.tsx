import type { Session } from '@giaplai/client/accounts/session';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import { ExpoRoot, useUnstableGlobalHref } from 'expo-router';
import { Alert } from 'react-native';
import { deviceLanguage, i18n } from '@/lang/i18n';
import { AppRoot } from '@/navigation/AppRoot';
import { returnLink } from '@/platform/return-link';
import { saveSession } from '@/session/stored-session';
import type { MemoryApi } from './memory-api';
import { phone } from './phone';

let href = '';

/** Starts the app, with its real routes. Without a person it finds what the phone has stored. */
export async function openApp(api: MemoryApi, person: Session | null = null, path = '/') {
  if (person) await saveSession(person);
  returnLink.set(null);
  await i18n.changeLanguage(deviceLanguage());
  function RootLayout() {
    href = useUnstableGlobalHref();
    return <AppRoot api={api} crypto={api.crypto} deviceName="Test phone" />;
  }
  const context = getMockContext({ appDir: 'src/app', overrides: { _layout: RootLayout } });
  render(<ExpoRoot context={context} location={path} />);
  await screen.findAllByRole('heading');
}

export function expectRoute(expected: string) {
  return waitFor(() => expect(href).toBe(expected));
}

/** Waits until the control is there and enabled. */
export async function press(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => void fireEvent.press(control));
}

export async function type(label: string | RegExp, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(field, text));
}

/** Answers the system alert that `useConfirm` shows on a phone. */
export async function answerAlert(label: string) {
  const alert = jest.mocked(Alert.alert);
  await waitFor(() => expect(alert).toHaveBeenCalled());
  const buttons = alert.mock.lastCall![2]!;
  expect(buttons.map(({ text }) => text)).toContain(label);
  alert.mockClear();
  await act(async () => buttons.find(({ text }) => text === label)!.onPress!());
}

export async function setOnline(online: boolean) {
  phone.online = online;
  await act(() => NetInfo.refresh());
}
