import type { Pose } from '@giaplai/core/identity/capture';
import { OwnChecker } from '@giaplai/server/identity/checker/own-checker';
import sharp from 'sharp';
import { afterAll, expect, test, vi } from 'vitest';
import { madeUpHolder } from '../../../dev/identity/made-up-holder';
import {
  specimenPictures,
  specimenSelfies,
  type Pictures,
  type SpecimenOptions,
} from '../../../dev/identity/specimen';
import { plainPicture } from './applicants';

const account = { email: 'anh@example.test', fullName: 'Nguyễn Thị Ánh' };
const holder = madeUpHolder(account);
const honest = await specimenPictures(holder, { rotation: 3 });
const poses: Pose[] = ['ahead', 'right', 'up', 'left', 'down'];
const checker = new OwnChecker();
afterAll(() => checker.stop());

function check(changes: Partial<Pictures>, by = checker) {
  const { front, back, ...selfies } = { ...honest, ...changes };
  return by.check({
    account,
    today: '2027-01-08',
    front,
    back,
    selfies: poses.map((pose) => ({ pose, picture: selfies[pose] })),
  });
}

async function faultsOf(changes: Partial<Pictures>) {
  const faults = (await check(changes)).checks.filter(
    ({ outcome }) => outcome === 'failed' || outcome === 'unsure',
  );
  return faults.map(({ name, reason }) => reason ?? `${name} unsure`);
}

test.each<SpecimenOptions>([
  { model: 2021, rotation: -9, tilt: 0.12, fill: 0.75, quality: 45 },
  { model: 2024, rotation: 97, tilt: -0.1, fill: 0.7, blur: 1.2 },
  { model: 2021, rotation: 184, fill: 0.8, longSide: 1280, quality: 55 },
])('a card photographed as %o is read, and passes', async (shot) => {
  const findings = await check(await specimenPictures(holder, shot));
  expect(findings.holder).toEqual(holder);
  expect(findings.checks.map(({ outcome }) => outcome)).toEqual(Array(11).fill('passed'));
});

test('a portrait that looks like a face either way up is turned the right way', async () => {
  const { checks } = await check(await specimenPictures(holder, { sitter: 'old', rotation: 184 }));
  expect(checks.find(({ name }) => name === 'face')?.outcome).toBe('passed');
});

test('another face does not pass, even in one pose', async () => {
  const stranger = await specimenSelfies('old');
  expect(await faultsOf(stranger)).toContain('face unsure');
  expect(await faultsOf({ left: stranger.left })).toContain('face unsure');
});

test('one still does not pass for every pose, however it is held', async () => {
  const still = () => sharp(honest.ahead);
  const [right, up, left, down] = await Promise.all(
    [
      still().resize(380, 640, { fit: 'fill' }),
      still().resize(480, 520, { fit: 'fill' }),
      still().rotate(15),
      still().flop(),
    ].map((held) => held.toBuffer()),
  );
  expect(await faultsOf({ right, up, left, down })).toContain('poses_wrong');
});

test('the answer to another challenge does not pass', async () => {
  expect(await faultsOf({ left: honest.right, right: honest.left })).toEqual(['poses_wrong']);
});

test('an expired card does not pass', async () => {
  expect(await faultsOf(await specimenPictures({ ...holder, expiryDate: '2026-03-15' }))).toEqual([
    'document_expired',
  ]);
});

test('blur, glare, a missing face and swapped sides each get their reason', async () => {
  const blurred = await specimenPictures(holder, { model: 2021, blur: 7 });
  const shining = await specimenPictures(holder, { glare: [0.5, 0.8] });
  expect(await faultsOf(blurred)).toEqual(
    expect.arrayContaining(['back_blurred', 'front_blurred']),
  );
  expect(await faultsOf({ back: shining.back, up: await plainPicture() })).toEqual([
    'back_glare',
    'face_missing',
  ]);
  expect(await faultsOf({ front: honest.back, back: honest.front })).toEqual([
    'mrz_unreadable',
    'portrait_missing',
  ]);
});

test('the process starts on demand, comes back after a crash and stops when idle', async () => {
  const brief = new OwnChecker(1);
  expect(brief.pid).toBeUndefined();
  const doomed = expect(check({}, brief)).rejects.toThrow();
  await expect.poll(() => brief.pid, { interval: 1 }).toBeDefined();
  process.kill(brief.pid!, 'SIGKILL');
  await doomed;

  expect((await check({}, brief)).holder).toEqual(holder);
  const pid = brief.pid!;
  await vi.waitFor(() => expect(() => process.kill(pid, 0)).toThrow('ESRCH'), 60_000);
});
