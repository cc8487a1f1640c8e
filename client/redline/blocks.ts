import { blockText } from '@giaplai/core/body/plain-text';
import type { Block } from '@giaplai/core/body/schema';
import { align, type Step } from './align';
import type { Traits } from './pairing';

function traitsOf(block: Block): Traits {
  const { id } = block.attrs;
  if (block.type === 'image') return { kind: 'image', text: block.attrs.sha256, id };
  return { kind: block.type === 'table' ? 'table' : 'text', text: blockText(block), id };
}

/** Another picture in the same place is one removed and one added. */
export function alignBlocks<Kind extends Block>(before: Kind[], after: Kind[]): Step<Kind>[] {
  return align(before, after, traitsOf).flatMap((step): Step<Kind> | Step<Kind>[] =>
    step.before?.type === 'image' &&
    step.after &&
    traitsOf(step.before).text !== traitsOf(step.after).text
      ? [
          { step: 'removed', before: step.before },
          { step: 'added', after: step.after },
        ]
      : step,
  );
}
