import type { ImportReport } from '@meal-decider/core/deletion/import-report';

import { countInWords, type DeclaredHolding } from '../declarations';

type Counts = Map<string, number>;

const add = (counts: Counts, key: string, count: number): Counts =>
  counts.set(key, (counts.get(key) ?? 0) + count);

/** What an import takes and leaves, by the key of each holding. */
export class Tally {
  private readonly taken: Counts = new Map();
  private readonly leftByReason = new Map<string, Counts>();

  take(key: string, count = 1): void {
    add(this.taken, key, count);
  }

  leave(key: string, why: string, count = 1): void {
    this.leftByReason.set(why, add(this.leftByReason.get(why) ?? new Map(), key, count));
  }

  report(holdings: DeclaredHolding[], notes: string[]): ImportReport {
    const worded = (counts: Counts): ImportReport['imported'] =>
      holdings.flatMap(({ key, part, noun }) => {
        const count = counts.get(key);
        return count ? { key, part, count, inWords: countInWords(count, noun) } : [];
      });
    const leftOut = [...this.leftByReason].map(([why, counts]) => ({
      what: worded(counts)
        .map(({ inWords }) => inWords)
        .join(', '),
      why,
    }));
    return { imported: worded(this.taken), leftOut: leftOut.filter(({ what }) => what), notes };
  }
}
