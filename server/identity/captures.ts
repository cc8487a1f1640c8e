import { randomUUID } from 'node:crypto';
import type { CaptureKind } from '@giaplai/core/identity/capture';
import type { CardHolder } from '@giaplai/core/identity/findings';
import { instant } from '../clock';
import type { Database } from '../database/connect';
import { decryptAtRest, encryptAtRest } from '../secrets';
import type { Services } from '../services';
import type { IdentityTables, SessionRow } from './tables';

type Capture = IdentityTables['kycCaptures'];
export type CaptureRef = Pick<Capture, 'id' | 'kind'>;

/** Each has a key of its own, so a picture moved to another person's row does not open. */
const purposeOf = (sessionId: string, part: CaptureKind | 'holder'): string =>
  `kyc ${sessionId} ${part}`;

/** Replaces an earlier picture of the same kind. */
export async function storeCapture(
  { secret }: Services,
  trx: Database,
  { sessionId, kind }: Pick<Capture, 'sessionId' | 'kind'>,
  bytes: Uint8Array,
): Promise<void> {
  const fresh = {
    id: randomUUID(),
    picture: encryptAtRest(secret, purposeOf(sessionId, kind), bytes),
  };
  await trx
    .insertInto('kycCaptures')
    .values({ ...fresh, sessionId, kind })
    .onConflict((conflict) =>
      conflict.columns(['sessionId', 'kind']).doUpdateSet(({ ref }) => ({
        id: ref('excluded.id'),
        picture: ref('excluded.picture'),
      })),
    )
    .execute();
}

export function openCapture({ secret }: Services, { sessionId, kind, picture }: Capture): Buffer {
  return decryptAtRest(secret, purposeOf(sessionId, kind), picture);
}

/** The view is logged before the picture leaves the server. */
export async function showCapture(
  services: Services,
  capture: Capture,
  viewer: { operatorId: string; address: string },
): Promise<Buffer> {
  const { sessionId, kind } = capture;
  await services.db
    .insertInto('kycCaptureViews')
    .values({ sessionId, kind, ...viewer, viewedAt: instant(services.clock) })
    .execute();
  return openCapture(services, capture);
}

export function listCaptures(db: Database, sessionId: string): Promise<CaptureRef[]> {
  return db
    .selectFrom('kycCaptures')
    .select(['id', 'kind'])
    .where('sessionId', '=', sessionId)
    .execute();
}

export async function hasCaptures(
  db: Database,
  sessionId: string,
  kinds: CaptureKind[],
): Promise<boolean> {
  const taken = (await listCaptures(db, sessionId)).map(({ kind }) => kind);
  return kinds.every((kind) => taken.includes(kind));
}

export function encryptHolder({ secret }: Services, sessionId: string, holder: CardHolder): Buffer {
  return encryptAtRest(secret, purposeOf(sessionId, 'holder'), Buffer.from(JSON.stringify(holder)));
}

export function openHolder({ secret }: Services, { id, holder }: SessionRow): CardHolder | null {
  return holder && JSON.parse(decryptAtRest(secret, purposeOf(id, 'holder'), holder).toString());
}

export async function eraseCaptures(trx: Database, sessionId: string): Promise<void> {
  await trx.deleteFrom('kycCaptures').where('sessionId', '=', sessionId).execute();
  await trx
    .updateTable('kycSessions')
    .set({ holder: null, eraseAt: null })
    .where('id', '=', sessionId)
    .execute();
}
