import type { Words } from './words';

export const documents = {
  opening: { vi: 'Đang mở… {{percent}}%', en: 'Opening… {{percent}}%' },
  moneyExample: { vi: '250.000.000 hoặc 250 triệu', en: '250,000,000 or 250 million' },
  attach: { vi: 'Đính kèm tệp', en: 'Attach a file' },
  download: { vi: 'Tải xuống {{name}}', en: 'Download {{name}}' },
  remove: { vi: 'Gỡ {{name}}', en: 'Remove {{name}}' },
  uploading: { vi: 'Đang tải lên {{name}}', en: 'Uploading {{name}}' },
  stopUpload: { vi: 'Dừng tải lên', en: 'Stop the upload' },
  uploadCut: {
    vi: 'Mất kết nối. Tệp sẽ tự tải tiếp khi có mạng trở lại.',
    en: 'The connection was lost. The upload will go on by itself when it is back.',
  },
  uploadStalled: {
    vi: 'Đã tạm dừng tải lên vì mạng quá chậm hoặc máy chủ không phản hồi. Khi thử lại, tệp sẽ tải tiếp từ chỗ đã dừng.',
    en: 'The upload is paused: the connection is too slow, or the server is not answering. It will go on from here when you try again.',
  },
  uploadStopped: { vi: 'Đã dừng tải lên', en: 'The upload was stopped' },
  picture: { vi: 'hình ảnh', en: 'a picture' },
  leaveTitle: { vi: 'Tệp chưa tải lên xong', en: 'A file is still uploading' },
  leaveMessage: {
    vi: 'Nếu rời đi bây giờ, bạn sẽ phải tải lên lại từ đầu.',
    en: 'If you leave now, you will have to start the upload again.',
  },
  leave: { vi: 'Dừng và rời đi', en: 'Stop and leave' },
  stay: { vi: 'Ở lại', en: 'Stay' },
  picturesDropped: {
    vi: 'Hình trong phần vừa dán không được giữ lại. Hãy thêm bằng nút Chèn hình.',
    en: 'The pictures in what you pasted were left out. Add them with Insert picture.',
  },
  pictureUnreadable: {
    vi: 'Không đọc được hình này. Hãy dùng tệp PNG hoặc JPEG.',
    en: 'This picture cannot be read. Use a PNG or JPEG file.',
  },
  legacyFont: {
    vi: 'Phần vừa dán có vẻ dùng bảng mã cũ (TCVN3 hoặc VNI). Hãy chuyển sang Unicode, chẳng hạn bằng UniKey, rồi dán lại.',
    en: 'What you pasted seems to use an old Vietnamese encoding (TCVN3 or VNI). Convert it to Unicode, with UniKey for example, and paste again.',
  },
  changeUndone: {
    vi: 'Thay đổi vừa rồi đã được hoàn tác vì không lưu được. Một bảng có tối đa 63 cột.',
    en: 'The last change was undone because it cannot be stored. A table can have at most 63 columns.',
  },
} as const satisfies Words;
