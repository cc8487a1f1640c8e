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
} as const satisfies ErrorDefinitions;
