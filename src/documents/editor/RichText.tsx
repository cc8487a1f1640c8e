import { bodyDocumentSchema, type BodyDocument } from '@giaplai/core/body/schema';
import { legacyFontOf } from '@giaplai/core/text/legacy-fonts';
import type { Editor, JSONContent } from '@tiptap/core';
import { Slice } from '@tiptap/pm/model';
import { EditorContent, useEditor } from '@tiptap/react';
import { IS_DOM } from 'expo/dom';
import { useEffect, useState, type ReactNode } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { editor as words } from '@/lang/editor';
import { pack, unpack } from '../dom/parcel';
import { useWords } from '../dom/Surface';
import { numbererAt } from './clauses';
import { bodyExtensions, newBlockId } from './extensions';
import { tidyPastedHtml } from './paste';
import { redrawPicture } from './picture';
import { Toolbar } from './Toolbar';
import { afterSelection } from './tools';
import type { EditorHost, EditorStart } from './types';

const REPORTING_MS = 200;

/** UniqueID compares ids only within the range that changed, so one can still be repeated. */
function documentIn(editor: Editor): BodyDocument | undefined {
  const seen = new Set<string>();
  const withOwnIds = (node: JSONContent): JSONContent => {
    const content = node.content?.map(withOwnIds);
    if (node.attrs?.id === undefined) return { ...node, content };
    const id = node.attrs.id && !seen.has(node.attrs.id) ? node.attrs.id : newBlockId();
    seen.add(id);
    return { ...node, content, attrs: { ...node.attrs, id } };
  };
  return bodyDocumentSchema.safeParse(withOwnIds(editor.getJSON())).data;
}

interface RichTextProps {
  start: EditorStart;
  host: EditorHost;
  readOnly: boolean;
}

export function RichText({ start, host, readOnly }: RichTextProps): ReactNode {
  const word = useWords(words);
  const [pictures] = useState(
    () => new Map<string, Uint8Array | null>(start.pictures.map((hash) => [hash, null])),
  );
  const has = (sha256: string): boolean => pictures.has(sha256);
  const [extensions] = useState(() => {
    const load = async (sha256: string): Promise<Uint8Array> => {
      const bytes = pictures.get(sha256) ?? unpack(await host.loadPicture(sha256));
      pictures.set(sha256, bytes);
      return bytes;
    };
    return bodyExtensions({ has, load }, start.flags);
  });

  const report = useDebouncedCallback(
    (edited: Editor) => {
      const document = documentIn(edited);
      if (document) host.onChange(document);
      else if (edited.commands.undo()) host.onNotice('changeUndone');
    },
    REPORTING_MS,
    { maxWait: 5 * REPORTING_MS },
  );
  useEffect(() => () => void report.flush(), [report]);

  const insertPicture = async (file: Blob): Promise<void> => {
    const drawn = await redrawPicture(file).catch(() => null);
    if (!drawn) return host.onNotice('pictureUnreadable');
    const { width, height, mediaType, bytes } = drawn;
    const sha256 = await host.storePicture(pack({ name: 'picture', mediaType, bytes }, IS_DOM));
    if (!sha256) return;
    pictures.set(sha256, bytes);
    editor
      .chain()
      .focus()
      .command(afterSelection)
      .insertContent({ type: 'image', attrs: { sha256, width, height } })
      .run();
  };

  const pickInApp = async (): Promise<void> => {
    const picked = host.pickPicture && unpack(await host.pickPicture());
    if (picked)
      await insertPicture(new Blob([picked.bytes as BlobPart], { type: picked.mediaType }));
  };

  const editor: Editor = useEditor({
    extensions,
    content: start.document,
    // Asterisks and underscores are ordinary characters in a contract.
    enableInputRules: ['clauses'],
    enablePasteRules: false,
    onUpdate: (update) => report(update.editor),
    onBlur: () => report.flush(),
    editorProps: {
      attributes: {
        class: 'written',
        role: 'textbox',
        'aria-multiline': 'true',
        'aria-label': word('body'),
        'aria-placeholder': word('placeholder'),
        lang: start.document.attrs.language,
        // Some browsers check spelling by sending the text to a server.
        spellcheck: 'false',
      },
      scrollMargin: 32,
      transformPastedHTML(pasted, { state: { doc, selection } }) {
        const { $from } = selection;
        // An empty block gives way to what is pasted, and so does its number.
        const position = $from.parent.content.size === 0 ? $from.before() : $from.pos;
        const { html, droppedPictures } = tidyPastedHtml(pasted, has, numbererAt(doc, position));
        if (droppedPictures > 0) host.onNotice('picturesDropped');
        return html;
      },
      transformPasted(slice, { state }, isPlainText) {
        // Left open, the first of several blocks would lose its alignment and number.
        const startsAfresh =
          !isPlainText &&
          slice.content.childCount > 1 &&
          state.selection.$from.parent.content.size === 0;
        return startsAfresh && slice.content.firstChild?.isTextblock
          ? new Slice(slice.content, 0, slice.openEnd)
          : slice;
      },
      handlePaste(_, { clipboardData }, { content }) {
        const text = content.textBetween(0, content.size, '\n');
        if (legacyFontOf(text)) host.onNotice('legacyFont');
        // Word also offers a picture of the text that was copied.
        const file = !text.trim() && clipboardData?.files[0];
        if (file) void insertPicture(file);
        return !!file;
      },
    },
  });
  useEffect(() => {
    if (editor.isEditable === readOnly) editor.setEditable(!readOnly, false);
    // The app cannot dismiss a keyboard that a web view has raised.
    if (readOnly) editor.commands.blur();
  }, [editor, readOnly]);

  return (
    <>
      <Toolbar editor={editor} onPicture={insertPicture} onPick={host.pickPicture && pickInApp} />
      <EditorContent editor={editor} className="scroller editor" />
    </>
  );
}
