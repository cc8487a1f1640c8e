import type { ErrorDefinitions } from './definition';

export const evidenceErrors = {
  nothing_to_export: {
    status: 409,
    vi: 'Hợp đồng chưa được tất cả các bên ký nên chưa có hồ sơ chứng cứ.',
    en: 'Not everyone has signed this contract, so it has no evidence package.',
  },
  package_incomplete: {
    status: 422,
    vi: 'Hồ sơ đã được lưu nhưng thiếu {number} tệp không mở được. Báo cáo và kết quả đối chiếu sẽ nêu rõ các tệp đó.',
    en: 'The package was saved without the files that could not be opened ({number}). Its report names them, and so will a check.',
  },
  not_a_package: {
    status: 422,
    vi: 'Tệp này không phải hồ sơ chứng cứ Giáp Lai. Hãy chọn tệp .zip do một bên của hợp đồng xuất ra.',
    en: 'This is not a Giáp Lai evidence package. Choose the .zip file that a party exported.',
  },
  several_packages: {
    status: 422,
    vi: 'Tệp này chứa các hồ sơ bên trong. Hãy giải nén rồi chọn từng tệp .zip.',
    en: 'This file has packages inside it. Unzip it, and choose one of its .zip files.',
  },
  package_damaged: {
    status: 422,
    vi: 'Tệp .zip bị hỏng, bị cắt cụt hoặc có mật khẩu. Hãy đề nghị gửi lại tệp gốc.',
    en: 'The .zip file is damaged, cut short or locked with a password. Ask for the original again.',
  },
  package_too_large: {
    status: 413,
    vi: 'Hồ sơ vượt quá giới hạn 1 GB hoặc 10.000 tệp.',
    en: 'The package is over the limit of 1 GB or 10,000 files.',
  },
  look_up_code_invalid: {
    status: 422,
    vi: 'Mã tra cứu gồm 32 ký tự 0–9 và A–F, in trên trang ký.',
    en: 'A look-up code has 32 characters, 0–9 and A–F, and is on the signature page.',
  },
  qr_unknown: {
    status: 422,
    vi: 'Đây không phải mã QR trên trang ký của Giáp Lai.',
    en: 'This is not the QR code of a Giáp Lai signature page.',
  },
  qr_of_other_server: {
    status: 422,
    vi: 'Mã này dẫn đến một máy chủ khác ({host}) nên không tra cứu được ở đây.',
    en: 'This code leads to another server ({host}), so it cannot be looked up here.',
  },
} as const satisfies ErrorDefinitions;
