// Positions are sparse, so a move rewrites one record and edits from two devices merge.

const GAP = 2 ** 16;

export interface Placed {
  id: string;
  position: number;
}

/** Equal positions are settled by id, the same way on every device. */
export function inOrder<T extends Placed>(items: readonly T[]): T[] {
  return [...items].sort((a, b) => a.position - b.position || (a.id < b.id ? -1 : 1));
}

/**
 * The position of the `nth` of several new items at the end. It follows the clock, so that lists
 * typed on two devices join one after the other and do not interleave.
 */
export function positionAtEnd(items: readonly Placed[], nth: number, now: number): number {
  const last = Math.max(0, ...items.map(({ position }) => position));
  return Math.max(last + GAP, now * 1000) + nth * GAP;
}

/** The new positions that put one item at `toIndex`: its own, or everyone's if there is no room. */
export function planMove(ordered: readonly Placed[], id: string, toIndex: number): Placed[] {
  const fromIndex = ordered.findIndex((item) => item.id === id);
  if (fromIndex === -1 || toIndex === fromIndex || !ordered[toIndex]) return [];

  const others = ordered.filter((item) => item.id !== id);
  const after = others[toIndex]?.position;
  const before = others[toIndex - 1]?.position ?? (after ?? 0) - 2 * GAP;
  const room = after === undefined ? 2 * GAP : after - before;
  if (room > 1) return [{ id, position: before + Math.floor(room / 2) }];

  const ids = others.map((item) => item.id);
  ids.splice(toIndex, 0, id);
  return ids.map((each, index) => ({
    id: each,
    position: (others[0]?.position ?? 0) + index * GAP,
  }));
}
