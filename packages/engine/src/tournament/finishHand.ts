import { NOBODY, settle } from "../betting";
import { randomBelow, type RandomSource } from "../cards";
import { evaluate7 } from "../evaluator";
import { addStats, NO_STATS, statsOfHand } from "../opponents";
import { playersLeftIn, playRound, seatedPlayers } from "./field";
import { bettingOf, handLogOf, handOf } from "./handInPlay";
import { recordHand, recordReview, startHistory } from "./history";
import { finishOfBust } from "./places";
import { payoutForPlace, presetById } from "./presets";
import type { HandReview, RunState } from "./runState";
import { seatTable } from "./seating";

/** Crowns a hero who is the last one left, or else seats the table for the next hand. */
function goOn(run: RunState, random: RandomSource): RunState {
  if (playersLeftIn(run) > 1) return { ...run, ...seatTable(run, run.heroId, random) };
  return { ...run, state: "Won", finish: { place: 1, payout: payoutForPlace(presetById(run.presetId), 1) } };
}

/** Pays out a hand whose betting is over, plays the same hand at the other tables, and ranks those who busted. */
export function finishHand(run: RunState, random: RandomSource, review?: HandReview): RunState {
  const { deal } = handOf(run);
  const betting = bettingOf(run);
  if (betting.toAct !== NOBODY) throw new Error("The betting is not over");
  const strengths = deal.holeCards.map((cards, seat) =>
    betting.folded[seat] ? 0 : evaluate7([...cards, ...deal.board])
  );
  const { finalStacks } = settle(betting, strengths);
  const log = handLogOf(run);
  const handStats = statsOfHand(log);
  const players = seatedPlayers(run);

  const { field, bustedStacks } = playRound(run, random);
  const chairs = field.chairs.slice();
  players.forEach((player, seat) => {
    const chips = finalStacks[seat];
    const stats = addStats(player.stats ?? NO_STATS, handStats[seat]);
    chairs[deal.chairs[seat]] = chips > 0 ? { ...player, chips, stats } : null;
    if (chips === 0) bustedStacks.push(player.chips);
  });

  const heroStart = players[log.heroSeat].chips;
  const resultChips = finalStacks[log.heroSeat] - heroStart;
  const handsPlayed = run.handsPlayed + 1;
  const kept = { handNumber: handsPlayed, log, resultChips, verdicts: [] };
  const history = recordHand(run.history, kept);
  const unreviewed: RunState = { ...run, ...field, chairs, handsPlayed, history, hand: null };
  const next = review ? recordReview(unreviewed, kept, review) : unreviewed;
  if (finalStacks[log.heroSeat] > 0) return goOn(next, random);
  const finish = finishOfBust(presetById(run.presetId), playersLeftIn(next), heroStart, bustedStacks);
  return { ...next, state: "Busted", finish };
}

/** Gives up a run, with no place or payout. A hand in play is void. */
export function abandonRun(run: RunState): RunState {
  return run.state === "Active" ? { ...run, state: "Abandoned", hand: null } : run;
}

/** Takes over a survivor at the busted hero's table, so that a simulation can watch a tournament to its end. */
export function followAnotherSeat(run: RunState, random: RandomSource): RunState {
  const survivors = seatedPlayers(run);
  const { id, chips } = survivors[randomBelow(random, survivors.length)];
  return goOn({ ...run, state: "Active", heroId: id, finish: null, history: startHistory(chips) }, random);
}
