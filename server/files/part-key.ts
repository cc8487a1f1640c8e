import type { PartRef } from './tables';

export function partKey({ contractId, fileId, part }: PartRef): string {
  return `contracts/${contractId}_${fileId}_${part}`;
}
