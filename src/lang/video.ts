import type { Words } from './words';

export const video = {
  title: { vi: 'Xác minh qua video', en: 'Video KYC' },
  book: { vi: 'Đặt lịch xác minh qua video', en: 'Book Video KYC' },
  bookDetail: {
    vi: 'Khi bạn dùng hộ chiếu, hoặc khi hợp đồng yêu cầu',
    en: 'For a passport, or when a contract requires it',
  },
  yourCall: { vi: 'Cuộc gọi xác minh của bạn', en: 'Your Video KYC call' },
  intro: {
    vi: 'Một cuộc gọi 15 phút với nhân viên xác minh. Hãy chuẩn bị bản gốc thẻ căn cước hoặc hộ chiếu.',
    en: 'A 15-minute call with an operator. Have your original ID card or passport at hand.',
  },
  noSlots: { vi: 'Hiện chưa có giờ trống', en: 'No times are free' },
  noSlotsHint: {
    vi: 'Nhân viên chưa mở lịch mới. Vui lòng quay lại sau.',
    en: 'Operators have not offered any new times. Please look again later.',
  },
  lookAgain: { vi: 'Kiểm tra lại', en: 'Look again' },
  day: { vi: 'Ngày', en: 'Day' },
  times: { vi: 'Chọn giờ (giờ Việt Nam, UTC+7)', en: 'Choose a time (Vietnam time, UTC+7)' },
  chooseFirst: { vi: 'Hãy chọn một khung giờ', en: 'Choose a time first' },
  bookAt: { vi: 'Đặt lịch {{time}}', en: 'Book {{time}}' },
  moveTo: { vi: 'Đổi sang {{time}}', en: 'Move to {{time}}' },
  booked: { vi: 'Đã đặt lịch', en: 'Call booked' },
  missed: { vi: 'Đã qua giờ hẹn', en: 'The time has passed' },
  notYet: { vi: 'Chưa đến giờ hẹn', en: 'It is not time yet' },
  seeBooking: { vi: 'Xem lịch hẹn', en: 'See your booking' },
  join: { vi: 'Tham gia cuộc gọi', en: 'Join the call' },
  move: { vi: 'Đổi giờ', en: 'Move the call' },
  cancel: { vi: 'Hủy lịch hẹn', en: 'Cancel the call' },
  cancelTitle: { vi: 'Hủy lịch xác minh qua video?', en: 'Cancel your Video KYC call?' },
  keep: { vi: 'Giữ lịch', en: 'Keep it' },
  leave: { vi: 'Rời cuộc gọi', en: 'Leave the call' },
} as const satisfies Words;
