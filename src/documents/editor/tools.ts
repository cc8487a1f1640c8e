import { alignments } from '@giaplai/core/body/schema';
import type { Command } from '@tiptap/core';
import { NodeSelection } from '@tiptap/pm/state';
import { CellSelection, isInTable, nextCell, selectionCell } from '@tiptap/pm/tables';
import { indentBy } from './block-styles';
import type { ToolAction } from './Tool';

/** A finger cannot drag across cells, so a cell is merged with its neighbour. */
function selectWithNext(axis: 'horiz' | 'vert'): Command {
  return ({ state, tr }) => {
    const cell = isInTable(state) && selectionCell(state);
    const next = cell && nextCell(cell, axis, 1);
    if (next) tr.setSelection(new CellSelection(next, cell));
    // Reading `state.tr` is what shows the next command of a chain the new selection.
    return !!next && state.tr.selectionSet;
  };
}

/** So that what is inserted next does not replace what is selected. */
export const afterSelection: Command = ({ tr, commands }) =>
  tr.selection.$to.parent.isTextblock
    ? commands.setTextSelection(tr.selection.to)
    : commands.createParagraphNear() || true;

const outsideTable: Command = ({ state }) => !isInTable(state);

const insertFootnote: Command = ({ tr, state }) => {
  const { to, $to } = tr.selection;
  if (!$to.parent.isTextblock) return false;
  tr.insert(to, state.schema.node('footnote')).setSelection(NodeSelection.create(tr.doc, to));
  return true;
};

export const textTools: ToolAction[] = [
  { name: 'undo', glyph: 'undo', apply: (chain) => chain.undo() },
  ...(['bold', 'italic', 'underline'] as const).map((name): ToolAction => ({
    name,
    glyph: name,
    apply: (chain) => chain.toggleMark(name),
    isOn: (editor) => editor.isActive(name),
  })),
];

export const moreTools: ToolAction[] = [
  ...alignments.map((name): ToolAction => ({
    name,
    glyph: name,
    apply: (chain) => chain.setTextAlign(name),
    isOn: (editor) => editor.isActive({ textAlign: name }),
  })),
  { name: 'outdent', glyph: 'outdent', apply: (chain) => chain.command(indentBy(-1)) },
  { name: 'indent', glyph: 'indent', apply: (chain) => chain.command(indentBy(1)) },
  { name: 'redo', glyph: 'redo', apply: (chain) => chain.redo() },
  { name: 'footnote', glyph: 'footnote', apply: (chain) => chain.command(insertFootnote) },
  {
    name: 'table',
    glyph: 'table',
    apply: (chain) =>
      chain.command(outsideTable).command(afterSelection).insertTable({ withHeaderRow: false }),
  },
];

export const tableTools: ToolAction[] = [
  { name: 'addRow', apply: (chain) => chain.addRowAfter() },
  { name: 'addColumn', apply: (chain) => chain.addColumnAfter() },
  { name: 'mergeRight', apply: (chain) => chain.command(selectWithNext('horiz')).mergeCells() },
  { name: 'mergeDown', apply: (chain) => chain.command(selectWithNext('vert')).mergeCells() },
  { name: 'splitCell', apply: (chain) => chain.splitCell() },
  {
    name: 'borders',
    apply: (chain) =>
      chain.command(({ editor, commands }) =>
        commands.updateAttributes('table', {
          borderless: !editor.getAttributes('table').borderless,
        }),
      ),
    isOn: (editor) => !editor.getAttributes('table').borderless,
  },
  { name: 'deleteRow', apply: (chain) => chain.deleteRow() },
  { name: 'deleteColumn', apply: (chain) => chain.deleteColumn() },
  { name: 'deleteTable', apply: (chain) => chain.deleteTable() },
];
