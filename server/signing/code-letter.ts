import type { User } from '@giaplai/core/accounts/user';
import type { Statement } from '@giaplai/core/contracts/statements';
import type { Language } from '@giaplai/core/language';
import { nameRecord } from '@giaplai/core/notices/wording';
import { detailOf } from '@giaplai/core/rules/detail';
import { signingCodeRules } from '@giaplai/core/signing/endpoints';
import type { Letter } from '../mail/letter';

/** Says what the code signs, so that nobody can be talked into giving it for something else. */
export function codeLetter(
  { email, language }: User,
  title: string,
  statement: Statement,
  code: string,
): Letter {
  const record = nameRecord(detailOf(statement), language);
  const minutes = signingCodeRules.validMinutes;
  const wording: Record<Language, Pick<Letter, 'subject' | 'paragraphs' | 'note'>> = {
    vi: {
      subject: `Mã OTP để ký: ${title}`,
      paragraphs: [
        `Nhập mã dưới đây để ký ${record} của “${title}”.`,
        `Mã băm của nội dung: ${statement.bodySha256}`,
      ],
      note: `Mã có hiệu lực trong ${minutes} phút. Không cung cấp mã cho bất kỳ ai. Nếu bạn không yêu cầu mã này, hãy đổi mật khẩu ngay.`,
    },
    en: {
      subject: `Your code to sign: ${title}`,
      paragraphs: [
        `Enter this code to sign ${record} of “${title}”.`,
        `The content’s hash: ${statement.bodySha256}`,
      ],
      note: `It is valid for ${minutes} minutes. Give it to nobody. If you did not ask for it, change your password now.`,
    },
  };
  return { to: email, language, code, ...wording[language] };
}
