import { replayHand, type HandLog } from "@trainer/engine/betting";
import type { DecisionMark, RecordDraft } from "@trainer/shared/schemas";

import { calendarDateOf, noonOf } from "../calendarDate";
import { playedPart } from "./checkDraft";
import { isDealtByApp, type HandFields, type Play } from "./handDraft";
import { positionIn } from "./tableOfFields";
import { readTags } from "./tagList";
import { tournamentOf } from "./tournamentOfFields";

type Hand = RecordDraft<"hand">;

interface SaveContext {
  /** The saved hand as it stands now, which may have been marked or reviewed since the draft began. */
  stored: Hand | null;
  locale: string;
  now: Date;
}

function playedAtOf(date: string, { stored, now }: SaveContext): string {
  if (stored && calendarDateOf(new Date(stored.playedAt)) === date) return stored.playedAt;
  return (calendarDateOf(now) === date ? now : noonOf(date)).toISOString();
}

/** A mark moves with its action, and goes when the action is removed or is no longer the hero's. */
function movedMarks(play: Play, stored: Hand): DecisionMark[] {
  return stored.decisions.flatMap((mark) => {
    const actionIndex = play.origins.indexOf(mark.actionIndex);
    return play.actions[actionIndex]?.seat === play.heroSeat ? [{ ...mark, actionIndex }] : [];
  });
}

/** Everything that the verdict on an action was worked out from, as comparable text. */
function spotOf(log: HandLog, actionIndex: number): string {
  const actions = log.actions.slice(0, actionIndex + 1);
  return JSON.stringify([
    log.stacks.map(({ chips }) => chips),
    [log.button, log.heroSeat, log.smallBlind, log.bigBlind, log.ante, log.ante > 0 && log.anteType],
    [...log.holeCards].sort(),
    actions.map(({ seat, type, amount }) => [seat, type, amount]),
    actions.at(-1)?.street === "preflop" ? [] : log.board
  ]);
}

/** The record for a draft that has no fault. */
export function handOfDraft(fields: HandFields, play: Play, context: SaveContext): Hand {
  const { stored } = context;
  const replay = replayHand(play);
  const { origins, ...log } = playedPart(play, replay);
  const isSameTable = stored?.stacks.length === fields.seatCount;
  return {
    ...log,
    pickedWinners: log.pickedWinners.some((seats) => seats.length > 0) ? log.pickedWinners : [],
    tournament: isDealtByApp(fields.source)
      ? (stored?.tournament ?? null)
      : tournamentOf(fields, context.locale),
    source: fields.source,
    sessionId: fields.sessionId,
    playedAt: playedAtOf(fields.date, context),
    currency: fields.source === "Cash" ? fields.currency : null,
    tableMax: isSameTable ? stored.tableMax : fields.seatCount,
    heroPosition: positionIn(log, log.heroSeat),
    potByStreet: replay.potByStreet,
    resultChips: replay.resultChips ?? 0,
    notes: fields.notes?.trim() ?? stored?.notes ?? "",
    tags: readTags(fields.tags),
    reviewed: stored?.reviewed ?? false,
    decisions: stored ? movedMarks(play, stored) : [],
    allInVerdicts:
      stored?.allInVerdicts.filter(
        ({ actionIndex }) => spotOf(stored, actionIndex) === spotOf(log, actionIndex)
      ) ?? []
  };
}
