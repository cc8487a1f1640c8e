import { randomBytes } from 'node:crypto';
import { consentToEkyc } from '@giaplai/client/identity/ekyc';
import { identityEndpoints } from '@giaplai/core/identity/endpoints';
import { DAY, MINUTE, SECOND } from '@giaplai/server/clock';
import { isVerifiedNumber } from '@giaplai/server/identity/id-numbers';
import sharp from 'sharp';
import { afterEach, expect, test, vi } from 'vitest';
import { madeUpIdNumber } from '../../../dev/identity/made-up-holder';
import { submitPictures } from '../../../dev/identity/specimen';
import { devIdentity, standInChecker } from '../../../dev/identity/stand-in-checker';
import { serverForTests } from '../../support/api-server';
import { outcomeOf } from '../../support/sign-in';
import { anyPictures, apply, plainPicture, standingOf } from './applicants';

const checker = standInChecker(0);
const server = await serverForTests({ services: { identity: devIdentity({ checker }) } });
const newcomer = () => server.signUp({ verified: false });
const capturesOf = (sessionId: string) =>
  server.db.selectFrom('kycCaptures').selectAll().where('sessionId', '=', sessionId).execute();
afterEach(() => vi.restoreAllMocks());

test('pictures lead to a verified user, with the consent on record', async () => {
  const an = await newcomer();
  const { sessionId, session, ...standing } = await apply(server, an);
  expect(standing).toMatchObject({ kycStatus: 'verified', kycMethod: 'ekyc' });
  const ref = expect.any(String);
  expect(session).toMatchObject({
    status: 'verified',
    docFrontRef: ref,
    docBackRef: ref,
    selfieRef: ref,
  });
  const row = await server.db
    .selectFrom('kycSessions')
    .selectAll()
    .where('id', '=', sessionId)
    .executeTakeFirst();
  expect(row).toMatchObject({ userId: an.user.id, consentVersion: 1, consentLanguage: 'vi' });

  const spaced = madeUpIdNumber(an.user.email).replace(/\d{3}/g, '$& ');
  expect(await isVerifiedNumber(server.services, an.user.id, spaced)).toBe(true);
  expect(await isVerifiedNumber(server.services, an.user.id, '001090000000')).toBe(false);
  expect(await outcomeOf(consentToEkyc(an.api, 'vi'))).toBe('kyc_already_verified');
});

test('nothing starts without consent to the present wording', async () => {
  const { api } = await newcomer();
  const begin = (input: object) => outcomeOf(api.call(identityEndpoints.begin, input as never));
  expect(await begin({})).toBe('kyc_consent_required');
  expect(await begin({ consent: { version: 0, language: 'vi' } })).toBe('kyc_consent_outdated');
});

test('pictures and the number are unreadable at rest, and pictures go on schedule', async () => {
  const [an, pictures] = await Promise.all([newcomer(), anyPictures()]);
  const { sessionId } = await apply(server, an, pictures);
  const { rows } = await server.services.pool.query(
    'select s::text from kyc_sessions s union all select c::text from kyc_captures c union all select n::text from verified_numbers n',
  );
  const stored = JSON.stringify([rows, server.logs]);
  const number = madeUpIdNumber(an.user.email);
  for (const secret of [
    number,
    Buffer.from(number).toString('hex'),
    pictures.front.toString('hex').slice(-32),
  ]) {
    expect(stored).not.toContain(secret);
  }

  const unsent = await consentToEkyc((await newcomer()).api, 'en');
  await unsent.sendCard('front', pictures.front);
  await server.advance(13 * DAY);
  expect(await capturesOf(unsent.sessionId)).toEqual([]);
  expect(await capturesOf(sessionId)).toHaveLength(6);
  await server.advance(DAY + MINUTE);
  expect(await capturesOf(sessionId)).toEqual([]);
  expect(await standingOf(an)).toMatchObject({
    kycStatus: 'verified',
    session: { docFrontRef: null },
  });
});

test('a challenge cannot be answered late, twice, in part or with old pictures', async () => {
  const [an, old, fresh] = await Promise.all([newcomer(), anyPictures(), anyPictures()]);
  const attempt = await consentToEkyc(an.api, 'en');
  await attempt.sendCard('front', old.front);
  await attempt.sendCard('back', old.back);
  const first = await attempt.drawChallenge();
  await attempt.sendPose(first, 'ahead', old.ahead);
  expect(await outcomeOf(attempt.sendPose(first, 'ahead', old.ahead))).toBe('done');
  expect(await outcomeOf(attempt.sendPose(first, first.poses[1]!, old.ahead))).toBe(
    'picture_reused',
  );
  await server.advance(91 * SECOND);
  expect(await outcomeOf(attempt.sendPose(first, first.poses[1]!, old.left))).toBe(
    'challenge_expired',
  );

  const replaced = await attempt.drawChallenge();
  await attempt.sendPose(replaced, 'ahead', old.up);
  const last = await attempt.drawChallenge();
  expect(last.poses).not.toEqual(replaced.poses);
  expect(await outcomeOf(attempt.sendPose(replaced, 'ahead', old.down))).toBe('challenge_expired');
  expect(await outcomeOf(attempt.sendPose(last, 'ahead', old.ahead))).toBe('picture_reused');
  const answer = async (poses: typeof last.poses) => {
    for (const pose of poses) await attempt.sendPose(last, pose, fresh[pose]);
  };
  expect(await outcomeOf(answer(last.poses.slice(1)))).toBe('kyc_pictures_missing');
  expect(await outcomeOf(answer(last.poses))).toBe('done');
  expect(await outcomeOf(answer(last.poses))).toBe('kyc_session_closed');
});

test('a huge or malformed picture is refused with its reason', async () => {
  const attempt = await consentToEkyc((await newcomer()).api, 'en');
  const send = (picture: Uint8Array) => outcomeOf(attempt.sendCard('front', picture));
  const plain = await plainPicture(2000, 2000);
  const bomb = Buffer.from(plain);
  const sizeAt = bomb.indexOf(Buffer.from([0xff, 0xc0])) + 5;
  bomb.fill(0xf0, sizeAt, sizeAt + 4);

  expect(await send(plain)).toBe('done');
  expect(await send(bomb)).toBe('picture_too_large');
  expect(await send(await plainPicture(2001, 300))).toBe('picture_too_large');
  expect(await send(Buffer.concat([plain, Buffer.alloc(600_000)]))).toBe('request_too_large');
  expect(await send(await plainPicture(64, 64))).toBe('picture_too_small');
  const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400"/>');
  const cutOff = plain.subarray(0, plain.length / 2);
  for (const malformed of [
    Buffer.alloc(0),
    randomBytes(999),
    svg,
    cutOff,
    await sharp(plain).png().toBuffer(),
  ]) {
    expect(await send(malformed)).toBe('picture_unreadable');
  }
});

test('nobody else can touch a session', async () => {
  const { sessionId } = await consentToEkyc((await newcomer()).api, 'en');
  const { api } = await newcomer();
  const { uploadCard, challenge, submit, withdraw } = identityEndpoints;
  const tries = [
    api.call(uploadCard, { sessionId, side: 'front' }, { bytes: await plainPicture() }),
    ...[challenge, submit, withdraw].map((endpoint) => api.call(endpoint, { sessionId })),
  ];
  expect(new Set(await Promise.all(tries.map(outcomeOf)))).toEqual(new Set(['not_found']));
});

test('a checker that breaks leaves a reason and a retry', async () => {
  const an = await newcomer();
  vi.spyOn(checker, 'check').mockRejectedValueOnce(new Error('out of memory'));
  expect(await apply(server, an)).toMatchObject({
    kycStatus: 'rejected',
    session: { reason: 'check_failed' },
  });
  expect(await apply(server, an)).toMatchObject({ kycStatus: 'verified' });
});

test('a rush over two servers checks everyone once', async () => {
  const other = await server.startAnother();
  const check = vi.spyOn(checker, 'check');
  const people = await Promise.all(Array.from({ length: 6 }, newcomer));
  await Promise.all(people.map(async ({ api }) => submitPictures(api, await anyPictures())));
  await server.runDueJobs();
  for (const person of people) expect((await standingOf(person)).kycStatus).toBe('verified');
  expect(check).toHaveBeenCalledTimes(6);
  await other.stop();
});
