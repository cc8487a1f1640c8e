import type { Article } from './article';

export const privacyNotice: Article = [
  {
    vi: [
      'Ai giữ dữ liệu của bạn',
      'Đơn vị vận hành máy chủ nêu trên là bên kiểm soát dữ liệu cá nhân của bạn. Dữ liệu được dùng để quản lý tài khoản, xác minh danh tính, giao kết và lưu giữ hợp đồng. Ứng dụng không có quảng cáo và không theo dõi hành vi của bạn.',
    ],
    en: [
      'Who holds your data',
      'The operator of the server named above is the controller of your personal data. It is used to run your account, check your identity, and make and keep your contracts. The app has no advertising and does not track you.',
    ],
  },
  {
    vi: [
      'Những gì máy chủ đọc được',
      'Tài khoản: họ tên, email, số điện thoại nếu có, tổ chức, khóa công khai, tên các thiết bị và thời điểm đăng nhập. Máy chủ thấy địa chỉ IP của bạn và ghi nhật ký các yêu cầu để bảo vệ dịch vụ.',
      'Hợp đồng: tên, loại, số, giá trị, các mốc ngày, các bên, trạng thái, mã băm, chứng thư chữ ký số, và việc ai đã làm gì vào lúc nào.',
    ],
    en: [
      'What the server can read',
      'Your account: name, e-mail, phone number if you add one, organisations, public keys, and your devices’ names and sign-in times. The server sees your IP address, and logs requests to protect the service.',
      'Your contracts: title, type, number, value, dates, parties, status, hashes, signing certificates, and who did what and when.',
    ],
  },
  {
    vi: [
      'Những gì máy chủ không đọc được',
      'Nội dung hợp đồng, tệp đính kèm, ý kiến, lý do của sự kiện và hình chữ ký được mã hóa trên thiết bị trước khi gửi. Mật khẩu và mã khôi phục không được gửi cho máy chủ.',
      'Mã hóa không bảo vệ bạn trước mật khẩu yếu, người đọc giữ lại bản sao, hoặc đơn vị vận hành cung cấp ứng dụng đã bị sửa hay khóa giả. Hãy đối chiếu mã nhận dạng khóa với đối tác.',
    ],
    en: [
      'What it cannot read',
      'A contract’s text, attachments, comments, reasons for events and drawn signatures are encrypted on the device before they are sent. Your password and recovery code are never sent to the server.',
      'Encryption does not protect against a weak password, a reader who keeps a copy, or an operator who serves a changed app or a false key. Compare key fingerprints with your counterparty.',
    ],
  },
  {
    vi: [
      'Xác minh danh tính',
      'Ảnh giấy tờ tùy thân và ảnh khuôn mặt là dữ liệu cá nhân nhạy cảm. Ứng dụng xin bạn đồng ý riêng trước khi mở máy ảnh. Máy chủ tự kiểm tra ảnh, lưu ảnh ở dạng mã hóa và ghi lại mỗi lần nhân viên xác minh xem ảnh. Cuộc gọi video không được ghi hình; nhân viên chỉ chụp khuôn mặt và giấy tờ.',
      'Ảnh và thông tin đọc từ thẻ bị xóa sau số ngày nêu trong bản đồng ý. Máy chủ giữ lại sự đồng ý, kết quả và một mã băm của số giấy tờ. Đối tác chỉ thấy họ tên, cách thức và ngày xác minh.',
    ],
    en: [
      'Identity checks',
      'Pictures of your ID document and your face are sensitive personal data, and the app asks for separate consent before the camera opens. The server checks them itself, stores them encrypted, and logs each time that its staff look at one. A video call is not recorded: staff take stills of your face and document.',
      'The pictures and what was read from the card are deleted after the number of days named in the consent. The consent, the result and a hash of the document’s number are kept. Counterparties see only your name, and the method and date.',
    ],
  },
  {
    vi: [
      'Ai khác nhận dữ liệu',
      'Những người tham gia hợp đồng thấy họ tên, email và hoạt động của bạn trên hợp đồng đó. Tổ chức mà một bên đại diện, phần mềm do tổ chức đó kết nối và cán bộ tòa án được cấp quyền cũng có thể thấy.',
      'Dịch vụ email và SMS của đơn vị vận hành chuyển mã và thông báo, có họ tên và tên hợp đồng nhưng không kèm nội dung. Nhà cung cấp chữ ký số do bạn chọn nhận thông tin tài khoản ký, mô tả yêu cầu và mã băm cần ký. Blockchain chỉ nhận mã băm, và mã này không thể xóa.',
      'Khi cơ quan có thẩm quyền yêu cầu theo luật, đơn vị vận hành có thể phải cung cấp dữ liệu đang giữ; trong đó không có khóa giải mã hợp đồng.',
    ],
    en: [
      'Who else receives data',
      'The people on a contract see your name, e-mail and activity on it. So may an organisation for which a party acts, software that it connects, and a court reviewer who has been granted access.',
      'The operator’s mail and SMS services carry codes and notices, with names and a contract’s title but not its text. A signing provider that you choose receives your signing account, a description of the request and the hashes to sign. The blockchain receives only a hash, which cannot be removed.',
      'On a lawful request from an authority, the operator may have to hand over what it holds. That includes no key to a contract.',
    ],
  },
  {
    vi: [
      'Báo cáo sự cố',
      'Báo cáo sự cố luôn tắt cho đến khi bạn bật trong Cài đặt trên điện thoại, và chỉ bật khi chính bạn đang đăng nhập trên máy đó. Khi bật, Google (Firebase Crashlytics, ở nước ngoài) nhận vị trí lỗi trong mã, kiểu và tình trạng máy, thời điểm xảy ra lỗi và một mã cài đặt ngẫu nhiên, không kèm hợp đồng, họ tên hay email. Trình duyệt không gửi báo cáo nào.',
      'Ngoài các báo cáo này, ứng dụng chỉ kết nối với đơn vị vận hành và không gửi số liệu sử dụng cho ai. Mã QR được đọc ngay trên máy; hình dùng để quét bị xóa ngay.',
    ],
    en: [
      'Crash reports',
      'They are off until you turn them on in Settings on a phone, and are on only while you are signed in there. Google (Firebase Crashlytics, outside Vietnam) then receives where the code failed, the device’s model and state, the time of the crash and a random installation number, with no contract, name or e-mail. A browser sends none.',
      'Apart from these reports, the app connects only to the operator, and sends nobody figures about its use. QR codes are read on the device, and the pictures taken for that are deleted at once.',
    ],
  },
  {
    vi: [
      'Trên thiết bị của bạn',
      'Thiết bị giữ khóa của bạn và bản mã hóa của những gì bạn đã mở, để đọc khi không có mạng. Đăng xuất sẽ xóa các dữ liệu này; chỉ còn các tùy chọn của ứng dụng và bản mã hóa của mã nhận dạng khóa của đối tác. Tệp do bạn tự lưu hoặc chia sẻ thì không được mã hóa.',
    ],
    en: [
      'On your device',
      'It keeps your keys, and an encrypted copy of what you have opened for reading offline. Signing out removes them, and leaves only the app’s preferences and your counterparties’ key fingerprints, encrypted. Files that you save or share yourself are not encrypted.',
    ],
  },
  {
    vi: [
      'Thời gian lưu giữ',
      'Hợp đồng đã gửi và bằng chứng kèm theo không tự động bị xóa, vì các bên cần chúng để thực hiện hợp đồng, làm kế toán và giải quyết tranh chấp.',
      'Khi bạn đóng tài khoản, máy chủ xóa thông tin đăng nhập, bản nháp, mẫu riêng và ảnh xác minh. Thông tin và chữ ký của bạn trong các hợp đồng đó, cùng kết quả xác minh danh tính, được giữ lại. Dữ liệu đã xóa có thể còn trong bản sao lưu cho đến khi đơn vị vận hành thay bản đó.',
    ],
    en: [
      'How long it is kept',
      'Sent contracts and their evidence are never deleted automatically, because the parties need them for performance, accounting and disputes.',
      'Closing your account deletes your credentials, drafts, own templates and identity pictures. Your details and signatures in those contracts stay, as do the results of your identity checks. Deleted data can remain in a backup until the operator replaces it.',
    ],
  },
  {
    vi: [
      'Quyền của bạn',
      'Bạn có quyền xem, sửa, nhận bản sao, yêu cầu xóa hoặc hạn chế xử lý dữ liệu của mình, và rút lại sự đồng ý. Việc rút lại không ảnh hưởng đến các chữ ký đã thực hiện.',
      'Trong Cài đặt, bạn có thể tải dữ liệu của mình, rút yêu cầu xác minh đang chờ và đóng tài khoản. Với yêu cầu khác, hãy liên hệ đơn vị vận hành. Bạn cũng có quyền khiếu nại đến cơ quan có thẩm quyền.',
    ],
    en: [
      'Your rights',
      'You may see, correct and obtain your data, ask for it to be deleted or its use restricted, and withdraw consent. Withdrawing does not undo signatures already made.',
      'In Settings you can download your data, withdraw a pending identity check and close your account. For anything else, contact the operator. You may also complain to the competent authority.',
    ],
  },
];
