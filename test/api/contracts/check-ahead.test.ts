import { approveVersion, checkAhead } from '@giaplai/client/contracts/approve';
import { openVersion } from '@giaplai/client/contracts/open-version';
import { fetchContract } from '@giaplai/client/contracts/sharing';
import { bodyOf, image } from '@giaplai/core/body/builders';
import { Refusal } from '@giaplai/core/errors/refusal';
import { expect, test, vi } from 'vitest';
import { reviseContract, sendContract } from '../../../dev/sample/steps';
import { serverForTests } from '../../support/api-server';
import { outcomeOf } from './helpers';

const server = await serverForTests();
const [an, binh] = await Promise.all([server.signUp(), server.signUp()]);

/** Bình has opened An's version, and not yet approved it. */
async function reading(check, basePdfBytes = 100, body = {}) {
  const basePdfs = { make: async () => new Uint8Array(basePdfBytes), check };
  const [author, reader] = [an, binh].map((device) => ({ ...device, basePdfs }));
  const state = await sendContract([author, reader]);
  const { id, currentVersionId } = state.contract;
  const version = await openVersion(reader, await fetchContract(reader, id), currentVersionId);
  const call = vi.fn(reader.api.call);
  checkAhead({ ...reader, api: { call } }, { ...version, body: { ...version.body, ...body } });
  async function approve() {
    const latest = await fetchContract(reader, id);
    return outcomeOf(approveVersion(reader, latest, latest.contract.currentVersionId));
  }
  return { approve, call, revise: () => reviseContract(author, state, {}) };
}

test('approving relies on the check that began while reading, and makes no second', async () => {
  const check = vi.fn(async () => {});
  const { approve } = await reading(check);
  await vi.waitFor(() => expect(check).toHaveBeenCalled(), 20_000);
  expect(await approve()).toBe('ok');
  expect(check).toHaveBeenCalledTimes(1);
});

test('a check that failed is made again at each approval', async () => {
  const check = vi.fn().mockRejectedValue(new Refusal('base_pdf_differs'));
  const { approve } = await reading(check);
  expect([await approve(), await approve()]).toEqual(['base_pdf_differs', 'base_pdf_differs']);
  check.mockResolvedValue(undefined);
  expect(await approve()).toBe('ok');
});

test('a check that passed does not count for the next version, even with the same PDF', async () => {
  const check = vi
    .fn()
    .mockResolvedValueOnce(undefined)
    .mockRejectedValue(new Refusal('base_pdf_differs'));
  const { approve, revise } = await reading(check);
  await vi.waitFor(() => expect(check).toHaveBeenCalled(), 20_000);
  await revise();
  expect(await approve()).toBe('base_pdf_differs');
});

test.each([
  ['a large base PDF', 6 * 2 ** 20 + 1, {}],
  ['a large body behind a small base PDF', 100, { format: 'pdf', file: { size: 6e6 } }],
  ['many pictures', 100, { images: Array(12).fill({ size: 1 }) }],
  ['a picture that is not listed', 100, { document: bodyOf([image('a'.repeat(64), 1, 1)]) }],
])('with %s, nothing is fetched before the reader approves', async (_, basePdfBytes, body) => {
  const check = vi.fn(async () => {});
  const { approve, call } = await reading(check, basePdfBytes, body);
  expect(await approve()).toBe('ok');
  expect([call.mock.calls.length, check.mock.calls.length]).toEqual([0, 1]);
});
