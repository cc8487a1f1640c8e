import { encodeBody } from '@giaplai/core/body/encoding';
import { acts } from '@giaplai/core/contracts/acts';
import { commandEndpoints } from '@giaplai/core/contracts/endpoints';
import { faultInLineUp } from '@giaplai/core/contracts/line-up';
import { subjectOf } from '@giaplai/core/contracts/lookups';
import type { ContractState } from '@giaplai/core/contracts/state';
import { versionStatementSchema, type VersionStatement } from '@giaplai/core/contracts/statements';
import { inviteeSchema, type Capacity } from '@giaplai/core/contracts/terms';
import { randomHex } from '@giaplai/core/crypto/hex';
import { randomId } from '@giaplai/core/crypto/ids';
import { parseOrRefuse, refuseIf, refuseUnless } from '@giaplai/core/errors/refusal';
import { limits } from '@giaplai/core/limits';
import type { Organisation } from '@giaplai/core/organisations/organisation';
import { partiesDroppedBy } from '@giaplai/core/organisations/seats';
import type { Device } from '../device';
import type { StoredFile, TransferOptions } from '../files/stored-file';
import { demandNotStopped } from '../files/transfer';
import { uploadFile } from '../files/upload';
import { attest } from '../keys/account-keys';
import { declarationFor } from '../organisations/stewards';
import { sealJson } from '../sealing/sealed-json';
import { imagesShownIn, loadBody, type Body, type ContractContent } from './content';
import { manifestPlace, pinnedReaders, wrapFor, type Reader } from './content-keys';
import { versionManifestSchema } from './open-version';
import { fetchContract, shareIfPossible } from './sharing';
import { admissionOf } from './viewers';

interface Proposal {
  contractId: string;
  /** The version that the user edited; null when sending a draft. */
  basedOn: string | null;
  content: ContractContent;
  /** Keep it the same across retries, and a lost reply makes one version. */
  versionId?: string;
  /** Makes the contract this organisation's, and admits the stewards that it lists. */
  organisation?: Organisation;
  /** What must precede the version and cannot be undone. It runs once the uploads are over. */
  prelude?(): Promise<void>;
}

async function storeBody(device: Device, contractId: string, body: Body): Promise<StoredFile> {
  if (body.format === 'pdf') return body.file;
  const bytes = encodeBody(body.document, randomHex(device.crypto));
  return uploadFile(
    device,
    contractId,
    { name: 'body.json', mediaType: 'application/json', bytes },
    { purpose: 'written-body' },
  );
}

async function storeBasePdf(
  device: Device,
  statement: VersionStatement,
  body: Body,
  options?: TransferOptions,
): Promise<StoredFile | null> {
  if (!device.basePdfs) return null;
  const { contractId } = statement;
  const bytes = await device.basePdfs.make({
    statement,
    body: await loadBody(device, contractId, body),
  });
  return uploadFile(
    device,
    contractId,
    { name: 'base.pdf', mediaType: 'application/pdf', bytes },
    { ...options, maxBytes: limits.storedFileBytes },
  );
}

/** Whoever this version drops gets no key to it. */
function readersOfNext(
  { user, keys }: Device,
  state: ContractState,
  signers: Capacity[],
): Reader[] {
  if (state.contract.status === 'draft')
    return [{ id: user.id, publicKey: keys.publicKey, signingKey: keys.signingKey }];
  const dropped = partiesDroppedBy(state, user.id, signers);
  return pinnedReaders(state).filter(({ id }) => dropped.every(({ userId }) => userId !== id));
}

/** A revision begun before someone left their organisation must not bring them back. */
function isNewViewer(state: ContractState, email: string): boolean {
  const latest = state.parties.findLast(({ inviteEmail }) => inviteEmail === email);
  if (latest?.role !== 'viewer') return true;
  return latest.removedAt !== null && !latest.leftAt && !latest.organisationId;
}

/** Sends a saved draft as version 1, or proposes the next version. */
export async function proposeVersion(
  device: Device,
  proposal: Proposal,
  options?: TransferOptions,
): Promise<ContractState> {
  const { api, crypto, keys, user } = device;
  const { contractId, basedOn, content, organisation, versionId = randomId(crypto) } = proposal;
  const { terms, body, attachments } = content;
  const parties = parseOrRefuse(inviteeSchema.array(), content.parties);
  refuseIf(faultInLineUp(parties));
  const state = await fetchContract(device, contractId);
  if (state.versions.some(({ id }) => id === versionId)) return shareIfPossible(device, state);
  refuseUnless(state.contract.currentVersionId === basedOn, 'stale_version');

  const bodyFile = await storeBody(device, contractId, body);
  const statement = parseOrRefuse(versionStatementSchema, {
    format: 'giaplai-statement-1',
    subject: 'version',
    contractId,
    versionId,
    versionNumber: state.versions.length + 1,
    bodyFormat: body.format,
    bodySha256: bodyFile.sha256,
    basePdfSha256: null,
    attachmentSha256s: attachments.map(({ sha256 }) => sha256),
    terms,
    signers: parties.filter(({ role }) => role === 'signer'),
  });
  const basePdf = await storeBasePdf(device, statement, body, options);
  statement.basePdfSha256 = basePdf?.sha256 ?? null;

  const subject = subjectOf(statement);
  const contentKey = crypto.randomBytes(32);
  const manifest = parseOrRefuse(versionManifestSchema, {
    body: bodyFile,
    images: imagesShownIn(body),
    attachments,
    basePdf,
  });
  await proposal.prelude?.();
  // Uploads take long enough for someone to have joined meanwhile.
  const readers = readersOfNext(
    device,
    basedOn ? await fetchContract(device, contractId) : state,
    statement.signers,
  );
  const ownPin = acts.pin(contractId, { ...keys, email: user.email, isReviewer: false });
  demandNotStopped(options);
  const proposed = await api.call(commandEndpoints.propose, {
    contractId,
    basedOn,
    statement,
    act: attest(keys, acts.propose(statement)),
    encryptedBodyRef: bodyFile.id,
    sealedManifest: await sealJson(
      crypto,
      contentKey,
      manifestPlace(contractId, subject),
      manifest,
    ),
    fileIds: [...manifest.images, ...attachments, ...(basePdf ? [basePdf] : [])].map(
      ({ id }) => id,
    ),
    newViewers: parties
      .filter(({ role, email }) => role === 'viewer' && isNewViewer(state, email))
      .map((viewer) => admissionOf(device, contractId, viewer)),
    pins: basedOn ? [] : [{ userId: user.id, act: attest(keys, ownPin) }],
    keys: await wrapFor(readers, contractId, subject, contentKey),
    actingFor: organisation && declarationFor(device, contractId, organisation),
  });
  return shareIfPossible(device, proposed);
}
