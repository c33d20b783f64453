import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

const GROUPS_IN_A_PREFIX = 4;

/** The caller's network, as a key for limits. One household has a whole IPv6 /64. */
export function networkOf({ ip }: Pick<FastifyRequest, 'ip'>): string {
  // Some proxies forward the caller's port too, which differs for each connection.
  const bare = (ip ?? '').replace(/^\[(.*)\](:\d+)?$|^([\d.]+):\d+$/, '$1$3');
  if (!ipaddr.isValid(bare)) return 'unknown';
  const address = ipaddr.process(bare);
  if (address instanceof ipaddr.IPv4) return address.toString();
  return address.toNormalizedString().split(':', GROUPS_IN_A_PREFIX).join(':');
}

export function isLoopback(hostname: string): boolean {
  const bare = hostname.replace(/^\[|\]$/g, '');
  return ipaddr.isValid(bare) ? ipaddr.process(bare).range() === 'loopback' : bare === 'localhost';
}
