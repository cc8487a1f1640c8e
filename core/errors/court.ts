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
