import type { Crl } from '@giaplai/core/certificates/crl';
import { crlsIn } from '@giaplai/core/certificates/files';
import { readOcspResponses } from '@giaplai/core/certificates/ocsp';
import type { RevocationSource } from '@giaplai/core/certificates/revocation';
import { MINUTE, SECOND } from '../clock';
import type { Services } from '../services';
import type { Pki, PkiRequest } from './pki';

const ocspLimits = { maxBytes: 64 * 1024, timeoutMs: 4 * SECOND };
const crlLimits = { maxBytes: 16 * 1024 * 1024, timeoutMs: 10 * SECOND };
const CRL_KEPT_MS = 5 * MINUTE;

type Downloads = Map<string, { crls: Promise<Crl[]>; until: number }>;

/** Signers of one CA share a download, and its parsing, for a few minutes. */
const downloadsOf = new WeakMap<Pki, Downloads>();

export function revocationSource({
  pki,
  clock,
  log,
}: Pick<Services, 'pki' | 'clock' | 'log'>): RevocationSource {
  const downloads: Downloads = downloadsOf.get(pki) ?? new Map();
  downloadsOf.set(pki, downloads);

  const fetchAs = <Item>(
    read: (bytes: Uint8Array) => Item[],
    request: PkiRequest,
  ): Promise<Item[]> =>
    pki.fetch(request).then(read, (err: unknown) => {
      log.warn({ err, url: request.url }, 'revocation data not fetched');
      return [];
    });

  return {
    askResponder: (url, body) =>
      fetchAs((bytes) => readOcspResponses([bytes]), {
        url,
        post: { type: 'application/ocsp-request', body },
        ...ocspLimits,
      }),

    async downloadCrl(url) {
      const now = clock.now().getTime();
      for (const [kept, { until }] of downloads) if (until <= now) downloads.delete(kept);
      const download = downloads.get(url) ?? {
        crls: fetchAs(crlsIn, { url, ...crlLimits }),
        until: now + CRL_KEPT_MS,
      };
      downloads.set(url, download);
      const crls = await download.crls;
      // Neither a failure nor a list that has been superseded is kept.
      download.until = Math.min(download.until, crls[0]?.nextUpdate?.getTime() ?? 0);
      return crls;
    },
  };
}
