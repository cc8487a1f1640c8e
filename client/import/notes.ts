import type { Language } from '@giaplai/core/language';

const wording = {
  pdf_unlocked: {
    vi: 'Bản đã mở khóa là nội dung hợp đồng; tệp gốc được đính kèm.',
    en: 'An unlocked copy is the body; the original is attached.',
  },
  pdf_restricted: {
    vi: 'Tệp có đặt hạn chế của chủ sở hữu và được giữ nguyên.',
    en: 'The file has owner restrictions and is kept as it is.',
  },
  pdf_signed: {
    vi: 'Tệp đã có chữ ký số. Chữ ký đó được giữ nguyên và chưa được kiểm tra.',
    en: 'The file already has digital signatures. They are kept, and have not been checked.',
  },
  pages_without_text: {
    vi: 'Trang chỉ có hình ảnh ({count}) sẽ không so sánh được giữa các phiên bản.',
    en: 'Pages without text ({count}) cannot be compared between versions.',
  },
  legacy_font: {
    vi: 'Văn bản có vẻ dùng phông chữ cũ (TCVN3 hoặc VNI). Hãy chuyển sang Unicode, ví dụ bằng UniKey.',
    en: 'The text seems to use an old Vietnamese font (TCVN3 or VNI). Convert it to Unicode, with UniKey for example.',
  },
  tracked_changes: {
    vi: 'Các thay đổi đang theo dõi ({count}) đều đã được chấp nhận.',
    en: 'Tracked changes ({count}) were all accepted.',
  },
  comments: {
    vi: 'Nhận xét trong Word ({count}) không được nhập.',
    en: 'Word comments ({count}) were left out.',
  },
  hidden_text: { vi: 'Chữ ẩn không được nhập.', en: 'Hidden text was left out.' },
  headers: {
    vi: 'Đầu trang và chân trang không được nhập.',
    en: 'Page headers and footers were left out.',
  },
  text_boxes: {
    vi: 'Hộp văn bản ({count}) đã chuyển thành đoạn văn thường.',
    en: 'Text boxes ({count}) became ordinary paragraphs.',
  },
  nested_tables: {
    vi: 'Bảng lồng trong bảng ({count}) đã chuyển thành các dòng chữ.',
    en: 'Tables inside tables ({count}) became lines of text.',
  },
  endnotes: {
    vi: 'Chú thích cuối văn bản ({count}) được đánh số chung với chú thích cuối trang.',
    en: 'Endnotes ({count}) became footnotes.',
  },
  links: {
    vi: 'Liên kết ({count}) chỉ giữ lại phần chữ.',
    en: 'Links ({count}) kept only their text.',
  },
  pictures: {
    vi: 'Hình nằm ngoài tệp hoặc không phải PNG, JPEG ({count}) không được nhập.',
    en: 'Pictures that are linked, or are not PNG or JPEG ({count}), were left out.',
  },
  cropped_pictures: {
    vi: 'Hình đã cắt xén ({count}) nay hiển thị toàn bộ.',
    en: 'Cropped pictures ({count}) now show in full.',
  },
  shapes: {
    vi: 'Đường kẻ, hình vẽ, biểu đồ và đối tượng nhúng ({count}) không được nhập.',
    en: 'Lines, shapes, charts and embedded objects ({count}) were left out.',
  },
  inserted_files: {
    vi: 'Phần văn bản chèn từ tệp khác ({count}) không được nhập. Hãy mở và lưu lại tệp bằng Word rồi nhập lại.',
    en: 'Text inserted from other files ({count}) was left out. Open and save the file in Word, then import it again.',
  },
  computed_fields: {
    vi: 'Số thứ tự hoặc ký hiệu tạo bằng trường của Word, như AUTONUM hay LISTNUM ({count}), không được nhập. Hãy kiểm tra số điều khoản.',
    en: 'Numbers or signs made by Word fields such as AUTONUM or LISTNUM ({count}) were left out. Check the clause numbers.',
  },
  equations: {
    vi: 'Công thức ({count}) không được nhập.',
    en: 'Equations ({count}) were left out.',
  },
  symbols: {
    vi: 'Ký hiệu của phông chữ đặc biệt ({count}) không được nhập.',
    en: 'Signs from symbol fonts ({count}) were left out.',
  },
  unprintable: {
    vi: 'Chữ hoặc ký hiệu mà phông của bản PDF không có, như tiếng Thái ({count}), sẽ in thành [?]. Để giữ nguyên, hãy nhập tệp dưới dạng PDF.',
    en: 'Words or signs that the PDF’s fonts lack, such as Thai ({count}), will print as [?]. To keep them, import the file as a PDF.',
  },
  number_style: {
    vi: 'Số thứ tự theo kiểu ít dùng ({count}) được ghi bằng chữ số.',
    en: 'Clause numbers in an uncommon style ({count}) are shown as digits.',
  },
} as const satisfies Record<string, Record<Language, string>>;

export type NoteCode = keyof typeof wording;

/** Something that the importer changed, left out or wants the user to know. */
export interface ImportNote {
  code: NoteCode;
  count: number;
}

export type NoteCounts = Partial<Record<NoteCode, number | boolean>>;

export function notesFrom(counts: NoteCounts): ImportNote[] {
  return (Object.keys(wording) as NoteCode[])
    .filter((code) => counts[code])
    .map((code) => ({ code, count: Number(counts[code]) }));
}

export function wordNote({ code, count }: ImportNote, language: Language): string {
  return wording[code][language].replace('{count}', String(count));
}
