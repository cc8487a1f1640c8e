import { obstacleTo } from '@giaplai/core/contracts/obstacles';
import type { ContractSummary } from '@giaplai/core/contracts/summary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/Icon';
import { PagedList } from '@/components/PagedList';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useSession } from '@/contexts/SessionContext';
import { useOnline } from '@/hooks/use-online';
import { usePalette } from '@/hooks/use-palette';
import { ObstacleBanner } from '@/screens/contract/ObstacleBanner';
import { radius, space } from '@/theme';
import { ContractRow } from './ContractRow';
import { ListControls } from './ListControls';
import { NoContracts } from './NoContracts';
import type { Browsing } from './use-browsing';

interface ContractListProps {
  browsing: Browsing;
  openId: string | undefined;
  onOpen(contract: ContractSummary): void;
}

function AwaitingShortcut({ count, onPress }: { count: number; onPress(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      onPress={onPress}
      style={[styles.shortcut, { backgroundColor: usePalette().warningFill }]}
    >
      <Icon name="hand-left" size={18} tone="warning" />
      <Text variant="segment" tone="warning" style={styles.label}>
        {t('contracts.awaitingYou', { number: count > 99 ? '99+' : count })}
      </Text>
      <Icon name="chevron-forward" size={18} tone="warning" />
    </Touchable>
  );
}

export function ContractList({ browsing, openId, onOpen }: ContractListProps): ReactNode {
  const { user } = useSession();
  const online = useOnline();
  const { list, overview, tab, filters, isSearch, setFilters } = browsing;
  const showsEnd = tab === 'in_force' || !!filters.endsFrom || !!filters.endsBy;
  const awaiting = online && !isSearch ? overview?.awaitingMe.length : 0;
  const obstacle = user.role === 'party' ? obstacleTo.draft(user) : null;
  return (
    <Column grow gap="sm">
      <ListControls browsing={browsing} />
      <PagedList
        key={tab}
        list={list}
        header={
          obstacle || awaiting ? (
            <Column gap="sm">
              <ObstacleBanner obstacle={obstacle} />
              {!!awaiting && (
                <AwaitingShortcut
                  count={awaiting}
                  onPress={() => setFilters({ only: 'needs_action' })}
                />
              )}
            </Column>
          ) : null
        }
        empty={<NoContracts browsing={browsing} />}
        renderItem={(contract) => (
          <ContractRow
            contract={contract}
            isOpen={contract.id === openId}
            showsEnd={showsEnd}
            onOpen={onOpen}
          />
        )}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  shortcut: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.row,
    outlineOffset: -2,
  },
  label: { flex: 1 },
});
