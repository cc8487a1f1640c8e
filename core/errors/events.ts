import type { ErrorDefinitions } from './definition';

export const eventErrors = {
  effective_before_start: {
    status: 422,
    vi: 'Ngày có hiệu lực không được trước ngày bắt đầu hợp đồng.',
    en: 'The effective date cannot be before the contract’s start date.',
  },
  notice_backdated: {
    status: 422,
    vi: 'Ngày đơn phương chấm dứt không được trước ngày gửi thông báo.',
    en: 'A unilateral termination cannot take effect before the day of its notice.',
  },
  resume_before_suspension: {
    status: 422,
    vi: 'Ngày tiếp tục thực hiện không được trước ngày tạm ngừng.',
    en: 'Performance cannot resume before the suspension begins.',
  },
  reason_length: {
    status: 422,
    vi: 'Lý do cần từ 1 đến 10.000 ký tự.',
    en: 'The reason needs 1 to 10,000 characters.',
  },
  proposal_pending: {
    status: 409,
    vi: 'Bên bạn đang có một đề nghị chờ ký. Hãy rút lại đề nghị đó trước.',
    en: 'Your side already has a proposal waiting. Withdraw it first.',
  },
  successor_without_account: {
    status: 422,
    vi: 'Người đại diện mới cần tạo tài khoản trước khi nhận bàn giao.',
    en: 'The new representative needs an account before the hand-over.',
  },
  event_closed: {
    status: 409,
    vi: 'Đề nghị này không còn chờ ký.',
    en: 'This proposal is no longer open.',
  },
  event_target_invalid: {
    status: 409,
    vi: 'Khiếu nại hoặc đề nghị được nhắc tới không còn mở.',
    en: 'The claim or event that this names is no longer open.',
  },
} as const satisfies ErrorDefinitions;
