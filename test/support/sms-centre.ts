import { once } from 'node:events';
import smpp from 'smpp';

const login = { system_id: 'giaplai', password: 'p@ss/1' };

/** A local SMPP server that keeps what it is sent. */
export async function startSmsCentre() {
  const server = smpp.createServer((session) => {
    session.on('error', () => undefined);
    session.on('bind_transmitter', (pdu) => {
      const isKnown = pdu.system_id === login.system_id && pdu.password === login.password;
      session.send(pdu.response({ command_status: isKnown ? 0 : smpp.ESME_RBINDFAIL }));
    });
    session.on('submit_sm', (pdu) => {
      if (centre.fault === 'hang up') return session.destroy();
      if (!centre.fault) centre.messages.push(pdu);
      session.send(pdu.response({ command_status: centre.fault ? smpp.ESME_RTHROTTLED : 0 }));
    });
    session.on('unbind', (pdu) => session.send(pdu.response()));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const centre = {
    url: `smpp://${login.system_id}:${encodeURIComponent(login.password)}@127.0.0.1:${server.address().port}`,
    messages: [] as { destination_addr: string; short_message: { message: string } }[],
    fault: null as 'refuse' | 'hang up' | null,
    lastCode: () => centre.messages.at(-1)!.short_message.message.slice(0, 6),
    stop: () => void server.close(),
  };
  return centre;
}
