import type { RandomSource } from "@trainer/engine/cards";
import { getRandomValues } from "expo-crypto";

// One native call fills the pool. `getRandomBytes` is avoided: in development it can use Math.random.
const pool = new Uint32Array(256);
let unused = 0;

export const secureRandom: RandomSource = () => {
  if (unused === 0) unused = getRandomValues(pool).length;
  return pool[--unused];
};
