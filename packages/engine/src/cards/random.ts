/** Gives a uniform unsigned 32-bit integer on each call. */
export type RandomSource = () => number;

const UINT32_RANGE = 2 ** 32;
const WARM_UP_ROUNDS = 15;

/** The sfc32 generator: repeatable from a whole-number seed, for tests and estimates. Not for a player's deck. */
export function seededRandom(seed: number): RandomSource {
  let first = Math.floor(seed / UINT32_RANGE) | 0;
  let second = seed | 0;
  let third = 0x9e3779b9 | 0;
  let counter = 1;
  const next = (): number => {
    const output = (first + second + counter) | 0;
    counter = (counter + 1) | 0;
    first = second ^ (second >>> 9);
    second = (third + (third << 3)) | 0;
    third = (((third << 21) | (third >>> 11)) + output) | 0;
    return output >>> 0;
  };
  for (let round = 0; round < WARM_UP_ROUNDS; round++) next();
  return next;
}

/** A uniform integer from 0 to `bound` - 1. Draws from the uneven top of the range are thrown away. */
export function randomBelow(random: RandomSource, bound: number): number {
  for (;;) {
    const draw = random();
    const remainder = draw % bound;
    if (draw - remainder + bound <= UINT32_RANGE) return remainder;
    if (!(bound >= 1 && bound <= UINT32_RANGE)) throw new RangeError(`Cannot draw below ${bound}`);
  }
}

/** A uniform number from 0 up to, but never, 1. */
export const randomUnit = (random: RandomSource): number => random() / UINT32_RANGE;
