import type { CardSide, Challenge, Pose } from '@giaplai/core/identity/capture';
import { identityEndpoints } from '@giaplai/core/identity/endpoints';
import { kycConsentVersion, type KycConsent } from '@giaplai/core/identity/session';
import type { Language } from '@giaplai/core/language';
import type { Api } from '../api/api';

/** Names the wording that the user read. */
export function consentIn(language: Language): KycConsent {
  return { version: kycConsentVersion, language };
}

/** One go at eKYC, from consent until the pictures are handed in. */
export interface EkycAttempt {
  sessionId: string;
  sendCard(side: CardSide, picture: Uint8Array): Promise<void>;
  drawChallenge(): Promise<Challenge>;
  /** The last pose of the challenge also hands the pictures in. */
  sendPose(challenge: Challenge, pose: Pose, picture: Uint8Array): Promise<void>;
}

export async function consentToEkyc(api: Api, language: Language): Promise<EkycAttempt> {
  const { sessionId } = await api.call(identityEndpoints.begin, { consent: consentIn(language) });
  return {
    sessionId,
    async sendCard(side, bytes) {
      await api.call(identityEndpoints.uploadCard, { sessionId, side }, { bytes });
    },
    drawChallenge: () => api.call(identityEndpoints.challenge, { sessionId }),
    async sendPose({ id: challengeId, poses }, pose, bytes) {
      await api.call(identityEndpoints.uploadPose, { sessionId, challengeId, pose }, { bytes });
      if (pose === poses.at(-1)) await api.call(identityEndpoints.submit, { sessionId });
    },
  };
}
