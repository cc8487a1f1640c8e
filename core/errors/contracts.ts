import type { ErrorDefinitions } from './definition';

export const contractErrors = {
  title_length: {
    status: 422,
    vi: 'Tên hợp đồng cần từ 3 đến 200 ký tự.',
    en: 'The title needs 3 to 200 characters.',
  },
  value_invalid: {
    status: 422,
    vi: 'Giá trị phải là số đồng nguyên, từ 0 đến 9.007.199.254.740.991.',
    en: 'The value must be a whole number of đồng, from 0 to 9,007,199,254,740,991.',
  },
  end_before_start: {
    status: 422,
    vi: 'Ngày kết thúc không được trước ngày bắt đầu.',
    en: 'The end date must be on or after the start date.',
  },
  deadline_past: {
    status: 422,
    vi: 'Hạn ký không được trước hôm nay.',
    en: 'The signing deadline cannot be before today.',
  },
  too_few_signers: {
    status: 422,
    vi: 'Hợp đồng cần ít nhất 2 người ký',
    en: 'At least 2 signers are required',
  },
  too_few_sides: {
    status: 422,
    vi: 'Người ký phải thuộc ít nhất 2 bên khác nhau.',
    en: 'The signers must come from at least 2 sides.',
  },
  too_many_parties: {
    status: 422,
    vi: 'Một hợp đồng có tối đa 50 người tham gia.',
    en: 'A contract can have at most 50 parties.',
  },
  too_many_attachments: {
    status: 422,
    vi: 'Chỉ được đính kèm tối đa 20 tệp.',
    en: 'At most 20 files can be attached.',
  },
  party_repeated: {
    status: 422,
    vi: 'Mỗi địa chỉ email chỉ được tham gia một lần.',
    en: 'Each e-mail address can take part only once.',
  },
  owner_not_party: {
    status: 422,
    vi: 'Người tạo hợp đồng phải là người ký hoặc người xem.',
    en: 'The owner must stay on as a signer or a viewer.',
  },
  tax_code_invalid: {
    status: 422,
    vi: 'Mã số thuế gồm 10 hoặc 12 chữ số; chi nhánh có thêm 3 chữ số.',
    en: 'A tax code has 10 or 12 digits; a branch adds 3 more.',
  },
  authority_expired: {
    status: 403,
    vi: 'Giấy ủy quyền ghi trong hợp đồng đã hết hạn. Hãy cập nhật trước khi ký.',
    en: 'The power of attorney named in the contract has expired. Update it before signing.',
  },
  comment_length: {
    status: 422,
    vi: 'Ý kiến cần từ 1 đến 10.000 ký tự.',
    en: 'A comment needs 1 to 10,000 characters.',
  },
  identity_required: {
    status: 403,
    vi: 'Vui lòng xác minh danh tính trước',
    en: 'Verify identity first',
  },
  video_kyc_required: {
    status: 403,
    vi: 'Hợp đồng này yêu cầu người ký xác minh danh tính qua video.',
    en: 'This contract requires signers to be verified by Video KYC.',
  },
  certificate_required: {
    status: 403,
    vi: 'Hợp đồng này yêu cầu bạn ký bằng chữ ký số.',
    en: 'This contract requires you to sign with a digital certificate.',
  },
  signers_only: {
    status: 403,
    vi: 'Chỉ người ký mới thực hiện được thao tác này.',
    en: 'Only a signer can do this.',
  },
  owner_only: {
    status: 403,
    vi: 'Chỉ người tạo hợp đồng mới thực hiện được thao tác này.',
    en: 'Only the owner can do this.',
  },
  wrong_status: {
    status: 409,
    vi: 'Không thực hiện được ở trạng thái hiện tại của hợp đồng.',
    en: 'This cannot be done in the contract’s current status.',
  },
  stale_version: {
    status: 409,
    vi: 'Đã có phiên bản mới hơn. Vui lòng xem lại trước khi tiếp tục.',
    en: 'There is a newer version. Review it before you go on.',
  },
  stale_draft: {
    status: 409,
    vi: 'Bản nháp này đã được sửa trên thiết bị khác.',
    en: 'This draft was changed on another device.',
  },
  already_approved: {
    status: 409,
    vi: 'Bạn đã chấp thuận phiên bản này.',
    en: 'You have already approved this version.',
  },
  already_signed: { status: 409, vi: 'Bạn đã ký.', en: 'You have already signed.' },
  not_your_turn: {
    status: 409,
    vi: 'Hợp đồng được ký theo thứ tự và chưa đến lượt bạn.',
    en: 'This contract is signed in order, and it is not your turn yet.',
  },
  signers_fixed_by_dispute: {
    status: 409,
    vi: 'Sau khi có khiếu nại, bạn chỉ được thay đổi người ký của bên mình.',
    en: 'After a claim, you can change only your own side’s signers.',
  },
  nothing_to_remind: {
    status: 409,
    vi: 'Người này hiện không có việc cần làm.',
    en: 'Nothing is waiting for this person.',
  },
  invitation_limit_reached: {
    status: 429,
    vi: 'Bạn đã gửi hết số lời mời cho phép trong một ngày. Vui lòng thử lại vào ngày mai.',
    en: 'You have sent as many invitations as one day allows. Please try again tomorrow.',
  },
  reminded_recently: {
    status: 429,
    vi: 'Mỗi giờ chỉ gửi được một lời nhắc cho mỗi người.',
    en: 'Each person can be reminded once an hour.',
  },
  allowance_used: {
    status: 413,
    vi: 'Bên bạn đã dùng hết 16 MB dành cho ý kiến và các bản ghi khác của hợp đồng này.',
    en: 'Your side has used its 16 MB for comments and other records on this contract.',
  },
  id_taken: {
    status: 409,
    vi: 'Mã định danh này đã được sử dụng.',
    en: 'This id is already in use.',
  },
} as const satisfies ErrorDefinitions;
