const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** Returns a number from 0 up to, but not including, 1. */
export type RandomGenerator = () => number;

/** The Park–Miller generator. seed must be a positive integer. */
export const createRandomGenerator = (seed: number): RandomGenerator => {
  let state = seed;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
};
