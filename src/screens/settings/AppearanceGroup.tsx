import { accountEndpoints } from '@giaplai/core/accounts/endpoints';
import { languageSchema, type Language } from '@giaplai/core/language';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionError } from '@/components/ActionError';
import { ChoiceRow } from '@/components/ChoiceRow';
import { ListGroup } from '@/components/ListGroup';
import { Column } from '@/components/Stack';
import { usePreferences } from '@/contexts/PreferencesContext';
import { useSession } from '@/contexts/SessionContext';
import { useAction } from '@/hooks/use-action';
import { languageNames } from '@/lang/i18n';

const languages = languageSchema.options.map((value) => ({ value, label: languageNames[value] }));
const themes = ['system', 'light', 'dark'] as const;

export function AppearanceGroup(): ReactNode {
  const { t } = useTranslation();
  const preferences = usePreferences();
  const { user, device, setUser } = useSession();
  const tellServer = useAction(async (language: Language) =>
    setUser(await device.api.call(accountEndpoints.updateProfile, { language })),
  );
  const mailDiffers = user.language !== preferences.language && !tellServer.busy;
  return (
    <Column gap="sm">
      <ListGroup
        title={t('settings.appearance')}
        footer={mailDiffers ? t('settings.mailLanguage') : undefined}
      >
        <ChoiceRow
          icon="globe-outline"
          label={t('settings.language')}
          options={languages}
          value={preferences.language}
          onChange={(language) => {
            preferences.choose({ language });
            void tellServer.run(language);
          }}
        />
        <ChoiceRow
          icon="contrast-outline"
          label={t('settings.theme')}
          options={themes.map((value) => ({ value, label: t(`settings.${value}`) }))}
          value={preferences.theme}
          onChange={(theme) => preferences.choose({ theme })}
        />
      </ListGroup>
      <ActionError action={tellServer} />
    </Column>
  );
}
