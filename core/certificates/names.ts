import { hex } from '@scure/base';
import * as asn1 from 'asn1js';
import { RelativeDistinguishedNames, type GeneralName } from 'pkijs';
import { derOf } from './der';

const URI = 6;

const textOf = (value: asn1.BaseBlock): string =>
  value instanceof asn1.BaseStringBlock ? value.getValue() : hex.encode(derOf(value));

/** Equal for names that RFC 5280 holds equal, whatever their case, spacing and string types. */
export function comparableName({ typesAndValues }: RelativeDistinguishedNames): string {
  return JSON.stringify(
    typesAndValues.map(({ type, value }) => [
      type,
      textOf(value).normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim(),
    ]),
  );
}

export function attributesOf(
  { typesAndValues }: RelativeDistinguishedNames,
  oid: string,
): string[] {
  return typesAndValues.filter(({ type }) => type === oid).map(({ value }) => textOf(value));
}

export function comparablePlace(name: GeneralName): string {
  if (name.value instanceof RelativeDistinguishedNames) return comparableName(name.value);
  return name.type === URI ? name.value : hex.encode(derOf(name.toSchema() as asn1.BaseBlock));
}

export function webAddressesIn(names: GeneralName[]): string[] {
  return names
    .filter(({ type, value }) => type === URI && /^https?:\/\//i.test(value))
    .map(({ value }) => value);
}
