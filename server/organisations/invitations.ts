import { randomUUID } from 'node:crypto';
import { refuseUnless } from '@giaplai/core/errors/refusal';
import type { organisationEndpoints } from '@giaplai/core/organisations/endpoints';
import {
  memberInvitationDays,
  type MemberInvitation,
} from '@giaplai/core/organisations/organisation';
import { DAY, instant } from '../clock';
import { takeTurn } from '../database/take-turn';
import { publish } from '../feed/publish';
import { spendAttempt, type RateLimit } from '../http/rate-limit';
import type { Call } from '../http/route';
import { queueLetter } from '../mail/send';
import type { Services } from '../services';
import { administer } from './administer';
import { invitationLetter } from './letters';
import { addMember } from './members';

type Endpoints = typeof organisationEndpoints;

/** Each mails an address that may be a stranger's. */
const invitationLimit: RateLimit = { name: 'member-invitations', attempts: 200, windowMs: DAY };

export function openInvitations(
  { db, clock }: Services,
  by: 'email' | 'organisationId',
  value: string,
): Promise<MemberInvitation[]> {
  return db
    .selectFrom('memberInvitations as invitation')
    .innerJoin('organisations', 'organisations.id', 'organisationId')
    .innerJoin('users', 'users.id', 'invitedBy')
    .select([
      'invitation.id',
      'invitation.email',
      'expiresAt',
      'name',
      'taxCode',
      'taxCodeConfirmedAt',
    ])
    .select(['fullName as inviterName', 'users.email as inviterEmail'])
    .where(`invitation.${by}`, '=', value)
    .where('expiresAt', '>', instant(clock))
    .orderBy('expiresAt')
    .execute();
}

export async function inviteMember(call: Call<Endpoints['invite']>): Promise<void> {
  const { services, user, input } = call;
  const { organisationId, email } = input;
  await spendAttempt(services, invitationLimit, user.id);
  await administer(call, async (trx, organisation) => {
    refuseUnless(
      organisation.members.every((member) => member.email !== email),
      'already_member',
    );
    const fresh = {
      invitedBy: user.id,
      expiresAt: instant(services.clock, memberInvitationDays * DAY),
    };
    await trx
      .insertInto('memberInvitations')
      .values({ ...fresh, id: randomUUID(), organisationId, email })
      .onConflict((conflict) => conflict.columns(['email', 'organisationId']).doUpdateSet(fresh))
      .execute();
    const invitee = await trx
      .selectFrom('users')
      .select(['id', 'language'])
      .where('email', '=', email)
      .executeTakeFirst();
    if (invitee) await publish(trx, [{ userId: invitee.id, topic: 'account' }]);
    const { language } = invitee ?? user;
    await queueLetter(
      trx,
      invitationLetter({ email, language }, organisation, user, services.publicUrl),
    );
  });
}

export function withdrawInvitation(call: Call<Endpoints['withdrawInvitation']>): Promise<unknown> {
  const { organisationId, invitationId: id } = call.input;
  return administer(call, (trx) =>
    trx
      .deleteFrom('memberInvitations')
      .where((where) => where.and({ id, organisationId }))
      .execute(),
  );
}

export function answerInvitation({
  services,
  user,
  input,
}: Call<Endpoints['answerInvitation']>): Promise<void> {
  return services.db.transaction().execute(async (trx) => {
    const organisation = await trx
      .selectFrom('organisations')
      .innerJoin('memberInvitations', 'organisationId', 'organisations.id')
      .select(['organisations.id', 'taxCode'])
      .where('memberInvitations.id', '=', input.invitationId)
      .where('email', '=', user.email)
      .where('expiresAt', '>', instant(services.clock))
      .executeTakeFirst();
    refuseUnless(organisation, 'not_found');
    await takeTurn(trx, organisation.id);
    const { numDeletedRows } = await trx
      .deleteFrom('memberInvitations')
      .where('id', '=', input.invitationId)
      .executeTakeFirst();
    refuseUnless(numDeletedRows > 0, 'not_found');
    if (input.accept)
      await addMember(services, trx, organisation, {
        userId: user.id,
        role: 'member',
        isSteward: false,
      });
  });
}
