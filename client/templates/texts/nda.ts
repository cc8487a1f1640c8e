import type { Template } from '../outline';

export const nda: Template = {
  vi: {
    title: 'Hợp đồng bảo mật thông tin',
    roles: [],
    outline: `
# Mục đích và thông tin mật
Các Bên trao đổi thông tin để xem xét và thực hiện việc {blank} (“Mục đích”).
Thông tin mật là mọi thông tin về kinh doanh, tài chính, kỹ thuật, khách hàng và nhân sự mà một Bên cung cấp cho Bên kia vì Mục đích, dưới bất kỳ hình thức nào.
Thông tin mật không bao gồm thông tin mà Bên nhận chứng minh được là:
- đã công khai mà không do lỗi của Bên nhận;
- đã có hợp pháp từ trước hoặc nhận từ bên thứ ba có quyền cung cấp;
- do Bên nhận tự phát triển một cách độc lập.
# Nghĩa vụ bảo mật
Bên nhận chỉ sử dụng thông tin mật cho Mục đích và bảo vệ thông tin đó cẩn trọng ít nhất như đối với thông tin mật của mình.
Bên nhận chỉ tiết lộ cho nhân viên và bên tư vấn cần biết, đã cam kết bảo mật tương đương, và chịu trách nhiệm về hành vi của họ.
Khi cơ quan có thẩm quyền yêu cầu, Bên nhận chỉ cung cấp phần bắt buộc và báo trước cho Bên cung cấp nếu pháp luật cho phép.
Bên nhận thông báo trong 48 giờ kể từ khi biết thông tin mật bị lộ, mất và phối hợp khắc phục.
# Quyền đối với thông tin
Việc cung cấp thông tin không chuyển giao quyền sở hữu trí tuệ và không buộc Bên nào giao kết hợp đồng khác.
Trong 10 ngày kể từ khi được yêu cầu, Bên nhận hoàn trả hoặc tiêu hủy thông tin mật, trừ phần pháp luật buộc lưu giữ.
# Thời hạn bảo mật và trách nhiệm
Nghĩa vụ bảo mật kéo dài thêm 03 năm sau khi Hợp đồng chấm dứt; đối với bí mật kinh doanh, cho đến khi thông tin không còn là bí mật.
Bên vi phạm phải chấm dứt ngay hành vi vi phạm và bồi thường toàn bộ thiệt hại, kể cả chi phí hợp lý để ngăn chặn và khắc phục.`,
  },
  en: {
    title: 'Mutual non-disclosure agreement',
    roles: [],
    outline: `
# Purpose and confidential information
The Parties will exchange information in order to consider and carry out {blank} (the “Purpose”).
Confidential information is any business, financial, technical, customer or staff information that one Party gives the other for the Purpose, in any form.
It does not include information that the recipient can show:
- is public through no fault of the recipient;
- was lawfully held before, or came from a third party entitled to give it;
- was developed independently by the recipient.
# Duty of confidence
The recipient shall use confidential information only for the Purpose, and guard it at least as carefully as its own.
The recipient may disclose it only to staff and advisers who need it and are bound by equal duties, and answers for their conduct.
Where a competent authority requires disclosure, the recipient shall give only what is required and, if the law allows, tell the discloser first.
The recipient shall report a leak or loss within 48 hours after learning of it, and help to remedy it.
# Rights in the information
Disclosure transfers no intellectual property, and obliges neither Party to enter into another contract.
Within 10 days after a request, the recipient shall return or destroy confidential information, except what the law requires it to keep.
# Duration and liability
The duty of confidence lasts for 3 years after this Contract ends and, for a trade secret, for as long as it remains secret.
A Party in breach shall stop at once and compensate all loss, including the reasonable cost of containing and remedying the breach.`,
  },
};
