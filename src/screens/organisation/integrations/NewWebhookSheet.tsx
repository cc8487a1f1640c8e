import { webhookEndpoints } from '@giaplai/core/webhooks/endpoints';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormText } from '@/components/FormFields';
import { useSubmit } from '@/hooks/use-submit';
import type { OrganisationSheetProps } from '../sheet';
import { useOrganisationChange } from '../use-organisation-change';
import { SecretSheet } from './SecretSheet';

export function NewWebhookSheet({ organisationId, onClose }: OrganisationSheetProps): ReactNode {
  const { t } = useTranslation();
  const change = useOrganisationChange();
  const [secret, setSecret] = useState<string | null>(null);
  const form = useForm({
    resolver: zodResolver(webhookEndpoints.create.input),
    defaultValues: { organisationId, url: '' },
  });
  const submit = useSubmit(
    form,
    async (webhook) =>
      setSecret((await change(({ api }) => api.call(webhookEndpoints.create, webhook))).secret),
    { webhook_url_invalid: 'url', webhook_host_unknown: 'url', webhook_address_refused: 'url' },
  );
  return (
    <SecretSheet
      title={t('integrations.newWebhook')}
      submitLabel={t('integrations.add')}
      submit={submit}
      secretLabel={t('integrations.secret')}
      secret={secret}
      onClose={onClose}
    >
      <FormText
        control={form.control}
        name="url"
        label={t('integrations.url')}
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submit.run}
      />
    </SecretSheet>
  );
}
