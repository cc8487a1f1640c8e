import type { User } from '@giaplai/core/accounts/user';
import type { Letter } from '../mail/letter';

const wording = {
  vi: {
    subject: 'Tài khoản Giáp Lai của bạn đã đóng',
    paragraphs: [
      'Chúng tôi đã xóa thông tin đăng nhập, số điện thoại, ảnh giấy tờ và khuôn mặt, bản nháp và mẫu của bạn.',
      'Các hợp đồng bạn đã tham gia được giữ lại, cùng tên, email, chữ ký và ý kiến của bạn trong đó, vì chúng là chứng cứ của các bên khác. Chúng tôi cũng giữ bản ghi sự đồng ý và kết quả xác minh danh tính.',
    ],
    note: 'Căn cứ: Luật Bảo vệ dữ liệu cá nhân số 91/2025/QH15, Điều 14 và Điều 19.',
  },
  en: {
    subject: 'Your Giáp Lai account is closed',
    paragraphs: [
      'We have deleted your sign-in details, phone number, pictures of your ID and face, drafts and templates.',
      'The contracts that you took part in are kept, with your name, e-mail address, signatures and comments in them, because they are the other parties’ evidence. We also keep the record of your consent and the result of your identity check.',
    ],
    note: 'Grounds: Personal Data Protection Law 91/2025/QH15, Articles 14 and 19.',
  },
};

export function farewellLetter({ email: to, language }: User): Letter {
  return { to, language, ...wording[language] };
}
