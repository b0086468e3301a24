import { getRandomValues } from "expo-crypto";
import { v7 } from "uuid";

/** Ids sort by time, so that the device can read its latest records first. */
export function newId(): string {
  return v7({ random: getRandomValues(new Uint8Array(16)) });
}
