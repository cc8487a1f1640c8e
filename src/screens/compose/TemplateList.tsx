import { openOwnTemplate, type OwnTemplate } from '@giaplai/client/templates/own-templates';
import { fillTemplate, templateIds, templateTitle } from '@giaplai/client/templates/templates';
import { languageSchema, type Language } from '@giaplai/core/language';
import { templateEndpoints } from '@giaplai/core/templates/endpoints';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionError } from '@/components/ActionError';
import { IconButton } from '@/components/IconButton';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Segments } from '@/components/Segments';
import { useConfirm } from '@/contexts/ConfirmContext';
import { usePreferences } from '@/contexts/PreferencesContext';
import { useDevice } from '@/contexts/SessionContext';
import { useAction } from '@/hooks/use-action';
import { useFormat } from '@/hooks/use-format';
import { languageNames } from '@/lang/i18n';
import { useOwnTemplatesQuery } from '@/store/templates';
import type { NewBody } from './use-body-source';
import type { Desk } from './use-desk';
import { typedTermsSchema } from './work';

interface TemplateListProps {
  desk: Desk;
  onChoose(body: NewBody): void;
  onClose(): void;
}

export function TemplateList({ desk, onChoose, onClose }: TemplateListProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const device = useDevice();
  const confirm = useConfirm();
  const [language, setLanguage] = useState(usePreferences().language);
  const { data: own = [], refetch } = useOwnTemplatesQuery(undefined);

  const choosing = useAction(async (template: OwnTemplate | (typeof templateIds)[number]) => {
    if (typeof template === 'string') {
      const { terms, parties } = desk.current();
      const title = templateTitle(template, language);
      const document = fillTemplate(template, language, {
        terms: typedTermsSchema.parse({ ...terms, title }),
        parties,
      });
      onChoose({ title, type: template, body: { format: 'written', document, images: {} } });
    } else onChoose({ title: template.name, body: await openOwnTemplate(device, template.id) });
    onClose();
  });
  const deleting = useAction(async ({ id, name }: OwnTemplate) => {
    if (
      !(await confirm({
        title: t('compose.deleteTemplate', { name }),
        confirmLabel: t('common.delete'),
        destructive: true,
      }))
    )
      return;
    await device.api.call(templateEndpoints.delete, { templateId: id });
    await refetch();
  });

  return (
    <>
      <ActionError action={choosing} />
      <ActionError action={deleting} />
      {own.length > 0 && (
        <ListGroup title={t('compose.ownTemplates')}>
          {own.map((template) => (
            <ListRow
              key={template.id}
              icon="bookmark-outline"
              label={template.name}
              detail={format.date(template.createdAt)}
              disabled={choosing.busy}
              onPress={() => choosing.run(template)}
              trailing={
                <IconButton
                  icon="trash-outline"
                  variant="plain"
                  tone="secondary"
                  label={t('compose.deleteTemplate', { name: template.name })}
                  onPress={() => deleting.run(template)}
                />
              }
            />
          ))}
        </ListGroup>
      )}
      <Segments<Language>
        label={t('compose.templateLanguage')}
        options={languageSchema.options.map((value) => ({ value, label: languageNames[value] }))}
        value={language}
        onChange={setLanguage}
      />
      <ListGroup footer={t('compose.templatesHint')}>
        {templateIds.map((id) => (
          <ListRow
            key={id}
            icon="document-text-outline"
            label={templateTitle(id, language)}
            onPress={() => choosing.run(id)}
          />
        ))}
      </ListGroup>
    </>
  );
}
