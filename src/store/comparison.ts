import { loadBody } from '@giaplai/client/contracts/content';
import { openVersion } from '@giaplai/client/contracts/open-version';
import type { Device } from '@giaplai/client/device';
import type { StoredFile } from '@giaplai/client/files/stored-file';
import { redline } from '@giaplai/client/redline/redline';
import { statementChanges, type StatementChange } from '@giaplai/client/redline/statement-changes';
import type { Redline } from '@giaplai/client/redline/types';
import type { ContractState } from '@giaplai/core/contracts/state';
import { documentEngine } from '@/documents/engine/document-engine';
import { serverApi } from './server-api';

export interface Comparison {
  redline: Redline;
  changes: StatementChange[];
  /** Of both versions. */
  images: Record<string, Uint8Array>;
  attachments: StoredFile[];
}

async function openSide(device: Device, state: ContractState, versionId: string) {
  const version = await openVersion(device, state, versionId);
  const body = await loadBody(device, state.contract.id, version.body);
  if (body.format === 'written') return { ...version, text: body.document, images: body.images };
  const pages = await documentEngine.run('pageTexts', body.bytes);
  return { ...version, text: { sha256: version.statement.bodySha256, pages }, images: {} };
}

export const { useComparisonQuery } = serverApi.injectEndpoints({
  endpoints: (build) => ({
    comparison: build.query<Comparison, { state: ContractState; fromId: string; toId: string }>({
      query:
        ({ state, fromId, toId }) =>
        async (device): Promise<Comparison> => {
          const [from, to] = await Promise.all([
            openSide(device, state, fromId),
            openSide(device, state, toId),
          ]);
          return {
            redline: redline(from.text, to.text),
            changes: statementChanges(from.statement, to.statement),
            images: { ...from.images, ...to.images },
            attachments: [...to.attachments, ...from.attachments],
          };
        },
      serializeQueryArgs: ({ queryArgs: { state, ...pair } }) => ({
        contractId: state.contract.id,
        ...pair,
      }),
      structuralSharing: false,
      keepUnusedDataFor: 0,
    }),
  }),
});
