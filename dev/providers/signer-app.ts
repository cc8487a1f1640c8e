import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { SignatureScheme } from '@giaplai/core/certificates/scheme';
import type { TestCertificate } from '../certificates/authority';
import { sha256 } from '../certificates/keys';
import { base64 } from './formats';

export const signerAnswers = [
  'approve',
  'wait',
  'refuse',
  'time_out',
  'fail',
  'wrong_signature',
] as const;
type SignerAnswer = (typeof signerAnswers)[number];

interface SignerRequest {
  account: string;
  certificate: TestCertificate;
  scheme?: SignatureScheme;
  /** What the provider's app would show. */
  caption: string;
  documents: { id: string; digest: Uint8Array }[];
}

interface Outcome {
  answer: Exclude<SignerAnswer, 'wrong_signature'>;
  /** Empty unless approved. */
  signed: { id: string; signature: string }[];
}

/** Stands for the signer, who confirms in the provider's app. */
class SignerApp {
  usualAnswer: SignerAnswer = 'approve';
  /** By account, as typed. It is read at each poll, so `wait` can be changed later. */
  readonly answers = new Map<string, SignerAnswer>();
  delayMs = 0;
  readonly requests = new Map<string, SignerRequest & { askedAt: number }>();

  ask(request: SignerRequest, id: string = randomUUID()): string {
    this.requests.set(id, { ...request, askedAt: Date.now() });
    return id;
  }

  outcomeOf(id: string): Outcome {
    const request = this.requests.get(id);
    if (!request) return { answer: 'time_out', signed: [] };
    const isDue = Date.now() >= request.askedAt + this.delayMs;
    const answer = isDue ? (this.answers.get(request.account) ?? this.usualAnswer) : 'wait';
    if (answer !== 'approve' && answer !== 'wrong_signature') return { answer, signed: [] };
    const signed = request.documents.map(({ id, digest }) => ({
      id,
      // Hashing twice is how a real provider would most likely get it wrong.
      signature: base64(
        request.certificate.signDigest(
          answer === 'approve' ? digest : sha256(digest),
          request.scheme,
        ),
      ),
    }));
    return { answer: 'approve', signed };
  }

  async finalOutcomeOf(id: string, signal: AbortSignal): Promise<Outcome> {
    for (;;) {
      const outcome = this.outcomeOf(id);
      if (outcome.answer !== 'wait' || signal.aborted) return outcome;
      await sleep(100, null, { ref: false });
    }
  }
}

export const signerApp = new SignerApp();
