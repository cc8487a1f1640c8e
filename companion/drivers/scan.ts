import { certificateSchema } from '@giaplai/core/certificates/summary';
import type { Refusal } from '@giaplai/core/errors/refusal';
import type { TokenCertificate } from '../pkcs11/certificates';
import { listCertificates } from './driver';

export interface Candidate {
  driver: string;
  held: TokenCertificate;
  /** The issuers on the same token. */
  chain: string[];
}

/** As many as the server checks at once. */
const maxCandidates = 10;
const maxIssuers = 8;

function candidatesOf(driver: string, all: TokenCertificate[]): Candidate[] {
  const fitting = all.filter(({ certificate }) => certificateSchema.safeParse(certificate).success);
  return fitting
    .filter(({ isCa }) => !isCa)
    .map((held) => {
      const issuers = fitting.filter(
        ({ isCa, token }) => isCa && token.serial === held.token.serial,
      );
      return {
        driver,
        held,
        chain: issuers.slice(0, maxIssuers).map(({ certificate }) => certificate),
      };
    });
}

/** Newest first. Several drivers may see one token, and then the first of them is used. */
export async function scanTokens(
  drivers: string[],
): Promise<{ candidates: Candidate[]; faults: Refusal[] }> {
  const faults: Refusal[] = [];
  const lists = await Promise.all(
    drivers.map((driver) =>
      listCertificates(driver).then(
        (all) => candidatesOf(driver, all),
        (fault: Refusal) => {
          faults.push(fault);
          return [];
        },
      ),
    ),
  );
  const candidates = lists
    .flat()
    .filter(
      ({ held }, index, all) =>
        all.findIndex((other) => other.held.certificate === held.certificate) === index,
    )
    .sort((first, second) => second.held.expiresAt - first.held.expiresAt);
  return { candidates: candidates.slice(0, maxCandidates), faults };
}
