import { isOpen, nameOf, partyOf, signersOf } from '@giaplai/core/contracts/lookups';
import type { Situation } from '@giaplai/core/contracts/obstacles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { obstacleToHandOver, openHandOver } from './hand-over';
import { useDeclarations } from './use-declaration';

/** A vacant seat, or a contract that names the user's organisation and is not in its register. */
export function SeatBanners({ situation }: { situation: Situation }): ReactNode {
  const { t } = useTranslation();
  const { state, actor } = situation;
  const named = useDeclarations(situation).find(
    ({ organisation, isFirst }) =>
      isFirst && organisation.taxCode === partyOf(state, actor.id)?.taxCode,
  );
  const vacant = signersOf(state).filter(({ leftAt }) => leftAt && isOpen(state.contract));
  return (
    <>
      {vacant.map((seat) => (
        <Banner
          key={seat.id}
          tone="warning"
          icon="person-remove"
          message={t('handOver.vacant', {
            name: nameOf(state, seat),
            side: t('role.side', { side: seat.side }),
          })}
          action={
            obstacleToHandOver(situation, seat)
              ? undefined
              : { label: t('handOver.title'), onPress: () => openHandOver(seat) }
          }
        />
      ))}
      {named && (
        <Banner
          tone="primary"
          icon="business"
          message={t('organisation.namedHere', { name: named.organisation.name })}
          action={named}
        />
      )}
    </>
  );
}
