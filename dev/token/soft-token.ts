import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { SetupError } from '@giaplai/server/setup-error';
import type { TestCertificate } from '../certificates/authority';

export const tokenPin = '13572468';
export const softTokenDriver = process.env.SOFTHSM2_MODULE ?? '/usr/lib/softhsm/libsofthsm2.so';

interface SoftToken {
  folder: string;
  unplug(): void;
  plugIn(): void;
  destroy(): void;
}

type TokenEntry = Pick<TestCertificate, 'der'> &
  Partial<Pick<TestCertificate, 'privateKey'>> & { asksEachTime?: boolean };

function run(program: string, ...args: string[]): void {
  try {
    execFileSync(program, args, { stdio: 'pipe' });
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
    throw new SetupError(`${program} is not on PATH. Install SoftHSM 2 and OpenSC.`);
  }
}

/** A SoftHSM token that this process, and those it starts, see from now on. */
export function createSoftToken(entries: TokenEntry[]): SoftToken {
  const folder = mkdtempSync(join(tmpdir(), 'giaplai-token-'));
  const [slot, pocket, file] = [
    join(folder, 'slot'),
    join(folder, 'pocket'),
    join(folder, 'object.der'),
  ];
  mkdirSync(slot);
  process.env.SOFTHSM2_CONF = join(folder, 'softhsm2.conf');
  writeFileSync(process.env.SOFTHSM2_CONF, `directories.tokendir = ${slot}\n`);
  run(
    'softhsm2-util',
    '--init-token',
    '--free',
    '--label',
    'SoftHSM',
    '--pin',
    tokenPin,
    '--so-pin',
    '87654321',
  );

  for (const [index, { der, privateKey, asksEachTime }] of entries.entries()) {
    const write = (type: string, content: Uint8Array, ...flags: string[]): void => {
      writeFileSync(file, content);
      const place = [
        '--module',
        softTokenDriver,
        '--pin',
        tokenPin,
        '--id',
        Buffer.of(index + 1).toString('hex'),
      ];
      run('pkcs11-tool', ...place, '--write-object', file, '--type', type, ...flags);
    };
    write('cert', der);
    if (!privateKey) continue;
    const flags = ['--sensitive', '--usage-sign', ...(asksEachTime ? ['--always-auth'] : [])];
    write('privkey', privateKey.export({ type: 'pkcs8', format: 'der' }), ...flags);
  }

  return {
    folder,
    unplug() {
      renameSync(slot, pocket);
      mkdirSync(slot);
    },
    plugIn: () => renameSync(pocket, slot),
    destroy: () => rmSync(folder, { recursive: true, force: true }),
  };
}
