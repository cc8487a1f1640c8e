import { lookUpCodeSchema } from '@giaplai/core/anchors/look-up';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { FormText } from '@/components/FormFields';
import { IconButton } from '@/components/IconButton';
import { Section } from '@/components/Section';
import { useSubmit } from '@/hooks/use-submit';

const schema = z.object({ code: lookUpCodeSchema });

export function LookUpForm(): ReactNode {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { code: '' } });
  const submit = useSubmit(form, ({ code }) => router.push(`/check/${code}`));
  return (
    <Section icon="document-text-outline" title={t('verify.paper')}>
      <Button
        variant="secondary"
        icon="qr-code-outline"
        label={t('verify.scan')}
        onPress={() => router.push('/verify/scan')}
      />
      <FormText
        control={form.control}
        name="code"
        label={t('proof.lookUpCode')}
        hint={t('verify.codeHint')}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        onSubmitEditing={submit.run}
        suffix={
          <IconButton
            icon="search"
            variant="plain"
            label={t('verify.lookUp')}
            onPress={submit.run}
          />
        }
      />
    </Section>
  );
}
