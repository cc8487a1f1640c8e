import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionError } from '@/components/ActionError';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { LoadingState } from '@/components/LoadingState';
import { Screen } from '@/components/Screen';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { LookUpForm } from './LookUpForm';
import { PackageResult } from './PackageResult';
import { usePackageCheck } from './use-package-check';

/** Open to anyone, so nothing under it may use the store. */
export function VerifyScreen(): ReactNode {
  const { t } = useTranslation();
  const { check, choose, forget, fileName, ...checking } = usePackageCheck();
  if (check) return <PackageResult check={check} onClose={forget} onAnother={choose} />;
  return (
    <Screen title={t('common.verifyContract')} width="narrow">
      {checking.busy && fileName ? (
        <LoadingState label={t('verify.checking', { name: fileName })} />
      ) : (
        <>
          <Column gap="sm" align="center">
            <Icon name="shield-checkmark-outline" size={56} />
            <Text variant="title" heading={2} centered>
              {t('verify.heading')}
            </Text>
            <Text tone="secondary" centered>
              {t('verify.intro')}
            </Text>
          </Column>
          <Column>
            <ActionError action={checking} />
            <Button
              icon="folder-open-outline"
              label={t('verify.choose')}
              hint={t('verify.staysHere')}
              busy={checking.busy}
              onPress={choose}
            />
          </Column>
          <LookUpForm />
        </>
      )}
    </Screen>
  );
}
