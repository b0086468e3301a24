import { legalMoves, type LegalMoves, type Move } from "@trainer/engine/betting";
import { randomBelow, type RandomSource } from "@trainer/engine/cards";
import { bettingOf, botMove, type RunState } from "@trainer/engine/tournament";

export type Hero = (run: RunState, random: RandomSource) => Move;

const checkOrCall = ({ canCheck, callTo }: LegalMoves): Move =>
  canCheck ? { type: "check", to: 0 } : { type: "call", to: callTo };

const checkOrFold = ({ canCheck }: LegalMoves): Move => ({ type: canCheck ? "check" : "fold", to: 0 });

const raiseOrCall = (legal: LegalMoves, to: number): Move =>
  legal.raiseType === null ? checkOrCall(legal) : { type: legal.raiseType, to };

function anyMove(legal: LegalMoves, random: RandomSource): Move {
  const to = legal.minTo + randomBelow(random, legal.maxTo - legal.minTo + 1);
  const moves = [checkOrFold(legal), checkOrCall(legal), raiseOrCall(legal, to)];
  return moves[randomBelow(random, moves.length)];
}

/** A hero who never looks at the cards. */
const blind =
  (choose: (legal: LegalMoves, random: RandomSource) => Move): Hero =>
  (run, random) =>
    choose(legalMoves(bettingOf(run)), random);

export const HEROES = {
  bot: botMove,
  shove: blind((legal) => raiseOrCall(legal, legal.maxTo)),
  call: blind(checkOrCall),
  minraise: blind((legal) => raiseOrCall(legal, legal.minTo)),
  fold: blind(checkOrFold),
  random: blind(anyMove)
} satisfies Record<string, Hero>;

export type HeroName = keyof typeof HEROES;
export const HERO_NAMES = Object.keys(HEROES) as HeroName[];
