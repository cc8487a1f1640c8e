import { BlockList, isIP, isIPv4 } from 'node:net';
import { refuseUnless } from '@giaplai/core/errors/refusal';
import type { WebhookReach } from './reach';

const familyOf = (address: string): 'ipv4' | 'ipv6' => (isIPv4(address) ? 'ipv4' : 'ipv6');

function within(networks: string[]): (address: string) => boolean {
  const list = new BlockList();
  for (const network of networks) {
    const [base = '', prefix] = network.split('/');
    list.addSubnet(base, Number(prefix), familyOf(base));
  }
  return (address) => list.check(address, familyOf(address));
}

// IANA's special-purpose address registries, with multicast.
const isSpecial = within(
  `0.0.0.0/8 10.0.0.0/8 100.64.0.0/10 127.0.0.0/8 169.254.0.0/16 172.16.0.0/12 192.0.0.0/24
  192.0.2.0/24 192.88.99.0/24 192.168.0.0/16 198.18.0.0/15 198.51.100.0/24 203.0.113.0/24
  224.0.0.0/3 2001::/23 2001:db8::/32 2002::/16 3fff::/20`.split(/\s+/),
);
/** Leaves out, among others, the IPv6 forms that wrap an IPv4 address. */
const isGlobalUnicast = within(['2000::/3']);

function isPublic(address: string): boolean {
  return (isIPv4(address) || isGlobalUnicast(address)) && !isSpecial(address);
}

/** The addresses of a webhook's host, if every one of them may be used. It connects to nothing. */
export async function permittedAddresses(
  { resolve, allowedNetworks }: WebhookReach,
  url: URL,
): Promise<string[]> {
  const host = url.hostname.replace(/^\[|\]$/g, '');
  const addresses = isIP(host) ? [host] : await resolve(host);
  const isAllowed = within(allowedNetworks);
  refuseUnless(addresses.length > 0, 'webhook_host_unknown');
  refuseUnless(
    addresses.every((address) => isAllowed(address) || isPublic(address)),
    'webhook_address_refused',
  );
  refuseUnless(url.protocol === 'https:' || addresses.every(isAllowed), 'webhook_url_invalid');
  return addresses;
}
