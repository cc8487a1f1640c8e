import { taxCodeSchema } from '@giaplai/core/contracts/terms';
import { refusalFromIssues } from '@giaplai/core/errors/refusal';
import { emailSchema, failsAs, lineSchema } from '@giaplai/core/fields';
import { parseDate } from '@giaplai/core/text/dates';
import { foldForSearch } from '@giaplai/core/text/fold';
import { moneySchema } from '@giaplai/core/text/money';
import Papa from 'papaparse';
import { z } from 'zod';

/** Something that whoever runs the example can put right. */
export class Problem extends Error {}

type DateOrder = 'dmy' | 'mdy';

/** "1.18400000E+08" holds every digit. "1.18E+08" may have been rounded, and stays to be refused. */
const writtenOut = (amount: string): string =>
  amount
    .trim()
    .replace(/^(\d)[.,](\d+)E\+(\d+)$/i, (short, first, rest, power) =>
      rest.length === Number(power) ? first + rest : short,
    );

const orderSchema = z.object({
  number: lineSchema(1, 100).toUpperCase(),
  buyer: lineSchema(1, 200),
  // Excel takes a tax code for a number, and drops its leading zero.
  taxCode: z
    .string()
    .trim()
    .overwrite((text) => text.replace(/^\d{9}$/, '0$&'))
    .pipe(taxCodeSchema),
  address: lineSchema(1, 300),
  signer: lineSchema(1, 120),
  jobTitle: lineSchema(1, 120),
  email: emailSchema,
  goods: lineSchema(1, 500),
  quantity: lineSchema(1, 100),
  amount: z
    .string()
    .overwrite(writtenOut)
    .pipe(moneySchema)
    .pipe(z.number(failsAs('required'))),
  deliverBy: lineSchema(1, 100),
});
export type Order = z.output<typeof orderSchema>;

const headings: Record<keyof Order, string> = {
  number: 'Số đơn hàng',
  buyer: 'Bên mua',
  taxCode: 'Mã số thuế',
  address: 'Địa chỉ',
  signer: 'Người ký',
  jobTitle: 'Chức vụ',
  email: 'Email',
  goods: 'Hàng hóa',
  quantity: 'Số lượng',
  amount: 'Thành tiền',
  deliverBy: 'Ngày giao',
};

const plain = (heading: string): string => foldForSearch(heading).replace(/[^a-z]/g, '');
const columnOf = (row: string[], heading: string): number => row.map(plain).indexOf(plain(heading));

function textOf(file: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(file).replace(/\r+\n?/g, '\n');
  } catch {
    throw new Problem('The file is not UTF-8 text. In Excel, save it as "CSV UTF-8".');
  }
}

/** Excel's separator follows the computer's region, and people put a title above the headings. */
function tableIn(text: string): { rows: string[][]; header: string[] } {
  for (const delimiter of [',', ';', '\t']) {
    const {
      data: rows,
      errors: [fault],
    } = Papa.parse<string[]>(text, { delimiter });
    const header = rows.find((row) => columnOf(row, headings.number) >= 0);
    if (header && fault) throw new Problem(`Row ${(fault.row ?? 0) + 1}: ${fault.message}.`);
    if (header) return { rows, header };
  }
  throw new Problem(`No row has the heading "${headings.number}".`);
}

function dateOf(typed: string, order?: DateOrder): string {
  const text = typed
    .replace(/[ T]0?0:00(:00)?$/, '')
    .replace(/^(\d{4})\/(\d\d)\/(\d\d)$/, '$1-$2-$3');
  const readings = {
    dmy: parseDate(text),
    mdy: parseDate(text.replace(/^(\d\d?)([/-])(\d\d?)(?=\2)/, '$3$2$1')),
  };
  const [date, other] = new Set(
    (order ? [readings[order]] : Object.values(readings)).filter(Boolean),
  );
  if (!date) throw new Problem('Write the date as 2027-03-25 or 25/03/2027.');
  if (other) throw new Problem(`This is ${date} or ${other}. Add --dates dmy or --dates mdy.`);
  return date;
}

function orderIn(row: string[], header: string[], dates?: DateOrder): Order {
  if (row.slice(header.length).some((cell) => cell.trim()))
    throw new Problem('it has more cells than there are headings.');
  const cells = Object.fromEntries(
    Object.entries(headings).map(([field, heading]) => [
      field,
      row[columnOf(header, heading)] ?? '',
    ]),
  );
  const fault = (field: keyof Order, { message }: Error): Problem =>
    new Problem(`${headings[field]} "${cells[field]}". ${message}`);
  const { data, error } = orderSchema.safeParse(cells);
  if (error)
    throw fault(
      error.issues[0]?.path[0] as keyof Order,
      refusalFromIssues(error.issues.slice(0, 1)),
    );
  try {
    return { ...data, deliverBy: dateOf(data.deliverBy, dates) };
  } catch (problem) {
    throw fault('deliverBy', problem as Problem);
  }
}

/** All the orders, or a `Problem` that lists the bad rows. Nothing is sent from half a file. */
export function readOrders(file: Uint8Array, dates?: DateOrder): Order[] {
  const { rows, header } = tableIn(textOf(file));
  for (const heading of Object.values(headings)) {
    const count = header.filter((cell) => plain(cell) === plain(heading)).length;
    if (count !== 1) throw new Problem(`There must be one column "${heading}", not ${count}.`);
  }
  const orders = new Map<string, Order>();
  const faults: string[] = [];
  const headerAt = rows.indexOf(header);
  for (const [index, row] of rows.entries()) {
    if (index <= headerAt || row.every((cell) => !cell.trim())) continue;
    try {
      const order = orderIn(row, header, dates);
      if (orders.has(order.number)) throw new Problem(`order ${order.number} is there twice.`);
      orders.set(order.number, order);
    } catch (problem) {
      if (!(problem instanceof Problem)) throw problem;
      faults.push(`Row ${index + 1}: ${problem.message}`);
    }
  }
  if (faults.length > 0) throw new Problem(faults.join('\n'));
  if (orders.size === 0) throw new Problem('There are no orders below the headings.');
  return [...orders.values()];
}
