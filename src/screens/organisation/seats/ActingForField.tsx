import type { Invitee } from '@giaplai/core/contracts/terms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Select } from '@/components/Select';
import { useSession } from '@/contexts/SessionContext';
import type { Desk } from '@/screens/compose/use-desk';
import { useOwnOrganisations } from '@/store/organisations';
import { namesOf, organisationNamedIn, stewardsJoining } from './acting-for';

const nobody = 'nobody';

export function ActingForField({ desk }: { desk: Desk }): ReactNode {
  const { t } = useTranslation();
  const { email } = useSession().user;
  const organisations = useOwnOrganisations() ?? [];
  if (organisations.length === 0) return null;
  const { parties } = desk.work;
  const chosen = organisationNamedIn(parties, email, organisations);
  const joining = stewardsJoining(chosen, parties);

  function choose(id: string): void {
    const organisation = organisations.find((own) => own.id === id);
    const recast = (own: Invitee): Invitee =>
      organisation
        ? { ...own, organisation: organisation.name, taxCode: organisation.taxCode }
        : { ...own, organisation: null, taxCode: null, jobTitle: null, authority: null };
    if (organisation !== chosen)
      desk.change({
        parties: desk
          .current()
          .parties.map((party) => (party.email === email ? recast(party) : party)),
      });
  }

  return (
    <Select
      label={t('organisation.actingFor')}
      hint={
        joining.length > 0 ? t('organisation.stewardsJoin', { names: namesOf(joining) }) : undefined
      }
      options={[
        ...organisations.map(({ id, name, taxCode }) => ({
          value: id,
          label: name,
          detail: t('organisation.taxCode', { taxCode }),
        })),
        { value: nobody, label: t('organisation.nobody') },
      ]}
      value={chosen?.id ?? nobody}
      onChange={choose}
    />
  );
}
