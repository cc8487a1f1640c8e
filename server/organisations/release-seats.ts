import type { Command } from '@giaplai/core/contracts/commands';
import { SECOND } from '../clock';
import { applyCommand } from '../contracts/apply-command';
import type { Database } from '../database/connect';
import { defineJob, enqueue } from '../jobs/job';
import type { Services } from '../services';

const BATCH = 50;

interface Release {
  contractIds: string[];
  command: Command<'vacateSeat' | 'endStewardship'>;
}

/** To be called once the transaction has committed. */
export type Sequel = (services: Services) => Promise<void>;

export const releaseSeatsJob = defineJob<Release>(
  'release-seats',
  async (services, { contractIds, command }) => {
    for (const contractId of contractIds)
      await applyCommand(services, { contractId, command, actor: null });
  },
);

/** Jobs do it all. The sequel does the first batch at once, so that most answers show the outcome. */
export async function releaseSeats(
  trx: Database,
  seats: { contractId: string }[],
  command: Release['command'],
): Promise<Sequel> {
  const batchAt = (start: number): Release => ({
    command,
    contractIds: seats.slice(start, start + BATCH).map(({ contractId }) => contractId),
  });
  for (let start = 0; start < seats.length; start += BATCH)
    await enqueue(trx, releaseSeatsJob, batchAt(start), {
      urgent: true,
      delayMs: (start / BATCH) * SECOND,
    });
  return (services) => releaseSeatsJob.run(services, batchAt(0));
}
