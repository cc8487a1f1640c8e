import type { ChainedCommands, Editor } from '@tiptap/core';
import { useEditorState } from '@tiptap/react';
import type { ReactNode } from 'react';
import { editor as words } from '@/lang/editor';
import { Glyph, type GlyphName } from '../dom/Glyph';
import { useWords } from '../dom/Surface';

export interface ToolAction {
  name: keyof typeof words;
  /** Shown in place of its name. */
  glyph?: GlyphName;
  apply(chain: ChainedCommands): ChainedCommands;
  isOn?(editor: Editor): boolean;
}

export function Tool({
  editor,
  name,
  glyph,
  apply,
  isOn,
}: ToolAction & { editor: Editor }): ReactNode {
  const label = useWords(words)(name);
  const { pressed, enabled } = useEditorState({
    editor,
    selector: () => ({
      pressed: isOn?.(editor),
      enabled: !!isOn || apply(editor.can().chain()).run(),
    }),
  });
  return (
    <button
      className="tool"
      title={glyph && label}
      aria-label={label}
      aria-pressed={pressed}
      disabled={!enabled}
      // The text keeps the focus, so a phone's keyboard stays up.
      onMouseDown={(event) => event.preventDefault()}
      onClick={() => apply(editor.chain().focus()).run()}
    >
      {glyph ? <Glyph name={glyph} /> : label}
    </button>
  );
}
