import type { User } from '@giaplai/core/accounts/user';
import { memberInvitationDays, type Organisation } from '@giaplai/core/organisations/organisation';
import type { Letter } from '../mail/letter';

type Addressee = Pick<User, 'email' | 'language'>;

export function invitationLetter(
  { email: to, language }: Addressee,
  { name, taxCode }: Organisation,
  { fullName, email }: User,
  publicUrl: string,
): Letter {
  const url = `${publicUrl}/organisations`;
  const wording = {
    vi: {
      subject: `Lời mời tham gia ${name}`,
      paragraphs: [
        `${fullName} (${email}) mời bạn tham gia ${name}, mã số thuế ${taxCode}, trên Giáp Lai.`,
        `Hãy đăng nhập hoặc đăng ký bằng địa chỉ email này để trả lời trong ${memberInvitationDays} ngày.`,
      ],
      action: { label: 'Xem lời mời', url },
      note: 'Tên tổ chức và mã số thuế do tổ chức tự khai. Nếu bạn không biết người mời, hãy bỏ qua thư này.',
    },
    en: {
      subject: `Invitation to join ${name}`,
      paragraphs: [
        `${fullName} (${email}) invites you to join ${name}, tax code ${taxCode}, on Giáp Lai.`,
        `Sign in or sign up with this e-mail address to answer within ${memberInvitationDays} days.`,
      ],
      action: { label: 'See the invitation', url },
      note: 'An organisation declares its own name and tax code. If you do not know the sender, ignore this e-mail.',
    },
  };
  return { to, language, ...wording[language] };
}

export function removalLetter({ email: to, language }: Addressee, { name }: Organisation): Letter {
  const wording = {
    vi: {
      subject: `Bạn không còn là thành viên của ${name}`,
      paragraphs: [
        `Quản trị viên đã đưa bạn ra khỏi ${name}. Bạn không còn mở được các hợp đồng của tổ chức.`,
        'Các chữ ký bạn đã ký vẫn giữ nguyên. Tài khoản và hợp đồng riêng của bạn không thay đổi.',
      ],
    },
    en: {
      subject: `You are no longer a member of ${name}`,
      paragraphs: [
        `An administrator has removed you from ${name}. You can no longer open its contracts.`,
        'The signatures that you gave stand. Your account and your own contracts are unchanged.',
      ],
    },
  };
  return { to, language, ...wording[language] };
}
