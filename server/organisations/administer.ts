import type { User } from '@giaplai/core/accounts/user';
import { refuseUnless } from '@giaplai/core/errors/refusal';
import { appointmentClaim } from '@giaplai/core/organisations/appointments';
import {
  administratorsOf,
  isAdministrator,
  mostStewards,
  type Appointment,
  type Organisation,
} from '@giaplai/core/organisations/organisation';
import { requireKeyProof } from '../accounts/key-proof';
import type { Database } from '../database/connect';
import { takeTurn } from '../database/take-turn';
import type { Call } from '../http/route';
import { organisationsOf } from './membership';

export type OrganisationCall = Pick<Call, 'services' | 'user'> & {
  input: { organisationId: string };
};

export async function ownOrganisation(
  { services, user, input }: OrganisationCall,
  db: Database = services.db,
): Promise<Organisation> {
  const organisation = (await organisationsOf(db, user.id)).find(
    ({ id }) => id === input.organisationId,
  );
  refuseUnless(organisation, 'not_found');
  return organisation;
}

/** New keys undo a verification, so whoever takes over a mailbox cannot administer by it. */
export function demandAdministrator(organisation: Organisation, user: User): void {
  refuseUnless(isAdministrator(organisation, user.id), 'administrators_only');
  refuseUnless(user.kycStatus === 'verified', 'identity_required');
}

export async function administeredOrganisation(
  call: OrganisationCall,
  db?: Database,
): Promise<Organisation> {
  const organisation = await ownOrganisation(call, db);
  demandAdministrator(organisation, call.user);
  return organisation;
}

/** One change to an organisation at a time, and none while a contract is being made its own. */
export function administer<Result>(
  call: OrganisationCall,
  change: (trx: Database, organisation: Organisation) => Promise<Result>,
): Promise<Result> {
  return call.services.db.transaction().execute(async (trx) => {
    await takeTurn(trx, call.input.organisationId);
    return change(trx, await administeredOrganisation(call, trx));
  });
}

export async function demandRoomForSteward(
  trx: Database,
  organisation: Organisation,
): Promise<void> {
  const keys = await trx
    .selectFrom('apiKeys')
    .select('scopes')
    .where('organisationId', '=', organisation.id)
    .execute();
  const readers = keys.filter(({ scopes }) => scopes.includes('read'));
  refuseUnless(
    administratorsOf(organisation).length + readers.length < mostStewards,
    'too_many_stewards',
  );
}

export async function recordAppointment(
  trx: Database,
  organisationId: string,
  by: User,
  appointment: Appointment,
): Promise<void> {
  requireKeyProof(by, appointmentClaim(organisationId, appointment), appointment.act);
  await trx
    .insertInto('appointments')
    .values({ ...appointment, organisationId })
    .execute();
}
