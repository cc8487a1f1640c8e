import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { certificatesIn } from '@giaplai/core/certificates/files';
import { faultInPath, pathsFrom } from '@giaplai/core/certificates/path';
import { nationalTrust } from '@giaplai/core/certificates/roots';
import { describe, expect, test } from 'vitest';

const corpus = process.env.CORPUS_DIR;
const at = (...path: string[]) => join(corpus!, ...path);

function checkCertificates(options: Record<string, string>, files: string[]) {
  const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  const args = ['run', '--silent', 'admin', '--', 'check-certificate', ...flags, ...files];
  const lines = execFileSync('npm', args, { encoding: 'utf8', stdio: 'pipe' }).trim().split('\n');
  return lines.map((line) => JSON.parse(line));
}

describe.skipIf(!corpus)('certificates of the corpus', () => {
  test('all 75 cases of NIST’s PKITS agree, each for OpenSSL’s kind of reason', () => {
    const cases = readFileSync(at('pkits/expected.tsv'), 'utf8')
      .trim()
      .split('\n')
      .slice(1)
      .map((line) => line.split('\t'));
    const statusFor = (verdict: string) =>
      ({
        ok: 'valid',
        'certificate is not yet valid': 'not_yet_valid',
        'certificate has expired': 'expired',
        'certificate revoked': 'revoked',
      })[verdict] ?? (verdict.includes('CRL') ? 'unknown' : 'untrusted');
    const results = checkCertificates(
      {
        trust: at('pkits/certs/TrustAnchorRootCertificate.crt'),
        pool: at('pkits/certs'),
        crls: at('pkits/crls'),
        at: '2027-01-01T00:00:00Z',
      },
      cases.map(([file]) => at('pkits/certs', file)),
    );
    expect(results).toHaveLength(75);
    expect(results.map(({ status }) => status === 'valid')).toEqual(
      cases.map(([, expected]) => expected === 'valid'),
    );
    expect(results).toMatchObject(
      cases.map(([file, , section, , verdict]) => ({
        file: at('pkits/certs', file),
        // There it is the list's signer that is revoked, so nothing is known of the certificate.
        status: section === '4.4.21' ? 'unknown' : statusFor(verdict),
      })),
    );
  });

  test('the pins are the six national roots, and every public CA chains to one', async () => {
    const [roots, cas] = ['roots.pem', 'intermediates.pem'].map((file) =>
      certificatesIn(readFileSync(at('vietnam-ca', file))),
    );
    expect(roots.map(({ sha256 }) => sha256).sort()).toEqual(nationalTrust.signing.toSorted());
    const bundle = execFileSync('openssl', [
      'crl2pkcs7',
      '-nocrl',
      '-certfile',
      at('vietnam-ca/roots.pem'),
    ]);
    expect(certificatesIn(bundle).map(({ sha256 }) => sha256)).toEqual(
      roots.map(({ sha256 }) => sha256),
    );
    expect(cas).toHaveLength(75);
    const index = JSON.parse(readFileSync(at('vietnam-ca/index.json'), 'utf8'));
    for (const ca of cas) {
      const { file, hash, verifyAt } = index.find(({ sha256 }) => sha256 === ca.sha256);
      const [path] = await pathsFrom(crypto.subtle, ca, {
        roots: nationalTrust.signing,
        pool: roots,
      });
      expect(faultInPath(path, new Date(verifyAt * 1000))?.code, file).toBe(
        hash === 'sha1' ? 'weak_hash' : undefined,
      );
    }
  });

  test('three real company certificates are refused as expired', () => {
    const results = checkCertificates(
      { trust: at('vietnam-ca/roots.pem'), pool: at('vietnam-ca/intermediates') },
      ['easyca_expired-2024-07-28', 'fpt_expired-2021-11-22', 'viettel_expired-2023-02-03'].map(
        (name) => at('vietnam-ca/expired-organisations', `company-under-${name}.pem`),
      ),
    );
    expect(results.map(({ status }) => status)).toEqual(['expired', 'expired', 'expired']);
    expect(results[0].reason).toBe('“CÔNG TY TNHH SẢN XUẤT THƯƠNG MẠI HÀ TUYÊN” has expired.');
  });
});
