import { z } from 'zod';
import type { Database } from '../database/connect';
import type { Settings } from '../settings';
import { SetupError } from '../setup-error';
import { fetchLimited } from './fetch-limited';
import type { Pki } from './pki';
import { rootsIn, storedTrustList } from './trust/trust-list';

export const pkiSettings = {
  TIMESTAMP_URL: z
    .url({ protocol: /^https?$/, error: 'must start with https:// or http://' })
    .optional(),
};

export function realPki(db: Database, { TIMESTAMP_URL }: Pick<Settings, 'TIMESTAMP_URL'>): Pki {
  const trustList = storedTrustList(db);
  return {
    trustList,
    fetch: fetchLimited,
    timestampUrl: TIMESTAMP_URL,
    async demandReady() {
      if (!TIMESTAMP_URL || rootsIn(await trustList()).timestamps.length > 0) return;
      throw new SetupError(
        'TIMESTAMP_URL: first trust its root, with npm run admin -- trust add --as timestamp-root FILE',
      );
    },
  };
}
