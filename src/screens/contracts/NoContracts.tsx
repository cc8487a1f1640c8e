import { obstacleTo } from '@giaplai/core/contracts/obstacles';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { useSession } from '@/contexts/SessionContext';
import type { Browsing } from './use-browsing';

export function NoContracts({ browsing }: { browsing: Browsing }): ReactNode {
  const { t } = useTranslation();
  const { user } = useSession();
  const { tab, overview, isSearch, setText, setFilters } = browsing;

  if (isSearch) {
    const showAll = (): void => {
      setText('');
      setFilters({});
    };
    return (
      <EmptyState
        icon="search"
        title={t('contracts.noMatches')}
        message={t('contracts.noMatchesHint')}
        action={{ label: t('contracts.showAll'), variant: 'secondary', onPress: showAll }}
      />
    );
  }
  if (user.role === 'court') {
    return (
      <EmptyState
        icon="library-outline"
        title={t('contracts.noneGranted')}
        message={t('contracts.noneGrantedHint')}
      />
    );
  }
  if (tab && overview?.latest !== null) {
    return (
      <EmptyState
        icon="file-tray-outline"
        title={t(`contracts.none_${tab}`)}
        message={t('contracts.otherTabs')}
      />
    );
  }
  return (
    <EmptyState
      icon="document-text-outline"
      title={t('contracts.none')}
      message={t('contracts.noneHint')}
      action={{
        label: t('contracts.createFirst'),
        disabled: !!obstacleTo.draft(user),
        onPress: () => router.push('/contracts/new'),
      }}
    />
  );
}
