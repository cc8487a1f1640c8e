import { randomBytes, randomUUID } from 'node:crypto';
import { allPages } from '@giaplai/client/api/all-pages';
import { openComments, postComment } from '@giaplai/client/contracts/comments';
import { openEvent } from '@giaplai/client/contracts/events';
import { openVersion } from '@giaplai/client/contracts/open-version';
import { proposeVersion } from '@giaplai/client/contracts/propose';
import { downloadFile } from '@giaplai/client/files/download';
import { uploadFile } from '@giaplai/client/files/upload';
import { verifyContract } from '@giaplai/client/verification/verify-contract';
import { bodyOf, image, paragraph } from '@giaplai/core/body/builders';
import { encodeBody } from '@giaplai/core/body/encoding';
import { contractEndpoints } from '@giaplai/core/contracts/endpoints';
import { fileEndpoints } from '@giaplai/core/files/endpoints';
import { envelopeOverheadBytes, limits } from '@giaplai/core/limits';
import pMap from 'p-map';
import { describe, expect, test } from 'vitest';
import * as steps from '../../dev/sample/steps';
import { outcomeOf, textFile } from '../api/contracts/helpers';
import { serverForTests } from '../support/api-server';

const server = await serverForTests();
const [an, binh] = [await server.signUp(), await server.signUp()];
const inForce = await steps.concludeContract([an, binh]);
const contractId = inForce.contract.id;

const times = <Item>(length: number, make: (index: number) => Item) =>
  Array.from({ length }, (_, index) => make(index));
/** Three bytes a character, the most that Vietnamese takes. */
const letters = (length: number) => 'ệ'.repeat(length);
const openLatest = (state) => openVersion(binh, state, state.contract.currentVersionId);
const sendAndOpen = async (sketch: steps.Sketch) =>
  openLatest(await steps.sendContract([an, binh], sketch));

async function roundTrip(size: number, maxBytes?: number) {
  const file = await uploadFile(
    an,
    contractId,
    { ...textFile(''), bytes: randomBytes(size) },
    { maxBytes },
  );
  return (await downloadFile(an, contractId, file)).length;
}

/** Each sends something of the given size, and returns the size that a reader then finds. */
const edges: [
  what: string,
  limit: number,
  code: string,
  send: (size: number) => Promise<number>,
][] = [
  ['bytes in a file', limits.fileBytes, 'file_too_large', roundTrip],
  [
    'bytes in a file that the app made',
    limits.storedFileBytes,
    'file_too_large',
    (size) => roundTrip(size, Infinity),
  ],
  [
    'bytes in a sealed part',
    limits.partBytes + envelopeOverheadBytes,
    'request_too_large',
    async (size) => {
      const part = { contractId, fileId: randomUUID(), part: 0 };
      await an.api.call(
        fileEndpoints.uploadPart,
        { ...part, parts: 1 },
        { bytes: randomBytes(size) },
      );
      return (await an.api.call(fileEndpoints.downloadPart, part)).length;
    },
  ],
  [
    'bytes in a written body',
    limits.writtenBodyBytes,
    'body_too_large',
    async (size) => {
      const sizeOf = (document) => encodeBody(document, '0'.repeat(64)).length;
      const filled = (length: number) => bodyOf([paragraph('x'.repeat(length))]);
      const document = filled(size - sizeOf(filled(1)) + 1);
      return sizeOf((await sendAndOpen({ document })).body.document);
    },
  ],
  [
    'parties, with the longest particulars',
    limits.parties,
    'too_many_parties',
    async (count) => {
      const parties = times(count, (index) => ({
        email: [an, binh][index]?.user.email ?? `party-${index}@example.test`,
        role: 'signer',
        side: 'AB'[index % 2],
        name: letters(120),
        organisation: letters(200),
        jobTitle: letters(120),
      }));
      return (await sendAndOpen({ parties })).parties.length;
    },
  ],
  [
    'attachments, with the longest names',
    limits.attachments,
    'too_many_attachments',
    async (count) => {
      const attachments = times(count, (index) => textFile(`${index}`, letters(200)));
      return (await sendAndOpen({ attachments })).attachments.length;
    },
  ],
  [
    'pictures, with the longest names',
    limits.images,
    'too_many_images',
    async (count) => {
      const { statement, ...content } = await sendAndOpen({});
      const { contractId, versionId: basedOn } = statement;
      const upload = (index: number) =>
        uploadFile(an, contractId, textFile(`${index}`, letters(200)));
      const images = await pMap(Array(count).keys(), upload, { concurrency: 4 });
      const document = bodyOf(images.map(({ sha256 }) => image(sha256, 10, 10)));
      content.body = { format: 'written', images, document };
      return (await openLatest(await proposeVersion(an, { contractId, basedOn, content }))).body
        .images.length;
    },
  ],
  [
    'characters in a title',
    200,
    'title_length',
    async (length) => (await sendAndOpen({ terms: { title: letters(length) } })).terms.title.length,
  ],
  [
    'đồng',
    Number.MAX_SAFE_INTEGER,
    'value_invalid',
    async (valueVnd) => {
      const { contract } = await steps.sendContract([an, binh], { terms: { valueVnd } });
      return (await binh.api.call(contractEndpoints.get, { contractId: contract.id })).contract
        .valueVnd;
    },
  ],
  [
    'characters in a comment',
    limits.commentCharacters,
    'comment_length',
    async (length) => {
      const comment = { versionId: inForce.versions[0].id, text: letters(length) };
      return (await openComments(binh, await postComment(an, inForce, comment))).at(-1).text.length;
    },
  ],
  [
    'characters in a reason',
    limits.reasonCharacters,
    'reason_length',
    async (length) => {
      const state = await steps.recordEvent([an], inForce, {
        terms: { type: 'breach_claim' },
        reason: letters(length),
      });
      return (await openEvent(binh, state, state.events.at(-1).id)).body.reason.length;
    },
  ],
];

test.each(edges)('%s: %i arrive whole, and one more is %s', async (_, limit, code, send) => {
  expect(await send(limit)).toBe(limit);
  expect(await outcomeOf(send(limit + 1))).toBe(code);
});

describe('ten times the usual', () => {
  async function expectSound(state) {
    const { document, signatures } = await verifyContract(binh, state);
    expect([...document.findings, ...signatures.findings]).toEqual([]);
  }

  test('20 signers, who sign five at a time', async () => {
    const signers = [an, binh, ...(await Promise.all(times(18, () => server.signUp())))];
    const agreed = await steps.agreeContract(signers);
    const states = await pMap(signers, (signer) => steps.signAll([signer], agreed), {
      concurrency: 5,
    });

    const concluded = states.filter(({ contract }) => contract.status === 'in_force');
    expect(concluded).toMatchObject([{ signatures: { length: 20 }, anchors: { length: 1 } }]);
    await expectSound(concluded[0]);
  });

  test('30 versions and 200 comments, all of which a late viewer can read', async () => {
    let state = await steps.sendContract([an, binh]);
    for (let index = 0; index < 200; index++)
      await postComment(binh, state, { versionId: state.versions[0].id, text: `${index}` });
    for (let valueVnd = 2; valueVnd < 30; valueVnd++)
      state = await steps.reviseContract(an, state, { terms: { valueVnd } });
    const viewer = await server.signUp();
    state = await steps.reviseContract(an, state, { viewers: [viewer] });

    const versions = await pMap(state.versions, ({ id }) => openVersion(viewer, state, id), {
      concurrency: 2,
    });
    expect(versions.map(({ statement }) => statement.versionNumber)).toEqual(
      times(30, (index) => index + 1),
    );
    expect((await openComments(viewer, state)).map(({ text }) => text)).toEqual(times(200, String));
    const history = await allPages((page) =>
      viewer.api.call(contractEndpoints.history, { contractId: state.contract.id, ...page }),
    );
    expect(history.filter(({ kind }) => kind === 'commented')).toHaveLength(200);
  });

  test('20 appendices', async () => {
    let state = await steps.concludeContract([an, binh]);
    for (let newValueVnd = 1; newValueVnd <= 20; newValueVnd++)
      state = await steps.recordEvent([an, binh], state, {
        terms: { type: 'appendix', newValueVnd },
      });

    expect(state).toMatchObject({ contract: { valueVnd: 20 }, anchors: { length: 21 } });
    await expectSound(state);
  });
});
