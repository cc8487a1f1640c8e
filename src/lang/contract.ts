import type { Words } from './words';

export const contract = {
  title: { vi: 'Hợp đồng', en: 'Contract' },
  missing: { vi: 'Không mở được hợp đồng này', en: 'This contract is not available' },
  missingHint: {
    vi: 'Hợp đồng đã bị xóa, quyền xem của bạn đã kết thúc, hoặc lời mời được gửi tới một địa chỉ email khác.',
    en: 'It was deleted, your access has ended, or the invitation went to another e-mail address.',
  },
  toList: { vi: 'Về danh sách hợp đồng', en: 'Go to your contracts' },
  signedInAs: { vi: 'Bạn đang đăng nhập bằng {{email}}', en: 'You are signed in as {{email}}' },
  otherAccount: { vi: 'Dùng tài khoản khác', en: 'Use another account' },
  readOnly: { vi: 'Chỉ xem', en: 'Read-only' },
  notarisation: {
    vi: 'Loại hợp đồng này có thể phải công chứng hoặc chứng thực. Việc ký trên ứng dụng không thay thế thủ tục đó.',
    en: 'This type of contract may have to be notarised or certified. Signing here does not replace that.',
  },

  documents: { vi: 'Tài liệu', en: 'Documents' },
  version: { vi: 'Phiên bản {{number}}', en: 'Version {{number}}' },
  proposedBy: { vi: '{{name}} đề xuất ngày {{date}}', en: 'Proposed by {{name}} on {{date}}' },
  openComments: { vi: 'Ý kiến đang mở: {{number}}', en: 'Open comments: {{number}}' },
  compare: { vi: 'So sánh phiên bản', en: 'Compare versions' },
  sealed: {
    vi: 'Nội dung, ý kiến và tệp đính kèm được mã hóa. Máy chủ đọc được tên, loại, giá trị, thời hạn và các bên của hợp đồng.',
    en: 'The text, comments and attachments are encrypted. The server can read the title, type, value, dates and parties.',
  },

  terms: { vi: 'Thông tin chính', en: 'Key terms' },
  name: { vi: 'Tên hợp đồng', en: 'Title' },
  number: { vi: 'Số hợp đồng', en: 'Number' },
  type: { vi: 'Loại hợp đồng', en: 'Type' },
  value: { vi: 'Giá trị hợp đồng', en: 'Value' },
  startDate: { vi: 'Ngày bắt đầu', en: 'Start date' },
  endDate: { vi: 'Ngày kết thúc', en: 'End date' },
  deadline: { vi: 'Hạn ký', en: 'Signing deadline' },
  notStated: { vi: 'Không ghi', en: 'Not stated' },
  originally: {
    vi: 'Đã sửa bằng phụ lục. Ban đầu: {{value}}',
    en: 'Changed by appendix. Originally: {{value}}',
  },
  conditions: { vi: 'Điều kiện', en: 'Conditions' },
  signInOrder: { vi: 'Ký theo thứ tự', en: 'Signed in order' },
  requireVideoKyc: { vi: 'Người ký phải xác minh qua video', en: 'Signers need Video KYC' },
  requireVerifiedViewers: {
    vi: 'Người xem phải xác minh danh tính',
    en: 'Viewers must be verified',
  },

  evidence: { vi: 'Chứng cứ', en: 'Evidence' },
  proof: { vi: 'Bản ghi blockchain', en: 'Blockchain proof' },
  timeline: { vi: 'Lịch sử trạng thái', en: 'Status timeline' },
  showAll: { vi: 'Xem tất cả ({{number}})', en: 'Show all {{number}}' },

  copy: { vi: 'Sao chép thành bản nháp mới', en: 'Copy to a new draft' },
  decline: { vi: 'Từ chối giao kết', en: 'Decline the contract' },
  declineQuestion: { vi: 'Từ chối giao kết hợp đồng này?', en: 'Decline this contract?' },
  withdraw: { vi: 'Rút lại đề nghị giao kết', en: 'Withdraw the offer' },
  withdrawQuestion: { vi: 'Rút lại đề nghị giao kết?', en: 'Withdraw this offer?' },
  walkingAway: {
    vi: 'Việc đàm phán kết thúc với mọi bên và không thể mở lại. Các bên sẽ được thông báo. Nếu chỉ muốn thay đổi nội dung, hãy đề xuất chỉnh sửa.',
    en: 'This ends the negotiation for everyone and cannot be undone. All parties are told. To change the text instead, propose a revision.',
  },
} as const satisfies Words;
