import koffi, { type TypeObject } from 'koffi';
import { CKF, CKR } from './constants';
import { layout } from './layout';
import { tolerating, type Handle, type Library } from './library';

export interface Mechanism {
  type: number;
  parameter?: Uint8Array;
}

const maxObjects = 100;
const maxSignatureBytes = 1024;

export function encode(type: TypeObject, value: unknown): Uint8Array {
  const bytes = Buffer.alloc(type.size);
  koffi.encode(bytes, type, value);
  return bytes;
}

/** Read-only. C_Finalize closes it. */
export class Session {
  readonly #call: Library;
  readonly #handle: Handle;

  constructor(call: Library, slot: Handle) {
    const handle: [Handle] = [0];
    call('C_OpenSession', slot, CKF.SERIAL_SESSION, null, null, handle);
    this.#call = call;
    this.#handle = handle[0];
  }

  find(wanted: Record<number, number | Uint8Array>): Handle[] {
    const template = Object.entries(wanted).map(([type, content]) => {
      const value = typeof content === 'number' ? encode(layout.ulong, content) : content;
      return { type: Number(type), value, length: value.length };
    });
    this.#call('C_FindObjectsInit', this.#handle, template, template.length);
    const found: Handle[] = [];
    while (found.length < maxObjects) {
      const [object, count]: [[Handle], [number]] = [[0], [0]];
      this.#call('C_FindObjects', this.#handle, object, 1, count);
      if (count[0] === 0) break;
      found.push(object[0]);
    }
    this.#call('C_FindObjectsFinal', this.#handle);
    return found;
  }

  /** Empty when the object has no such attribute. */
  read(object: Handle, type: number): Uint8Array {
    const fill = (value: Uint8Array | null): number => {
      const attribute = { type, value, length: value?.length ?? 0 };
      this.#call('C_GetAttributeValue', this.#handle, object, attribute, 1);
      return attribute.length;
    };
    const value = Buffer.alloc(tolerating([CKR.ATTRIBUTE_TYPE_INVALID], () => fill(null)) ?? 0);
    return value.length > 0 ? value.subarray(0, fill(value)) : value;
  }

  /** With no PIN, the token asks for it on its own keypad. */
  logIn(user: number, pin: string | null): void {
    const bytes = pin === null ? null : Buffer.from(pin);
    this.#call('C_Login', this.#handle, user, bytes, bytes?.length ?? 0);
  }

  logOut(): void {
    tolerating([], () => this.#call('C_Logout', this.#handle));
  }

  beginSigning(key: Handle, { type, parameter }: Mechanism): void {
    this.#call(
      'C_SignInit',
      this.#handle,
      { type, parameter: parameter ?? null, length: parameter?.length ?? 0 },
      key,
    );
  }

  sign(data: Uint8Array): Uint8Array {
    const signature = Buffer.alloc(maxSignatureBytes);
    const length = [signature.length];
    this.#call('C_Sign', this.#handle, data, data.length, signature, length);
    return signature.subarray(0, length[0]);
  }
}
