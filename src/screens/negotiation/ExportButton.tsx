import { loadBody } from '@giaplai/client/contracts/content';
import type { OpenedVersion } from '@giaplai/client/contracts/open-version';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionError } from '@/components/ActionError';
import { IconButton } from '@/components/IconButton';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { LoadingState } from '@/components/LoadingState';
import { Sheet } from '@/components/Sheet';
import { useDevice } from '@/contexts/SessionContext';
import { documentEngine } from '@/documents/engine/document-engine';
import { mediaTypes } from '@/documents/media-types';
import { useAction } from '@/hooks/use-action';
import { saveFile } from '@/platform/files';

/** Leaves room in a file's name for the version's number. */
const NAME_LENGTH = 52;

export function ExportButton({
  version: { statement, body },
}: {
  version: OpenedVersion;
}): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const [open, setOpen] = useState(false);
  const { contractId, terms, versionNumber: number } = statement;

  const bytesAs = async (kind: keyof typeof mediaTypes): Promise<Uint8Array> => {
    const loaded = await loadBody(device, contractId, body);
    if (loaded.format === 'pdf') return loaded.bytes;
    return kind === 'docx'
      ? documentEngine.run('exportDocx', loaded.document, loaded.images)
      : documentEngine.run('exportPdf', loaded, terms.title);
  };
  const exporting = useAction(async (kind: keyof typeof mediaTypes) => {
    await saveFile({
      name: `${terms.title.slice(0, NAME_LENGTH)} v${number}.${kind}`,
      mediaType: mediaTypes[kind],
      bytes: await bytesAs(kind),
    });
    setOpen(false);
  });

  const title = t('negotiation.export', { number });
  return (
    <>
      <IconButton icon="share-outline" label={title} onPress={() => setOpen(true)} />
      <Sheet visible={open} title={title} onClose={() => setOpen(false)}>
        {exporting.busy ? (
          <LoadingState label={t('negotiation.exporting')} />
        ) : (
          <ListGroup footer={t('negotiation.exportHint')}>
            {body.format === 'written' && (
              <ListRow
                icon="create-outline"
                label="Word"
                detail={t('negotiation.wordHint')}
                onPress={() => exporting.run('docx')}
              />
            )}
            <ListRow
              icon="document-text-outline"
              label="PDF"
              detail={t(body.format === 'pdf' ? 'negotiation.originalHint' : 'negotiation.pdfHint')}
              onPress={() => exporting.run('pdf')}
            />
          </ListGroup>
        )}
        <ActionError action={exporting} />
      </Sheet>
    </>
  );
}
