import type { FlashListRef } from "@shopify/flash-list";
import type { RecordOf } from "@trainer/shared/schemas";
import { memo, useEffect, useRef } from "react";
import { View } from "react-native";

import { LongList } from "@/components/kit";
import type { HandList } from "@/hooks/hands/useHandList";
import { space } from "@/theme";

import { HandRow } from "./HandRow";
import { ReviewProgress } from "./ReviewProgress";

interface HandRowsProps extends Pick<HandList, "matches" | "criteria" | "readOnlyIds"> {
  /** False while more hands are being read. */
  isWhole: boolean;
  onOpen: (id: string) => void;
}

/** Memoized, so that typing a query redraws the rows only once the matches have changed. */
export const HandRows = memo(function HandRows({
  matches,
  isWhole,
  criteria,
  readOnlyIds,
  onOpen
}: HandRowsProps) {
  const list = useRef<FlashListRef<RecordOf<"hand">>>(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [criteria]);

  return (
    <>
      <View style={PROGRESS}>
        <ReviewProgress hands={isWhole ? matches : null} />
      </View>
      <LongList
        ref={list}
        data={matches}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <View style={ROW}>
            <HandRow hand={item} isReadOnly={readOnlyIds.has(item.id)} onPress={onOpen} />
          </View>
        )}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // Otherwise a hand added at the top arrives out of sight.
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </>
  );
});

const PROGRESS = { paddingHorizontal: space.lg, paddingVertical: space.sm };
const ROW = { paddingHorizontal: space.lg, paddingBottom: space.sm };
