/** Repeatable randomness, from a linear congruential generator with a mixed output. */
export function seededRandom(seed: number) {
  let state = seed >>> 0;
  function next(): number {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    const mixed = Math.imul(state ^ (state >>> 15), 0x2c1b3c6d);
    return ((mixed ^ (mixed >>> 13)) >>> 0) / 0x100000000;
  }
  /** Both ends included. */
  const between = (low: number, high: number) => low + Math.floor(next() * (high - low + 1));
  return {
    between,
    chance: (share: number) => next() < share,
    pick: <Item>(items: readonly Item[]) => items[between(0, items.length - 1)] as Item,
    bytes: (count: number) => Uint8Array.from({ length: count }, () => between(0, 255)),
  };
}

export type Random = ReturnType<typeof seededRandom>;
