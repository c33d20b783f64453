import type { Point } from '@meal-decider/core/places/geometry';

const SCALE = 1e7;
const UNSEEN = 2 ** 31 - 1;

/**
 * The positions of chosen nodes, at 16 bytes each. A country has millions of them, which a Map
 * would hold at ten times the size.
 */
export class NodePositions {
  private readonly ids: Float64Array;
  private readonly coordinates: Int32Array;

  constructor(wantedIds: number[]) {
    this.ids = Float64Array.from(wantedIds).sort();
    this.coordinates = new Int32Array(this.ids.length * 2).fill(UNSEEN);
  }

  /** Keeps the position if this node is wanted. */
  offer(id: number, lat: number, lng: number): void {
    const index = this.indexOf(id);
    if (index < 0) return;
    this.coordinates[index * 2] = Math.round(lat * SCALE);
    this.coordinates[index * 2 + 1] = Math.round(lng * SCALE);
  }

  /** The positions seen so far among these nodes. */
  of(ids: readonly number[]): Point[] {
    return ids.flatMap((id) => {
      const index = this.indexOf(id);
      const lat = this.coordinates[index * 2] ?? UNSEEN;
      const lng = this.coordinates[index * 2 + 1] ?? UNSEEN;
      return lat === UNSEEN ? [] : { lat: lat / SCALE, lng: lng / SCALE };
    });
  }

  private indexOf(id: number): number {
    let low = 0;
    let high = this.ids.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if ((this.ids[middle] ?? Infinity) < id) low = middle + 1;
      else high = middle;
    }
    return this.ids[low] === id ? low : -1;
  }
}
