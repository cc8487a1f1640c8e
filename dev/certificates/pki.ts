import { readCertificate } from '@giaplai/core/certificates/certificate';
import type { Pki, TrustEntry } from '@giaplai/server/certificates/pki';
import { storedTrustList } from '@giaplai/server/certificates/trust/trust-list';
import type { Services } from '@giaplai/server/services';
import { testAuthority } from './authority';

/** Trusts the test authority beside the stored list, and reaches it without a network. */
export function devPki({ db, clock }: Pick<Services, 'db' | 'clock'>): Pki {
  const stored = storedTrustList(db);
  let own: TrustEntry[] | undefined;
  return {
    async trustList() {
      own ??= [
        { role: 'root', certificate: readCertificate(testAuthority.root) },
        { role: 'intermediate', certificate: readCertificate(testAuthority.ca) },
        { role: 'timestamp-root', certificate: readCertificate(testAuthority.timestampRoot) },
      ];
      return [...own, ...(await stored())];
    },
    fetch: async ({ url, post }) =>
      testAuthority.answer(url, post?.body ?? new Uint8Array(), clock.now()),
    timestampUrl: `${testAuthority.url}/tsa`,
  };
}
