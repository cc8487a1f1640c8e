import { contractEndpoints } from '@giaplai/core/contracts/endpoints';
import { keyringSchema } from '@giaplai/core/contracts/keyring';
import type { ContractState } from '@giaplai/core/contracts/state';
import { canonicalBytes } from '@giaplai/core/crypto/canonical';
import { sha256Hex } from '@giaplai/core/crypto/hex';
import { refuseUnless } from '@giaplai/core/errors/refusal';
import { packageLimits, paths, portableName, type Member } from '@giaplai/core/evidence/layout';
import {
  attestationMembers,
  hashMembers,
  writeSums,
  type Manifest,
} from '@giaplai/core/evidence/manifest';
import { noticeEndpoints } from '@giaplai/core/notices/endpoints';
import { allPages } from '../api/all-pages';
import type { Device } from '../device';
import type { PlainFile } from '../files/stored-file';
import { attest } from '../keys/account-keys';
import { collectRecords } from './collect-records';
import { signedPdfSourceIn } from './packed-signed-pdf';
import { conversionBy } from './report/conversion';
import { packageReport, type History } from './report/package-report';
import type { EvidenceTools } from './tools';

interface ExportedPackage extends PlainFile {
  /** The paths of files that could not be opened. A package that lacks any does not verify in full. */
  leftOut: string[];
}

async function fetchHistory({ api }: Device, contractId: string): Promise<History> {
  const [happenings, notices] = await Promise.all([
    allPages((page) => api.call(contractEndpoints.history, { contractId, ...page })),
    allPages((page) => api.call(noticeEndpoints.deliveries, { contractId, ...page })),
  ]);
  return { happenings: happenings.reverse(), notices: notices.reverse() };
}

/** The evidence package of a concluded contract, as docs/evidence.md describes it. */
export async function exportPackage(
  device: Device,
  state: ContractState,
  tools: EvidenceTools,
  onProgress?: (fraction: number) => void,
): Promise<ExportedPackage> {
  const { id: contractId, title, concludedAt } = state.contract;
  refuseUnless(concludedAt, 'nothing_to_export');

  const [{ records, members, leftOut }, history, conversion] = await Promise.all([
    collectRecords(device, state, (fraction) => onProgress?.(0.8 * fraction)),
    fetchHistory(device, contractId),
    conversionBy(device, state),
  ]);

  const [source] = records.flatMap((record) => signedPdfSourceIn(members, record) ?? []);
  const contents = new Map([
    ...(source ? [[paths.signedPdf, await tools.assembleSignedPdf(source)] satisfies Member] : []),
    ...[...members].sort(([first], [second]) => (first < second ? -1 : 1)),
    [paths.keys, canonicalBytes(keyringSchema.parse(state))],
    [paths.history, canonicalBytes(history)],
  ]);
  onProgress?.(0.9);

  const sums = await hashMembers(device.crypto, contents);
  const report = await tools.typesetReport(
    packageReport({ state, records, members: contents, sums, leftOut, history, conversion }),
  );
  const list = writeSums(
    new Map([[paths.report, await sha256Hex(device.crypto, report)], ...sums]),
  );
  const manifest: Manifest = {
    kind: 'export',
    package: 'giaplai-evidence-1',
    contractId,
    exporter: { email: device.user.email, fullName: conversion.converter },
    exportedAt: conversion.at,
    system: conversion.system,
    sumsSha256: await sha256Hex(device.crypto, list),
  };
  const all: Member[] = [
    [paths.report, report],
    ...contents,
    [paths.sums, list],
    ...attestationMembers(paths.manifest, manifest, attest(device.keys, manifest)),
  ];
  const bytes = await tools.zip(all);
  refuseUnless(
    all.length <= packageLimits.members && bytes.length <= packageLimits.bytes,
    'package_too_large',
  );
  onProgress?.(1);
  const name = [portableName(title), contractId.slice(0, 8)].filter(Boolean).join('-');
  return { name: `${name}.zip`, mediaType: 'application/zip', bytes, leftOut };
}
