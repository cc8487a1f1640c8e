import { isIPv6 } from 'node:net';
import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';

/** One IPv6 subscriber holds a whole /64, so that is what limits are counted by. */
function subscriberOf(address: string): string {
  if (!isIPv6(address) || address.includes('.')) return address.replace(/^::ffff:/, '');
  const [head = [], tail = []] = address.split('::').map((half) => half.split(':').filter(Boolean));
  const groups = [...head, ...Array<string>(8 - head.length - tail.length).fill('0'), ...tail];
  return `${groups.slice(0, 4).join(':')}::/64`;
}

/** Some proxies add the caller's port, which is new with every connection. */
const withoutPort = (address: string): string =>
  address.replace(/^\[(.+)\](?::\d+)?$|^([\d.]+):\d+$/, '$1$2');

/** Believes X-Forwarded-For only as far back as the operator's own proxies wrote it. */
export function clientAddress(context: Context, proxyHops: number): string {
  const forwarded = proxyHops > 0 ? context.req.header('x-forwarded-for') : undefined;
  const address = forwarded?.split(',').at(-proxyHops) ?? getConnInfo(context).remote.address;
  return subscriberOf(withoutPort(address?.trim() ?? ''));
}
