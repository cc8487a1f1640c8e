import { readCertificate, type Certificate } from '@giaplai/core/certificates/certificate';
import type { TrustedRoots } from '@giaplai/core/certificates/roots';
import type { Database } from '../../database/connect';
import type { TrustEntry, TrustRole } from '../pki';

/** Read afresh each time, so that a change reaches every server at once. Parsed only once. */
export function storedTrustList(db: Database): () => Promise<TrustEntry[]> {
  const parsed = new Map<string, Certificate>();
  return async () => {
    const rows = await db.selectFrom('trustedCertificates').selectAll().orderBy('sha256').execute();
    return rows.map(({ sha256, role, der }) => {
      const certificate = parsed.get(sha256) ?? readCertificate(der);
      parsed.set(sha256, certificate);
      return { role, certificate };
    });
  };
}

export function rootsIn(entries: TrustEntry[]): TrustedRoots {
  const listed = (wanted: TrustRole): string[] =>
    entries.filter(({ role }) => role === wanted).map(({ certificate }) => certificate.sha256);
  return { signing: listed('root'), timestamps: listed('timestamp-root') };
}

export async function addToTrustList(db: Database, entries: TrustEntry[]): Promise<void> {
  await db
    .insertInto('trustedCertificates')
    .values(
      entries.map(({ role, certificate: { sha256, der } }) => ({
        role,
        sha256,
        der: Buffer.from(der),
      })),
    )
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
