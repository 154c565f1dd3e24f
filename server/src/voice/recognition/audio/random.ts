export type Random = () => number;

export const MODULUS = 2 ** 31 - 1;

/** Returns Park and Miller's generator of numbers between 0 and 1. `seed` is from 1 to 2³¹ − 2. */
export function createRandom(seed: number): Random {
  let state = seed;
  return () => {
    state = (state * 48_271) % MODULUS;
    return state / MODULUS;
  };
}
