import { commandEndpoints } from '@giaplai/core/contracts/endpoints';
import { nameOf } from '@giaplai/core/contracts/lookups';
import { obstacleTo, type Situation } from '@giaplai/core/contracts/obstacles';
import type { Party } from '@giaplai/core/contracts/records/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ListRow';
import { useOnline } from '@/hooks/use-online';
import { useContractChange } from '@/store/contracts';
import { useConfirmedStep } from '../use-organisation-change';
import { obstacleToHandOver, openHandOver } from './hand-over';
import { useDeclarations } from './use-declaration';

/** The rows of a party's card that concern staff changes and organisations. */
export function useSeatRows(situation: Situation, seat: Party): ReactNode[] {
  const { t } = useTranslation();
  const disabled = !useOnline();
  const change = useContractChange();
  const confirmed = useConfirmedStep();
  const declarations = useDeclarations(situation);
  const { state, actor } = situation;
  const { contractId, id: partyId, userId } = seat;
  const isOwn = userId === actor.id;
  const makeOwner = confirmed({
    label: t('organisation.makeOwner'),
    effect: t('organisation.makeOwnerEffect', { name: nameOf(state, seat) }),
    task: () =>
      change(({ api }) => api.call(commandEndpoints.moveOwnership, { contractId, partyId })),
  });
  return [
    isOwn &&
      declarations.map(({ organisation, label, onPress }) => (
        <ListRow
          key={organisation.id}
          icon="business-outline"
          label={label}
          detail={organisation.name}
          disabled={disabled}
          onPress={onPress}
        />
      )),
    !obstacleToHandOver(situation, seat) && (
      <ListRow
        key="hand-over"
        icon="swap-horizontal-outline"
        label={t(isOwn ? 'handOver.own' : 'handOver.title')}
        disabled={disabled}
        onPress={() => openHandOver(seat)}
      />
    ),
    userId !== state.contract.ownerId && !obstacleTo.moveOwnership(situation, seat) && (
      <ListRow key="owner" icon="ribbon-outline" {...makeOwner} disabled={disabled} />
    ),
  ];
}
