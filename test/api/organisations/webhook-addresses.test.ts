import { webhookUrlSchema } from '@giaplai/core/webhooks/endpoints';
import { permittedAddresses } from '@giaplai/server/webhooks/addresses';
import { expect, test } from 'vitest';
import { outcomeOf } from '../contracts/helpers';

// The check only compares text: nothing in this file looks up a name or opens a socket.
const check = (url: string, answer: string[] = [], allowedNetworks: string[] = []) =>
  outcomeOf(
    permittedAddresses(
      { resolve: async () => answer, allowedNetworks, timeoutMs: 0 },
      new URL(url),
    ),
  );
const named = 'https://hooks.invalid/';
const ordinary = ['11.22.33.44', '2a00::1'];

test.each(
  '127.0.0.1 0.0.0.0 10.1.2.3 172.31.0.1 192.168.1.1 100.64.0.1 169.254.1.1 224.0.0.1 255.255.255.255 :: ::1 fe80::1 fd00::1 ::ffff:10.0.0.1 64:ff9b::a00:1 2002:a00:1::'.split(
    ' ',
  ),
)('a name that resolves to %s is refused, even among public addresses', async (address) => {
  expect(await check(named, [...ordinary, address])).toBe('webhook_address_refused');
});

test.each(['127.1', '2130706433', '0x7f.0.0.1', '[::1]', '[::ffff:127.0.0.1]'])(
  'the host %s is refused',
  async (host) => {
    expect(await check(`https://${host}/`, ordinary)).toBe('webhook_address_refused');
  },
);

test('public addresses need HTTPS, and only the operator opens a private network', async () => {
  expect(await check(named, ordinary)).toBe('ok');
  expect(await check('http://hooks.invalid/', ordinary)).toBe('webhook_url_invalid');
  expect(await check(named)).toBe('webhook_host_unknown');
  expect(await check('http://hooks.invalid/', ['10.1.2.3'], ['10.1.2.0/24'])).toBe('ok');
  expect(await check(named, ['10.1.3.3'], ['10.1.2.0/24'])).toBe('webhook_address_refused');
});

test('an address is taken as pasted, but with no password or other scheme', () => {
  expect(webhookUrlSchema.parse(' HTTPS://Hooks.invalid?a=b@c ')).toBe(
    'https://hooks.invalid/?a=b@c',
  );
  for (const typed of ['hooks.invalid', 'ftp://hooks.invalid/', 'https://a:b@hooks.invalid/'])
    expect(webhookUrlSchema.safeParse(typed).error?.issues[0].message).toBe('webhook_url_invalid');
});
