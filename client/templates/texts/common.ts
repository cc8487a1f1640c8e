/** What every template says before and after its own articles. */
export const common = {
  vi: {
    nation: 'CỘNG HÒA XÃ HỘI CHỦ NGHĨA VIỆT NAM',
    motto: 'Độc lập - Tự do - Hạnh phúc',
    number: 'Số',
    grounds: [
      'Căn cứ Bộ luật Dân sự số 91/2015/QH13;',
      'Căn cứ Luật Thương mại số 36/2005/QH11 và các văn bản sửa đổi, bổ sung;',
      'Căn cứ Luật Giao dịch điện tử số 20/2023/QH15 và các văn bản sửa đổi, bổ sung;',
      'Căn cứ nhu cầu và khả năng của các bên.',
    ],
    between: 'Hợp đồng này được giao kết giữa:',
    agree: 'Các Bên thống nhất các điều khoản sau:',
    amount: '{figure} đồng (bằng chữ: {words})',
    untilPerformed: 'đến khi Các Bên hoàn thành nghĩa vụ',
    until: 'đến hết',
    remedies: `
# Bất khả kháng
Bên không thực hiện được nghĩa vụ do sự kiện khách quan, không thể lường trước và không thể khắc phục dù đã áp dụng mọi biện pháp cần thiết thì được miễn trách nhiệm trong phạm vi bị ảnh hưởng.
Bên đó phải thông báo ngay bằng văn bản khi sự kiện xảy ra và khi sự kiện chấm dứt.
# Chấm dứt Hợp đồng
Hợp đồng chấm dứt khi đã hoàn thành, khi hết thời hạn hoặc theo thỏa thuận của Các Bên.
Một Bên có quyền đơn phương chấm dứt nếu Bên kia vi phạm nghiêm trọng và không khắc phục trong 15 ngày kể từ khi nhận được thông báo.
# Luật áp dụng và giải quyết tranh chấp
Hợp đồng được điều chỉnh bởi pháp luật Việt Nam.
Tranh chấp được giải quyết trước hết bằng thương lượng. Sau 30 ngày không đạt được thỏa thuận, mỗi Bên có quyền khởi kiện tại Tòa án có thẩm quyền.`,
    electronicDealing: `
# Giao dịch điện tử và thông báo
Các Bên đồng ý giao kết, sửa đổi và thực hiện Hợp đồng này bằng phương tiện điện tử trên Giáp Lai.
Các Bên công nhận chữ ký số, hoặc hình chữ ký kèm mã OTP của người ký đã được xác minh danh tính, là sự chấp thuận có giá trị ràng buộc.
Các Bên chỉ định tài khoản trên Giáp Lai và địa chỉ thư điện tử ghi trong Hợp đồng để nhận thông báo; thông báo được coi là đã nhận khi có thể truy cập trong tài khoản đó.
Trước khi Bên sau cùng ký, mỗi Bên có quyền rút lại hoặc hủy bỏ đề nghị giao kết.`,
    effect: `
# Hiệu lực của Hợp đồng
Hợp đồng được giao kết khi Bên sau cùng ký và có hiệu lực từ {start} {until}.
Mọi sửa đổi, bổ sung phải được lập thành phụ lục do Các Bên ký. Nếu khác với Hợp đồng, phụ lục được ưu tiên áp dụng.`,
  },
  en: {
    nation: 'SOCIALIST REPUBLIC OF VIETNAM',
    motto: 'Independence - Freedom - Happiness',
    number: 'No.',
    grounds: [
      'Under Civil Code No. 91/2015/QH13;',
      'Under Commercial Law No. 36/2005/QH11, as amended;',
      'Under Law on Electronic Transactions No. 20/2023/QH15, as amended;',
      'In view of the needs and capacities of the parties.',
    ],
    between: 'This Contract is made between:',
    agree: 'The Parties agree as follows:',
    amount: 'VND {figure} (in words: {words})',
    untilPerformed: 'until the Parties have performed their obligations',
    until: 'to the end of',
    remedies: `
# Force majeure
A Party is not liable for failing to perform, to the extent that this is due to an external event that it could not foresee, and could not overcome despite all necessary measures.
That Party shall give written notice at once when the event begins and when it ends.
# Termination
This Contract ends on completion, at the end of its term, or by agreement of the Parties.
A Party may terminate it unilaterally if the other commits a serious breach and does not remedy it within 15 days after receiving notice.
# Governing law and disputes
This Contract is governed by the law of Vietnam.
The Parties shall first try to settle a dispute by negotiation. If they have not agreed within 30 days, either may bring it before a competent court.`,
    electronicDealing: `
# Electronic dealing and notices
The Parties agree to conclude, amend and perform this Contract by electronic means on Giáp Lai.
The Parties recognise a digital signature, or a drawn signature with the one-time code (OTP) of a signer whose identity has been verified, as binding acceptance.
The Parties designate their Giáp Lai accounts and the e-mail addresses in this Contract for notices. A notice counts as received when it can be accessed in that account.
Until the last Party signs, each Party may withdraw or revoke its offer.`,
    effect: `
# Effect
This Contract is concluded when the last Party signs, and has effect from {start} {until}.
Any amendment must be made in an appendix signed by the Parties. Where they differ, the appendix prevails over this Contract.`,
  },
};
