import { randomBytes, randomUUID } from 'node:crypto';
import { openComments, postComment } from '@giaplai/client/contracts/comments';
import { grantCourtAccess } from '@giaplai/client/contracts/court';
import { openEvent } from '@giaplai/client/contracts/events';
import { openVersion } from '@giaplai/client/contracts/open-version';
import { proposeVersion } from '@giaplai/client/contracts/propose';
import { fetchContract } from '@giaplai/client/contracts/sharing';
import { unzip, zip } from '@giaplai/client/evidence/zip';
import { downloadFile } from '@giaplai/client/files/download';
import { uploadFile } from '@giaplai/client/files/upload';
import {
  listOwnTemplates,
  openOwnTemplate,
  saveOwnTemplate,
} from '@giaplai/client/templates/own-templates';
import { bodyOf, image, paragraph } from '@giaplai/core/body/builders';
import { encodeBody } from '@giaplai/core/body/encoding';
import { contractEndpoints } from '@giaplai/core/contracts/endpoints';
import { canonicalBytes } from '@giaplai/core/crypto/canonical';
import { DAY } from '@giaplai/core/durations';
import { packageLimits } from '@giaplai/core/evidence/layout';
import { fileEndpoints } from '@giaplai/core/files/endpoints';
import { envelopeOverheadBytes, limits } from '@giaplai/core/limits';
import { mostStewards } from '@giaplai/core/organisations/organisation';
import { templateLimits } from '@giaplai/core/templates/endpoints';
import { webhookEndpoints } from '@giaplai/core/webhooks/endpoints';
import pMap from 'p-map';
import { expect, test } from 'vitest';
import {
  addIntegration,
  foundOrganisation,
  sendForOrganisation,
} from '../../dev/sample/organisation-steps';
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
  [
    'bytes in a template',
    templateLimits.bytes,
    'template_too_large',
    async (size) => {
      const sizeOf = ({ document }) => canonicalBytes({ document, images: [] }).length;
      const filled = (length: number) => ({ document: bodyOf(['x'.repeat(length)]), images: {} });
      await saveOwnTemplate(an, letters(200), filled(size - sizeOf(filled(1)) + 1));
      return sizeOf(await openOwnTemplate(an, (await listOwnTemplates(an))[0].id));
    },
  ],
  [
    'bytes of one side’s records',
    limits.recordBytesPerSide,
    'allowance_used',
    async (size) => {
      const state = await steps.sendContract([an, binh]);
      const ofSideB = (where) => where.and({ contractId: state.contract.id, side: 'B' });
      async function usedAfterComment() {
        await postComment(binh, state, { versionId: state.versions[0].id, text: 'Giá cao.' });
        const rows = server.db.selectFrom('allowances').select('usedBytes').where(ofSideB);
        return (await rows.executeTakeFirstOrThrow()).usedBytes;
      }
      const usedBytes = size - (await usedAfterComment());
      await server.db.updateTable('allowances').set({ usedBytes }).where(ofSideB).execute();
      return usedAfterComment();
    },
  ],
  [
    'days of a court grant',
    730,
    'invalid_input',
    async (days) => {
      const { user } = await server.signUp({ role: 'court' });
      await steps.recordEvent([an], await fetchContract(an, contractId), {
        terms: { type: 'breach_claim' },
      });
      const grant = { reviewerEmail: user.email, caseNumber: letters(100), days };
      const { createdAt, expiresAt } = (await grantCourtAccess(an, contractId, grant)).grants.at(
        -1,
      );
      return (Date.parse(expiresAt) - Date.parse(createdAt)) / DAY;
    },
  ],
  [
    'stewards',
    mostStewards,
    'too_many_stewards',
    async (count) => {
      const founder = await server.signUp();
      const organisationId = await foundOrganisation(founder);
      await Promise.all(times(count - 1, () => addIntegration(founder, organisationId, ['read'])));
      const { parties } = await sendForOrganisation(organisationId, [founder, binh]);
      return parties.filter(({ isSteward }) => isSteward).length;
    },
  ],
  [
    'files in an evidence package',
    packageLimits.members,
    'package_too_large',
    async (count) => {
      const file = await zip(times(count, (index) => [`file-${index}`, new Uint8Array(1)]));
      return (await unzip(file, packageLimits)).length;
    },
  ],
  [
    'webhooks',
    5,
    'too_many_webhooks',
    async (count) => {
      const founder = await server.signUp();
      const hook = { organisationId: await foundOrganisation(founder), url: `${server.url}/hook` };
      await Promise.all(times(count, () => founder.api.call(webhookEndpoints.create, hook)));
      return (await founder.api.call(webhookEndpoints.list, hook)).items.length;
    },
  ],
];

test.each(edges)('%s: %i arrive whole, and one more is %s', async (_, limit, code, send) => {
  expect(await send(limit)).toBe(limit);
  expect(await outcomeOf(send(limit + 1))).toBe(code);
});
