import type { TableFrame } from "@trainer/engine/betting";
import { useRef } from "react";
import { ScrollView } from "react-native";

import { AppText } from "@/components/kit";
import { space } from "@/theme";

interface HandStoryProps {
  frames: TableFrame[];
  narrate: (frame: TableFrame) => string;
}

/** The hand so far, where a sidebar has room for it. */
export function HandStory({ frames, narrate }: HandStoryProps) {
  const list = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={list}
      style={{ flex: 1 }}
      contentContainerStyle={{ gap: space.xs, paddingHorizontal: space.lg }}
      onContentSizeChange={() => list.current?.scrollToEnd({ animated: false })}
    >
      {frames.slice(1).map((frame, index) => (
        <AppText key={index} variant="small" tone={frame.event.kind === "deal" ? "text" : "muted"}>
          {narrate(frame)}
        </AppText>
      ))}
    </ScrollView>
  );
}
