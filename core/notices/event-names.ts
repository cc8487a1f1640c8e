import type { EventType } from '../contracts/statements';
import type { Language } from '../language';

export const eventTypeNames: Record<EventType, Record<Language, string>> = {
  appendix: { vi: 'Phụ lục hợp đồng', en: 'Appendix' },
  suspension: { vi: 'Tạm ngừng theo thỏa thuận', en: 'Suspension by agreement' },
  resume: { vi: 'Tiếp tục thực hiện hợp đồng', en: 'Resumption' },
  termination: { vi: 'Chấm dứt theo thỏa thuận', en: 'Termination by agreement' },
  unilateral_termination: {
    vi: 'Đơn phương chấm dứt thực hiện hợp đồng',
    en: 'Unilateral termination',
  },
  cancellation: { vi: 'Hủy bỏ theo thỏa thuận', en: 'Cancellation by agreement' },
  breach_claim: { vi: 'Khiếu nại vi phạm hợp đồng', en: 'Breach claim' },
  claim_withdrawal: { vi: 'Rút khiếu nại', en: 'Withdrawal of a claim' },
  settlement: { vi: 'Thỏa thuận giải quyết tranh chấp', en: 'Settlement' },
  call_off: { vi: 'Rút lại việc đã lên lịch', en: 'Calling off a scheduled event' },
  representative_change: { vi: 'Thay đổi người đại diện', en: 'Change of representative' },
};
