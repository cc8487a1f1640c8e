import { readdir } from 'node:fs/promises';
import { join } from 'node:path';

const authorities =
  'viettel-ca|vnptca_p11|vnpt-ca(_cl)?|fpt-?ca|bkavca(v2s)?|ca2|ncca|misaca|fca|efy-ca|vina-ca|safe-ca|newca';
const makers =
  'st3csp11|eps2003csp11(v2)?|shuttlecsp11_3003|etpkcs11|wdpkcs|(lib)?(bit4xpki|acospkcs11)|libcastle|opensc-pkcs11';

/** Any version of a known driver. `X_s.dll`, beside `X.dll`, is Windows' own layer and does not match. */
const driverName = new RegExp(
  `^((${authorities})(_csp11)?(_v\\d+)?|${makers})(\\.\\d+)*\\.(dll|dylib|so)(\\.\\d+)*$`,
  'i',
);

export function driverFolders(platform = process.platform, environment = process.env): string[] {
  if (platform === 'darwin')
    return ['/usr/local/lib', '/usr/local/lib/pkcs11', '/Library/OpenSC/lib', '/opt/homebrew/lib'];
  if (platform !== 'win32') {
    return [
      '/usr/local/lib',
      '/usr/lib/x86_64-linux-gnu',
      '/usr/lib/aarch64-linux-gnu',
      '/usr/lib64',
      '/usr/lib',
      '/usr/lib/bit4id',
    ];
  }
  const { SystemRoot = 'C:\\Windows', ProgramFiles = 'C:\\Program Files' } = environment;
  return [
    join(SystemRoot, 'System32'),
    join(ProgramFiles, 'Bkav Corporation', 'BkavCA Token Manager'),
    // A driver found only here has 32 bits. It will not load, but the signer learns why.
    join(SystemRoot, 'SysWOW64'),
  ];
}

/** Of files with the same name, that in the earliest folder is taken. */
export async function discoverDrivers(folders: string[]): Promise<string[]> {
  const found = new Map<string, string>();
  for (const folder of folders) {
    for (const name of await readdir(folder).catch(() => [])) {
      const driver = driverName.exec(name)?.[1]?.toLowerCase();
      if (driver && !found.has(driver)) found.set(driver, join(folder, name));
    }
  }
  return [...found.values()];
}
