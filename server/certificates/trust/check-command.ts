import type { Certificate } from '@giaplai/core/certificates/certificate';
import { assessCertificate, type Grounds } from '@giaplai/core/certificates/check';
import { describeCertificate } from '@giaplai/core/certificates/describe';
import { certificateFaults } from '@giaplai/core/certificates/faults';
import { certificatesIn, crlsIn } from '@giaplai/core/certificates/files';
import type { CertificateStatus } from '@giaplai/core/certificates/summary';
import { failsAs } from '@giaplai/core/fields';
import { z } from 'zod';
import { defineOfflineCommand } from '../../admin/command';
import { SetupError } from '../../setup-error';
import { certificatesAt, filesIn } from './certificate-files';

interface Outcome {
  status: CertificateStatus;
  reason: string;
}

const quoted = (certificate: Certificate): string =>
  `“${describeCertificate(certificate).subject}”`;

async function checkFile(path: string, grounds: Grounds): Promise<Outcome> {
  const held = await certificatesAt(path);
  // A file may hold a whole chain, in any order.
  const issuesNone = (one: Certificate): boolean =>
    held.every((other) => other === one || other.issuer !== one.subject);
  const found = await assessCertificate(held.find(issuesNone) ?? held[0], {
    ...grounds,
    pool: [...grounds.pool, ...held],
  });
  const reason =
    found.status === 'valid'
      ? `Issued by ${found.path.slice(1).map(quoted).join(', under ')}`
      : `${quoted(found.fault.certificate)} ${certificateFaults[found.fault.code].words}`;
  return { status: found.status, reason: `${reason}.` };
}

export const checkCertificateCommand = defineOfflineCommand({
  name: 'check-certificate',
  summary: 'Check certificates as signing would, with no database or network. One JSON line each',
  options: z.object({
    trust: z.string(failsAs('required')),
    pool: z.string().optional(),
    crls: z.string().optional(),
    at: z.iso.datetime({ offset: true, ...failsAs('instant_invalid') }).optional(),
    file: z.array(z.string()),
  }),
  operands: 'file',
  async runOffline({ trust, pool, crls, at, file: files }) {
    const roots = await certificatesAt(trust);
    const grounds: Grounds = {
      subtle: crypto.subtle,
      at: at ? new Date(at) : new Date(),
      roots: roots.map(({ sha256 }) => sha256),
      pool: [...roots, ...(pool ? await filesIn(pool) : []).flatMap(certificatesIn)],
      crls: (crls ? await filesIn(crls) : []).flatMap(crlsIn),
    };
    const lines = [];
    for (const file of files) {
      const outcome = await checkFile(file, grounds).catch((error: unknown): Outcome => {
        if (error instanceof SetupError) return { status: 'unknown', reason: error.message };
        throw error;
      });
      lines.push(JSON.stringify({ file, ...outcome }));
    }
    return lines.join('\n');
  },
});
