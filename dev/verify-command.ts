import { X509Certificate } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { testAuthority } from './certificates/authority';
import type { LocalChain } from './chain/local-chain';

/** Saves the test authority's roots, and gives the command that checks a package of this server. */
export async function verifyCommand({ url, chain }: LocalChain, dataDir: string): Promise<string> {
  const roots = relative('', join(dataDir, 'test-roots.pem'));
  await writeFile(
    roots,
    [testAuthority.root, testAuthority.timestampRoot]
      .map((der) => new X509Certificate(der))
      .join(''),
  );
  return `npm run verify -- FILE.zip --rpc ${url} --sender ${chain.network.sender} --trust ${roots}`;
}
