import { randomBytes, randomUUID } from 'node:crypto';
import { postComment } from '@giaplai/client/contracts/comments';
import { openVersion } from '@giaplai/client/contracts/open-version';
import { expect, test } from 'vitest';
import { nodeBasePdfs } from '../../../dev/documents/base-pdfs';
import { approveAll, concludeContract, reviseContract, signAll } from '../../../dev/sample/steps';
import { serverForTests } from '../../support/api-server';
import * as outsider from './outsider';

const { act, fingerprint, fromBase64, fromHex, H, JCS, open, seal, sha256, UUID } = outsider;
const server = await serverForTests();
const [an, binh] = [await server.signUp(), await server.signUp()];
const account = outsider.accountFrom(an.seed);

async function call(method: string, path: string, body?: object) {
  const response = await fetch(`${server.url}/api/v1/contracts/${path}`, {
    method,
    headers: { Authorization: `Bearer ${an.token}` },
    body: Buffer.isBuffer(body) ? body : JSON.stringify(body),
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  if (!response.ok) throw new Error(`${path}: ${bytes}`);
  return response.headers.get('content-type') === 'application/json'
    ? JSON.parse(`${bytes}`)
    : bytes;
}

test("a stranger's code opens what the app sealed, and recomputes what it anchored", async () => {
  const scan = { name: 'scan.tif', mediaType: 'image/tiff', bytes: randomBytes(600_000) };
  const made = await concludeContract([binh, an], { attachments: [scan] });
  await postComment(binh, made, { versionId: made.versions[0].id, text: 'Đã nhận hàng.' });

  const state = await call('GET', made.contract.id);
  const [{ id: recordId, contractId, statement, proposal, sealedManifest }] = state.versions;
  const place = { contractId, recordId, purpose: 'manifest' };
  const { encryptedKey } = state.wrappedKeys.find(({ userId }) => userId === an.user.id);
  const contentKey = await outsider.unwrap(account, place, encryptedKey);
  const manifest = JSON.parse(`${open(contentKey, place, fromBase64(sealedManifest))}`);

  async function download({ id, key, size }, purpose: string) {
    const parts = Math.ceil(size / 524_288);
    const opened = Array.from({ length: parts }, async (_, part) => {
      const envelope = await call('GET', `${contractId}/files/${id}/parts/${part}`);
      return open(fromHex(key), { contractId, recordId: id, purpose, part, parts }, envelope);
    });
    return Buffer.concat(await Promise.all(opened));
  }
  const body = await download(manifest.body, 'written-body');
  expect(`${body}`).toContain('Bên A bán cho Bên B 20 tấn cà phê nhân.');
  expect(sha256(body)).toBe(statement.bodySha256);
  expect(outsider.isValidAct(proposal, { kind: 'propose', statement })).toBe(true);
  expect(scan.bytes.equals(await download(manifest.attachments[0], 'file'))).toBe(true);

  const [{ id, authorId, text }] = state.comments;
  const commentPlace = { contractId, recordId: `${id}/${authorId}//`, purpose: 'comment' };
  expect(`${open(contentKey, commentPlace, fromBase64(text))}`).toBe('{"text":"Đã nhận hàng."}');

  const [{ previousHash, salt, subjectHash }] = state.anchors;
  const signatures = state.signatures.map(({ signer, signing, act, certificate, signedAt }) => ({
    signer,
    signing,
    act,
    certificate,
    signedAt,
  }));
  expect(H({ format: 'giaplai-record-1', statement, signatures, previousHash, salt })).toBe(
    subjectHash,
  );
});

test("a contract that a stranger's code sent is opened in the app, sent again and signed", async () => {
  const nonce = randomBytes(32).toString('hex');
  const contractId = UUID(H({ founderKey: account.signingKey, nonce }));
  const [versionId, contentKey] = [randomUUID(), randomBytes(32)];
  const terms = {
    ...{ title: 'Đơn hàng 1042', type: 'sale', startDate: '2027-03-01' },
    ...{ number: null, valueVnd: null, endDate: null, deadline: null },
    ...{ signInOrder: false, requireVideoKyc: false, requireVerifiedViewers: false },
  };
  const signers = [an, binh].map(({ user }, index) => ({
    ...{ email: user.email, side: 'AB'[index], requireCertificate: false },
    ...{ name: null, organisation: null, taxCode: null, jobTitle: null, authority: null },
  }));
  const parties = signers.map((signer) => ({ ...signer, role: 'signer' }));
  const draft = { nonce, saveId: randomUUID(), replaces: null, sealedContent: '', fileIds: [] };
  await call('POST', `${contractId}/save-draft`, { ...draft, terms, parties });

  const attrs = { id: 'p1', textAlign: null, indent: 0, numbering: 'clause', label: null };
  const content = [{ type: 'text', text: 'Giao 5 tấn gạo.', marks: [{ type: 'bold' }] }];
  const document = {
    type: 'doc',
    attrs: { language: 'vi' },
    content: [{ type: 'paragraph', attrs, content }],
  };
  const bytes = JCS({ format: 'giaplai-body-1', document, salt: randomBytes(32).toString('hex') });
  const [id, key] = [randomUUID(), randomBytes(32).toString('hex')];
  const body = { id, key, name: 'body', mediaType: '', size: bytes.length, sha256: sha256(bytes) };
  const envelope = seal(fromHex(key), { contractId, recordId: id, purpose: 'written-body' }, bytes);
  await call('PUT', `${contractId}/files/${id}/parts/0?parts=1`, envelope);

  const place = { contractId, recordId: versionId, purpose: 'manifest' };
  async function keysFor({ id: userId, email, ...person }) {
    const pin = {
      kind: 'pin',
      contractId,
      email,
      fingerprint: fingerprint(person),
      isReviewer: false,
    };
    const encryptedKey = await outsider.wrap(person.publicKey, place, contentKey);
    return {
      pins: [{ userId, act: act(account, pin) }],
      keys: [{ versionId, eventId: null, userId, fingerprint: pin.fingerprint, encryptedKey }],
    };
  }
  const statement = {
    ...{ format: 'giaplai-statement-1', subject: 'version', contractId, versionId, terms, signers },
    ...{ versionNumber: 1, bodyFormat: 'written', bodySha256: body.sha256 },
    ...{ basePdfSha256: null, attachmentSha256s: [] },
  };
  const manifest = JCS({ body, images: [], attachments: [], basePdf: null });
  const { people } = await call('POST', `${contractId}/propose`, {
    ...{ basedOn: null, statement, encryptedBodyRef: id, fileIds: [], newViewers: [] },
    ...(await keysFor(an.user)),
    act: act(account, { kind: 'propose', statement }),
    sealedManifest: seal(contentKey, place, manifest).toString('base64'),
  });
  const invitee = people.find(({ email }) => email === binh.user.email);
  const sent = await call('POST', `${contractId}/share-keys`, await keysFor(invitee));

  expect((await openVersion(binh, sent, versionId)).body).toEqual({
    format: 'written',
    images: [],
    document,
  });
  const apps = [an, binh].map((person) => ({ ...person, basePdfs: nodeBasePdfs(server.url) }));
  await expect(approveAll(apps, sent)).rejects.toMatchObject({ code: 'base_pdf_missing' });
  const signed = await signAll(
    apps,
    await approveAll(apps, await reviseContract(apps[1], sent, {})),
  );
  expect(signed.contract.status).toBe('in_force');
});
