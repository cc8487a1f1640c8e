import type { PlainFile, StoredFile } from '@giaplai/client/files/stored-file';
import { sniffFile } from '@giaplai/client/import/sniff';
import { refuseUnless } from '@giaplai/core/errors/refusal';
import { limits } from '@giaplai/core/limits';
import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionError } from '@/components/ActionError';
import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { Column } from '@/components/Stack';
import { useAction } from '@/hooks/use-action';
import { useFormat } from '@/hooks/use-format';
import { FileRow } from './FileRow';
import { mediaTypes } from './media-types';
import { pickAndRead } from './pick-and-read';
import { UploadStatus } from './UploadStatus';
import { useUploader } from './use-uploader';

interface AttachmentsFieldProps {
  contractId: string;
  files: StoredFile[];
  onChange(files: StoredFile[]): void;
  onBusyChange?(busy: boolean): void;
  /** The button's label, for a field that takes one file only. */
  single?: string;
}

export function AttachmentsField({
  contractId,
  files,
  onChange,
  onBusyChange,
  single,
}: AttachmentsFieldProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const uploader = useUploader(contractId, onBusyChange);
  // The list can change during an upload.
  const latest = useRef({ files, onChange });
  useLayoutEffect(() => {
    latest.current = { files, onChange };
  });

  const attaching = useAction(async (file: PlainFile) => {
    const isPdf = file.mediaType === mediaTypes.pdf || /\.pdf$/i.test(file.name);
    if (isPdf) refuseUnless(sniffFile(file) === 'pdf', 'pdf_damaged');
    const stored = await uploader.upload(isPdf ? { ...file, mediaType: mediaTypes.pdf } : file);
    if (stored)
      latest.current.onChange([
        ...latest.current.files.filter(({ sha256 }) => sha256 !== stored.sha256),
        stored,
      ]);
  });
  const picking = useAction(async () => {
    attaching.reset();
    const file = await pickAndRead();
    if (file) void attaching.run(file);
  });

  const isFull = files.length >= limits.attachments;
  return (
    <Column>
      {files.length > 0 && (
        <ListGroup>
          {files.map((file) => (
            <FileRow
              key={file.id}
              contractId={contractId}
              file={file}
              onRemove={() => onChange(files.filter((other) => other !== file))}
            />
          ))}
        </ListGroup>
      )}
      <ActionError action={picking} />
      <ActionError action={attaching} />
      <UploadStatus uploader={uploader} />
      {!(single && files.length > 0) && (
        <Button
          label={single ?? t('documents.attach')}
          icon="attach"
          variant="secondary"
          busy={attaching.busy}
          disabled={isFull}
          hint={isFull ? format.error('too_many_attachments') : null}
          onPress={picking.run}
        />
      )}
    </Column>
  );
}
