import type { Words } from './words';

export const kyc = {
  none: { vi: 'Chưa xác minh', en: 'Not verified' },
  pending: { vi: 'Đang chờ xác minh', en: 'Verification pending' },
  verified: { vi: 'Đã xác minh', en: 'Verified' },
  rejected: { vi: 'Xác minh không thành công', en: 'Verification failed' },
  ekyc: { vi: 'eKYC', en: 'eKYC' },
  video: { vi: 'Video KYC', en: 'Video KYC' },
} as const satisfies Words;

export const identity = {
  title: { vi: 'Xác minh danh tính', en: 'Identity' },
  why: {
    vi: 'Bạn cần xác minh danh tính để tạo, chấp thuận và ký hợp đồng. Việc này mất khoảng hai phút.',
    en: 'You need a verified identity to create, approve and sign contracts. It takes about two minutes.',
  },
  stepCard: { vi: 'Chụp thẻ căn cước', en: 'Photograph your ID card' },
  stepCardDetail: { vi: 'Hai mặt của thẻ gắn chip', en: 'Both sides of a Vietnamese chip card' },
  liveness: { vi: 'Xác thực khuôn mặt', en: 'Liveness check' },
  stepLivenessDetail: { vi: 'Quay đầu theo hướng dẫn', en: 'Turn your head as asked' },
  start: { vi: 'Bắt đầu xác minh', en: 'Start verification' },
  later: { vi: 'Để sau', en: 'Not now' },
  toContracts: { vi: 'Đến danh sách hợp đồng', en: 'Go to Contracts' },
  awaiting_checks: {
    vi: 'Đang kiểm tra ảnh của bạn. Thường chỉ mất vài giây.',
    en: 'Checking your pictures. This usually takes a few seconds.',
  },
  awaiting_operator: {
    vi: 'Nhân viên đang xem hồ sơ của bạn. Kết quả sẽ được gửi qua email; trong lúc chờ, bạn vẫn có thể đọc và góp ý hợp đồng.',
    en: 'An operator is reviewing your pictures. We will e-mail you the result; meanwhile you can read and comment on contracts.',
  },
  awaiting_call: {
    vi: 'Bạn sẽ được xác minh trong cuộc gọi video đã đặt.',
    en: 'You will be verified in the video call that you booked.',
  },
  operatorNote: { vi: 'Ghi chú của nhân viên', en: 'The operator’s note' },
  method: { vi: 'Phương thức', en: 'Method' },
  checkedBy: { vi: 'Đơn vị kiểm tra', en: 'Checked by' },
  checkedOn: { vi: 'Ngày xác minh', en: 'Checked on' },
  whoSees: {
    vi: 'Đối tác thấy họ tên, phương thức và ngày xác minh, không bao giờ thấy ảnh của bạn. Đây không phải định danh điện tử của Nhà nước (VNeID).',
    en: 'Counterparties see your name, the method and the date, never your pictures. This is not a state electronic identity (VNeID).',
  },
  withdraw: { vi: 'Rút lại sự đồng ý', en: 'Withdraw consent' },
  withdrawTitle: { vi: 'Dừng xác minh?', en: 'Stop the verification?' },
  withdrawMessage: {
    vi: 'Ảnh của bạn sẽ được xóa ngay. Bạn có thể bắt đầu lại bất cứ lúc nào.',
    en: 'Your pictures are deleted at once. You can start again at any time.',
  },

  // A change to what these say needs a new kycConsentVersion.
  consentTitle: { vi: 'Trước khi bắt đầu', en: 'Before you start' },
  nameLabel: { vi: 'Họ và tên như trên giấy tờ', en: 'Full name, as on your document' },
  nameHint: {
    vi: 'Ghi đủ dấu. Sau khi xác minh, bạn không thể đổi họ tên.',
    en: 'With its accents. It cannot be changed once verified.',
  },
  dataLabel: { vi: 'Dữ liệu được thu thập', en: 'What is collected' },
  data_ekyc: {
    vi: 'Ảnh thẻ căn cước, thông tin trên thẻ và ảnh khuôn mặt. Đây là dữ liệu cá nhân nhạy cảm.',
    en: 'Pictures of your ID card, its details and pictures of your face. This is sensitive personal data.',
  },
  data_video: {
    vi: 'Ảnh khuôn mặt và giấy tờ chụp từ cuộc gọi, cùng số giấy tờ. Đây là dữ liệu cá nhân nhạy cảm. Cuộc gọi không được ghi lại.',
    en: 'Stills of your face and document from the call, and the document’s number. This is sensitive personal data. The call is not recorded.',
  },
  purposeLabel: { vi: 'Ai sử dụng, để làm gì', en: 'Who uses it, and why' },
  purpose: {
    vi: '{{controller}}, chỉ để xác minh danh tính của bạn. Đối tác không bao giờ thấy ảnh.',
    en: '{{controller}}, only to verify your identity. Counterparties never see the pictures.',
  },
  retentionLabel: { vi: 'Thời gian lưu', en: 'How long it is kept' },
  retention_one: {
    vi: 'Ảnh được xóa sau {{count}} ngày kể từ khi có kết quả. Kết quả và mã băm của số giấy tờ được giữ lại.',
    en: 'The pictures are deleted {{count}} day after the decision. The result and a hash of the document’s number are kept.',
  },
  retention_other: {
    vi: 'Ảnh được xóa sau {{count}} ngày kể từ khi có kết quả. Kết quả và mã băm của số giấy tờ được giữ lại.',
    en: 'The pictures are deleted {{count}} days after the decision. The result and a hash of the document’s number are kept.',
  },
  rightsLabel: { vi: 'Quyền của bạn', en: 'Your rights' },
  rights: {
    vi: 'Bạn có thể rút lại sự đồng ý trước khi có kết quả, và yêu cầu xem, sửa hoặc xóa dữ liệu của mình.',
    en: 'You can withdraw consent before the decision, and ask to see, correct or delete your data.',
  },
  agree: {
    vi: 'Tôi đồng ý cho xử lý các dữ liệu này để xác minh danh tính của tôi.',
    en: 'I agree to this data being processed to verify my identity.',
  },

  cameraTitle: { vi: 'Cần quyền dùng camera', en: 'Camera access is needed' },
  cameraWhy: {
    vi: 'Giáp Lai dùng camera để chụp thẻ căn cước và khuôn mặt của bạn.',
    en: 'Giáp Lai uses the camera to photograph your ID card and your face.',
  },
  cameraInSettings: {
    vi: 'Hãy bật quyền Camera cho ứng dụng trong Cài đặt.',
    en: 'Turn on Camera for the app in Settings.',
  },
  cameraInBrowser: {
    vi: 'Hãy bấm biểu tượng cạnh địa chỉ trang, cho phép Camera rồi thử lại. Nếu máy không có camera, hãy đăng nhập trên điện thoại.',
    en: 'Tap the icon beside the page’s address, allow Camera and try again. If this device has no camera, sign in on your phone.',
  },
  allowCamera: { vi: 'Cho phép dùng camera', en: 'Allow the camera' },
  openSettings: { vi: 'Mở Cài đặt', en: 'Open Settings' },
  viewfinder: { vi: 'Khung ngắm camera', en: 'Camera view' },
  step: { vi: 'Bước {{step}}/3', en: 'Step {{step}} of 3' },
  front: { vi: 'Mặt trước thẻ căn cước', en: 'Front of your ID card' },
  back: { vi: 'Mặt sau thẻ căn cước', en: 'Back of your ID card' },
  frameCard: {
    vi: 'Đặt thẻ vừa khít khung. Chụp ở nơi đủ sáng và tránh để thẻ bị lóa.',
    en: 'Fill the frame with the card, in good light and without glare.',
  },
  checkPicture: {
    vi: 'Ảnh có đủ bốn góc thẻ và đọc rõ từng chữ không?',
    en: 'Are all four corners in view, and is every word sharp?',
  },
  takePicture: { vi: 'Chụp ảnh', en: 'Take picture' },
  cameraApp: { vi: 'Dùng ứng dụng máy ảnh', en: 'Use the camera app' },
  choosePhoto: { vi: 'Chọn ảnh có sẵn', en: 'Choose a photo' },
  retake: { vi: 'Chụp lại', en: 'Retake' },
  usePicture: { vi: 'Dùng ảnh này', en: 'Use this picture' },
  livenessIntro: {
    vi: 'Bỏ khẩu trang và kính râm. Bạn có 90 giây để chụp bốn ảnh, mỗi ảnh quay đầu về một hướng.',
    en: 'Take off any mask or sunglasses. You have 90 seconds for four pictures, each with your head turned another way.',
  },
  ready: { vi: 'Tôi đã sẵn sàng', en: 'I’m ready' },
  poseCount: {
    vi: 'Ảnh {{number}}/{{total}}. Giữ nguyên tư thế và bấm chụp.',
    en: 'Picture {{number}} of {{total}}. Hold the pose and take it.',
  },
  pose_ahead: { vi: 'Nhìn thẳng', en: 'Look straight ahead' },
  pose_left: { vi: 'Quay đầu sang trái', en: 'Turn your head left' },
  pose_right: { vi: 'Quay đầu sang phải', en: 'Turn your head right' },
  pose_up: { vi: 'Ngẩng đầu lên', en: 'Tilt your head up' },
  pose_down: { vi: 'Cúi đầu xuống', en: 'Tilt your head down' },
} as const satisfies Words;
