import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { createInterface } from 'node:readline';
import { evmNodeAt } from '@giaplai/server/anchors/evm-node';

export interface Anvil {
  url: string;
  rpc<Result>(method: string, ...params: unknown[]): Promise<Result>;
  stop(): Promise<void>;
}

/** The program itself, because its npm wrapper exits with 0 when it fails. */
function anvilProgram(): string {
  const { platform, arch } = process;
  const folder = `@foundry-rs/anvil-${platform}-${arch === 'x64' ? 'amd64' : arch}/bin`;
  return createRequire(import.meta.url).resolve(
    `${folder}/${platform === 'win32' ? 'anvil.exe' : 'anvil'}`,
  );
}

/** A real EVM node on the loopback address. It makes a block only when asked to. */
export async function startAnvil(flags: string[] = []): Promise<Anvil> {
  const child = spawn(
    anvilProgram(),
    ['--host=127.0.0.1', '--port=0', '--accounts=1', '--threads=1', '--no-mining', ...flags],
    { stdio: ['ignore', 'pipe', 'inherit'] },
  );
  const kill = (): boolean => child.kill('SIGKILL');
  process.once('exit', kill);
  const exited = once(child, 'exit').finally(() => process.off('exit', kill));
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const address = /^Listening on (\S+)/.exec(line)?.[1];
      if (address) resolve(`http://${address}`);
    });
    exited.then(() => reject(new Error('The local chain (anvil) could not start.')), reject);
  });
  const node = evmNodeAt(url);
  return {
    url,
    rpc: (method, ...params) => node.request({ method, params } as never),
    async stop() {
      kill();
      await exited;
    },
  };
}
