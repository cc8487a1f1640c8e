import type { Capacity } from '@giaplai/core/contracts/terms';
import {
  stewardsOf,
  type Member,
  type Organisation,
} from '@giaplai/core/organisations/organisation';

/** A draft is sent for the organisation of the user's own whose tax code their entry carries. */
export function organisationNamedIn(
  parties: Pick<Capacity, 'email' | 'taxCode'>[],
  email: string,
  organisations: Organisation[],
): Organisation | undefined {
  const own = parties.find((party) => party.email === email);
  return organisations.find(({ taxCode }) => taxCode === own?.taxCode);
}

export function stewardsJoining(
  organisation: Organisation | undefined,
  parties: Pick<Capacity, 'email'>[],
): Member[] {
  if (!organisation) return [];
  return stewardsOf(organisation).filter((steward) =>
    parties.every(({ email }) => email !== steward.email),
  );
}

export const namesOf = (members: Member[]): string =>
  members.map(({ fullName }) => fullName).join(', ');
