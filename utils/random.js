const MODULUS = 2147483647;
const MULTIPLIER = 48271;

/** A Lehmer generator: the same `seed` (a positive integer) gives the same numbers in [0, 1). */
export function createSeededRandom(seed) {
  let state = (seed * MULTIPLIER) % MODULUS;
  return function getRandom() {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}
