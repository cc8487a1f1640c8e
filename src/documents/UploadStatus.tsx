import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionError } from '@/components/ActionError';
import { IconButton } from '@/components/IconButton';
import { ProgressBar } from '@/components/ProgressBar';
import { Column, Row } from '@/components/Stack';
import type { ActionState } from '@/hooks/use-action';
import { useOnline } from '@/hooks/use-online';
import type { Uploader } from './use-uploader';

/** An upload's progress or failure. One that lost its connection resumes when that is back. */
export function UploadStatus({
  uploader: { current, stop },
  action,
}: {
  uploader: Uploader;
  action: ActionState;
}): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const resume = useEffectEvent(() => {
    if (action.error?.code === 'unreachable' || action.error?.code === 'timed_out') action.retry();
  });
  useEffect(() => {
    if (online) resume();
  }, [online]);

  if (!current) return <ActionError action={action} />;
  return (
    <Row>
      <Column grow>
        <ProgressBar
          label={t('documents.uploading', { name: current.name })}
          value={current.fraction}
        />
      </Column>
      <IconButton
        icon="close"
        variant="plain"
        tone="secondary"
        label={t('documents.stopUpload')}
        onPress={stop}
      />
    </Row>
  );
}
