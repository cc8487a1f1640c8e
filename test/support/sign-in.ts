import { sendCode, verifyCode } from '@giaplai/client/accounts/sign-in';
import {
  accountEndpoints,
  type LockedSession,
  type ProvedAddress,
} from '@giaplai/core/accounts/endpoints';
import type { User } from '@giaplai/core/accounts/user';
import type { DevServer } from '../../dev/start-server';

export async function mailedCode(server: DevServer, email: string): Promise<string> {
  await sendCode(server, email);
  return (await server.inbox.waitFor(email, /^\d{6}$/m)).code!;
}

export async function proveAddress<Proof extends LockedSession | ProvedAddress = LockedSession>(
  server: DevServer,
  email: string,
): Promise<Proof> {
  return (await verifyCode(server, { email, code: await mailedCode(server, email) })) as Proof;
}

export function accountOf({ api }: DevServer, { token }: { token: string }): Promise<User> {
  return api.withToken(token).call(accountEndpoints.get, {});
}

/** The code of the refusal, or 'done'. */
export function outcomeOf(attempt: Promise<unknown>): Promise<string> {
  return attempt.then(
    () => 'done',
    (error) => error.code ?? String(error),
  );
}
