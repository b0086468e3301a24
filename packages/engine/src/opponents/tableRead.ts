import {
  bettingAfter,
  preflopIndexOf,
  seatChipsOf,
  setupOf,
  type HandLog,
  type TableSetup
} from "../betting";
import type { ClassWeights, PreflopPolicy } from "../cards";
import { fieldOf } from "../icm";
import { preparePushFold, type PushFoldStrategy } from "../solver";
import type { BoardRead } from "./boardRead";

/** A stack that nobody noted is taken to be at least this deep. */
const UNKNOWN_STACK_BB = 100;

/** What follows from a hand's stacks, blinds and payouts, shared by its seats. It holds nobody's hole cards. */
export interface TableRead {
  setup: TableSetup;
  /** Each seat's place in preflop order, which is how the solver counts. */
  order: number[];
  pushFold: PushFoldStrategy;
  /** Seats whose preflop actions are taken to say nothing about their cards. */
  wildSeats: number[];
  /** Work that is done once a hand, keyed by the actions or board that it follows from. */
  policies: Map<string, PreflopPolicy>;
  ranges: Map<string, ClassWeights>;
  boards: Map<string, BoardRead>;
}

function knownStacks(log: HandLog): number[] {
  const { stacks } = setupOf(log);
  if (stacks.every(Number.isFinite)) return stacks;
  const end = bettingAfter(log, log.actions.length);
  const covering = Math.max(UNKNOWN_STACK_BB * log.bigBlind, 2 * end.pot, ...stacks.filter(Number.isFinite));
  return seatChipsOf(log).map(({ chips, isKnown }) => (isKnown ? chips : covering));
}

export function readTable(log: HandLog, wildSeats: number[] = []): TableRead {
  const { button, smallBlind, bigBlind, ante, anteType } = log;
  const stacks = knownStacks(log);
  const order = stacks.map((_, seat) => preflopIndexOf(seat, button, stacks.length));
  const inOrder = order.map((_, index) => stacks[order.indexOf(index)]);
  return {
    setup: { ...setupOf(log), stacks },
    order,
    pushFold: preparePushFold({ stacks: inOrder, smallBlind, bigBlind, ante, anteType, field: fieldOf(log) }),
    wildSeats,
    policies: new Map(),
    ranges: new Map(),
    boards: new Map()
  };
}

export function remembered<Value>(memory: Map<string, Value>, key: string, work: () => Value): Value {
  let value = memory.get(key);
  if (value === undefined) memory.set(key, (value = work()));
  return value;
}

/**
 * How much more each of `chips` costs `seat` to lose to `rival` than it is worth to win. It is the bubble factor
 * for an all-in, and nearer to 1 for a smaller bet.
 */
export function lossWeight(table: TableRead, seat: number, rival: number, chips: number): number {
  const { stacks } = table.setup;
  const shareOfAllIn = Math.min(1, chips / Math.min(stacks[seat], stacks[rival]));
  return 1 + (table.pushFold.bubbleFactor(table.order[seat], table.order[rival]) - 1) * shareOfAllIn;
}
