import type { Position, Stage } from "@trainer/engine/betting";
import type { LineAction } from "@trainer/engine/scenarios";

/** Words that shape a sentence and carry no value of their own. */
export type Marker =
  | "hero"
  | "villain"
  | "versus"
  | "defend"
  | "with"
  | "stack"
  | "effective"
  | "to"
  | "and"
  | "stop"
  | "bigBlinds"
  | "times"
  | "half"
  | "seats"
  | "players"
  | "tableOf"
  | "left"
  | "pair"
  | "suited"
  | "offsuit"
  | "fold"
  | "not"
  | "blindBattle"
  | "firstToAct"
  | "filler"
  | "unknown";

export type Meaning =
  | { kind: Marker }
  /** `vague` is for words such as "early position", which could be several seats. */
  | { kind: "position"; position: Position; vague?: boolean }
  /** `count` is for "two limpers". */
  | { kind: "action"; type: LineAction["type"] | "raise"; minimum?: boolean; count?: number }
  /** "mano a mano" is hand-for-hand in Spain and heads-up elsewhere. */
  | { kind: "stage"; stage: Stage | "manoAMano" }
  | { kind: "number"; value: number }
  | { kind: "amount"; value: number; unit: "bigBlinds" | "times" }
  | { kind: "table"; seats: number }
  | { kind: "rank"; rank: string }
  | { kind: "suit"; suit: string }
  | { kind: "card"; card: string }
  /** A class, two cards, or two ranks whose suits were not given. */
  | { kind: "hand"; hand: string };

/** A meaning, and where in the request it was read. */
export type Token = Meaning & { start: number; end: number };
export type TokenOf<Kind extends Token["kind"]> = Token & { kind: Kind };

export const isKind = <Kind extends Token["kind"]>(
  token: Token | undefined,
  ...kinds: Kind[]
): token is TokenOf<Kind> => kinds.some((kind) => kind === token?.kind);

export const isPassive = (token: Token | undefined): token is TokenOf<"action"> & { type: "limp" | "call" } =>
  isKind(token, "action") && (token.type === "limp" || token.type === "call");

/** Only a raise can be answered so. */
export const isAnswer = (
  token: Token | undefined
): token is TokenOf<"action"> & { type: "call" | "threeBet" } =>
  isKind(token, "action") && (token.type === "call" || token.type === "threeBet");
