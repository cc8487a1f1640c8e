import { inviteeSchema, type Invitee, type InviteeInput } from '@giaplai/core/contracts/terms';
import { tidyLine } from '@giaplai/core/fields';
import { z } from 'zod';

/** A party as the form holds it. Fields that are out of view keep what was typed in them. */
export interface TypedParty extends Omit<Invitee, 'authority'> {
  forOrganisation: boolean;
  authority: {
    basis: 'legal_representative' | 'power_of_attorney';
    reference?: string;
    issuedOn?: string | null;
    expiresOn?: string | null;
  };
}

export function typedParty(party: Invitee): TypedParty {
  return {
    ...party,
    forOrganisation: !!party.organisation,
    authority: party.authority ?? { basis: 'legal_representative' },
  };
}

const filled = (text: string | null): string | null => tidyLine(text ?? '') || null;

export const typedPartySchema = z
  .custom<TypedParty>()
  .transform(({ forOrganisation, organisation, taxCode, jobTitle, authority, ...person }) => {
    const capacity = forOrganisation && {
      organisation: organisation ?? '',
      taxCode: filled(taxCode),
      jobTitle: filled(jobTitle),
      authority: person.role === 'signer' ? authority : null,
    };
    const requireCertificate = person.requireCertificate && person.role === 'signer';
    return {
      ...person,
      name: filled(person.name),
      requireCertificate,
      ...capacity,
    } as InviteeInput;
  })
  .pipe(inviteeSchema);
