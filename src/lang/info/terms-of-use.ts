import type { Article } from './article';

export const termsOfUse: Article = [
  {
    vi: [
      'Dịch vụ',
      'Các điều khoản này áp dụng giữa bạn và đơn vị vận hành máy chủ nêu trên. Giáp Lai là công cụ để soạn, đàm phán, ký và lưu giữ hợp đồng điện tử.',
      'Việc vận hành dịch vụ không làm đơn vị vận hành trở thành một bên trong hợp đồng của bạn. Các mẫu và cảnh báo trong ứng dụng không phải là tư vấn pháp lý.',
    ],
    en: [
      'The service',
      'These terms are between you and the operator of the server named above. Giáp Lai is a tool for drafting, negotiating, signing and keeping electronic contracts.',
      'Running it does not make the operator a party to your contracts. The app’s templates and warnings are not legal advice.',
    ],
  },
  {
    vi: [
      'Tài khoản và khóa',
      'Hãy dùng họ tên thật và giấy tờ của chính bạn. Bạn phải đủ 18 tuổi để xác minh danh tính và ký.',
      'Hãy giữ bí mật mật khẩu, mã khôi phục và mã OTP. Đơn vị vận hành không có khóa của bạn và không thể khôi phục khóa. Nếu mất thiết bị, hãy đăng xuất thiết bị đó trong Cài đặt.',
    ],
    en: [
      'Your account and keys',
      'Use your real name and your own documents. You must be 18 or over to verify your identity and sign.',
      'Keep your password, recovery code and one-time codes secret. The operator does not have your keys and cannot recover them. If you lose a device, sign it out in Settings.',
    ],
  },
  {
    vi: [
      'Ký hợp đồng',
      'Khi ký, bạn chấp thuận đúng phiên bản đang hiển thị. Nếu ký cho một tổ chức, bạn chịu trách nhiệm về thẩm quyền của mình; ứng dụng không kiểm tra thẩm quyền đó.',
      'Hình chữ ký kèm mã OTP là hình thức xác nhận điện tử theo thỏa thuận của các bên, không phải chữ ký số. Các bên tự xác định giao dịch của mình có cần chữ ký số, công chứng, chứng thực hay đăng ký hay không.',
    ],
    en: [
      'Signing',
      'By signing you accept the very version on your screen. If you sign for an organisation, you answer for your authority to do so. The app does not check it.',
      'A drawing confirmed by an OTP is a form of electronic confirmation that the parties agree to, and not a digital signature. It is for the parties to find out whether their transaction needs a digital signature, notarisation, certification or registration.',
    ],
  },
  {
    vi: [
      'Trạng thái và bằng chứng',
      'Trạng thái trong ứng dụng ghi lại việc các bên đã làm, không phải kết luận pháp lý. Thông báo đơn phương chấm dứt và khiếu nại vi phạm là tuyên bố của bên gửi.',
      'Mã băm trên blockchain giúp phát hiện sửa đổi, không chứng minh danh tính hay hiệu lực của hợp đồng. Giá trị chứng cứ do tòa án hoặc trọng tài quyết định.',
    ],
    en: [
      'Statuses and proof',
      'A status in the app records what the parties did, and is not a legal finding. A notice of termination or a breach claim is its sender’s statement.',
      'The hash on the blockchain makes changes detectable, and proves neither identity nor validity. A court or an arbitrator decides what evidence is worth.',
    ],
  },
  {
    vi: [
      'Nội dung của bạn',
      'Nội dung thuộc về các bên. Bạn chỉ được đưa lên những gì mình có quyền chia sẻ. Người đã đọc một hợp đồng có thể giữ bản sao, kể cả khi quyền truy cập đã hết.',
      'Bạn có thể xóa bản nháp của mình. Hợp đồng đã gửi và chữ ký được giữ lại vì đó cũng là hồ sơ của các bên khác.',
    ],
    en: [
      'Your content',
      'Content belongs to the parties. Upload only what you have the right to share. Someone who has read a contract may keep a copy, even after their access ends.',
      'You can delete your own drafts. Sent contracts and signatures stay, because they are the other parties’ records too.',
    ],
  },
  {
    vi: [
      'Những việc không được làm',
      'Không mạo danh, dùng giấy tờ giả, gửi lời mời quấy rối, giao kết trái pháp luật, truy cập dữ liệu của người khác hoặc gây gián đoạn dịch vụ.',
    ],
    en: [
      'What you must not do',
      'Do not impersonate anyone, use false documents, harass people with invitations, make unlawful agreements, reach for other people’s data or disrupt the service.',
    ],
  },
  {
    vi: [
      'Gián đoạn và ngừng sử dụng',
      'Dịch vụ, email, nhà cung cấp chữ ký số và mạng blockchain đều có thể gián đoạn. Hãy xuất và tự lưu hồ sơ chứng cứ của từng hợp đồng đã ký.',
      'Bạn có thể đóng tài khoản sau khi các hợp đồng đang thực hiện đã kết thúc hoặc được bàn giao.',
    ],
    en: [
      'Interruptions, and leaving',
      'The service, e-mail, signing providers and the blockchain can each be interrupted. Export the evidence of every signed contract, and keep it yourself.',
      'You can close your account once its live contracts have ended or been handed over.',
    ],
  },
  {
    vi: [
      'Luật áp dụng',
      'Các điều khoản này chịu sự điều chỉnh của pháp luật Việt Nam và không hạn chế các quyền mà pháp luật dành cho bạn. Nếu hai bản ngôn ngữ khác nhau, bản tiếng Việt được ưu tiên.',
    ],
    en: [
      'Governing law',
      'Vietnamese law governs these terms, and they limit no right that the law gives you. Where the two languages differ, the Vietnamese text prevails.',
    ],
  },
];
