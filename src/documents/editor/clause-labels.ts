import { numberer } from '@giaplai/core/body/numbering';
import type { Node } from '@tiptap/pm/model';
import { Plugin, type Transaction } from '@tiptap/pm/state';
import { ReplaceStep } from '@tiptap/pm/transform';
import { Decoration, DecorationSet } from '@tiptap/pm/view';

function decorate(doc: Node, flags: Map<string, string>): DecorationSet {
  const next = numberer(doc.attrs.language);
  const decorations: Decoration[] = [];
  doc.descendants((node, position) => {
    const automatic = node.attrs.numbering && next(node.attrs.numbering);
    const [number, flag] = [node.attrs.label ?? automatic, flags.get(node.attrs.id)];
    const attributes = {
      ...(number && { 'data-number': number }),
      ...(flag && { 'data-flag': flag }),
    };
    if (number || flag)
      decorations.push(Decoration.node(position, position + node.nodeSize, attributes));
    return !node.isTextblock;
  });
  return DecorationSet.create(doc, decorations);
}

export function staysWithinBlocks({ steps, docs }: Transaction): boolean {
  return steps.every((step, index) => {
    const doc = docs[index];
    if (!doc || !(step instanceof ReplaceStep) || step.slice.content.firstChild?.isBlock)
      return false;
    const start = doc.resolve(step.from);
    return start.parent.isTextblock && start.sameParent(doc.resolve(step.to));
  });
}

/** Numbers are drawn by CSS, outside the text, so an input method never sees them change. */
export function clauseLabels(flags: Map<string, string>): Plugin<DecorationSet> {
  return new Plugin({
    state: {
      init: (_, { doc }) => decorate(doc, flags),
      apply: (tr, known) =>
        staysWithinBlocks(tr) ? known.map(tr.mapping, tr.doc) : decorate(tr.doc, flags),
    },
    props: {
      decorations(state) {
        return this.getState(state);
      },
    },
  });
}
