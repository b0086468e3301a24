import { POSITIONS, type HandLog, type Position } from "@trainer/engine/betting";
import { hasKnownSuit, readCards, type CardText } from "@trainer/engine/cards";

type NotationTest = (hand: Pick<HandLog, "holeCards" | "board"> & { heroPosition: Position }) => boolean;

const HAND_CLASS = /^([2-9tjqka])([2-9tjqka])([so]?)$/;

function positionTest(term: string): NotationTest | null {
  const position = POSITIONS.find((each) => each.toLowerCase() === term.replace("+", ""));
  return position ? ({ heroPosition }) => heroPosition === position : null;
}

function suitednessOf([first, second]: CardText[]): "s" | "o" | null {
  if (!hasKnownSuit(first) || !hasKnownSuit(second)) return null;
  return first[1] === second[1] ? "s" : "o";
}

function classTest(term: string): NotationTest | null {
  const typed = HAND_CLASS.exec(term.replace(/10/g, "t"));
  if (!typed) return null;
  const [high, low, suitedness] = [typed[1].toUpperCase(), typed[2].toUpperCase(), typed[3]];
  return ({ holeCards }) => {
    const ranks = holeCards.length === 2 && holeCards[0][0] + holeCards[1][0];
    if (ranks !== high + low && ranks !== low + high) return false;
    return suitedness === "" || suitedness === suitednessOf(holeCards);
  };
}

function cardsTest(term: string): NotationTest | null {
  const typed = readCards(term);
  if (!typed.ok || typed.cards.length === 0) return null;
  return ({ holeCards, board }) =>
    typed.cards.every((card) => holeCards.includes(card) || board.includes(card));
}

/** Reads a folded word as a position (utg+1), a hand class (aks) or cards (ahkd); null if it is none. */
export function notationTest(term: string): NotationTest | null {
  return positionTest(term) ?? classTest(term) ?? cardsTest(term);
}
