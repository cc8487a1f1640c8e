import { createHash } from 'node:crypto';
import { merkleTree } from '@giaplai/core/anchors/merkle';
import { bodyOf, clause } from '@giaplai/core/body/builders';
import { encodeBody } from '@giaplai/core/body/encoding';
import { acts, signingConsent } from '@giaplai/core/contracts/acts';
import { attestedBytes } from '@giaplai/core/crypto/attestation';
import { canonicalHash } from '@giaplai/core/crypto/canonical';
import { toPem } from '@giaplai/core/crypto/public-keys';
import { examineFiles } from '@giaplai/core/verification/files';
import { verify } from '@giaplai/core/verification/verify';
import { ed25519 } from '@noble/curves/ed25519.js';

const digest = (content) => createHash('sha256').update(content).digest();
export const hashOf = (content) => digest(content).toString('hex');
const keyOf = (name) => toPem('ed25519', ed25519.getPublicKey(digest(name)));

export const ourChain = {
  chainId: 137,
  sender: `0x${'a'.repeat(40)}`,
  formerSenders: [],
  confirmations: 12,
};

export function signatureBy(name, statement, signing) {
  signing ??= {
    method: 'electronic',
    consent: signingConsent,
    drawingSha256: hashOf(`drawing of ${name}`),
  };
  const signingKey = keyOf(name);
  const bytes = attestedBytes(acts.sign(statement, signing), signingKey);
  return {
    signer: { email: `${name}@example.test`, fullName: name, kycMethod: 'ekyc' },
    signing,
    act: {
      signingKey,
      signature: Buffer.from(ed25519.sign(bytes, digest(name))).toString('base64'),
    },
    certificate: null,
    signedAt: '2027-03-01T03:00:00.000Z',
  };
}

/** A contract with a picture and an attachment, then an appendix, then a one-sided claim. */
export function signedContract() {
  const picture = {
    type: 'image',
    attrs: { id: 'p1', sha256: hashOf('logo'), width: 40, height: 40, alt: '' },
  };
  const document = bodyOf([clause('Giá: 4.800.000.000 đồng.')]);
  const files = {
    'body.json': encodeBody({ ...document, content: [...document.content, picture] }, 'salt'),
    'logo.png': 'logo',
    'base.pdf': 'base',
    'báo giá $&.pdf': 'quotation',
    'appendix.json': 'appendix',
    'claim.json': 'breach_claim',
    'an.json': 'drawing of an',
    'binh.json': 'drawing of binh',
    'chi.json': 'drawing of chi',
    'cms.json': 'cms',
  };
  const common = () => ({
    contractId: 'contract',
    attachmentSha256s: [],
    signers: [{ email: 'an@example.test' }, { email: 'binh@example.test' }],
  });
  const event = (type) => ({
    ...common(),
    subject: 'event',
    bodySha256: hashOf(type),
    terms: { type },
  });
  const version = {
    ...common(),
    subject: 'version',
    bodyFormat: 'written',
    bodySha256: hashOf(files['body.json']),
    basePdfSha256: hashOf('base'),
    attachmentSha256s: [hashOf('quotation')],
    terms: { valueVnd: 4_800_000_000 },
  };
  const record = (statement, ...names) => ({
    statement,
    signatures: names.map((name) => signatureBy(name, statement)),
  });
  return {
    files,
    fileNames: new Map(Object.entries(files).map(([name, content]) => [hashOf(content), name])),
    records: [
      record(version, 'an', 'binh'),
      record(event('appendix'), 'binh', 'an'),
      record(event('breach_claim'), 'binh'),
    ],
    signerKeys: ['an', 'binh', 'chi'].map((name) => ({
      email: `${name}@example.test`,
      signingKey: keyOf(name),
    })),
  };
}

/** Links the records as they now stand and puts them under one root, as a server would. */
export function anchored(contract, { chainId, sender } = ourChain) {
  let previousHash = null;
  const hashes = contract.records.map(
    (record) => (previousHash = canonicalHash(Object.assign(record, { previousHash }))),
  );
  const { root, pathOf } = merkleTree(hashes);
  const block = { chainId, sender, blockNumber: 7, blockHash: '0xb10c' };
  const blockTime = '2027-03-01T03:00:12.000Z';
  return {
    ...contract,
    anchors: hashes.map((subjectHash, leafIndex) => ({
      subjectHash,
      previousHash: hashes[leafIndex - 1] ?? null,
      status: 'confirmed',
      txId: '0x7c',
      blockTime,
      inclusion: { ...block, root, leafIndex, treeSize: hashes.length, path: pathOf(leafIndex) },
    })),
    reading: { ...block, blockTime, state: 'mined', data: root, confirmations: 12 },
    chain: ourChain,
  };
}

export async function verified({ files, fileNames, records, anchors, reading, signerKeys, chain }) {
  const source = async ({ sha256 }) => {
    const name = fileNames.get(sha256);
    return { name, content: files[name].fault ?? new Uint8Array(Buffer.from(files[name])) };
  };
  const examined = records.map(async (record, index) => ({
    record,
    anchor: anchors[index],
    reading,
    files: await examineFiles(record, source, { sha256: async (bytes) => digest(bytes) }),
  }));
  return verify({ records: await Promise.all(examined), signerKeys }, { chain });
}
