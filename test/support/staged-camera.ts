import type { CaptureKind } from '@giaplai/core/identity/capture';
import type { Page } from '@playwright/test';
import type { Pictures } from '../../dev/identity/specimen';

// As text, because the loader of the screenshots would rewrite a function.
const stage = `
  const canvas = Object.assign(document.createElement('canvas'), { width: 1600, height: 1200 });
  const picture = new Image();
  const draw = () => {
    const pen = canvas.getContext('2d');
    const width = picture.width > picture.height ? 1600 : 1200;
    const height = (width * picture.height) / picture.width;
    pen.fillRect(0, 0, 1600, 1200);
    if (picture.width) pen.drawImage(picture, (1600 - width) / 2, (1200 - height) * 0.3, width, height);
  };
  setInterval(draw, 200);
  navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
  globalThis.holdUp = async (source) => {
    picture.src = source;
    await picture.decode();
    for (let frame = 0; frame < 3; frame++) {
      await new Promise((shown) => document.querySelector('video').requestVideoFrameCallback(shown));
    }
  };
`;

declare const holdUp: (source: string) => Promise<void>;

/** Chromium's own fake camera plays one file, which cannot answer a random challenge. */
export async function stageCamera(
  page: Page,
  pictures: Pictures,
): Promise<(kind: CaptureKind) => Promise<void>> {
  await page.evaluate(`{${stage}}; null`);
  return (kind) =>
    page.evaluate(
      (source) => holdUp(source),
      `data:image/jpeg;base64,${pictures[kind].toString('base64')}`,
    );
}
