import type { Words } from './words';

export const court = {
  title: { vi: 'Quyền xem của Tòa án', en: 'Court access' },
  intro: {
    vi: 'Mỗi bên có thể cho một cán bộ Tòa án đọc hợp đồng này, gồm mọi phiên bản, ý kiến, tệp đính kèm, sự kiện và chữ ký. Các bên đều được thông báo và thấy từng lần xem.',
    en: 'Either side can let a court reviewer read this contract: every version, comment, attachment, event and signature. All parties are told, and see each read.',
  },
  newGrant: { vi: 'Cấp quyền xem cho Tòa án', en: 'Give a reviewer access' },
  court: { vi: 'Tên Tòa án', en: 'Court name' },
  caseNumber: { vi: 'Số thụ lý', en: 'Case number' },
  caseExample: { vi: 'Ví dụ: 123/2027/TLST-KDTM', en: 'For example 123/2027/TLST-KDTM' },
  duration: { vi: 'Thời hạn', en: 'Duration' },
  days: { vi: '{{days}} ngày', en: '{{days}} days' },
  noCourts: {
    vi: 'Chưa có cán bộ Tòa án nào có tài khoản. Hãy đề nghị đơn vị vận hành Giáp Lai mời cán bộ phụ trách vụ việc của bạn.',
    en: 'No court reviewer has an account yet. Ask the operator of Giáp Lai to invite the one who has your case.',
  },
  grant: { vi: 'Cấp quyền xem', en: 'Grant access' },
  grantQuestion: { vi: 'Cho {{name}} đọc hợp đồng này?', en: 'Let {{name}} read this contract?' },
  grantConsequence: {
    vi: 'Quyền xem qua ứng dụng kết thúc ngày {{date}}. Những gì đã được đọc hoặc lưu lại thì không thể thu hồi.',
    en: 'Access through the app ends on {{date}}. What was read or saved cannot be recalled.',
  },
  granted: { vi: 'Đã cấp quyền xem', en: 'Access granted' },

  grants: { vi: 'Quyền xem đã cấp', en: 'Grants' },
  active: { vi: 'Được xem đến {{date}}', en: 'Access until {{date}}' },
  revoked: { vi: 'Đã thu hồi ngày {{date}}', en: 'Revoked on {{date}}' },
  expired: { vi: 'Đã hết hạn ngày {{date}}', en: 'Expired on {{date}}' },
  grantedBy: { vi: 'Người cấp', en: 'Granted by' },
  renew: { vi: 'Gia hạn', en: 'Renew' },
  renewQuestion: { vi: 'Gia hạn quyền xem?', en: 'Renew this access?' },
  revoke: { vi: 'Thu hồi quyền xem', en: 'Revoke access' },
  revokeQuestion: { vi: 'Thu hồi quyền xem này?', en: 'Revoke this access?' },
  revokeConsequence: {
    vi: 'Quyền xem này kết thúc ngay. Quyền do bên khác cấp, và những gì đã được đọc hoặc lưu lại, không bị ảnh hưởng.',
    en: 'This grant ends at once. Another side’s grant, and what was already read or saved, are not affected.',
  },
  reads: { vi: 'Các lần xem', en: 'Log of reads' },
  noReads: {
    vi: 'Chưa có cán bộ nào mở hợp đồng.',
    en: 'No reviewer has opened the contract yet.',
  },
  earlierReads: { vi: 'Xem các lần trước', en: 'Show earlier reads' },
} as const satisfies Words;
