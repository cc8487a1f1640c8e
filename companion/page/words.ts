import type { Language } from '@giaplai/core/language';

export const words = {
  product: { vi: 'Ứng dụng ký trên máy tính', en: 'Desktop companion' },
  settings: { vi: 'Cài đặt', en: 'Settings' },
  back: { vi: 'Quay lại', en: 'Back' },
  save: { vi: 'Lưu', en: 'Save' },
  continue: { vi: 'Tiếp tục', en: 'Continue' },
  closed: {
    vi: 'Ứng dụng ký đã bị đóng. Hãy mở lại để tiếp tục.',
    en: 'The companion has been closed. Start it again to go on.',
  },

  welcome: { vi: 'Kết nối với Giáp Lai', en: 'Connect to Giáp Lai' },
  welcomeHint: {
    vi: 'Bạn chỉ cần làm bước này một lần. Ứng dụng ký chỉ liên lạc với máy chủ bạn nhập ở đây.',
    en: 'You do this once. The companion talks only to the server that you enter here.',
  },
  server: { vi: 'Địa chỉ máy chủ', en: 'Server address' },
  serverHint: {
    vi: 'Địa chỉ bạn dùng để mở Giáp Lai, ví dụ hopdong.example.vn.',
    en: 'Where you open Giáp Lai, such as hopdong.example.vn.',
  },
  drivers: { vi: 'Trình điều khiển USB Token', en: 'Token drivers' },
  driversFound: { vi: 'Đã tìm thấy trên máy tính này', en: 'Found on this computer' },
  noDrivers: {
    vi: 'Chưa có. Hãy cài phần mềm đi kèm USB Token, hoặc nhập đường dẫn bên dưới.',
    en: 'None. Install the software that came with your token, or give a path below.',
  },
  driver: { vi: 'Trình điều khiển khác', en: 'Another driver' },
  driverHint: {
    vi: 'Đường dẫn đầy đủ tới tệp PKCS#11 (.dll, .dylib hoặc .so) của nhà cung cấp. Có thể để trống.',
    en: 'The full path of your provider’s PKCS#11 file (.dll, .dylib or .so). May be left empty.',
  },

  start: { vi: 'Ký số bằng USB Token', en: 'Sign with a USB token' },
  startHint: {
    vi: 'Cắm USB Token vào máy tính. Trong Giáp Lai, mở văn bản cần ký và chọn “Ký số bằng USB Token” để lấy mã.',
    en: 'Plug in your token. In Giáp Lai, open what you want to sign and choose “Sign with a USB token” to get a code.',
  },
  code: { vi: 'Mã kết nối', en: 'Connection code' },
  codeHint: { vi: '10 ký tự bên dưới mã QR.', en: 'The 10 characters under the QR code.' },
  scanQr: { vi: 'Quét mã QR bằng camera', en: 'Scan the QR code' },
  stopCamera: { vi: 'Tắt camera', en: 'Turn the camera off' },
  cameraHint: {
    vi: 'Đưa mã QR trên điện thoại ra trước camera.',
    en: 'Hold the phone’s QR code up to the camera.',
  },
  cameraFailed: {
    vi: 'Không dùng được camera. Hãy cho phép trong trình duyệt, hoặc nhập mã kết nối.',
    en: 'The camera cannot be used. Allow it in your browser, or type the code.',
  },

  checkCode: { vi: 'Mã đối chiếu', en: 'Check code' },
  checkCodeHint: {
    vi: 'Chỉ tiếp tục nếu Giáp Lai trên thiết bị của bạn hiển thị đúng mã này.',
    en: 'Go on only if Giáp Lai on your own device shows this same code.',
  },
  contract: { vi: 'Hợp đồng', en: 'Contract' },
  event: { vi: 'Văn bản cần ký', en: 'What you are signing' },
  signer: { vi: 'Người ký', en: 'Signer' },
  hash: { vi: 'Mã băm nội dung (SHA-256)', en: 'Document hash (SHA-256)' },

  choose: { vi: 'Chọn chứng thư chữ ký số', en: 'Choose a certificate' },
  valid: { vi: 'Còn hiệu lực', en: 'Valid' },
  until: { vi: 'Thời hạn đến', en: 'Until' },
  taxCode: { vi: 'MST', en: 'Tax code' },
  serial: { vi: 'Số sê-ri', en: 'Serial number' },
  unusable: { vi: 'Không dùng được', en: 'Cannot be used' },
  noneUsable: { vi: 'Không có chứng thư nào dùng được', en: 'None of these can be used' },
  noToken: { vi: 'Chưa tìm thấy chứng thư nào', en: 'No certificate found' },
  noTokenHint: {
    vi: 'Hãy cắm USB Token rồi tìm lại. Nếu vẫn không thấy, kiểm tra trình điều khiển trong Cài đặt.',
    en: 'Plug in your token and look again. If it is still not found, check its driver in Settings.',
  },
  lookAgain: { vi: 'Tìm lại', en: 'Look again' },
  decline: { vi: 'Từ chối ký', en: 'Decline to sign' },

  awaitingPhone: { vi: 'Đang chờ thiết bị của bạn', en: 'Waiting for your device' },
  awaitingPhoneHint: {
    vi: 'Hãy giữ màn hình ký trong Giáp Lai luôn mở để thiết bị xác nhận chứng thư này.',
    en: 'Keep the signing screen open in Giáp Lai, so that it can confirm this certificate.',
  },
  enterPin: { vi: 'Nhập mã PIN để ký', en: 'Enter your PIN to sign' },
  pin: { vi: 'Mã PIN của USB Token', en: 'Token PIN' },
  pinHint: {
    vi: 'Mã PIN không rời máy tính này và không được lưu lại.',
    en: 'The PIN never leaves this computer, and is not kept.',
  },
  keypadHint: {
    vi: 'Nhấn “Ký số”, rồi nhập mã PIN khi USB Token yêu cầu.',
    en: 'Press Sign, then enter the PIN when your token asks for it.',
  },
  lastTry: {
    vi: 'Chỉ còn một lần thử. Nếu nhập sai, USB Token sẽ bị khóa.',
    en: 'One try is left. A wrong PIN will lock the token.',
  },
  sign: { vi: 'Ký số', en: 'Sign' },

  signed: { vi: 'Ký số thành công', en: 'You have signed' },
  signedHint: {
    vi: 'Bạn có thể rút USB Token và quay lại Giáp Lai.',
    en: 'You can remove the token and go back to Giáp Lai.',
  },
  refused: { vi: 'Đã từ chối ký', en: 'Signing declined' },
  timed_out: { vi: 'Hết thời gian chờ', en: 'Time ran out' },
  failed: { vi: 'Ký số không thành công', en: 'Signing failed' },
  cancelled: { vi: 'Yêu cầu ký đã dừng', en: 'Signing was stopped' },
  unsignedHint: {
    vi: 'Không có chữ ký nào được ghi nhận. Để ký, hãy lấy mã mới trong Giáp Lai.',
    en: 'No signature was recorded. To sign, get a new code in Giáp Lai.',
  },
  another: { vi: 'Nhập mã khác', en: 'Enter another code' },
} as const satisfies Record<string, Record<Language, string>>;

export type Word = keyof typeof words;
