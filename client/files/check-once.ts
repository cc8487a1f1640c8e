import { canonicalHash } from '@giaplai/core/crypto/canonical';
import type { Device } from '../device';
import type { AccountKeys } from '../keys/account-keys';

const checksByKeys = new WeakMap<AccountKeys, Map<string, Promise<void>>>();

/**
 * Remembers a check that is running or has passed, for as long as the keys are in memory. One that
 * failed is made again. The subject must name all that the verdict depends on.
 */
export function checkOnce(
  { keys }: Device,
  subject: object,
  check: () => Promise<void>,
): Promise<void> {
  const checks = checksByKeys.get(keys) ?? new Map<string, Promise<void>>();
  const name = canonicalHash(subject);
  const checking =
    checks.get(name) ??
    check().catch((error: unknown) => {
      checks.delete(name);
      throw error;
    });
  checksByKeys.set(keys, checks.set(name, checking));
  return checking;
}
