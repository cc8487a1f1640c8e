import koffi from 'koffi';
import { CKR } from './constants';
import { layout } from './layout';

const { ulong } = layout;
const buffer = 'void *';
const ulongs = koffi.inout(koffi.pointer(ulong));

/** Each function's place in CK_FUNCTION_LIST, then its parameters. */
const functions = {
  C_Initialize: [0, buffer],
  C_Finalize: [1, buffer],
  C_GetSlotList: [4, 'uint8', ulongs, ulongs],
  C_GetTokenInfo: [6, ulong, koffi.out(koffi.pointer(layout.tokenInfo))],
  C_GetMechanismList: [7, ulong, ulongs, ulongs],
  C_OpenSession: [12, ulong, ulong, buffer, buffer, ulongs],
  C_Login: [18, ulong, ulong, buffer, ulong],
  C_Logout: [19, ulong],
  C_GetAttributeValue: [24, ulong, ulong, koffi.inout(koffi.pointer(layout.attribute)), ulong],
  C_FindObjectsInit: [26, ulong, koffi.pointer(layout.attribute), ulong],
  C_FindObjects: [27, ulong, ulongs, ulong, ulongs],
  C_FindObjectsFinal: [28, ulong],
  C_SignInit: [42, ulong, koffi.pointer(layout.mechanism), ulong],
  C_Sign: [43, ulong, buffer, ulong, buffer, ulongs],
} as const;

export type Handle = number | bigint;
export type Library = (name: keyof typeof functions, ...args: unknown[]) => void;

export class Pkcs11Error extends Error {
  readonly result: number;

  constructor(name: string, result: number) {
    super(`${name} 0x${result.toString(16)}`);
    this.result = result;
  }
}

/** Undefined when the driver answers with one of these results, or with any error if none is named. */
export function tolerating<Value>(results: number[], action: () => Value): Value | undefined {
  try {
    return action();
  } catch (error) {
    if (error instanceof Pkcs11Error && (results.length === 0 || results.includes(error.result)))
      return undefined;
    throw error;
  }
}

/** A driver need export nothing but C_GetFunctionList, so every call goes through that list. */
export function loadLibrary(path: string): Library {
  const module = koffi.load(path);
  const address = [null];
  module.func('C_GetFunctionList', ulong, [koffi.out('void **')])(address);
  const pointers: unknown[] = koffi.decode(address[0], layout.functionList).functions;
  const call: Library = (name, ...args) => {
    const [place, ...parameters] = functions[name];
    const result = Number(koffi.call(pointers[place], koffi.proto(ulong, parameters), ...args));
    if (result !== CKR.OK) throw new Pkcs11Error(name, result);
  };
  // koffi unloads a library once nothing refers to it.
  return Object.assign(call, { module });
}

/** The standard's way to read a list: ask for its length, then for its items. */
export function listOf(fill: (items: Handle[] | null, count: [number]) => void): Handle[] {
  const count: [number] = [0];
  fill(null, count);
  if (count[0] === 0) return [];
  const items = new Array<Handle>(count[0]).fill(0);
  fill(items, count);
  return items.slice(0, count[0]);
}
