import type { Words } from './words';

/** Named as the fields of `Terms` are. */
export const terms = {
  title: { vi: 'Tên hợp đồng', en: 'Title' },
  type: { vi: 'Loại hợp đồng', en: 'Type' },
  number: { vi: 'Số hợp đồng', en: 'Contract number' },
  valueVnd: { vi: 'Giá trị hợp đồng', en: 'Value' },
  startDate: { vi: 'Ngày bắt đầu', en: 'Start date' },
  endDate: { vi: 'Ngày kết thúc', en: 'End date' },
  deadline: { vi: 'Hạn ký', en: 'Signing deadline' },
  signInOrder: { vi: 'Ký theo thứ tự', en: 'Sign in order' },
  requireVideoKyc: { vi: 'Yêu cầu xác minh qua video', en: 'Require Video KYC' },
  requireVerifiedViewers: {
    vi: 'Người xem phải xác minh danh tính',
    en: 'Require verified viewers',
  },
  attachments: { vi: 'Tệp đính kèm', en: 'Attachments' },
  overruled: {
    vi: 'Cả hai bản đều sửa: {{names}}. Thay đổi của bạn đã thay cho thay đổi ở bản kia; hãy xem lại trước khi gửi.',
    en: 'Changed in both: {{names}}. Your change replaced the other; check it before you send.',
  },
  yes: { vi: 'Có', en: 'Yes' },
  no: { vi: 'Không', en: 'No' },
} as const satisfies Words;
