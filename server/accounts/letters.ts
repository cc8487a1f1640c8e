import { mailedCodeMinutes } from '@giaplai/core/accounts/endpoints';
import type { User } from '@giaplai/core/accounts/user';
import type { Language } from '@giaplai/core/language';
import type { Letter } from '../mail/letter';

type Wording = Record<Language, Pick<Letter, 'subject' | 'paragraphs' | 'note'>>;

const codeWording: Wording = {
  vi: {
    subject: 'Mã xác nhận Giáp Lai của bạn',
    paragraphs: [
      `Nhập mã này để xác nhận địa chỉ email. Mã có hiệu lực trong ${mailedCodeMinutes} phút.`,
    ],
    note: 'Đừng đưa mã này cho bất kỳ ai. Nếu bạn không yêu cầu mã, hãy bỏ qua thư này.',
  },
  en: {
    subject: 'Your Giáp Lai confirmation code',
    paragraphs: [
      `Enter this code to confirm your e-mail address. It is valid for ${mailedCodeMinutes} minutes.`,
    ],
    note: 'Give this code to nobody. If you did not ask for it, ignore this e-mail.',
  },
};

const alertWording = {
  password: {
    vi: {
      subject: 'Mật khẩu của bạn đã được đổi',
      paragraphs: ['Mật khẩu Giáp Lai của bạn vừa được đổi. Các thiết bị khác đã bị đăng xuất.'],
      note: 'Nếu không phải bạn, hãy đặt lại mật khẩu ngay bằng mã gửi qua email và mã khôi phục.',
    },
    en: {
      subject: 'Your password was changed',
      paragraphs: [
        'Your Giáp Lai password has just been changed, and your other devices were signed out.',
      ],
      note: 'If this was not you, reset it now with an e-mailed code and your recovery code.',
    },
  },
  recoveryCode: {
    vi: {
      subject: 'Mã khôi phục của bạn đã được thay',
      paragraphs: [
        'Tài khoản Giáp Lai của bạn vừa có mã khôi phục mới. Mã cũ không còn dùng được.',
      ],
      note: 'Nếu không phải bạn, hãy đổi mật khẩu và tạo mã khôi phục mới ngay trong Cài đặt.',
    },
    en: {
      subject: 'Your recovery code was replaced',
      paragraphs: ['Your Giáp Lai account has a new recovery code. The old one no longer works.'],
      note: 'If this was not you, change your password and make a new recovery code in Settings now.',
    },
  },
  keys: {
    vi: {
      subject: 'Tài khoản của bạn có khóa mới',
      paragraphs: [
        'Tài khoản Giáp Lai của bạn vừa được tạo khóa mới. Các thiết bị khác đã bị đăng xuất.',
        'Các hợp đồng trước đây sẽ mở lại sau khi bạn xác minh lại danh tính và một bên khác xác nhận khóa mới.',
      ],
      note: 'Nếu không phải bạn, hãy bảo vệ hộp thư này, rồi báo ngay cho các đối tác và đơn vị vận hành.',
    },
    en: {
      subject: 'Your account has new keys',
      paragraphs: [
        'New keys have just been made for your Giáp Lai account, and your other devices were signed out.',
        'Earlier contracts open again once you have verified your identity again and another party has confirmed the new keys.',
      ],
      note: 'If this was not you, secure this mailbox, then tell your counterparties and the operator at once.',
    },
  },
} satisfies Record<string, Wording>;

export function codeLetter(to: string, language: Language, code: string): Letter {
  return { to, language, code, ...codeWording[language] };
}

export function alertLetter({ email, language }: User, changed: keyof typeof alertWording): Letter {
  return { to: email, language, ...alertWording[changed][language] };
}
