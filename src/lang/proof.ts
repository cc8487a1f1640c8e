import { reportWords } from '@giaplai/client/evidence/report/words';
import { signature } from './signature';
import type { Words } from './words';

export const proof = {
  ...reportWords,
  // As the signature page names it, with which people are asked to compare.
  documentHash: signature.hash,
  none: { vi: 'Chưa có bản ghi', en: 'Nothing is recorded yet' },
  noneHint: {
    vi: 'Mã băm của hợp đồng được ghi lên blockchain sau khi tất cả các bên đã ký.',
    en: 'A contract’s hash is recorded on the blockchain once everyone has signed.',
  },
  pendingNote: {
    vi: 'Đã ký xong. Mã băm đang chờ được ghi lên blockchain; nếu mạng gặp sự cố, hệ thống tự thử lại trong 24 giờ.',
    en: 'Signing is complete. The hash is waiting to be recorded; if the network has trouble, the server keeps trying for 24 hours.',
  },
  failedNote: {
    vi: 'Sau 24 giờ vẫn chưa ghi được mã băm lên blockchain. Các chữ ký và trạng thái hợp đồng không bị ảnh hưởng.',
    en: 'The hash could not be recorded within 24 hours. The signatures and the contract’s status are not affected.',
  },
  confirmedNote: {
    vi: 'Mã băm của văn bản này đã được ghi trên {{network}}. Chỉ mã băm được ghi lại.',
    en: 'A fingerprint of this document was recorded on {{network}}. Only a hash is recorded.',
  },
  chainNumbered: { vi: 'mạng số {{id}}', en: 'chain {{id}}' },
  retry: { vi: 'Ghi nhận lại', en: 'Retry recording' },
  verify: { vi: 'Đối chiếu', en: 'Verify' },
  all_valid: { vi: 'Mã băm khớp', en: 'Hash matches' },
  all_differs: { vi: 'Không khớp', en: 'Does not match' },
  all_unchecked: { vi: 'Chưa đối chiếu đủ', en: 'Not fully checked' },
  inRecords: { vi: 'Trong {{number}} bản ghi', en: 'In {{number}} records' },
  moreFindings: { vi: 'Và {{number}} điểm khác.', en: 'And {{number}} more.' },
  view: { vi: 'Nội dung hiển thị', en: 'What to show' },
  data: { vi: 'Dữ liệu', en: 'Data' },
  details: { vi: 'Chi tiết', en: 'Details' },
  recordsHint: {
    vi: 'Mỗi bản ghi chứa mã băm của bản ghi liền trước.',
    en: 'Each record holds the hash of the one before it.',
  },
  faultElsewhere: {
    vi: 'Riêng các bản ghi này khớp. Sai lệch nêu trên nằm ở phần khác của hồ sơ.',
    en: 'These records match in themselves. The fault named above is elsewhere in the package.',
  },
  network: { vi: 'Mạng', en: 'Network' },
  blockHash: { vi: 'Mã băm khối', en: 'Block hash' },
  root: { vi: 'Gốc Merkle (dữ liệu giao dịch)', en: 'Merkle root (the transaction’s data)' },
  leaf: { vi: 'Vị trí trong cây Merkle', en: 'Place in the Merkle tree' },
  leafOf: { vi: '{{place}} trên {{size}}', en: '{{place}} of {{size}}' },
  path: { vi: 'Đường dẫn Merkle', en: 'Merkle path' },
  contractRecordHash: { vi: 'Mã băm bản ghi hợp đồng', en: 'Hash of the contract’s record' },
  eventRecordHash: { vi: 'Mã băm bản ghi sự kiện', en: 'Hash of an event’s record' },
  previousHash: { vi: 'Mã băm bản ghi trước', en: 'Previous record’s hash' },
  basePdfHash: { vi: 'Mã băm bản PDF trước khi ký', en: 'Hash of the PDF before signing' },
  attachmentHash: { vi: 'Mã băm tệp đính kèm {{number}}', en: 'Hash of attachment {{number}}' },
  lookUpCode: { vi: 'Mã tra cứu', en: 'Look-up code' },
  lookUpTitle: { vi: 'Tra cứu hợp đồng', en: 'Contract look-up' },
  lookUpHint: {
    vi: 'Hãy so mã băm dưới đây với mã in trên trang ký. Trang này không kiểm tra nội dung bản bạn đang giữ: muốn vậy, hãy đề nghị một bên cung cấp hồ sơ chứng cứ.',
    en: 'Compare the hash below with the one on the signature page. This page does not check the text of the copy you hold: for that, ask a party for the evidence package.',
  },
  lookUpMissing: {
    vi: 'Không có hợp đồng đã ký nào mang mã này',
    en: 'No signed contract has this code',
  },
  lookUpMissingHint: {
    vi: 'Mã có thể bị nhập sai, hoặc phiên bản này chưa được tất cả các bên ký.',
    en: 'The code may be mistyped, or not everyone has signed this version.',
  },
} as const satisfies Words;
