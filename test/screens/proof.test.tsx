import { anchorEndpoints } from '@giaplai/core/anchors/endpoints';
import { lookUpCode } from '@giaplai/core/anchors/look-up';
import { merkleTree } from '@giaplai/core/anchors/merkle';
import { Refusal } from '@giaplai/core/errors/refusal';
import { act, screen } from '@testing-library/react-native';
import { agreeContract, concludeContract, recordEvent } from '../../dev/sample/steps';
import { openApp, press } from './support/app';
import { MemoryApi } from './support/memory-api';
import { phone } from './support/phone';

const network = {
  name: 'Polygon',
  chainId: 137,
  sender: `0x${'a'.repeat(40)}`,
  formerSenders: [],
  confirmations: 12,
};
const block = {
  ...network,
  blockNumber: 81_000_017,
  blockHash: '0xb10c',
  blockTime: '2027-02-28T17:30:12.000Z',
};

let api, an, duc;
beforeEach(async () => {
  api = new MemoryApi();
  api.on(anchorEndpoints.network, () => network);
  // On this chain a transaction's id is its data.
  api.on(anchorEndpoints.readTransaction, ({ txId }) => ({
    ...block,
    state: 'mined',
    data: txId.slice(2),
  }));
  an = await api.signUp({ fullName: 'Nguyễn Thị Ánh' });
  duc = await api.signUp({ fullName: 'Trần Văn Đức' });
});

function confirm({ id: anchorId, contractId, subjectHash }) {
  const { root } = merkleTree([subjectHash]);
  const inclusion = { ...block, root, leafIndex: 0, treeSize: 1, path: [] };
  return api.apply(contractId, {
    type: 'confirmAnchor',
    anchorId,
    txId: `0x${root}`,
    blockTime: block.blockTime,
    inclusion,
  });
}

const openProof = (person, { contract }) => openApp(api, person, `/contracts/${contract.id}/proof`);
const expectVerdict = async (name) =>
  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();

test('a pending anchor confirms on screen, and only Verify says that the hash matches', async () => {
  const state = await concludeContract([an, duc]);
  await openProof(duc, state);
  await expectVerdict('Pending');
  expect(screen.getByText(state.versions[0].sha256)).toBeOnTheScreen();
  expect(screen.getAllByText(/Not a digital signature/)).toHaveLength(2);

  const { anchors } = await act(async () => confirm(state.anchors[0]));
  await expectVerdict('Recorded');
  expect(await screen.findByText(/was recorded on Polygon/)).toBeOnTheScreen();
  expect(screen.getByText('1 Mar 2027, 00:30:12 (Vietnam time, UTC+7)')).toBeOnTheScreen();
  await press('Copy: Transaction ID');
  expect(phone.clipboard).toBe(anchors[0].txId);

  await press('Verify');
  await expectVerdict('Hash matches');
  await press('Details', 'tab');
  expect(screen.getByText('81000017')).toBeOnTheScreen();
  expect(screen.getByText(network.sender)).toBeOnTheScreen();
});

test('a chain that cannot be read is unchecked, and another sender differs', async () => {
  const state = await concludeContract([an, duc]);
  await openProof(an, confirm(state.anchors[0]));
  api.on(anchorEndpoints.readTransaction, () => Promise.reject(new Refusal('chain_unreachable')));
  await press('Verify');
  await expectVerdict('Not fully checked');
  expect(screen.getByLabelText('Document: Matches')).toBeOnTheScreen();
  expect(screen.getByLabelText('Blockchain: Could not check')).toBeOnTheScreen();

  const sender = `0x${'b'.repeat(40)}`;
  api.on(anchorEndpoints.readTransaction, ({ txId }) => ({
    ...block,
    sender,
    state: 'mined',
    data: txId.slice(2),
  }));
  await press('Verify');
  await expectVerdict('Does not match');
  expect(
    screen.getByText(`The transaction was sent from another address: ${sender}.`),
  ).toBeOnTheScreen();
});

test('each event has its record, and a failed one can be retried', async () => {
  const signed = await concludeContract([an, duc]);
  const state = await recordEvent([duc], confirm(signed.anchors[0]), {
    terms: { type: 'breach_claim' },
  });
  api.apply(state.contract.id, { type: 'failAnchor', anchorId: state.anchors[1].id });
  await openProof(an, state);
  await expectVerdict('Recording failed');
  expect(screen.getByText(state.events[0].statement.bodySha256)).toBeOnTheScreen();
  await press('Retry recording');
  await expectVerdict('Pending');
  await press(/1\. Contract, version 1/, 'radio');
  await expectVerdict('Recorded');
  expect(screen.getByText(state.versions[0].sha256)).toBeOnTheScreen();
});

test('a viewer sees a failure, and no way to retry', async () => {
  const viewer = await api.signUp();
  const state = await concludeContract([an, duc], { viewers: [viewer] });
  api.apply(state.contract.id, { type: 'failAnchor', anchorId: state.anchors[0].id });
  await openProof(viewer, state);
  await expectVerdict('Recording failed');
  expect(screen.queryByRole('button', { name: 'Retry recording' })).toBeNull();
});

test('before the last signature there is nothing to verify', async () => {
  await openProof(an, await agreeContract([an, duc]));
  await expectVerdict('Nothing is recorded yet');
  expect(screen.queryByRole('button', { name: 'Verify' })).toBeNull();
});

test('the look-up opens without an account, and can be tried again after a failure', async () => {
  const { anchors, versions } = confirm((await concludeContract([an, duc])).anchors[0]);
  const { statement } = versions[0];
  api.on(anchorEndpoints.lookUp, () => Promise.reject(new Refusal('timed_out')));
  await openApp(api, null, `/check/${lookUpCode(statement)}`);
  await expectVerdict('This could not be loaded');
  api.on(anchorEndpoints.lookUp, () => ({
    ...statement,
    subjectHash: anchors[0].subjectHash,
    anchors,
  }));
  await press('Try again');
  await expectVerdict('Recorded');
  expect(screen.getByText(statement.bodySha256)).toBeOnTheScreen();
});
