import { exportPackage } from '@giaplai/client/evidence/export-package';
import { conversionBy } from '@giaplai/client/evidence/report/conversion';
import { proofReport } from '@giaplai/client/evidence/report/proof-report';
import { fetchContract } from '@giaplai/client/contracts/sharing';
import type { ContractState } from '@giaplai/core/contracts/state';
import { Refusal } from '@giaplai/core/errors/refusal';
import type { Verification } from '@giaplai/core/verification/verify';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '@/contexts/PreferencesContext';
import { useDevice } from '@/contexts/SessionContext';
import { evidenceTools } from '@/documents/engine/evidence-tools';
import { saveFile } from '@/platform/files';
import { printReport } from './print-report';
import { hasSignedPdf, saveSignedPdf } from './save-signed-pdf';
import { ShareSheet, type ShareChoice } from './ShareSheet';

interface ShareContractProps {
  state: ContractState;
  /** What this device has just found, to be printed on the proof. */
  verification?: Verification | null;
  children(open: () => void): ReactNode;
}

export function ShareContract({
  state,
  verification = null,
  children,
}: ShareContractProps): ReactNode {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const device = useDevice();
  const { id, concludedAt } = state.contract;

  const signedPdf: ShareChoice = {
    icon: 'document-text-outline',
    label: t('exporting.signedPdf'),
    detail: t('exporting.signedPdfHint'),
    share: (onProgress) => saveSignedPdf(device, state, onProgress),
  };
  const proof: ShareChoice = {
    icon: 'cube-outline',
    label: t('exporting.proofPdf'),
    detail: t('exporting.proofPdfHint'),
    share: async () =>
      printReport(proofReport(state, await conversionBy(device, state), verification, language)),
  };
  const evidence: ShareChoice = {
    icon: 'archive-outline',
    label: t('exporting.package'),
    detail: t('exporting.packageHint'),
    async share(onProgress) {
      // Fetched afresh, because the package says that it holds every record up to now.
      const { leftOut, ...file } = await exportPackage(
        device,
        await fetchContract(device, id),
        evidenceTools,
        onProgress,
      );
      await saveFile(file);
      if (leftOut.length) throw new Refusal('package_incomplete', { number: leftOut.length });
    },
  };

  const choices = [
    ...(hasSignedPdf(state) ? [signedPdf] : []),
    proof,
    ...(concludedAt ? [evidence] : []),
  ];
  return (
    <ShareSheet title={t('exporting.share')} note={t('exporting.unsealed')} choices={choices}>
      {children}
    </ShareSheet>
  );
}
