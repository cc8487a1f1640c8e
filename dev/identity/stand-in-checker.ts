import { setTimeout as sleep } from 'node:timers/promises';
import type { IdentityChecker, IdentityService } from '@giaplai/server/identity/identity-service';
import { madeUpHolder } from './made-up-holder';

/** Looks at no picture: after a short delay, it finds nothing wrong with a made-up card. */
export function standInChecker(delayMs = 2000): IdentityChecker {
  return {
    name: 'stand-in',
    async check({ account }) {
      await sleep(delayMs);
      return { holder: madeUpHolder(account), checks: [] };
    },
  };
}

export function devIdentity(choices: Partial<IdentityService> = {}): IdentityService {
  return {
    checker: standInChecker(),
    autoApprove: true,
    retentionDays: 14,
    controller: 'Giáp Lai',
    controllerContact: 'hotro@giaplai.test',
    ...choices,
  };
}
