import { CLASS_COUNT, classOf, comboCount, combosOf, DECK_SIZE, type Card } from "@trainer/engine/cards";
import { boardEvaluator } from "@trainer/engine/evaluator";
import { forEachDistinctBoard } from "./boards";

/** The boards that can come once four cards are gone. */
const BOARDS_PER_MATCHUP = 1_712_304;
const WIN_SCALE = 100_000;

const CLASSES = Array.from({ length: CLASS_COUNT }, (_, index) => index);
const HANDS = CLASSES.flatMap(combosOf).map(([high, low]) => ({ high, low, handClass: classOf(high, low) }));
const HAND_SLOTS = 2048;

/** Adds, for every two classes, the pairs of their hands in which the first wins outright on this board. */
function addWins(board: Card[], weight: number, wins: Float64Array): void {
  const strengthOf = boardEvaluator(board);
  const sortKeys: number[] = [];
  HANDS.forEach(({ high, low }, hand) => {
    if (!board.includes(high) && !board.includes(low))
      sortKeys.push(strengthOf(high, low) * HAND_SLOTS + hand);
  });
  const weakestFirst = Float64Array.from(sortKeys).sort();

  const beatenByClass = new Float64Array(CLASS_COUNT);
  const beatenClassesByCard = Array.from({ length: DECK_SIZE }, (): number[] => []);
  let beatenCount = 0;
  for (const key of weakestFirst) {
    const slot = key % HAND_SLOTS;
    while (weakestFirst[beatenCount] < key - slot) {
      const { high, low, handClass } = HANDS[weakestFirst[beatenCount++] % HAND_SLOTS];
      beatenByClass[handClass] += weight;
      beatenClassesByCard[high].push(handClass);
      beatenClassesByCard[low].push(handClass);
    }
    const { high, low, handClass } = HANDS[slot];
    const row = handClass * CLASS_COUNT;
    for (let rival = 0; rival < CLASS_COUNT; rival++) wins[row + rival] += beatenByClass[rival];
    // A hand never meets one that shares a card with it.
    for (const rival of beatenClassesByCard[high]) wins[row + rival] -= weight;
    for (const rival of beatenClassesByCard[low]) wins[row + rival] -= weight;
  }
}

function liveCombos(heroClass: number, rivalClass: number): number {
  const [held] = combosOf(heroClass);
  return combosOf(rivalClass).filter((cards) => !cards.some((card) => held.includes(card))).length;
}

/** Every class against every class over every board: no sampling. Rows are the hero's class. */
export function countMatchups(): { winScale: number; combos: number[]; wins: number[] } {
  const winCounts = new Float64Array(CLASS_COUNT * CLASS_COUNT);
  forEachDistinctBoard((board, weight) => addWins(board, weight, winCounts));
  const combos = CLASSES.flatMap((hero) => CLASSES.map((rival) => liveCombos(hero, rival)));
  const wins = combos.map((rivalCombos, cell) => {
    const deals = comboCount(Math.floor(cell / CLASS_COUNT)) * rivalCombos * BOARDS_PER_MATCHUP;
    return Math.round((WIN_SCALE * winCounts[cell]) / deals);
  });
  return { winScale: WIN_SCALE, combos, wins };
}
