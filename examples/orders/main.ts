import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { parseArgs } from 'node:util';
import { ownOrganisation } from '@giaplai/client/integrations/connect';
import { isRefusal } from '@giaplai/core/errors/refusal';
import { connect, resourcesFor } from './connect';
import { Problem, readOrders, type Order } from './read-orders';
import { keepSharingKeys, webhookReceiver } from './receive';
import { sendOrder } from './send-order';

const usage = `Usage: npm run example -- check FILE.csv [--dates dmy|mdy]
       npm run example -- send FILE.csv [--dates dmy|mdy]
       npm run example -- listen`;

const folder = process.env.ORDERS_FOLDER || '.data/orders-example';

function setting(name: string): string {
  const value = process.env[name]?.trim();
  if (!value) throw new Problem(`Set ${name} (see docs/integrating.md).`);
  return value;
}

const serverUrl = (): string => new URL(setting('GIAPLAI_URL')).origin;

async function send(orders: Order[]): Promise<void> {
  const seller = {
    email: setting('SIGNER_EMAIL'),
    name: setting('SIGNER_NAME'),
    jobTitle: setting('SIGNER_JOB_TITLE'),
    address: setting('SELLER_ADDRESS'),
    bankAccount: setting('SELLER_BANK_ACCOUNT'),
  };
  const device = await connect(serverUrl(), setting('GIAPLAI_API_KEY'), folder);
  const organisation = await ownOrganisation(device);
  for (const order of orders) {
    try {
      console.log(`${order.number}: ${await sendOrder(device, organisation, seller, order)}`);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      console.error(`${order.number}: not sent. ${error.message}`);
      process.exitCode = 1;
    }
  }
}

async function listen(): Promise<never> {
  const device = await connect(serverUrl(), setting('GIAPLAI_API_KEY'), folder);
  const receiver = webhookReceiver(
    { device, folder, resources: resourcesFor(serverUrl()) },
    setting('WEBHOOK_SECRET'),
  );
  const port = Number(process.env.WEBHOOK_PORT || 4100);
  await once(createServer(receiver).listen(port, '127.0.0.1'), 'listening');
  console.log(`Listening on http://127.0.0.1:${port}/`);
  return keepSharingKeys(device);
}

async function run(): Promise<void> {
  const {
    values: { dates },
    positionals: [command, file],
  } = parseArgs({ options: { dates: { type: 'string' } }, allowPositionals: true });
  if (command === 'listen') return listen();
  const isDateOrder = dates === undefined || dates === 'dmy' || dates === 'mdy';
  if (!file || !isDateOrder || (command !== 'check' && command !== 'send'))
    throw new Problem(usage);
  const orders = readOrders(await readFile(file), dates);
  return command === 'send' ? send(orders) : console.dir(orders, { maxArrayLength: null });
}

await run().catch((error: Error) => {
  // Refusals and Node's own errors have a code, and a message that says enough.
  console.error(error instanceof Problem || 'code' in error ? error.message : error);
  process.exit(1);
});
