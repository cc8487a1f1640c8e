import type { CardSide } from '@giaplai/core/identity/capture';
import { checkThat, skipChecks, type Check, type Findings } from '@giaplai/core/identity/findings';
import sharp from 'sharp';
import { checkCard } from '../card/card-checks';
import type { Submission } from '../identity-service';
import { checkFaces, type Selfie } from './face-checks';
import { loadFaceModels, type Face, type FaceModels } from './faces';
import { flawOf } from './flaws';
import { asGrey } from './grey';
import { loadMrzReader } from './mrz-reader';
import { loadQrReader } from './qr-reader';

const readings = {
  qr: { sides: ['front', 'back'], reason: 'qr_unreadable' },
  mrz: { sides: ['back'], reason: 'mrz_unreadable' },
  portrait: { sides: ['front'], reason: 'portrait_missing' },
} as const;

/** Blur and glare only explain a failure: a picture that could be read is good enough. */
async function checkReading(
  name: keyof typeof readings,
  found: object | null,
  pictures: Record<CardSide, Uint8Array>,
): Promise<Check> {
  if (found) return { name, outcome: 'passed' };
  for (const side of readings[name].sides) {
    const flaw = await flawOf(pictures[side]);
    if (flaw) return checkThat(name, false, `${side}_${flaw}`);
  }
  return checkThat(name, false, readings[name].reason);
}

/**
 * The model also sees an upright face in one that is upside down. Both cards have the portrait on
 * their left, which tells the right way up.
 */
async function findPortrait(models: FaceModels, front: Uint8Array): Promise<Face | null> {
  let first: Face | undefined;
  for (const angle of [0, 90, 270, 180]) {
    const [face] = await models.find(sharp(front).rotate(angle));
    if (face && -face.x > Math.abs(face.y)) return face;
    first ??= face;
  }
  return first ?? null;
}

async function checkPerson(models: FaceModels, submission: Submission): Promise<Check[]> {
  const portrait = await findPortrait(models, submission.front);
  const found = await checkReading('portrait', portrait, submission);
  if (!portrait) return [found, ...skipChecks('face', 'poses', 'live')];
  const selfies: Selfie[] = [];
  for (const { pose, picture } of submission.selfies) {
    selfies.push({ pose, faces: await models.find(sharp(picture).autoOrient()) });
  }
  return [found, ...checkFaces(models, portrait, selfies)];
}

/** Loads every model from its package on disk. Nothing here uses the network. */
export async function loadExaminer(): Promise<(submission: Submission) => Promise<Findings>> {
  const [readQr, readMrz, models] = await Promise.all([
    loadQrReader(),
    loadMrzReader(),
    loadFaceModels(),
  ]);
  return async (submission) => {
    const { account, today } = submission;
    const back = await asGrey(sharp(submission.back));
    const qr = await readQr([await asGrey(sharp(submission.front)), back]);
    const mrz = await readMrz(back);
    const card = qr && mrz && checkCard(qr, mrz, account.fullName, today);
    return {
      holder: card?.holder ?? null,
      checks: [
        await checkReading('mrz', mrz, submission),
        await checkReading('qr', qr, submission),
        ...(card?.checks ?? skipChecks('agreement', 'number', 'expiry', 'age', 'name')),
        ...(await checkPerson(models, submission)),
      ],
    };
  };
}
