import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionError } from '@/components/ActionError';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { CodeGroups } from '@/components/CodeGroups';
import { Icon } from '@/components/Icon';
import { Screen } from '@/components/Screen';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useAction } from '@/hooks/use-action';
import { useCopy } from '@/hooks/use-copy';
import { saveFile } from '@/platform/files';
import { space } from '@/theme';

interface ShowCodeStepProps {
  code: string;
  email: string;
  onContinue(): void;
}

export function ShowCodeStep({ code, email, onContinue }: ShowCodeStepProps): ReactNode {
  const { t } = useTranslation();
  const copy = useCopy();
  const save = useAction(() => {
    const title = `${t('common.appName')} - ${t('account.recoveryCode')}`;
    const bytes = new TextEncoder().encode(`${title}\n${email}\n\n${code}\n`);
    return saveFile({ name: `${title}.txt`, mediaType: 'text/plain', bytes });
  });
  return (
    <Screen
      title={t('account.recoveryTitle')}
      header="none"
      width="narrow"
      footer={<Button label={t('account.recoverySaved')} onPress={onContinue} />}
    >
      <Column gap="sm" align="center" style={{ marginTop: space.xl }}>
        <Icon name="key" size={44} />
        <Text variant="title" heading={1} centered>
          {t('account.recoveryTitle')}
        </Text>
        <Text tone="secondary" centered>
          {t('account.recoveryIntro')}
        </Text>
      </Column>
      <Column>
        <CodeGroups label={t('account.recoveryCode')} code={code} />
        <Row gap="md">
          <Button
            label={t('common.copy')}
            icon="copy-outline"
            variant="secondary"
            grow
            onPress={() => copy(code)}
          />
          <Button
            label={t('account.saveAsFile')}
            icon="download-outline"
            variant="secondary"
            grow
            onPress={save.run}
          />
        </Row>
        <ActionError action={save} />
      </Column>
      <Banner tone="warning" message={t('account.recoveryWarning')} />
    </Screen>
  );
}
