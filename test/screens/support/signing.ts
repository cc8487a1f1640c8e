import { act, fireEvent, screen } from '@testing-library/react-native';
import { fixedSigningCode } from '../../../dev/fixed-signing-code';
import { press, type } from './app';

export const expectHeading = async (name: string | RegExp) =>
  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();

export const expectText = async (text: string | RegExp) =>
  expect(await screen.findByText(text)).toBeOnTheScreen();

export async function draw(length = 200) {
  const pad = await screen.findByLabelText('Draw your signature here');
  const at = (locationX: number) => ({ nativeEvent: { locationX, locationY: 100 } });
  await act(async () => {
    fireEvent(pad, 'responderGrant', at(50));
    fireEvent(pad, 'responderMove', at(50 + length));
  });
}

export async function askForCode() {
  await press(/I have read this/, 'checkbox');
  await press('Sign electronically');
  await draw();
  await press('Send me a code');
}

export async function enterCode(code = fixedSigningCode) {
  await type('One-time code', code);
  await press('Confirm and sign');
}

export async function signOnScreen() {
  await askForCode();
  await enterCode();
  await expectHeading('You have signed');
}
