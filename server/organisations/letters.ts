import type { User } from '@giaplai/core/accounts/user';
import { memberInvitationDays, type Organisation } from '@giaplai/core/organisations/organisation';
import type { Letter } from '../mail/letter';

type Addressee = Pick<User, 'email' | 'language'>;

export interface Stopped {
  keys: { name: string; userId: string | null }[];
  webhooks: { url: string }[];
  invitations: { email: string }[];
}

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

export function stoppedLetter(
  { email: to, language }: Addressee,
  { id, name }: Organisation,
  formerName: string,
  stopped: Stopped,
  publicUrl: string,
): Letter {
  const keys = stopped.keys.map((key) => `“${key.name}”`).join(', ');
  // The rest of an address may be a secret.
  const hosts = stopped.webhooks.map(({ url }) => new URL(url).host).join(', ');
  const invitees = stopped.invitations.map(({ email }) => email).join(', ');
  const url = `${publicUrl}/organisations/${id}`;
  const wording = {
    vi: {
      subject: `Những gì ${formerName} thiết lập cho ${name} đã dừng`,
      paragraphs: [
        `${formerName} không còn là quản trị viên của ${name}, nên những gì người này thiết lập đã dừng.`,
        keys &&
          `Khóa API đã thu hồi: ${keys}. Hãy tạo khóa mới trong mục Tích hợp và nhập vào phần mềm còn cần dùng. Cấp quyền “Đọc mọi hợp đồng” nếu phần mềm cần thấy những hợp đồng đã gửi trước đây.`,
        hosts &&
          `Webhook đã xóa: ${hosts}. Nếu địa chỉ là của tổ chức, hãy thêm lại trong mục Tích hợp để nhận mã bí mật mới.`,
        invitees && `Lời mời đã rút: ${invitees}. Hãy mời lại những ai cần tham gia.`,
      ].filter(Boolean),
      action: { label: 'Mở tổ chức', url },
      note: 'Thành viên, quản trị viên và người xem hợp đồng do người này thêm vẫn còn. Hãy rà soát lại.',
    },
    en: {
      subject: `What ${formerName} set up for ${name} has stopped`,
      paragraphs: [
        `${formerName} is no longer an administrator of ${name}, so what they set up has stopped.`,
        keys &&
          `API keys revoked: ${keys}. Make a new key under Integrations for any software that still needs one. Allow it to “Read all contracts” if it must see what it sent before.`,
        hosts &&
          `Webhooks deleted: ${hosts}. If the address is the organisation’s, add it again under Integrations, which gives it a new secret.`,
        invitees && `Invitations withdrawn: ${invitees}. Invite again whoever should join.`,
      ].filter(Boolean),
      action: { label: 'Open the organisation', url },
      note: 'The members, administrators and contract viewers that they added remain. Please review them.',
    },
  };
  return { to, language, ...wording[language] };
}
