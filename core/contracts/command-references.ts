import type { Command } from './commands';

/** The addresses whose accounts must be among a state's `people` before deciding a command. */
export function addressesNamedBy(command: Command): string[] {
  switch (command.type) {
    case 'propose':
      return [
        ...command.statement.signers,
        ...command.newViewers.map(({ capacity }) => capacity),
        ...(command.actingFor?.admissions ?? []),
      ].map(({ email }) => email);
    case 'actForOrganisation':
      return command.admissions.map(({ email }) => email);
    case 'addViewer':
      return [command.capacity.email];
    case 'grantCourtAccess':
      return [command.reviewerEmail];
    case 'sign': {
      const terms = command.newEvent?.statement.terms;
      return terms?.type === 'representative_change' ? [terms.successor.email] : [];
    }
    default:
      return [];
  }
}

export function organisationNamedBy(command: Command): string | undefined {
  if (command.type === 'propose') return command.actingFor?.organisationId;
  return command.type === 'actForOrganisation' ? command.organisationId : undefined;
}

/** The uploads that must be whole before a command is accepted, and are kept once it is. */
export function filesNamedBy(command: Command): string[] {
  switch (command.type) {
    case 'saveDraft':
      return command.fileIds;
    case 'propose':
      return [command.encryptedBodyRef, ...command.fileIds];
    case 'sign': {
      const { signing, signatureBlobRef, newEvent } = command;
      const own = signing.method === 'electronic' ? signatureBlobRef : signing.pdf?.updateRef;
      return [...(own ? [own] : []), ...(newEvent?.fileIds ?? [])];
    }
    default:
      return [];
  }
}
