/** Returns a number in [min, max). */
export type Random = (min?: number, max?: number) => number;

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** Creates a Lehmer generator whose sequence depends only on `seed`. */
export function createRandom(seed: string): Random {
  let state = 1;
  for (const character of seed) state = (state * MULTIPLIER + character.charCodeAt(0)) % MODULUS;
  return (min = 0, max = 1) => {
    state = (state * MULTIPLIER) % MODULUS;
    return min + ((max - min) * state) / MODULUS;
  };
}

export function pickRandom<Value>(random: Random, values: readonly Value[]): Value {
  return values[Math.floor(random(0, values.length))];
}
