import { randomUUID } from 'node:crypto';
import { rename, writeFile } from 'node:fs/promises';
import type { IncomingMessage, RequestListener } from 'node:http';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { fetchContract, shareAllOwedKeys } from '@giaplai/client/contracts/sharing';
import type { Device } from '@giaplai/client/device';
import { admitNewStewards } from '@giaplai/client/organisations/stewards';
import type { DocumentResources } from '@giaplai/client/pdf/resources';
import { assembleSignedPdf } from '@giaplai/client/pdf/signed-pdf';
import { loadSignedPdfSource } from '@giaplai/client/pdf/signed-pdf-source';
import { isRefusal } from '@giaplai/core/errors/refusal';
import { feedEndpoints } from '@giaplai/core/feed/endpoints';
import type { WebhookPayload } from '@giaplai/core/webhooks/payload';
import { Webhook, WebhookVerificationError } from 'standardwebhooks';

const MOST_BYTES = 10_000;

interface Cabinet {
  device: Device;
  resources: DocumentResources;
  folder: string;
}

/** A message can come twice, and then replaces the same file. */
async function fileSignedPdf(
  { device, resources, folder }: Cabinet,
  contractId: string,
  order: string,
): Promise<void> {
  const source = await loadSignedPdfSource(device, await fetchContract(device, contractId));
  if (!source) return;
  const file = join(
    folder,
    `${order.replace(/[^\p{L}\p{N}]+/gu, '-').slice(0, 60)}.${contractId.slice(0, 8)}.pdf`,
  );
  const unfinished = join(folder, `.${randomUUID()}`);
  await writeFile(unfinished, await assembleSignedPdf(source, resources));
  await rename(unfinished, file);
  console.log(`Filed ${file}`);
}

export function webhookReceiver(cabinet: Cabinet, secret: string): RequestListener {
  const webhook = new Webhook(secret);
  async function statusFor(request: IncomingMessage): Promise<number> {
    if (!(Number(request.headers['content-length']) <= MOST_BYTES)) return 400;
    try {
      const { type, data } = webhook.verify(
        await text(request),
        request.headers as Record<string, string>,
      ) as WebhookPayload;
      if (type === 'contract.concluded' && data.externalRef)
        await fileSignedPdf(cabinet, data.contractId, data.externalRef);
      return 204;
    } catch (error) {
      if (error instanceof WebhookVerificationError) return 401;
      // One of the organisation's contracts that this key may not read.
      if (isRefusal(error, 'not_found')) return 204;
      console.error(error);
      return 500;
    }
  }
  return async (request, response) => response.writeHead(await statusFor(request)).end();
}

/** A buyer who signs up later gets the keys from whichever party is online: here, this program. */
export async function keepSharingKeys(device: Device): Promise<never> {
  for (let cursor: string | undefined; ;) {
    try {
      const changes = await device.api.call(feedEndpoints.changes, { cursor });
      if (!cursor || changes.account) await admitNewStewards(device);
      if (!cursor || changes.contracts.length > 0) await shareAllOwedKeys(device);
      cursor = changes.cursor;
    } catch (error) {
      if (!isRefusal(error) || error.code === 'unauthenticated') throw error;
      await sleep(5000);
    }
  }
}
