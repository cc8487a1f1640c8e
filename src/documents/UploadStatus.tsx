import { useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { IconButton } from '@/components/IconButton';
import { ProgressBar } from '@/components/ProgressBar';
import { Column, Row } from '@/components/Stack';
import type { Upload } from './upload';
import type { Uploader } from './use-uploader';

export function UploadStatus({ uploader }: { uploader: Uploader }): ReactNode {
  return uploader.underWay.map((upload, index) => <UploadRow key={index} upload={upload} />);
}

function UploadRow({ upload }: { upload: Upload }): ReactNode {
  const { t } = useTranslation();
  const { name, retry, stop, subscribe, getProgress } = upload;
  const { fraction, holdUp } = useSyncExternalStore(subscribe, getProgress);
  return (
    <Column gap="sm">
      <Row>
        <Column grow>
          <ProgressBar label={t('documents.uploading', { name })} value={fraction} />
        </Column>
        <IconButton
          icon="close"
          variant="plain"
          tone="secondary"
          label={t('documents.stopUpload')}
          onPress={stop}
        />
      </Row>
      {holdUp && (
        <Banner
          tone="warning"
          message={t(holdUp === 'cut' ? 'documents.uploadCut' : 'documents.uploadStalled')}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      )}
    </Column>
  );
}
