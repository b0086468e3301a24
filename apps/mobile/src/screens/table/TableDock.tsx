import type { TableFrame } from "@trainer/engine/betting";
import { bettingOf } from "@trainer/engine/tournament";

import { usePriceSentence } from "@/components/icm";
import type { TablePlay } from "@/hooks/table/useTablePlay";
import { frameToAnswer } from "@/utilities/table/handFlow";

import { DealingDock, NewStageDock } from "./BetweenHandsDock";
import { DecisionDock } from "./DecisionDock";
import { HandOverDock } from "./HandOverDock";
import { WatchingDock } from "./WatchingDock";

interface TableDockProps {
  play: TablePlay;
  narrate: (frame: TableFrame) => string;
  onOpenVerdict: () => void;
}

export function TableDock({ play, narrate, onOpenVerdict }: TableDockProps) {
  const priceSentence = usePriceSentence();
  const { log, frames, turn, skipToEnd } = play.playback;
  const frame = frames[frames.length - 1];
  const { price } = play.risk;

  switch (play.phase) {
    case "announcing":
      return <NewStageDock stage={play.standing.stage} onDeal={play.acknowledgeStage} />;
    case "dealing":
      return <DealingDock dealer={play.dealer} />;
    case "watching": {
      const { folded, allIn } = frame.seats[log.heroSeat];
      const onSkip = folded || allIn || turn === "finishHand" ? skipToEnd : undefined;
      return (
        <WatchingDock
          narration={narrate(frame)}
          isFast={play.isFast}
          onToggleFast={play.toggleFast}
          onSkip={onSkip}
        />
      );
    }
    case "deciding":
      return (
        <DecisionDock
          key={log.actions.length}
          betting={bettingOf(play.sitting.run)}
          narration={narrate(frameToAnswer(frames))}
          price={price && priceSentence(price)}
          onAct={play.act}
        />
      );
    case "over":
      return <HandOverDock play={play} narrate={narrate} onOpenVerdict={onOpenVerdict} />;
  }
}
