import { accountEndpoints, type SignedInDevice } from '@giaplai/core/accounts/endpoints';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { useConfirm } from '@/contexts/ConfirmContext';
import { useDevice } from '@/contexts/SessionContext';
import { useToast } from '@/contexts/ToastContext';
import { useFormat } from '@/hooks/use-format';

interface DeviceRowProps {
  session: SignedInDevice;
  onEnded(): unknown;
}

export function DeviceRow({ session, onEnded }: DeviceRowProps): ReactNode {
  const { t } = useTranslation();
  const { api } = useDevice();
  const format = useFormat();
  const confirm = useConfirm();
  const toast = useToast();
  const name = session.deviceName || t('settings.unnamedDevice');
  const title = t('settings.signOutDevice', { name });

  async function end(): Promise<void> {
    const question = {
      title,
      message: t('settings.signOutDeviceEffect'),
      confirmLabel: t('settings.signOut'),
      destructive: true,
    };
    if (!(await confirm(question))) return;
    await api.call(accountEndpoints.endSession, { sessionId: session.id });
    await onEnded();
    toast.show(t('settings.deviceSignedOut'));
  }

  const since = t('settings.deviceSince', { time: format.recent(session.createdAt) });
  if (session.isCurrent) return <ListRow label={name} detail={since} />;
  return (
    <ListRow
      label={name}
      detail={`${since}\n${t('settings.deviceSeen', { time: format.recent(session.lastSeenAt) })}`}
      trailing={
        <IconButton
          icon="log-out-outline"
          variant="plain"
          tone="error"
          label={title}
          onPress={() => end().catch(toast.error)}
        />
      }
    />
  );
}
