import { getDocumentAsync } from 'expo-document-picker';
import { safeFileName } from './file-name';
import type { Files } from './types';

/** Long enough for a browser to begin the download. */
const DOWNLOAD_START_MS = 60_000;

let printFrame: HTMLIFrameElement | undefined;

export const removeTemporaryFiles: Files['removeTemporaryFiles'] = () => printFrame?.remove();

export const pickFile: Files['pickFile'] = async (mediaTypes) => {
  const picked = (await getDocumentAsync({ type: mediaTypes, base64: false })).assets?.[0];
  if (!picked?.file) return null;
  const { file, uri } = picked;
  URL.revokeObjectURL(uri);
  return {
    name: file.name,
    mediaType: file.type || 'application/octet-stream',
    size: file.size,
    read: async () => new Uint8Array(await file.arrayBuffer()),
  };
};

export const saveFile: Files['saveFile'] = async ({ name, bytes }) => {
  // Never its own media type: a counterparty's HTML must not be able to open under our origin.
  const href = URL.createObjectURL(
    new Blob([bytes as BlobPart], { type: 'application/octet-stream' }),
  );
  Object.assign(document.createElement('a'), { href, download: safeFileName(name) }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
};

export const printHtml: Files['printHtml'] = async (html, name) => {
  removeTemporaryFiles();
  const frame = (printFrame = document.createElement('iframe'));
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
  await new Promise((onload) =>
    document.body.append(Object.assign(frame, { title: name, srcdoc: html, onload })),
  );
  await frame.contentDocument?.fonts.ready;
  frame.contentWindow?.print();
};
