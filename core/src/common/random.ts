import { v4, v7 } from 'uuid';

/** Fills an array from a secure source: expo-crypto in the app, node:crypto on the server. */
export type FillRandom = (target: Uint32Array<ArrayBuffer>) => unknown;

const WORD_RANGE = 2 ** 32;

/** A uniform whole number from 0 to `count` − 1. */
export function drawIndex(count: number, fill: FillRandom): number {
  if (!Number.isInteger(count) || count < 1 || count > WORD_RANGE) {
    throw new RangeError(`Cannot draw from ${count} entries`);
  }
  // Words past the last whole multiple of `count` would favour low indexes, so they are redrawn.
  const fairRange = WORD_RANGE - (WORD_RANGE % count);
  const word = new Uint32Array(1);
  for (;;) {
    fill(word);
    const value = word[0] ?? fairRange;
    if (value < fairRange) return value % count;
  }
}

/** Up to `count` different entries, each equally likely. */
export function drawSample<T>(entries: readonly T[], count: number, fill: FillRandom): T[] {
  const left = [...entries];
  const sample: T[] = [];
  while (sample.length < count && left.length > 0) {
    sample.push(...left.splice(drawIndex(left.length, fill), 1));
  }
  return sample;
}

/** 128 random bits as 32 hex digits. */
export function randomHex128(fill: FillRandom): string {
  const words = new Uint32Array(4);
  fill(words);
  return Array.from(words, (word) => word.toString(16).padStart(8, '0')).join('');
}

function randomBytes16(fill: FillRandom): Uint8Array {
  const words = new Uint32Array(4);
  fill(words);
  return new Uint8Array(words.buffer);
}

/** The randomness is passed in, since Hermes has no `crypto`. */
export function randomUuid(fill: FillRandom): string {
  return v4({ random: randomBytes16(fill) });
}

/**
 * An id that starts with its time. Records made together then lie together in the server's index,
 * so a batch of them rewrites a few of its pages instead of one each.
 */
export function recordIdAt(now: number, fill: FillRandom): string {
  return v7({ msecs: Math.max(0, now), random: randomBytes16(fill) });
}
