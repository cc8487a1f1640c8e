import { refuseUnless } from '@giaplai/core/errors/refusal';
import type { DeskCase } from '@giaplai/core/identity/desk';
import type { deskEndpoints } from '@giaplai/core/identity/desk-endpoints';
import { instant } from '../../clock';
import type { Database } from '../../database/connect';
import type { Call } from '../../http/route';
import { openCapture } from '../captures';

/** The view is logged before the picture leaves the server. */
export async function viewCapture(call: Call<typeof deskEndpoints.capture>): Promise<Uint8Array> {
  const { services, user, input, address } = call;
  const capture = await services.db
    .selectFrom('kycCaptures')
    .innerJoin('kycSessions', 'kycSessions.id', 'sessionId')
    .selectAll('kycCaptures')
    .where('kycCaptures.id', '=', input.captureId)
    .where('stage', '<>', 'capturing')
    .executeTakeFirst();
  refuseUnless(capture, 'not_found');
  const { sessionId, kind } = capture;
  await services.db
    .insertInto('kycCaptureViews')
    .values({ sessionId, kind, operatorId: user.id, address, viewedAt: instant(services.clock) })
    .execute();
  return openCapture(services, capture);
}

export function listViews(db: Database, sessionId: string): Promise<DeskCase['views']> {
  return db
    .selectFrom('kycCaptureViews')
    .innerJoin('users', 'users.id', 'operatorId')
    .select(({ fn }) => [
      'fullName as operatorName',
      fn.countAll<number>().as('pictures'),
      fn.max('viewedAt').as('lastAt'),
    ])
    .where('sessionId', '=', sessionId)
    .groupBy('users.id')
    .orderBy('lastAt', 'desc')
    .execute();
}
