import type { Words } from './words';

export const viewer = {
  document: { vi: 'Văn bản', en: 'Document' },
  opening: { vi: 'Đang mở…', en: 'Opening…' },
  table: { vi: 'Bảng', en: 'Table' },
  picture: { vi: 'Hình trong văn bản', en: 'Picture in the document' },
  comment: { vi: 'Ý kiến', en: 'Comment' },
  commentOn: { vi: 'Ý kiến về', en: 'Comment on' },
  page: { vi: 'Trang', en: 'Page' },
  goToPage: { vi: 'Đến trang', en: 'Go to page' },
  pageFailed: { vi: 'Không hiển thị được trang này.', en: 'This page cannot be shown.' },
  zoomIn: { vi: 'Phóng to', en: 'Zoom in' },
  zoomOut: { vi: 'Thu nhỏ', en: 'Zoom out' },
  added: { vi: 'Phần thêm', en: 'Added' },
  removed: { vi: 'Phần xóa', en: 'Removed' },
  moved_from: { vi: 'Đã chuyển đi nơi khác', en: 'Moved from here' },
  moved_to: { vi: 'Đã chuyển đến đây', en: 'Moved to here' },
  restyled: { vi: 'Đổi định dạng', en: 'Formatting changed' },
} as const satisfies Words;
