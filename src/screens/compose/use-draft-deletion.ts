import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/contexts/ConfirmContext';
import { useAction, type Action } from '@/hooks/use-action';
import { forgetContract } from '@/store/contracts';
import { useAppDispatch } from '@/store/hooks';

/** Asks first, and returns to the list once the draft is gone. */
export function useDraftDeletion(contractId: string, remove: () => Promise<unknown>): Action {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const dispatch = useAppDispatch();
  return useAction(async () => {
    const isSure = await confirm({
      title: t('compose.deleteTitle'),
      message: t('compose.deleteMessage'),
      confirmLabel: t('compose.deleteDraft'),
      destructive: true,
    });
    if (!isSure) return;
    await remove();
    router.dismissTo('/');
    dispatch(forgetContract(contractId));
  });
}
