import type { Template } from '../outline';

export const lease: Template = {
  vi: {
    title: 'Hợp đồng thuê tài sản',
    roles: ['Bên cho thuê', 'Bên thuê'],
    outline: `
# Tài sản thuê
Bên A cho Bên B thuê tài sản sau để sử dụng vào mục đích {blank}:
| Tài sản, địa điểm | Diện tích hoặc số lượng | Tình trạng
Bên A bảo đảm có quyền cho thuê và tài sản không bị tranh chấp, kê biên.
# Thời hạn thuê và bàn giao
Thời hạn thuê tính từ {start} đến hết {end}. Bên muốn gia hạn phải đề nghị trước ít nhất 30 ngày.
Bên A bàn giao tài sản vào ngày bắt đầu thuê. Các Bên lập biên bản ghi rõ tình trạng tài sản.
# Tiền thuê và đặt cọc
Tổng tiền thuê cho cả thời hạn là {value}, đã bao gồm các khoản thuế.
Tiền thuê được chia đều theo tháng và chuyển khoản trong 05 ngày đầu của mỗi tháng thuê. Bên B tự trả chi phí vận hành theo thực tế sử dụng.
Bên B đặt cọc {blank} đồng khi nhận bàn giao. Bên A hoàn lại trong 10 ngày kể từ khi nhận lại tài sản, sau khi trừ các khoản Bên B còn nợ.
# Nghĩa vụ của Các Bên
Bên A bảo đảm Bên B được sử dụng tài sản ổn định và kịp thời sửa chữa hư hỏng không do lỗi của Bên B, trừ hư hỏng nhỏ.
Bên B có nghĩa vụ:
- sử dụng đúng mục đích, bảo quản tài sản và sửa chữa hư hỏng nhỏ;
- không cải tạo hoặc cho thuê lại khi Bên A chưa đồng ý bằng văn bản;
- trả lại tài sản khi Hợp đồng chấm dứt trong tình trạng như khi nhận, trừ hao mòn tự nhiên.
# Phạt vi phạm và bồi thường thiệt hại
Bên vi phạm chịu phạt 8% giá trị phần nghĩa vụ bị vi phạm, đồng thời bồi thường thiệt hại thực tế, trực tiếp.
Nếu chậm trả tài sản, Bên B trả tiền thuê và chịu rủi ro đối với tài sản trong thời gian chậm trả.`,
  },
  en: {
    title: 'Lease contract',
    roles: ['the Lessor', 'the Lessee'],
    outline: `
# Leased property
Party A leases the following property to Party B, to be used for {blank}:
| Property and location | Area or quantity | Condition
Party A warrants that it may lease the property, and that the property is not in dispute or under seizure.
# Lease term and handover
The lease runs from {start} to the end of {end}. A Party that wants to extend it shall ask at least 30 days ahead.
Party A shall hand over the property on the first day of the lease. The Parties shall record its condition.
# Rent and deposit
The total rent for the whole term is {value}, including taxes.
The rent is paid in equal monthly parts, by transfer within the first 5 days of each month of the lease. Party B bears the running costs of its use.
Party B shall pay a deposit of VND {blank} at handover. Party A shall refund it, less what Party B owes, within 10 days after the property is returned.
# Obligations of the Parties
Party A shall ensure Party B’s undisturbed use, and promptly repair all but minor damage that is not Party B’s fault.
Party B shall:
- use the property for the agreed purpose, take care of it and make minor repairs;
- not alter or sublet it without Party A’s written consent;
- return it when this Contract ends in the condition in which it was received, fair wear and tear excepted.
# Penalty and damages
A Party in breach shall pay a penalty of 8% of the value of the part of the obligation breached, and also compensate actual, direct loss.
If Party B returns the property late, it pays rent and bears the risk for the time of the delay.`,
  },
};
