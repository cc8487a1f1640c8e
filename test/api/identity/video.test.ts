import { createHmac, randomUUID } from 'node:crypto';
import { consentIn } from '@giaplai/client/identity/ekyc';
import { deskEndpoints as desk } from '@giaplai/core/identity/desk-endpoints';
import {
  callPageEndpoints as page,
  videoEndpoints as video,
} from '@giaplai/core/identity/video-endpoints';
import { DAY, HOUR } from '@giaplai/server/clock';
import { isVerifiedNumber } from '@giaplai/server/identity/id-numbers';
import { expect, test, vi } from 'vitest';
import type { PersonSketch, TestPerson } from '../../../dev/people';
import { serverForTests } from '../../support/api-server';
import { outcomeOf } from '../../support/sign-in';
import { offerTomorrow, plainPicture, standingOf } from './applicants';

const turn = { urls: ['turn:127.0.0.1:3478'], secret: 'shared with the relay' };
const server = await serverForTests({ services: { turn } });
const book = ({ api }: TestPerson, slotId: string) =>
  api.call(video.book, { slotId, consent: consentIn('en') });
const presence = () => ({ id: randomUUID(), partnerId: null, sdp: 'v=0', candidates: [] });

async function setUp(sketch: PersonSketch = { verified: false }) {
  const [an, operator] = await Promise.all([
    server.signUp(sketch),
    server.signUp({ role: 'operator' }),
  ]);
  const [first, second] = await offerTomorrow(server, operator);
  const begin = () => server.advance(Date.parse(first!.startsAt) - server.clock.now().getTime());
  return { an, operator, first: first!, second: second!, begin };
}

async function ticketOf({ api }: TestPerson, sessionId: string) {
  return (await api.call(video.join, { sessionId })).path.split('#')[1]!;
}

test('hours as people type them become quarter-hour slots in Vietnam’s time, once', async () => {
  const operator = await server.signUp({ role: 'operator' });
  await offerTomorrow(server, operator, '9h', '930');
  const slots = await offerTomorrow(server, operator, '09.15', '9:45');
  expect(slots.map(({ startsAt }) => startsAt.slice(11, 16))).toEqual(['02:00', '02:15', '02:30']);
  expect(await outcomeOf(offerTomorrow(server, operator, '9:10'))).toBe('slot_time_invalid');
  expect(await outcomeOf(offerTomorrow(server, operator, '11', '10'))).toBe('slot_range_invalid');
  const past = operator.api.call(desk.publishSlots, { date: '2020-01-01', from: '9', to: '10' });
  expect(await outcomeOf(past)).toBe('slot_out_of_reach');
});

test('of several users who book one slot at once, one gets it', async () => {
  const { an, first } = await setUp();
  expect(await outcomeOf(an.api.call(video.book, { slotId: first.id }))).toBe(
    'kyc_consent_required',
  );
  const rivals = [
    an,
    ...(await Promise.all([1, 2, 3].map(() => server.signUp({ verified: false })))),
  ];
  const outcomes = await Promise.all(rivals.map((rival) => outcomeOf(book(rival, first.id))));
  expect(outcomes.toSorted()).toEqual(['done', 'slot_taken', 'slot_taken', 'slot_taken']);
  expect(await standingOf(rivals[outcomes.indexOf('slot_taken')]!)).toMatchObject({
    kycStatus: 'none',
    booking: null,
  });
});

test('booking, moving and cancelling each mail the same calendar entry', async () => {
  const sent = vi.spyOn(server.services.mail, 'send');
  const { an, first, second } = await setUp();
  const lastCalendar = async () => {
    await server.runDueJobs();
    return sent.mock.calls
      .findLast(([{ to }]) => to === an.user.email)![0]
      .attachments![0]!.content.split('\r\n');
  };
  const startOf = ({ startsAt }: typeof first) => `DTSTART:${startsAt.replace(/[-:]|\.000/g, '')}`;

  const uid = `UID:${(await book(an, first.id)).sessionId}`;
  expect(await lastCalendar()).toEqual(expect.arrayContaining([uid, 'SEQUENCE:0', startOf(first)]));
  expect(server.inbox.to(an.user.email).at(-1)!.subject).toMatch(/09:00 \(Vietnam time/);
  await an.api.call(video.book, { slotId: second.id });
  expect(await lastCalendar()).toEqual(
    expect.arrayContaining([uid, 'SEQUENCE:2', startOf(second)]),
  );

  await book(await server.signUp(), first.id);
  expect(await outcomeOf(book(an, first.id))).toBe('slot_taken');
  expect(await standingOf(an)).toMatchObject({
    kycStatus: 'pending',
    booking: { slot: { id: second.id } },
  });

  await an.api.call(video.cancel, {});
  expect(await lastCalendar()).toEqual(
    expect.arrayContaining([uid, 'SEQUENCE:3', 'STATUS:CANCELLED']),
  );
  expect(await standingOf(an)).toMatchObject({ kycStatus: 'none', booking: null });
});

test('only the two can join, in their time, through any server', async () => {
  const { an, operator, first, begin } = await setUp();
  const { sessionId } = await book(an, first.id);
  expect(await outcomeOf(ticketOf(an, sessionId))).toBe('call_not_open');
  await begin();
  for (const role of ['party', 'operator'] as const) {
    expect(await outcomeOf(ticketOf(await server.signUp({ role }), sessionId))).toBe('not_found');
  }

  const replaced = await ticketOf(an, sessionId);
  const here = server.api.withToken(await ticketOf(an, sessionId));
  for (const token of ['', 'guess', an.token, replaced]) {
    expect(await outcomeOf(server.api.withToken(token).call(page.exchange, presence()))).toBe(
      'unauthenticated',
    );
  }
  const there = (await server.startAnother()).api.withToken(await ticketOf(operator, sessionId));
  const said = presence();
  expect(await here.call(page.exchange, said)).toEqual({ other: null });
  expect(await there.call(page.exchange, presence())).toEqual({ other: said });

  const { username, credential } = (await here.call(page.seat, {})).iceServers[0]!;
  expect(credential).toBe(createHmac('sha1', turn.secret).update(username).digest('base64'));
  await server.advance(HOUR);
  expect(await outcomeOf(here.call(page.exchange, said))).toBe('call_ended');
});

test('a passport is verified by the operator who took the stills', async () => {
  const { an, operator, first, begin } = await setUp();
  const { sessionId } = await book(an, first.id);
  await begin();
  const approval = { sessionId, document: { type: 'passport', number: 'c 1234567' } } as const;
  expect(await outcomeOf(operator.api.call(desk.approve, approval))).toBe('kyc_pictures_missing');

  const still = async (by: TestPerson, kind: 'ahead' | 'front') =>
    server.api
      .withToken(await ticketOf(by, sessionId))
      .call(page.uploadStill, { kind }, { bytes: await plainPicture() });
  expect(await outcomeOf(still(an, 'ahead'))).toBe('forbidden');
  await still(operator, 'ahead');
  await still(operator, 'front');
  const colleague = await server.signUp({ role: 'operator' });
  expect(await outcomeOf(colleague.api.call(desk.approve, approval))).toBe('forbidden');
  await operator.api.call(desk.approve, approval);

  expect(await standingOf(an)).toMatchObject({
    kycStatus: 'verified',
    kycMethod: 'video',
    booking: null,
  });
  expect(await isVerifiedNumber(server.services, an.user.id, 'C1234567')).toBe(true);
  expect(await outcomeOf(ticketOf(an, sessionId))).toBe('call_ended');
});

test('a call that is called off or missed takes no earlier verification away', async () => {
  const { an, operator, first, second } = await setUp({ verified: 'ekyc' });
  await book(an, first.id);
  await operator.api.call(desk.removeSlot, { slotId: first.id });
  await server.inbox.waitFor(an.user.email, /book another time/);
  await book(an, second.id);
  await server.advance(3 * DAY);
  expect(await standingOf(an)).toMatchObject({
    kycStatus: 'verified',
    kycMethod: 'ekyc',
    booking: null,
    session: { reason: 'call_missed' },
  });
  expect((await an.api.call(video.slots, {})).slots).toEqual([]);
});
