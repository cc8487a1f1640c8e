import { postComment } from '@giaplai/client/contracts/comments';
import type { Device } from '@giaplai/client/device';
import { paragraph } from '@giaplai/core/body/builders';
import { blockText } from '@giaplai/core/body/plain-text';
import { currentVersion } from '@giaplai/core/contracts/lookups';
import type { ContractState } from '@giaplai/core/contracts/state';
import { deals, sketchOf } from './deals';
import { approveAll, reviseContract, sendContract } from './steps';

const points = [
  {
    was: '70% còn lại trong 15 ngày',
    now: '70% còn lại trong 30 ngày',
    ask: 'Bên em cần thời gian kiểm mẫu và đối chiếu hóa đơn. Đề nghị anh cho thanh toán đợt hai trong 30 ngày.',
    answer: 'Tôi đồng ý 30 ngày, với điều kiện giữ nguyên mức tạm ứng 30%.',
  },
  {
    was: 'giao bù hoặc đổi hàng trong 07 ngày',
    now: 'giao bù hoặc đổi hàng trong 05 ngày làm việc',
    ask: 'Xưởng rang chỉ trữ đủ nguyên liệu cho một tuần, nên hàng không đạt cần được đổi sớm hơn.',
  },
];

/** The buyer comments on two clauses, revises them and approves; the seller has yet to. */
export async function haggle(seller: Device, buyer: Device): Promise<ContractState> {
  const sketch = sketchOf(deals.negotiating);
  let state = await sendContract([seller, buyer], sketch);
  const versionId = currentVersion(state).id;
  const content = [...sketch.document.content];
  for (const { was, now, ask, answer } of points) {
    const clause = content.find((block) => blockText(block).includes(was));
    if (clause?.type !== 'paragraph') throw new Error(`The sale template no longer says "${was}"`);
    content[content.indexOf(clause)] = paragraph(blockText(clause).replace(was, now), clause.attrs);
    state = await postComment(buyer, state, {
      versionId,
      clauseAnchor: clause.attrs.id,
      text: ask,
    });
    if (answer)
      state = await postComment(seller, state, {
        versionId,
        parentId: state.comments.at(-1)?.id,
        text: answer,
      });
  }
  return approveAll(
    [buyer],
    await reviseContract(buyer, state, { document: { ...sketch.document, content } }),
  );
}
