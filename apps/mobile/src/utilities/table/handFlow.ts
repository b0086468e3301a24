import type { HandEvent, HandLog, TableFrame } from "@trainer/engine/betting";
import { parseCard, seededRandom, type RandomSource } from "@trainer/engine/cards";
import { describeStrength, evaluate7 } from "@trainer/engine/evaluator";
import type { Sliced } from "@trainer/engine/slices";
import { dealHand, handLogOf, playOpponentMove, turnOf, type RunState } from "@trainer/engine/tournament";

const FAST_SHARE = 0.3;
const PAUSE_MS: Record<HandEvent["kind"], number> = {
  start: 0,
  post: 500,
  action: 750,
  return: 400,
  deal: 1000,
  show: 900,
  win: 1200
};
const PAUSE_AFTER_FOLD_MS = 380;

const isFold = (event: HandEvent): boolean => event.kind === "action" && event.type === "fold";

/** How long an event stays on the table before the next. */
export function pauseAfter(event: HandEvent, isFast: boolean): number {
  return (isFold(event) ? PAUSE_AFTER_FOLD_MS : PAUSE_MS[event.kind]) * (isFast ? FAST_SHARE : 1);
}

/** The hand in play or, between hands, the next one's table with no cards on it. */
export function visibleLogOf(run: RunState): HandLog {
  if (run.hand) return handLogOf(run);
  return { ...handLogOf(dealHand(run, seededRandom(0))), holeCards: [], opponentCards: [], board: [] };
}

/** The frame of the latest move. It is shown at once, and those after it follow at a readable pace. */
export function latestMoveIndex(frames: TableFrame[]): number {
  return frames.map(({ event }) => event.kind === "action" || event.kind === "post").lastIndexOf(true);
}

/** What the hero has to answer: the latest event that was not a fold. */
export function frameToAnswer(frames: TableFrame[]): TableFrame {
  return frames.reduce((latest, frame) => (isFold(frame.event) ? latest : frame));
}

/** The frames that turn up a hand, each naming what it made on the whole board, even if it was shown earlier. */
export function namedShowdown(frames: TableFrame[]): TableFrame[] {
  const { board } = frames[frames.length - 1];
  return frames.flatMap(({ event, ...frame }) => {
    if (event.kind !== "show") return [];
    const made = describeStrength(evaluate7([...event.cards, ...board].map(parseCard)));
    return [{ ...frame, event: { ...event, made } }];
  });
}

/** Whether the hero busts or wins the tournament with this frame's stacks. */
export function endsRun({ seats }: TableFrame, { heroSeat, tournament }: HandLog): boolean {
  const survivors = seats.filter(({ chips }) => chips !== 0);
  const isLastTable = tournament?.playersLeft === seats.length;
  return seats[heroSeat].chips === 0 || (isLastTable && survivors.length === 1);
}

export function* playOpponentsOut(start: RunState, random: RandomSource): Sliced<RunState> {
  let run = start;
  while (turnOf(run) === "opponent") {
    run = playOpponentMove(run, random);
    yield;
  }
  return run;
}
