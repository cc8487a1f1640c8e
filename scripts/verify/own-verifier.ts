import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { createEvidenceTools } from '@giaplai/client/evidence/create-tools';
import type { Verifier } from '@giaplai/client/evidence/verify-package';
import { fontFiles } from '@giaplai/client/pdf/font-files';
import { webPrimitives } from '@giaplai/client/web-primitives';
import { certificatesIn } from '@giaplai/core/certificates/files';
import { nationalTrust, type TrustedRoots } from '@giaplai/core/certificates/roots';
import { evmNodeAt, readTransaction } from '@giaplai/server/anchors/evm-node';
import { readGivenFile, type Options } from './options';

const { resolve } = createRequire(import.meta.url);

async function fingerprintsIn(paths: string[]): Promise<string[]> {
  const fingerprints = [];
  for (const path of paths) {
    const certificates = certificatesIn(await readGivenFile(path));
    if (!certificates.length)
      throw new Error(`${path} holds no certificate in PEM, DER or PKCS #7.`);
    fingerprints.push(...certificates.map(({ sha256 }) => sha256));
  }
  return fingerprints;
}

async function trustedRoots(options: Options): Promise<TrustedRoots> {
  const given = await fingerprintsIn(options.trust);
  return {
    signing: [...nationalTrust.signing, ...given],
    timestamps: [
      ...nationalTrust.timestamps,
      ...given,
      ...(await fingerprintsIn(options['trust-timestamps'])),
    ],
  };
}

/** Talks to the node that it is given, and to nothing else. */
export async function ownVerifier(options: Options): Promise<Verifier> {
  const {
    rpc,
    sender: [sender, ...formerSenders],
    confirmations,
  } = options;
  const roots = await trustedRoots(options);
  const node = rpc ? evmNodeAt(rpc) : null;
  const chainId = await node?.getChainId().catch(() => null);
  return {
    crypto: webPrimitives(crypto),
    tools: createEvidenceTools({ loadFont: (name) => readFile(resolve(fontFiles[name])) }),
    expected: {
      chain: chainId && sender ? { chainId, sender, formerSenders, confirmations } : null,
      certificates: { roots, subtle: crypto.subtle },
    },
    readChain: async (txId, block) =>
      node && chainId ? readTransaction(node, txId, block).catch(() => null) : null,
  };
}
