import type { Words } from './words';

export const eventAction = {
  appendix: { vi: 'Lập phụ lục', en: 'Add an appendix' },
  suspension: { vi: 'Đề nghị tạm ngừng', en: 'Propose suspension' },
  resume: { vi: 'Đề nghị tiếp tục thực hiện', en: 'Propose resuming' },
  termination: { vi: 'Đề nghị chấm dứt', en: 'Propose termination' },
  cancellation: { vi: 'Đề nghị hủy bỏ hợp đồng', en: 'Propose cancellation' },
  settlement: { vi: 'Đề nghị giải quyết tranh chấp', en: 'Propose a settlement' },
  unilateral_termination: {
    vi: 'Gửi thông báo đơn phương chấm dứt',
    en: 'Give notice of termination',
  },
  breach_claim: { vi: 'Gửi khiếu nại', en: 'Send a breach claim' },
  claim_withdrawal: { vi: 'Rút khiếu nại', en: 'Withdraw the claim' },
  call_off: { vi: 'Đề nghị rút lại việc đã lên lịch', en: 'Propose calling it off' },
} as const satisfies Words;

export const eventGist = {
  appendix: {
    vi: 'Sửa hoặc bổ sung điều khoản, giá trị, thời hạn',
    en: 'Change or add terms, the value or the end date',
  },
  suspension: {
    vi: 'Tạm ngừng thực hiện; hợp đồng vẫn còn hiệu lực',
    en: 'Pause performance; the contract lives on',
  },
  resume: { vi: 'Kết thúc thời gian tạm ngừng', en: 'End a suspension' },
  termination: {
    vi: 'Kết thúc hợp đồng từ một ngày trở đi',
    en: 'End the contract from a date onward',
  },
  cancellation: {
    vi: 'Coi như chưa giao kết; hoàn trả những gì đã nhận',
    en: 'Undo it from the start, and return what was received',
  },
  settlement: { vi: 'Khép lại khiếu nại bằng thỏa thuận', en: 'Close claims by agreement' },
  unilateral_termination: {
    vi: 'Tự chấm dứt khi có căn cứ',
    en: 'End it alone, on a ground that you state',
  },
  breach_claim: {
    vi: 'Nêu vi phạm của bên kia. Không phải khởi kiện',
    en: 'Complain to the other side. This is not a lawsuit',
  },
} as const satisfies Words;

/** What to write as the reason. */
export const eventPrompt = {
  appendix: {
    vi: 'Nêu rõ các điều khoản được sửa đổi, bổ sung và nội dung mới.',
    en: 'Name the clauses that change, and give their new wording.',
  },
  suspension: {
    vi: 'Nêu vì sao tạm ngừng và những nghĩa vụ nào được tạm ngừng.',
    en: 'Say why, and which obligations are paused.',
  },
  resume: {
    vi: 'Nêu lý do và các mốc thời gian được điều chỉnh.',
    en: 'Say why, and which deadlines move.',
  },
  termination: {
    vi: 'Nêu lý do và cách thanh toán các nghĩa vụ còn lại.',
    en: 'Say why, and how outstanding obligations are settled.',
  },
  cancellation: {
    vi: 'Nêu lý do và những gì mỗi bên hoàn trả.',
    en: 'Say why, and what each side returns.',
  },
  settlement: {
    vi: 'Ghi những điều các bên đã thỏa thuận.',
    en: 'Set out what the parties have agreed.',
  },
  unilateral_termination: {
    vi: 'Nêu căn cứ: điều khoản, quy định pháp luật hoặc vi phạm nghiêm trọng.',
    en: 'State your ground: the clause, the law or the serious breach.',
  },
  breach_claim: {
    vi: 'Nêu điều khoản bị vi phạm, sự việc và yêu cầu của bạn.',
    en: 'Name the clause breached, what happened and what you ask for.',
  },
  claim_withdrawal: { vi: 'Nêu vì sao bạn rút khiếu nại.', en: 'Say why you are withdrawing it.' },
  call_off: {
    vi: 'Nêu vì sao việc này không còn cần thiết.',
    en: 'Say why it is no longer wanted.',
  },
} as const satisfies Words;

export const eventEffect = {
  appendix: {
    vi: 'Phụ lục có hiệu lực như hợp đồng. Nội dung của phụ lục được ưu tiên áp dụng; các điều khoản khác giữ nguyên.',
    en: 'An appendix has the same force as the contract. It prevails where they differ, and the other terms stay as they are.',
  },
  suspension: {
    vi: 'Các bên tạm ngừng thực hiện; hợp đồng vẫn còn hiệu lực và ngày kết thúc không đổi. Muốn tiếp tục thực hiện cũng cần các bên cùng ký.',
    en: 'Performance pauses. The contract lives on, and its end date does not move. Resuming needs every signer too.',
  },
  resume: {
    vi: 'Thời gian tạm ngừng kết thúc và các bên tiếp tục thực hiện hợp đồng.',
    en: 'The suspension ends, and the parties perform the contract again.',
  },
  termination: {
    vi: 'Hợp đồng chấm dứt theo thỏa thuận của các bên và không thể khôi phục. Phần đã thực hiện vẫn giữ nguyên.',
    en: 'The contract ends by agreement and cannot be brought back. What has been performed stands.',
  },
  cancellation: {
    vi: 'Hợp đồng không có hiệu lực từ thời điểm giao kết, và các bên hoàn trả cho nhau những gì đã nhận. Thỏa thuận về phạt vi phạm, bồi thường thiệt hại và giải quyết tranh chấp vẫn còn (Điều 427 Bộ luật Dân sự 2015).',
    en: 'The contract is undone from the start, and each side returns what it received. Terms on penalties, damages and disputes survive (Civil Code 2015, Article 427).',
  },
  settlement: {
    vi: 'Các khiếu nại được nêu sẽ khép lại. Khi không còn khiếu nại nào, hợp đồng không còn ở trạng thái tranh chấp.',
    en: 'The claims that it names are closed. Once none is open, the contract is no longer marked as disputed.',
  },
  unilateral_termination: {
    vi: 'Hợp đồng được ghi là đã chấm dứt, theo thông báo của một bên. Ứng dụng không đánh giá việc chấm dứt có hợp pháp hay không.',
    en: 'The contract is recorded as terminated, on one side’s notice. The app does not judge whether that is lawful.',
  },
  breach_claim: {
    vi: 'Hợp đồng được đánh dấu là đang tranh chấp cho tới khi khiếu nại được rút hoặc được giải quyết. Từ đây, mỗi bên đều có thể cấp quyền xem cho Tòa án.',
    en: 'The contract is marked as disputed until the claim is withdrawn or settled. From then on, either side can give a court reviewer access.',
  },
  claim_withdrawal: {
    vi: 'Khiếu nại khép lại nhưng vẫn được lưu trong hồ sơ. Quyền xem đã cấp cho Tòa án không thay đổi.',
    en: 'The claim is closed but stays on record. Court access already granted is not affected.',
  },
  call_off: {
    vi: 'Việc đã lên lịch sẽ không diễn ra, nếu các bên ký đủ trước ngày việc đó có hiệu lực.',
    en: 'The scheduled event will not happen, provided that every signer signs before its date.',
  },
  representative_change: {
    vi: 'Người đại diện mới thay người cũ ký cho bên này.',
    en: 'The new representative signs for this side from now on.',
  },
} as const satisfies Words;

export const eventCaution = {
  unilateral_termination: {
    vi: 'Đơn phương chấm dứt không có căn cứ có thể bị coi là vi phạm hợp đồng và phải bồi thường thiệt hại (Điều 428 Bộ luật Dân sự 2015).',
    en: 'Terminating without a ground may itself be a breach of contract, for which damages are owed (Civil Code 2015, Article 428).',
  },
  breach_claim: {
    vi: 'Đây không phải là khởi kiện và không làm dừng thời hiệu khởi kiện, thường là 2 năm với tranh chấp thương mại và 3 năm với hợp đồng dân sự. Thời hạn khiếu nại có thể chỉ là 3 tháng (Điều 318 Luật Thương mại 2005).',
    en: 'This is not a lawsuit and does not stop the time to sue, usually two years in commercial matters and three in civil ones. The time to complain can be as short as three months (Commercial Law 2005, Article 318).',
  },
} as const satisfies Words;
