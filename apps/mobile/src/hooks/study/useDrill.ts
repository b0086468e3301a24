import type { Move } from "@trainer/engine/betting";
import { finishDrill, type Reference } from "@trainer/engine/scenarios";
import type { Score } from "@trainer/shared/rules";
import type { RecordDraft } from "@trainer/shared/schemas";
import { useCallback, useState } from "react";

import { newId } from "@/services/newId";
import { secureRandom } from "@/services/secureRandom";
import { dealtHandDraft } from "@/utilities/hands/dealtHandDraft";
import {
  attemptOf,
  dealDrillHand,
  referenceOf,
  type DrillHand,
  type DrillSpot
} from "@/utilities/study/drillHand";

import { useRecordSaver, type StalledWrite } from "../records/useRecordSaver";
import { useArmed } from "../table/useArmed";
import { useSlicedWork } from "../useSlicedWork";

export interface DrillAnswer {
  move: Move;
  reference: Reference;
  attempt: RecordDraft<"drillAttempt">;
}

interface Round {
  /** Also the id of its attempt, so that a round is never counted twice. */
  id: string;
  hand: DrillHand;
  /** Of the rounds before this one. */
  earlier: Score;
  answer?: DrillAnswer;
  savedHandId?: string | null;
}

interface Drill extends Pick<Round, "hand" | "answer" | "savedHandId"> {
  score: Score;
  /** False for a moment after the buttons change, so that a double tap does not press the next one. */
  isReady: boolean;
  choose: (move: Move) => void;
  next: () => void;
  saveHand: () => void;
  isSavingHand: boolean;
  stalled: StalledWrite | null;
}

const roundAfter = (earlier: Score, spots: readonly DrillSpot[]): Round => ({
  id: newId(),
  hand: dealDrillHand(spots, earlier.total, secureRandom),
  earlier
});

export function useDrill(spots: readonly DrillSpot[]): Drill {
  const attempts = useRecordSaver("drillAttempt");
  const hands = useRecordSaver("hand");
  const [round, setRound] = useState(() => roundAfter({ right: 0, total: 0 }, spots));
  const { id, hand, earlier, answer, savedHandId } = round;
  const score = answer
    ? { right: earlier.right + Number(answer.attempt.correct), total: earlier.total + 1 }
    : earlier;

  // The solver works while the player reads the spot, so that the answer does not wait on it.
  const reference = useSlicedWork(
    useCallback(
      function* () {
        yield;
        return referenceOf(hand);
      },
      [hand]
    )
  );

  function choose(move: Move): void {
    if (!reference) return;
    const attempt = attemptOf(hand, move, reference, new Date().toISOString());
    setRound({ ...round, answer: { move, reference, attempt } });
    void attempts.save(attempt, id);
  }

  async function saveHand({ move, attempt }: DrillAnswer): Promise<void> {
    const draft = dealtHandDraft(finishDrill(hand.log, move, secureRandom), {
      source: "Drill",
      playedAt: attempt.at,
      tableMax: hand.scenario.tableMax,
      allInVerdicts: []
    });
    const saved = await hands.save(draft);
    if (saved) setRound((current) => (current.id === id ? { ...current, savedHandId: saved } : current));
  }

  const isArmed = useArmed(`${id}/${score.total}`);
  return {
    isReady: isArmed && reference !== undefined,
    hand,
    answer,
    savedHandId,
    score,
    choose,
    next: () => setRound(roundAfter(score, spots)),
    saveHand: () => answer && void saveHand(answer),
    isSavingHand: hands.isSaving,
    stalled: attempts.stalled ?? hands.stalled
  };
}
