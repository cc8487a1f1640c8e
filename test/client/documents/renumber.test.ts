// @vitest-environment jsdom
import { automateNumbers } from '@giaplai/client/import/word/clause-numbers';
import { bodyOf, paragraph } from '@giaplai/core/body/builders';
import { labelsOf } from '@giaplai/core/body/numbering';
import { Editor } from '@tiptap/core';
import { expect, onTestFinished, test } from 'vitest';
import { setStyle } from '../../../src/documents/editor/block-styles';
import { bodyExtensions } from '../../../src/documents/editor/extensions';

/** An editor on imported clauses with these numbers. */
function editorOn(numbers: string) {
  const content = bodyOf(numbers.split('|').map((label) => paragraph('xy', { label })));
  automateNumbers(content.content, 'vi');
  const editor = new Editor({ extensions: bodyExtensions({}, []), content });
  onTestFinished(() => editor.destroy());
  return editor;
}

const numbersIn = (editor: Editor) => [...labelsOf(editor.getJSON()).values()].join('|');
const startOf = (line: number) => line * 4;
const hit = (editor: Editor, key: string) =>
  editor.view.dom.dispatchEvent(new KeyboardEvent('keydown', { key }));
const keyAt = (key: string, offset: number) => (editor: Editor, line: number) => {
  editor.commands.setTextSelection(startOf(line) + 1 + offset);
  hit(editor, key);
};
const edits = {
  'adding after': keyAt('Enter', 2),
  splitting: keyAt('Enter', 1),
  unnumbering: keyAt('Backspace', 0),
  removing: (editor: Editor, line: number) =>
    editor.commands.deleteRange({ from: startOf(line), to: startOf(line + 1) }),
};

test.each([
  ['adding after', 0, '(a)|(b)|(a)|(b)', '(a)|(b)|(c)|(a)|(b)'],
  ['splitting', 0, '5.1|5.2|6.1', '5.1|5.2|5.3|6.1'],
  ['adding after', 2, 'I.|II.|III.|IV.', 'I.|II.|III.|IV.|V.'],
  ['adding after', 2, '1.|2.|1.|2.', '1.|2.|1.|2.|3.'],
  ['adding after', 1, '(a)|(i)|(ii)|(b)', '(a)|(i)|(ii)|(iii)|(b)'],
  ['adding after', 0, 'a)|b)|c)|d)|e)', 'a)|b)|c)|d)|e)|f)'],
  ['removing', 0, '(a)|(b)|(c)', '(a)|(b)'],
  ['unnumbering', 1, '(1)|(2)|(3)', '(1)|(2)'],
  ['removing', 0, 'Điều 1:|Điều 2:|2.1|2.1.1|2.2', 'Điều 1:|1.1|1.1.1|1.2'],
  ['removing', 0, 'Điều 1.|Điều 2.|2.1|2.2', 'Điều 1.|1.1|1.2'],
  ['removing', 0, '(1)|(2)|(7)|(8)', '(1)|(7)|(8)'],
])('%s line %i of %s gives %s, and one undo takes it back', (edit, line, before, after) => {
  const editor = editorOn(before);
  edits[edit](editor, line);
  expect(numbersIn(editor)).toBe(after);
  editor.commands.undo();
  expect(numbersIn(editor)).toBe(before);
});

test('an article made with the toolbar takes its place among imported ones', () => {
  const editor = editorOn('Điều 1:|1.1|Điều 2:|2.1');
  edits['adding after'](editor, 1);
  editor.commands.command(setStyle('article'));
  expect(numbersIn(editor)).toBe('Điều 1:|1.1|Điều 2:|Điều 3:|3.1');
});

test('Enter on an empty item leaves the list', () => {
  const editor = editorOn('(1)|(2)');
  edits['adding after'](editor, 1);
  hit(editor, 'Enter');
  expect([numbersIn(editor), editor.state.doc.childCount]).toEqual(['(1)|(2)', 3]);
});

test('a list that is put into another keeps its numbers, and changes none', () => {
  const editor = editorOn('(a)|(b)');
  editor.commands.insertContentAt(startOf(1), '<p data-label="(a)">x</p><p data-label="(b)">x</p>');
  expect(numbersIn(editor)).toBe('(a)|(a)|(b)|(b)');
});
