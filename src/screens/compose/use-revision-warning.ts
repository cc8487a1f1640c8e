import { signersOf } from '@giaplai/core/contracts/lookups';
import type { ContractState } from '@giaplai/core/contracts/state';
import { useTranslation } from 'react-i18next';
import type { Question } from '@/components/ConfirmDialog.types';

/** What a new version does to the approvals and signatures given so far. */
export function useRevisionWarning(state: ContractState): {
  undoesSomething: boolean;
  question: Question & { message: string };
} {
  const { t } = useTranslation();
  const signers = signersOf(state);
  const number = state.versions.length + 1;
  return {
    undoesSomething: signers.some(({ approvedVersionId }) => approvedVersionId),
    question: {
      title: t('compose.reviseTitle', { number }),
      message: t(
        signers.some(({ signedAt }) => signedAt)
          ? 'compose.clearsSignatures'
          : 'compose.clearsApprovals',
        { number },
      ),
      confirmLabel: t('compose.send'),
    },
  };
}
