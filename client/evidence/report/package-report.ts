import { ifReadable } from '@giaplai/core/certificates/der';
import { eventBodySchema } from '@giaplai/core/contracts/event-body';
import type { HistoryEntry } from '@giaplai/core/contracts/happenings';
import { currentVersion } from '@giaplai/core/contracts/lookups';
import { standingOf } from '@giaplai/core/contracts/standing';
import type { ContractState } from '@giaplai/core/contracts/state';
import { eventState, status } from '@giaplai/core/contracts/vocabulary';
import { pathOf, type Members } from '@giaplai/core/evidence/layout';
import type { Sums } from '@giaplai/core/evidence/manifest';
import type { PackedRecord } from '@giaplai/core/evidence/record-members';
import { eventTypeNames } from '@giaplai/core/notices/event-names';
import type { Delivery } from '@giaplai/core/notices/notice';
import { wordHappening } from '@giaplai/core/notices/wording';
import { parseJsonBytes } from '../../sealing/sealed-json';
import { conversionMark, type Conversion } from './conversion';
import { fileIndex } from './file-index';
import { dateIn, factsIn, timeIn, type Facts } from './formats';
import { recordBlocks, signedTerms } from './record-blocks';
import type { Block, Report, Section } from './report';

/** Oldest first. */
export interface History {
  happenings: HistoryEntry[];
  notices: Delivery[];
}

interface Contents {
  state: ContractState;
  records: PackedRecord[];
  members: Members;
  sums: Sums;
  leftOut: string[];
  history: History;
  conversion: Conversion;
}

function contractFacts(state: ContractState): Block {
  const { contract } = state;
  const dispute = contract.status === 'disputed' ? `; ${status.disputed.vi.toLowerCase()}` : '';
  return factsIn('vi', {
    ...signedTerms(currentVersion(state).statement, 'vi'),
    concludedAt: timeIn('vi', contract.concludedAt),
    statusAtExport: status[standingOf(contract)].vi + dispute,
  });
}

function contentOf(
  { folder, record: { statement }, files }: PackedRecord,
  members: Members,
): Facts {
  const body = files.find(({ role }) => role === 'body');
  const bytes =
    statement.subject === 'event' && body && members.get(pathOf(folder, statement, body));
  return {
    reason: bytes ? ifReadable(() => parseJsonBytes(eventBodySchema, bytes).reason) : null,
    attachments: files
      .flatMap(({ role, index, name }) => (role === 'attachment' ? `${index + 1}. ${name}` : []))
      .join('\n'),
  };
}

function unrecordedEvents({ events }: ContractState): Section[] {
  const rows = events
    .filter(({ anchorId }) => !anchorId)
    .map(({ type, effectiveDate, state }) => [
      eventTypeNames[type].vi,
      dateIn('vi', effectiveDate) ?? '',
      eventState[state].vi,
    ]);
  const blocks: Block[] = [
    {
      text: 'Các sự kiện sau chưa hoặc không có hiệu lực nên không có bản ghi. Hồ sơ không chứa nội dung của chúng.',
    },
    {
      columns: [
        ['Sự kiện', 0.5],
        ['Ngày dự kiến', 0.2],
        ['Tình trạng', 0.3],
      ],
      rows,
    },
  ];
  return rows.length ? [{ title: 'Sự kiện không có bản ghi', blocks }] : [];
}

function historyTable({ happenings }: History): Block {
  return {
    columns: [
      ['STT', 0.07],
      ['Thời điểm', 0.28],
      ['Sự việc', 0.65],
    ],
    rows: happenings.map((entry, index) => [
      String(index + 1),
      timeIn('vi', entry.at),
      wordHappening(entry, 'vi'),
    ]),
  };
}

const guidance = (url: string): string[] => [
  `Để đối chiếu, mở ${url}/verify và chọn tệp .zip của hồ sơ. Không cần tài khoản, và tệp không được tải lên. Khi máy chủ không còn hoạt động, có thể dùng lệnh “npm run verify” của phần mềm Giáp Lai, hoặc sha256sum và OpenSSL.`,
  'Hồ sơ chỉ gồm các bản ghi có đến thời điểm chuyển đổi. Sau đó có thể đã có sự kiện khác.',
  'Báo cáo này, phần lịch sử và tên các tệp đính kèm chỉ được người chuyển đổi ký bằng khóa tài khoản, không được ghi trên blockchain. Nếu có khác biệt, hãy căn cứ vào các tệp trong thư mục records.',
  'Mã băm giúp phát hiện thay đổi; nó không chứng minh danh tính hay hiệu lực pháp lý và không phải là dấu thời gian theo luật. Báo cáo này là nhật ký kỹ thuật, không phải văn bản công chứng hay chứng thực.',
];

/** In Vietnamese whatever the exporter's language, since a court takes no other without a translation. */
export function packageReport({
  state,
  records,
  members,
  sums,
  leftOut,
  history,
  conversion,
}: Contents): Report {
  const { mark, footer } = conversionMark(conversion);
  return {
    language: 'vi',
    title: 'Báo cáo hồ sơ chứng cứ',
    subtitle: state.contract.title,
    mark: [...mark, 'Tài liệu bảo mật: có thể chứa bí mật kinh doanh và dữ liệu cá nhân.'],
    footer,
    sections: [
      { title: 'Hợp đồng khi giao kết', blocks: [contractFacts(state)] },
      {
        title: 'Các bản ghi và chữ ký',
        blocks: records.flatMap((record, place) =>
          recordBlocks(record, place, 'vi', contentOf(record, members)),
        ),
      },
      ...unrecordedEvents(state),
      { title: 'Lịch sử', blocks: [historyTable(history)] },
      {
        title: 'Danh mục tài liệu',
        blocks: [
          ...leftOut.map((path) => ({ text: `Không mở được nên không có trong hồ sơ: ${path}` })),
          fileIndex(members, sums),
        ],
      },
      {
        title: 'Cách đối chiếu và giới hạn',
        blocks: guidance(conversion.system.url).map((text) => ({ text })),
      },
    ],
  };
}
