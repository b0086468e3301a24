import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { useIsFocused } from "expo-router";
import type { Ref } from "react";
import { Freeze } from "react-freeze";
import { ScrollView, type ScrollViewProps } from "react-native";

/**
 * On the web a covered screen has no size. FlashList would find that every row fits, and draw thousands, so
 * it is frozen meanwhile, with its rows and its place.
 */
export function LongList<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  return (
    <Freeze freeze={!useIsFocused()}>
      <FlashList {...props} renderScrollComponent={ShownScroller} />
    </Freeze>
  );
}

/** The end of a scroll is reported late, and reads as the top if the screen has been covered by then. */
function ShownScroller({ onScroll, ...props }: ScrollViewProps) {
  return (
    <ScrollView
      {...props}
      // Without a rate, the web reports only the start and the end of a scroll.
      scrollEventThrottle={1}
      onScroll={(event) => {
        if (event.nativeEvent.layoutMeasurement.height > 0) onScroll?.(event);
      }}
    />
  );
}
