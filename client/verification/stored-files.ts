import { signaturesOn, statementOf, subjectIdOf } from '@giaplai/core/contracts/lookups';
import type { Subject } from '@giaplai/core/contracts/records/contract';
import type { ContractState } from '@giaplai/core/contracts/state';
import { canonicalBytes } from '@giaplai/core/crypto/canonical';
import { isRefusal, refuseUnless } from '@giaplai/core/errors/refusal';
import type { FileFault, StatedFile } from '@giaplai/core/verification/evidence';
import type { FileSource } from '@giaplai/core/verification/files';
import type { z } from 'zod';
import { downloadEvidenceBytes } from '../certificates/evidence';
import { contentKeyOf, manifestPlace, sealedManifestOf } from '../contracts/content-keys';
import { eventManifestSchema } from '../contracts/events';
import { downloadBodyBytes, versionManifestSchema } from '../contracts/open-version';
import type { Device } from '../device';
import { downloadFile } from '../files/download';
import type { StoredFile } from '../files/stored-file';
import { openJson } from '../sealing/sealed-json';
import { downloadDrawingBytes } from '../signing/electronic';

type Fetched = Awaited<ReturnType<FileSource>>;

function asFault(error: unknown): FileFault {
  if (!isRefusal(error)) throw error;
  return error.code === 'content_altered' ? 'damaged' : 'unavailable';
}

/**
 * The files of one version or event, decrypted afresh. It reads the manifest itself,
 * because opening the record as a screen does would refuse it whole without naming what differs.
 */
export function storedFilesOf(
  device: Device,
  state: ContractState,
  subject: Subject,
  faultFrom: (error: unknown) => FileFault = asFault,
): FileSource {
  const contractId = state.contract.id;
  const statement = statementOf(state, subject);

  const openManifest = async <Schema extends z.ZodType>(
    schema: Schema,
  ): Promise<z.output<Schema>> =>
    openJson(
      device.crypto,
      await contentKeyOf(device, state, subject),
      manifestPlace(contractId, subject),
      sealedManifestOf(state, subject),
      schema,
    );

  async function fetchListed(file: StoredFile | null | undefined): Promise<Fetched> {
    refuseUnless(file, 'content_altered');
    const content = await downloadFile(device, contractId, file).catch(faultFrom);
    return { name: file.name, content };
  }

  async function fetchOfSignature({ role, index }: StatedFile): Promise<Fetched> {
    const signature = signaturesOn(state, subjectIdOf(subject))[index];
    refuseUnless(signature, 'not_found');
    const download =
      role === 'drawing'
        ? downloadDrawingBytes(device, state, signature)
        : downloadEvidenceBytes(device, signature);
    const content = await download.catch(faultFrom);
    return { name: `signature-${signature.signer.email}.json`, content };
  }

  async function fetchOfDocument({ role, index, sha256 }: StatedFile): Promise<Fetched> {
    if (statement.subject === 'event') {
      const { body, attachments } = await openManifest(eventManifestSchema);
      if (role === 'body') return { name: '', content: canonicalBytes(body) };
      return fetchListed(attachments[index]);
    }
    const { body, basePdf, images, attachments } = await openManifest(versionManifestSchema);
    if (role === 'base_pdf') return fetchListed(basePdf);
    if (role === 'attachment') return fetchListed(attachments[index]);
    if (role === 'image') return fetchListed(images.find((image) => image.sha256 === sha256));
    const content = await downloadBodyBytes(device, { statement, bodyFile: body }).catch(faultFrom);
    return { name: statement.bodyFormat === 'pdf' ? body.name : '', content };
  }

  return (file) => {
    const isOfSignature = file.role === 'drawing' || file.role === 'certificate_evidence';
    return (isOfSignature ? fetchOfSignature : fetchOfDocument)(file).catch((error: unknown) => ({
      // Names are in the manifest, which did not open.
      name: `${file.sha256.slice(0, 12)}…`,
      content: faultFrom(error),
    }));
  };
}
