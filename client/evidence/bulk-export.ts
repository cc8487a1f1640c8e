import { dateInVietnam } from '@giaplai/core/calendar';
import { standsAt } from '@giaplai/core/contracts/lookups';
import type { ContractSummary } from '@giaplai/core/contracts/summary';
import { sha256Hex } from '@giaplai/core/crypto/hex';
import { isRefusal, mayPassLater, refuseUnless, wordRefusal } from '@giaplai/core/errors/refusal';
import type { Member } from '@giaplai/core/evidence/layout';
import type { Language } from '@giaplai/core/language';
import { fetchContract } from '../contracts/sharing';
import type { Device } from '../device';
import { registerCsv, type RegisterColumn } from '../export/register';
import type { PlainFile } from '../files/stored-file';
import { exportPackage } from './export-package';
import type { EvidenceTools } from './tools';

type Entry = ContractSummary & { file?: string; sha256?: string; note?: string };

const columns: RegisterColumn<Entry>[] = [
  { vi: 'Tệp hồ sơ', en: 'Package', cell: ({ file }) => file },
  { vi: 'Mã băm của hồ sơ', en: 'Package’s SHA-256', cell: ({ sha256 }) => sha256 },
  {
    vi: 'Ghi chú',
    en: 'Note',
    cell: ({ note }) => note,
  },
];

export interface BulkProgress {
  total: number;
  done: number;
  exported: number;
  /** Contracts with no package, or with one that lacks a file. */
  noted: number;
  savedParts: number;
  isFinished: boolean;
}

interface BulkOptions {
  tools: EvidenceTools;
  language: Language;
  save(part: PlainFile): Promise<void>;
  onProgress?(progress: BulkProgress): void;
  /** A part is closed once it holds this much. It bounds the memory that an export takes. */
  partBytes?: number;
}

/**
 * Each call of the result fills and saves one zip of packages, with the register so far. After a
 * failure, or once its signal has stopped it, the next call goes on from the same contract.
 */
export function bulkExport(
  device: Device,
  contracts: ContractSummary[],
  { tools, language, save, onProgress, partBytes = 100 * 2 ** 20 }: BulkOptions,
): (signal?: AbortSignal) => Promise<BulkProgress> {
  const entries: Entry[] = [];
  const progress = {
    total: contracts.length,
    done: 0,
    exported: 0,
    noted: 0,
    savedParts: 0,
    isFinished: false,
  };
  let part = { members: [] as Member[], size: 0 };
  const failedOnServer = new Set<string>();

  async function entryFor(contract: ContractSummary): Promise<Entry> {
    try {
      refuseUnless(
        !standsAt(contract, 'draft', 'negotiating', 'agreed', 'signing'),
        'nothing_to_export',
      );
      const { name, bytes, leftOut } = await exportPackage(
        device,
        await fetchContract(device, contract.id),
        tools,
      );
      const file = `${String(entries.length + 1).padStart(4, '0')}-${name}`;
      part.members.push([file, bytes]);
      part.size += bytes.length;
      const note = leftOut.length
        ? wordRefusal('package_incomplete', { number: leftOut.length }, language)
        : '';
      return { ...contract, file, note, sha256: await sha256Hex(device.crypto, bytes) };
    } catch (error) {
      if (!isRefusal(error)) throw error;
      // A file that the server has lost fails every time, and must not hold up the other contracts.
      const isLasting = error.code === 'server_error' && failedOnServer.has(contract.id);
      if (error.code === 'server_error') failedOnServer.add(contract.id);
      if (mayPassLater(error) && !isLasting) throw error;
      return { ...contract, note: wordRefusal(error.code, error.details, language) };
    }
  }

  return async (signal) => {
    onProgress?.({ ...progress });
    for (const contract of contracts.slice(entries.length)) {
      if (part.size >= partBytes || signal?.aborted) break;
      const entry = await entryFor(contract);
      entries.push(entry);
      progress.done += 1;
      if (entry.file) progress.exported += 1;
      if (entry.note) progress.noted += 1;
      onProgress?.({ ...progress });
    }
    if (signal?.aborted) return { ...progress };

    const isFinished = entries.length === contracts.length;
    const number = isFinished && progress.savedParts === 0 ? '' : `-${progress.savedParts + 1}`;
    await save({
      name: `giaplai-${dateInVietnam(new Date())}${number}.zip`,
      mediaType: 'application/zip',
      bytes: await tools.zip([
        ['register.csv', registerCsv(entries, language, columns)],
        ...part.members,
      ]),
    });
    part = { members: [], size: 0 };
    Object.assign(progress, { savedParts: progress.savedParts + 1, isFinished });
    onProgress?.({ ...progress });
    return { ...progress };
  };
}
