import { accountEndpoints } from '@giaplai/core/accounts/endpoints';
import { fullNameSchema } from '@giaplai/core/accounts/fields';
import type { KycMethod } from '@giaplai/core/accounts/user';
import { failsAs } from '@giaplai/core/fields';
import type { KycStanding } from '@giaplai/core/identity/endpoints';
import type { Language } from '@giaplai/core/language';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Card } from '@/components/Card';
import { CardRow } from '@/components/CardRow';
import { FormCheckbox, FormText } from '@/components/FormFields';
import { StepScreen } from '@/components/StepScreen';
import { Text } from '@/components/Text';
import { usePreferences } from '@/contexts/PreferencesContext';
import { useSession } from '@/contexts/SessionContext';
import { useSubmit } from '@/hooks/use-submit';

const schema = z.object({
  fullName: fullNameSchema,
  agrees: z.boolean().refine(Boolean, failsAs('kyc_consent_required')),
});

interface ConsentStepProps {
  method: KycMethod;
  standing: KycStanding;
  submitLabel: string;
  onConsent(language: Language): Promise<void>;
  onBack?(): void;
}

export function ConsentStep({ method, standing, onConsent, ...step }: ConsentStepProps): ReactNode {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const { user, device, setUser } = useSession();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { fullName: user.fullName, agrees: false },
  });
  const submit = useSubmit(
    form,
    async ({ fullName }) => {
      if (fullName !== user.fullName) {
        await setUser(await device.api.call(accountEndpoints.updateProfile, { fullName }));
      }
      await onConsent(language);
    },
    { name_locked: 'fullName' },
  );
  const terms = {
    [t('identity.dataLabel')]: t(`identity.data_${method}`),
    [t('identity.purposeLabel')]: t('identity.purpose', { controller: standing.controller }),
    [t('identity.retentionLabel')]: t('identity.retention', { count: standing.retentionDays }),
    [t('identity.rightsLabel')]: t('identity.rights'),
  };
  return (
    <StepScreen title={t('identity.consentTitle')} backTo="/identity" submit={submit} {...step}>
      <Card>
        {Object.entries(terms).map(([label, text]) => (
          <CardRow key={label} label={label}>
            <Text variant="note">{text}</Text>
          </CardRow>
        ))}
      </Card>
      <FormCheckbox control={form.control} name="agrees" label={t('identity.agree')} />
      {(user.kycStatus === 'none' || user.kycStatus === 'rejected') && (
        <FormText
          control={form.control}
          name="fullName"
          kind="name"
          label={t('identity.nameLabel')}
          hint={t('identity.nameHint')}
        />
      )}
    </StepScreen>
  );
}
