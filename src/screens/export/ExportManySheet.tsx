import type { ContractFilter } from '@giaplai/core/contracts/endpoints';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionError } from '@/components/ActionError';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ProgressBar } from '@/components/ProgressBar';
import { Segments } from '@/components/Segments';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useBulkExport } from './use-bulk-export';

const scopes = ['listed', 'all'] as const;

export function ExportManySheet({
  filter,
  onClose,
}: {
  filter: ContractFilter;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const [scope, setScope] = useState<(typeof scopes)[number]>('listed');
  const { register, packages, progress } = useBulkExport(scope === 'listed' ? filter : {});

  const footer = progress?.isFinished ? (
    <Button label={t('common.done')} onPress={onClose} />
  ) : (
    <>
      <Button
        icon="archive-outline"
        label={
          progress?.savedParts
            ? t('exporting.nextPart', { number: progress.savedParts + 1 })
            : t('exporting.packages')
        }
        busy={packages.busy}
        onPress={packages.run}
      />
      {!progress && (
        <Button
          variant="secondary"
          icon="grid-outline"
          label={t('exporting.registerOnly')}
          busy={register.busy}
          onPress={register.run}
        />
      )}
    </>
  );
  return (
    <Sheet visible title={t('exporting.many')} onClose={onClose} footer={footer}>
      {!progress && (
        <>
          <Segments<typeof scope>
            label={t('exporting.scope')}
            options={scopes.map((value) => ({ value, label: t(`exporting.${value}`) }))}
            value={scope}
            onChange={setScope}
          />
          <Text tone="secondary">{t('exporting.manyHint')}</Text>
          <Banner icon="lock-open-outline" message={t('exporting.unsealed')} />
        </>
      )}
      {progress?.isFinished === false && (
        <ProgressBar
          label={t('exporting.progress', { ...progress })}
          value={progress.done / (progress.total || 1)}
        />
      )}
      {progress?.isFinished && (
        <Banner
          tone={progress.exported ? 'success' : 'neutral'}
          message={t('exporting.finished', { number: progress.exported })}
        />
      )}
      {!!progress?.noted && (
        <Banner tone="warning" message={t('exporting.noted', { number: progress.noted })} />
      )}
      <ActionError action={packages.error ? packages : register} />
    </Sheet>
  );
}
