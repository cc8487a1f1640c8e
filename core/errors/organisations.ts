import type { ErrorDefinitions } from './definition';

export const organisationErrors = {
  tax_code_check_digit: {
    status: 422,
    vi: 'Mã số thuế này không đúng chữ số kiểm tra. Hãy đối chiếu với giấy đăng ký.',
    en: 'This tax code fails its check digit. Compare it with the registration certificate.',
  },
  tax_code_joined: {
    status: 409,
    vi: 'Bạn đã thuộc một tổ chức có mã số thuế này.',
    en: 'You already belong to an organisation with this tax code.',
  },
  administrators_only: {
    status: 403,
    vi: 'Chỉ quản trị viên của tổ chức mới làm được việc này.',
    en: 'Only the organisation’s administrators can do this.',
  },
  already_member: {
    status: 409,
    vi: 'Người này đã là thành viên.',
    en: 'This person is already a member.',
  },
  member_unverified: {
    status: 409,
    vi: 'Thành viên cần xác minh danh tính trước khi làm quản trị viên.',
    en: 'A member must verify their identity before becoming an administrator.',
  },
  last_administrator: {
    status: 409,
    vi: 'Tổ chức cần ít nhất một quản trị viên. Hãy chỉ định người khác trước.',
    en: 'An organisation needs an administrator. Name another one first.',
  },
  administrator_needed: {
    status: 409,
    vi: 'Có hợp đồng ({count}) chưa có quản trị viên nào khác. Một thành viên trên các hợp đồng đó cần mở ứng dụng để thêm họ vào.',
    en: 'Some contracts ({count}) have no other administrator yet. A member who is on them must open the app, so that one is added.',
  },
  too_many_stewards: {
    status: 422,
    vi: 'Tổng số quản trị viên và khóa API đọc mọi hợp đồng tối đa là 10.',
    en: 'Administrators and API keys that read every contract can be at most 10 together.',
  },
  organisation_mismatch: {
    status: 409,
    vi: 'Trên hợp đồng này, bên của bạn không phải là tổ chức đó.',
    en: 'On this contract, your side is not that organisation.',
  },
  organisation_required: {
    status: 422,
    vi: 'Phần mềm tích hợp chỉ gửi được hợp đồng thay cho tổ chức của mình.',
    en: 'An integration can send a contract only for its organisation.',
  },
  no_administrator_on_side: {
    status: 409,
    vi: 'Không quản trị viên nào của tổ chức có thể đứng cùng bên với bạn trên hợp đồng này.',
    en: 'None of the organisation’s administrators can join your side of this contract.',
  },
  organisation_has_contracts: {
    status: 409,
    vi: 'Không xóa được tổ chức đã có hợp đồng.',
    en: 'An organisation that has contracts cannot be deleted.',
  },
  scope_required: {
    status: 422,
    vi: 'Hãy chọn ít nhất một quyền.',
    en: 'Choose at least one permission.',
  },
  api_key_taken: {
    status: 409,
    vi: 'Khóa API này đã gắn với một cặp khóa khác. Hãy dùng lại cặp khóa đó, hoặc thu hồi và tạo khóa API mới.',
    en: 'This API key is tied to another key pair. Use that pair, or revoke the API key and make a new one.',
  },
  webhook_url_invalid: {
    status: 422,
    vi: 'Hãy nhập địa chỉ bắt đầu bằng https://, không kèm tên đăng nhập hay mật khẩu.',
    en: 'Enter an address that starts with https:// and holds no user name or password.',
  },
  webhook_host_unknown: {
    status: 422,
    vi: 'Không tìm thấy máy chủ có tên này.',
    en: 'No server of this name was found.',
  },
  webhook_address_refused: {
    status: 422,
    vi: 'Địa chỉ này thuộc mạng nội bộ. Hãy dùng địa chỉ công khai, hoặc đề nghị đơn vị vận hành cho phép.',
    en: 'This address is on a private network. Use a public one, or ask the operator to allow it.',
  },
  webhook_off: { status: 409, vi: 'Hãy bật webhook trước.', en: 'Turn the webhook on first.' },
  too_many_webhooks: {
    status: 422,
    vi: 'Mỗi tổ chức có tối đa 5 webhook.',
    en: 'An organisation can have at most 5 webhooks.',
  },
  contracts_still_open: {
    status: 409,
    vi: 'Hãy kết thúc hoặc bàn giao các hợp đồng đang mở trước khi đóng tài khoản.',
    en: 'End or hand over your open contracts before closing the account.',
  },
} as const satisfies ErrorDefinitions;
