import type { ContractState } from '@giaplai/core/contracts/state';
import { sql } from 'kysely';
import { instant, MINUTE } from '../clock';
import type { Database } from '../database/connect';
import { defineSchedule, enqueue } from '../jobs/job';
import type { Services } from '../services';
import { applyCommand } from './apply-command';

const BATCH = 200;

export function isBehind({ clock }: Services, { dueAt }: { dueAt: string | null }): boolean {
  return dueAt !== null && dueAt <= instant(clock);
}

export function catchUp(
  services: Services,
  contractId: string,
  trx?: Database,
): Promise<ContractState> {
  return applyCommand(services, { contractId, command: { type: 'catchUp' }, actor: null }, trx);
}

/** One that fails holds up no other. Returns the ids of those that failed. */
export async function catchUpEach(services: Services, contractIds: string[]): Promise<string[]> {
  const failed: string[] = [];
  for (const contractId of contractIds) {
    await catchUp(services, contractId).catch((err: unknown) => {
      services.log.error({ err, contractId }, 'contract not caught up');
      failed.push(contractId);
    });
  }
  return failed;
}

/** Applies what has fallen due to contracts that nobody is reading. */
export const dueContractsJob = defineSchedule('catch-up-contracts', MINUTE, async (services) => {
  const failed: string[] = [];
  for (;;) {
    const due = await services.db
      .selectFrom('contracts')
      .select('id')
      .where('dueAt', '<=', instant(services.clock))
      .where(sql<boolean>`id <> all(${failed})`)
      .orderBy('dueAt')
      .limit(BATCH)
      .execute();
    const contractIds = due.map(({ id }) => id);
    failed.push(...(await catchUpEach(services, contractIds)));
    if (due.length < BATCH) return;
  }
});

/** Dates may have passed while no server was running. */
export async function catchUpAtStart({ db }: Services): Promise<() => Promise<void>> {
  await enqueue(db, dueContractsJob, {}, { key: 'schedule' });
  return async () => {};
}
