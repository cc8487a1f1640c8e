import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/contexts/ConfirmContext';
import { useSession } from '@/contexts/SessionContext';
import { returnLink } from '@/platform/return-link';

/** Asks first. Whoever signs in next is taken to `nextLink`, if there is one. */
export function useSignOut(nextLink: string | null = null): () => Promise<void> {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const confirm = useConfirm();
  return async () => {
    const agreed = await confirm({
      title: t('settings.signOutQuestion'),
      message: t('settings.signOutEffect'),
      confirmLabel: t('settings.signOut'),
      destructive: true,
    });
    if (!agreed) return;
    returnLink.set(nextLink);
    await signOut();
  };
}
