import type { OutputOf } from '@giaplai/core/api/endpoint';
import {
  handOffCodeSchema,
  handOffEndpoints as endpoints,
  isUnderWay,
  type SigningStage,
} from '@giaplai/core/certificates/hand-off';
import type { CertificateSummary } from '@giaplai/core/certificates/summary';
import { digestsToSign } from '@giaplai/core/certificates/to-sign';
import { isRefusal, parseOrRefuse, refuseUnless, type Refusal } from '@giaplai/core/errors/refusal';
import { callServer } from './call-server';
import { listCertificates, signOnToken } from './drivers/driver';
import { scanTokens, type Candidate } from './drivers/scan';

type Progress = OutputOf<typeof endpoints.progress>;

export interface Offer extends Candidate {
  summary: CertificateSummary;
}

/** One request from a phone, from its code to its signature. */
export class Signing {
  stage: SigningStage = 'awaiting_certificate';
  offers: Offer[] = [];
  driverFaults: Refusal[] = [];
  chosen?: Offer;

  private constructor(
    readonly server: string,
    readonly request: OutputOf<typeof endpoints.open>,
  ) {}

  static async open(server: string, typedCode: string): Promise<Signing> {
    const code = parseOrRefuse(handOffCodeSchema, typedCode);
    return new Signing(server, await callServer(server, endpoints.open, { code }));
  }

  get #ticket(): { ticket: string } {
    return { ticket: this.request.ticket };
  }

  /** A slow answer must not reopen what has ended meanwhile. */
  #note(progress: Progress): Progress {
    if (isUnderWay(this.stage)) this.stage = progress.stage;
    return progress;
  }

  async refresh(): Promise<Progress> {
    const progress = await callServer(this.server, endpoints.progress, this.#ticket).catch(
      (error): Progress => {
        if (!isRefusal(error, 'signing_request_over')) throw error;
        return { stage: 'cancelled', toSign: null };
      },
    );
    return this.#note(progress);
  }

  async scan(drivers: string[]): Promise<void> {
    const { candidates, faults } = await scanTokens(drivers);
    this.driverFaults = faults;
    this.offers = [];
    if (candidates.length === 0) return;
    const certificates = candidates.map(({ held, chain }) => ({
      certificate: held.certificate,
      chain,
    }));
    const checked = await callServer(this.server, endpoints.check, {
      ...this.#ticket,
      certificates,
    });
    this.offers = candidates.flatMap((candidate, index) => {
      const summary = checked.certificates[index];
      return summary ? { ...candidate, summary } : [];
    });
  }

  async choose(sha256: string): Promise<void> {
    if (this.stage !== 'awaiting_certificate') return;
    const offer = this.offers.find(({ summary }) => summary.sha256 === sha256);
    refuseUnless(offer, 'required');
    // Kept beforehand, as the server may take the choice and its answer be lost.
    this.chosen = offer;
    const { certificate, scheme } = offer.held;
    this.#note(
      await callServer(this.server, endpoints.choose, {
        ...this.#ticket,
        certificate,
        scheme,
        chain: offer.chain,
      }),
    );
  }

  async sign(pin: string): Promise<void> {
    const { toSign } = await this.refresh();
    if (!toSign || !this.chosen) return;
    const { driver, held } = this.chosen;
    // Worked out here from the hash on the page, so that the token signs the body that was shown.
    const digests = digestsToSign({
      ...toSign,
      bodySha256: this.request.bodySha256,
      certificate: Buffer.from(held.certificate, 'base64'),
    });
    const signed = await signOnToken(driver, { held, digests, pin }).catch(async (error) => {
      if (isRefusal(error, 'pin_wrong')) {
        const now = await listCertificates(driver).catch(() => []);
        held.token =
          now.find(({ token }) => token.serial === held.token.serial)?.token ?? held.token;
      }
      throw error;
    });
    const signatures = signed.map((signature) => Buffer.from(signature).toString('base64'));
    this.#note(await callServer(this.server, endpoints.submit, { ...this.#ticket, signatures }));
  }

  async decline(): Promise<void> {
    this.#note(await callServer(this.server, endpoints.refuse, this.#ticket));
  }
}
