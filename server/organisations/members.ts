import { refuseUnless } from '@giaplai/core/errors/refusal';
import { organisationIdFor } from '@giaplai/core/organisations/appointments';
import type { organisationEndpoints } from '@giaplai/core/organisations/endpoints';
import { memberOf, type Member, type Organisation } from '@giaplai/core/organisations/organisation';
import { instant } from '../clock';
import type { Database } from '../database/connect';
import { takeTurn } from '../database/take-turn';
import { publish } from '../feed/publish';
import type { Call } from '../http/route';
import type { Services } from '../services';
import { administer, demandRoomForSteward, ownOrganisation, recordAppointment } from './administer';
import { organisationsOf } from './membership';

type Endpoints = typeof organisationEndpoints;

/** Their devices then fetch the organisation again, and add any new steward to its contracts. */
export async function wakeMembers(trx: Database, organisationId: string): Promise<void> {
  const members = await trx
    .selectFrom('members')
    .select('userId')
    .where((where) => where.and({ organisationId, leftAt: null }))
    .orderBy('userId')
    .execute();
  await publish(
    trx,
    members.map(({ userId }) => ({ userId, topic: 'account' })),
  );
}

export async function addMember(
  { clock }: Services,
  trx: Database,
  { id: organisationId, taxCode }: Pick<Organisation, 'id' | 'taxCode'>,
  member: Pick<Member, 'userId' | 'role' | 'isSteward'>,
): Promise<void> {
  // A draft names its organisation by tax code, which must leave no doubt.
  await takeTurn(trx, `memberships ${member.userId}`);
  const joined = await organisationsOf(trx, member.userId);
  refuseUnless(
    joined.every((other) => other.taxCode !== taxCode),
    'tax_code_joined',
  );
  const row = { ...member, organisationId, joinedAt: instant(clock), leftAt: null };
  await trx
    .insertInto('members')
    .values(row)
    .onConflict((conflict) => conflict.columns(['organisationId', 'userId']).doUpdateSet(row))
    .execute();
  await wakeMembers(trx, organisationId);
}

export async function setRole(
  trx: Database,
  { organisationId, userId }: { organisationId: string; userId: string },
  role: 'administrator' | 'member',
): Promise<void> {
  await trx
    .updateTable('members')
    .set({ role, isSteward: role === 'administrator' })
    .where((where) => where.and({ organisationId, userId }))
    .execute();
  await wakeMembers(trx, organisationId);
}

export function createOrganisation({
  services,
  user,
  input,
}: Call<Endpoints['create']>): Promise<Organisation> {
  const { act, ...fields } = input;
  const { email, signingKey } = user;
  const id = organisationIdFor(signingKey, fields.nonce);
  return services.db.transaction().execute(async (trx) => {
    refuseUnless(user.kycStatus === 'verified', 'identity_required');
    const created = await trx
      .insertInto('organisations')
      .values({ ...fields, id, founderKey: signingKey })
      .onConflict((conflict) => conflict.doNothing())
      .returningAll()
      .executeTakeFirst();
    refuseUnless(created, 'id_taken');
    await recordAppointment(trx, id, user, { email, signingKey, act });
    await addMember(services, trx, created, {
      userId: user.id,
      role: 'administrator',
      isSteward: true,
    });
    return ownOrganisation({ services, user, input: { organisationId: id } }, trx);
  });
}

export function appointAdministrator(call: Call<Endpoints['appoint']>): Promise<void> {
  const { user, input } = call;
  return administer(call, async (trx, organisation) => {
    const member = memberOf(organisation, input.userId);
    if (member?.role === 'administrator') return;
    refuseUnless(member?.role === 'member', 'not_found');
    refuseUnless(member.kycStatus === 'verified', 'member_unverified');
    await demandRoomForSteward(trx, organisation);
    const { email, signingKey } = member;
    await recordAppointment(trx, organisation.id, user, { email, signingKey, act: input.act });
    await setRole(trx, input, 'administrator');
  });
}
