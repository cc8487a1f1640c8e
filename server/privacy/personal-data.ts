import { refuseUnless } from '@giaplai/core/errors/refusal';
import {
  personalDataSchema,
  type PersonalData,
  type privacyEndpoints,
} from '@giaplai/core/privacy/endpoints';
import { sql } from 'kysely';
import type { Call } from '../http/route';
import { listCaptures, openHolder, showCapture } from '../identity/captures';
import type { Services } from '../services';

const { shape } = personalDataSchema;

/** A mailbox alone is enough to make new keys. It must not be enough to get someone's ID card. */
const isOpenToCaller = sql<boolean>`(
  exists(select from users where id = kyc_sessions.user_id and kyc_status = 'verified')
  or not exists(
    select from retired_keys
    where user_id = kyc_sessions.user_id and retired_at >= kyc_sessions.created_at
  ))`;

async function identityChecksOf(
  services: Services,
  userId: string,
): Promise<PersonalData['identityChecks']> {
  const { db } = services;
  const sessions = await db
    .selectFrom('kycSessions')
    .selectAll()
    .select(isOpenToCaller.as('isOpen'))
    .where('userId', '=', userId)
    .orderBy('position')
    .execute();
  const checks = [];
  for (const session of sessions) {
    const { id, isOpen } = session;
    checks.push({
      ...session,
      card: isOpen ? openHolder(services, session) : null,
      pictures: isOpen ? await listCaptures(db, id) : [],
      views: await db
        .selectFrom('kycCaptureViews')
        .select(['kind', 'viewedAt'])
        .where('sessionId', '=', id)
        .orderBy('viewedAt')
        .execute(),
    });
  }
  return shape.identityChecks.parse(checks);
}

export async function personalDataOf({
  services,
  user,
}: Pick<Call, 'services' | 'user'>): Promise<PersonalData> {
  const { db } = services;
  const seats = db
    .selectFrom('parties')
    .innerJoin('listRows', (join) =>
      join
        .onRef('listRows.contractId', '=', 'parties.contractId')
        .on('listRows.userId', '=', user.id),
    )
    .where('parties.userId', '=', user.id)
    .where('readableUntil', 'is', null);
  return {
    account: user,
    devices: await db
      .selectFrom('sessions')
      .select(shape.devices.element.keyof().options)
      .where('userId', '=', user.id)
      .execute(),
    identityChecks: await identityChecksOf(services, user.id),
    organisations: await db
      .selectFrom('members')
      .innerJoin('organisations', 'id', 'organisationId')
      .select(shape.organisations.element.keyof().options)
      .where('userId', '=', user.id)
      .execute(),
    seats: await seats
      .select(shape.seats.element.keyof().options.map((field) => `parties.${field}` as const))
      .orderBy('invitedAt')
      .execute(),
    signatures: await seats
      .innerJoin('signatures', (join) =>
        join
          .onRef('signatures.contractId', '=', 'parties.contractId')
          .onRef('partyId', '=', 'parties.id'),
      )
      .select(
        shape.signatures.element.keyof().options.map((field) => `signatures.${field}` as const),
      )
      .orderBy('signatures.signedAt')
      .execute(),
  };
}

/** Logged like any other view of a capture. */
export async function ownPicture({
  services,
  user,
  input,
  address,
}: Call<typeof privacyEndpoints.picture>): Promise<Uint8Array> {
  const capture = await services.db
    .selectFrom('kycCaptures')
    .innerJoin('kycSessions', 'kycSessions.id', 'sessionId')
    .selectAll('kycCaptures')
    .where('kycCaptures.id', '=', input.captureId)
    .where('userId', '=', user.id)
    .where(isOpenToCaller)
    .executeTakeFirst();
  refuseUnless(capture, 'not_found');
  return showCapture(services, capture, { operatorId: user.id, address });
}
