import type { FlashListRef } from "@shopify/flash-list";
import type { RecordOf } from "@trainer/shared/schemas";
import { memo, useEffect, useRef } from "react";
import { View } from "react-native";

import { LongList } from "@/components/kit";
import type { HandList } from "@/hooks/hands/useHandList";
import { space } from "@/theme";

import { HandRow } from "./HandRow";

interface HandRowsProps extends Pick<HandList, "matches" | "criteria" | "readOnlyIds"> {
  onPress: (id: string) => void;
  /** Given, the rows are checkboxes. */
  choice?: { picked: readonly string[]; isFull: boolean };
}

/** Memoized, so that typing a query redraws the rows only once the matches have changed. */
export const HandRows = memo(function HandRows({
  matches,
  criteria,
  readOnlyIds,
  onPress,
  choice
}: HandRowsProps) {
  const list = useRef<FlashListRef<RecordOf<"hand">>>(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [criteria]);

  return (
    <LongList
      ref={list}
      data={matches}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => {
        const selected = choice?.picked.includes(item.id);
        return (
          <View style={ROW}>
            <HandRow
              hand={item}
              isReadOnly={readOnlyIds.has(item.id)}
              selected={selected}
              disabled={choice?.isFull && !selected}
              onPress={onPress}
            />
          </View>
        );
      }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // Otherwise a hand added at the top arrives out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
});

const ROW = { paddingHorizontal: space.lg, paddingBottom: space.sm };
