import assert from "node:assert/strict";
import { describe, test } from "node:test";

import fc from "fast-check";

import { actionFault, bettingAfter, heroDecisions } from "../../src/betting";
import { parseCard, seededRandom } from "../../src/cards";
import { analyzeHand } from "../../src/coach";
import { equityAgainstRanges } from "../../src/equity";
import { runToEnd } from "../../src/slices";
import { randomHand } from "../support/randomHand";
import { writtenHand } from "../support/writtenHand";

const analyze = (written, options?) => runToEnd(analyzeHand(writtenHand(written), options));
const lastOf = (written) => analyze(written).decisions.at(-1);
const gist = ({ assessment, reason, betterLine, leak }) => [
  assessment,
  reason,
  betterLine?.type ?? null,
  leak
];

const seats = (count, chips) => Array.from({ length: count }, () => chips);
const prizes = (payouts, playersLeft) => ({
  stage: null,
  playersLeft,
  payouts,
  averageStack: null,
  otherStacks: []
});

describe("before the flop", () => {
  const underTheGun = (cards, actions, chips = 10_000) =>
    lastOf({ stacks: seats(9, chips), button: 6, hands: [cards], actions });

  test("opening aces is good, and folding them or opening seven-deuce is a mistake", () => {
    assert.deepEqual(gist(underTheGun("AhAd", "raise 250")), ["good", "followsReference", null, null]);
    assert.deepEqual(gist(underTheGun("AhAd", "fold")), [
      "mistake",
      "foldedPlayable",
      "raise",
      "openTooTight"
    ]);
    assert.deepEqual(gist(underTheGun("7h2d", "raise 250")), [
      "mistake",
      "outsideRange",
      "fold",
      "openTooWide"
    ]);
    assert.equal(underTheGun("7h2d", "fold").assessment, "good");
  });

  test("the weakest kicker that is played and the next one down are never mistakes either way", () => {
    const opens = [..."KQJT98765432"].map((kicker) => underTheGun(`Ah${kicker}d`, "raise 250").assessment);
    assert.match(opens.join(), /^(good,)+close(,mistake)+$/);
  });

  test("folding aces is a mistake even where the reference plays nothing else", () => {
    const actions = "raise 250, raise 800, allin, fold, fold, fold";
    const fold = lastOf({ stacks: seats(6, 10_000), heroSeat: 2, hands: [null, null, "AsAd"], actions });
    assert.equal(fold.assessment, "mistake");
  });

  test("calling with a small pair is no mistake when stacks are deep enough to win with a set", () => {
    const overcall = (chips) =>
      lastOf({ stacks: seats(6, chips), hands: ["4s4d"], actions: "raise 250, call, fold, call" });
    assert.deepEqual([overcall(10_000).assessment, overcall(2_500).assessment], ["close", "mistake"]);
  });

  test("a shove of 100 big blinds is a sizing mistake, and of 10 is not", () => {
    assert.deepEqual(gist(underTheGun("QhQd", "allin")), ["mistake", "oversized", "raise", "betSizing"]);
    assert.notEqual(underTheGun("QhQd", "allin", 1_000).assessment, "mistake");
  });

  test("a call that wins chips is a mistake on a satellite's bubble, and good without prizes", () => {
    const call = { stacks: [1_000, 1_000, 500, 100], heroSeat: 1, button: 3, hands: [null, "AhKd"] };
    const hand = { ...call, actions: "fold, fold, allin, allin" };
    const onBubble = lastOf({ ...hand, tournament: prizes([100, 100, 100], 4) });
    assert.deepEqual(gist(onBubble), ["mistake", "allInWrong", "fold", "ignoredIcm"]);
    assert.ok(onBubble.equityNeeded < onBubble.equity && onBubble.equity < onBubble.neededUnderIcm);
    assert.equal(onBubble.risk, "High");
    assert.deepEqual(gist(lastOf(hand)), ["good", "pricedIn", null, null]);
    assert.deepEqual(analyze(hand).assumed, ["chipsOnly"]);
  });

  test("a short all-in counts against the hero only in the pot that it can win", () => {
    const overShove = (shortStack) =>
      lastOf({
        stacks: [shortStack, 2_000, 2_000],
        heroSeat: 2,
        hands: [null, null, "AhQd"],
        actions: "allin, allin, allin"
      });
    const [tiny, equal] = [50, 2_000].map(overShove);
    const against = (ranges) =>
      runToEnd(
        equityAgainstRanges(
          ["Ah", "Qd"].map(parseCard),
          ranges.map(({ weights }) => weights.map((percent) => percent / 100)),
          [],
          seededRandom(9),
          20_000
        )
      );
    const byPot = (150 * against(tiny.ranges) + 3_900 * against(tiny.ranges.slice(1))) / 4_050;
    assert.ok(Math.abs(tiny.equity - byPot) < 0.02, `${tiny.equity} for ${byPot}`);
    assert.deepEqual(gist(tiny), ["good", "pricedIn", null, null]);
    assert.ok(Math.abs(equal.equity - against(equal.ranges)) < 0.02);
  });

  test("a forgotten suit withholds the judgement only where it would change it", () => {
    assert.deepEqual(gist(underTheGun("Ax5h", "raise 250")), ["unjudged", "suitsMatter", null, null]);
    assert.equal(underTheGun("AxKx", "raise 250").assessment, "good");
  });
});

describe("after the flop", () => {
  const RIVER = "raise 250, call, check, check, check, check";
  const onRiver = (hands, actions, board = "Ks9d4c2h7s") =>
    lastOf({ stacks: [10_000, 10_000], hands, board, actions: `${RIVER}, ${actions}` });

  test("a right call that lost is no mistake, and reads the same whatever the opponent held", () => {
    const [lost, won] = ["9h9c", "6h5h"].map((theirs) => onRiver(["AhKd", theirs], "bet 250, call"));
    assert.deepEqual(gist(lost), ["good", "pricedIn", null, null]);
    assert.equal(lost.equityNeeded, 0.25);
    assert.deepEqual(lost, won);
  });

  test("calling with nothing is a mistake even when it wins", () => {
    const call = onRiver(["6h5d", "5h3h"], "bet 500, call");
    assert.deepEqual(gist(call), ["mistake", "calledShort", "fold", "callTooWide"]);
    assert.equal(onRiver(["6h5d"], "bet 500, fold").assessment, "good");
  });

  test("the nuts must be bet last to act, and never folded", () => {
    assert.deepEqual(gist(onRiver(["KhKd"], "check, check")), [
      "mistake",
      "missedValue",
      "bet",
      "missedValue"
    ]);
    assert.deepEqual(gist(onRiver(["KhKd"], "bet 300, fold")), [
      "mistake",
      "foldedAhead",
      "call",
      "foldTooMuch"
    ]);
    assert.equal(onRiver(["KhKd"], "check, bet 400").reason, "valueBet");
  });

  test("a bluff of a usual size is left unjudged, with the folds that it needs", () => {
    const bluff = onRiver(["6h5d"], "check, bet 500");
    assert.deepEqual([bluff.assessment, bluff.foldsNeeded], ["unjudged", 0.5]);
    assert.deepEqual(gist(onRiver(["6h5d"], "check, allin")), [
      "mistake",
      "costlyBluff",
      "check",
      "badBluff"
    ]);
  });

  /** The button opens and the big blind calls. */
  const singleRaised = (heroSeat, cards, board, actions) =>
    lastOf({
      stacks: seats(3, 10_000),
      heroSeat,
      hands: [...seats(heroSeat, null), cards],
      board,
      actions: `raise 250, fold, call, ${actions}`
    });

  test("a flopped set is rightly checked to the raiser, and wrongly shoved for many times the pot", () => {
    assert.deepEqual(gist(singleRaised(2, "7s7d", "Kh7c2d", "check")), ["good", "checkToRaiser", null, null]);
    assert.deepEqual(gist(singleRaised(0, "7s7d", "Kh7c2d", "check, allin")), [
      "mistake",
      "oversized",
      "bet",
      "betSizing"
    ]);
  });

  test("raising a bluff-catcher is no value bet, and raising the lowest draw no sound semi-bluff", () => {
    const twoBarrels = "check, bet 300, call, check, bet 800, call, bet 2000, raise 5000";
    assert.equal(singleRaised(0, "KsQs", "Kh9d4c7s2h", twoBarrels).assessment, "unjudged");
    assert.equal(singleRaised(0, "9s9h", "Kh9d4c7s2h", twoBarrels).reason, "valueBet");
    const turnRaise = "check, check, bet 500, raise 1500";
    assert.equal(singleRaised(0, "3d2h", "KhKc9h5h", turnRaise).assessment, "unjudged");
    assert.equal(singleRaised(0, "6h5h", "Kh7h4c2d", turnRaise).reason, "semiBluff");
  });

  test("ace-high is no call of a flop shove for three times the pot, and top pair is", () => {
    const call = (cards) =>
      lastOf({
        stacks: seats(3, 1_500),
        hands: [cards],
        board: "Kh7c2d",
        actions: "raise 200, fold, call, allin, allin"
      });
    assert.deepEqual([call("AsQs").assessment, call("KsQs").assessment], ["mistake", "good"]);
  });

  test("cards that came later change nothing", () => {
    const [missed, hit] = ["Ks9h4h2c7s", "Ks9h4h2h7h"].map(
      (board) => analyze({ stacks: [10_000, 10_000], hands: ["6h5h"], board, actions: RIVER }).decisions[1]
    );
    assert.deepEqual(missed, hit);
  });
});

test("of a drill, only the first decision is judged", () => {
  const hand = {
    stacks: [5_000, 5_000],
    hands: ["AhKd"],
    board: "Ks9d4c",
    actions: "raise 250, call, check, check"
  };
  assert.equal(analyze(hand).decisions.length, 2);
  assert.equal(analyze(hand, { onlyFirstDecision: true }).decisions.length, 1);
});

test("any hand, cut short or with a stack and a suit unknown, gets legal advice for each decision", () => {
  const advises = fc.property(fc.nat(), fc.boolean(), fc.nat(30), (seed, isVague, length) => {
    const hand = randomHand(seed);
    const hasActed = hand.actions.some(({ seat }) => seat === 0);
    const stacks = hand.stacks.map(({ seat, chips }) => ({
      seat,
      chips: seat === 0 && hasActed ? null : chips
    }));
    const vague = { stacks, holeCards: [`${hand.holeCards[0][0]}x`, hand.holeCards[1]] };
    const log = { ...hand, ...(isVague && vague), actions: hand.actions.slice(0, length) };
    const { decisions } = runToEnd(analyzeHand(log));
    assert.equal(decisions.length, heroDecisions(log).length);
    for (const { actionIndex, street, assessment, betterLine, leak, played, equity } of decisions) {
      assert.ok(equity === null || (equity >= 0 && equity <= 1));
      assert.equal(leak !== null, assessment === "mistake");
      assert.ok(betterLine || assessment !== "mistake");
      if (!betterLine) continue;
      assert.notDeepEqual(betterLine, played);
      assert.equal(
        actionFault(bettingAfter(log, actionIndex), { ...betterLine, street, seat: log.heroSeat }),
        null
      );
    }
  });
  fc.assert(advises, { seed: 7, numRuns: 100 });
});
