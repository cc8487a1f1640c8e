export const callWords = {
  title: { vi: 'Cuộc gọi xác minh', en: 'Verification call' },
  remote: { vi: 'Hình ảnh của người bên kia', en: 'The other person' },
  own: { vi: 'Hình ảnh của bạn', en: 'You' },
  retry: { vi: 'Thử lại', en: 'Try again' },
  flip: { vi: 'Đổi camera', en: 'Switch camera' },
  stills: { vi: 'Chụp ảnh từ cuộc gọi', en: 'Take a still' },
};

export const stillWords = {
  ahead: { vi: 'Chụp khuôn mặt', en: 'Capture face' },
  front: { vi: 'Chụp mặt trước', en: 'Capture front' },
  back: { vi: 'Chụp mặt sau', en: 'Capture back' },
};

export const stateWords = {
  starting: { vi: 'Đang mở camera…', en: 'Starting the camera…' },
  denied: {
    vi: 'Cuộc gọi cần camera và micrô. Hãy cho phép trong phần cài đặt, đóng ứng dụng khác đang dùng chúng rồi thử lại.',
    en: 'The call needs a camera and a microphone. Allow both in settings, close other apps that use them, and try again.',
  },
  waiting: { vi: 'Đang chờ người bên kia tham gia…', en: 'Waiting for the other person to join…' },
  connecting: { vi: 'Đang kết nối…', en: 'Connecting…' },
  blocked: {
    vi: 'Chưa kết nối được, đang thử lại. Nếu vẫn không được, hãy đổi sang mạng khác.',
    en: 'No connection yet; trying again. If this lasts, change to another network.',
  },
  unsaved: {
    vi: 'Chưa lưu được ảnh. Hãy chụp lại.',
    en: 'The still was not saved. Take it again.',
  },
  ended: { vi: 'Cuộc gọi đã kết thúc.', en: 'The call has ended.' },
};
