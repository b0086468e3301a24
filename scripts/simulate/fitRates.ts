// Fits the other tables' all-in rates to the busts at played tables, and prints them. See docs/tournaments.md.
import { replayHand, type Stage } from "@trainer/engine/betting";
import { seededRandom } from "@trainer/engine/cards";
import {
  ALL_IN_RATES,
  allInChance,
  handLogOf,
  PRESET_IDS,
  standingOf,
  type AllInRates
} from "@trainer/engine/tournament";

import { playedHands } from "../bench/botPlay";

const SEED = 1;
const TOURNAMENTS_PER_PRESET = 500;
const DEPTH_STEPS_PER_BB = 4;
/** Each figure is scaled by these in turn, up or down, for as long as that improves the fit. */
const SCALINGS = [1.3, 1.1, 1.03, 1.01];
/** Less is only rounding. */
const LEAST_GAIN = 0.001;

/** The hands played by stacks in one situation, and how many of those ended in a bust. */
interface Exposure {
  situation: [depthBb: number, seatCount: number, coveredBy: number, stage: Stage];
  hands: number;
  busts: number;
}

function playTournaments(): Exposure[] {
  const random = seededRandom(SEED);
  const exposures = new Map<string, Exposure>();
  for (let count = 0; count < TOURNAMENTS_PER_PRESET * PRESET_IDS.length; count++) {
    for (const run of playedHands(PRESET_IDS[count % PRESET_IDS.length], random)) {
      const { stage, bigBlind } = standingOf(run);
      if (stage === "FinalTable" || stage === "HeadsUp") break;
      const log = handLogOf(run);
      const { finalStacks } = replayHand(log);
      const shortestFirst = [...log.stacks].sort(
        (first, second) => Number(first.chips) - Number(second.chips)
      );
      shortestFirst.slice(0, -1).forEach(({ seat, chips }, rank) => {
        const depthBb = Math.round((DEPTH_STEPS_PER_BB * Number(chips)) / bigBlind) / DEPTH_STEPS_PER_BB;
        const situation: Exposure["situation"] = [
          depthBb,
          log.stacks.length,
          log.stacks.length - 1 - rank,
          stage
        ];
        const exposure = exposures.get(situation.join()) ?? { situation, hands: 0, busts: 0 };
        exposure.hands++;
        if (finalStacks?.[seat] === 0) exposure.busts++;
        exposures.set(situation.join(), exposure);
      });
    }
  }
  return [...exposures.values()];
}

function logLikelihood(exposures: Exposure[], rates: AllInRates): number {
  return exposures.reduce((sum, { situation, hands, busts }) => {
    // The model's all-ins are even-money bets.
    const bustChance = allInChance(...situation, rates) / 2;
    return sum + busts * Math.log(bustChance) + (hands - busts) * Math.log(1 - bustChance);
  }, 0);
}

/** For each figure of `rates`, a function that scales it in place. */
function scalersOf(rates: object): ((factor: number) => void)[] {
  return Object.entries(rates).flatMap(([name, value]) =>
    typeof value === "number"
      ? [(factor: number) => Reflect.set(rates, name, Reflect.get(rates, name) * factor)]
      : scalersOf(value)
  );
}

function fit(exposures: Exposure[]): AllInRates {
  const rates = structuredClone(ALL_IN_RATES);
  let best = logLikelihood(exposures, rates);
  for (const scaling of SCALINGS) {
    for (let before = -Infinity; best > before;) {
      before = best;
      for (const scale of scalersOf(rates)) {
        for (const factor of [scaling, 1 / scaling]) {
          scale(factor);
          const score = logLikelihood(exposures, rates);
          if (score > best + LEAST_GAIN) best = score;
          else scale(1 / factor);
        }
      }
    }
  }
  return rates;
}

const exposures = playTournaments();
const fitted = fit(exposures);
const gain = logLikelihood(exposures, fitted) - logLikelihood(exposures, ALL_IN_RATES);
console.log(
  JSON.stringify(fitted, (_, value) => (typeof value === "number" ? Number(value.toPrecision(3)) : value))
);
console.log(`Log-likelihood gained over the shipped rates: ${gain.toFixed(1)}`);
