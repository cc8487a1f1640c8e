import { isRefusal, Refusal, refuseUnless } from '@giaplai/core/errors/refusal';
import type { Member } from '@giaplai/core/evidence/layout';
import { Inflate, strFromU8, zipSync } from 'fflate';
import { lastPositionOf, spellsAt } from '../pdf/bytes';
import type { EvidenceTools } from './tools';

interface Entry {
  path: string;
  isDeflated: boolean;
  size: number;
  data: Uint8Array;
}

const sliceBytes = 16_384;

/** Stored as they are: PDFs hardly shrink, and a phone would take minutes to try. */
export const zip: EvidenceTools['zip'] = async (members) =>
  zipSync(Object.fromEntries(members), { level: 0 });

/**
 * The central directory (APPNOTE 4.3.12). fflate's own reader cuts a file at its declared size, so
 * it would pass a PDF whose hidden tail another program unzips.
 */
function entriesOf(file: Uint8Array): Entry[] {
  const view = new DataView(file.buffer, file.byteOffset, file.length);
  const short = (at: number): number => view.getUint16(at, true);
  const long = (at: number): number => view.getUint32(at, true);
  const text = (at: number, length: number): string => strFromU8(file.subarray(at, at + length));
  const end = lastPositionOf(file, 'PK\x05\x06');
  refuseUnless(end > 0 && long(end + 16) + long(end + 12) === end, 'package_damaged');

  const entries: Entry[] = [];
  for (
    let at = long(end + 16);
    at < end;
    at += 46 + short(at + 28) + short(at + 30) + short(at + 32)
  ) {
    const path = text(at + 46, short(at + 28));
    const local = long(at + 42);
    const isEncrypted = short(at + 8) % 2 === 1;
    refuseUnless(
      entries.length < short(end + 10) &&
        !isEncrypted &&
        text(local + 30, short(local + 26)) === path,
      'package_damaged',
    );
    const start = local + 30 + short(local + 26) + short(local + 28);
    const data = file.subarray(start, start + long(at + 20));
    entries.push({ path, isDeflated: short(at + 10) !== 0, size: long(at + 24), data });
  }
  return entries;
}

/** A slice at a time, so that it stops soon after passing the declared size. */
function inflate({ data, size }: Entry): Uint8Array {
  const bytes = new Uint8Array(size);
  let filled = 0;
  const stream = new Inflate((chunk) => {
    refuseUnless(filled + chunk.length <= size, 'package_damaged');
    bytes.set(chunk, filled);
    filled += chunk.length;
  });
  for (let at = 0; at < data.length; at += sliceBytes)
    stream.push(data.subarray(at, at + sliceBytes), at + sliceBytes >= data.length);
  return bytes.subarray(0, filled);
}

function unpack(entry: Entry): Member {
  const bytes = entry.isDeflated ? inflate(entry) : entry.data;
  refuseUnless(bytes.length === entry.size, 'package_damaged');
  return [entry.path, bytes];
}

export const unzip: EvidenceTools['unzip'] = async (file, limits) => {
  refuseUnless(spellsAt(file, 'PK\x03\x04'), 'not_a_package');
  try {
    const entries = entriesOf(file);
    const bytes = entries.reduce((sum, { size, data }) => sum + Math.max(size, data.length), 0);
    refuseUnless(entries.length <= limits.members && bytes <= limits.bytes, 'package_too_large');
    return entries.map(unpack);
  } catch (error) {
    throw isRefusal(error) ? error : new Refusal('package_damaged');
  }
};
