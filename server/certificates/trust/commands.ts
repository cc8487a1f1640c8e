import { isSelfIssued, type Certificate } from '@giaplai/core/certificates/certificate';
import { describeCertificate } from '@giaplai/core/certificates/describe';
import { certificatesIn } from '@giaplai/core/certificates/files';
import { nationalRoots, nationalTrust } from '@giaplai/core/certificates/roots';
import { z } from 'zod';
import { defineAdminCommand } from '../../admin/command';
import { SECOND } from '../../clock';
import type { Services } from '../../services';
import { SetupError } from '../../setup-error';
import type { TrustEntry, TrustRole } from '../pki';
import { certificatesAt } from './certificate-files';
import { addToTrustList } from './trust-list';

const NATIONAL_CENTRE = 'https://rootca.gov.vn/crt';

function lineFor({ role, certificate }: TrustEntry): string {
  const { subject, notAfter } = describeCertificate(certificate);
  return `${role.padEnd(14)}  ${certificate.sha256}  until ${notAfter.slice(0, 10)}  ${subject}`;
}

async function downloadRoot({ pki, db }: Services, url: string, pin: string): Promise<string> {
  const file = await pki.fetch({ url, maxBytes: 1024 * 1024, timeoutMs: 30 * SECOND });
  const certificate = certificatesIn(file).find(({ sha256 }) => sha256 === pin);
  if (!certificate) throw new Error('it does not hold the pinned root');
  const entry: TrustEntry = { role: 'root', certificate };
  await addToTrustList(db, [entry]);
  return lineFor(entry);
}

/** Only the operator's word, or a pin, makes a root. */
function roleOf(certificate: Certificate, asked?: TrustRole): TrustRole {
  if (!isSelfIssued(certificate)) return 'intermediate';
  if (asked) return asked;
  if (nationalTrust.signing.includes(certificate.sha256)) return 'root';
  throw new SetupError(
    `“${describeCertificate(certificate).subject}” (${certificate.sha256}) is not a national root. ` +
      'To trust it all the same, add --as root or --as timestamp-root.',
  );
}

const download = defineAdminCommand({
  name: 'trust download',
  summary: 'Fetch the six national roots, and trust each that matches its pinned fingerprint',
  options: z.object({ from: z.url({ protocol: /^https?$/ }).default(NATIONAL_CENTRE) }),
  async run(services, { from }) {
    const failures: string[] = [];
    const lines = await Promise.all(
      Object.entries(nationalRoots).map(([file, pin]) =>
        downloadRoot(services, `${from.replace(/\/$/, '')}/${file}`, pin).catch((error: Error) => {
          failures.push(`${file} was not added: ${error.message}`);
          return [];
        }),
      ),
    );
    const report = [...lines.flat(), ...failures].join('\n');
    if (failures.length > 0) throw new SetupError(report);
    return report;
  },
});

const add = defineAdminCommand({
  name: 'trust add',
  summary: 'Add CA certificates. --as root or --as timestamp-root trusts the self-signed ones',
  options: z.object({
    as: z.enum(['root', 'timestamp-root']).optional(),
    file: z.array(z.string()),
  }),
  operands: 'file',
  async run({ db }, { as, file }) {
    const certificates = (await Promise.all(file.map(certificatesAt))).flat();
    const entries = certificates
      .filter(({ isCa }) => isCa)
      .map((certificate) => ({ certificate, role: roleOf(certificate, as) }));
    if (entries.length === 0) throw new SetupError('None of these is the certificate of a CA.');
    if (as && !entries.some(({ role }) => role === as))
      throw new SetupError('None of these is a root. Add them without --as.');
    await addToTrustList(db, entries);
    return entries.map(lineFor).join('\n');
  },
});

const list = defineAdminCommand({
  name: 'trust list',
  summary: 'Show the roots and intermediates',
  options: z.object({}),
  run: async ({ pki }) =>
    (await pki.trustList()).map(lineFor).sort().join('\n') ||
    'The list is empty. Start with: npm run admin -- trust download',
});

const remove = defineAdminCommand({
  name: 'trust remove',
  summary: 'Take certificates off the list, by their SHA-256 fingerprints',
  options: z.object({
    fingerprint: z.array(z.string().overwrite((text) => text.replaceAll(':', '').toLowerCase())),
  }),
  operands: 'fingerprint',
  async run({ db, pki }, { fingerprint }) {
    const entries = await pki.trustList();
    const named = fingerprint.flatMap((sha256) => {
      const found = entries.filter(({ certificate }) => certificate.sha256 === sha256);
      if (found.length === 0) throw new SetupError(`${sha256} is not on the list.`);
      return found;
    });
    await db.deleteFrom('trustedCertificates').where('sha256', 'in', fingerprint).execute();
    return ['Removed:', ...named.map(lineFor)].join('\n');
  },
});

export const trustCommands = [download, add, list, remove];
