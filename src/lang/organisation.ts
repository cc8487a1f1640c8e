import type { Words } from './words';

export const organisation = {
  title: { vi: 'Tổ chức', en: 'Organisations' },
  one: { vi: 'Tổ chức', en: 'Organisation' },
  none: { vi: 'Bạn chưa thuộc tổ chức nào', en: 'No organisation yet' },
  noneHint: {
    vi: 'Hợp đồng của tổ chức ở lại với tổ chức khi nhân sự thay đổi. Hãy tạo một tổ chức, hoặc nhờ quản trị viên mời bạn.',
    en: 'An organisation keeps its contracts when its staff change. Create one, or ask an administrator to invite you.',
  },
  create: { vi: 'Tạo tổ chức', en: 'Create an organisation' },
  confirmCreate: { vi: 'Tạo', en: 'Create' },
  name: { vi: 'Tên tổ chức (theo giấy đăng ký)', en: 'Registered name' },
  taxCode: { vi: 'Mã số thuế {{taxCode}}', en: 'Tax code {{taxCode}}' },
  selfDeclared: { vi: 'Tự khai', en: 'Self-declared' },
  confirmed: { vi: 'Đã xác nhận bằng chữ ký số', en: 'Confirmed by certificate' },
  selfDeclaredHint: {
    vi: 'Mã số thuế là tự khai cho đến khi một thành viên ký bằng chứng thư số mang mã này.',
    en: 'The tax code is self-declared until a member signs with a certificate that carries it.',
  },

  invitation: { vi: 'Lời mời', en: 'Invitation' },
  invitedBy: {
    vi: '{{name}} ({{email}}) mời bạn tham gia.',
    en: '{{name}} ({{email}}) invites you to join.',
  },
  joinEffect: {
    vi: 'Quản trị viên sẽ đọc được các hợp đồng bạn tham gia thay cho tổ chức, và có thể thay bạn trong đó. Hợp đồng riêng của bạn không bị ảnh hưởng.',
    en: 'Its administrators will read the contracts in which you act for it, and can replace you in them. Your own contracts are not affected.',
  },
  accept: { vi: 'Tham gia', en: 'Join' },
  decline: { vi: 'Từ chối', en: 'Decline' },

  members: { vi: 'Thành viên', en: 'Members' },
  administrator: { vi: 'Quản trị viên', en: 'Administrator' },
  member: { vi: 'Thành viên', en: 'Member' },
  integration: { vi: 'Phần mềm tích hợp', en: 'Integration' },
  membersHint: {
    vi: 'Quản trị viên là người xem trên mọi hợp đồng của tổ chức, và các bên đều thấy họ.',
    en: 'Administrators are viewers on all the organisation’s contracts, and every party sees them.',
  },
  invite: { vi: 'Mời thành viên', en: 'Invite a member' },
  sendInvitation: { vi: 'Gửi lời mời', en: 'Send the invitation' },
  invitationSent: { vi: 'Đã gửi lời mời', en: 'Invitation sent' },
  awaiting: { vi: 'Đã mời, chờ trả lời đến {{date}}', en: 'Invited, until {{date}}' },
  withdrawInvitation: {
    vi: 'Rút lời mời gửi {{email}}',
    en: 'Withdraw the invitation to {{email}}',
  },
  appoint: { vi: 'Chỉ định làm quản trị viên', en: 'Make an administrator' },
  appointEffect: {
    vi: '{{name}} sẽ đọc được mọi hợp đồng của tổ chức, và quản lý thành viên, khóa API, webhook.',
    en: '{{name}} will read all the organisation’s contracts, and manage its members, API keys and webhooks.',
  },
  demote: { vi: 'Thôi làm quản trị viên', en: 'Make an ordinary member' },
  demoteEffect: {
    vi: '{{name}} sẽ chỉ còn đọc được các hợp đồng mà mình ký hoặc quản lý.',
    en: '{{name}} will keep only the contracts that they sign or own.',
  },
  theirKeysStop: {
    vi: 'Khóa API, webhook và lời mời do người này tạo sẽ dừng ngay. Để phần mềm không bị gián đoạn, hãy tạo khóa và webhook thay thế trước.',
    en: 'The API keys, webhooks and invitations that they made stop at once. To keep your software running, replace them first.',
  },
  ownKeysStop: {
    vi: 'Khóa API, webhook và lời mời do bạn tạo sẽ dừng ngay.',
    en: 'The API keys, webhooks and invitations that you made stop at once.',
  },
  remove: { vi: 'Đưa ra khỏi tổ chức', en: 'Remove from the organisation' },
  removeEffect: {
    vi: '{{name}} mất ngay quyền xem các hợp đồng của tổ chức, và các bên khác được báo. Chữ ký cũ vẫn giữ nguyên. Sau đó bạn cử người đại diện mới trong Sổ hợp đồng.',
    en: '{{name}} loses the organisation’s contracts at once, and the other parties are told. Past signatures stand. You then name new representatives from the register.',
  },
  leave: { vi: 'Rời tổ chức', en: 'Leave the organisation' },
  leaveEffect: {
    vi: 'Bạn mất ngay quyền xem các hợp đồng của tổ chức. Chữ ký bạn đã ký vẫn giữ nguyên.',
    en: 'You lose its contracts at once. The signatures that you gave stand.',
  },
  delete: { vi: 'Xóa tổ chức', en: 'Delete the organisation' },
  deleteEffect: {
    vi: 'Mọi thành viên rời tổ chức, khóa API và webhook ngừng hoạt động. Chỉ xóa được tổ chức chưa có hợp đồng.',
    en: 'All members leave, and its API keys and webhooks stop. Only an organisation without contracts can be deleted.',
  },

  actingFor: { vi: 'Bạn thay mặt cho', en: 'You act for' },
  nobody: { vi: 'Không chọn tổ chức', en: 'None of my organisations' },
  stewardsJoin: { vi: 'Được thêm làm người xem: {{names}}.', en: 'Added as viewers: {{names}}.' },
  namedHere: {
    vi: 'Hợp đồng này ghi tên {{name}}, nhưng chưa có trong sổ hợp đồng của tổ chức.',
    en: 'This contract names {{name}}, but is not in its register yet.',
  },
  addToRegister: { vi: 'Đưa vào sổ hợp đồng', en: 'Add to the register' },
  actForEffect: {
    vi: 'Hợp đồng sẽ thuộc về tổ chức và ở lại đó khi bạn rời đi. Không thể hoàn tác.',
    en: 'The contract becomes the organisation’s, and stays with it if you leave. This cannot be undone.',
  },
  addStewards: { vi: 'Thêm người xem của tổ chức', en: 'Add the organisation’s viewers' },
  left: { vi: 'Đã rời đi', en: 'Has left' },
  makeOwner: { vi: 'Giao quyền quản lý hợp đồng', en: 'Make the owner' },
  makeOwnerEffect: {
    vi: '{{name}} sẽ quản lý hợp đồng này. Các bên đều được báo.',
    en: '{{name}} will own this contract. All parties are told.',
  },
} as const satisfies Words;

export const register = {
  title: { vi: 'Sổ hợp đồng', en: 'Contract register' },
  hint: {
    vi: 'Tổng hợp theo trạng thái, hợp đồng sắp hết hạn',
    en: 'Totals by status, and what ends soon',
  },
  all: { vi: 'Tất cả hợp đồng', en: 'All contracts' },
  attention: { vi: 'Cần chú ý', en: 'Needs attention' },
  byStatus: { vi: 'Theo trạng thái', en: 'By status' },
  unrepresented: { vi: 'Cần người đại diện mới', en: 'Needs a representative' },
  ending_soon: { vi: 'Hết hạn trong {{days}} ngày', en: 'Ends within {{days}} days' },
  noEnd: { vi: 'Không có ngày kết thúc', en: 'No end date' },
  export: { vi: 'Xuất tệp CSV', en: 'Export as CSV' },
  none: { vi: 'Chưa có hợp đồng nào', en: 'No contracts here' },
  noneHint: {
    vi: 'Hợp đồng vào sổ khi một thành viên gửi hoặc tham gia thay cho tổ chức.',
    en: 'A contract enters the register when a member sends it, or joins it, for the organisation.',
  },
} as const satisfies Words;

export const handOver = {
  title: { vi: 'Cử người đại diện mới', en: 'Name a new representative' },
  own: { vi: 'Bàn giao cho người khác', en: 'Hand over my seat' },
  vacant: {
    vi: '{{name}} không còn thay mặt {{side}}. Bên này cần người đại diện mới.',
    en: '{{name}} no longer acts for {{side}}, which needs a new representative.',
  },
  email: { vi: 'Email của người đại diện mới', en: 'New representative’s e-mail' },
  byRevision: {
    vi: 'Người mới sẽ ký thay {{name}}. Hợp đồng chưa giao kết, nên việc này tạo một phiên bản mới mà tất cả người ký phải chấp thuận và ký lại.',
    en: 'The new representative will sign in place of {{name}}. The contract is not concluded yet, so this makes a new version, which every signer approves and signs afresh.',
  },
  byEvent: {
    vi: 'Người mới cần có tài khoản, được đọc hợp đồng ngay và sẽ ký thay {{name}}. Bạn ký xác nhận việc này, các bên khác được báo, chữ ký cũ vẫn giữ nguyên.',
    en: 'The new representative needs an account, can read the contract at once, and will sign in place of {{name}}. You sign the change, the other parties are told, and past signatures stand.',
  },
  losesAccess: {
    vi: 'Sau đó bạn không mở được hợp đồng này nữa. Nếu cần bản sao, hãy xuất trước.',
    en: 'Afterwards you can no longer open this contract. If you need a copy, export it first.',
  },
  send: { vi: 'Gửi phiên bản mới', en: 'Send the new version' },
  sent: { vi: 'Đã gửi phiên bản mới', en: 'The new version was sent' },
  reason: {
    vi: '{{successor}} thay {{name}} làm người đại diện của {{side}}.',
    en: '{{successor}} replaces {{name}} as the representative of {{side}}.',
  },
} as const satisfies Words;
