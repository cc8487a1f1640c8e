import { approveVersion } from '@giaplai/client/contracts/approve';
import type { ContractContent } from '@giaplai/client/contracts/content';
import { newDraftRef, saveDraft } from '@giaplai/client/contracts/drafts';
import { composeEvent, type EventForm } from '@giaplai/client/contracts/events';
import { openVersion } from '@giaplai/client/contracts/open-version';
import { proposeVersion } from '@giaplai/client/contracts/propose';
import type { Device } from '@giaplai/client/device';
import type { PlainFile } from '@giaplai/client/files/stored-file';
import { uploadFile } from '@giaplai/client/files/upload';
import { signElectronically } from '@giaplai/client/signing/electronic';
import { prepareSignable, type SigningTarget } from '@giaplai/client/signing/signable';
import { article, bodyOf, clause } from '@giaplai/core/body/builders';
import type { BodyDocument } from '@giaplai/core/body/schema';
import { addDays, dateInVietnam } from '@giaplai/core/calendar';
import { defaultEffectiveDate } from '@giaplai/core/contracts/event-faults';
import { currentVersion } from '@giaplai/core/contracts/lookups';
import type { ContractState } from '@giaplai/core/contracts/state';
import type { InviteeInput, TermsInput } from '@giaplai/core/contracts/terms';
import { signingEndpoints } from '@giaplai/core/signing/endpoints';
import { fixedSigningCode } from '../fixed-signing-code';
import { drawingFor } from './drawing';

/** Whatever is left out gets a plain default, or in a revision stays as it was. */
export interface Sketch {
  terms?: Partial<TermsInput>;
  /** By default the devices sign, for sides A, B and so on. */
  parties?: InviteeInput[];
  viewers?: Device[];
  document?: BodyDocument;
  pdf?: PlainFile;
  attachments?: PlainFile[];
}

/** The first one acts, or owns the contract. */
type Devices = [Device, ...Device[]];

async function fillIn(
  device: Device,
  contractId: string,
  base: ContractContent,
  sketch: Sketch,
): Promise<ContractContent> {
  const { terms, parties = base.parties, viewers = [], document, pdf, attachments } = sketch;
  const upload = (file: PlainFile): ReturnType<typeof uploadFile> =>
    uploadFile(device, contractId, file);
  const written: ContractContent['body'] = document
    ? { format: 'written', document, images: [] }
    : base.body;
  return {
    terms: { ...base.terms, ...terms },
    parties: [
      ...parties,
      ...viewers.map(({ user }): InviteeInput => ({
        email: user.email,
        role: 'viewer',
        side: 'A',
      })),
    ],
    body: pdf ? { format: 'pdf', file: await upload(pdf) } : written,
    attachments: attachments ? await Promise.all(attachments.map(upload)) : base.attachments,
  };
}

async function draftWithContent(
  signers: Devices,
  sketch: Sketch,
): Promise<[ContractState, ContractContent]> {
  const [owner] = signers;
  const ref = newDraftRef(owner);
  const plain: ContractContent = {
    terms: {
      title: 'Hợp đồng mua bán cà phê',
      type: 'sale',
      startDate: addDays(dateInVietnam(new Date()), -1),
    },
    parties: signers.map(({ user }, index) => ({
      email: user.email,
      role: 'signer',
      side: String.fromCharCode(65 + index),
    })),
    body: {
      format: 'written',
      images: [],
      document: bodyOf([article('Hàng hóa'), clause('Bên A bán cho Bên B 20 tấn cà phê nhân.')]),
    },
    attachments: [],
  };
  const content = await fillIn(owner, ref.contractId, plain, sketch);
  return [await saveDraft(owner, ref, content), content];
}

export async function draftContract(signers: Devices, sketch: Sketch = {}): Promise<ContractState> {
  return (await draftWithContent(signers, sketch))[0];
}

export async function sendContract(signers: Devices, sketch: Sketch = {}): Promise<ContractState> {
  const [{ contract }, content] = await draftWithContent(signers, sketch);
  return proposeVersion(signers[0], { contractId: contract.id, basedOn: null, content });
}

export async function reviseContract(
  author: Device,
  state: ContractState,
  sketch: Sketch,
): Promise<ContractState> {
  const { contractId, id: basedOn } = currentVersion(state);
  const content = await fillIn(
    author,
    contractId,
    await openVersion(author, state, basedOn),
    sketch,
  );
  return proposeVersion(author, { contractId, basedOn, content });
}

export async function approveAll(signers: Device[], state: ContractState): Promise<ContractState> {
  for (const signer of signers)
    state = await approveVersion(signer, state, currentVersion(state).id);
  return state;
}

export async function signAll(
  signers: Device[],
  state: ContractState,
  target: SigningTarget = { versionId: currentVersion(state).id },
): Promise<ContractState> {
  for (const signer of signers) {
    const { statement } = await prepareSignable(signer, state, target);
    await signer.api.call(signingEndpoints.sendCode, { contractId: state.contract.id, statement });
    state = await signElectronically(signer, state, target, {
      drawing: drawingFor(signer.user.email),
      code: fixedSigningCode,
    });
  }
  return state;
}

export async function agreeContract(signers: Devices, sketch?: Sketch): Promise<ContractState> {
  return approveAll(signers, await sendContract(signers, sketch));
}

export async function concludeContract(signers: Devices, sketch?: Sketch): Promise<ContractState> {
  return signAll(signers, await agreeContract(signers, sketch));
}

/** The first device proposes and the others counter-sign. The event is the state's last. */
export async function recordEvent(
  [proposer, ...others]: Devices,
  state: ContractState,
  form: Pick<EventForm, 'terms'> & Partial<EventForm>,
): Promise<ContractState> {
  const effectiveDate = defaultEffectiveDate(state.contract, new Date());
  const newEvent = composeEvent(proposer, state, {
    effectiveDate,
    reason: 'Theo thỏa thuận của hai bên.',
    ...form,
  });
  return signAll(others, await signAll([proposer], state, { newEvent }), {
    eventId: newEvent.statement.eventId,
  });
}
