import { BlindFields } from "@/components/editor/BlindFields";
import { GameFields } from "@/components/editor/GameFields";
import { SessionAndDate } from "@/components/editor/SessionAndDate";
import { TournamentFields } from "@/components/editor/TournamentFields";
import { isDealtByApp } from "@/utilities/editor/handDraft";

import { StepFrame, type StepProps } from "./StepFrame";

export function GameStep(props: StepProps) {
  const { editor } = props;
  const { source } = editor.draft.fields;
  return (
    <StepFrame {...props}>
      <GameFields state={editor} />
      <BlindFields state={editor} />
      {source !== "Cash" && !isDealtByApp(source) && <TournamentFields state={editor} />}
      <SessionAndDate state={editor} />
    </StepFrame>
  );
}
