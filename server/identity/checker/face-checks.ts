import type { Pose } from '@giaplai/core/identity/capture';
import { checkThat, skipChecks, type Check } from '@giaplai/core/identity/findings';
import type { Face, FaceModels } from './faces';

/** The model is weak on real portraits, so all that lies between these goes to an operator. */
const likenessOf = { strangers: 0.25, samePerson: 0.6, sameSitting: 0.5 };
const LEAST_REALNESS = 0.5;
/** As the model measures them, which is about two thirds of the true angles. */
const leastDegrees = { yaw: 10, pitch: 6 };
/** A face this much smaller than the nearest is a passer-by or a picture on the wall. */
const BYSTANDER = 0.6;

export interface Selfie {
  pose: Pose;
  /** Largest first. */
  faces: Face[];
}

/** Measured from the person's own first picture, since nobody holds a phone level. */
function poseOf(face: Face, ahead: Face): Pose {
  const left = (face.yaw - ahead.yaw) / leastDegrees.yaw;
  const up = (face.pitch - ahead.pitch) / leastDegrees.pitch;
  if (Math.max(Math.abs(left), Math.abs(up)) < 1) return 'ahead';
  if (Math.abs(left) > Math.abs(up)) return left > 0 ? 'left' : 'right';
  return up > 0 ? 'up' : 'down';
}

function hasCompany({ faces: [nearest, next] }: Selfie): boolean {
  return !!nearest && !!next && next.width > BYSTANDER * nearest.width;
}

function checkLikeness(score: number, isOnePerson: boolean): Check {
  if (score < likenessOf.strangers) return { ...checkThat('face', false, 'face_differs'), score };
  const isSure = isOnePerson && score >= likenessOf.samePerson;
  return { name: 'face', outcome: isSure ? 'passed' : 'unsure', score };
}

export function checkFaces({ likeness }: FaceModels, portrait: Face, selfies: Selfie[]): Check[] {
  const faces = selfies.flatMap((selfie) => selfie.faces.slice(0, 1));
  const [ahead] = faces;
  if (!ahead || faces.length < selfies.length || selfies.some(hasCompany)) {
    const reason = faces.length < selfies.length ? 'face_missing' : 'several_faces';
    return [checkThat('face', false, reason), ...skipChecks('poses', 'live')];
  }
  const isOnePerson = faces.every((face) => likeness(face, ahead) >= likenessOf.sameSitting);
  const isAsAsked = faces.every((face, at) => poseOf(face, ahead) === selfies[at]?.pose);
  const { realness } = ahead;
  return [
    checkLikeness(likeness(portrait, ahead), isOnePerson),
    checkThat('poses', isAsAsked, 'poses_wrong'),
    { name: 'live', outcome: realness >= LEAST_REALNESS ? 'passed' : 'unsure', score: realness },
  ];
}
