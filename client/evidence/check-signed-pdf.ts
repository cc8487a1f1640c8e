import { isRefusal } from '@giaplai/core/errors/refusal';
import { paths, type Members } from '@giaplai/core/evidence/layout';
import type { Sums } from '@giaplai/core/evidence/manifest';
import type { PackageReader } from '@giaplai/core/evidence/package-reader';
import type { PackedRecord } from '@giaplai/core/evidence/record-members';
import { checkFiles } from '@giaplai/core/verification/files';
import { signedPdfSourceIn } from './packed-signed-pdf';
import type { EvidenceTools } from './tools';

interface OpenPackage {
  members: Members;
  sums: Sums;
  reader: PackageReader;
}

/**
 * An exporter can sign a manifest over any file. So the signed PDF is made again from what is
 * anchored, and must be the same to the byte.
 */
export async function checkSignedPdf(
  { members, sums, reader }: OpenPackage,
  contract: PackedRecord,
  tools: Pick<EvidenceTools, 'assembleSignedPdf'>,
): Promise<void> {
  const { folder, record, files } = contract;
  const alteredUpdates = record.signatures.flatMap(({ signing }, index) => {
    if (signing.method !== 'certificate' || !signing.pdf) return [];
    const path = paths.pdfUpdate(folder, index);
    return reader.bytes(path) && sums.get(path) === signing.pdf.updateSha256 ? [] : path;
  });
  for (const path of alteredUpdates) reader.note(path, 'file_differs');
  if (!files.some(({ role }) => role === 'base_pdf') || !reader.bytes(paths.signedPdf)) return;

  const source = signedPdfSourceIn(members, contract);
  const ingredients = files.filter(({ role }) =>
    ['base_pdf', 'drawing', 'certificate_evidence'].includes(role),
  );
  const isIntact = alteredUpdates.length + checkFiles(ingredients, files).length === 0;
  if (!source || !isIntact) return reader.note(paths.signedPdf, 'file_not_remade');
  try {
    reader.expect([[paths.signedPdf, await tools.assembleSignedPdf(source)]]);
  } catch (error) {
    if (isRefusal(error, 'unreachable')) throw error;
    // A forger's base PDF can be anything, and may make the PDF library throw anything.
    reader.note(paths.signedPdf, 'file_not_remade');
  }
}
