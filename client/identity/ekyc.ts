import type { CardSide, Pose } from '@giaplai/core/identity/capture';
import { identityEndpoints } from '@giaplai/core/identity/endpoints';
import { kycConsentVersion, type KycSession } from '@giaplai/core/identity/session';
import type { Language } from '@giaplai/core/language';
import type { Api } from '../api/api';

/** Records that the user agreed to the wording in this language, and gives the session's id. */
export async function consentToEkyc(api: Api, language: Language): Promise<string> {
  const consent = { version: kycConsentVersion, language } as const;
  return (await api.call(identityEndpoints.begin, { consent })).sessionId;
}

export async function sendCardSide(
  api: Api,
  sessionId: string,
  side: CardSide,
  bytes: Uint8Array,
): Promise<void> {
  await api.call(identityEndpoints.uploadCard, { sessionId, side }, { bytes });
}

export type TakeSelfie = (pose: Pose, poses: readonly Pose[]) => Promise<Uint8Array>;

/** Answers a fresh challenge with a selfie for each pose, then hands the session in. */
export async function answerChallenge(
  api: Api,
  sessionId: string,
  takeSelfie: TakeSelfie,
): Promise<KycSession> {
  const { id: challengeId, poses } = await api.call(identityEndpoints.challenge, { sessionId });
  for (const pose of poses) {
    const bytes = await takeSelfie(pose, poses);
    await api.call(identityEndpoints.uploadPose, { sessionId, challengeId, pose }, { bytes });
  }
  return api.call(identityEndpoints.submit, { sessionId });
}
