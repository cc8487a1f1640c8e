import type { Appointment, Member, Organisation } from '@giaplai/core/organisations/organisation';

export interface OrganisationTables {
  organisations: Omit<Organisation, 'members' | 'appointments'>;
  /** A leaver's row stays, and shuts them out of the seats that are yet to be vacated. */
  members: Pick<Member, 'userId' | 'role' | 'isSteward'> & {
    organisationId: string;
    joinedAt: string;
    leftAt: string | null;
  };
  /** Those of former administrators stay, since later ones rest on them. */
  appointments: Appointment & { organisationId: string };
  memberInvitations: {
    id: string;
    organisationId: string;
    email: string;
    invitedBy: string;
    expiresAt: string;
  };
}
