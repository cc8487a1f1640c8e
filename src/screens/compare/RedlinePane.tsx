import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { DocumentFrame } from '@/documents/DocumentFrame';
import { Viewer } from '@/documents/Viewer';
import { changePlace } from '@/documents/viewer/types';
import type { Comparison } from '@/store/comparison';

export function RedlinePane({
  comparison: { redline, images },
}: {
  comparison: Comparison;
}): ReactNode {
  const { t } = useTranslation();
  const [at, setAt] = useState(1);
  const { changeCount: total, verdict, comparedBy } = redline;
  const step = (by: number): void => setAt(((at - 1 + by + total) % total) + 1);
  return (
    <Column grow gap="sm">
      {verdict === 'unseen' && <Banner tone="warning" message={t('compare.unseen')} />}
      {comparedBy === 'text' && <Banner message={t('compare.byText')} />}
      <DocumentFrame>
        <Viewer shown={{ format: 'redline', redline, images }} selected={changePlace(at)} />
      </DocumentFrame>
      {total > 0 && (
        <Row>
          <Text variant="label" aria-live="polite" style={{ flex: 1 }}>
            {t('compare.position', { at, total })}
          </Text>
          <IconButton
            icon="chevron-up"
            label={t('compare.previous')}
            disabled={total === 1}
            onPress={() => step(-1)}
          />
          <IconButton
            icon="chevron-down"
            label={t('compare.next')}
            disabled={total === 1}
            onPress={() => step(1)}
          />
        </Row>
      )}
    </Column>
  );
}
