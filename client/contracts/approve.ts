import { acts } from '@giaplai/core/contracts/acts';
import { commandEndpoints } from '@giaplai/core/contracts/endpoints';
import { capacityOf, signersOf } from '@giaplai/core/contracts/lookups';
import type { ContractState } from '@giaplai/core/contracts/state';
import type { VersionStatement } from '@giaplai/core/contracts/statements';
import { termsSchema, type Capacity } from '@giaplai/core/contracts/terms';
import { isSameJson } from '@giaplai/core/crypto/canonical';
import { refuseUnless } from '@giaplai/core/errors/refusal';
import { partCount } from '@giaplai/core/limits';
import type { BasePdfs, Device } from '../device';
import { demandFilesOpen } from '../files/check-files';
import { checkOnce } from '../files/check-once';
import { downloadFile } from '../files/download';
import type { StoredFile } from '../files/stored-file';
import { attest } from '../keys/account-keys';
import { isAttestedOnce } from './checked-acts';
import { imagesShownIn, loadBody, type Body } from './content';
import { openVersion, provenStatement, type OpenedVersion } from './open-version';
import { provenSignatures } from './proven-signatures';

/** Nobody has asked for this download yet, and a browser parses an imported PDF in the page. */
const mostPartsAhead = { written: 12, pdf: 4 };

const filesOf = (body: Body): StoredFile[] =>
  body.format === 'pdf' ? [body.file] : imagesShownIn(body);

/** Screens show the terms and signers from the server's records; a signature covers the statement. */
function demandShownAsStated(state: ContractState, statement: VersionStatement): void {
  refuseUnless(statement.versionId === state.contract.currentVersionId, 'stale_version');
  const byEmail = (signers: Capacity[]): object =>
    Object.fromEntries(signers.map((signer) => [signer.email, signer]));
  refuseUnless(
    isSameJson(termsSchema.parse(state.contract), statement.terms) &&
      isSameJson(byEmail(signersOf(state).map(capacityOf)), byEmail(statement.signers)),
    'content_altered',
  );
}

/** The signed PDF grows from the base PDF, so its absence would come to light only after signing. */
function demandBasePdf(device: Device, statement: VersionStatement): void {
  refuseUnless(statement.basePdfSha256 || !device.basePdfs, 'base_pdf_missing');
}

async function demandBasePdfMatches(
  device: Device,
  basePdfs: BasePdfs,
  { statement, body }: OpenedVersion,
  basePdf: StoredFile,
): Promise<void> {
  const { contractId } = statement;
  // The statement holds the body's hash.
  return checkOnce(device, { statement, basePdf, files: filesOf(body) }, async () => {
    const source = { statement, body: await loadBody(device, contractId, body) };
    await basePdfs.check(source, await downloadFile(device, contractId, basePdf));
  });
}

/** Starts the slow part of approving. A fault shows when approving makes the check again. */
export function checkAhead(device: Device, version: OpenedVersion): void {
  const { basePdf, body } = version;
  if (!basePdf || !device.basePdfs) return;
  const files = [basePdf, ...(body.format === 'pdf' ? [body.file] : body.images)];
  if (files.reduce((parts, { size }) => parts + partCount(size), 0) <= mostPartsAhead[body.format])
    demandBasePdfMatches(device, device.basePdfs, version, basePdf).catch(() => {});
}

/** Opens the body and every file, and finds that they are what the statement names. */
async function checkVersion(
  device: Device,
  state: ContractState,
  versionId: string,
): Promise<VersionStatement> {
  const version = await openVersion(device, state, versionId);
  const { statement, body, basePdf, attachments } = version;
  const { contractId } = statement;
  demandShownAsStated(state, statement);
  demandBasePdf(device, statement);
  await demandFilesOpen(device, contractId, attachments);
  if (basePdf && device.basePdfs)
    await demandBasePdfMatches(device, device.basePdfs, version, basePdf);
  else await demandFilesOpen(device, contractId, filesOf(body));
  return statement;
}

export async function approveVersion(
  device: Device,
  state: ContractState,
  versionId: string,
): Promise<ContractState> {
  const statement = await checkVersion(device, state, versionId);
  return device.api.call(commandEndpoints.approve, {
    contractId: statement.contractId,
    versionId,
    act: attest(device.keys, acts.approve(statement)),
  });
}

/** Only this account's own signed approval spares the check, never the server's word for it. */
export async function statementToSign(
  device: Device,
  state: ContractState,
  versionId: string,
): Promise<VersionStatement> {
  const statement = provenStatement(state, versionId);
  demandShownAsStated(state, statement);
  demandBasePdf(device, statement);
  // A false one would otherwise come to light only in the signed PDF.
  provenSignatures(state, statement);
  const isApproved = state.approvals.some(
    ({ versionId: approved, act }) =>
      approved === versionId &&
      act.signingKey === device.keys.signingKey &&
      isAttestedOnce(acts.approve(statement), act),
  );
  return isApproved ? statement : checkVersion(device, state, versionId);
}
