import { existsSync } from 'node:fs';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { setInterval } from 'node:timers/promises';
import { gunzipSync } from 'node:zlib';
import type { Chain } from '@giaplai/server/anchors/chain';
import { evmChain } from '@giaplai/server/anchors/evm-chain';
import { startAnvil, type Anvil } from './anvil';
import { localNetwork } from './local-network';

export interface LocalChain extends Anvil {
  chain: Chain;
}

interface LocalChainOptions {
  /** Where the blocks are kept between runs. */
  stateFile?: string;
  blockMs?: number;
}

/** Anvil's own saving can leave a cut-off file, with which it never starts again. */
async function saveState(anvil: Anvil, file: string): Promise<void> {
  const dump = await anvil.rpc<string>('anvil_dumpState');
  await mkdir(dirname(file), { recursive: true });
  await writeFile(`${file}.new`, gunzipSync(Buffer.from(dump.slice(2), 'hex')));
  await rename(`${file}.new`, file);
}

/** One block to take a transaction and one to confirm it, so that an idle chain does not grow. */
async function needsBlock(anvil: Anvil): Promise<boolean> {
  const pool = await anvil.rpc<{ pending: string }>('txpool_status');
  const inLatest = await anvil.rpc<string>('eth_getBlockTransactionCountByNumber', 'latest');
  return Number(pool.pending) + Number(inLatest) > 0;
}

/** The real adapter on a local node that confirms a transaction two block times after it is sent. */
export async function startLocalChain({
  stateFile,
  blockMs = 2000,
}: LocalChainOptions = {}): Promise<LocalChain> {
  const anvil = await startAnvil(
    stateFile && existsSync(stateFile) ? [`--load-state=${stateFile}`] : [],
  );
  const stopping = new AbortController();

  async function mine(): Promise<void> {
    for await (const node of setInterval(blockMs, anvil, { signal: stopping.signal })) {
      try {
        if (!(await needsBlock(node))) continue;
        await node.rpc('evm_mine');
        if (stateFile) await saveState(node, stateFile);
      } catch (error) {
        console.error(`The local chain missed a block: ${String(error).split('\n')[0]}`);
      }
    }
  }
  const mining = Promise.allSettled([mine()]);

  return {
    ...anvil,
    chain: evmChain({ ...localNetwork, rpcUrl: anvil.url }),
    async stop() {
      stopping.abort();
      await mining;
      await anvil.stop();
    },
  };
}
