import { Refusal, refuseUnless } from '@giaplai/core/errors/refusal';
import {
  administratorsOf,
  isLastAdministrator,
  memberOf,
  type Organisation,
} from '@giaplai/core/organisations/organisation';
import { sql } from 'kysely';
import type { Database } from '../database/connect';
import type { Call } from '../http/route';
import { dismissIntegration } from '../integrations/api-keys';
import { queueLetter } from '../mail/send';
import { stoppedLetter, type Stopped } from './letters';
import type { Sequel } from './release-seats';

/** Only a party's device can admit a reader, so each contract must keep an administrator on it. */
async function demandSuccessor(
  trx: Database,
  organisation: Organisation,
  userId: string,
): Promise<void> {
  refuseUnless(!isLastAdministrator(organisation, userId), 'last_administrator');
  const administratorIds = administratorsOf(organisation).map((member) => member.userId);
  const stranded = await trx
    .selectFrom('parties')
    .select('contractId')
    .where((where) =>
      where.and({ organisationId: organisation.id, isSteward: true, removedAt: null }),
    )
    .where('userId', 'in', administratorIds)
    .groupBy('contractId')
    .having(sql<boolean>`every(user_id = ${userId})`)
    .execute();
  if (stranded.length > 0) throw new Refusal('administrator_needed', { count: stranded.length });
}

/** They know each secret, and chose each address, which may be one of their own. */
async function stopWhatWasMadeBy(
  trx: Database,
  organisationId: string,
  userId: string,
): Promise<Stopped> {
  const mayBeTheirs = sql<boolean>`organisation_id = ${organisationId} and (made_by = ${userId} or made_by is null)`;
  return {
    keys: await trx
      .deleteFrom('apiKeys')
      .where(mayBeTheirs)
      .returning(['name', 'userId'])
      .execute(),
    webhooks: await trx.deleteFrom('webhooks').where(mayBeTheirs).returning('url').execute(),
    invitations: await trx
      .deleteFrom('memberInvitations')
      .where((where) => where.and({ organisationId, invitedBy: userId }))
      .returning('email')
      .execute(),
  };
}

/** For every way in which someone stops being an administrator. Tells those who remain. */
export async function standDown(
  call: Pick<Call, 'services' | 'user'>,
  trx: Database,
  organisation: Organisation,
  userId: string,
): Promise<Sequel[]> {
  await demandSuccessor(trx, organisation, userId);
  const stopped = await stopWhatWasMadeBy(trx, organisation.id, userId);
  if (Object.values(stopped).flat().length === 0) return [];

  const members = organisation.members.filter((member) => member.userId !== userId);
  const remaining = { ...organisation, members };
  const sequels: Sequel[] = [];
  for (const key of stopped.keys)
    if (key.userId) sequels.push(await dismissIntegration(call, trx, remaining, key.userId));

  const administratorIds = administratorsOf(remaining).map((member) => member.userId);
  const administrators = await trx
    .selectFrom('users')
    .select(['email', 'language'])
    .where('id', 'in', administratorIds)
    .execute();
  const formerName = memberOf(organisation, userId)?.fullName ?? '';
  for (const to of administrators)
    await queueLetter(
      trx,
      stoppedLetter(to, organisation, formerName, stopped, call.services.publicUrl),
    );
  return sequels;
}
