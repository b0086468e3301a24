import { seatOfPosition } from "@trainer/engine/betting";
import { handLogSchema, type RecordDraft, type RecordOf } from "@trainer/shared/schemas";

import { calendarDateOf } from "../calendarDate";
import { stacksBy, withSource } from "./amountUnits";
import { isDealtByApp, type DraftContent, type EditorDraft, type HandFields } from "./handDraft";
import { writePayouts } from "./payoutLines";
import { halfBlind, positionIn } from "./tableOfFields";
import { writeTags } from "./tagList";

type Hand = RecordDraft<"hand">;
type Session = Pick<RecordOf<"session">, "id" | "type" | "date" | "currency">;

/** A hand recorded this soon after the last is taken to be from the same game. */
const SAME_SITTING_MS = 12 * 60 * 60 * 1000;

function blankFields(now: Date, currency: string): HandFields {
  return {
    source: "LiveMTT",
    sessionId: null,
    date: calendarDateOf(now),
    currency,
    seatCount: 9,
    smallBlind: null,
    bigBlind: null,
    anteType: "bigBlind",
    ante: null,
    straddle: null,
    rake: null,
    stage: null,
    playersLeft: "",
    averageStack: null,
    payouts: "",
    heroPosition: null,
    heroSeat: 0,
    stackUnit: "chips",
    heroStack: null,
    stacks: stacksBy(() => null),
    notes: null,
    tags: ""
  };
}

/** A small blind or ante of the usual size is left empty, so that it follows when the big blind goes up. */
function gameFieldsOf(hand: Hand, currency: string): Partial<HandFields> {
  const { source, heroSeat, smallBlind, bigBlind, ante, tournament } = hand;
  const anteType = ante === 0 ? "none" : hand.anteType;
  return {
    source,
    currency: hand.currency ?? currency,
    seatCount: hand.stacks.length,
    heroSeat,
    smallBlind: smallBlind === halfBlind(bigBlind) ? null : smallBlind,
    bigBlind,
    anteType,
    ante: anteType === "none" || (anteType === "bigBlind" && ante === bigBlind) ? null : ante,
    straddle: hand.straddle || null,
    stage: tournament?.stage ?? null,
    playersLeft: String(tournament?.playersLeft ?? ""),
    averageStack: tournament?.averageStack ?? null,
    payouts: writePayouts(tournament?.payouts ?? [])
  };
}

export function draftOfHand(hand: Hand, currency: string): EditorDraft {
  const stackIn = (seat: number): number | null => hand.stacks[seat]?.chips ?? null;
  return {
    step: "action",
    fields: {
      ...blankFields(new Date(hand.playedAt), currency),
      ...gameFieldsOf(hand, currency),
      sessionId: hand.sessionId,
      rake: hand.rake || null,
      heroPosition: hand.heroPosition,
      heroStack: stackIn(hand.heroSeat),
      stacks: stacksBy((position) =>
        position === hand.heroPosition
          ? null
          : stackIn(seatOfPosition(position, hand.button, hand.stacks.length))
      ),
      tags: writeTags(hand.tags)
    },
    cards: {
      hero: hand.holeCards,
      board: hand.board,
      ...Object.fromEntries(hand.opponentCards.map(({ seat, cards }) => [positionIn(hand, seat), cards]))
    },
    play: { ...handLogSchema.parse(hand), origins: hand.actions.map((_, index) => index) }
  };
}

/** Until there are actions, choosing a session also brings its kind of game, its day and its currency. */
export function withSession(content: DraftContent, session: Session | null): DraftContent {
  const linked = { ...content, fields: { ...content.fields, sessionId: session?.id ?? null } };
  if (session === null || content.play !== null) return linked;
  const { date, currency } = session;
  return withSource({ ...linked, fields: { ...linked.fields, date, currency } }, session.type);
}

/** `hands` come latest first. */
export const lastRecordedHand = (hands: readonly RecordOf<"hand">[]): RecordOf<"hand"> | null =>
  hands.find(({ source }) => !isDealtByApp(source)) ?? null;

interface NewHandContext {
  lastHand: (Hand & { createdAt: string }) | null;
  session: Session | null;
  now: Date;
  /** For a first cash hand. */
  currency: string;
}

/** The game carries over from the last hand. Within a sitting it needs no second look, so its step is skipped. */
export function newDraft({ lastHand, session, now, currency }: NewHandContext): EditorDraft {
  const fields = { ...blankFields(now, currency), ...(lastHand && gameFieldsOf(lastHand, currency)) };
  const content = { fields, cards: {}, play: null };
  const isSameSitting =
    lastHand !== null &&
    now.getTime() - Date.parse(lastHand.createdAt) < SAME_SITTING_MS &&
    (session === null || session.id === lastHand.sessionId);
  if (!isSameSitting) return { ...withSession(content, session), step: "game" };

  // A hand that was dated back when it was recorded starts a run of such hands; any other was played just now.
  const lastDate = calendarDateOf(new Date(lastHand.playedAt));
  const date = lastDate === calendarDateOf(new Date(lastHand.createdAt)) ? fields.date : lastDate;
  return { ...content, fields: { ...fields, date, sessionId: lastHand.sessionId }, step: "cards" };
}
