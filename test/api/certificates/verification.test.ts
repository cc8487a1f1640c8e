import { downloadEvidenceBytes } from '@giaplai/client/certificates/evidence';
import { verifyContract } from '@giaplai/client/verification/verify-contract';
import { assembleCms, signedAttributesFor } from '@giaplai/core/certificates/cms';
import { certificateEndpoints } from '@giaplai/core/certificates/endpoints';
import { decodeEvidence, encodeEvidence } from '@giaplai/core/certificates/evidence';
import { openCms } from '@giaplai/core/certificates/read-cms';
import { nationalTrust } from '@giaplai/core/certificates/roots';
import { checkCertificate } from '@giaplai/core/verification/check-certificate';
import { DAY, HOUR } from '@giaplai/server/clock';
import { expect, onTestFinished, test, vi } from 'vitest';
import { signWithCertificate } from '../../../dev/sample/certificate-steps';
import { agreeContract } from '../../../dev/sample/steps';
import { serverForTests } from '../../support/api-server';
import { certificateOf } from '../../support/scripted-provider';

const { subtle } = crypto;
const server = await serverForTests();
const [an, binh] = [await server.signUp(), await server.signUp()];
const certificate = certificateOf(an, { notAfter: new Date(Date.now() + DAY) });
const state = await signWithCertificate(
  binh,
  await signWithCertificate(an, await agreeContract([an, binh]), { certificate }),
);
const [{ statement }] = state.versions;
const [signature] = state.signatures;
const [evidence, othersEvidence] = await Promise.all(
  state.signatures.map((one) => downloadEvidenceBytes(binh, one).then(decodeEvidence)),
);
const roots = await server.api.call(certificateEndpoints.trustedRoots, {});

const { signed, digest, contentIdentifier, timestampToken } = await openCms(subtle, evidence.cades);
const parts = {
  signedAttributes: signed.bytes,
  signature: signed.signature,
  scheme: 'rsa-pkcs1',
  certificate: certificate.der,
  timestampToken,
};
const withCms = (changes) => ({ evidence: { cades: assembleCms({ ...parts, ...changes }) } });
const later = (ms) => ({
  signature: { signedAt: new Date(Date.parse(signature.signedAt) + ms).toISOString() },
});
const differs = ['certificate_signature_differs'];

test.each([
  ['nothing changed', withCms({}), []],
  [
    'the same text at another value',
    { statement: { terms: { ...statement.terms, valueVnd: 1 } } },
    differs,
  ],
  ['another body', { statement: { bodySha256: '0'.repeat(64) } }, differs],
  ['the other signer’s evidence', { evidence: othersEvidence }, differs],
  [
    'another holder on the record',
    { signature: { certificate: { ...signature.certificate, subject: 'Ai đó' } } },
    differs,
  ],
  ['a changed signature value', withCms({ signature: signed.signature.toReversed() }), differs],
  ['no revocation evidence', { evidence: { ocspResponses: [] } }, ['certificate_unchecked']],
  ['its timestamp taken off', withCms({ timestampToken: undefined }), ['timestamp_differs']],
  [
    'another signature’s timestamp',
    withCms({ timestampToken: (await openCms(subtle, othersEvidence.cades)).timestampToken }),
    ['timestamp_differs'],
  ],
  ['a signing time far from its timestamp', later(HOUR), ['timestamp_differs']],
  [
    'a signing time after the certificate’s end',
    later(2 * DAY),
    ['certificate_invalid', 'timestamp_differs'],
  ],
  [
    'a verifier that trusts the national roots only',
    { roots: nationalTrust },
    ['certificate_root_unknown', 'timestamp_unchecked'],
  ],
  [
    'the two lists of roots swapped',
    { roots: { signing: roots.timestamps, timestamps: roots.signing } },
    ['certificate_root_unknown', 'timestamp_unchecked'],
  ],
])('a certificate signature with %s', async (_, changes, expected) => {
  const findings = await checkCertificate({
    statement: { ...statement, ...changes.statement },
    signature: { ...signature, ...changes.signature },
    evidence: encodeEvidence({ ...evidence, ...changes.evidence }),
    expected: { certificates: { subtle, roots: changes.roots ?? roots } },
  });
  expect(findings.map(({ code }) => code)).toEqual(expected);
});

test('a signature whose attributes name another certificate of the same key is refused', async () => {
  const signedAttributes = signedAttributesFor(digest, certificateOf(an).der, contentIdentifier);
  const bare = certificate.signDigest(
    new Uint8Array(await subtle.digest('SHA-256', signedAttributes)),
  );
  expect(
    await openCms(subtle, assembleCms({ ...parts, signedAttributes, signature: bare })),
  ).toBeNull();
});

test('where no authority is set, a signature is valid without a timestamp', async () => {
  const other = await server.startAnother({
    services: { pki: { ...server.services.pki, timestampUrl: undefined } },
  });
  let unstamped = await agreeContract([an, binh]);
  for (const signer of [an, binh])
    unstamped = await signWithCertificate(
      { ...signer, api: other.api.withToken(signer.token) },
      unstamped,
    );
  expect(unstamped.signatures[0].certificate.timestampedAt).toBeNull();
  expect((await verifyContract(an, unstamped)).signatures.verdict).toBe('valid');
});

test('Field report: Signatures stop verifying when the certificate expires', async () => {
  await server.advance(365 * DAY);
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 365 * DAY });
  server.clock.offsetMs = 0;
  onTestFinished(() => vi.useRealTimers());
  const fetched = vi.spyOn(server.services.pki, 'fetch');

  expect((await verifyContract(binh, state)).signatures).toEqual({
    verdict: 'valid',
    findings: [],
  });
  expect(fetched).not.toHaveBeenCalled();
  await expect(
    signWithCertificate(an, await agreeContract([an, binh]), { certificate }),
  ).rejects.toMatchObject({ code: 'certificate_expired' });
});
