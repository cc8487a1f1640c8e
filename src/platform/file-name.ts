/** File systems allow 255 bytes, and a Vietnamese letter takes up to three. */
const MAX_STEM = 60;

/** A counterparty chooses an attachment's name, so it must not be able to name a folder. */
export function safeFileName(name: string): string {
  const clean = name.replace(/[\\/:*?"<>|%#\p{Cc}\p{Cf}]/gu, '-').replace(/^[.\s]+/, '');
  const extension = /\.\w{1,8}$/.exec(clean)?.[0] ?? '';
  const stem = [...clean.slice(0, clean.length - extension.length)].slice(0, MAX_STEM).join('');
  return (stem || 'giaplai') + extension;
}
