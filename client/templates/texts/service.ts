import type { Template } from '../outline';

export const service: Template = {
  vi: {
    title: 'Hợp đồng dịch vụ',
    roles: ['Bên cung ứng dịch vụ', 'Bên sử dụng dịch vụ'],
    outline: `
# Nội dung dịch vụ
Bên A thực hiện cho Bên B các công việc sau:
| Công việc | Kết quả bàn giao | Thời hạn | Phí dịch vụ
Công việc phát sinh chỉ được tính phí khi Các Bên đã thỏa thuận bằng phụ lục.
# Phí dịch vụ và thanh toán
Tổng phí dịch vụ là {value}, đã bao gồm thuế giá trị gia tăng và mọi chi phí thực hiện.
Bên B chuyển khoản vào tài khoản của Bên A ghi trong Hợp đồng theo hai đợt:
- 30% trong 07 ngày kể từ ngày Hợp đồng có hiệu lực;
- 70% còn lại trong 15 ngày kể từ ngày nghiệm thu và nhận hóa đơn hợp lệ.
# Nghĩa vụ của Các Bên
Bên A thực hiện công việc đúng chất lượng và thời hạn, báo ngay mọi trở ngại, và không giao cho người khác làm thay nếu Bên B chưa đồng ý.
Bên B cung cấp kịp thời thông tin, tài liệu, phương tiện cần thiết và thanh toán đúng hạn.
Mỗi Bên giữ bí mật thông tin nhận được từ Bên kia, kể cả sau khi Hợp đồng chấm dứt.
# Nghiệm thu và quyền đối với kết quả
Trong 07 ngày kể từ khi nhận bàn giao, Bên B ký biên bản nghiệm thu hoặc nêu rõ các điểm chưa đạt. Bên A khắc phục trong 10 ngày và chịu chi phí.
Khi đã thanh toán đủ, Bên B sở hữu kết quả được làm riêng theo Hợp đồng. Công cụ và tài liệu có từ trước vẫn thuộc về Bên A.
# Phạt vi phạm và bồi thường thiệt hại
Bên vi phạm chịu phạt 8% giá trị phần nghĩa vụ bị vi phạm, đồng thời bồi thường thiệt hại thực tế, trực tiếp.
Nếu Hợp đồng chấm dứt trước hạn, Bên B thanh toán phần công việc đã thực hiện đạt yêu cầu.`,
  },
  en: {
    title: 'Service contract',
    roles: ['the Provider', 'the Customer'],
    outline: `
# Services
Party A shall carry out the following work for Party B:
| Work | Deliverable | Due date | Fee
Additional work may be charged only if the Parties have agreed to it in an appendix.
# Fees and payment
The total fee is {value}, including value added tax and all costs of performance.
Party B shall pay by transfer to Party A’s account named in this Contract, in two instalments:
- 30% within 7 days after this Contract takes effect;
- the remaining 70% within 15 days after acceptance and receipt of a valid invoice.
# Obligations of the Parties
Party A shall work to the agreed quality and dates, report any obstacle at once, and not subcontract without Party B’s consent.
Party B shall supply the necessary information, documents and facilities in good time, and pay when due.
Each Party shall keep the other’s information confidential, also after this Contract ends.
# Acceptance and ownership
Within 7 days after a handover, Party B shall sign an acceptance record or state what falls short. Party A shall put that right within 10 days at its own cost.
On payment in full, Party B owns the results made specially under this Contract. Tools and materials that existed before remain Party A’s.
# Penalty and damages
A Party in breach shall pay a penalty of 8% of the value of the part of the obligation breached, and also compensate actual, direct loss.
If this Contract ends early, Party B shall pay for the work properly done until then.`,
  },
};
