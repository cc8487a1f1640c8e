import type { ContractFilter } from '@giaplai/core/contracts/endpoints';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { ExportManySheet } from './ExportManySheet';

export function ExportManyButton({ filter }: { filter: ContractFilter }): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="download-outline"
        label={t('exporting.many')}
        onPress={() => setOpen(true)}
      />
      {open && <ExportManySheet filter={filter} onClose={() => setOpen(false)} />}
    </>
  );
}
