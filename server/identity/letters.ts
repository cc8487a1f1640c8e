import type { User } from '@giaplai/core/accounts/user';
import { kycReasonWording, type KycReason } from '@giaplai/core/identity/reasons';
import type { Letter } from '../mail/letter';
import type { Services } from '../services';

type Recipient = Pick<User, 'email' | 'language'>;

const wording = {
  vi: {
    verified: 'Danh tính của bạn đã được xác minh',
    verifiedBody: 'Từ bây giờ bạn có thể tạo, chấp thuận và ký hợp đồng.',
    openContracts: 'Mở danh sách hợp đồng',
    rejected: 'Xác minh danh tính không thành công',
    retry: 'Thử lại',
    waiting: 'Có hồ sơ xác minh đang chờ duyệt',
    waitingBody: 'Bạn sẽ không nhận thêm thư này cho đến khi hàng chờ được xử lý hết.',
    openDesk: 'Mở bàn xác minh',
  },
  en: {
    verified: 'Your identity is verified',
    verifiedBody: 'You can now create, approve and sign contracts.',
    openContracts: 'Open your contracts',
    rejected: 'Your identity could not be verified',
    retry: 'Try again',
    waiting: 'An identity check is waiting for a decision',
    waitingBody: 'You will get no more of these until the queue has been emptied.',
    openDesk: 'Open the desk',
  },
};

export function verifiedLetter({ publicUrl }: Services, { email, language }: Recipient): Letter {
  const words = wording[language];
  return {
    to: email,
    language,
    subject: words.verified,
    paragraphs: [words.verifiedBody],
    action: { label: words.openContracts, url: publicUrl },
  };
}

export function rejectedLetter(
  { publicUrl }: Services,
  { email, language }: Recipient,
  reason: KycReason,
): Letter {
  return {
    to: email,
    language,
    subject: wording[language].rejected,
    paragraphs: [kycReasonWording[reason][language]],
    action: { label: wording[language].retry, url: `${publicUrl}/identity` },
  };
}

export function queueOpenedLetter({ publicUrl }: Services, { email, language }: Recipient): Letter {
  const words = wording[language];
  return {
    to: email,
    language,
    subject: words.waiting,
    paragraphs: [words.waitingBody],
    action: { label: words.openDesk, url: publicUrl },
  };
}
