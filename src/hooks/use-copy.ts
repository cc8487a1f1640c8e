import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/contexts/ToastContext';

export function useCopy(): (text: string) => Promise<void> {
  const { t } = useTranslation();
  const toast = useToast();
  return async (text) => {
    if (await setStringAsync(text)) toast.show(t('common.copied'));
    else toast.error('server_error');
  };
}
