import type { Words } from './words';

export const compose = {
  newContract: { vi: 'Tạo hợp đồng', en: 'New contract' },
  private: { vi: 'Chỉ bạn thấy cho đến khi gửi', en: 'Only you see it until it is sent' },
  saving: { vi: 'Đang lưu…', en: 'Saving…' },
  draftSaved: { vi: 'Đã lưu nháp', en: 'Draft saved' },
  keptHere: { vi: 'Mới lưu trên thiết bị này', en: 'Kept on this device only' },
  valueHint: {
    vi: 'Hãy ghi rõ trong nội dung giá đã gồm thuế GTGT hay chưa.',
    en: 'Say in the text whether it includes VAT.',
  },
  landWarning: {
    vi: 'Hợp đồng chuyển nhượng, tặng cho, thế chấp hoặc góp vốn bằng quyền sử dụng đất có thể phải công chứng hoặc chứng thực. Việc ký trên ứng dụng không thay thế thủ tục đó.',
    en: 'A transfer, gift, mortgage or contribution of land use rights may have to be notarised or officially certified. Signing in the app does not replace that.',
  },
  housingWarning: {
    vi: 'Hợp đồng mua bán, tặng cho, đổi hoặc thế chấp nhà ở có thể phải công chứng hoặc chứng thực; thuê nhà thông thường thì không. Việc ký trên ứng dụng không thay thế thủ tục đó.',
    en: 'A sale, gift, exchange or mortgage of housing may have to be notarised or officially certified; an ordinary rental need not be. Signing in the app does not replace that.',
  },
  employmentWarning: {
    vi: 'Hợp đồng lao động điện tử có thể cần chữ ký số, dấu thời gian và một nhà cung cấp đủ điều kiện để gửi lên nền tảng quốc gia. Việc ký trên ứng dụng không thay thế các thủ tục đó.',
    en: 'An electronic employment contract may need digital signatures, timestamps and a qualified provider to file it with the national platform. Signing in the app does not replace those.',
  },
  signEarlier: { vi: 'Cho {{name}} ký trước', en: 'Let {{name}} sign earlier' },
  showOptions: { vi: 'Tùy chọn khác', en: 'More options' },
  options: { vi: 'Tùy chọn', en: 'Options' },
  deadlineHint: {
    vi: 'Hết ngày này mà chưa đủ chữ ký thì hợp đồng không được giao kết.',
    en: 'If a signature is still missing after this day, the contract is not concluded.',
  },
  orderHint: {
    vi: 'Lần lượt theo danh sách các bên.',
    en: 'One after another, as the parties are listed.',
  },
  videoHint: {
    vi: 'Mỗi người ký phải qua một cuộc gọi xác minh.',
    en: 'Each signer must have been checked on a video call.',
  },
  viewersHint: {
    vi: 'Người ký thì luôn phải xác minh.',
    en: 'Signers always have to be verified.',
  },

  body: { vi: 'Nội dung', en: 'Body' },
  writeText: { vi: 'Soạn nội dung', en: 'Write the text' },
  editText: { vi: 'Sửa nội dung', en: 'Edit the text' },
  importFile: { vi: 'Tải lên tệp PDF hoặc Word', en: 'Import PDF or Word' },
  reading: { vi: 'Đang đọc tệp…', en: 'Reading the file…' },
  importNotes: { vi: 'Lưu ý về tệp vừa nhập', en: 'About the imported file' },
  replaceTitle: { vi: 'Thay nội dung hiện có?', en: 'Replace the text?' },
  replaceMessage: {
    vi: '“{{name}}” sẽ thay cho toàn bộ nội dung đang soạn.',
    en: '“{{name}}” takes the place of everything that is written now.',
  },
  replace: { vi: 'Thay nội dung', en: 'Replace' },
  lockedTitle: { vi: 'Tệp PDF có mật khẩu', en: 'This PDF is locked' },
  lockedMessage: {
    vi: 'Một bản đã mở khóa của {{name}} sẽ là nội dung hợp đồng, và tệp gốc được đính kèm. Mật khẩu không rời khỏi thiết bị này.',
    en: 'An unlocked copy of {{name}} becomes the body, and the original is attached. The password stays on this device.',
  },
  pdfPassword: { vi: 'Mật khẩu của tệp', en: 'File password' },
  unlock: { vi: 'Mở khóa', en: 'Unlock' },
  clauseHint: {
    vi: 'Hợp đồng nên ghi nhận việc các bên đồng ý ký và nhận thông báo bằng phương tiện điện tử.',
    en: 'A contract should record that the parties agree to sign and to receive notices electronically.',
  },
  addClause: { vi: 'Thêm điều khoản giao dịch điện tử', en: 'Add the electronic-dealing clause' },

  useTemplate: { vi: 'Dùng mẫu có sẵn', en: 'Use a template' },
  templates: { vi: 'Mẫu hợp đồng', en: 'Templates' },
  templateLanguage: { vi: 'Ngôn ngữ của mẫu', en: 'Template language' },
  templatesHint: {
    vi: 'Các bên, giá trị và ngày bạn đã nhập sẽ được điền sẵn. Mẫu chỉ để tham khảo, không phải tư vấn pháp lý.',
    en: 'The parties, value and dates entered so far are filled in. A template is a starting point, not legal advice.',
  },
  ownTemplates: { vi: 'Mẫu của bạn', en: 'Your templates' },
  saveTemplate: { vi: 'Lưu thành mẫu của bạn', en: 'Save as your template' },
  templateName: { vi: 'Tên mẫu', en: 'Template name' },
  ownTemplateHint: {
    vi: 'Mẫu giữ nguyên nội dung đang soạn và được mã hóa cho riêng bạn.',
    en: 'It keeps the text as it is now, encrypted for you alone.',
  },
  replaceTemplate: { vi: 'Thay mẫu cùng tên', en: 'Replace the template of this name' },
  templateSaved: { vi: 'Đã lưu mẫu', en: 'Template saved' },
  deleteTemplate: { vi: 'Xóa mẫu “{{name}}”', en: 'Delete template “{{name}}”' },

  sealingNote: {
    vi: 'Nội dung và tệp đính kèm được mã hóa ngay trên thiết bị này. Máy chủ đọc được tên, loại, số, giá trị, các ngày và các bên.',
    en: 'The text and attachments are encrypted on this device. The server can read the title, type, number, value, dates and parties.',
  },
  sendInvites: { vi: 'Gửi lời mời', en: 'Send invites' },
  unprintableTitle: { vi: 'Có chữ không in được', en: 'Some text cannot be printed' },
  unprintableMessage: {
    vi: '{{examples}}\n\nChữ hoặc ký hiệu mà phông của bản PDF không có ({{number}}) sẽ in thành [?] trong bản PDF đã ký. Hãy viết lại, hoặc nhập nội dung dưới dạng PDF.',
    en: '{{examples}}\n\nWords or signs that the PDF’s fonts lack ({{number}}) will print as [?] in the signed PDF. Rewrite them, or import the text as a PDF.',
  },
  sendAnyway: { vi: 'Vẫn gửi', en: 'Send anyway' },
  sendTitle: { vi: 'Gửi cho những người này?', en: 'Send it to these people?' },
  sendMessage: {
    vi: '{{addresses}}\n\nHọ sẽ đọc được nội dung và tệp đính kèm.',
    en: '{{addresses}}\n\nThey will be able to read the text and its attachments.',
  },
  send: { vi: 'Gửi', en: 'Send' },
  invitesSent: { vi: 'Đã gửi lời mời', en: 'Invites sent' },
  lostTitle: { vi: 'Không mở được bản nháp này nữa', en: 'This draft can no longer be opened' },
  lostMessage: {
    vi: 'Bản nháp được mã hóa bằng khóa cũ của bạn và không ai khác giữ khóa đó. Hãy xóa và soạn bản mới.',
    en: 'It was encrypted with your earlier keys, which nobody else holds. Delete it and write a new one.',
  },
  deleteDraft: { vi: 'Xóa bản nháp', en: 'Delete draft' },
  deleteTitle: { vi: 'Xóa bản nháp này?', en: 'Delete this draft?' },
  deleteMessage: {
    vi: 'Nội dung và tệp đính kèm sẽ không khôi phục được.',
    en: 'Its text and attachments cannot be brought back.',
  },

  proposeRevision: { vi: 'Đề xuất chỉnh sửa', en: 'Propose revision' },
  sendRevision: { vi: 'Gửi bản chỉnh sửa', en: 'Send revision' },
  revisionSent: { vi: 'Đã gửi bản chỉnh sửa', en: 'Revision sent' },
  reviseTitle: { vi: 'Gửi phiên bản {{number}}?', en: 'Send version {{number}}?' },
  clearsApprovals: {
    vi: 'Thay đổi này tạo phiên bản {{number}}. Các chấp thuận đã có sẽ bị xóa và mọi người ký cần chấp thuận lại.',
    en: 'This makes version {{number}}. Approvals will be cleared, and every signer has to approve again.',
  },
  clearsSignatures: {
    vi: 'Thay đổi này tạo phiên bản {{number}}. Các chấp thuận sẽ bị xóa và chữ ký đã có không còn áp dụng. Các bên cần chấp thuận và ký lại.',
    en: 'This makes version {{number}}. Approvals will be cleared, and signatures given so far no longer apply. Everyone has to approve and sign again.',
  },
  discard: { vi: 'Bỏ các thay đổi', en: 'Discard changes' },
  discardTitle: { vi: 'Bỏ các thay đổi của bạn?', en: 'Discard your changes?' },
  discardMessage: {
    vi: 'Những gì bạn sửa mà chưa gửi sẽ mất.',
    en: 'What you changed and have not sent will be lost.',
  },
  versionArrived: {
    vi: '{{name}} đã gửi phiên bản {{number}} trong lúc bạn đang sửa.',
    en: '{{name}} sent version {{number}} while you were editing.',
  },
  merge: { vi: 'Gộp với thay đổi của tôi', en: 'Merge it with my changes' },
  merged: {
    vi: 'Đã gộp với bản mới hơn. Thay đổi của bạn được giữ nguyên.',
    en: 'Merged with the newer text. Your changes are kept.',
  },
  conflicts_one: {
    vi: 'Có 1 đoạn được sửa ở cả hai bản. Các cách viết đều được giữ và tô màu: hãy xóa cách bạn không dùng.',
    en: '1 clause was changed in both texts. Each wording is kept and marked: delete the one you do not want.',
  },
  conflicts_other: {
    vi: 'Có {{count}} đoạn được sửa ở cả hai bản. Các cách viết đều được giữ và tô màu: hãy xóa cách bạn không dùng.',
    en: '{{count}} clauses were changed in both texts. Each wording is kept and marked: delete those you do not want.',
  },
  setAside: {
    vi: 'Không gộp được tệp PDF, nên {{name}} đã được chuyển xuống phần đính kèm.',
    en: 'A PDF cannot be merged, so {{name}} is now among the attachments.',
  },
  understood: { vi: 'Đã hiểu', en: 'Got it' },
  yourWording: { vi: 'Cách viết của bạn', en: 'Your wording' },
  otherWording: { vi: 'Cách viết ở bản kia', en: 'The other wording' },
  deletedThere: {
    vi: 'Bạn đã sửa, bản kia đã xóa',
    en: 'Changed by you, deleted in the other text',
  },
  deletedHere: {
    vi: 'Bạn đã xóa, bản kia đã sửa',
    en: 'Deleted by you, changed in the other text',
  },
} as const satisfies Words;
