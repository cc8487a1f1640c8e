import { fingerprintOf } from '@giaplai/core/crypto/public-keys';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { CodeGroups } from '@/components/CodeGroups';
import { Screen } from '@/components/Screen';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useDevice } from '@/contexts/SessionContext';
import { useCopy } from '@/hooks/use-copy';
import { inGroups } from '@/lang/format';

export function FingerprintScreen(): ReactNode {
  const { t } = useTranslation();
  const copy = useCopy();
  // From the keys that this device holds, not from what the server says they are.
  const fingerprint = inGroups(fingerprintOf(useDevice().keys));
  return (
    <Screen title={t('settings.fingerprint')} backTo="/settings" width="narrow">
      <Column>
        <CodeGroups label={t('settings.fingerprint')} code={fingerprint} />
        <Button
          label={t('common.copy')}
          icon="copy-outline"
          variant="secondary"
          onPress={() => copy(fingerprint)}
        />
      </Column>
      <Column>
        <Text>{t('settings.fingerprintIntro')}</Text>
        <Text tone="secondary">{t('settings.fingerprintPublic')}</Text>
      </Column>
    </Screen>
  );
}
