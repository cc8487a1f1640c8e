// Clients have processes of their own: their cryptography would starve the mail server and the store.
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { fetchContract } from '@giaplai/client/contracts/sharing';
import { isRefusal, Refusal } from '@giaplai/core/errors/refusal';
import pMap from 'p-map';
import { nodeBasePdfs } from '../../../dev/documents/base-pdfs';
import { nodePrimitives } from '../../../dev/node-primitives';
import { deviceFor } from '../../../dev/people';
import { ownVerifier } from '../../../scripts/verify/own-verifier';
import { apiAt, balanced, withMailedCodes, type Dispatch } from '../../support/balancer';
import { audits, drive, type Journey } from './journey';

const PATIENCE_MS = 300_000;
const DROP_EVERY = 29;

const nextOrder = async () => (await once(process, 'message'))[0];
const report = (message: object) => process.send!(message);
process.on('disconnect', () => process.exit());

report({ result: 'ready' });
const { urls, codesUrl, clients } = await nextOrder();

const setbacks: string[] = [];
let replies = 0;
const persistently: Dispatch = async (sendTo) => {
  for (const deadline = Date.now() + PATIENCE_MS; ; await sleep(250)) {
    try {
      const answer = await sendTo(Math.round(Math.random()));
      if (++replies % DROP_EVERY === 0) throw new Refusal('timed_out', { cause: 'reply_dropped' });
      return answer;
    } catch (error) {
      const isPassing = isRefusal(
        error,
        'unreachable',
        'timed_out',
        'server_error',
        'code_not_sent',
      );
      if (!isPassing || Date.now() > deadline) throw error;
      setbacks.push(String(error.details.cause ?? error.code));
    }
  }
};
const reporting: Dispatch = (sendTo, method) =>
  persistently(sendTo, method).finally(() => method !== 'get' && report({ wrote: true }));

const visitor = { api: balanced(urls.map(apiAt), reporting), crypto: nodePrimitives };
const codeMailedTo = async (email: string) => (await fetch(`${codesUrl}/${email}`)).text();
const journeys: Journey[] = [];
const unfinished: string[] = [];

await pMap(clients, async ({ sessions, numbers }) => {
  const pair = sessions.map((session) => ({
    ...withMailedCodes(deviceFor(visitor, session), codeMailedTo),
    basePdfs: nodeBasePdfs(urls[0]),
  }));
  for (const number of numbers) {
    await drive(pair, number).then(
      (journey) => journeys.push(journey),
      (error) => unfinished.push(`${number}: ${error.code} ${error.stack}`),
    );
  }
});
report({ result: { unfinished, setbacks } });

const verifier = await ownVerifier({ trust: [], 'trust-timestamps': [], ...(await nextOrder()) });
const findings = { audited: [], lost: [], doubled: [], stuck: [], unproven: [] };
async function audit(journey: Journey) {
  const state = await fetchContract(journey.reader, journey.contractId);
  for (const [kind, check] of Object.entries(audits))
    await check(journey, state, verifier).catch((error) =>
      findings[kind].push(`${journey.number}: ${error.message}`),
    );
  findings.audited.push(journey.number);
}
await pMap(journeys, audit, { concurrency: 6 });
report({ result: findings });
