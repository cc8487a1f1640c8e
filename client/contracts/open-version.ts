import { decodeBody } from '@giaplai/core/body/encoding';
import { acts } from '@giaplai/core/contracts/acts';
import { activeParties, byId, capacityOf, subjectOf } from '@giaplai/core/contracts/lookups';
import type { ContractState } from '@giaplai/core/contracts/state';
import type { VersionStatement } from '@giaplai/core/contracts/statements';
import type { Invitee, Terms } from '@giaplai/core/contracts/terms';
import { isSameJson } from '@giaplai/core/crypto/canonical';
import { refuseUnless } from '@giaplai/core/errors/refusal';
import { failsAs } from '@giaplai/core/fields';
import { limits } from '@giaplai/core/limits';
import { z } from 'zod';
import type { Device } from '../device';
import { downloadFile } from '../files/download';
import { storedFileSchema, type StoredFile, type TransferOptions } from '../files/stored-file';
import { openJson } from '../sealing/sealed-json';
import type { Body, ContractContent } from './content';
import { contentKeyOf, manifestPlace } from './content-keys';
import { trustIn } from './trust';

export const versionManifestSchema = z.object({
  body: storedFileSchema,
  images: z.array(storedFileSchema).max(limits.images, failsAs('too_many_images')),
  attachments: z.array(storedFileSchema).max(limits.attachments, failsAs('too_many_attachments')),
  basePdf: storedFileSchema.nullable(),
});

export interface OpenedVersion extends ContractContent {
  statement: VersionStatement;
  terms: Terms;
  parties: Invitee[];
  bodyFile: StoredFile;
  basePdf: StoredFile | null;
}

/** A version's statement, once it is known that a party proposed it for this contract. */
export function provenStatement(state: ContractState, versionId: string): VersionStatement {
  const { statement, proposal, sha256 } = byId(state.versions, versionId);
  const isInPlace =
    statement.contractId === state.contract.id &&
    statement.versionId === versionId &&
    statement.bodySha256 === sha256;
  refuseUnless(
    isInPlace && trustIn(state).isPartySigned(acts.propose(statement), proposal),
    'content_altered',
  );
  return statement;
}

/** The exact bytes that the version's hash covers. */
export function downloadBodyBytes(
  device: Device,
  { statement, bodyFile }: Pick<OpenedVersion, 'statement' | 'bodyFile'>,
  options?: TransferOptions,
): Promise<Uint8Array> {
  const isWritten = statement.bodyFormat === 'written';
  refuseUnless(
    bodyFile.size <= (isWritten ? limits.writtenBodyBytes : limits.storedFileBytes),
    'content_altered',
  );
  return downloadFile(device, statement.contractId, bodyFile, {
    ...options,
    purpose: isWritten ? 'written-body' : 'file',
  });
}

function admittedViewers(state: ContractState): Invitee[] {
  return activeParties(state)
    .filter(
      ({ role, inviteEmail, admission }) =>
        role === 'viewer' &&
        trustIn(state).isPartySigned(acts.admit(state.contract.id, inviteEmail), admission),
    )
    .map((party) => ({ ...capacityOf(party), role: 'viewer' }));
}

/** A version's statement and the files that it names, with nothing fetched. */
export async function openManifest(
  device: Device,
  state: ContractState,
  versionId: string,
): Promise<z.output<typeof versionManifestSchema> & { statement: VersionStatement }> {
  const statement = provenStatement(state, versionId);
  const subject = subjectOf(statement);
  const key = await contentKeyOf(device, state, subject);
  const { sealedManifest } = byId(state.versions, versionId);
  const manifest = await openJson(
    device.crypto,
    key,
    manifestPlace(statement.contractId, subject),
    sealedManifest,
    versionManifestSchema,
  );
  const { body, attachments, basePdf } = manifest;
  refuseUnless(
    body.sha256 === statement.bodySha256 &&
      (basePdf?.sha256 ?? null) === statement.basePdfSha256 &&
      isSameJson(
        attachments.map(({ sha256 }) => sha256),
        statement.attachmentSha256s,
      ),
    'content_altered',
  );
  return { ...manifest, statement };
}

/** Opens a written body at once. A PDF, pictures and attachments are fetched when they are shown. */
export async function openVersion(
  device: Device,
  state: ContractState,
  versionId: string,
): Promise<OpenedVersion> {
  const manifest = await openManifest(device, state, versionId);
  const { statement, body: bodyFile, images, attachments, basePdf } = manifest;
  const body: Body =
    statement.bodyFormat === 'pdf'
      ? { format: 'pdf', file: bodyFile }
      : {
          format: 'written',
          images,
          document: decodeBody(await downloadBodyBytes(device, { statement, bodyFile })),
        };
  const signers = statement.signers.map((signer): Invitee => ({ ...signer, role: 'signer' }));
  const viewers = admittedViewers(state).filter(
    (viewer) => !signers.some(({ email }) => email === viewer.email),
  );
  return {
    statement,
    terms: statement.terms,
    parties: [...signers, ...viewers],
    body,
    attachments,
    bodyFile,
    basePdf,
  };
}
