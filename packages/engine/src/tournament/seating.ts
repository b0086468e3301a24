import { MIN_SEATS } from "../betting";
import { randomBelow, type RandomSource } from "../cards";
import { playRound, seatedPlayers } from "./field";
import type { Field, Player } from "./runState";

const chairsWhere = (chairs: Field["chairs"], wanted: (player: Player | null) => boolean): number[] =>
  chairs.map((_, chair) => chair).filter((chair) => wanted(chairs[chair]));

const anyOf = (chairs: number[], random: RandomSource): number => chairs[randomBelow(random, chairs.length)];

/** Moves players to or from the hero's table until it is within one player of every other. The hero never moves. */
function balanceTable(field: Field, heroId: number, random: RandomSource): Field {
  const chairs = field.chairs.slice();
  const others = field.others.slice();
  let seated = seatedPlayers(field).length;
  const evenSize = (seated + others.length) / Math.ceil((seated + others.length) / chairs.length);
  for (; seated < Math.floor(evenSize); seated++) {
    const empty = chairsWhere(chairs, (player) => player === null);
    [chairs[anyOf(empty, random)]] = others.splice(randomBelow(random, others.length), 1);
  }
  for (; seated > Math.ceil(evenSize); seated--) {
    const movable = chairsWhere(chairs, (player) => player !== null && player.id !== heroId);
    others.push(chairs.splice(anyOf(movable, random), 1, null)[0] as Player);
  }
  return { ...field, chairs, others };
}

/**
 * Gets the hero's table ready for a hand. With two to a table and an odd number left, the hero may have no
 * opponent, and then waits, as anyone would, while the other tables play on until one comes free.
 */
export function seatTable(field: Field, heroId: number, random: RandomSource): Field {
  let ready = balanceTable(field, heroId, random);
  while (seatedPlayers(ready).length < MIN_SEATS) {
    ready = balanceTable(playRound(ready, random).field, heroId, random);
  }
  return ready;
}

/** The chairs that are dealt in, by seat. */
export const occupiedChairs = (field: Field): number[] =>
  chairsWhere(field.chairs, (player) => player !== null);

/**
 * The big blind moves on one player each hand, and the small blind and button sit behind it. So whoever comes or
 * goes, nobody misses a big blind or pays two in a row.
 */
export function nextButton(
  chairs: number[],
  lastBigBlindChair: number
): { button: number; bigBlindChair: number } {
  const seatCount = chairs.length;
  const bigBlind = Math.max(
    0,
    chairs.findIndex((chair) => chair > lastBigBlindChair)
  );
  const seatsBack = seatCount === MIN_SEATS ? 1 : 2;
  return { button: (bigBlind - seatsBack + seatCount) % seatCount, bigBlindChair: chairs[bigBlind] };
}
