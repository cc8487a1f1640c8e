import type { StoredFile } from '@giaplai/client/files/stored-file';
import type { Invitee } from '@giaplai/core/contracts/terms';

const letters = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

interface LineUp {
  parties: Invitee[];
  attachments: StoredFile[];
}

/** The sides in use, and one more. */
export function sidesFor(parties: Pick<Invitee, 'side'>[]): string[] {
  const isUsed = (letter: string): boolean => parties.some(({ side }) => side === letter);
  const free = letters.find((letter) => !isUsed(letter));
  return letters.filter((letter) => isUsed(letter) || letter === free);
}

/** Someone who is added is most often on the other side. */
export function newParty(parties: Invitee[]): Invitee {
  const side = parties.every((party) => party.side === 'B') ? 'A' : 'B';
  return {
    email: '',
    role: 'signer',
    side,
    name: null,
    organisation: null,
    taxCode: null,
    jobTitle: null,
    authority: null,
    requireCertificate: false,
  };
}

export function proofOf(
  party: Invitee | undefined,
  attachments: StoredFile[],
): StoredFile | undefined {
  const sha256 = party?.authority?.basis === 'power_of_attorney' && party.authority.sha256;
  return attachments.find((file) => file.sha256 === sha256);
}

/** Adds, replaces or removes the party at an address. Their power of attorney goes with them. */
export function withParty(
  before: LineUp,
  email: string | undefined,
  party: Invitee | null,
  proof?: StoredFile,
): LineUp {
  const old = before.parties.find((other) => other.email === email);
  const parties = (
    old
      ? before.parties.map((other) => (other === old ? party : other))
      : [...before.parties, party]
  ).filter((other) => other !== null);
  const isNew = proof && !before.attachments.some(({ sha256 }) => sha256 === proof.sha256);
  const files = isNew ? [...before.attachments, proof] : before.attachments;
  const isNeeded = (file: StoredFile): boolean =>
    file !== proofOf(old, files) || parties.some((other) => proofOf(other, files) === file);
  return { parties, attachments: files.filter(isNeeded) };
}
