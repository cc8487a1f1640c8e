import type { Page } from '@giaplai/core/api/page';
import { refuseUnless } from '@giaplai/core/errors/refusal';
import type { CaseSummary, DeskCase } from '@giaplai/core/identity/desk';
import type { deskEndpoints } from '@giaplai/core/identity/desk-endpoints';
import { roomState } from '@giaplai/core/identity/video';
import { pageByPosition, positionBefore } from '../../database/paging';
import type { Call } from '../../http/route';
import { slotOf } from '../../video/slots';
import { listCaptures, openHolder } from '../captures';
import { historyOfNumber } from '../id-numbers';
import { asKycSession, findSession, statusOf } from '../sessions';
import { listViews } from './views';

export async function listCases({
  services: { db },
  input: { view, cursor, limit },
}: Call<typeof deskEndpoints.cases>): Promise<Page<CaseSummary>> {
  const cases = db
    .selectFrom('kycSessions as kyc')
    .innerJoin('users', 'users.id', 'kyc.userId')
    .select([
      'kyc.id',
      'position',
      'method',
      'stage',
      'kyc.createdAt',
      'kyc.fullName',
      'email',
      'checks',
    ])
    .limit(limit + 1);
  const waiting = cases
    .where('stage', '=', 'operator')
    .where('position', '>', cursor ? positionBefore(cursor) : 0)
    .orderBy('position');
  const decided = cases
    .where('decidedAt', 'is not', null)
    .where('position', '<', positionBefore(cursor))
    .orderBy('position', 'desc');
  const rows = await { waiting, decided }[view].execute();
  return pageByPosition(
    rows.map(({ stage, ...row }) => ({ ...row, status: statusOf(stage) })),
    limit,
  );
}

export async function readCase({
  services,
  user,
  input,
}: Call<typeof deskEndpoints.case>): Promise<DeskCase> {
  const { db, clock } = services;
  const session = await findSession(db, input.sessionId);
  const { id, userId, stage, fullName, checks, challenge, decidedBy, eraseAt } = session;
  refuseUnless(stage !== 'capturing' && stage !== 'withdrawn', 'not_found');
  const people = await db
    .selectFrom('users')
    .leftJoin('users as operator', (join) => join.on('operator.id', '=', decidedBy))
    .select(['users.email', 'operator.fullName as decidedByName'])
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow();
  const holder = openHolder(services, session);
  const slot = await slotOf(db, id);
  const captures = await listCaptures(db, id);
  // The portrait beside the face, then the turns as they were asked for.
  const order = ['front', 'ahead', 'back', ...(challenge?.poses.slice(1) ?? [])];
  return {
    ...(await asKycSession(db, session)),
    ...people,
    fullName,
    checks,
    holder,
    eraseAt,
    otherAccounts: holder
      ? (await historyOfNumber(services, userId, holder.idNumber)).otherAccounts
      : [],
    captures: order.flatMap((wanted) => captures.filter(({ kind }) => kind === wanted)),
    views: await listViews(db, id),
    call: slot
      ? {
          startsAt: slot.startsAt,
          room: roomState(slot, clock.now()),
          isMine: slot.operatorId === user.id,
        }
      : null,
  };
}
