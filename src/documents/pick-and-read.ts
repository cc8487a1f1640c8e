import type { PlainFile } from '@giaplai/client/files/stored-file';
import { refuseUnless } from '@giaplai/core/errors/refusal';
import { limits } from '@giaplai/core/limits';
import { pickFile } from '@/platform/files';

export async function pickAndRead(mediaTypes?: string[]): Promise<PlainFile | null> {
  const picked = await pickFile(mediaTypes);
  if (!picked) return null;
  refuseUnless(picked.size > 0, 'file_empty');
  refuseUnless(picked.size <= limits.fileBytes, 'file_too_large');
  return { name: picked.name, mediaType: picked.mediaType, bytes: await picked.read() };
}
