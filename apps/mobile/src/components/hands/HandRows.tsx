import { FlashList } from "@shopify/flash-list";
import { memo } from "react";
import { View } from "react-native";

import type { HandList } from "@/hooks/hands/useHandList";
import { space } from "@/theme";

import { HandRow } from "./HandRow";
import { ReviewProgress } from "./ReviewProgress";

interface HandRowsProps extends Pick<HandList, "matches" | "readOnlyIds"> {
  onOpen: (id: string) => void;
}

/** Memoized, so that typing a query redraws the rows only once the matches have changed. */
export const HandRows = memo(function HandRows({ matches, readOnlyIds, onOpen }: HandRowsProps) {
  return (
    <>
      <View style={PROGRESS}>
        <ReviewProgress hands={matches} />
      </View>
      <FlashList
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
