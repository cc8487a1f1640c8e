import { openVersion } from '@giaplai/client/contracts/open-version';
import { uploadFile } from '@giaplai/client/files/upload';
import { lookUpContract } from '@giaplai/client/verification/look-up';
import { verifyContract } from '@giaplai/client/verification/verify-contract';
import { anchorEndpoints } from '@giaplai/core/anchors/endpoints';
import { lookUpCode } from '@giaplai/core/anchors/look-up';
import { aspects } from '@giaplai/core/verification/verify';
import { partKey } from '@giaplai/server/files/part-key';
import { expect, test } from 'vitest';
import {
  agreeContract,
  approveAll,
  recordEvent,
  reviseContract,
  signAll,
} from '../../../dev/sample/steps';
import { stage } from './stage';

const pdf = (name) => ({
  name,
  mediaType: 'application/pdf',
  bytes: new TextEncoder().encode(`%PDF-1.7 ${name}`),
});
const verdictsOf = (verification) => aspects.map((aspect) => verification[aspect].verdict);

test('a contract and its events verify for a signer and a viewer, once their anchors confirm', async () => {
  const day = await stage();
  const viewer = await day.server.signUp();
  const [an, binh] = day.signers;
  let state = await day.conclude({ viewers: [viewer], attachments: [pdf('báo giá.pdf')] });
  state = await recordEvent([an, binh], state, {
    terms: { type: 'appendix' },
    attachments: [await uploadFile(an, state.contract.id, pdf('phụ lục.pdf'))],
  });
  state = await recordEvent([binh], state, { terms: { type: 'breach_claim' } });
  expect(verdictsOf(await verifyContract(binh, state))).toEqual(['valid', 'valid', 'unchecked']);

  await day.mine();
  await day.mine();
  state = await day.reload(state);
  for (const reader of [an, viewer]) {
    const { records } = await verifyContract(reader, state);
    expect(records.map(({ verdict }) => verdict)).toEqual(['valid', 'valid', 'valid']);
  }

  const withoutAppendix = { ...state, anchors: [state.anchors[0], state.anchors[2]] };
  expect((await verifyContract(an, withoutAppendix)).chain.findings).toEqual([
    { code: 'link_broken' },
  ]);
  const otherFounder = {
    ...state,
    contract: { ...state.contract, founderKey: binh.keys.signingKey },
  };
  expect(verdictsOf(await verifyContract(an, otherFounder))).toEqual([
    'valid',
    'unchecked',
    'valid',
  ]);
  await day.stopNode();
  expect(verdictsOf(await verifyContract(an, state))).toEqual(['valid', 'valid', 'unchecked']);
});

test('a claim made before the last signature starts the chain of records', async () => {
  const day = await stage();
  let state = await agreeContract(day.signers);
  state = await recordEvent([day.signers[1]], state, { terms: { type: 'breach_claim' } });
  await signAll(day.signers, state);
  await day.server.runDueJobs();
  await day.mine();
  await day.mine();
  state = await day.reload(state);
  expect(state.anchors.map(({ eventId }) => eventId)).toEqual([state.events[0].id, null]);
  expect((await verifyContract(day.signers[0], state)).verdict).toBe('valid');
});

test('a damaged written body is called the text, and not by a file name', async () => {
  const day = await stage();
  const [an] = day.signers;
  const state = await day.reload(await day.conclude({}));
  const { bodyFile } = await openVersion(an, state, state.contract.currentVersionId);
  const { files } = day.server.services;
  const key = partKey({ contractId: state.contract.id, fileId: bodyFile.id, part: 0 });
  const stored = await files.get(key);
  await files.put(key, stored.with(40, stored[40] ^ 1));
  expect((await verifyContract(an, state)).document.findings).toEqual([{ code: 'text_differs' }]);
});

test('a changed byte in the file store names the file, and one out of reach is only unchecked', async () => {
  const day = await stage();
  const [an] = day.signers;
  const signed = await day.conclude({
    pdf: pdf('hợp đồng.pdf'),
    attachments: [pdf('báo giá.pdf')],
  });
  await day.mine();
  const state = await day.reload(signed);
  const { files } = day.server.services;
  const { bodyFile, attachments } = await openVersion(an, state, state.contract.currentVersionId);

  for (const { id: fileId, name } of [bodyFile, attachments[0]]) {
    const key = partKey({ contractId: state.contract.id, fileId, part: 0 });
    const stored = await files.get(key);
    await files.put(
      key,
      stored.map((byte, index) => (index === 40 ? byte ^ 1 : byte)),
    );
    const changed = await verifyContract(an, state);
    expect(verdictsOf(changed)).toEqual(['differs', 'valid', 'valid']);
    expect(changed.document.findings).toEqual([{ code: 'file_differs', about: name }]);
    await files.put(key, stored);
  }

  const signedOut = { ...an, api: day.server.api.withToken('expired') };
  expect(verdictsOf(await verifyContract(signedOut, state))).toEqual([
    'unchecked',
    'unchecked',
    'valid',
  ]);
});

test('the look-up shows a stranger hashes and anchors, for the signed version only', async () => {
  const day = await stage();
  const { api, url } = day.server;
  const first = await agreeContract(day.signers, { pdf: pdf('mẫu công khai.pdf') });
  const agreed = await approveAll(
    day.signers,
    await reviseContract(day.signers[1], first, { terms: { valueVnd: 7 } }),
  );
  const [replacedCode, code] = agreed.versions.map(({ statement }) => lookUpCode(statement));
  await expect(lookUpContract(api, code)).rejects.toMatchObject({ code: 'not_found' });

  await signAll(day.signers, agreed);
  await day.server.runDueJobs();
  expect((await lookUpContract(api, code)).chain.verdict).toBe('unchecked');
  await day.mine();
  const { subjectHash, txId, blockTime, inclusion } = await day.anchorOf(agreed);
  const bodySha256 = agreed.versions[1].sha256;
  expect(await (await fetch(`${url}/api/v1/look-ups/${code}`)).json()).toEqual({
    bodySha256,
    basePdfSha256: agreed.versions[1].statement.basePdfSha256,
    attachmentSha256s: [],
    subjectHash,
    anchors: [{ subjectHash, previousHash: null, status: 'confirmed', txId, blockTime, inclusion }],
  });
  expect(
    (await lookUpContract(api, code.toUpperCase().replace(/.{4}/g, '$& '))).chain.verdict,
  ).toBe('valid');
  for (const guess of [
    replacedCode,
    bodySha256,
    bodySha256.slice(0, 32),
    agreed.contract.id,
    '../chain',
  ])
    await expect(lookUpContract(api, guess)).rejects.toMatchObject({ code: 'not_found' });
});

test('anyone may ask which chain and sender to expect, also while the node is down', async () => {
  const day = await stage();
  const { api } = day.server;
  await day.stopNode();
  expect(await api.call(anchorEndpoints.network, {})).toEqual({
    name: 'Anvil (localhost)',
    chainId: 31337,
    sender: '0xf39fd6e51aad88f6f4ce6ab8827279cfffb92266',
    formerSenders: [],
    confirmations: 3,
  });
  const read = (txId) => api.call(anchorEndpoints.readTransaction, { txId, blockNumber: 1 });
  await expect(read(`0x${'0'.repeat(64)}`)).rejects.toMatchObject({ code: 'chain_unreachable' });
  await expect(read('latest')).rejects.toMatchObject({ code: 'invalid_input' });
});
