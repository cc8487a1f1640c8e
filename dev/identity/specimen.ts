import type { Api } from '@giaplai/client/api/api';
import { consentToEkyc } from '@giaplai/client/identity/ekyc';
import type { CaptureKind, Pose } from '@giaplai/core/identity/capture';
import type { CardHolder } from '@giaplai/core/identity/findings';
import { photograph, type Shot } from './photograph';
import { specimenCard } from './specimen-card';
import { specimenFace } from './specimen-face';
import { specimenLooks } from './specimen-looks';

export type Pictures = Record<CaptureKind, Buffer>;
type Sitter = keyof typeof specimenLooks;

const rendered: Partial<Record<Sitter, Promise<Record<Pose, Buffer>>>> = {};

export function specimenSelfies(sitter: Sitter): Promise<Record<Pose, Buffer>> {
  const turned = (yaw: number, pitch: number): Promise<Buffer> =>
    specimenFace(specimenLooks[sitter], { yaw, pitch });
  const render = async (): Promise<Record<Pose, Buffer>> => ({
    ahead: await turned(0, 0),
    left: await turned(25, 0),
    right: await turned(-25, 0),
    up: await turned(0, 22),
    down: await turned(0, -20),
  });
  return (rendered[sitter] ??= render());
}

export interface SpecimenOptions extends Shot {
  model?: 2021 | 2024;
  sitter?: Sitter;
}

/** Everything that an honest user with this card would send. */
export async function specimenPictures(
  holder: CardHolder,
  { model = 2024, sitter = 'young', ...shot }: SpecimenOptions = {},
): Promise<Pictures> {
  const selfies = await specimenSelfies(sitter);
  const { front, back } = await specimenCard({ holder, model, portrait: selfies.ahead });
  return { ...selfies, front: await photograph(front, shot), back: await photograph(back, shot) };
}

/** Goes through eKYC as the app does, and gives the session's id. */
export async function submitPictures(api: Api, pictures: Pictures): Promise<string> {
  const attempt = await consentToEkyc(api, 'vi');
  await attempt.sendCard('front', pictures.front);
  await attempt.sendCard('back', pictures.back);
  const challenge = await attempt.drawChallenge();
  for (const pose of challenge.poses) await attempt.sendPose(challenge, pose, pictures[pose]);
  return attempt.sessionId;
}
