import type { FastifyRequest } from 'fastify';

const IPV6_GROUPS = 8;

/** The caller's network, as a key for rate limits. One household has a whole IPv6 /64. */
export function networkOf({ ip }: Pick<FastifyRequest, 'ip'>): string {
  if (!ip.includes(':') || ip.includes('.')) return ip.replace(/^::ffff:/i, '');
  const [head = [], tail = []] = ip.split('::').map((part) => part.split(':').filter(Boolean));
  const zeros = Array<string>(Math.max(0, IPV6_GROUPS - head.length - tail.length)).fill('0');
  const prefix = [...head, ...zeros, ...tail].slice(0, IPV6_GROUPS / 2);
  return prefix.map((group) => parseInt(group, 16).toString(16)).join(':');
}
