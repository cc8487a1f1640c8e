import type { ErrorDefinitions } from './definition';

export const courtErrors = {
  never_disputed: {
    status: 409,
    vi: 'Chỉ cấp được quyền xem cho Tòa án khi hợp đồng đã có khiếu nại.',
    en: 'Court access can be granted only once the contract has been disputed.',
  },
  reviewer_unknown: {
    status: 422,
    vi: 'Không tìm thấy cán bộ Tòa án này.',
    en: 'This court reviewer was not found.',
  },
  court_unknown: {
    status: 422,
    vi: 'Tòa án này chưa có trong danh sách. Hãy thêm Tòa án trước.',
    en: 'This court is not on the list. Add it first.',
  },
  reviewer_address_taken: {
    status: 409,
    vi: 'Địa chỉ email này đã có tài khoản. Cán bộ Tòa án cần một địa chỉ riêng.',
    en: 'This address already has an account. A reviewer needs an address of their own.',
  },
  grant_ended: {
    status: 409,
    vi: 'Quyền xem này đã kết thúc. Hãy cấp quyền mới.',
    en: 'This grant has ended. Make a new one.',
  },
  other_sides_grant: {
    status: 403,
    vi: 'Chỉ bên đã cấp quyền mới gia hạn hoặc thu hồi được.',
    en: 'Only the side that made a grant can renew or revoke it.',
  },
} as const satisfies ErrorDefinitions;
