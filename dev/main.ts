import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { OwnChecker } from '@giaplai/server/identity/checker/own-checker';
import { createLog } from '@giaplai/server/log';
import { exitOnError, SetupError } from '@giaplai/server/setup-error';
import { startLocalChain } from './chain/local-chain';
import { openDevData } from './dev-data';
import { fixedSigningCode } from './fixed-signing-code';
import { freePort } from './free-port';
import { devIdentity } from './identity/stand-in-checker';
import { startInbox } from './mail/inbox';
import { inboxPage, inboxPath } from './mail/inbox-page';
import { buildApp, startMetro } from './metro';
import { forwardHotReload, metroWebApp } from './metro-proxy';
import { testPassword } from './people';
import { signerApp } from './providers/signer-app';
import { signerPage, signerPagePath } from './providers/signer-page';
import { seed, testLogins } from './sample/seed';
import { startServer } from './start-server';
import { verifyCommand } from './verify-command';

function lanAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((network) => network?.family === 'IPv4' && !network.internal);
  if (!found) throw new SetupError('--lan: this computer is on no network.');
  return found.address;
}

async function main(): Promise<void> {
  const { values: flags } = parseArgs({
    options: { lan: { type: 'boolean', default: false }, 'real-identity': { type: 'boolean' } },
  });
  // Exiting ends Metro and the chain's node too.
  let stopServer = async (): Promise<void> => undefined;
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => {
      setTimeout(() => process.exit(), 5000);
      void stopServer().finally(() => process.exit());
    });
  }

  const data = await openDevData();
  const port = Number(process.env.PORT) || (await freePort(3000));
  const phoneUrl = `http://${flags.lan ? lanAddress() : '127.0.0.1'}:${port}`;
  console.log('Starting. The first build of the app takes a minute or two.');
  const [inbox, node, metroUrl] = await Promise.all([
    startInbox(),
    startLocalChain({ stateFile: join(data.dataDir, 'chain.json') }),
    process.env.WEB_APP_URL || startMetro({ serverUrl: phoneUrl, lan: flags.lan }),
  ]);

  const identity = devIdentity(
    flags['real-identity'] ? { checker: new OwnChecker(), autoApprove: false } : {},
  );
  // Long enough to see the screen that waits for the provider's app.
  signerApp.delayMs = 4000;
  const app = metroWebApp(metroUrl);
  const server = await startServer({
    ...data,
    inbox,
    host: flags.lan ? '0.0.0.0' : '127.0.0.1',
    port,
    services: { log: createLog('warn'), chain: node.chain, identity },
    webApp(request) {
      const url = new URL(request.url);
      if (url.pathname === signerPagePath) return signerPage(request, testLogins);
      return url.pathname === inboxPath ? inboxPage(inbox, url) : app(request);
    },
  });
  stopServer = server.stop;
  forwardHotReload(server.socket, metroUrl);
  await Promise.all([buildApp(server.url), data.isEmpty && seed(server).then(data.keep)]);

  console.log(`\nTest logins (password: ${testPassword})`);
  for (const { email, about } of testLogins) console.log(`  ${email.padEnd(28)}${about}`);
  console.log(`Signing code: ${fixedSigningCode}`);
  console.log(`Mail, with sign-in codes: ${server.url}${inboxPath}`);
  console.log(`Remote signing, with accounts: ${server.url}${signerPagePath}`);
  console.log(`To check a package: ${await verifyCommand(node, data.dataDir)}`);
  if (flags.lan)
    console.log(
      `In the phone's development build, open ${metroUrl.replace('localhost', lanAddress())}`,
    );
  console.log(`\nReady: ${server.url}`);
}

main().catch(exitOnError);
