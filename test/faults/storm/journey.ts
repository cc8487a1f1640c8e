import { deepStrictEqual, ok } from 'node:assert';
import { randomBytes } from 'node:crypto';
import { openComments, postComment } from '@giaplai/client/contracts/comments';
import { fetchContract } from '@giaplai/client/contracts/sharing';
import type { Device } from '@giaplai/client/device';
import { exportPackage } from '@giaplai/client/evidence/export-package';
import { verifyPackage, type Verifier } from '@giaplai/client/evidence/verify-package';
import { commandEndpoints } from '@giaplai/core/contracts/endpoints';
import { collectionNames, type ContractState } from '@giaplai/core/contracts/state';
import * as steps from '../../../dev/sample/steps';
import { tools } from '../../api/evidence/packages';

export type Pair = [Device, Device];

/** Every contract is commented on, approved and signed. These vary the rest. */
export const planOf = (number: number) => ({
  isRevised: number % 4 === 1,
  isTerminated: number % 5 === 2,
  hasAttachment: number % 10 === 3,
  /** Typesetting takes longer than all the rest, and asks nothing of the servers. */
  hasPdfs: number % 100 === 7,
});

const recordIdsIn = (state: ContractState) =>
  collectionNames.flatMap((name) => state[name].map(({ id }) => `${name} ${id}`));

/** Returns the contract's id, and every record that an answer along the way showed as stored. */
export async function drive(pair: Pair, number: number) {
  const plan = planOf(number);
  const [an, binh] = pair.map((device) =>
    plan.hasPdfs ? device : { ...device, basePdfs: undefined },
  );
  const acknowledged = new Set<string>();
  const noted = (state: ContractState) => (
    recordIdsIn(state).forEach((id) => acknowledged.add(id)),
    state
  );
  const attachments = plan.hasAttachment
    ? [{ name: 'scan.tif', mediaType: 'image/tiff', bytes: randomBytes(600_000) }]
    : [];

  let state = noted(
    await steps.sendContract([an, binh], { terms: { title: `Đơn hàng ${number}` }, attachments }),
  );
  const { contractId, id: versionId } = state.versions[0];
  state = noted(await postComment(binh, state, { versionId, text: `Ý kiến ${number}` }));
  await an.api.call(commandEndpoints.resolveComment, {
    contractId,
    commentId: state.comments[0].id,
    resolved: true,
  });
  if (plan.isRevised)
    state = noted(await steps.reviseContract(binh, state, { terms: { valueVnd: number } }));
  const agreed = noted(await steps.approveAll([an, binh], state));
  await Promise.all([an, binh].map((signer) => steps.signAll([signer], agreed).then(noted)));
  if (plan.isTerminated)
    noted(
      await steps.recordEvent([binh, an], await fetchContract(binh, contractId), {
        terms: { type: 'termination' },
      }),
    );
  return { reader: an, number, contractId, acknowledged };
}

export type Journey = Awaited<ReturnType<typeof drive>>;

/** Each rejects unless the contract is as its journey should have left it. */
export const audits = {
  async lost({ reader, number, acknowledged }: Journey, state: ContractState) {
    const stored = recordIdsIn(state);
    deepStrictEqual(
      [...acknowledged].filter((id) => !stored.includes(id)),
      [],
    );
    const [comment] = await openComments(reader, state);
    ok(
      comment.text === `Ý kiến ${number}` && comment.resolvedAt,
      'The comment is not as it was left.',
    );
  },

  async doubled(
    { number }: Journey,
    { versions, comments, approvals, signatures, events, anchors }: ContractState,
  ) {
    const { isRevised, isTerminated } = planOf(number);
    deepStrictEqual(
      [versions, comments, approvals, signatures, events, anchors].map(({ length }) => length),
      [isRevised ? 2 : 1, 1, 2, ...(isTerminated ? [4, 1, 2] : [2, 0, 1])],
    );
  },

  async stuck({ number }: Journey, { contract }: ContractState) {
    deepStrictEqual(contract.status, planOf(number).isTerminated ? 'terminated' : 'in_force');
  },

  async unproven({ reader, number }: Journey, state: ContractState, verifier: Verifier) {
    const withPlainReport = {
      ...tools,
      typesetReport: async (report) => Buffer.from(JSON.stringify(report)),
    };
    const { bytes } = await exportPackage(
      reader,
      state,
      planOf(number).hasPdfs ? tools : withPlainReport,
    );
    const { records, ...verdicts } = (await verifyPackage(bytes, verifier)).verification;
    ok(
      verdicts.verdict === 'valid' && records.length === state.anchors.length,
      JSON.stringify(verdicts),
    );
  },
};
