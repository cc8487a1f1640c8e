import koffi, { type TypeObject } from 'koffi';

type Name = 'ulong' | 'attribute' | 'mechanism' | 'pssParameters' | 'tokenInfo' | 'functionList';

/** On Windows, CK_ULONG has 32 bits even in a 64-bit process, and structs have no padding. */
export function layoutFor(platform: NodeJS.Platform): Record<Name, TypeObject> {
  const struct = platform === 'win32' ? koffi.pack : koffi.struct;
  const ulong = koffi.type(platform === 'win32' ? 'uint32' : 'uintptr_t');
  const text = (length: number): TypeObject => koffi.array('uint8', length, 'Typed');
  const version = struct({ major: 'uint8', minor: 'uint8' });
  return {
    ulong,
    attribute: struct({ type: ulong, value: 'void *', length: ulong }),
    mechanism: struct({ type: ulong, parameter: 'void *', length: ulong }),
    pssParameters: struct({ hash: ulong, mask: ulong, saltLength: ulong }),
    tokenInfo: struct({
      label: text(32),
      manufacturer: text(32),
      model: text(16),
      serial: text(16),
      flags: ulong,
      counts: koffi.array(ulong, 10),
      hardware: version,
      firmware: version,
      time: text(16),
    }),
    // As far as C_Sign.
    functionList: struct({ version, functions: koffi.array('void *', 44) }),
  };
}

export const layout = layoutFor(process.platform);
