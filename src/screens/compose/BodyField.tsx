import { wordNote } from '@giaplai/client/import/notes';
import { labelsOf } from '@giaplai/core/body/numbering';
import { blockText, isBlank } from '@giaplai/core/body/plain-text';
import type { BodyDocument } from '@giaplai/core/body/schema';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionError } from '@/components/ActionError';
import { Banner } from '@/components/Banner';
import { Button, type ButtonProps } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import { Column, Row } from '@/components/Stack';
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
  /** Left out at a desk, where this stands above the body itself. */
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
  const excerpt = useMemo(
    () => (body.format === 'pdf' || isBlank(body.document) ? null : excerptOf(body.document)),
    [body],
  );
  const hasText = excerpt !== null;
  const closeSheet = (): void => setSheet(null);

  const tools: ButtonProps[] = [
    {
      icon: 'copy-outline',
      label: t('compose.useTemplate'),
      disabled: busy,
      onPress: () => setSheet('templates'),
    },
    {
      icon: 'cloud-upload-outline',
      label: t('compose.importFile'),
      busy: reading.busy,
      disabled: busy,
      onPress: picking.run,
    },
  ];
  if (hasText)
    tools.push({
      icon: 'bookmark-outline',
      label: t('compose.saveTemplate'),
      onPress: () => setSheet('saveTemplate'),
    });
  const pdfRow = body.format === 'pdf' && (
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
  );

  return (
    <Column>
      {onOpen ? (
        <Section title={t('compose.body')} icon="document-text-outline">
          <ListGroup>
            {pdfRow || (
              <ListRow
                icon="create-outline"
                label={t(hasText ? 'compose.editText' : 'compose.writeText')}
                detail={excerpt}
                disabled={busy}
                onPress={onOpen}
              />
            )}
            {tools.map((tool) => (
              <ListRow
                key={tool.label}
                {...tool}
                detail={tool.busy ? t('compose.reading') : null}
              />
            ))}
          </ListGroup>
        </Section>
      ) : (
        <>
          <Row wrap>
            {tools.map((tool) => (
              <Button key={tool.label} {...tool} compact variant="secondary" />
            ))}
          </Row>
          {pdfRow && <ListGroup>{pdfRow}</ListGroup>}
        </>
      )}
      <ActionError action={picking} />
      {locked ? <PasswordSheet file={locked} source={source} /> : <ActionError action={reading} />}
      <ActionError action={adopting} />
      <UploadStatus uploader={uploader} />
      {notes.length > 0 && (hasText || body.format === 'pdf') && (
        <Banner
          title={t('compose.importNotes')}
          message={notes.map((note) => wordNote(note, language)).join('\n')}
        />
      )}
      <Sheet visible={sheet === 'templates'} title={t('compose.templates')} onClose={closeSheet}>
        <TemplateList desk={desk} onChoose={adopting.run} onClose={closeSheet} />
      </Sheet>
      {sheet === 'saveTemplate' && <SaveTemplateSheet work={desk.work} onClose={closeSheet} />}
    </Column>
  );
}
