import { allPages } from '@giaplai/client/api/all-pages';
import { openComments, postComment } from '@giaplai/client/contracts/comments';
import { openVersion } from '@giaplai/client/contracts/open-version';
import { verifyContract } from '@giaplai/client/verification/verify-contract';
import { contractEndpoints } from '@giaplai/core/contracts/endpoints';
import pMap from 'p-map';
import { expect, test } from 'vitest';
import * as steps from '../../dev/sample/steps';
import { serverForTests } from '../support/api-server';

const server = await serverForTests();
const [an, binh] = [await server.signUp(), await server.signUp()];

async function expectSound(state) {
  const { document, signatures } = await verifyContract(binh, state);
  expect([...document.findings, ...signatures.findings]).toEqual([]);
}

test('20 signers, who sign five at a time', async () => {
  const signers = [
    an,
    binh,
    ...(await Promise.all(Array.from({ length: 18 }, () => server.signUp()))),
  ];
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
    Array.from({ length: 30 }, (_, index) => index + 1),
  );
  expect((await openComments(viewer, state)).map(({ text }) => text)).toEqual(
    [...Array(200).keys()].map(String),
  );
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
