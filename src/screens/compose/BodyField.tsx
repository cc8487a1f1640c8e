import { wordNote } from '@giaplai/client/import/notes';
import {
  hasElectronicDealing,
  withElectronicDealing,
} from '@giaplai/client/templates/electronic-dealing';
import { labelsOf } from '@giaplai/core/body/numbering';
import { blockText, isBlank } from '@giaplai/core/body/plain-text';
import type { BodyDocument } from '@giaplai/core/body/schema';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionError } from '@/components/ActionError';
import { Banner } from '@/components/Banner';
import { IconButton } from '@/components/IconButton';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import { usePreferences } from '@/contexts/PreferencesContext';
import { UploadStatus } from '@/documents/UploadStatus';
import { useFormat } from '@/hooks/use-format';
import { blankBody } from './new-work';
import { PasswordSheet } from './PasswordSheet';
import { SaveTemplateSheet } from './SaveTemplateSheet';
import { TemplateList } from './TemplateList';
import type { BodySource } from './use-body-source';
import type { Desk } from './use-desk';

const EXCERPT_LENGTH = 90;

function excerptOf(document: BodyDocument): string {
  const labels = labelsOf(document);
  // The title says more than the national motto above it.
  const start = Math.max(
    0,
    document.content.slice(0, 8).findIndex(({ type }) => type === 'heading'),
  );
  const text = document.content
    .slice(start, start + 12)
    .map((block) => blockText(block, labels))
    .join(' ')
    .replace(/\s+/g, ' ')
    .trim();
  return text.length > EXCERPT_LENGTH ? `${text.slice(0, EXCERPT_LENGTH)}…` : text;
}

interface BodyFieldProps {
  desk: Desk;
  source: BodySource;
  /** Left out where the body is already on screen. */
  onOpen?(): void;
}

export function BodyField({ desk, source, onOpen }: BodyFieldProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { language } = usePreferences();
  const [sheet, setSheet] = useState<'templates' | 'saveTemplate' | null>(null);
  const { body } = desk.work;
  const { picking, reading, adopting, uploader, locked, notes } = source;
  const busy = reading.busy || adopting.busy;
  const text = useMemo(
    () =>
      body.format === 'pdf' || isBlank(body.document)
        ? null
        : {
            body,
            excerpt: excerptOf(body.document),
            hasClause: hasElectronicDealing(body.document),
          },
    [body],
  );
  const closeSheet = (): void => setSheet(null);

  return (
    <Section title={t('compose.body')} icon="document-text-outline">
      <ListGroup>
        {body.format === 'pdf' ? (
          <ListRow
            icon="document-text-outline"
            label={body.file.name}
            detail={`PDF · ${format.fileSize(body.file.size)}`}
            onPress={onOpen}
            trailing={
              <IconButton
                icon="close"
                variant="plain"
                tone="secondary"
                label={t('documents.remove', { name: body.file.name })}
                onPress={() => desk.replace({ body: blankBody(language) })}
              />
            }
          />
        ) : (
          onOpen && (
            <ListRow
              icon="create-outline"
              label={t(text ? 'compose.editText' : 'compose.writeText')}
              detail={text?.excerpt}
              disabled={busy}
              onPress={onOpen}
            />
          )
        )}
        <ListRow
          icon="copy-outline"
          label={t('compose.useTemplate')}
          disabled={busy}
          onPress={() => setSheet('templates')}
        />
        <ListRow
          icon="cloud-upload-outline"
          label={t('compose.importFile')}
          detail={reading.busy ? t('compose.reading') : null}
          disabled={busy}
          onPress={picking.run}
        />
        {text && (
          <ListRow
            icon="bookmark-outline"
            label={t('compose.saveTemplate')}
            onPress={() => setSheet('saveTemplate')}
          />
        )}
      </ListGroup>
      <ActionError action={picking} />
      {locked ? <PasswordSheet file={locked} source={source} /> : <ActionError action={reading} />}
      <ActionError action={adopting} />
      <UploadStatus uploader={uploader} />
      {notes.length > 0 && (text || body.format === 'pdf') && (
        <Banner
          title={t('compose.importNotes')}
          message={notes.map((note) => wordNote(note, language)).join('\n')}
        />
      )}
      {text && !text.hasClause && (
        <Banner
          message={t('compose.clauseHint')}
          action={{
            label: t('compose.addClause'),
            onPress: () =>
              desk.replace({
                body: { ...text.body, document: withElectronicDealing(text.body.document) },
              }),
          }}
        />
      )}
      <Sheet visible={sheet === 'templates'} title={t('compose.templates')} onClose={closeSheet}>
        <TemplateList desk={desk} onChoose={adopting.run} onClose={closeSheet} />
      </Sheet>
      {sheet === 'saveTemplate' && <SaveTemplateSheet work={desk.work} onClose={closeSheet} />}
    </Section>
  );
}
