import { Resolver } from 'node:dns/promises';
import { z } from 'zod';
import { SECOND } from '../clock';

/** Where webhooks may go, and how their hosts are found. */
export interface WebhookReach {
  /** Every address of a host; none if it is unknown. */
  resolve(host: string): Promise<string[]>;
  /** The private networks that the operator has opened, in CIDR form. These also take plain HTTP. */
  allowedNetworks: string[];
  timeoutMs: number;
}

export const webhookSettings = {
  WEBHOOK_ALLOWED_NETWORKS: z
    .string()
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(z.union([z.cidrv4(), z.cidrv6()], 'must list networks such as 10.1.0.0/16')))
    .default([]),
};

export function webhookReach(allowedNetworks: string[]): WebhookReach {
  // Not `dns.lookup`, where a few slow names would hold the threads that files and hashing need.
  const resolver = new Resolver({ timeout: 2 * SECOND, tries: 2 });
  return {
    allowedNetworks,
    timeoutMs: 15 * SECOND,
    async resolve(host) {
      const answers = await Promise.allSettled([resolver.resolve4(host), resolver.resolve6(host)]);
      return answers.flatMap((answer) => (answer.status === 'fulfilled' ? answer.value : []));
    },
  };
}
