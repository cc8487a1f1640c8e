import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { connectChain } from '@giaplai/server/anchors/connect-chain';
import { evmChain } from '@giaplai/server/anchors/evm-chain';
import { chainSettings } from '@giaplai/server/anchors/settings';
import { readSettings } from '@giaplai/server/settings';
import { afterEach, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { z } from 'zod';
import { startAnvil } from '../../../dev/chain/anvil';
import { startLocalChain } from '../../../dev/chain/local-chain';
import { localNetwork } from '../../../dev/chain/local-network';

const root = 'ab'.repeat(32);
const sender = '0xf39fd6e51aad88f6f4ce6ab8827279cfffb92266';
const gwei = (amount) => `0x${(BigInt(amount) * 10n ** 9n).toString(16)}`;

let anvil;
beforeEach(async () => void (anvil = await startAnvil()));
afterEach(() => anvil.stop());

const chainOn = (options = {}) => evmChain({ ...localNetwork, rpcUrl: anvil.url, ...options });

async function sendRoot(chain) {
  const signed = await chain.sign(root, await chain.nextNonce());
  await chain.send(signed);
  return signed;
}

/** Anvil as another kind of node would answer. */
async function nodeThatAnswers(rewrite) {
  const relay = createServer(async (request, response) => {
    const { id, method, params = [] } = await json(request);
    const result = rewrite(method, await anvil.rpc(method, ...params));
    response.end(JSON.stringify({ jsonrpc: '2.0', id, result }));
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void relay.close());
  return `http://127.0.0.1:${relay.address().port}`;
}

test('a root goes out as the only data of a transfer of nothing, and may be sent twice', async () => {
  const chain = chainOn();
  const signed = await sendRoot(chain);
  await chain.send(signed);
  expect((await chain.read(signed.txId)).state).toBe('waiting');
  await anvil.rpc('anvil_mine', 3);
  await chain.send(signed);
  expect(await chain.read(signed.txId)).toMatchObject({
    sender,
    data: root,
    blockNumber: 1,
    confirmations: 3,
  });
  expect(await anvil.rpc('eth_getTransactionByHash', signed.txId)).toMatchObject({
    to: sender,
    value: '0x0',
  });
});

test('a transaction is absent only from a block that the node has', async () => {
  await anvil.rpc('anvil_mine', 1);
  expect((await chainOn().read(`0x${root}`, 1)).state).toBe('absent');
  expect((await chainOn().read(`0x${root}`, 2)).state).toBe('unknown');
});

test('an old transaction is found in its block when the node no longer indexes it', async () => {
  const { txId } = await sendRoot(chainOn());
  await anvil.rpc('anvil_mine', 1);
  const rpcUrl = await nodeThatAnswers((method, result) =>
    method === 'eth_getTransactionByHash' ? null : result,
  );
  expect(await chainOn({ rpcUrl }).read(txId, 1)).toMatchObject({
    state: 'mined',
    sender,
    data: root,
  });
});

test('a chain without a base fee gets a transaction with a plain gas price', async () => {
  const rpcUrl = await nodeThatAnswers((method, result) =>
    method === 'eth_getBlockByNumber' ? { ...result, baseFeePerGas: undefined } : result,
  );
  const chain = chainOn({ rpcUrl });
  const signed = await sendRoot(chain);
  expect(await chain.sign(root, 0, signed)).toBe(signed);
  await anvil.rpc('anvil_mine', 1);
  expect(await anvil.rpc('eth_getTransactionReceipt', signed.txId)).toMatchObject({
    type: '0x0',
    status: '0x1',
  });
});

test('the fee is raised only when the going fee has risen, and never past the cap', async () => {
  const chain = chainOn({ maxFeeGwei: 50 });
  const first = await sendRoot(chain);
  expect(await chain.sign(root, 0, first)).toBe(first);
  await anvil.rpc('anvil_setNextBlockBaseFeePerGas', gwei(40));
  await anvil.rpc('anvil_mine', 1);
  const second = await chain.sign(root, 0, first);
  await chain.send(second);
  expect((await anvil.rpc('eth_getTransactionByHash', second.txId)).maxFeePerGas).toBe(gwei(50));
  expect(await chain.sign(root, 0, second)).toBe(second);
});

test('a fault never repeats the node’s address, which may hold an API key', async () => {
  await anvil.stop();
  const fault = await chainOn({ rpcUrl: `${anvil.url}/v3/SECRET` })
    .nextNonce()
    .catch((error) => error);
  expect(fault.name).toBe('ChainFault');
  expect(JSON.stringify([fault.message, fault.stack, fault.cause, fault])).not.toContain('SECRET');
});

test('the development chain confirms by itself and keeps its blocks over a restart', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'giaplai-chain-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const options = { stateFile: join(folder, 'chain.json'), blockMs: 20 };
  const first = await startLocalChain(options);
  const { txId } = await sendRoot(first.chain);
  await expect
    .poll(() => first.chain.read(txId), { timeout: 30_000 })
    .toMatchObject({ confirmations: 2 });
  const before = await first.chain.read(txId);
  await first.stop();
  const second = await startLocalChain(options);
  onTestFinished(second.stop);
  expect(await second.chain.read(txId)).toEqual(before);
  expect(await second.chain.nextNonce()).toBe(1);
});

describe('Field report: A bad key is found only at the first signature', () => {
  const given = (changes = {}) => ({
    CHAIN_NAME: 'Local',
    CHAIN_ID: '31337',
    CHAIN_RPC_URL: anvil.url,
    CHAIN_PRIVATE_KEY: localNetwork.privateKey,
    ...changes,
  });
  const connect = (changes, log) =>
    connectChain(z.object(chainSettings).parse(given(changes)), log);

  test.each(['', 'not a key', 'ab'.repeat(31), '00'.repeat(32), 'ff'.repeat(32)])(
    'the key "%s" is refused by name',
    (key) => {
      expect(() => readSettings(given({ CHAIN_PRIVATE_KEY: key }))).toThrow(
        /CHAIN_PRIVATE_KEY: (is not set|must be)/,
      );
    },
  );

  test('a key loads as OpenSSL writes it, without 0x, in either case', async () => {
    const chain = await connect({
      CHAIN_PRIVATE_KEY: localNetwork.privateKey.slice(2).toUpperCase(),
    });
    expect(chain.network.sender).toBe(sender);
  });

  test('a wrong chain id stops the start, and later stops the sending', async () => {
    await expect(connect({ CHAIN_ID: '137' })).rejects.toThrow(
      'CHAIN_ID: is 137, but the node at CHAIN_RPC_URL is on chain 31337.',
    );
    await expect(chainOn({ chainId: 137 }).nextNonce()).rejects.toThrow('on chain 31337, not 137');
  });

  test('a node that is merely down is only warned of', async () => {
    await anvil.stop();
    const warn = vi.fn();
    expect((await connect({}, { warn })).network.chainId).toBe(31337);
    expect(warn).toHaveBeenCalledWith(expect.stringContaining('CHAIN_RPC_URL'));
  });
});
