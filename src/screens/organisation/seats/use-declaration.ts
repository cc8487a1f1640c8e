import { actForOrganisation } from '@giaplai/client/organisations/stewards';
import { partyOf } from '@giaplai/core/contracts/lookups';
import { obstacleTo, type Situation } from '@giaplai/core/contracts/obstacles';
import type { Organisation } from '@giaplai/core/organisations/organisation';
import { stewardsMissingFrom } from '@giaplai/core/organisations/seats';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/contexts/ConfirmContext';
import { useToast } from '@/contexts/ToastContext';
import { useContractChange } from '@/store/contracts';
import { namesOf } from './acting-for';

export interface Declaration {
  organisation: Organisation;
  /** Otherwise the contract is the organisation's already, and only lacks some of its stewards. */
  isFirst: boolean;
  label: string;
  onPress(): void;
}

/** The organisations for which the user could now act on this contract. */
export function useDeclarations(situation: Situation): Declaration[] {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const change = useContractChange();
  const { state, actor } = situation;
  const isFirst = !partyOf(state, actor.id)?.organisationId;
  return (actor.organisations ?? []).flatMap((organisation) => {
    const joining = stewardsMissingFrom(state, organisation);
    if (obstacleTo.actForOrganisation(situation, organisation) || !(isFirst || joining.length > 0))
      return [];
    const label = t(isFirst ? 'organisation.addToRegister' : 'organisation.addStewards');
    const message = [
      isFirst && t('organisation.actForEffect'),
      joining.length > 0 && t('organisation.stewardsJoin', { names: namesOf(joining) }),
    ]
      .filter(Boolean)
      .join('\n\n');
    const onPress = async (): Promise<void> => {
      if (await confirm({ title: organisation.name, message, confirmLabel: label }))
        await change((device) => actForOrganisation(device, state.contract.id, organisation)).catch(
          toast.error,
        );
    };
    return { organisation, isFirst, label, onPress };
  });
}
