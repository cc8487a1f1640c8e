import { collectPersonalData } from '@giaplai/client/privacy/personal-data';
import { dateInVietnam } from '@giaplai/core/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { StepScreen } from '@/components/StepScreen';
import { usePreferences } from '@/contexts/PreferencesContext';
import { useSession } from '@/contexts/SessionContext';
import { zip } from '@/documents/engine/archiver';
import { useAction } from '@/hooks/use-action';
import { saveFile } from '@/platform/files';

const parts = [
  ['account', 'person-outline'],
  ['identity', 'id-card-outline'],
  ['contracts', 'documents-outline'],
] as const;

export function MyDataScreen(): ReactNode {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const { device, user } = useSession();
  const save = useAction(async () =>
    saveFile({
      name: `Giáp Lai ${user.fullName} ${dateInVietnam(new Date())}.zip`,
      mediaType: 'application/zip',
      bytes: await zip(await collectPersonalData(device, language)),
    }),
  );
  return (
    <StepScreen
      title={t('privacy.download')}
      backTo="/settings"
      submitLabel={t('privacy.saveZip')}
      submit={save}
    >
      <ListGroup title={t('privacy.holds')} footer={t('privacy.contentHint')}>
        {parts.map(([part, icon]) => (
          <ListRow
            key={part}
            icon={icon}
            label={t(`privacy.${part}`)}
            detail={t(`privacy.${part}Hint`)}
          />
        ))}
      </ListGroup>
      <Banner tone="warning" message={t('privacy.unsealed')} />
    </StepScreen>
  );
}
