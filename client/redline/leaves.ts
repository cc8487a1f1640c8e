import type { Inline } from '@giaplai/core/body/inline';
import type { LeafBlock } from '@giaplai/core/body/schema';
import type { Step } from './align';
import { compareContent, wholeSpans } from './spans';
import type { RedlineLeaf } from './types';

export interface Labels {
  before: Map<string, string>;
  after: Map<string, string>;
}

export type OneSided = 'added' | 'removed' | 'moved_from';

const contentOf = (block: LeafBlock): Inline[] => (block.type === 'image' ? [] : block.content);

function isRestyled(before: LeafBlock, after: LeafBlock): boolean {
  const [old, now]: Record<string, unknown>[] = [before.attrs, after.attrs];
  for (const name in now)
    if (now[name] !== old?.[name] && !['id', 'numbering', 'label'].includes(name)) return true;
  return before.type !== after.type;
}

/** What is left of a label without its count, the same for "2.1" and "3.4", or "a)" and "đ)". */
const patternOf = (label: string | null): string | undefined =>
  label?.replace(/\d+|(^|[\s(])(?:[ivxl]+|\p{L})(?=[.)]|$)/giu, (count, lead?: string) =>
    /\d/.test(count) ? '1' : `${lead}a`,
  );

export function oneSidedLeaf(block: LeafBlock, status: OneSided, labels: Labels): RedlineLeaf {
  const label = (status === 'added' ? labels.after : labels.before).get(block.attrs.id) ?? null;
  const spans = wholeSpans(contentOf(block), status === 'moved_from' ? null : status);
  return {
    type: 'leaf',
    status,
    changeNumber: null,
    block,
    spans,
    label,
    previousLabel: label,
    restyled: false,
  };
}

export function compareLeaves(
  { step, before, after }: Step<LeafBlock>,
  labels: Labels,
): RedlineLeaf {
  if (step === 'added') return oneSidedLeaf(after, step, labels);
  if (step === 'removed' || step === 'moved_from') return oneSidedLeaf(before, step, labels);
  const spans = compareContent(contentOf(before), contentOf(after));
  const label = labels.after.get(after.attrs.id) ?? null;
  const previousLabel = labels.before.get(before.attrs.id) ?? null;
  const restyled =
    isRestyled(before, after) ||
    (label !== previousLabel && patternOf(label) !== patternOf(previousLabel));
  const isEdited = restyled || spans.some(({ change }) => change);
  const inPlace = isEdited ? 'changed' : label === previousLabel ? 'same' : 'renumbered';
  const status = step === 'kept' ? inPlace : step;
  return {
    type: 'leaf',
    status,
    changeNumber: null,
    block: after,
    spans,
    label,
    previousLabel,
    restyled,
  };
}
