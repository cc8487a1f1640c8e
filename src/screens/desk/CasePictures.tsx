import type { DeskCase } from '@giaplai/core/identity/desk';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '@/components/ErrorState';
import { LoadingState } from '@/components/LoadingState';
import { Section } from '@/components/Section';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useFormat } from '@/hooks/use-format';
import { useCaptureQuery } from '@/store/desk';
import { space } from '@/theme';
import { Picture } from '../identity/Picture';

export function CasePictures({
  kyc: { captures, decidedAt, eraseAt },
}: {
  kyc: DeskCase;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const notes =
    captures.length === 0
      ? [t(decidedAt ? 'desk.erased' : 'desk.noStills')]
      : [
          t('desk.viewsLogged'),
          decidedAt && eraseAt && t('desk.erasedOn', { date: format.date(eraseAt) }),
        ];
  return (
    <Section title={t('desk.pictures')} icon="images-outline">
      <Row
        wrap
        align="flex-start"
        justify="space-between"
        style={{ columnGap: 0, rowGap: space.md }}
      >
        {captures.map((capture) => (
          <Capture key={capture.id} {...capture} />
        ))}
      </Row>
      <Text variant="note" tone="secondary">
        {notes.join(' ')}
      </Text>
    </Section>
  );
}

function Capture({ id, kind }: DeskCase['captures'][number]): ReactNode {
  const { t } = useTranslation();
  const { data: bytes, error, refetch } = useCaptureQuery(id);
  const [isLarge, setLarge] = useState(false);
  const label = t(`desk.${kind}`);
  return (
    <Column gap="xs" style={{ width: isLarge ? '100%' : '49%' }}>
      <Text variant="label" tone="secondary">
        {label}
      </Text>
      {!bytes && (error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />)}
      {bytes && (
        <Touchable
          accessibilityHint={t('desk.enlarge')}
          aria-expanded={isLarge}
          onPress={() => setLarge(!isLarge)}
        >
          <Picture bytes={bytes} label={label} aspectRatio={4 / 3} />
        </Touchable>
      )}
    </Column>
  );
}
