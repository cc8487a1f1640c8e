import { numberer } from '@giaplai/core/body/numbering';
import {
  maxIndent,
  maxLabelLength,
  numberingKinds,
  type NumberingKind,
} from '@giaplai/core/body/schema';
import { Extension, InputRule } from '@tiptap/core';
import type { Node } from '@tiptap/pm/model';
import { setStyle, styleOf, type StyleName } from './block-styles';
import { clauseLabels } from './clause-labels';
import { renumbering } from './renumber';

function kindsBefore(doc: Node, position: number): NumberingKind[] {
  const kinds: NumberingKind[] = [];
  doc.nodesBetween(
    0,
    position,
    ({ attrs }) => void (attrs.numbering && kinds.push(attrs.numbering)),
  );
  return kinds;
}

/** Counts on from the numbered blocks before a position. */
export function numbererAt(doc: Node, position: number): (kind: NumberingKind) => string {
  const next = numberer(doc.attrs.language);
  for (const kind of kindsBefore(doc, position)) next(kind);
  return next;
}

/** A typed number becomes automatic only if it is the one due there, so it never changes. */
const typedNumber = new InputRule({
  find: /^(\S{1,8}(?: \d+\.)?)\s$/,
  handler: ({ state: { doc, selection }, range, match, chain }) => {
    if (selection.$from.parent.attrs.numbering) return null;
    const kind = numberingKinds.find(
      (candidate) => numbererAt(doc, range.from)(candidate) === match[1]?.replace('-', '–'),
    );
    if (!kind) return null;
    chain().deleteRange(range).command(setStyle(kind)).run();
    return undefined;
  },
});

/** Điều, khoản and điểm: their attributes, their numbers and the keys that move between them. */
export const Clauses = Extension.create<{ flags: [id: string, caption: string][] }>({
  name: 'clauses',
  priority: 200,
  addOptions: () => ({ flags: [] }),

  addGlobalAttributes: () => [
    {
      types: ['paragraph', 'heading'],
      attributes: {
        numbering: {
          parseHTML: ({ dataset }) => numberingKinds.find((kind) => kind === dataset.numbering),
          renderHTML: ({ numbering }) => ({ 'data-numbering': numbering }),
        },
        label: {
          keepOnSplit: false,
          parseHTML: ({ dataset }) => dataset.label?.slice(0, maxLabelLength) || null,
          renderHTML: ({ label }) => ({ 'data-label': label }),
        },
        indent: {
          default: 0,
          parseHTML: ({ style }) =>
            Math.min(maxIndent, Math.abs(parseInt(style.getPropertyValue('--indent')) || 0)),
          renderHTML: ({ indent }) => (indent ? { style: `--indent: ${indent}` } : {}),
        },
      },
    },
  ],

  addInputRules: () => [typedNumber],

  addProseMirrorPlugins() {
    return [clauseLabels(new Map(this.options.flags)), renumbering()];
  },

  addKeyboardShortcuts() {
    const { editor } = this;
    const block = (): Node => editor.state.selection.$from.parent;
    const restyle = (style?: StyleName): boolean =>
      !!style && editor.commands.command(setStyle(style));
    const clauseStyle = (): StyleName =>
      kindsBefore(editor.state.doc, editor.state.selection.from).includes('decimal')
        ? 'decimal'
        : 'clause';
    const shift = (step: number): boolean => {
      const levels: StyleName[] = ['article', clauseStyle(), 'point'];
      const level = levels.indexOf(styleOf(block()));
      return level >= 0 && !editor.isActive('table') && restyle(levels[level + step]);
    };
    return {
      Tab: () => shift(1),
      'Shift-Tab': () => shift(-1),
      Enter: () => {
        const { empty, $from } = editor.state.selection;
        const { attrs, content } = block();
        // Splitting here would leave Word's number on the empty line above its text.
        if (empty && attrs.label && content.size > 0 && $from.parentOffset === 0)
          return editor.commands.insertContentAt(
            $from.before(),
            { type: 'paragraph' },
            { updateSelection: false },
          );
        if (!empty || !(attrs.numbering ?? attrs.label)) return false;
        if (content.size === 0)
          return restyle(attrs.numbering === 'point' ? clauseStyle() : 'plain');
        if (attrs.numbering !== 'article' || $from.parentOffset < content.size) return false;
        return editor
          .chain()
          .splitBlock({ keepMarks: false })
          .command(setStyle(clauseStyle()))
          .run();
      },
      Backspace: () => {
        const { empty, $from } = editor.state.selection;
        const { numbering, label } = block().attrs;
        return empty && $from.parentOffset === 0 && !!(numbering ?? label) && restyle('plain');
      },
    };
  },
});
