import { MAX_SEATS } from "@trainer/engine/betting";
import { RANKS } from "@trainer/engine/cards";

import { isAnswer, isKind, isPassive, type Meaning, type Token } from "./tokens";

/** Joins the tokens that start a list into one meaning, and says how many it used. */
type Phrase = (tokens: Token[], before: Token | undefined) => [meaning: Meaning, used: number] | null;

const isRound = (value: number): boolean => value >= 20 && value % 10 === 0;

const compoundNumber: Phrase = ([first, second, third]) => {
  if (!isKind(first, "number")) return null;
  if (isKind(second, "half")) return [{ kind: "number", value: first.value + 0.5 }, 2];
  const [next, used] = isKind(second, "and") ? [third, 3] : [second, 2];
  // Only words add up: "20 9-max" is two figures.
  if (!isKind(next, "number") || next.end - next.start < 3 || first.end - first.start < 3) return null;
  if (next.value === 100 && first.value < 10) return [{ kind: "number", value: first.value * 100 }, used];
  const adds = isRound(first.value) && next.value < (first.value < 100 ? 10 : 100);
  return adds ? [{ kind: "number", value: first.value + next.value }, used] : null;
};

/** "Two limpers" and "三个人跟注", but not the size in "opens to 3, called by the button". */
const countedCalls: Phrase = ([first, second, third], before) => {
  const [action, used] = isKind(second, "players") ? [third, 3] : [second, 2];
  if (!isKind(first, "number") || !isPassive(action)) return null;
  if (used === 2 && isKind(before, "action", "to")) return null;
  const isCount = Number.isInteger(first.value) && first.value >= 1 && first.value < MAX_SEATS;
  return isCount ? [{ kind: "action", type: action.type, count: first.value }, used] : null;
};

const isBigBlindUnit = (token: Token | undefined): boolean =>
  isKind(token, "bigBlinds") || (isKind(token, "position") && token.position === "BB");

/** "40 players left" is the field, not the table. */
const isField = (count: number): boolean => count > 10;

const tableSize: Phrase = ([first, second, third]) => {
  if (isKind(first, "tableOf") && isKind(second, "number")) {
    return [{ kind: "table", seats: second.value }, isKind(third, "seats", "players") ? 3 : 2];
  }
  if (
    isKind(first, "left") &&
    isKind(second, "number") &&
    !isField(second.value) &&
    !isKind(third, "unknown") &&
    !isBigBlindUnit(third)
  ) {
    return [{ kind: "table", seats: second.value }, isKind(third, "seats", "players") ? 3 : 2];
  }
  if (!isKind(first, "number") || !isKind(second, "seats", "players", "left") || isField(first.value))
    return null;
  return [{ kind: "table", seats: first.value }, isKind(third, "left") ? 3 : 2];
};

const amount: Phrase = ([first, second, third], before) => {
  if (isKind(first, "times") && isKind(second, "number") && !isKind(before, "number")) {
    return [{ kind: "amount", value: second.value, unit: "times" }, 2];
  }
  if (!isKind(first, "number")) return null;
  if (isKind(second, "times")) return [{ kind: "amount", value: first.value, unit: "times" }, 2];
  if (!isBigBlindUnit(second)) return null;
  const half = isKind(third, "half");
  return [{ kind: "amount", value: first.value + (half ? 0.5 : 0), unit: "bigBlinds" }, half ? 3 : 2];
};

/** "8bb left" and "me quedan 8 ciegas" are a stack. */
const stackLeft: Phrase = ([first, second]) => {
  const stack = isKind(first, "left") ? second : isKind(second, "left") ? first : undefined;
  return isKind(stack, "amount") && stack.unit === "bigBlinds" ? [stack, 2] : null;
};

/** In "a final table of six" the stage has taken the word "table". */
const finalTableSize: Phrase = ([first, second, third], before) => {
  const isFinalTable = isKind(before, "stage") && before.stage === "FinalTable";
  const isCount =
    isKind(second, "number") && !isField(second.value) && !isKind(third, "number", "rank", "suit");
  return isFinalTable && isKind(first, "filler") && isCount
    ? [{ kind: "table", seats: second.value }, 2]
    : null;
};

function rankIn(token: Token | undefined): string | undefined {
  if (isKind(token, "rank")) return token.rank;
  return isKind(token, "number") && token.value <= 10 ? RANKS[token.value - 2] : undefined;
}

/** Two ranks that were typed as one figure, such as 76. */
function ranksIn(token: Token | undefined): string | undefined {
  if (isKind(token, "hand")) return token.hand.length === 2 ? token.hand : undefined;
  const digits = isKind(token, "number") ? String(token.value).replace("10", "T") : "";
  return /^[2-9T]{2}$/.test(digits) ? digits : undefined;
}

const card: Phrase = ([first, second], before) => {
  const [rank, suit] = isKind(first, "suit") ? [rankIn(second), first] : [rankIn(first), second];
  // In "ace king of hearts" the suit belongs to both.
  if (rank === undefined || !isKind(suit, "suit") || (suit === second && isKind(before, "rank"))) return null;
  return [{ kind: "card", card: rank + suit.suit }, 2];
};

const twoCards: Phrase = ([first, second, third]) => {
  const [other, used] = isKind(second, "and", "stop") ? [third, 3] : [second, 2];
  return isKind(first, "card") && isKind(other, "card")
    ? [{ kind: "hand", hand: first.card + other.card }, used]
    : null;
};

/** 对 is a pair beside a rank, and "against" between two seats. */
const seatAgainstSeat: Phrase = ([first, second], before) =>
  isKind(first, "pair") &&
  first.end - first.start === 1 &&
  isKind(before, "position") &&
  isKind(second, "position")
    ? [{ kind: "versus" }, 1]
    : null;

const pocketPair: Phrase = ([first, second]) => {
  const other = isKind(first, "pair") ? second : isKind(second, "pair") ? first : undefined;
  const rank = rankIn(other);
  const hand = rank ? rank + rank : ranksIn(other);
  return hand && hand[0] === hand[1] ? [{ kind: "hand", hand }, 2] : null;
};

const twoRanks: Phrase = ([first, second, third]) => {
  const [high, low] = [rankIn(first), rankIn(second)];
  const isHand =
    isKind(first, "rank") ||
    isKind(second, "rank") ||
    isKind(third, "suited", "offsuit", "suit") ||
    (high === "T" && low === "T");
  return high && low && isHand ? [{ kind: "hand", hand: high + low }, 2] : null;
};

const suitedness: Phrase = ([first, second]) => {
  const [ranks, suits] = ranksIn(first) ? [ranksIn(first), second] : [ranksIn(second), first];
  if (ranks === undefined) return null;
  if (isKind(suits, "suit"))
    return [{ kind: "hand", hand: ranks[0] + suits.suit + ranks[1] + suits.suit }, 2];
  return isKind(suits, "suited", "offsuit") ? [{ kind: "hand", hand: ranks + suits.kind[0] }, 2] : null;
};

/** "Open shoves" and "开池加注" are one action, and the more telling word names it. */
const TELLING = ["raise", "open", "threeBet", "shove", "call", "limp"];
const doubleVerb: Phrase = ([first, second, third]) => {
  const [next, used] = isKind(second, "to") ? [third, 3] : [second, 2];
  if (!isKind(first, "action") || !isKind(next, "action") || next.count) return null;
  // "Calls all-in" is one action, and "calls a shove" two.
  if (isAnswer(first) && used === 2 && next.start > first.end + 1) return null;
  const { type } = TELLING.indexOf(first.type) > TELLING.indexOf(next.type) ? first : next;
  return [{ kind: "action", type, minimum: first.minimum ?? next.minimum, count: first.count }, used];
};

/** What is denied must not be read as stated: a seat that "does not open" has folded. */
const denial: Phrase = ([first, second]) => {
  if (!isKind(first, "not") || second === undefined || isKind(second, "stop", "and")) return null;
  if (isKind(second, "action")) return [{ kind: "fold" }, 2];
  return [{ kind: isKind(second, "suited") ? "offsuit" : "unknown" }, 2];
};

function joinAll(tokens: Token[], phrase: Phrase): Token[] {
  const joined = [...tokens];
  for (let index = 0; index < joined.length;) {
    const found = phrase(joined.slice(index, index + 3), joined[index - 1]);
    if (!found) index++;
    else
      joined.splice(index, found[1], {
        ...found[0],
        start: joined[index].start,
        end: joined[index + found[1] - 1].end
      });
  }
  return joined;
}

/** Joins words into figures, table sizes, hands and actions, and drops the words that only fill a sentence. */
export function joinPhrases(tokens: Token[]): Token[] {
  // These need their words side by side: "99 in the big blind" is no stack.
  const figures = [compoundNumber, countedCalls, tableSize, amount, stackLeft, finalTableSize].reduce(
    joinAll,
    tokens
  );
  const telling = figures.filter(({ kind }) => kind !== "filler");
  return [doubleVerb, denial, card, twoCards, seatAgainstSeat, pocketPair, twoRanks, suitedness].reduce(
    joinAll,
    telling
  );
}
