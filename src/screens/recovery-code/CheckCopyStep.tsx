import { failsAs } from '@giaplai/core/fields';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { FormText } from '@/components/FormFields';
import { StepScreen } from '@/components/StepScreen';
import { useSubmit } from '@/hooks/use-submit';

const lastGroup = (text: string): string => text.normalize('NFKC').replace(/\D/g, '').slice(-5);

interface CheckCopyStepProps {
  code: string;
  onMatch(): unknown;
  onBack(): void;
}

export function CheckCopyStep({ code, onMatch, onBack }: CheckCopyStepProps): ReactNode {
  const { t } = useTranslation();
  const digits = z
    .string()
    .refine((typed) => lastGroup(typed) === lastGroup(code), failsAs('recovery_code_wrong'));
  const form = useForm({
    resolver: zodResolver(z.object({ digits })),
    defaultValues: { digits: '' },
  });
  const submit = useSubmit(form, onMatch);
  return (
    <StepScreen
      title={t('account.recoveryCheckTitle')}
      intro={t('account.recoveryCheckIntro')}
      onBack={onBack}
      submitLabel={t('common.done')}
      submit={submit}
    >
      <FormText
        control={form.control}
        name="digits"
        kind="number"
        label={t('account.lastDigits')}
        autoFocus
        onSubmitEditing={submit.run}
      />
      <Button label={t('account.showAgain')} variant="plain" compact onPress={onBack} />
    </StepScreen>
  );
}
