import type { Words } from './words';

export const nextStep = {
  approve: {
    vi: 'Phiên bản {{version}} đang chờ bạn chấp thuận.',
    en: 'Version {{version}} is waiting for your approval.',
  },
  sign: {
    vi: 'Các bên đã chấp thuận phiên bản {{version}}. Đến lượt bạn ký.',
    en: 'Every signer has approved version {{version}}. It is ready for your signature.',
  },
  counterSign: {
    vi: '{{names}} đề nghị “{{event}}” và đang chờ bạn trả lời.',
    en: '{{names}} proposed “{{event}}” and is waiting for your answer.',
  },
  othersApprove: {
    vi: 'Đang chờ {{names}} chấp thuận phiên bản {{version}}.',
    en: 'Waiting for {{names}} to approve version {{version}}.',
  },
  othersSign: { vi: 'Đang chờ {{names}} ký.', en: 'Waiting for {{names}} to sign.' },
  othersCounterSign: {
    vi: 'Đang chờ {{names}} ký xác nhận “{{event}}”.',
    en: 'Waiting for {{names}} to counter-sign “{{event}}”.',
  },
  claim: {
    vi: '{{names}} đã gửi khiếu nại vi phạm ngày {{date}}.',
    en: '{{names}} sent a breach claim on {{date}}.',
  },
  scheduled: {
    vi: '“{{event}}” sẽ có hiệu lực từ ngày {{date}}.',
    en: '“{{event}}” takes effect on {{date}}.',
  },
  tookEffect: {
    vi: '“{{event}}” có hiệu lực từ ngày {{date}}.',
    en: '“{{event}}” took effect on {{date}}.',
  },
  gaveNotice: {
    vi: '{{names}} đã gửi thông báo đơn phương chấm dứt từ ngày {{date}}.',
    en: '{{names}} gave notice of termination from {{date}}.',
  },
  concluded: { vi: 'Các bên đã ký xong ngày {{date}}.', en: 'Signed by all parties on {{date}}.' },
  starts: {
    vi: 'Các bên đã ký. Hợp đồng bắt đầu từ ngày {{date}}.',
    en: 'Signed by all parties. It starts on {{date}}.',
  },
  termEnded: {
    vi: 'Thời hạn đã kết thúc ngày {{date}}. Có thể gia hạn bằng phụ lục.',
    en: 'The term ended on {{date}}. An appendix can extend it.',
  },
  declined: {
    vi: 'Một người ký đã từ chối giao kết.',
    en: 'A signer declined before the last signature.',
  },
  withdrawn: { vi: 'Người tạo hợp đồng đã rút lại đề nghị.', en: 'The owner withdrew the offer.' },
  deadline_passed: {
    vi: 'Đã quá hạn ký mà chưa đủ chữ ký.',
    en: 'The deadline passed before everyone had signed.',
  },
  reviewer: {
    vi: 'Số thụ lý {{names}}. Bạn chỉ có quyền xem. Quyền xem qua ứng dụng kết thúc ngày {{date}}.',
    en: 'Case {{names}}. You can only read this contract. Access through the app ends on {{date}}.',
  },

  toApprove: { vi: 'Xem và chấp thuận', en: 'Review and approve' },
  toSign: { vi: 'Xem và ký hợp đồng', en: 'Review and sign' },
  toRead: { vi: 'Đọc hợp đồng', en: 'Read the contract' },
  toProposal: { vi: 'Xem đề nghị', en: 'View the proposal' },
  toClaim: { vi: 'Xem khiếu nại', en: 'View the claim' },
  toEvent: { vi: 'Xem chi tiết', en: 'View the details' },
} as const satisfies Words;
