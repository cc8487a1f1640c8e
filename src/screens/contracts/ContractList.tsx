import { obstacleTo } from '@giaplai/core/contracts/obstacles';
import { tabSchema, type ContractSummary, type Tab } from '@giaplai/core/contracts/summary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/Icon';
import { PagedList } from '@/components/PagedList';
import { Pane } from '@/components/Pane';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useSession } from '@/contexts/SessionContext';
import { useOnline } from '@/hooks/use-online';
import { usePalette } from '@/hooks/use-palette';
import { ObstacleBanner } from '@/screens/contract/ObstacleBanner';
import { useContractTab } from '@/store/contracts-list';
import type { Paged } from '@/store/paging';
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

interface RowsProps extends ContractListProps {
  list: Paged<ContractSummary>;
  showsEnd: boolean;
  /** How many contracts await the user, where the list offers a way to them. */
  awaiting?: number;
}

function Rows({ browsing, openId, onOpen, list, showsEnd, awaiting }: RowsProps): ReactNode {
  const { user } = useSession();
  const obstacle = user.role === 'party' ? obstacleTo.draft(user) : null;
  return (
    <PagedList
      list={list}
      header={
        obstacle || awaiting ? (
          <Column gap="sm">
            <ObstacleBanner obstacle={obstacle} />
            {!!awaiting && (
              <AwaitingShortcut
                count={awaiting}
                onPress={() => browsing.setFilters({ only: 'needs_action' })}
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
  );
}

function TabRows({
  tab,
  isInView,
  ...props
}: ContractListProps & { tab: Tab | undefined; isInView: boolean }): ReactNode {
  const online = useOnline();
  const list = useContractTab(tab, isInView);
  const { overview, isOpening, refetchOverview } = props.browsing;
  return (
    <Rows
      {...props}
      list={{
        ...list,
        items: isOpening ? undefined : list.items,
        refetch: () => Promise.all([refetchOverview(), list.refetch()]),
      }}
      showsEnd={tab === 'in_force'}
      awaiting={online ? overview?.awaitingMe.length : 0}
    />
  );
}

export function ContractList(props: ContractListProps): ReactNode {
  const { found, tab: chosen, filters, isSearch } = props.browsing;
  return (
    <Column grow gap="sm">
      <ListControls browsing={props.browsing} />
      <Column grow>
        {[undefined, ...tabSchema.options].map((tab) => {
          const isInView = !isSearch && tab === chosen;
          return (
            <Pane key={tab ?? 'all'} hidden={!isInView}>
              <TabRows {...props} tab={tab} isInView={isInView} />
            </Pane>
          );
        })}
        {isSearch && (
          <Rows {...props} list={found} showsEnd={!!filters.endsFrom || !!filters.endsBy} />
        )}
      </Column>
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
