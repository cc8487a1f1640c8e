import { execFileSync } from 'node:child_process';
import { TextDecoder } from 'node:util';
import { anchorEndpoints } from '@giaplai/core/anchors/endpoints';
import { Refusal } from '@giaplai/core/errors/refusal';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { readQrCodes } from '@/documents/dom/read-qr-codes';
import { expectRoute, openApp } from './support/app';
import { camera, expoCamera } from './support/camera';
import { MemoryApi } from './support/memory-api';
import { engineTasks } from './support/web-views';

jest.mock('expo-camera', () => require('./support/camera').expoCamera);
jest.mock('@/documents/dom/load-asset', () => ({
  loadAsset: (path) => require('node:fs/promises').readFile(`public/document-assets/${path}`),
}));
// A web view's, which unlike Expo's knows UTF-16.
Object.assign(globalThis, { TextDecoder });

const appUrl = 'https://giaplai.example.test';
const program = ['--import', 'tsx', 'test/screens/support/photograph-page.ts', appUrl];
const { code, wifi, unfocused, readable } = JSON.parse(
  execFileSync(process.execPath, program, { encoding: 'utf8', maxBuffer: 20_000_000 }),
);

async function openScanner() {
  const api = new MemoryApi();
  for (const endpoint of [anchorEndpoints.lookUp, anchorEndpoints.network])
    api.on(endpoint, () => Promise.reject(new Refusal('unreachable')));
  await openApp(api, null, '/verify/scan');
  return (await waitFor(() => screen.UNSAFE_getByType(expoCamera.CameraView))).props;
}

test.each(Object.keys(readable))('the code is read in a %s picture of the page', async (kind) => {
  expect(await readQrCodes(readable[kind])).toEqual([`${appUrl}/check/${code}`]);
});

test('scanning passes over a haze and another code, opens the look-up and leaves no picture', async () => {
  engineTasks.readQrCodes.mockImplementation(readQrCodes);
  camera.scene = unfocused;
  const { onBarcodeScanned } = await openScanner();
  // On Android this property would start ML Kit.
  expect(!!onBarcodeScanned).toBe(Platform.OS === 'ios');
  if (!onBarcodeScanned) await waitFor(() => expect(engineTasks.readQrCodes).toHaveBeenCalled());

  async function aimAt(scene: string) {
    camera.scene = scene;
    const [data] = await readQrCodes(scene);
    await act(async () => onBarcodeScanned?.({ data }));
  }
  await aimAt(wifi);
  expect(await screen.findByText(/not the QR code of a Giáp Lai/)).toBeOnTheScreen();
  await aimAt(readable.tilted);
  await expectRoute(`/check/${code}`);
  expect(Paths.cache.list()).toEqual([]);
});

test('a scanner that cannot work says so', async () => {
  engineTasks.readQrCodes.mockRejectedValue(new Error('This web view has no WebAssembly'));
  const { onMountError } = await openScanner();
  if (Platform.OS === 'ios') await act(async () => onMountError());
  expect(await screen.findByText(/Go back and type the look-up code/)).toBeOnTheScreen();
});
