import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { grantCourtAccess } from '@giaplai/client/contracts/court';
import { fetchContract } from '@giaplai/client/contracts/sharing';
import { verifierRelyingOn } from '@giaplai/client/evidence/app-verifier';
import { exportPackage } from '@giaplai/client/evidence/export-package';
import { openPackage } from '@giaplai/client/evidence/open-package';
import { verifyPackage } from '@giaplai/client/evidence/verify-package';
import { pageTexts } from '@giaplai/client/pdf/page-texts';
import { loadSignedPdfSource } from '@giaplai/client/pdf/signed-pdf-source';
import { merkleTree } from '@giaplai/core/anchors/merkle';
import { canonicalBytes } from '@giaplai/core/crypto/canonical';
import { wordFinding } from '@giaplai/core/verification/findings';
import { placedFindings } from '@giaplai/core/verification/placed-findings';
import { DAY } from '@giaplai/server/clock';
import { partKey } from '@giaplai/server/files/part-key';
import { expect, onTestFinished, test, vi } from 'vitest';
import { testAuthority } from '../../../dev/certificates/authority';
import { nodeResources } from '../../../dev/documents/resources';
import { concludeContract } from '../../../dev/sample/steps';
import { jsonIn, signedAgain, tools, without } from './packages';
import { story } from './story';

const { node, server, anh, duc, anchored, state } = await story();
const exported = await exportPackage(duc, state, tools);
const members = await openPackage(exported.bytes, tools);
const verifier = await verifierRelyingOn(server, tools);

async function findingsOn(file) {
  const bytes = file instanceof Map ? await tools.zip([...file]) : file;
  const { verification } = await verifyPackage(bytes, verifier);
  return placedFindings(verification).map(({ finding }) => finding);
}

function withByteChanged(path) {
  const bytes = Uint8Array.from(members.get(path));
  bytes[bytes.length >> 1] ^= 1;
  return new Map([...members, [path, bytes]]);
}

test('a package verifies, and holds the very PDF that a party downloads', async () => {
  expect(await findingsOn(exported.bytes)).toEqual([]);
  expect(await findingsOn(await signedAgain(duc, members))).toEqual([]);
  const downloaded = await tools.assembleSignedPdf(await loadSignedPdfSource(anh, state));
  expect(Buffer.compare(members.get('signed.pdf'), downloaded)).toBe(0);
  expect(Buffer.from(downloaded).includes('ETSI.CAdES.detached')).toBe(true);
  expect([...members.keys()].filter((path) => path.includes('attachments'))).toEqual([
    'records/0001/attachments/01-Bao-gia-dot-1.txt',
    'records/0002/attachments/01-file.txt',
  ]);
});

test('the report has the conversion mark, contents, page numbers and every file’s hash', async () => {
  const pages = await pageTexts(members.get('report.pdf'), nodeResources().pdfjs);
  expect(pages[0]).toMatch(
    /BẢN CHUYỂN ĐỔI TỪ THÔNG ĐIỆP DỮ LIỆU.*Người chuyển đổi: Trần Văn Đức.*MỤC LỤC/s,
  );
  pages.forEach((page, index) => expect(page).toContain(`${index + 1}/${pages.length}`));
  const [, ...hashes] = Buffer.from(members.get('SHA256SUMS'))
    .toString()
    .match(/^\w{64}/gm);
  for (const shown of [
    ...hashes,
    'Giao hàng chậm 12 ngày.',
    '1.800.000.000 VND',
    'Báo giá: đợt 1.txt',
    state.anchors[2].txId,
  ])
    expect(pages.join()).toContain(shown);
});

test('one changed byte in any file fails verification, and that file is named', async () => {
  expect(members.size).toBeGreaterThan(40);
  for (const path of members.keys()) {
    const differences = (await findingsOn(withByteChanged(path))).filter(({ code }) =>
      code.endsWith('_differs'),
    );
    expect(differences.map((finding) => wordFinding(finding, 'en')).join()).toContain(`“${path}”`);
  }
});

test('an event dropped from the middle is found, also under a new manifest', async () => {
  const shorter = without(members, 'records/0002');
  expect(await findingsOn(shorter)).toContainEqual({
    code: 'file_missing',
    about: 'records/0002/record.json',
  });
  expect(await findingsOn(await signedAgain(duc, shorter))).toEqual([{ code: 'link_broken' }]);
});

test('swapped signatures are named, also under a new manifest', async () => {
  const path = 'records/0002/record.json';
  const record = jsonIn(members, path);
  const [first, second] = record.signatures;
  const signatures = [
    { ...second, signer: first.signer },
    { ...first, signer: second.signer },
  ];
  const forged = await signedAgain(duc, members, [
    [path, canonicalBytes({ ...record, signatures })],
  ]);
  expect(await findingsOn(forged)).toEqual(
    expect.arrayContaining([
      { code: 'signature_swapped', about: anh.user.email },
      { code: 'signature_swapped', about: duc.user.email },
      { code: 'record_differs' },
    ]),
  );
});

test('an exporter cannot vouch for a doctored signed PDF', async () => {
  const source = await loadSignedPdfSource(duc, state);
  const [first, second] = source.signers;
  const doctored = [
    Buffer.concat([members.get('signed.pdf'), Buffer.from('% one more update')]),
    source.basePdf,
    await tools.assembleSignedPdf({
      ...source,
      signers: [first, { ...second, signer: { fullName: 'Người khác' } }],
    }),
    await tools.assembleSignedPdf({ ...source, signers: [{ ...first, pades: null }, second] }),
  ];
  for (const pdf of doctored) {
    const forged = await signedAgain(duc, members, [['signed.pdf', pdf]]);
    expect(await findingsOn(forged)).toEqual([{ code: 'file_differs', about: 'signed.pdf' }]);
  }
  const update = 'records/0001/signature-01/pdf-update.bin';
  const unsigned = await signedAgain(duc, withByteChanged(update), [['signed.pdf', doctored[3]]]);
  expect(await findingsOn(unsigned)).toContainEqual({ code: 'file_differs', about: update });
});

test('an exporter cannot add an attachment, and a stranger cannot be an exporter', async () => {
  const about = 'records/0001/attachments/02-Phu-luc.pdf';
  const added = await signedAgain(duc, members, [[about, Buffer.from('%PDF-')]]);
  expect(await findingsOn(added)).toEqual([{ code: 'file_unexpected', about }]);
  expect(
    await findingsOn(await signedAgain(await server.signUp(), withByteChanged('report.pdf'))),
  ).toEqual([{ code: 'exporter_unknown', about: duc.user.email }]);
});

test('a self-consistent package from other keys, anchored from another address, differs', async () => {
  const forgers = [
    await server.signUp({ fullName: anh.user.fullName }),
    await server.signUp({ fullName: duc.user.fullName }),
  ];
  const forged = await anchored(forgers[0], await concludeContract(forgers));
  const { root } = merkleTree([forged.anchors[0].subjectHash]);
  const sender = `0x${'b'.repeat(40)}`;
  await node.rpc('anvil_setBalance', sender, '0xffffffffffffffff');
  await node.rpc('anvil_impersonateAccount', sender);
  const txId = await node.rpc('eth_sendTransaction', {
    from: sender,
    to: sender,
    data: `0x${root}`,
  });
  await node.rpc('anvil_mine', 2);
  const mined = await node.chain.read(txId);
  const inclusion = { ...mined, root, leafIndex: 0, treeSize: 1, path: [] };
  const anchors = [{ ...forged.anchors[0], txId, blockTime: mined.blockTime, inclusion }];
  const { bytes } = await exportPackage(forgers[0], { ...forged, anchors }, tools);

  expect(await findingsOn(bytes)).toEqual([{ code: 'other_sender', about: sender }]);
  const gullible = { ...verifier, expected: { chain: { ...node.chain.network, sender } } };
  expect((await verifyPackage(bytes, gullible)).verification.verdict).toBe('valid');
});

test('Field report: Signatures stop verifying when the certificate expires', async () => {
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 365 * DAY });
  onTestFinished(() => vi.useRealTimers());
  expect(Date.parse(state.signatures[0].certificate.notAfter)).toBeLessThan(Date.now());
  expect(await findingsOn(exported.bytes)).toEqual([]);
});

test('a court reviewer exports a package that verifies', async () => {
  const judge = await server.signUp({ role: 'court' });
  await grantCourtAccess(anh, state.contract.id, {
    reviewerEmail: judge.user.email,
    caseNumber: '15/2027/TLST-KDTM',
  });
  const { bytes } = await exportPackage(
    judge,
    await fetchContract(judge, state.contract.id),
    tools,
  );
  expect(await findingsOn(bytes)).toEqual([]);
});

test('an event’s file that never opens is left out, and the contract’s own record still verifies', async () => {
  const key = partKey({
    contractId: state.contract.id,
    fileId: state.events[0].attachmentRef,
    part: 0,
  });
  const stored = await server.services.files.get(key);
  stored[40] ^= 1;
  await server.services.files.put(key, stored);
  const { bytes, leftOut } = await exportPackage(anh, state, tools);
  expect(leftOut).toEqual(['records/0002/attachments/01-file.txt']);
  const { verification } = await verifyPackage(bytes, verifier);
  expect(verification.records.map(({ verdict }) => verdict)).toEqual(['valid', 'differs', 'valid']);
});

test('with the server stopped, the command reads the chain itself and exits 0 only when all hold', async () => {
  await server.stopServing();
  const files = {
    'hồ sơ.zip': exported.bytes,
    'changed.zip': await tools.zip([
      ...withByteChanged('signed.pdf'),
      ['\x1b[2J', new Uint8Array()],
    ]),
    'root.der': testAuthority.root,
    'tsa.der': testAuthority.timestampRoot,
  };
  for (const [name, bytes] of Object.entries(files))
    await writeFile(join(server.dataDir, name), bytes);
  const run = (...args) =>
    new Promise((resolve) => {
      const env = { ...process.env, INIT_CWD: server.dataDir };
      execFile(
        process.execPath,
        ['--import', 'tsx', 'scripts/verify/main.ts', ...args],
        { env },
        (error, out, err) => resolve({ code: error?.code ?? 0, text: out + err }),
      );
    });
  const settings = [
    '--rpc',
    node.url,
    '--sender',
    node.chain.network.sender,
    '--trust',
    'root.der',
    '--trust-timestamps',
    'tsa.der',
  ];

  expect(await run('hồ sơ.zip', ...settings)).toEqual({
    code: 0,
    text: expect.stringMatching(
      /^Document: +Matches\nSignatures: Matches\nBlockchain: Matches\n.*Later events may exist/s,
    ),
  });
  expect(await run('changed.zip', ...settings)).toEqual({
    code: 1,
    text: expect.stringMatching(
      /^Document: +Differs.*“signed\.pdf” does not match.*“\?\[2J” does not belong/s,
    ),
  });
  expect(await run('hồ sơ.zip')).toEqual({
    code: 2,
    text: expect.stringMatching(
      /Signatures: Could not check\nBlockchain: Could not check.*--rpc.*--trust/s,
    ),
  });
  expect(await run('absent.zip')).toEqual({
    code: 3,
    text: 'absent.zip cannot be read (ENOENT).\n',
  });
});
