import { refuseUnless } from '@giaplai/core/errors/refusal';
import { limits } from '@giaplai/core/limits';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { safeFileName } from './file-name';
import type { Files } from './types';

const SHARED = 'Shared';
/** Ours, and those that the pickers, the printer and the camera write to. */
const TEMPORARY_FOLDERS = [
  SHARED,
  'DocumentPicker',
  'Print',
  'Camera',
  'ImagePicker',
  'ImageManipulator',
];
const A4_POINTS = { width: 595, height: 842 };
/** For iOS. Android takes its margins from the page's own styles. */
const margins = { top: 45, right: 45, bottom: 45, left: 45 };

function removeFolder(name: string): void {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
}

/** iOS first copies a picked file into the app's tmp folder, and no library removes it there. */
function removeSystemCopies(): void {
  if (Platform.OS !== 'ios') return;
  const tmp = new Directory(Paths.document.parentDirectory, 'tmp');
  for (const entry of tmp.exists ? tmp.list() : [])
    if (/-Inbox$|^WK(Web)?FileUpload/.test(entry.name)) entry.delete();
}

async function takeBytes(file: File, maxBytes = Infinity): Promise<Uint8Array> {
  try {
    refuseUnless(file.size <= maxBytes, 'file_too_large');
    return await file.bytes();
  } finally {
    file.delete();
  }
}

export const removeTemporaryFiles: Files['removeTemporaryFiles'] = () => {
  TEMPORARY_FOLDERS.forEach(removeFolder);
  removeSystemCopies();
};

export const pickFile: Files['pickFile'] = async (mediaTypes, maxBytes = limits.fileBytes) => {
  const picked = (await getDocumentAsync({ type: mediaTypes })).assets?.[0];
  if (!picked) return null;
  const copy = new File(picked.uri);
  const { size } = copy;
  // Begun here so that the copy goes even if nobody reads it. `read` reports a failure.
  const reading = takeBytes(copy, maxBytes);
  reading.catch(() => {});
  removeSystemCopies();
  return {
    name: picked.name,
    mediaType: picked.mimeType ?? 'application/octet-stream',
    size,
    read: () => reading,
  };
};

export const saveFile: Files['saveFile'] = async ({ name, mediaType, bytes }) => {
  removeFolder(SHARED);
  // expo-file-system leaves square brackets unescaped, and Android refuses such an address.
  const fileName = safeFileName(name).replaceAll('[', '(').replaceAll(']', ')');
  const file = new File(Paths.cache, SHARED, fileName);
  file.create({ intermediates: true });
  file.write(bytes);
  try {
    await shareAsync(file.uri, { mimeType: mediaType, dialogTitle: name });
  } finally {
    // On Android the receiving app may still be reading, so there the file waits for the next sweep.
    if (Platform.OS === 'ios') removeFolder(SHARED);
  }
};

export const printHtml: Files['printHtml'] = async (html, name) => {
  const { uri } = await printToFileAsync({ html, ...A4_POINTS, margins });
  await saveFile({ name, mediaType: 'application/pdf', bytes: await takeBytes(new File(uri)) });
};
