import type { PackageCheck } from '@giaplai/client/evidence/report/proof-report';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { CardRow } from '@/components/CardRow';
import { Section } from '@/components/Section';
import { useFormat } from '@/hooks/use-format';

export function PackageFacts({ check: { file, manifest } }: { check: PackageCheck }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Section icon="archive-outline" title={t('verify.package')}>
      <Card>
        <CardRow label={t('verify.file')} value={file.name} />
        <CardRow label={t('verify.fileHash')} value={file.sha256} mono copyable />
        <CardRow
          label={t('verify.exporter')}
          value={manifest && `${manifest.exporter.fullName}\n${manifest.exporter.email}`}
        />
        <CardRow
          label={t('verify.exportedAt')}
          value={manifest && format.evidenceTime(manifest.exportedAt)}
        />
      </Card>
    </Section>
  );
}
