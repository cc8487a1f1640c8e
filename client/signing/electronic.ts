import { signingConsent } from '@giaplai/core/contracts/acts';
import type { Signature } from '@giaplai/core/contracts/records/signature';
import type { ContractState } from '@giaplai/core/contracts/state';
import type { Statement } from '@giaplai/core/contracts/statements';
import { canonicalBytes } from '@giaplai/core/crypto/canonical';
import { randomHex } from '@giaplai/core/crypto/hex';
import { parseOrRefuse, refuseUnless } from '@giaplai/core/errors/refusal';
import { limits } from '@giaplai/core/limits';
import { drawingSchema, saltedDrawingSchema, type Drawing } from '@giaplai/core/signing/drawing';
import { signingEndpoints } from '@giaplai/core/signing/endpoints';
import { hex } from '@scure/base';
import { contentKeyOf } from '../contracts/content-keys';
import type { Device } from '../device';
import { downloadFile } from '../files/download';
import { uploadFile } from '../files/upload';
import { parseJsonBytes } from '../sealing/sealed-json';
import { prepareSignable, signAct, type SigningTarget } from './signable';

export interface AwaitingCode {
  /** What to ask `signingEndpoints.sendCode` for. */
  statement: Statement;
  /** Checks the contract again, as it is by now, and signs. */
  confirm(state: ContractState, code: string): Promise<ContractState>;
}

/** Uploads the sealed drawing, which counts for nothing until a signed act names it. */
export async function sendDrawing(
  device: Device,
  state: ContractState,
  target: SigningTarget,
  drawing: Drawing,
): Promise<AwaitingCode> {
  const contractId = state.contract.id;
  const { statement, contentKey } = await prepareSignable(device, state, target);
  const bytes = canonicalBytes(
    parseOrRefuse(saltedDrawingSchema, { ...drawing, salt: randomHex(device.crypto) }),
  );
  const stored = await uploadFile(
    device,
    contractId,
    { name: 'drawing.json', mediaType: 'application/json', bytes },
    { purpose: 'drawing', key: contentKey },
  );
  return {
    statement,
    async confirm(latest, code) {
      const signature = signAct(device, await prepareSignable(device, latest, target, contentKey), {
        method: 'electronic',
        consent: signingConsent,
        drawingSha256: stored.sha256,
      });
      return device.api.call(signingEndpoints.signElectronically, {
        ...signature,
        contractId,
        drawingRef: stored.id,
        code,
      });
    },
  };
}

/** Both steps, for a signer who has the code already. */
export async function signElectronically(
  device: Device,
  state: ContractState,
  target: SigningTarget,
  { drawing, code }: { drawing: Drawing; code: string },
): Promise<ContractState> {
  return (await sendDrawing(device, state, target, drawing)).confirm(state, code);
}

/** The exact bytes that the signer's act names by hash. */
export async function downloadDrawingBytes(
  device: Device,
  state: ContractState,
  signature: Signature,
): Promise<Uint8Array> {
  const { signing, signatureBlobRef: id } = signature;
  refuseUnless(signing.method === 'electronic', 'not_found');
  const key = hex.encode(await contentKeyOf(device, state, signature));
  // A drawing always fits in one part.
  return downloadFile(
    device,
    state.contract.id,
    { id, key, sha256: signing.drawingSha256, size: limits.partBytes },
    { purpose: 'drawing' },
  );
}

export async function openDrawing(
  device: Device,
  state: ContractState,
  signature: Signature,
): Promise<Drawing> {
  return parseJsonBytes(drawingSchema, await downloadDrawingBytes(device, state, signature));
}
