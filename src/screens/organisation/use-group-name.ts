import { endingSoonDays, type RegisterGroup } from '@giaplai/core/organisations/register';
import { useTranslation } from 'react-i18next';

export function useGroupName(group: RegisterGroup | undefined): string {
  const { t } = useTranslation();
  if (!group) return t('register.all');
  if (group === 'unrepresented' || group === 'ending_soon')
    return t(`register.${group}`, { days: endingSoonDays });
  return t(`status.${group}`);
}
