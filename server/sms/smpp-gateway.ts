import { once } from 'node:events';
import { unescape } from 'node:querystring';
import smpp from 'smpp';
import type { Sms, SmsGateway } from './gateway';

/** Someone waiting for a code hears of a dead gateway before their request times out. */
const DEADLINE_MS = 10_000;
const SMPP_3_4 = 0x34;
const addressKinds = {
  international: { ton: 1, npi: 1 },
  brandName: { ton: 5, npi: 0 },
  shortCode: { ton: 0, npi: 1 },
};

export interface SmppOptions {
  url: string;
  /** The brand name or number that is registered with the networks. */
  from: string;
}

async function deliver(
  { url, from }: SmppOptions,
  { to, text }: Sms,
  signal: AbortSignal,
): Promise<void> {
  signal.throwIfAborted();
  const { protocol, hostname, port, username, password } = new URL(url);
  const session = smpp.connect({ host: hostname, port: Number(port), tls: protocol === 'ssmpp:' });
  // An error that comes after the outcome must not end the process.
  session.on('error', () => undefined);
  const broken = once(session, 'close', { signal }).then(() => {
    throw new Error('The SMS gateway hung up');
  });
  async function ask(
    command: 'bind_transmitter' | 'submit_sm' | 'unbind',
    fields = {},
  ): Promise<void> {
    const answer = new Promise<number>((resolve) =>
      session[command](fields, (pdu) => resolve(pdu.command_status)),
    );
    const status = await Promise.race([answer, broken]);
    if (status !== 0)
      throw new Error(`The SMS gateway refused ${command} with status 0x${status.toString(16)}`);
  }

  const sender = addressKinds[/\D/.test(from) ? 'brandName' : 'shortCode'];
  try {
    await ask('bind_transmitter', {
      system_id: unescape(username),
      password: unescape(password),
      interface_version: SMPP_3_4,
    });
    await ask('submit_sm', {
      source_addr: from,
      source_addr_ton: sender.ton,
      source_addr_npi: sender.npi,
      destination_addr: to.slice(1),
      dest_addr_ton: addressKinds.international.ton,
      dest_addr_npi: addressKinds.international.npi,
      data_coding: 0,
      short_message: text,
    });
    await ask('unbind').catch(() => undefined);
  } finally {
    session.destroy();
  }
}

/** Codes are few, so each gets a connection of its own: one at a time, as gateways limit binds. */
export function smppGateway(options: SmppOptions): SmsGateway {
  let turn: Promise<unknown> = Promise.resolve();
  return {
    send(sms) {
      const deadline = AbortSignal.timeout(DEADLINE_MS);
      const sent = turn.then(() => deliver(options, sms, deadline));
      turn = sent.catch(() => undefined);
      return sent;
    },
  };
}
