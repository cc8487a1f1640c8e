import { dateInVietnam } from '@giaplai/core/calendar';
import { standingOf } from '@giaplai/core/contracts/standing';
import type { ContractSummary } from '@giaplai/core/contracts/summary';
import { nameContractType, status } from '@giaplai/core/contracts/vocabulary';
import type { Language } from '@giaplai/core/language';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import Papa from 'papaparse';

type Cell = string | number | null | undefined;

/** A heading in each language, and what goes under it. */
export interface RegisterColumn<Row> extends Record<Language, string> {
  cell(row: Row, language: Language): Cell;
}

const columns: RegisterColumn<ContractSummary>[] = [
  { vi: 'Tên hợp đồng', en: 'Title', cell: ({ title }) => title },
  { vi: 'Số hợp đồng', en: 'Number', cell: ({ number }) => number },
  { vi: 'Loại', en: 'Type', cell: ({ type }, language) => nameContractType(type, language) },
  { vi: 'Đối tác', en: 'Counterparties', cell: ({ counterparties }) => counterparties.join(' | ') },
  { vi: 'Giá trị (VND)', en: 'Value (VND)', cell: ({ valueVnd }) => valueVnd },
  { vi: 'Ngày bắt đầu', en: 'Start date', cell: ({ startDate }) => startDate },
  { vi: 'Ngày kết thúc', en: 'End date', cell: ({ endDate }) => endDate },
  { vi: 'Trạng thái', en: 'Status', cell: (row, language) => status[standingOf(row)][language] },
  {
    vi: 'Tranh chấp',
    en: 'Dispute',
    cell: (row, language) => (row.status === 'disputed' ? status.disputed[language] : null),
  },
  { vi: 'Số người đã ký', en: 'Signed', cell: ({ signedCount }) => signedCount },
  { vi: 'Số người ký', en: 'Signers', cell: ({ signerCount }) => signerCount },
  { vi: 'Ngày cập nhật', en: 'Updated', cell: ({ updatedAt }) => dateInVietnam(updatedAt) },
  { vi: 'Mã hợp đồng', en: 'Contract ID', cell: ({ id }) => id },
];

const formula = /^\s*[=+\-@＝＋－＠]|^[\t\r]/;
/** Excel would make a number of "007" and a date of "01/2027". Our own dates are meant to be dates. */
const figure = /^(?!\d{4}-\d\d-\d\d$)\d[\d\s.,/:%Ee+-]*$/;
const needsApostrophe = new RegExp(`${formula.source}|${figure.source}`);

/** Where Excel splits at semicolons, what follows one starts a cell, whatever the quotes. */
const guarded = (cell: Cell): Cell =>
  typeof cell === 'string' ? cell.replace(/;(?=["\s]*[=+\-@])/g, ";'") : cell;

/** CSV in UTF-8, with the byte order mark by which Excel tells that it is. */
export function registerCsv<Row extends ContractSummary>(
  contracts: readonly Row[],
  language: Language,
  moreColumns: RegisterColumn<Row>[] = [],
): Uint8Array {
  const all = [...columns, ...moreColumns];
  const rows = [
    all.map((column) => column[language]),
    ...contracts.map((contract) => all.map(({ cell }) => guarded(cell(contract, language)))),
  ];
  return utf8ToBytes(`\ufeff${Papa.unparse(rows, { escapeFormulae: needsApostrophe })}\r\n`);
}
