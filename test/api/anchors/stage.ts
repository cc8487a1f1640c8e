import { contractEndpoints } from '@giaplai/core/contracts/endpoints';
import { evmChain } from '@giaplai/server/anchors/evm-chain';
import { SECOND } from '@giaplai/server/clock';
import { onTestFinished } from 'vitest';
import { startAnvil } from '../../../dev/chain/anvil';
import { localNetwork } from '../../../dev/chain/local-network';
import { concludeContract } from '../../../dev/sample/steps';
import { startTestServer } from '../../support/server';

const pollMs = 10 * SECOND;

/** A server, two signers and a node that makes blocks only when told to. Three blocks confirm. */
export async function stage() {
  let anvil = await startAnvil();
  const connect = (options) =>
    evmChain({ ...localNetwork, rpcUrl: anvil.url, confirmations: 3, pollMs, ...options });
  const chain = connect();
  const server = await startTestServer({ services: { chain } });
  onTestFinished(() => Promise.all([server.stop(), anvil.stop()]));
  const signers = await Promise.all([server.signUp(), server.signUp()]);
  const reload = ({ contract }) =>
    signers[0].api.call(contractEndpoints.get, { contractId: contract.id });
  const rpc = (...call) => anvil.rpc(...call);

  return {
    server,
    chain,
    connect,
    signers,
    rpc,
    reload,
    anchorOf: async (state) => (await reload(state)).anchors[0],
    async conclude(sketch) {
      const state = await concludeContract(signers, sketch);
      await server.runDueJobs();
      return state;
    },
    /** Makes blocks, and lets the worker see them. */
    async mine(blocks = 3) {
      await rpc('anvil_mine', blocks);
      await server.advance(pollMs);
    },
    async waitingTransactions() {
      const { pending, queued } = await rpc('txpool_content');
      return [pending, queued]
        .flatMap(Object.values)
        .flatMap(Object.values)
        .map(({ hash }) => hash);
    },
    stopNode: () => anvil.stop(),
    async startNode() {
      anvil = await startAnvil();
      Object.assign(chain, connect());
    },
    async restartServer(services) {
      await server.stopServing();
      const { api } = await server.startAnother({ services });
      for (const signer of signers) signer.api = api.withToken(signer.token);
    },
  };
}
