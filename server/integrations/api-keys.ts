import { fingerprintOf } from '@giaplai/core/crypto/public-keys';
import { refuseUnless } from '@giaplai/core/errors/refusal';
import {
  integrationAddress,
  type ApiKey,
  type integrationEndpoints,
} from '@giaplai/core/integrations/endpoints';
import type { Organisation } from '@giaplai/core/organisations/organisation';
import { hashToken } from '../accounts/authenticate';
import { instant } from '../clock';
import { deleteDraftsOf } from '../contracts/delete-draft';
import type { Database } from '../database/connect';
import type { Call } from '../http/route';
import {
  administer,
  administeredOrganisation,
  demandRoomForSteward,
  recordAppointment,
} from '../organisations/administer';
import { endMembership } from '../organisations/end-membership';
import type { Sequel } from '../organisations/release-seats';
import { randomToken } from '../secrets';

type Endpoints = typeof integrationEndpoints;

export async function listApiKeys(call: Call<Endpoints['list']>): Promise<{ items: ApiKey[] }> {
  const organisation = await administeredOrganisation(call);
  const rows = await call.services.db
    .selectFrom('apiKeys')
    .leftJoin('users', 'users.id', 'userId')
    .select([
      'apiKeys.id',
      'name',
      'scopes',
      'hint',
      'apiKeys.createdAt',
      'publicKey',
      'signingKey',
    ])
    .where('organisationId', '=', organisation.id)
    .orderBy('apiKeys.createdAt')
    .execute();
  return {
    items: rows.map(({ publicKey, signingKey, ...key }) => ({
      ...key,
      fingerprint: publicKey && signingKey && fingerprintOf({ publicKey, signingKey }),
    })),
  };
}

export function createApiKey(call: Call<Endpoints['create']>): Promise<{ apiKey: string }> {
  const { organisationId, integrationId: id, name, scopes, act } = call.input;
  const email = integrationAddress(id);
  // The prefix lets a scanner find a key that was left in code.
  const apiKey = `giaplai_${randomToken()}`;
  return administer(call, async (trx, organisation) => {
    if (scopes.includes('read')) {
      await demandRoomForSteward(trx, organisation);
      await recordAppointment(trx, organisationId, call.user, { email, signingKey: null, act });
    }
    const earlier = await trx.selectFrom('users').select('id').where('email', '=', email).execute();
    const { numInsertedOrUpdatedRows } = await trx
      .insertInto('apiKeys')
      .values({
        id,
        organisationId,
        name,
        scopes,
        madeBy: call.user.id,
        keyHash: hashToken(apiKey),
        hint: apiKey.slice(-4),
        createdAt: instant(call.services.clock),
      })
      .onConflict((conflict) => conflict.doNothing())
      .executeTakeFirst();
    refuseUnless(numInsertedOrUpdatedRows && earlier.length === 0, 'id_taken');
    return { apiKey };
  });
}

/** Its drafts go too, since nobody else could open them. */
export async function dismissIntegration(
  call: Pick<Call, 'services' | 'user'>,
  trx: Database,
  organisation: Organisation,
  userId: string,
): Promise<Sequel> {
  await trx.deleteFrom('sessions').where('userId', '=', userId).execute();
  await deleteDraftsOf(call.services, trx, userId);
  return endMembership(call, trx, organisation, userId);
}

export async function revokeApiKey(
  call: Call<Endpoints['revoke']>,
): Promise<Record<string, never>> {
  const { organisationId, integrationId: id } = call.input;
  const sequel = await administer(call, async (trx, organisation) => {
    const key = await trx
      .deleteFrom('apiKeys')
      .where((where) => where.and({ id, organisationId }))
      .returning('userId')
      .executeTakeFirst();
    refuseUnless(key, 'not_found');
    return key.userId ? dismissIntegration(call, trx, organisation, key.userId) : undefined;
  });
  await sequel?.(call.services);
  return {};
}
