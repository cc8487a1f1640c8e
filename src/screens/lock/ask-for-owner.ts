import { authenticateAsync } from 'expo-local-authentication';
import { i18n } from '@/lang/i18n';

/** By face or fingerprint, or else by the phone's passcode. */
export async function askForOwner(): Promise<boolean> {
  const { success } = await authenticateAsync({
    promptMessage: i18n.t('lock.prompt'),
    cancelLabel: i18n.t('common.close'),
  });
  return success;
}
