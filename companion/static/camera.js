/** @type {typeof import('zxing-wasm/reader')} */
const { prepareZXingModule, readBarcodes } = await import(
  new URL('zxing/reader/index.js', import.meta.url).href
);

// Left to itself, the library would fetch this from a CDN.
prepareZXingModule({
  overrides: { locateFile: () => new URL('zxing/reader.wasm', import.meta.url).href },
});

/** @param {HTMLVideoElement} video */
async function textsInView(video) {
  const { videoWidth: width, videoHeight: height } = video;
  const pen = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!pen || width === 0) return [];
  pen.drawImage(video, 0, 0);
  const codes = await readBarcodes(pen.getImageData(0, 0, width, height), { formats: ['QRCode'] });
  return codes.map(({ text }) => text);
}

/**
 * Watches until it sees one of our QR codes. Null when the dialog is closed first.
 * @param {HTMLDialogElement} dialog
 */
export async function readCode(dialog) {
  const { prefix = '' } = dialog.dataset;
  const video = /** @type {HTMLVideoElement} */ (dialog.querySelector('video'));
  const stream = await navigator.mediaDevices.getUserMedia({ video: { width: 1280 } });
  try {
    video.srcObject = stream;
    dialog.showModal();
    await video.play();
    while (dialog.open) {
      const text = (await textsInView(video)).find((seen) => seen.startsWith(prefix));
      if (text) return text.slice(prefix.length);
      await new Promise((resume) => setTimeout(resume, 150));
    }
    return null;
  } finally {
    for (const track of stream.getTracks()) track.stop();
    dialog.close();
  }
}
