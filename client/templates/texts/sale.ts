import type { Template } from '../outline';

export const sale: Template = {
  vi: {
    title: 'Hợp đồng mua bán hàng hóa',
    roles: ['Bên bán', 'Bên mua'],
    outline: `
# Hàng hóa
Bên A bán và Bên B mua các hàng hóa sau:
| Tên hàng, quy cách | Đơn vị | Số lượng | Đơn giá | Thành tiền
Hàng hóa phải là hàng mới, đúng quy cách, có xuất xứ hợp pháp và không bị bên thứ ba tranh chấp.
# Giá và thanh toán
Tổng giá trị Hợp đồng là {value}, đã bao gồm thuế giá trị gia tăng, chi phí đóng gói và vận chuyển.
Bên B chuyển khoản vào tài khoản của Bên A ghi trong Hợp đồng theo hai đợt:
- 30% trong 07 ngày kể từ ngày Hợp đồng có hiệu lực;
- 70% còn lại trong 15 ngày kể từ ngày nhận đủ hàng và hóa đơn hợp lệ.
# Giao nhận
Bên A giao hàng tại {blank} chậm nhất vào ngày {blank}, kèm chứng từ về chất lượng và xuất xứ.
Các Bên kiểm đếm và ký biên bản khi giao nhận. Quyền sở hữu và rủi ro chuyển sang Bên B từ lúc ký biên bản.
Bên B có quyền từ chối phần hàng không phù hợp với Hợp đồng. Bên A giao bù hoặc đổi hàng trong 07 ngày và chịu chi phí.
# Bảo hành
Hàng hóa được bảo hành 12 tháng kể từ ngày giao nhận, trừ hư hỏng do sử dụng hoặc bảo quản sai hướng dẫn.
Bên A sửa chữa hoặc thay thế miễn phí trong 10 ngày kể từ khi nhận được thông báo.
# Phạt vi phạm và bồi thường thiệt hại
Bên vi phạm chịu phạt 8% giá trị phần nghĩa vụ bị vi phạm, đồng thời bồi thường thiệt hại thực tế, trực tiếp.
Khoản chậm thanh toán chịu lãi theo lãi suất nợ quá hạn trung bình trên thị trường tại thời điểm thanh toán.`,
  },
  en: {
    title: 'Contract for the sale of goods',
    roles: ['the Seller', 'the Buyer'],
    outline: `
# Goods
Party A sells and Party B buys the following goods:
| Goods and specification | Unit | Quantity | Unit price | Amount
The goods must be new, as specified, of lawful origin and free of third-party claims.
# Price and payment
The total price is {value}, including value added tax, packing and carriage.
Party B shall pay by transfer to Party A’s account named in this Contract, in two instalments:
- 30% within 7 days after this Contract takes effect;
- the remaining 70% within 15 days after receiving all the goods and a valid invoice.
# Delivery
Party A shall deliver the goods to {blank} no later than {blank}, with their certificates of quality and origin.
The Parties shall inspect the goods and sign a delivery record. Title and risk pass to Party B when it is signed.
Party B may reject goods that do not conform to this Contract. Party A shall make up or replace them within 7 days at its own cost.
# Warranty
The goods are warranted for 12 months from delivery, except against damage from use or storage contrary to instructions.
Party A shall repair or replace defective goods free of charge within 10 days after receiving notice.
# Penalty and damages
A Party in breach shall pay a penalty of 8% of the value of the part of the obligation breached, and also compensate actual, direct loss.
Late payments bear interest at the average market rate for overdue debts at the time of payment.`,
  },
};
