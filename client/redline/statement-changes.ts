import type { VersionStatement } from '@giaplai/core/contracts/statements';
import type { Capacity, Terms } from '@giaplai/core/contracts/terms';
import { isSameJson } from '@giaplai/core/crypto/canonical';

export type FieldChange<Fields> = {
  [Field in keyof Fields]: { field: Field; before: Fields[Field]; after: Fields[Field] };
}[keyof Fields];

export type StatementChange =
  | ({ kind: 'term' } & FieldChange<Terms>)
  | { kind: 'signer_added' | 'signer_removed'; signer: Capacity }
  | ({ kind: 'signer_changed'; signer: Capacity } & FieldChange<Capacity>)
  | { kind: 'signing_order'; before: Capacity[]; after: Capacity[] }
  | { kind: 'attachment_added' | 'attachment_removed'; sha256: string };

type Compared = Pick<VersionStatement, 'terms' | 'signers' | 'attachmentSha256s'>;

function fieldChanges<Fields extends object>(before: Fields, after: Fields): FieldChange<Fields>[] {
  return (Object.keys(after) as (keyof Fields)[])
    .filter((field) => !isSameJson(before[field], after[field]))
    .map((field) => ({ field, before: before[field], after: after[field] }));
}

function signerChanges(before: Capacity[], after: Capacity[]): StatementChange[] {
  const find = (signers: Capacity[], { email }: Capacity): Capacity | undefined =>
    signers.find((signer) => signer.email === email);
  const order = (signers: Capacity[], others: Capacity[]): string[] =>
    signers.filter((signer) => find(others, signer)).map(({ email }) => email);
  const changes: StatementChange[] = before
    .filter((signer) => !find(after, signer))
    .map((signer) => ({ kind: 'signer_removed', signer }));
  for (const signer of after) {
    const old = find(before, signer);
    if (!old) changes.push({ kind: 'signer_added', signer });
    else
      for (const change of fieldChanges(old, signer))
        changes.push({ kind: 'signer_changed', signer, ...change });
  }
  if (!isSameJson(order(before, after), order(after, before)))
    changes.push({ kind: 'signing_order', before, after });
  return changes;
}

/** What differs between two versions outside their bodies. */
export function statementChanges(before: Compared, after: Compared): StatementChange[] {
  const onlyIn = (one: Compared, other: Compared): string[] =>
    one.attachmentSha256s.filter((sha256) => !other.attachmentSha256s.includes(sha256));
  return [
    ...fieldChanges(before.terms, after.terms).map((change) => ({
      kind: 'term' as const,
      ...change,
    })),
    ...signerChanges(before.signers, after.signers),
    ...onlyIn(before, after).map((sha256) => ({ kind: 'attachment_removed' as const, sha256 })),
    ...onlyIn(after, before).map((sha256) => ({ kind: 'attachment_added' as const, sha256 })),
  ];
}
