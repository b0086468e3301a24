import { CLASS_COUNT, type ClassWeights } from "../../cards";
import { tableEquities, type TableEquities } from "../../icm";
import { refine, solveRoughly, type RoughSolution, type Solution } from "./equilibrium";
import { overcallRange } from "./overcalls";
import { preparePairValues, prizesAtStake } from "./pairValues";
import { classesBeating, tallyFrom, type RangeTally } from "./rangeTally";
import {
  keptStacksOf,
  shoveGameOf,
  uncontestedValues,
  valueAfterShove,
  type PostedTable,
  type ShoveGame
} from "./shoveGame";
import { postBlinds, stakesAgainst, type PushFoldSpot } from "./spot";
import { standardShove } from "./standardRanges";

/** Indexes are places in the spot's preflop order. Ranges are shared between calls, so leave them unchanged. */
export interface PushFoldStrategy {
  /** When everyone before the seat has folded. The big blind has then won, and gets every class. */
  shoveRange(index: number): ClassWeights;
  /** Behind a first-in shove by `allInIndexes[0]`, which the rest of them have called. */
  callRange(index: number, allInIndexes: number[]): ClassWeights;
  /** What the seat loses over what it gains in an all-in against the other; 1 for chips. */
  bubbleFactor(index: number, againstIndex: number): number;
}

interface FirstIn {
  game: ShoveGame;
  ifFold: number;
  rough: RoughSolution;
}

const EVERY_CLASS: readonly number[] = new Array<number>(CLASS_COUNT).fill(1);

function postTable(spot: PushFoldSpot): PostedTable {
  const posted = postBlinds(spot);
  const keptStacks = keptStacksOf(posted);
  return { spot, posted, keptStacks, valuesOf: preparePairValues(keptStacks, spot.field) };
}

function outcomeValues({ stacks, field }: PushFoldSpot): TableEquities {
  const payouts = prizesAtStake(stacks.length, field);
  if (field === null || payouts.length === 0) return (finalStacks) => [...finalStacks];
  return tableEquities(field.otherStacks, payouts, "coarse");
}

/** Solves nothing until asked, and then only what the answer needs. Answers do not depend on their order. */
export function preparePushFold(spot: PushFoldSpot): PushFoldStrategy {
  const bigBlindIndex = spot.stacks.length - 1;
  const firstIns: FirstIn[] = [];
  const valuesIfFoldedTo: number[][] = [];
  const solutions: Solution[] = [];
  const callRanges = new Map<string, ClassWeights>();
  let postedTable: PostedTable | undefined;
  let equitiesOf: TableEquities | undefined;

  const table = (): PostedTable => (postedTable ??= postTable(spot));

  function solveFirstIn(shover: number): FirstIn {
    const game = shoveGameOf(table(), shover);
    const ifFold = valuesFoldedTo(shover + 1)[shover];
    return { game, ifFold, rough: solveRoughly(game, ifFold) };
  }

  const firstIn = (shover: number): FirstIn => (firstIns[shover] ??= solveFirstIn(shover));

  /** A fold is worth more than its chips when those behind may knock each other out. */
  function valuesFoldedTo(shover: number): number[] {
    if (shover === bigBlindIndex) return uncontestedValues(table(), shover);
    const { game, rough } = firstIn(shover);
    const { share } = standardShove(rough.classCount);
    return (valuesIfFoldedTo[shover] ??= valuesFoldedTo(shover + 1).map(
      (ifFold, seat) =>
        ifFold + share * (valueAfterShove(game, rough.calls, rough.typicalShove, seat, 0) - ifFold)
    ));
  }

  function solution(shover: number): Solution {
    const { game, ifFold, rough } = firstIn(shover);
    return (solutions[shover] ??= refine(game, ifFold, rough));
  }

  /** The range of the last of these seats. One that should never have called is taken to hold the best hands. */
  function tallyOfLast(allInIndexes: number[]): RangeTally {
    const [shover] = allInIndexes;
    const last = allInIndexes[allInIndexes.length - 1];
    if (last === shover) return solution(shover).shove;
    const weights = Array.from(callRange(last, allInIndexes.slice(0, -1)));
    weights[0] = 1;
    return tallyFrom(firstIn(shover).rough.calls[last - shover - 1], weights);
  }

  function solveCall(seat: number, allInIndexes: number[]): ClassWeights {
    const [shover] = allInIndexes;
    const duel = seat - shover - 1;
    if (firstIn(shover).game.duels[duel].isForced) return EVERY_CLASS;
    const { shove, equitiesToCall } = solution(shover);
    if (allInIndexes.length === 1) return classesBeating(shove, equitiesToCall[duel]);
    const { posted } = table();
    return overcallRange({
      posted,
      stakes: stakesAgainst(spot, posted, shover),
      seat,
      rivals: allInIndexes.map((rival, place) => ({
        seat: rival,
        range: tallyOfLast(allInIndexes.slice(0, place + 1))
      })),
      valueOf: (finalStacks) => (equitiesOf ??= outcomeValues(spot))(finalStacks, spot.stacks)[seat]
    });
  }

  function callRange(index: number, allInIndexes: number[]): ClassWeights {
    const seats = [...allInIndexes, index];
    if (
      seats.length < 2 ||
      seats.some((seat, place) => seat > bigBlindIndex || seat <= (seats[place - 1] ?? -1))
    ) {
      throw new RangeError("A caller acts after the shover and the earlier callers");
    }
    const key = seats.join("");
    const range = callRanges.get(key) ?? solveCall(index, allInIndexes);
    callRanges.set(key, range);
    return range;
  }

  function bubbleFactor(index: number, againstIndex: number): number {
    const { stacks } = spot;
    const stake = Math.min(stacks[index], stacks[againstIndex]);
    const [now, ifWin, ifLose] = [0, stake, -stake].map(
      (won) => table().valuesOf(index, stacks[index] + won, againstIndex, stacks[againstIndex] - won)[index]
    );
    return ifWin > now ? Math.max(1, (now - ifLose) / (ifWin - now)) : 1;
  }

  return {
    shoveRange: (index) => (index === bigBlindIndex ? EVERY_CLASS : solution(index).shove.weights),
    callRange,
    bubbleFactor
  };
}
