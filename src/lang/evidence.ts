import type { Words } from './words';

export const exporting = {
  share: { vi: 'Tải xuống hoặc chia sẻ', en: 'Download or share' },
  shareHint: { vi: 'PDF đã ký và hồ sơ chứng cứ', en: 'Signed PDF and evidence package' },
  signedPdf: { vi: 'Hợp đồng đã ký (PDF)', en: 'Signed contract (PDF)' },
  signedPdfHint: {
    vi: 'Toàn văn và trang ký, để gửi ngân hàng hoặc lưu trữ.',
    en: 'The full text and the signature page, for a bank or your files.',
  },
  proofPdf: { vi: 'Bản ghi blockchain (PDF)', en: 'Proof (PDF)' },
  proofPdfHint: {
    vi: 'Ai ký, khi nào, mã băm và giao dịch. Không kèm văn bản hợp đồng.',
    en: 'Who signed and when, with hashes and transactions. Without the contract’s text.',
  },
  package: { vi: 'Hồ sơ chứng cứ (ZIP)', en: 'Evidence package (ZIP)' },
  packageHint: {
    vi: 'Mọi tệp gốc, chữ ký và báo cáo, cho Tòa án hoặc kiểm toán. Đối chiếu được mà không cần tài khoản.',
    en: 'Every original and signature, with a report in Vietnamese, for a court or an auditor. Anyone can verify it.',
  },
  unsealed: {
    vi: 'Tệp xuất ra không được mã hóa: ai có tệp đều đọc được.',
    en: 'An exported file is not encrypted: whoever has it can read it.',
  },
  preparing: { vi: 'Đang tạo tệp trên thiết bị này…', en: 'Making the file on this device…' },
  many: { vi: 'Xuất nhiều hợp đồng', en: 'Export contracts' },
  scope: { vi: 'Phạm vi', en: 'Which contracts' },
  listed: { vi: 'Danh sách này', en: 'This list' },
  all: { vi: 'Tất cả', en: 'All contracts' },
  manyHint: {
    vi: 'Mỗi hợp đồng đã ký có một hồ sơ chứng cứ riêng, kèm sổ theo dõi mở được bằng Excel. Nếu dung lượng lớn, tệp được chia thành nhiều phần.',
    en: 'Each signed contract gets its own evidence package, beside a register that Excel opens. A large export is saved in parts.',
  },
  packages: { vi: 'Xuất hồ sơ và sổ theo dõi', en: 'Export packages and register' },
  registerOnly: { vi: 'Chỉ xuất sổ theo dõi (CSV)', en: 'Register only (CSV)' },
  progress: { vi: '{{done}} trên {{total}} hợp đồng', en: '{{done}} of {{total}} contracts' },
  nextPart: { vi: 'Xuất tiếp phần {{number}}', en: 'Continue with part {{number}}' },
  finished: { vi: 'Số hồ sơ đã xuất: {{number}}', en: 'Packages exported: {{number}}' },
  noted: {
    vi: 'Số hợp đồng không có hồ sơ đầy đủ: {{number}}. Lý do được ghi trong register.csv.',
    en: 'Contracts without a full package: {{number}}. The reasons are in register.csv.',
  },
} as const satisfies Words;

export const verify = {
  heading: { vi: 'Hồ sơ có còn nguyên vẹn?', en: 'Is it what was signed?' },
  intro: {
    vi: 'Chọn hồ sơ chứng cứ (.zip) do một bên của hợp đồng cung cấp để đối chiếu văn bản, chữ ký và bản ghi blockchain.',
    en: 'Choose the evidence package (.zip) that a party gave you, to check its document, signatures and blockchain record.',
  },
  staysHere: {
    vi: 'Tệp được kiểm tra ngay trên thiết bị này và không được tải lên.',
    en: 'The file is checked on this device, and is not uploaded.',
  },
  choose: { vi: 'Chọn hồ sơ chứng cứ', en: 'Choose a package' },
  openPackage: { vi: 'Đối chiếu hồ sơ chứng cứ', en: 'Verify an evidence package' },
  another: { vi: 'Đối chiếu hồ sơ khác', en: 'Verify another package' },
  checking: { vi: 'Đang đối chiếu {{name}}…', en: 'Checking {{name}}…' },
  paper: { vi: 'Chỉ có bản in hoặc PDF?', en: 'Only have a print or a PDF?' },
  scan: { vi: 'Quét mã QR', en: 'Scan the QR code' },
  aim: {
    vi: 'Hướng camera vào mã QR trên trang ký.',
    en: 'Point the camera at the QR code on the signature page.',
  },
  cameraWhy: {
    vi: 'Cần dùng camera để đọc mã QR trên trang ký.',
    en: 'The camera is needed to read the QR code on a signature page.',
  },
  cameraFailed: {
    vi: 'Không mở được camera. Hãy quay lại và nhập mã tra cứu.',
    en: 'The camera could not be started. Go back and type the look-up code.',
  },
  codeHint: { vi: 'In bên cạnh mã QR.', en: 'It is printed beside the QR code.' },
  lookUp: { vi: 'Tra cứu', en: 'Look up' },
  valid: { vi: 'Hồ sơ khớp', en: 'Package matches' },
  laterRecords: { vi: 'Xem các bản ghi hiện có', en: 'See today’s records' },
  recordCount: {
    vi: 'Số bản ghi trong hồ sơ: {{number}}',
    en: 'Records in this package: {{number}}',
  },
  unproven: {
    vi: 'Dữ liệu dưới đây là nội dung do hồ sơ tự nêu, chưa được xác nhận.',
    en: 'What follows is what the package says. It is not confirmed.',
  },
  package: { vi: 'Hồ sơ', en: 'Package' },
  file: { vi: 'Tên tệp', en: 'File' },
  fileHash: { vi: 'Mã băm của tệp (SHA-256)', en: 'File hash (SHA-256)' },
  exporter: { vi: 'Người xuất', en: 'Exported by' },
  exportedAt: { vi: 'Thời điểm xuất', en: 'Exported at' },
  exportersWord: {
    vi: 'Báo cáo, lịch sử, tên tệp đính kèm và thời điểm xuất chỉ do người xuất hồ sơ ký, không được ghi trên blockchain.',
    en: 'The report, the history, attachments’ names and the time of export are signed by the exporter alone, and are not on the blockchain.',
  },
  shareResult: { vi: 'Chia sẻ kết quả', en: 'Share the result' },
  asPdf: {
    vi: 'Kết quả và dữ liệu, để in hoặc lưu hồ sơ.',
    en: 'The verdicts and the data, to print or file.',
  },
  asJson: { vi: 'Dữ liệu đầy đủ, cho phần mềm khác.', en: 'All the data, for other software.' },
} as const satisfies Words;
