import axios from 'axios';
import { loadAsset } from '@/documents/dom/load-asset';

jest.mock('@/documents/dom/asset-url', () => ({ assetUrl: (path) => path }));
afterEach(() => jest.useRealTimers());

test('a font may come slowly, and is given up after 15 seconds of silence', async () => {
  jest.useFakeTimers();
  const get = jest
    .spyOn(axios, 'get')
    .mockImplementation(
      (_, { signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)),
    );
  const loading = loadAsset('fonts/regular.ttf');
  const { signal, onDownloadProgress } = get.mock.lastCall[1];
  for (let chunk = 0; chunk < 4; chunk++) {
    jest.advanceTimersByTime(14_000);
    onDownloadProgress();
  }
  expect(signal.aborted).toBe(false);
  jest.advanceTimersByTime(15_000);
  await expect(loading).rejects.toMatchObject({ code: 'timed_out' });
});
