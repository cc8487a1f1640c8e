import fc from 'fast-check';

const oddTexts = [
  ...[
    '',
    ' ',
    '\0',
    '\ud800',
    '\u202e',
    '%',
    '\\',
    "'; --",
    '../..',
    '__proto__',
    '😀',
    '-1',
    'NaN',
  ],
  ...['0000-00-00', '0000-01-01', '9999-12-31', '2027-02-30', '0000-01-01T00:00:00Z'],
  ...['9'.repeat(30), 'A'.repeat(3000), 'e\u0301'.repeat(500), 'AAAA', '{}', '[1]'],
];
const oddNumbers = [-1, 0, 0.5, 2 ** 31, -(2 ** 31) - 1, Number.MAX_SAFE_INTEGER, 1e308];

export const oddText = fc.oneof(fc.constantFrom(...oddTexts), fc.string({ unit: 'binary' }));
const oddValue = fc.oneof(
  oddText,
  fc.constantFrom(...oddNumbers, undefined, null, true, [], {}, [[null]]),
);

function pathsIn(value: unknown): string[][] {
  if (typeof value !== 'object' || !value) return [];
  return Object.entries(value).flatMap(([key, part]) => [
    [key],
    ...pathsIn(part).map((path) => [key, ...path]),
  ]);
}

/** The value with one of its fields, at any depth, missing or replaced by something odd. */
export function damagedJson(value: object): fc.Arbitrary<object> {
  const paths = pathsIn(value);
  if (paths.length === 0) return fc.constant(value);
  return fc.tuple(fc.constantFrom(...paths), oddValue).map(([path, odd]) => {
    const copy = structuredClone(value);
    path.slice(0, -1).reduce((holder, key) => holder[key], copy)[path.at(-1)!] = odd;
    return copy;
  });
}

/** The bytes with a few overwritten, put in, taken out or repeated, or with their end cut off. */
export function damagedBytes(bytes: Uint8Array, from = 0): fc.Arbitrary<Uint8Array> {
  const edit = fc.record({
    at: fc.noBias(fc.integer({ min: from, max: bytes.length })),
    kind: fc.constantFrom('overwrite', 'overwrite', 'insert', 'remove', 'repeat', 'cut'),
    piece: fc.uint8Array({ minLength: 1, maxLength: 4 }),
  });
  return fc.array(edit, { minLength: 1, maxLength: 2 }).map((edits) =>
    edits.reduce((damaged, { at, kind, piece }) => {
      const [rest, later] = [damaged.subarray(at), damaged.subarray(at + piece.length)];
      const tail = {
        overwrite: () => [piece, later],
        insert: () => [piece, rest],
        remove: () => [later],
        repeat: () => [...Array(5000).fill(rest.subarray(0, piece.length)), later],
        cut: () => [],
      }[kind]();
      return new Uint8Array(Buffer.concat([damaged.subarray(0, at), ...tail]));
    }, bytes),
  );
}

export function damagedText(...samples: string[]): fc.Arbitrary<string> {
  const damaged = samples.map((text) =>
    damagedBytes(Buffer.from(text)).map((bytes) => `${Buffer.from(bytes)}`),
  );
  return fc.oneof(oddText, ...damaged);
}

export function damagedJsonBytes(bytes: Uint8Array): fc.Arbitrary<Uint8Array> {
  const restructured = damagedJson(JSON.parse(`${Buffer.from(bytes)}`));
  return fc.oneof(
    damagedBytes(bytes),
    restructured.map((value) => new TextEncoder().encode(JSON.stringify(value))),
  );
}
