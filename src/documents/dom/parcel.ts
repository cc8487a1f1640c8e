import { base64 } from '@scure/base';

/** JSON and bytes on their way to or from a DOM component. Only text crosses to a web view. */
export type Parcel<Value> = { value: Value } | { text: string };

export function pack<Value>(value: Value, crossesBridge: boolean): Parcel<Value> {
  if (!crossesBridge) return { value };
  const text = JSON.stringify({ value }, function (this: Record<string, unknown>, key, item) {
    // Read from its holder, since a Buffer has by now turned itself into a list of numbers.
    const held = this[key];
    return held instanceof Uint8Array ? { $bytes: base64.encode(held) } : item;
  });
  return { text };
}

export function unpack<Value>(parcel: Parcel<Value>): Value {
  if ('value' in parcel) return parcel.value;
  return JSON.parse(parcel.text, (_, item) =>
    typeof item?.$bytes === 'string' ? base64.decode(item.$bytes) : item,
  ).value;
}
