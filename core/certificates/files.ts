import { base64 } from '@scure/base';
import { readCertificates, type Certificate } from './certificate';
import { readCrls, type Crl } from './crl';
import { ifReadable } from './der';
import { certificatesOf, readSignedData } from './read-cms';

/** The values in a file of DER, of PEM, or of bare base64 as providers hand it out. */
function derValuesIn(file: Uint8Array): Uint8Array[] {
  const isDer = file[0] === 0x30 && (file[1] ?? 0) >= 0x80;
  if (isDer) return [file];
  const text = new TextDecoder().decode(file);
  const blocks = [...text.matchAll(/-----BEGIN [\w #]+-----([^-]*)-----END/g)];
  return (blocks.length > 0 ? blocks.map(([, block = '']) => block) : [text]).flatMap(
    (block) => ifReadable(() => base64.decode(block.replace(/\s/g, ''))) ?? [],
  );
}

/** Also opens PKCS #7 bundles (.p7b), in which the national centre publishes. */
export function certificatesIn(file: Uint8Array): Certificate[] {
  return derValuesIn(file).flatMap((der) => {
    const plain = readCertificates([der]);
    return plain.length > 0 ? plain : (ifReadable(() => certificatesOf(readSignedData(der))) ?? []);
  });
}

export const crlsIn = (file: Uint8Array): Crl[] => readCrls(derValuesIn(file));
