import { refuseUnless } from '@giaplai/core/errors/refusal';
import type { DeskCase } from '@giaplai/core/identity/desk';
import type { deskEndpoints } from '@giaplai/core/identity/desk-endpoints';
import type { Database } from '../../database/connect';
import type { Call } from '../../http/route';
import { showCapture } from '../captures';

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
  return showCapture(services, capture, { operatorId: user.id, address });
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
