import { loadBody } from '@giaplai/client/contracts/content';
import { saveOwnTemplate, templateNameSchema } from '@giaplai/client/templates/own-templates';
import { tidyLine } from '@giaplai/core/fields';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormText } from '@/components/FormFields';
import { FormSheet } from '@/components/FormSheet';
import { useDevice } from '@/contexts/SessionContext';
import { useToast } from '@/contexts/ToastContext';
import { useSubmit } from '@/hooks/use-submit';
import { useOwnTemplatesQuery } from '@/store/templates';
import type { Work } from './work';

export function SaveTemplateSheet({ work, onClose }: { work: Work; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const toast = useToast();
  const form = useForm({
    resolver: zodResolver(templateNameSchema),
    defaultValues: { name: work.terms.title },
  });
  const typedName = tidyLine(useWatch({ control: form.control, name: 'name' }));
  const isTaken = useOwnTemplatesQuery(undefined).data?.some(({ name }) => name === typedName);
  const saving = useSubmit(form, async ({ name }) => {
    const body = await loadBody(device, work.contractId, work.body);
    if (body.format !== 'written') return;
    await saveOwnTemplate(device, name, body);
    onClose();
    toast.show(t('compose.templateSaved'));
  });
  return (
    <FormSheet
      title={t('compose.saveTemplate')}
      submitLabel={t(isTaken ? 'compose.replaceTemplate' : 'common.save')}
      submit={saving}
      onClose={onClose}
    >
      <FormText
        control={form.control}
        name="name"
        label={t('compose.templateName')}
        hint={t('compose.ownTemplateHint')}
        onSubmitEditing={saving.run}
      />
    </FormSheet>
  );
}
