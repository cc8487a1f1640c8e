import type { Language } from '../language';
import { contractTypes } from './terms';

type Words = Record<string, Record<Language, string>>;

export const status = {
  draft: { vi: 'Bản nháp', en: 'Draft' },
  negotiating: { vi: 'Đang đàm phán', en: 'Negotiating' },
  agreed: { vi: 'Đã thống nhất nội dung', en: 'Agreed' },
  signing: { vi: 'Đang ký', en: 'Signing' },
  not_started: { vi: 'Đã ký, chưa đến ngày bắt đầu', en: 'Signed, not yet started' },
  in_force: { vi: 'Đang có hiệu lực', en: 'In force' },
  suspended: { vi: 'Tạm ngừng thực hiện', en: 'Suspended' },
  term_ended: { vi: 'Đã hết thời hạn', en: 'Term ended' },
  terminated: { vi: 'Đã chấm dứt', en: 'Terminated' },
  cancelled: { vi: 'Đã hủy bỏ', en: 'Cancelled' },
  not_concluded: { vi: 'Không giao kết', en: 'Not concluded' },
  disputed: { vi: 'Đang tranh chấp', en: 'Disputed' },
} as const satisfies Words;

export const contractType = {
  sale: { vi: 'Mua bán hàng hóa', en: 'Sale of goods' },
  service: { vi: 'Dịch vụ', en: 'Services' },
  lease: { vi: 'Thuê tài sản', en: 'Lease' },
  nda: { vi: 'Bảo mật thông tin', en: 'Non-disclosure' },
  framework: { vi: 'Nguyên tắc', en: 'Framework' },
  loan: { vi: 'Vay tài sản', en: 'Loan' },
  employment: { vi: 'Lao động', en: 'Employment' },
  land: { vi: 'Quyền sử dụng đất', en: 'Land use rights' },
  housing: { vi: 'Nhà ở', en: 'Housing' },
  other: { vi: 'Loại khác', en: 'Other' },
} as const satisfies Words;

/** A type that has no name here is shown as it was typed. */
export function nameContractType(type: string, language: Language): string {
  const known = contractTypes.find((candidate) => candidate === type);
  return known ? contractType[known][language] : type;
}

export const role = {
  side: { vi: 'Bên {{side}}', en: 'Party {{side}}' },
  signer: { vi: 'Người ký', en: 'Signer' },
  viewer: { vi: 'Người xem', en: 'Viewer' },
  owner: { vi: 'Người tạo hợp đồng', en: 'Owner' },
  reviewer: { vi: 'Cán bộ Tòa án', en: 'Court reviewer' },
  legal_representative: { vi: 'Người đại diện theo pháp luật', en: 'Legal representative' },
  power_of_attorney: { vi: 'Người đại diện theo ủy quyền', en: 'Authorised representative' },
} as const satisfies Words;

export const eventState = {
  pending: { vi: 'Chờ các bên ký', en: 'Awaiting signatures' },
  scheduled: { vi: 'Chờ đến ngày hiệu lực', en: 'Scheduled' },
  effective: { vi: 'Đã có hiệu lực', en: 'In effect' },
  declined: { vi: 'Bị từ chối', en: 'Declined' },
  withdrawn: { vi: 'Đã rút lại', en: 'Withdrawn' },
  lapsed: { vi: 'Không còn áp dụng', en: 'Lapsed' },
  open_claim: { vi: 'Chưa giải quyết', en: 'Unresolved' },
  settled_claim: { vi: 'Đã giải quyết', en: 'Settled' },
} as const satisfies Words;

export const anchorStatus = {
  pending: { vi: 'Đang chờ ghi nhận', en: 'Pending' },
  confirmed: { vi: 'Đã ghi nhận', en: 'Recorded' },
  failed: { vi: 'Ghi nhận không thành công', en: 'Recording failed' },
} as const satisfies Words;
