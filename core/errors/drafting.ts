import type { ErrorDefinitions } from './definition';

export const draftingErrors = {
  body_blank: {
    status: 422,
    vi: 'Hợp đồng chưa có nội dung. Hãy soạn, chọn mẫu hoặc tải tệp lên.',
    en: 'The contract has no text yet. Write it, choose a template or import a file.',
  },
  revision_unchanged: {
    status: 422,
    vi: 'Chưa có gì thay đổi so với phiên bản hiện tại.',
    en: 'Nothing differs from the current version yet.',
  },
  too_many_templates: {
    status: 422,
    vi: 'Bạn lưu được tối đa 50 mẫu. Hãy xóa bớt một mẫu.',
    en: 'You can keep at most 50 templates. Delete one first.',
  },
  template_too_large: {
    status: 413,
    vi: 'Mẫu, kể cả hình, vượt quá giới hạn 4 MB.',
    en: 'The template, with its pictures, is over the 4 MB limit.',
  },
} as const satisfies ErrorDefinitions;
