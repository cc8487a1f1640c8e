import type { ContractContent } from '@giaplai/client/contracts/content';
import { blank } from '@giaplai/client/templates/outline';
import { fillTemplate, templateTitle } from '@giaplai/client/templates/templates';
import { bodyOf, table, text } from '@giaplai/core/body/builders';
import { blockText } from '@giaplai/core/body/plain-text';
import type { Block } from '@giaplai/core/body/schema';
import { dateInVietnam } from '@giaplai/core/calendar';
import type { InviteeInput } from '@giaplai/core/contracts/terms';
import { formalDate } from '@giaplai/core/text/dates';
import { formatMoney } from '@giaplai/core/text/money';
import type { Order } from './read-orders';

/** Who signs for the organisation, and what the contract says of it. */
export interface Seller {
  email: string;
  name: string;
  jobTitle: string;
  address: string;
  bankAccount: string;
}

/** Puts the order in the template's table and blanks. */
function filledIn(blocks: Block[], order: Order, seller: Seller): Block[] {
  const deliveryDate = formalDate(order.deliverBy, 'vi').replace(/^ngày /, '');
  const answers = [
    seller.address,
    seller.bankAccount,
    order.address,
    'không áp dụng',
    order.address,
    deliveryDate,
  ];
  return blocks.map((block) => {
    if (block.type === 'table') {
      return table([
        ['Tên hàng, quy cách', 'Số lượng', 'Thành tiền (đồng)'],
        [order.goods, order.quantity, formatMoney(order.amount, 'vi')],
      ]);
    }
    if (block.type !== 'paragraph' || !blockText(block).includes(blank)) return block;
    return {
      ...block,
      content: [text(blockText(block).replaceAll(blank, () => answers.shift() ?? blank))],
    };
  });
}

export function contractFor(
  order: Order,
  seller: Seller,
  own: { email: string; organisation: string; taxCode: string },
): ContractContent {
  const terms = {
    title: `${templateTitle('sale', 'vi')} ${order.number}`,
    type: 'sale',
    number: order.number,
    valueVnd: order.amount,
    startDate: dateInVietnam(new Date()),
  };
  const { email, signer: name, jobTitle, buyer: organisation, taxCode } = order;
  const parties: InviteeInput[] = [
    { ...own, ...seller, side: 'A', role: 'signer' },
    { email, name, jobTitle, organisation, taxCode, side: 'B', role: 'signer' },
    // The integration owns the contract, and everyone sees it there as a viewer.
    { ...own, side: 'A', role: 'viewer' },
  ];
  const document = bodyOf(
    filledIn(fillTemplate('sale', 'vi', { terms, parties }).content, order, seller),
  );
  return { terms, parties, body: { format: 'written', document, images: [] }, attachments: [] };
}
