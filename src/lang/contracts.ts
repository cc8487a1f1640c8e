import type { Words } from './words';

export const contracts = {
  create: { vi: 'Tạo hợp đồng', en: 'New contract' },
  createFirst: { vi: 'Soạn hợp đồng đầu tiên', en: 'Create your first contract' },
  verify: { vi: 'Xác minh danh tính', en: 'Go to Identity' },
  search: { vi: 'Tìm kiếm', en: 'Search' },
  searchHint: { vi: 'Tên, số hợp đồng, đối tác', en: 'Title, number or party' },
  tabs: { vi: 'Giai đoạn', en: 'Stage' },
  drafts: { vi: 'Bản nháp', en: 'Drafts' },
  negotiating: { vi: 'Đàm phán', en: 'Negotiating' },
  awaiting_signature: { vi: 'Chờ ký', en: 'Awaiting signature' },
  in_force: { vi: 'Có hiệu lực', en: 'In force' },
  closed: { vi: 'Đã kết thúc', en: 'Closed' },

  none: { vi: 'Chưa có hợp đồng nào', en: 'No contracts yet' },
  noneHint: {
    vi: 'Hãy soạn hợp đồng hoặc tải lên tệp PDF. Hợp đồng mà bạn được mời cũng sẽ hiện ở đây.',
    en: 'Write one or import a PDF. Contracts that you are invited to appear here too.',
  },
  none_drafts: { vi: 'Không có bản nháp nào', en: 'No drafts' },
  none_negotiating: { vi: 'Không có hợp đồng đang đàm phán', en: 'Nothing is being negotiated' },
  none_awaiting_signature: {
    vi: 'Không có hợp đồng chờ ký',
    en: 'Nothing is waiting to be signed',
  },
  none_in_force: { vi: 'Không có hợp đồng đang có hiệu lực', en: 'No contract is in force' },
  none_closed: { vi: 'Chưa có hợp đồng nào kết thúc', en: 'No contract has ended' },
  otherTabs: {
    vi: 'Hợp đồng của bạn đang ở các mục khác. Ô tìm kiếm tìm trong mọi mục.',
    en: 'Your contracts are under the other tabs. Search looks in all of them.',
  },
  noneGranted: {
    vi: 'Chưa có hợp đồng nào được cấp quyền xem',
    en: 'No contracts have been released to you',
  },
  noneGrantedHint: {
    vi: 'Hợp đồng sẽ hiện ở đây khi một bên tranh chấp cấp quyền xem cho bạn.',
    en: 'A contract appears here once a party to a dispute grants you access.',
  },
  noMatches: { vi: 'Không tìm thấy hợp đồng nào', en: 'No contracts match' },
  noMatchesHint: {
    vi: 'Hãy thử ít từ hơn hoặc bỏ bớt bộ lọc.',
    en: 'Try fewer words, or remove a filter.',
  },
  showAll: { vi: 'Xem tất cả hợp đồng', en: 'Show all contracts' },
  found: { vi: 'Kết quả trong mọi mục: {{number}}', en: 'Found in all tabs: {{number}}' },
  choose: { vi: 'Chọn một hợp đồng', en: 'Choose a contract' },
  chooseHint: {
    vi: 'Hợp đồng sẽ mở ở đây, bên cạnh danh sách.',
    en: 'It opens here, beside the list.',
  },

  awaitingYou: { vi: 'Đang chờ bạn xử lý: {{number}}', en: 'Waiting for you: {{number}}' },
  approve: { vi: 'Chờ bạn chấp thuận', en: 'Needs your approval' },
  sign: { vi: 'Chờ bạn ký', en: 'Needs your signature' },
  counter_sign: { vi: 'Chờ bạn ký xác nhận', en: 'Needs your counter-signature' },
  noCounterparty: { vi: 'Chưa có đối tác', en: 'No counterparty yet' },

  filters: { vi: 'Bộ lọc', en: 'Filters' },
  show: { vi: 'Hiển thị', en: 'Show' },
  all: { vi: 'Mọi hợp đồng', en: 'All contracts' },
  needs_action: { vi: 'Cần tôi xử lý', en: 'Needs my action' },
  disputed: { vi: 'Đang tranh chấp', en: 'Disputed' },
  counterparty: { vi: 'Đối tác', en: 'Counterparty' },
  anyType: { vi: 'Mọi loại', en: 'Any type' },
  endsFrom: { vi: 'Kết thúc từ ngày', en: 'Ends on or after' },
  endsBy: { vi: 'Kết thúc đến ngày', en: 'Ends on or before' },
  endingSoon: { vi: 'Hết hạn trong {{days}} ngày tới', en: 'Ending in the next {{days}} days' },
  apply: { vi: 'Áp dụng', en: 'Apply' },
  clearFilters: { vi: 'Bỏ lọc', en: 'Clear filters' },
  removeFilter: { vi: 'Bỏ bộ lọc: {{name}}', en: 'Remove filter: {{name}}' },
} as const satisfies Words;
