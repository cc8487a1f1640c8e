import type { Body } from '@giaplai/client/contracts/content';
import type { LoadedBody } from '@giaplai/client/device';
import type { PlainFile, StoredFile } from '@giaplai/client/files/stored-file';
import type { ImportNote } from '@giaplai/client/import/notes';
import { pictureTypeOf, sniffFile } from '@giaplai/client/import/sniff';
import { adoptIds } from '@giaplai/client/redline/adopt-ids';
import { bodyOf } from '@giaplai/core/body/builders';
import { isBlank } from '@giaplai/core/body/plain-text';
import { isRefusal } from '@giaplai/core/errors/refusal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/contexts/ConfirmContext';
import { documentEngine } from '@/documents/engine/document-engine';
import { mediaTypes } from '@/documents/media-types';
import { pickAndRead } from '@/documents/pick-and-read';
import { useUploader, type Uploader } from '@/documents/use-uploader';
import { useAction, type Action } from '@/hooks/use-action';
import type { Desk } from './use-desk';

export interface NewBody {
  body: LoadedBody;
  /** For a contract that has no title yet. */
  title: string;
  type?: string;
  file?: PlainFile;
  /** The file as it came, when the body is an unlocked copy. */
  attachesFile?: boolean;
  notes?: ImportNote[];
}

export interface BodySource {
  picking: Action;
  reading: Action<[file: PlainFile, password?: string]>;
  adopting: Action<[NewBody]>;
  uploader: Uploader;
  /** The PDF that is waiting for its password. */
  locked: PlainFile | null;
  giveUp(): void;
  notes: ImportNote[];
}

/** Brings in a file or a template as the body. Nothing is uploaded until it has been read. */
export function useBodySource(desk: Desk): BodySource {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const uploader = useUploader(desk.work.contractId);
  const [locked, setLocked] = useState<PlainFile | null>(null);
  const [notes, setNotes] = useState<ImportNote[]>([]);

  const store = async (loaded: LoadedBody, name: string): Promise<Body | null> => {
    if (loaded.format === 'pdf') {
      const file = await uploader.upload({ name, mediaType: mediaTypes.pdf, bytes: loaded.bytes });
      return file && { format: 'pdf', file };
    }
    const images: StoredFile[] = [];
    for (const bytes of Object.values(loaded.images)) {
      const image = await uploader.upload({
        name,
        mediaType: pictureTypeOf(bytes) === 'png' ? 'image/png' : 'image/jpeg',
        bytes,
      });
      if (!image) return null;
      images.push(image);
    }
    const before = desk.current().base.content.body;
    const document = adoptIds(
      before.format === 'written' ? before.document : bodyOf([]),
      loaded.document,
      desk.newBlockId,
    );
    return { format: 'written', document, images };
  };

  const adopting = useAction(async ({ title, type, file, attachesFile, ...source }: NewBody) => {
    const old = desk.current().body;
    const question = {
      title: t('compose.replaceTitle'),
      message: t('compose.replaceMessage', { name: file?.name ?? title }),
      confirmLabel: t('compose.replace'),
    };
    const mayReplace = async (text: Body): Promise<boolean> =>
      text.format === 'pdf' || isBlank(text.document) || confirm(question);
    if (!(await mayReplace(old))) return;
    const original =
      attachesFile && file
        ? await uploader.upload({ ...file, mediaType: 'application/octet-stream' })
        : undefined;
    const body = original !== null && (await store(source.body, file?.name ?? title));
    if (!body) return;
    // An upload can wait for a connection while its user goes on writing.
    if (desk.current().body !== old && !(await mayReplace(desk.current().body))) return;
    const { terms, attachments } = desk.current();
    desk.replace({
      body,
      terms: {
        ...terms,
        title: terms.title.trim() || title,
        type: terms.type === 'other' ? (type ?? terms.type) : terms.type,
      },
      attachments: original ? [...attachments, original] : attachments,
      merge: undefined,
    });
    setNotes(source.notes ?? []);
  });

  const reading = useAction(async (file: PlainFile, password?: string) => {
    try {
      sniffFile(file);
      const body = await documentEngine.run('importFile', file.bytes, { password });
      setLocked(null);
      const title = file.name.replace(/\.\w+$/, '').replaceAll('_', ' ');
      void adopting.run({
        body,
        title,
        file,
        attachesFile: body.format === 'pdf' && body.unlocked,
        notes: body.notes,
      });
    } catch (error) {
      if (!isRefusal(error, 'pdf_password_needed')) throw error;
      setLocked(file);
    }
  });

  const picking = useAction(async () => {
    reading.reset();
    adopting.reset();
    // The importer loads while the user looks for the file. Reading it reports any failure.
    documentEngine.run('prepareToImport').catch(() => {});
    const file = await pickAndRead([mediaTypes.pdf, mediaTypes.docx]);
    if (file) void reading.run(file);
  });

  const giveUp = (): void => {
    setLocked(null);
    reading.reset();
  };
  return { picking, reading, adopting, uploader, locked, giveUp, notes };
}
