import type { ErrorDefinitions } from './definition';

export const documentErrors = {
  body_invalid: {
    status: 422,
    vi: 'Nội dung có thành phần không được hỗ trợ nên không được mở.',
    en: 'The text holds something that is not allowed, so it was not opened.',
  },
  body_too_large: {
    status: 413,
    vi: 'Nội dung vượt quá giới hạn 2 MB. Hãy chuyển phụ lục sang tệp đính kèm hoặc dùng tệp PDF.',
    en: 'The text is over the 2 MB limit. Move appendices to attachments, or use a PDF.',
  },
  value_ambiguous: {
    status: 422,
    vi: 'Chưa rõ số tiền này. Hãy nhập đủ các chữ số, ví dụ 1.500.000.',
    en: 'This amount can be read in more than one way. Type it in full, such as 1,500,000.',
  },
  too_many_images: {
    status: 413,
    vi: 'Nội dung có hơn 200 hình ảnh. Hãy dùng tệp PDF.',
    en: 'The text has more than 200 pictures. Use a PDF instead.',
  },
  file_empty: {
    status: 422,
    vi: 'Tệp này trống.',
    en: 'This file is empty.',
  },
  file_is_picture: {
    status: 422,
    vi: 'Tệp này là ảnh {type}, không phải tài liệu PDF hay Word. Hãy quét hoặc in ảnh ra PDF.',
    en: 'This file is a {type} picture, not a PDF or Word document. Scan or print it to PDF first.',
  },
  file_not_document: {
    status: 422,
    vi: 'Tệp này không phải PDF hay Word (.docx).',
    en: 'This file is not a PDF or a Word (.docx) document.',
  },
  word_old_or_locked: {
    status: 422,
    vi: 'Đây là tệp Word kiểu cũ (.doc, .rtf) hoặc có mật khẩu. Hãy mở trong Word và lưu thành .docx không có mật khẩu.',
    en: 'This is an older Word file (.doc, .rtf) or has a password. Open it in Word and save it as .docx without one.',
  },
  word_damaged: {
    status: 422,
    vi: 'Tệp Word bị hỏng. Hãy mở trong Word và lưu lại.',
    en: 'The Word file is damaged. Open it in Word and save it again.',
  },
  word_too_large: {
    status: 413,
    vi: 'Tệp Word vượt quá giới hạn {megabytes} MB sau khi giải nén. Hãy lưu thành PDF.',
    en: 'The Word file expands past the {megabytes} MB limit. Save it as a PDF instead.',
  },
  word_blank: {
    status: 422,
    vi: 'Tệp Word không có nội dung nào nhập được. Hãy lưu thành PDF.',
    en: 'The Word file has nothing that can be imported. Save it as a PDF instead.',
  },
  pdf_damaged: {
    status: 422,
    vi: 'Tệp PDF bị hỏng hoặc chưa tải về hết nên không hiển thị được.',
    en: 'The PDF is damaged or incomplete, so it cannot be shown.',
  },
  pdf_password_needed: {
    status: 422,
    vi: 'Tệp PDF này cần mật khẩu. Bản đã mở khóa sẽ là nội dung hợp đồng, tệp gốc được đính kèm.',
    en: 'This PDF needs a password. An unlocked copy becomes the body, and the original is attached.',
  },
  pdf_password_wrong: {
    status: 422,
    vi: 'Mật khẩu không mở được tệp PDF này.',
    en: 'That password does not open this PDF.',
  },
  pdf_protection_unsupported: {
    status: 422,
    vi: 'Không mở khóa được tệp PDF này. Hãy dùng bản không đặt bảo vệ.',
    en: 'This PDF’s protection cannot be removed. Use an unprotected copy.',
  },
  pdf_needs_acrobat: {
    status: 422,
    vi: 'Đây là biểu mẫu động hoặc tập hồ sơ chỉ Adobe Acrobat hiển thị được. Hãy in ra tệp PDF thông thường.',
    en: 'This is a dynamic form or a portfolio that only Adobe Acrobat can show. Print it to an ordinary PDF.',
  },
  image_damaged: {
    status: 422,
    vi: 'Có hình ảnh trong nội dung bị hỏng hoặc không phải PNG, JPEG. Hãy xóa hoặc thay hình đó.',
    en: 'A picture in the text is damaged, or is not a PNG or JPEG. Remove or replace it.',
  },
  base_pdf_missing: {
    status: 422,
    vi: 'Phiên bản này được gửi mà không có bản PDF để ký, nên sẽ không có bản PDF đã ký. Hãy gửi lại dưới dạng bản chỉnh sửa.',
    en: 'This version was sent without a PDF to sign, so there would be no signed PDF. Send it again as a revision.',
  },
  base_pdf_differs: {
    status: 422,
    vi: 'Bản PDF để ký không khớp với nội dung của phiên bản này. Hãy đề xuất phiên bản mới.',
    en: 'The PDF to be signed does not match this version’s content. Propose a new version.',
  },
  pdf_update_invalid: {
    status: 422,
    vi: 'Một chữ ký trước đó đã thay đổi bản PDF ngoài ô ký của mình. Hãy đề xuất phiên bản mới.',
    en: 'An earlier signature changed the PDF outside its own field. Propose a new version.',
  },
  pdf_signature_too_large: {
    status: 422,
    vi: 'Chữ ký số lớn hơn phần dành sẵn trong tệp PDF.',
    en: 'The digital signature is larger than the room kept for it in the PDF.',
  },
} as const satisfies ErrorDefinitions;
