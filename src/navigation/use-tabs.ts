import { useTranslation } from 'react-i18next';
import { useSession } from '@/contexts/SessionContext';

const looks = {
  contracts: { icon: 'document-text', symbol: 'doc.text' },
  desk: { icon: 'id-card', symbol: 'person.text.rectangle' },
  inbox: { icon: 'notifications', symbol: 'bell' },
  settings: { icon: 'settings', symbol: 'gearshape' },
} as const;

export type Tab = (typeof looks)[keyof typeof looks] & {
  name: string;
  label: string;
  badge?: string;
  hidden?: boolean;
};

export function useTabs(unread: number): Tab[] {
  const { t } = useTranslation();
  const isOperator = useSession().user.role === 'operator';
  const home = isOperator ? 'desk' : 'contracts';
  const badge = unread > 99 ? '99+' : String(unread);
  return [
    { name: 'index', label: t(`common.${home}`), ...looks[home] },
    {
      name: 'inbox',
      label: t('common.inbox'),
      ...looks.inbox,
      badge: unread ? badge : undefined,
      hidden: isOperator,
    },
    { name: 'settings', label: t('common.settings'), ...looks.settings },
  ];
}
