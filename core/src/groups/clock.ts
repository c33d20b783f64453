import type { GroupState } from './state';

/** How far the server's clock is ahead of this device's, in ms: at least this, at most that. */
export interface ClockGap {
  least: number;
  most: number;
}

/** One request, with the device's time as it left and as its answer arrived. */
export interface Exchange extends Pick<GroupState, 'askedAt' | 'serverTime'> {
  sentAt: number;
  answeredAt: number;
}

/**
 * A request cannot arrive before it is sent, nor an answer before it is given, so every exchange
 * bounds the gap from both sides, however long the server held it. Bounds that contradict the
 * known ones mean that a clock was changed, and replace them.
 */
export function narrowGap(known: ClockGap | null, exchange: Exchange): ClockGap {
  const seen = {
    least: Date.parse(exchange.serverTime) - exchange.answeredAt,
    most: Date.parse(exchange.askedAt) - exchange.sentAt,
  };
  if (!known) return seen;
  const both = { least: Math.max(known.least, seen.least), most: Math.min(known.most, seen.most) };
  return both.least <= both.most ? both : seen;
}

/** When the device's own clock will show a moment of the server's. */
export function onDeviceClock(serverInstant: string, { least, most }: ClockGap): number {
  return Date.parse(serverInstant) - (least + most) / 2;
}
