import { spawnSync } from 'node:child_process';
import { X509Certificate } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { downloadEvidenceBytes } from '@giaplai/client/certificates/evidence';
import { assembleSignedPdf } from '@giaplai/client/pdf/signed-pdf';
import { loadSignedPdfSource } from '@giaplai/client/pdf/signed-pdf-source';
import { storedFilesOf } from '@giaplai/client/verification/stored-files';
import { readCertificate } from '@giaplai/core/certificates/certificate';
import { readCrls } from '@giaplai/core/certificates/crl';
import { decodeEvidence } from '@giaplai/core/certificates/evidence';
import { certificatesIn } from '@giaplai/core/certificates/files';
import { ocspRequestFor } from '@giaplai/core/certificates/ocsp';
import { oids } from '@giaplai/core/certificates/oids';
import {
  openTimestamp,
  timestampRequestFor,
  timestampTokenIn,
} from '@giaplai/core/certificates/timestamp';
import { expect, test } from 'vitest';
import { testAuthority } from '../../dev/certificates/authority';
import { sharedRsaKey } from '../../dev/certificates/keys';
import { extensions } from '../../dev/certificates/make-certificate';
import { nodeResources } from '../../dev/documents/resources';
import { signWithCertificate } from '../../dev/sample/certificate-steps';
import { agreeContract, signAll } from '../../dev/sample/steps';
import { ca, crlBy, judged, leafWith, now, root } from '../core/certificates/pki';
import { serverForTests } from '../support/api-server';
import { certificateOf } from '../support/scripted-provider';
import { qpdfComplaints, validSigners } from './pdf-tools';

const server = await serverForTests({ basePdfs: true });

function openssl(command: string, files: Record<string, Uint8Array | string>) {
  for (const [name, bytes] of Object.entries(files))
    writeFileSync(join(server.dataDir, name), bytes);
  const { status, stderr } = spawnSync('openssl', [...command.split(' '), 'out'], {
    cwd: server.dataDir,
    encoding: 'utf8',
  });
  if (status !== 0) throw new Error(stderr);
  return readFileSync(join(server.dataDir, 'out'));
}
const pem = (der: Uint8Array) => new X509Certificate(der).toString();
const withKey = ({ der, privateKey }) =>
  pem(der) + privateKey.export({ type: 'pkcs8', format: 'pem' });

test('Field report: Accents in the certificate corrupt the signature; A later signature breaks or removes an earlier one', async () => {
  const names = ['Nguyễn Thị Ánh', 'Lê Thị Hòa', 'Trần Văn Đức', 'Phạm Quốc Cường'];
  const signers = await Promise.all(names.map((fullName) => server.signUp({ fullName })));
  const [anh, hoa, duc, cuong] = signers;
  let state = await signAll([hoa], await signWithCertificate(anh, await agreeContract(signers)));
  state = await signWithCertificate(cuong, state, { scheme: 'rsa-pss' });
  state = await signWithCertificate(duc, state, { certificate: certificateOf(duc, { key: 'ec' }) });
  expect(state.contract.status).toBe('in_force');

  const { content: body } = await storedFilesOf(
    hoa,
    state,
    state.anchors[0],
  )({ role: 'body', index: 0, sha256: '' });
  for (const signature of state.signatures.filter(({ certificate }) => certificate)) {
    const { cades } = decodeEvidence(await downloadEvidenceBytes(hoa, signature));
    const verify = (content) =>
      openssl(
        'cms -verify -cades -binary -inform DER -in cades -content content -CAfile root -out',
        { cades, content, root: pem(testAuthority.root) },
      );
    expect(verify(body)).toEqual(Buffer.from(body));
    expect(() => verify(body.subarray(1))).toThrow('Verification failure');
  }

  const pdf = await assembleSignedPdf(await loadSignedPdfSource(hoa, state), nodeResources());
  expect(validSigners(pdf)).toEqual(['Nguyễn Thị Ánh', 'Phạm Quốc Cường', 'Trần Văn Đức']);
  expect(qpdfComplaints(pdf)).toEqual([]);
});

test.each([
  ['V', '', 'valid'],
  ['R', '260101000000Z', 'revoked'],
  ['R', '260101000000Z,certificateHold', 'suspended'],
])(
  'OpenSSL’s OCSP responder takes our request, and we take its answer %s %s',
  async (mark, revocation, expected) => {
    const leaf = leafWith();
    const responder = leafWith({
      name: 'OCSP',
      privateKey: sharedRsaKey(),
      extensions: [extensions.onlyFor(oids.ocspSigning)],
    });
    const answer = openssl(
      'ocsp -index index -CA ca -rsigner responder -resp_key_id -reqin request -respout',
      {
        index: `${mark}\t490101000000Z\t${revocation}\t${leaf.serial.toUpperCase()}\tunknown\t/CN=leaf\n`,
        ca: pem(ca.der),
        responder: withKey(responder),
        request: ocspRequestFor(readCertificate(leaf.der), readCertificate(ca.der)),
      },
    );
    expect(await judged(leaf, { trusted: ca, crls: [], ocsp: [answer], at: new Date() })).toBe(
      expected,
    );
  },
);

test.each(['sha1', 'sha256'])(
  'we take a timestamp from OpenSSL, its certificate named by %s',
  async (hash) => {
    const authority = leafWith({
      issuer: root,
      privateKey: sharedRsaKey(),
      extensions: [extensions.onlyFor(oids.timeStamping)],
    });
    const [signature, nonce] = [Uint8Array.of(1, 2, 3), 2n ** 64n - 2n];
    const answer = openssl(
      'ts -reply -config config -section tsa -queryfile query -signer signer -inkey signer -out',
      {
        config: `[tsa]\nserial=serial\nsigner_digest=sha256\ndefault_policy=2.999.1\ndigests=sha256\nclock_precision_digits=3\ness_cert_id_alg=${hash}\n`,
        query: timestampRequestFor(signature, nonce),
        signer: withKey(authority),
      },
    );
    const trusted = readCertificate(root.der);
    const grounds = {
      subtle: crypto.subtle,
      at: now,
      roots: [trusted.sha256],
      pool: [trusted],
      crls: readCrls([crlBy(root)]),
    };
    expect(await openTimestamp(timestampTokenIn(answer), signature, grounds)).toMatchObject({
      nonce,
      authority: { status: 'valid' },
    });
  },
);

test.each(['DER', 'PEM'])(
  'a PKCS #7 bundle in %s gives back its certificates byte for byte',
  (form) => {
    const bundle = openssl(`crl2pkcs7 -nocrl -certfile both -outform ${form} -out`, {
      both: pem(root.der) + pem(ca.der),
    });
    expect(certificatesIn(bundle).map(({ der }) => der)).toEqual([root.der, ca.der]);
  },
);
