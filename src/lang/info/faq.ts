import type { Article } from './article';

export const faq: Article = [
  {
    vi: [
      'Ai đọc được hợp đồng của tôi?',
      'Nội dung, tệp đính kèm và ý kiến được mã hóa cho những người tham gia hợp đồng, cho người được tổ chức của họ giao quyền, và cho cán bộ tòa án nếu một bên cấp quyền.',
      'Máy chủ không có khóa để mở những phần đó, nhưng đọc được tên, loại, số, giá trị, các mốc ngày, trạng thái và các bên của hợp đồng.',
    ],
    en: [
      'Who can read my contract?',
      'The text, attachments and comments are encrypted for the people on the contract, for those whom their organisation authorises, and for a court reviewer if a party grants access.',
      'The server has no key to those. It can read the contract’s title, type, number, value, dates, status and parties.',
    ],
  },
  {
    vi: [
      'Ký bằng OTP có phải là chữ ký số không?',
      'Không. Hình chữ ký kèm mã OTP là hình thức xác nhận điện tử theo thỏa thuận của các bên. Một số giao dịch bắt buộc phải dùng chữ ký số.',
      'Để ký số, bạn cần chứng thư chữ ký số của mình: trên USB token, hoặc tại một nhà cung cấp ký từ xa có trong màn hình Ký.',
    ],
    en: [
      'Is signing with an OTP a digital signature?',
      'No. A drawing confirmed by an OTP is a form of electronic confirmation that the parties agree to. Some transactions require a digital signature.',
      'For one you need your own certificate: on a USB token, or with a remote-signing provider that the Sign screen lists.',
    ],
  },
  {
    vi: [
      'Ký ở đây có thay được công chứng không?',
      'Không. Nhiều hợp đồng về đất đai, nhà ở và một số giao dịch khác phải công chứng hoặc chứng thực. Ứng dụng chỉ cảnh báo với một số loại hợp đồng; nếu chưa rõ, hãy hỏi luật sư.',
    ],
    en: [
      'Does signing here replace a notary?',
      'No. Many land and housing contracts, and some others, must be notarised or officially certified. The app warns of only some of them, so ask a lawyer if in doubt.',
    ],
  },
  {
    vi: [
      'Vì sao tôi phải xác minh danh tính?',
      'Để đối tác biết ai đã ký. Bạn cần xác minh trước khi tạo, chấp thuận hoặc ký hợp đồng. Đối tác thấy họ tên, cách thức và ngày xác minh, không thấy ảnh của bạn.',
      'Việc này không phải định danh điện tử của Nhà nước (VNeID) và không chứng minh thẩm quyền đại diện cho tổ chức.',
    ],
    en: [
      'Why must I verify my identity?',
      'So that a counterparty knows who signed. You need it to create, approve or sign a contract. They see your name and the method and date of the check, and never your pictures.',
      'It is not a state electronic identity (VNeID), and does not prove authority to act for a company.',
    ],
  },
  {
    vi: [
      'Blockchain lưu những gì?',
      'Chỉ một mã băm, không có họ tên, tên hợp đồng hay nội dung. Mã này giúp phát hiện hồ sơ bị sửa sau khi ký.',
      'Mã băm không chứng minh danh tính hay hiệu lực của hợp đồng, không khôi phục được tệp đã mất và không phải dấu thời gian theo quy định pháp luật.',
    ],
    en: [
      'What goes on the blockchain?',
      'Only a hash: no name, title or text. It makes a change to the signed record detectable.',
      'It proves neither identity nor validity, restores no lost file, and is not a legal timestamp.',
    ],
  },
  {
    vi: [
      'Nếu tôi quên mật khẩu thì sao?',
      'Hãy đặt lại mật khẩu từ màn hình đăng nhập bằng mã gửi qua email và mã khôi phục 40 chữ số.',
      'Nếu mất cả mã khôi phục và không còn thiết bị nào đang đăng nhập, không ai mở lại được khóa của bạn. Bạn sẽ tạo khóa mới, xác minh lại danh tính và nhờ một bên khác chia sẻ lại từng hợp đồng. Bản nháp và mẫu riêng sẽ mất.',
    ],
    en: [
      'What if I forget my password?',
      'Reset it from the sign-in screen, with a mailed code and your 40-digit recovery code.',
      'If that is lost too and no device is still signed in, nobody can open your keys. You make new ones, verify your identity again, and ask another party to share each contract again. Drafts and your own templates are lost.',
    ],
  },
  {
    vi: [
      'Khi không có mạng, tôi làm được gì?',
      'Bạn đọc được các danh sách, bản nháp và hợp đồng đã mở gần đây trên thiết bị này. Ý kiến và thay đổi trong bản nháp được gửi khi có mạng trở lại.',
      'Chấp thuận, ký và ghi nhận sự kiện cần có kết nối. Đăng xuất sẽ xóa những gì chưa gửi.',
    ],
    en: [
      'What works without a connection?',
      'You can read the lists, drafts and contracts that you opened lately on this device. Comments and changes to drafts are sent when the connection returns.',
      'Approving, signing and recording an event need a connection. Signing out deletes whatever is unsent.',
    ],
  },
  {
    vi: [
      'Khi có tranh chấp, tòa án xem hợp đồng thế nào?',
      'Sau khi có khiếu nại vi phạm, mỗi bên có thể cấp quyền đọc có thời hạn cho một cán bộ tòa án; các bên khác đều được thông báo. Bạn cũng có thể xuất hồ sơ chứng cứ để tự nộp.',
      'Gửi khiếu nại trên ứng dụng không phải là khởi kiện.',
    ],
    en: [
      'How does a court see a disputed contract?',
      'After a breach claim, either side can let a court reviewer read it for a limited time, and all parties are told. You can also export the evidence and hand it in yourself.',
      'Sending a claim in the app is not a lawsuit.',
    ],
  },
];
