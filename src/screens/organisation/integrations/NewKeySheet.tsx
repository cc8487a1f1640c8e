import { createApiKey } from '@giaplai/client/integrations/api-keys';
import { apiKeyFieldsSchema, type Scope } from '@giaplai/core/integrations/endpoints';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Checkbox } from '@/components/Checkbox';
import { Field } from '@/components/Field';
import { FormText } from '@/components/FormFields';
import { useFormat } from '@/hooks/use-format';
import { useSubmit } from '@/hooks/use-submit';
import type { OrganisationSheetProps } from '../sheet';
import { useOrganisationChange } from '../use-organisation-change';
import { SecretSheet } from './SecretSheet';

const offered: Scope[] = ['send', 'read'];

export function NewKeySheet({ organisationId, onClose }: OrganisationSheetProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const change = useOrganisationChange();
  const [apiKey, setApiKey] = useState<string | null>(null);
  const form = useForm({
    resolver: zodResolver(apiKeyFieldsSchema),
    defaultValues: { name: '', scopes: ['send' as const] },
  });
  const { field: scopes, fieldState } = useController({ control: form.control, name: 'scopes' });
  const submit = useSubmit(form, (fields) =>
    change((device) => createApiKey(device, organisationId, fields)).then(setApiKey),
  );
  return (
    <SecretSheet
      title={t('integrations.newKey')}
      submitLabel={t('integrations.makeKey')}
      submit={submit}
      secretLabel={t('integrations.key')}
      secret={apiKey}
      onClose={onClose}
    >
      <FormText
        control={form.control}
        name="name"
        label={t('integrations.name')}
        hint={t('integrations.nameHint')}
      />
      <Field
        label={t('integrations.scopes')}
        error={fieldState.error && format.error(fieldState.error.message)}
      >
        {offered.map((scope) => (
          <Checkbox
            key={scope}
            label={t(`integrations.${scope}`)}
            hint={t(`integrations.${scope}Hint`)}
            value={scopes.value.includes(scope)}
            onChange={(ticked) =>
              scopes.onChange(
                offered.filter((other) =>
                  other === scope ? ticked : scopes.value.includes(other),
                ),
              )
            }
          />
        ))}
      </Field>
    </SecretSheet>
  );
}
