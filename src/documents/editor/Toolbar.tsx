import type { Editor } from '@tiptap/core';
import { NodeSelection } from '@tiptap/pm/state';
import { useEditorState } from '@tiptap/react';
import { useRef, useState, type ReactNode } from 'react';
import { editor as words } from '@/lang/editor';
import { Glyph } from '../dom/Glyph';
import { useWords } from '../dom/Surface';
import { setStyle, styleNames, styleOf, type StyleName } from './block-styles';
import { Tool, type ToolAction } from './Tool';
import { moreTools, tableTools, textTools } from './tools';

/** The words that go with the selected footnote or picture. */
function NodeText({ editor, position }: { editor: Editor; position: number }): ReactNode {
  const word = useWords(words);
  const node = editor.state.doc.nodeAt(position);
  const isFootnote = node?.type.name === 'footnote';
  const attribute = isFootnote ? 'text' : 'alt';
  return (
    <label className="tools nodeText">
      {word(isFootnote ? 'footnoteText' : 'pictureText')}
      <input
        autoComplete="off"
        autoFocus={isFootnote && !node.attrs.text}
        defaultValue={node?.attrs[attribute] ?? ''}
        onChange={({ target }) =>
          editor.view.dispatch(editor.state.tr.setNodeAttribute(position, attribute, target.value))
        }
      />
    </label>
  );
}

export function Toolbar({
  editor,
  onPicture,
  onPick,
}: {
  editor: Editor;
  onPicture(file: File): void;
  /** Replaces the page's own file chooser. */
  onPick?(): void;
}): ReactNode {
  const word = useWords(words);
  const picker = useRef<HTMLInputElement>(null);
  const [expanded, setExpanded] = useState(false);
  const { style, inTable, atomAt } = useEditorState({
    editor,
    selector: () => {
      const { selection } = editor.state;
      const isAtom = selection instanceof NodeSelection && selection.node.isAtom;
      return {
        style: styleOf(selection.$from.parent),
        inTable: editor.isActive('table'),
        atomAt: isAtom ? selection.from : null,
      };
    },
  });
  const tool = (action: ToolAction): ReactNode => (
    <Tool key={action.name} editor={editor} {...action} />
  );
  return (
    <>
      <div
        className="tools formatting"
        role="group"
        aria-label={word('toolbar')}
        data-expanded={expanded}
      >
        <select
          className="tool"
          aria-label={word('style')}
          value={style}
          onChange={({ target }) =>
            editor
              .chain()
              .focus()
              .command(setStyle(target.value as StyleName))
              .run()
          }
        >
          {styleNames.map((name) => (
            <option key={name} value={name}>
              {word(name)}
            </option>
          ))}
        </select>
        {textTools.map(tool)}
        <button
          className="tool expander"
          aria-label={word('more')}
          aria-pressed={expanded}
          onMouseDown={(event) => event.preventDefault()}
          onClick={() => setExpanded(!expanded)}
        >
          <Glyph name="more" />
        </button>
        {moreTools.map(tool)}
        <button
          className="tool"
          title={word('picture')}
          aria-label={word('picture')}
          onClick={onPick ?? (() => picker.current?.click())}
        >
          <Glyph name="picture" />
        </button>
      </div>
      <input
        ref={picker}
        hidden
        type="file"
        accept="image/*"
        onChange={({ target }) => {
          if (target.files?.[0]) onPicture(target.files[0]);
          target.value = '';
        }}
      />
      {inTable && (
        <div className="tools" role="group" aria-label={word('tableTools')}>
          {tableTools.map(tool)}
        </div>
      )}
      {atomAt !== null && <NodeText key={atomAt} editor={editor} position={atomAt} />}
    </>
  );
}
