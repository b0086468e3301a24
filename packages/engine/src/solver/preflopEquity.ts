import { CLASS_COUNT, type ClassWeights } from "../cards";
import matchups from "./matchups.generated.json";

/** Rows are the hero's class and columns the rival's. */
export interface MatchupTable {
  /** The rival's combinations that the hero's two cards leave possible. */
  combos: readonly number[];
  /** Those combinations times the hero's equity against them. */
  potShares: Float64Array;
}

const { combos, wins, winScale } = matchups;
let table: MatchupTable | undefined;

/** The chance that the hero's class wins outright, all-in before the flop. */
const preflopWinChance = (heroClass: number, rivalClass: number): number =>
  wins[heroClass * CLASS_COUNT + rivalClass] / winScale;

/** The hero's share of the pot, ties split, over every pair of hands in the two classes and every board. */
export const preflopEquity = (heroClass: number, rivalClass: number): number =>
  (1 + preflopWinChance(heroClass, rivalClass) - preflopWinChance(rivalClass, heroClass)) / 2;

function buildTable(): MatchupTable {
  const potShares = new Float64Array(combos.length);
  for (let hero = 0, cell = 0; hero < CLASS_COUNT; hero++) {
    for (let mirror = hero; mirror < potShares.length; mirror += CLASS_COUNT, cell++) {
      potShares[cell] = (combos[cell] * (winScale + wins[cell] - wins[mirror])) / (2 * winScale);
    }
  }
  return { combos, potShares };
}

export const matchupTable = (): MatchupTable => (table ??= buildTable());

/** Equity against a range, with card removal. An empty range counts as an even match. */
export function equityVsRange(heroClass: number, range: ClassWeights): number {
  const { potShares } = matchupTable();
  let met = 0;
  let won = 0;
  for (let rival = 0, cell = heroClass * CLASS_COUNT; rival < CLASS_COUNT; rival++, cell++) {
    const weight = range[rival];
    if (weight === 0) continue;
    met += weight * combos[cell];
    won += weight * potShares[cell];
  }
  return met > 0 ? won / met : 0.5;
}
