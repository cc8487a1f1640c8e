import type { DeskCase } from '@giaplai/core/identity/desk';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { goBack } from '@/components/ScreenHeader';
import { Row } from '@/components/Stack';
import { useToast } from '@/contexts/ToastContext';
import { useWide } from '@/hooks/use-wide';
import { signalChange } from '@/store/feed-signals';
import { layout } from '@/theme';
import { ApproveSheet } from './ApproveSheet';
import { RejectSheet } from './RejectSheet';

export function Decision({ kyc }: { kyc: DeskCase }): ReactNode {
  const { t } = useTranslation();
  const wide = useWide();
  const toast = useToast();
  const [open, setOpen] = useState<'approve' | 'reject' | null>(null);
  const close = (): void => setOpen(null);
  const leaveWith = (message: 'wasVerified' | 'wasRejected') => (): void => {
    close();
    toast.show(t(`desk.${message}`, { name: kyc.fullName }));
    signalChange('desk');
    goBack();
  };
  return (
    <>
      <Row style={wide && { width: layout.narrow, alignSelf: 'flex-end' }}>
        <Button
          grow
          variant="destructive"
          label={t('desk.reject')}
          onPress={() => setOpen('reject')}
        />
        <Button grow label={t('desk.approve')} onPress={() => setOpen('approve')} />
      </Row>
      <ApproveSheet
        kyc={kyc}
        visible={open === 'approve'}
        onClose={close}
        onDone={leaveWith('wasVerified')}
      />
      <RejectSheet
        kyc={kyc}
        visible={open === 'reject'}
        onClose={close}
        onDone={leaveWith('wasRejected')}
      />
    </>
  );
}
