import { randomBytes } from 'node:crypto';
import { addDays, dateInVietnam } from '@giaplai/core/calendar';
import { captureKindSchema } from '@giaplai/core/identity/capture';
import { deskEndpoints } from '@giaplai/core/identity/desk-endpoints';
import { identityEndpoints } from '@giaplai/core/identity/endpoints';
import sharp from 'sharp';
import { submitPictures, type Pictures } from '../../../dev/identity/specimen';
import type { SignedInDevice } from '../../../dev/people';
import type { TestServer } from '../../support/server';

export function plainPicture(width = 320, height = 240) {
  return sharp({ create: { width, height, channels: 3, background: 'grey' } })
    .jpeg()
    .toBuffer();
}

/** Enough for the stand-in checker. No two are the same. */
export async function anyPictures(): Promise<Pictures> {
  const plain = await plainPicture();
  const each = captureKindSchema.options.map((kind) => [
    kind,
    Buffer.concat([plain, randomBytes(16)]),
  ]);
  return Object.fromEntries(each);
}

export const standingOf = ({ api }: SignedInDevice) => api.call(identityEndpoints.standing, {});

export async function apply(server: TestServer, person: SignedInDevice, pictures?: Pictures) {
  const sessionId = await submitPictures(person.api, pictures ?? (await anyPictures()));
  await server.runDueJobs();
  return { sessionId, ...(await standingOf(person)) };
}

export async function offerTomorrow(
  server: TestServer,
  operator: SignedInDevice,
  from = '9:00',
  to = '10:00',
) {
  const date = addDays(dateInVietnam(server.clock.now()), 1);
  await operator.api.call(deskEndpoints.publishSlots, { date, from, to });
  return (await operator.api.call(deskEndpoints.slots, {})).slots;
}
