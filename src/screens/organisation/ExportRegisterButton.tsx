import { exportRegister, type RegisterFilter } from '@giaplai/client/organisations/register';
import { dateInVietnam } from '@giaplai/core/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { usePreferences } from '@/contexts/PreferencesContext';
import { useDevice } from '@/contexts/SessionContext';
import { useToast } from '@/contexts/ToastContext';
import { useAction } from '@/hooks/use-action';
import { saveFile } from '@/platform/files';

export function ExportRegisterButton(filter: RegisterFilter): ReactNode {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const device = useDevice();
  const toast = useToast();
  const save = async (): Promise<void> =>
    saveFile({
      name: `${t('register.title')} ${dateInVietnam(new Date())}.csv`,
      mediaType: 'text/csv',
      bytes: await exportRegister(device, filter, language),
    });
  const saving = useAction(() => save().catch(toast.error));
  return (
    <IconButton
      icon="download-outline"
      label={t('register.export')}
      busy={saving.busy}
      onPress={saving.run}
    />
  );
}
