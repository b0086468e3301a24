import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { useIsFocused } from "expo-router";
import { useState, type Ref } from "react";

type LongListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

const MOSTLY_IN_VIEW = { itemVisiblePercentThreshold: 50, minimumViewTime: 0 };

/**
 * On the web a covered screen has no size. FlashList would find that every row fits, and draw thousands, so
 * it is taken down meanwhile and comes back at the row that it showed.
 */
export function LongList<Item>(props: LongListProps<Item>) {
  const [topIndex, setTopIndex] = useState(0);
  return useIsFocused() && <ShownList {...props} topIndex={topIndex} onTopIndex={setTopIndex} />;
}

function ShownList<Item>({
  topIndex,
  onTopIndex,
  ...props
}: LongListProps<Item> & { topIndex: number; onTopIndex: (index: number) => void }) {
  const [firstIndex] = useState(Math.min(topIndex, (props.data?.length ?? 0) - 1));
  return (
    <FlashList
      {...props}
      initialScrollIndex={firstIndex > 0 ? firstIndex : undefined}
      viewabilityConfig={MOSTLY_IN_VIEW}
      onViewableItemsChanged={({ viewableItems }) => onTopIndex(viewableItems[0]?.index ?? 0)}
    />
  );
}
