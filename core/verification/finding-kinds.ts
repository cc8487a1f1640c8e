import type { Language } from '../language';
import type { Verdict } from './findings';

export const findingKinds = {
  no_records: {
    verdict: 'unchecked',
    vi: 'Chưa có bản ghi nào để đối chiếu.',
    en: 'There is no record to check yet.',
  },
  other_contract: {
    verdict: 'differs',
    vi: 'Bản ghi này thuộc một hợp đồng khác.',
    en: 'This record belongs to another contract.',
  },
  text_differs: {
    verdict: 'differs',
    vi: 'Nội dung văn bản không khớp với mã băm đã ký.',
    en: 'The text does not match the hash that was signed.',
  },
  text_unavailable: {
    verdict: 'unchecked',
    vi: 'Chưa mở được nội dung văn bản trên thiết bị này.',
    en: 'The text could not be opened on this device.',
  },
  file_differs: {
    verdict: 'differs',
    vi: 'Tệp “{}” không khớp với mã băm đã ký.',
    en: 'The file “{}” does not match the hash that was signed.',
  },
  file_missing: {
    verdict: 'differs',
    vi: 'Thiếu tệp “{}”.',
    en: 'The file “{}” is missing.',
  },
  file_unavailable: {
    verdict: 'unchecked',
    vi: 'Chưa mở được tệp “{}” trên thiết bị này.',
    en: 'The file “{}” could not be opened on this device.',
  },
  file_unexpected: {
    verdict: 'differs',
    vi: 'Tệp “{}” không thuộc hồ sơ này.',
    en: 'The file “{}” does not belong in this package.',
  },
  file_not_remade: {
    verdict: 'unchecked',
    vi: 'Không lập lại được tệp “{}” từ các bản ghi để so sánh.',
    en: 'The file “{}” could not be made again from the records, to compare it.',
  },
  record_unread: {
    verdict: 'unchecked',
    vi: 'Có bản ghi không đọc được.',
    en: 'One of the records could not be read.',
  },
  contract_missing: {
    verdict: 'differs',
    vi: 'Hồ sơ thiếu bản ghi của chính hợp đồng.',
    en: 'The package lacks the record of the contract itself.',
  },
  manifest_differs: {
    verdict: 'differs',
    vi: 'Bản kê “manifest.json” không khớp với chữ ký “manifest.sig” của người xuất hồ sơ.',
    en: 'The list “manifest.json” does not match its exporter’s signature, “manifest.sig”.',
  },
  exporter_unknown: {
    verdict: 'differs',
    vi: 'Không bên nào xác nhận khóa đã ký hồ sơ này là của {}.',
    en: 'No party has confirmed that the key which signed this package belongs to {}.',
  },
  unsigned: {
    verdict: 'differs',
    vi: 'Bản ghi không có chữ ký nào.',
    en: 'The record has no signature.',
  },
  signer_missing: {
    verdict: 'differs',
    vi: 'Thiếu chữ ký của {}.',
    en: 'The signature of {} is missing.',
  },
  signer_unexpected: {
    verdict: 'differs',
    vi: '{} không có tên trong danh sách người ký.',
    en: '{} is not among the named signers.',
  },
  signature_differs: {
    verdict: 'differs',
    vi: 'Chữ ký của {} không được lập cho nội dung này.',
    en: 'The signature of {} was not made for this content.',
  },
  signature_repeated: {
    verdict: 'differs',
    vi: 'Chữ ký ghi tên {} trùng người ký hoặc trùng khóa với một chữ ký khác.',
    en: 'The signature in the name of {} repeats the signer or the key of another.',
  },
  signature_swapped: {
    verdict: 'differs',
    vi: 'Chữ ký ghi tên {} được lập bằng khóa của người khác.',
    en: 'The signature in the name of {} was made with someone else’s key.',
  },
  key_unconfirmed: {
    verdict: 'unchecked',
    vi: 'Chưa bên nào xác nhận khóa mà {} dùng để ký.',
    en: 'No party has confirmed the key with which {} signed.',
  },
  certificate_required: {
    verdict: 'differs',
    vi: '{} phải ký số nhưng đã ký điện tử.',
    en: '{} had to sign with a certificate, but signed electronically.',
  },
  certificate_unchecked: {
    verdict: 'unchecked',
    vi: 'Chưa kiểm tra được chứng thư chữ ký số của {}.',
    en: 'The certificate of {} could not be checked.',
  },
  certificate_root_unknown: {
    verdict: 'unchecked',
    vi: 'Chứng thư của {} không thuộc chứng thư gốc nào được tin cậy tại đây.',
    en: 'The certificate of {} is not under any root that is trusted here.',
  },
  certificate_signature_differs: {
    verdict: 'differs',
    vi: 'Chữ ký số của {} không khớp với nội dung hoặc chứng thư đã nêu.',
    en: 'The digital signature of {} does not match the content or the stated certificate.',
  },
  certificate_invalid: {
    verdict: 'differs',
    vi: 'Chứng thư của {} không có hiệu lực tại thời điểm ký.',
    en: 'The certificate of {} was not valid when they signed.',
  },
  timestamp_differs: {
    verdict: 'differs',
    vi: 'Dấu thời gian không khớp với chữ ký số của {} hoặc thời điểm ký đã nêu.',
    en: 'The timestamp does not match the signature of {}, or its stated time.',
  },
  timestamp_unchecked: {
    verdict: 'unchecked',
    vi: 'Chưa xác nhận được tổ chức cấp dấu thời gian cho chữ ký của {}.',
    en: 'The authority that timestamped the signature of {} could not be confirmed.',
  },
  record_differs: {
    verdict: 'differs',
    vi: 'Điều khoản hoặc chữ ký trong bản ghi không khớp với mã băm của bản ghi.',
    en: 'The record’s terms or signatures do not match the record’s hash.',
  },
  link_broken: {
    verdict: 'differs',
    vi: 'Bản ghi không nối tiếp bản ghi trước: có bản ghi bị thiếu hoặc bị đổi thứ tự.',
    en: 'The record does not follow the one before it: a record is missing or out of order.',
  },
  not_recorded: {
    verdict: 'unchecked',
    vi: 'Mã băm chưa được ghi nhận trên blockchain.',
    en: 'The hash has not been recorded on the blockchain yet.',
  },
  path_differs: {
    verdict: 'differs',
    vi: 'Đường dẫn Merkle không dẫn từ bản ghi này đến gốc đã nêu.',
    en: 'The Merkle path does not lead from this record to the stated root.',
  },
  other_chain: {
    verdict: 'differs',
    vi: 'Bản ghi nằm trên một mạng khác (mã mạng {}).',
    en: 'It was recorded on another network (chain id {}).',
  },
  other_sender: {
    verdict: 'differs',
    vi: 'Giao dịch được gửi từ một địa chỉ khác: {}.',
    en: 'The transaction was sent from another address: {}.',
  },
  chain_unread: {
    verdict: 'unchecked',
    vi: 'Chưa đọc được giao dịch từ blockchain.',
    en: 'The transaction could not be read from the blockchain.',
  },
  node_on_other_chain: {
    verdict: 'unchecked',
    vi: 'Nút được hỏi thuộc một mạng khác (mã mạng {}).',
    en: 'The node that was asked is on another network (chain id {}).',
  },
  transaction_absent: {
    verdict: 'differs',
    vi: 'Khối đã nêu không chứa giao dịch này.',
    en: 'The stated block does not hold this transaction.',
  },
  root_differs: {
    verdict: 'differs',
    vi: 'Giao dịch chứa một mã băm khác.',
    en: 'The transaction holds another hash.',
  },
  block_differs: {
    verdict: 'differs',
    vi: 'Khối hoặc thời điểm ghi khối trên blockchain khác với thông tin đã nêu.',
    en: 'The blockchain gives another block or block time than the one stated.',
  },
  too_few_confirmations: {
    verdict: 'unchecked',
    vi: 'Giao dịch chưa đủ số khối xác nhận.',
    en: 'The transaction does not have enough confirmations yet.',
  },
} as const satisfies Record<string, { verdict: Verdict } & Record<Language, string>>;
