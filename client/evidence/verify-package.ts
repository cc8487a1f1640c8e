import { acts, contractIdFor } from '@giaplai/core/contracts/acts';
import { keyringSchema, type Keyring } from '@giaplai/core/contracts/keyring';
import type { VersionStatement } from '@giaplai/core/contracts/statements';
import type { Primitives } from '@giaplai/core/crypto/primitives';
import { paths } from '@giaplai/core/evidence/layout';
import { hashMembers, type Manifest } from '@giaplai/core/evidence/manifest';
import { PackageReader } from '@giaplai/core/evidence/package-reader';
import { checkSums, readManifest, type SignedManifest } from '@giaplai/core/evidence/read-manifest';
import { readRecords } from '@giaplai/core/evidence/read-records';
import type { AnchoredRecord, Expectations } from '@giaplai/core/verification/evidence';
import { unless, type Finding } from '@giaplai/core/verification/findings';
import { verdictsFrom, verify, type Verification } from '@giaplai/core/verification/verify';
import { partySignatureCheck, signerKeysOf } from '../contracts/trust';
import { readAnchors, type ChainReader } from '../verification/read-chain';
import { checkSignedPdf } from './check-signed-pdf';
import { openPackage } from './open-package';
import type { EvidenceTools } from './tools';

export interface Verifier {
  crypto: Pick<Primitives, 'sha256'>;
  tools: Pick<EvidenceTools, 'unzip' | 'assembleSignedPdf'>;
  expected: Expectations;
  readChain: ChainReader;
}

/** All but `verification` is what the package says, and is worth only what that verdict is. */
export interface CheckedPackage {
  verification: Verification;
  /** In the order of the verification's records. */
  records: AnchoredRecord[];
  contract: VersionStatement | null;
  manifest: Manifest | null;
}

function checkExporter(signed: SignedManifest | null, keyring: Keyring | null): Finding[] {
  if (!signed) return [{ code: 'manifest_differs' }];
  const { contractId, exporter } = signed.manifest;
  const isPartySigned = keyring && partySignatureCheck(keyring);
  const isReader = keyring?.pins.some(
    (pin) =>
      pin.email === exporter.email &&
      pin.signingKey === signed.signingKey &&
      contractId === keyring.contract.id &&
      isPartySigned?.(acts.pin(contractId, pin), pin.act),
  );
  return unless(!!isReader, 'exporter_unknown', exporter.email);
}

/** Null unless it starts from the key to which this contract's id commits. */
function readKeyring(reader: PackageReader, contractId: string | undefined): Keyring | null {
  return reader.json(
    paths.keys,
    keyringSchema.refine(
      ({ contract: { id, founderKey, nonce } }) =>
        id === (contractId ?? id) && id === contractIdFor(founderKey, nonce),
    ),
  );
}

/** Needs no account and no server. Rejects only a file that cannot be opened as a package. */
export async function verifyPackage(
  file: Uint8Array,
  { crypto, tools, expected, readChain }: Verifier,
): Promise<CheckedPackage> {
  const members = await openPackage(file, tools);
  const reader = new PackageReader(members);
  const sums = await hashMembers(crypto, members);
  const signed = readManifest(reader);
  for (const path of [paths.sums, paths.report, paths.history]) reader.bytes(path);
  if (signed) checkSums(reader, sums, signed.manifest);

  const found = await readRecords(reader, members, crypto);
  const records = found.filter((record) => record !== null);
  const keyring = readKeyring(reader, records[0]?.record.statement.contractId);
  const contract = records.find(({ record }) => record.statement.subject === 'version');
  if (contract) await checkSignedPdf({ members, sums, reader }, contract, tools);
  const isAllRead = records.length === found.length;
  if (isAllRead && contract) reader.noteUnasked();

  const readings = await readAnchors(
    records.map(({ anchor }) => anchor),
    readChain,
  );
  const verification = await verify(
    {
      records: records.map((record, index) => ({ ...record, reading: readings[index] ?? null })),
      signerKeys: keyring ? signerKeysOf(keyring) : [],
    },
    expected,
  );

  const named = new Set(
    [verification.document, verification.signatures].flatMap(({ findings }) =>
      findings.map(({ about }) => about),
    ),
  );
  const unread = unless(isAllRead, 'record_unread');
  const onPackage = {
    document: [
      ...reader.findings.filter(({ about }) => !named.has(about)),
      ...(isAllRead ? unless(!!contract, 'contract_missing') : unread),
    ],
    signatures: [...checkExporter(signed, keyring), ...unread],
    chain: unread,
  };
  const statement = contract?.record.statement;
  return {
    verification: {
      ...verification,
      ...verdictsFrom((aspect) => [...onPackage[aspect], ...verification[aspect].findings]),
    },
    records: records.map(({ record, anchor }) => ({ record, anchor })),
    contract: statement?.subject === 'version' ? statement : null,
    manifest: signed?.manifest ?? null,
  };
}
