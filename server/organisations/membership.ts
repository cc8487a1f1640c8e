import type { Person } from '@giaplai/core/accounts/user';
import { partyOf } from '@giaplai/core/contracts/lookups';
import type { Actor } from '@giaplai/core/contracts/obstacles';
import type { ContractState } from '@giaplai/core/contracts/state';
import { refuseUnless } from '@giaplai/core/errors/refusal';
import type { Organisation } from '@giaplai/core/organisations/organisation';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import type { Database } from '../database/connect';

export function organisationsOf(db: Database, userId: string): Promise<Organisation[]> {
  return db
    .selectFrom('organisations')
    .innerJoin('members as own', 'own.organisationId', 'organisations.id')
    .selectAll('organisations')
    .select(({ selectFrom }) => [
      selectFrom('members')
        .innerJoin('users', 'users.id', 'members.userId')
        .select(({ fn, ref }) => {
          const member = jsonBuildObject({
            userId: ref('members.userId'),
            role: ref('members.role'),
            isSteward: ref('members.isSteward'),
            email: ref('email'),
            fullName: ref('fullName'),
            kycStatus: ref('kycStatus'),
            signingKey: ref('signingKey'),
          });
          return fn.jsonAgg(member).orderBy('members.joinedAt').as('list');
        })
        .whereRef('members.organisationId', '=', 'organisations.id')
        .where('members.leftAt', 'is', null)
        .$asScalar()
        .as('members'),
      selectFrom('appointments')
        .select(({ fn, ref }) =>
          fn
            .jsonAgg(
              jsonBuildObject({
                email: ref('email'),
                signingKey: ref('signingKey'),
                act: ref('act'),
              }),
            )
            .as('list'),
        )
        .whereRef('appointments.organisationId', '=', 'organisations.id')
        .$asScalar()
        .as('appointments'),
    ])
    .where('own.userId', '=', userId)
    .where('own.leftAt', 'is', null)
    .orderBy('own.joinedAt')
    .execute();
}

/** Thousands of seats take a while to vacate. Their holder is refused from the first moment. */
export async function refuseLeaver(
  db: Database,
  state: ContractState,
  userId: string,
): Promise<void> {
  const seat = partyOf(state, userId);
  if (!seat?.organisationId) return;
  const departure = await db
    .selectFrom('members')
    .select('leftAt')
    .where('organisationId', '=', seat.organisationId)
    .where('userId', '=', userId)
    .where('leftAt', '>=', seat.invitedAt)
    .executeTakeFirst();
  refuseUnless(!departure, 'not_found');
}

/** A user as the rules need them. It costs no query where no organisation is concerned. */
export async function actorOn(
  db: Database,
  state: ContractState | null,
  user: Person,
  namedId?: string,
): Promise<Actor> {
  if (!state || !(namedId ?? partyOf(state, user.id)?.organisationId)) return user;
  await refuseLeaver(db, state, user.id);
  return { ...user, organisations: await organisationsOf(db, user.id) };
}
