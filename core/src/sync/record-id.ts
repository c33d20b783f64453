import { randomUuid, type FillRandom } from '../common/random';

/**
 * A version 7 UUID: the time, then 74 random bits. Records made together then lie together in the
 * server's index, so a batch of them rewrites a few of its pages instead of one each.
 */
export function recordIdAt(now: number, fill: FillRandom): string {
  const time = Math.max(0, Math.floor(now)).toString(16).padStart(12, '0');
  return `${time.slice(0, 8)}-${time.slice(8)}-7${randomUuid(fill).slice(15)}`;
}
