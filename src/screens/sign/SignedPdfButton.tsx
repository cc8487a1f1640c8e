import type { ContractState } from '@giaplai/core/contracts/state';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionError } from '@/components/ActionError';
import { Button } from '@/components/Button';
import { ProgressBar } from '@/components/ProgressBar';
import { useDevice } from '@/contexts/SessionContext';
import { useAction } from '@/hooks/use-action';
import { saveSignedPdf } from '@/screens/export/save-signed-pdf';

export function SignedPdfButton({ state }: { state: ContractState }): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const [progress, setProgress] = useState(0);
  const save = useAction(() =>
    saveSignedPdf(device, state, setProgress).finally(() => setProgress(0)),
  );
  return (
    <>
      {save.busy && <ProgressBar label={t('exporting.preparing')} value={progress} />}
      <ActionError action={save} />
      <Button
        variant="secondary"
        icon="download-outline"
        label={t('exporting.signedPdf')}
        busy={save.busy}
        onPress={save.run}
      />
    </>
  );
}
