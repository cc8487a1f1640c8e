import { downloadFile } from '@giaplai/client/files/download';
import type { StoredFile } from '@giaplai/client/files/stored-file';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Column } from '@/components/Stack';
import { useDevice } from '@/contexts/SessionContext';
import { ToastOutlet, useToast } from '@/contexts/ToastContext';
import { useAction } from '@/hooks/use-action';
import { useFormat } from '@/hooks/use-format';
import { saveFile } from '@/platform/files';
import { space } from '@/theme';
import { BodyView } from './BodyView';
import { mediaTypes } from './media-types';

interface FileRowProps {
  contractId: string;
  file: StoredFile;
  onRemove?(): void;
}

/** A row of a `ListGroup`. A PDF opens in the app; any other file is saved or shared. */
export function FileRow({ contractId, file, onRemove }: FileRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const device = useDevice();
  const toast = useToast();
  const [open, setOpen] = useState(false);
  const saving = useAction(() =>
    downloadFile(device, contractId, file)
      .then((bytes) => saveFile({ ...file, bytes }))
      .catch(toast.error),
  );
  const isPdf = file.mediaType === mediaTypes.pdf;
  const close = (): void => setOpen(false);
  const save = {
    icon: 'download-outline',
    label: t('documents.download', { name: file.name }),
    busy: saving.busy,
    onPress: saving.run,
  } as const;
  return (
    <>
      <ListRow
        icon={isPdf ? 'document-text-outline' : 'attach'}
        label={file.name}
        detail={format.fileSize(file.size)}
        onPress={isPdf ? () => setOpen(true) : saving.run}
        trailing={
          onRemove ? (
            <IconButton
              icon="close"
              variant="plain"
              tone="secondary"
              label={t('documents.remove', { name: file.name })}
              onPress={onRemove}
            />
          ) : (
            <IconButton variant="plain" tone="secondary" {...save} />
          )
        }
      />
      {open && (
        <Modal
          statusBarTranslucent
          navigationBarTranslucent
          aria-label={file.name}
          onRequestClose={close}
        >
          <Screen
            title={file.name}
            header="close"
            onBack={close}
            actions={<IconButton {...save} />}
            scroll={false}
            width="wide"
          >
            <Column grow style={{ paddingBottom: space.sm }}>
              <BodyView contractId={contractId} body={{ format: 'pdf', file }} />
            </Column>
          </Screen>
          <ToastOutlet />
        </Modal>
      )}
    </>
  );
}
