import type { HappeningKind } from '../contracts/happenings';
import type { EventType } from '../contracts/statements';
import type { Language } from '../language';

export type Sentence = Record<Language, string>;

export const sentences: Record<HappeningKind, Sentence> = {
  version_proposed: {
    vi: '{actor} đã đề xuất phiên bản {version}.',
    en: '{actor} proposed version {version}.',
  },
  invited: {
    vi: '{actor} đã mời {person} tham gia hợp đồng.',
    en: '{actor} invited {person} to the contract.',
  },
  party_joined: { vi: '{person} đã tham gia.', en: '{person} joined.' },
  party_removed: {
    vi: '{actor} đã đưa {person} ra khỏi hợp đồng.',
    en: '{actor} removed {person} from the contract.',
  },
  party_left: {
    vi: '{person} không còn thay mặt bên mình trong hợp đồng.',
    en: '{person} no longer acts for their side.',
  },
  ownership_moved: {
    vi: '{actor} đã chuyển quyền quản lý hợp đồng cho {person}.',
    en: '{actor} made {person} the owner.',
  },
  access_shared: {
    vi: '{actor} đã cấp quyền đọc nội dung cho {person}.',
    en: '{actor} gave {person} access to the content.',
  },
  key_confirmed: {
    vi: '{actor} đã xác nhận khóa mới của {person}.',
    en: '{actor} confirmed the new keys of {person}.',
  },
  link_created: {
    vi: '{actor} đã tạo liên kết mời cho {person}.',
    en: '{actor} made an invitation link for {person}.',
  },
  reminded: {
    vi: '{actor} nhắc {person} rằng hợp đồng đang chờ phản hồi.',
    en: '{actor} reminded {person} that the contract awaits an answer.',
  },
  commented: {
    vi: '{actor} đã nêu ý kiến về phiên bản {version}.',
    en: '{actor} commented on version {version}.',
  },
  approved: {
    vi: '{actor} đã chấp thuận phiên bản {version}.',
    en: '{actor} approved version {version}.',
  },
  agreed: {
    vi: '{actor} là người chấp thuận sau cùng. Phiên bản {version} đã sẵn sàng để ký.',
    en: '{actor} gave the last approval. Version {version} is ready to sign.',
  },
  signed: { vi: '{actor} đã ký phiên bản {version}.', en: '{actor} signed version {version}.' },
  concluded: {
    vi: '{actor} là người ký sau cùng. Hợp đồng đã được giao kết.',
    en: '{actor} gave the last signature. The contract is concluded.',
  },
  declined: {
    vi: '{actor} đã từ chối giao kết hợp đồng.',
    en: '{actor} declined to conclude the contract.',
  },
  withdrawn: { vi: '{actor} đã rút lại đề nghị giao kết.', en: '{actor} withdrew the offer.' },
  deadline_passed: {
    vi: 'Đã quá hạn ký. Hợp đồng không được giao kết.',
    en: 'The signing deadline passed. The contract was not concluded.',
  },
  event_proposed: {
    vi: '{actor} đã đề nghị “{event}” từ ngày {date}.',
    en: '{actor} proposed “{event}” from {date}.',
  },
  event_signed: {
    vi: '{actor} đã ký xác nhận “{event}”.',
    en: '{actor} counter-signed “{event}”.',
  },
  event_scheduled: {
    vi: '{actor} là người ký sau cùng. “{event}” sẽ có hiệu lực từ ngày {date}.',
    en: '{actor} gave the last signature. “{event}” takes effect on {date}.',
  },
  event_effective: {
    vi: '{actor} là người ký sau cùng. “{event}” có hiệu lực từ ngày {date}.',
    en: '{actor} gave the last signature. “{event}” took effect on {date}.',
  },
  event_declined: { vi: '{actor} đã từ chối “{event}”.', en: '{actor} declined “{event}”.' },
  event_withdrawn: {
    vi: '{actor} đã rút lại đề nghị “{event}”.',
    en: '{actor} withdrew the proposal “{event}”.',
  },
  event_lapsed: {
    vi: '“{event}” không còn áp dụng vì tình trạng hợp đồng đã thay đổi.',
    en: '“{event}” lapsed because it no longer fits the contract.',
  },
  term_ending: {
    vi: 'Hợp đồng sẽ hết thời hạn vào ngày {date}.',
    en: 'The contract’s term ends on {date}.',
  },
  term_ended: {
    vi: 'Hợp đồng đã hết thời hạn vào ngày {date}.',
    en: 'The contract’s term ended on {date}.',
  },
  anchor_confirmed: {
    vi: 'Mã băm của {record} đã được ghi nhận trên blockchain.',
    en: 'A fingerprint of {record} was recorded on the blockchain.',
  },
  anchor_failed: {
    vi: 'Sau 24 giờ vẫn chưa ghi nhận được {record} trên blockchain. Nội dung đã ký không bị ảnh hưởng; có thể thử lại.',
    en: 'The blockchain record of {record} was not made within 24 hours. What was signed is unaffected, and it can be retried.',
  },
  anchor_retried: {
    vi: '{actor} đã yêu cầu ghi nhận lại {record} trên blockchain.',
    en: '{actor} retried the blockchain record of {record}.',
  },
  court_granted: {
    vi: '{actor} đã cấp quyền xem cho {person} ({court}, số thụ lý {case}) đến ngày {date}.',
    en: '{actor} gave {person} ({court}, case {case}) access until {date}.',
  },
  court_renewed: {
    vi: '{actor} đã gia hạn quyền xem của {person} ({court}, số thụ lý {case}) đến ngày {date}.',
    en: '{actor} renewed the access of {person} ({court}, case {case}) until {date}.',
  },
  court_revoked: {
    vi: '{actor} đã thu hồi quyền xem đã cấp cho {person} ({court}, số thụ lý {case}).',
    en: '{actor} revoked the grant to {person} ({court}, case {case}).',
  },
  court_expired: {
    vi: 'Quyền xem đã cấp cho {person} ({court}, số thụ lý {case}) hết hạn ngày {date}.',
    en: 'The grant to {person} ({court}, case {case}) expired on {date}.',
  },
  court_read: {
    vi: '{actor} ({court}, số thụ lý {case}) đã xem hợp đồng.',
    en: '{actor} ({court}, case {case}) read the contract.',
  },
};

/** One side's own act is told as that, with no word on whether it is well founded. */
export const oneSidedSentences: Partial<Record<EventType, Sentence>> = {
  unilateral_termination: {
    vi: '{actor} đã gửi thông báo đơn phương chấm dứt từ ngày {date}.',
    en: '{actor} gave notice of termination from {date}.',
  },
  breach_claim: {
    vi: '{actor} đã gửi khiếu nại vi phạm hợp đồng.',
    en: '{actor} sent a breach claim.',
  },
  claim_withdrawal: { vi: '{actor} đã rút khiếu nại.', en: '{actor} withdrew a claim.' },
  representative_change: {
    vi: '{actor} đã thay đổi người đại diện của bên mình.',
    en: '{actor} changed their side’s representative.',
  },
};

export const specialSentences = {
  oneSidedSigned: { vi: '{actor} đã ký “{event}”.', en: '{actor} signed “{event}”.' },
  dateCame: {
    vi: '“{event}” có hiệu lực từ ngày {date}.',
    en: '“{event}” took effect on {date}.',
  },
  replied: { vi: '{actor} đã phản hồi về “{event}”.', en: '{actor} replied to “{event}”.' },
  left: { vi: '{actor} đã rời khỏi hợp đồng.', en: '{actor} left the contract.' },
  usedLink: {
    vi: '{actor} đã mở nội dung bằng liên kết mời.',
    en: '{actor} opened the content with an invitation link.',
  },
  fileRead: {
    vi: '{actor} ({court}, số thụ lý {case}) đã mở tệp của hợp đồng.',
    en: '{actor} ({court}, case {case}) opened files of the contract.',
  },
} satisfies Record<string, Sentence>;

export const versionName: Sentence = { vi: 'phiên bản', en: 'version' };
