import { languageSchema, type Language } from '@giaplai/core/language';
import type { Notice } from '@giaplai/core/notices/notice';
import { placeOf } from '@giaplai/core/notices/place';
import { wordHappening } from '@giaplai/core/notices/wording';
import type { Letter } from '../mail/letter';

const open = { vi: 'Mở hợp đồng', en: 'Open the contract' };
const noContent = {
  vi: 'Nội dung hợp đồng được mã hóa và không bao giờ được gửi qua thư.',
  en: 'The contract’s content is encrypted and is never sent by mail.',
};
const signUp = {
  vi: 'Hãy tạo tài khoản Giáp Lai bằng địa chỉ email này để đọc hợp đồng.',
  en: 'Create a Giáp Lai account with this address to read it.',
};

/** Without an account the recipient's language is unknown, so the letter has both. */
export function noticeLetter(
  notice: Notice,
  { to, language }: { to: string; language: Language | null },
  publicUrl: string,
): Letter {
  const languages = language ? [language] : languageSchema.options;
  const inEach = (words: Record<Language, string>): string[] => languages.map((one) => words[one]);
  const isNewcomer = !language && notice.kind === 'invited';
  const sentences = languages.map((one) => wordHappening(notice, one));
  const path = isNewcomer ? `/invite/${notice.contractId}` : placeOf(notice);
  const hasPlace = isNewcomer || (language && notice.kind !== 'party_removed');
  return {
    to,
    language: language ?? 'vi',
    subject: `${notice.contractTitle}: ${sentences.join(' / ')}`,
    heading: notice.contractTitle,
    paragraphs: languages.map((one, index) =>
      [sentences[index], isNewcomer && signUp[one]].filter(Boolean).join(' '),
    ),
    action: hasPlace ? { label: inEach(open).join(' / '), url: publicUrl + path } : undefined,
    note: inEach(noContent).join(' '),
  };
}
