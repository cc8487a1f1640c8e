import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { localNetwork } from '../../dev/chain/local-network';
import { buildServer } from '../../scripts/build/server';
import { projectRoot } from '../../scripts/expo';

type Settings = Record<string, string>;

export interface ServerProcess {
  pid: number | undefined;
  /** Warnings and errors. */
  complaints: string[];
  /** Resolves with the exit code. */
  end(signal?: NodeJS.Signals): Promise<number | null>;
}

/** All that a production server needs but its database, port and file store. */
export function localSettings(at: { publicUrl: string; mailPort: number; chainUrl: string }) {
  return {
    PUBLIC_URL: at.publicUrl,
    SERVER_SECRET: randomBytes(32).toString('base64'),
    SMTP_URL: `smtp+plain://127.0.0.1:${at.mailPort}`,
    MAIL_FROM: 'no-reply@example.test',
    CHAIN_NAME: localNetwork.name,
    CHAIN_ID: String(localNetwork.chainId),
    CHAIN_RPC_URL: at.chainUrl,
    CHAIN_PRIVATE_KEY: localNetwork.privateKey,
    CHAIN_CONFIRMATIONS: String(localNetwork.confirmations),
  };
}

/** The built server, to be run in processes of its own, which are given nothing but settings. */
export async function buildRelease() {
  // Inside the project, where the built server finds its packages.
  await mkdir(join(projectRoot, 'dist'), { recursive: true });
  const folder = await mkdtemp(join(projectRoot, 'dist/test-'));
  await Promise.all([buildServer(join(folder, 'server')), mkdir(join(folder, 'web'))]);

  async function start(env: Settings): Promise<ServerProcess> {
    const child = spawn(process.execPath, [join(folder, 'server/main.js')], {
      env,
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const kill = () => child.kill('SIGKILL');
    process.once('exit', kill);
    const ended = once(child, 'exit').finally(() => process.off('exit', kill));
    const complaints: string[] = [];
    await new Promise((resolve, reject) => {
      createInterface(child.stdout).on('line', (line) => {
        if (line.includes('"listening"')) resolve(null);
        if (!line.startsWith('{"level":30')) complaints.push(line);
      });
      ended.then(() => reject(new Error('The built server did not start.')));
    });
    return {
      pid: child.pid,
      complaints,
      async end(signal) {
        child.kill(signal);
        return (await ended)[0];
      },
    };
  }

  const adminProgram = join(folder, 'server/admin/main.js');
  return {
    folder,
    start,
    admin: (env: Settings, ...args: string[]) =>
      promisify(execFile)(process.execPath, [adminProgram, ...args], { env }),
    remove: () => rm(folder, { recursive: true }),
  };
}
