import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { draftRefOf, newDraftRef, openDraft, saveDraft } from '@giaplai/client/contracts/drafts';
import { openVersion } from '@giaplai/client/contracts/open-version';
import { proposeVersion } from '@giaplai/client/contracts/propose';
import type { Device } from '@giaplai/client/device';
import { downloadFile } from '@giaplai/client/files/download';
import { sealFile, sendUpload, uploadFile } from '@giaplai/client/files/upload';
import { apiPrefix } from '@giaplai/core/api/endpoint';
import { contractEndpoints } from '@giaplai/core/contracts/endpoints';
import { fileEndpoints } from '@giaplai/core/files/endpoints';
import { envelopeOverheadBytes, limits } from '@giaplai/core/limits';
import { DAY } from '@giaplai/server/clock';
import { openFileStore } from '@giaplai/server/files/open-store';
import { storeServerFile } from '@giaplai/server/files/server-files';
import { expect, test, vi } from 'vitest';
import { draftContract, reviseContract, sendContract } from '../../../dev/sample/steps';
import { serverForTests } from '../../support/api-server';
import { intercepting, outcomeOf, textFile } from './helpers';

const server = await serverForTests();
const [an, binh] = [await server.signUp(), await server.signUp()];
const pdfOf = (size: number) => ({
  name: 'a.pdf',
  mediaType: 'application/pdf',
  bytes: randomBytes(size),
});
const putPart = ({ api }: Device, input: object, bytes: Uint8Array = new Uint8Array(100)) =>
  outcomeOf(
    api.call(
      fileEndpoints.uploadPart,
      { fileId: randomUUID(), part: 0, parts: 1, ...input },
      { bytes },
    ),
  );
const isOnDisk = async ({ id }: { id: string }) =>
  (await readdir(server.dataDir, { recursive: true })).some((path) => path.includes(id));

test('Field report: Large files stall', async () => {
  const pdf = pdfOf(limits.fileBytes);
  const state = await sendContract([an, binh], { pdf });
  const { body } = await openVersion(binh, state, state.versions[0].id);
  expect(pdf.bytes.equals(await downloadFile(binh, state.contract.id, body.file))).toBe(true);

  const upload = vi.fn();
  const watched = intercepting(an, 'uploadFilePart', upload);
  await expect(sendContract([watched, binh], { pdf: pdfOf(limits.fileBytes + 1) })).rejects.toThrow(
    '20 MB',
  );
  expect(upload).not.toHaveBeenCalled();
});

test('the server refuses a part that is too large, empty or out of range', async () => {
  const { contractId } = newDraftRef(an);
  const tooLarge = new Uint8Array(limits.partBytes + envelopeOverheadBytes + 1);
  expect(await putPart(an, { contractId }, tooLarge)).toBe('request_too_large');
  expect(await putPart(an, { contractId }, new Uint8Array())).toBe('invalid_input');
  expect(await putPart(an, { contractId, part: 1 })).toBe('invalid_input');
  expect(await putPart(an, { contractId, parts: 65 })).toBe('file_too_large');
  expect(await putPart(await server.signUp({ verified: false }), { contractId })).toBe(
    'identity_required',
  );
});

test('a file that the store failed to take is not whole until its upload is resumed', async () => {
  const draft = await draftContract([an]);
  const upload = await sealFile(an.crypto, draft.contract.id, pdfOf(2 * limits.partBytes));
  const content = { ...(await openDraft(an, draft)), attachments: [upload.file] };
  vi.spyOn(server.services.files, 'put').mockRejectedValueOnce(new Error('The disk is full.'));
  expect(await outcomeOf(sendUpload(an, upload))).toBe('server_error');
  expect(await outcomeOf(saveDraft(an, draftRefOf(draft), content))).toBe('file_incomplete');
  await sendUpload(an, upload);
  await saveDraft(an, draftRefOf(draft), content);
  expect(await downloadFile(an, draft.contract.id, upload.file)).toHaveLength(2 * limits.partBytes);
});

test('uploads that stall or hang up hold up no other', async () => {
  const { contractId } = newDraftRef(an);
  const stalled = Array.from({ length: 40 }, () =>
    request(
      `${server.url}${apiPrefix}/contracts/${contractId}/files/${randomUUID()}/parts/0?parts=1`,
      {
        method: 'PUT',
        headers: { Authorization: `Bearer ${an.token}`, 'Content-Length': 100 },
      },
    ).on('error', () => {}),
  );
  await Promise.all(stalled.map((upload) => new Promise((sent) => upload.write('x', sent))));
  for (const upload of stalled.splice(20)) upload.destroy();
  expect(await putPart(an, { contractId })).toBe('ok');

  const answers = await Promise.all(
    stalled.map((upload) => once(upload.end('x'.repeat(99)), 'response')),
  );
  expect(answers.map(([{ statusCode }]) => statusCode)).toEqual(Array(20).fill(200));
  const parts = server.db.selectFrom('fileParts').where('contractId', '=', contractId);
  expect(await parts.selectAll().execute()).toHaveLength(21);
});

test('in a burst of uploads, no part takes any bytes of another', async () => {
  const { contractId } = newDraftRef(an);
  const parts = Array.from({ length: 40 }, (_, at) => ({
    ref: { contractId, fileId: randomUUID(), part: 0 },
    bytes: randomBytes(100_000 - at * 1000),
  }));
  await Promise.all(parts.map(({ ref, bytes }) => putPart(an, ref, bytes)));
  for (const { ref, bytes } of parts)
    expect(bytes.equals(await an.api.call(fileEndpoints.downloadPart, ref))).toBe(true);
});

test('nobody can replace a part, and a revision carries a file over without a new upload', async () => {
  const sent = await sendContract([an, binh], { attachments: [textFile('Bảng giá')] });
  const contractId = sent.contract.id;
  const [file] = (await openVersion(an, sent, sent.versions[0].id)).attachments;
  for (const person of [an, binh]) {
    expect(await putPart(person, { contractId, fileId: file.id })).toBe('id_taken');
    expect(await putPart(person, { contractId, fileId: file.id, part: 1, parts: 2 })).toBe(
      'id_taken',
    );
  }
  const revised = await reviseContract(binh, sent, {});
  expect((await openVersion(an, revised, revised.versions[1].id)).attachments).toEqual([file]);
  expect(await downloadFile(binh, contractId, file)).toEqual(textFile('Bảng giá').bytes);
});

test('a command cannot name another contract’s file, or one that someone else has not sent', async () => {
  const [state, other] = [await sendContract([an, binh]), await sendContract([an, binh])];
  const unsent = await uploadFile(an, state.contract.id, textFile('Chưa gửi'));
  expect(await outcomeOf(downloadFile(binh, state.contract.id, unsent))).toBe('not_found');
  for (const id of [other.versions[0].encryptedBodyRef, unsent.id]) {
    const thief = intercepting(binh, 'propose', (send) => send({ fileIds: [id] }));
    expect(await outcomeOf(reviseContract(thief, state, {}))).toBe('file_incomplete');
  }
});

test('readers download a file of the server’s own', async () => {
  const contractId = (await sendContract([an, binh])).contract.id;
  const bytes = randomBytes(limits.partBytes + 1);
  const fileId = await storeServerFile(server.services, server.db, contractId, bytes);
  const parts = [0, 1].map((part) =>
    binh.api.call(fileEndpoints.downloadPart, { contractId, fileId, part }),
  );
  expect(Buffer.concat(await Promise.all(parts)).equals(bytes)).toBe(true);
});

test('unused uploads count against a quota and are deleted; files in use stay', async () => {
  const attachments = [textFile('Giữ'), textFile('Bỏ')];
  const drafts = await Promise.all([1, 2, 3].map(() => draftContract([an, binh], { attachments })));
  const [sent, deleted, untouched] = await Promise.all(drafts.map((draft) => openDraft(an, draft)));
  const [kept, dropped] = sent.attachments;
  const content = { ...sent, attachments: [kept] };
  await proposeVersion(an, { contractId: drafts[0].contract.id, basedOn: null, content });
  await an.api.call(contractEndpoints.deleteDraft, { contractId: drafts[1].contract.id });

  const hoarder = await server.signUp();
  const largest = { contractId: newDraftRef(hoarder).contractId, parts: 64 };
  const outcomes = await Promise.all(Array.from({ length: 66 }, () => putPart(hoarder, largest)));
  expect(outcomes.filter((outcome) => outcome !== 'ok')).toEqual(
    Array(2).fill('upload_quota_reached'),
  );

  const files = [kept, untouched.attachments[0], dropped, deleted.attachments[0]];
  await server.advance(2 * DAY);
  expect(await Promise.all(files.map(isOnDisk))).toEqual([true, true, true, false]);
  await server.advance(13 * DAY);
  expect(await Promise.all(files.map(isOnDisk))).toEqual([true, true, false, false]);
  expect(await putPart(hoarder, largest)).toBe('ok');
});

test('a folder that cannot be written is found at start, and its setting named', async () => {
  await expect(openFileStore({ FILES_DIR: import.meta.filename })).rejects.toThrow('FILES_DIR');
});
