/** A Mulberry32 generator: the same `seed` gives the same sequence. */
export function createRandom(seed) {
  let state = seed;

  function drawFraction() {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }

  /** From 0 to `limit - 1`. */
  const drawInteger = limit => Math.floor(drawFraction() * limit);
  const pickItem = items => items[drawInteger(items.length)];

  return {
    drawInteger,
    pickItem,
    /** Picks a key of `weightsByKey` in proportion to its integer weight. */
    pickKey: weightsByKey => pickItem(Object.entries(weightsByKey).flatMap(([key, weight]) => Array(weight).fill(key))),
  };
}
