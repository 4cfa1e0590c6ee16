import { useState } from "react";
import { FlatList, View } from "react-native";
import { LoadState } from "./LoadState";

const CONTENT = { gap: 12, padding: 16 };

/** Draws a `usePages` list, reading on as its end comes near. `header` goes above it; `empty` and `more` are LoadState's. */
export function PagedList({ pages, items = pages.items, draw, header, empty, more, ...props }) {
  const [pulled, setPulled] = useState(false);

  async function onRefresh() {
    setPulled(true);
    await pages.reload();
    setPulled(false);
  }

  return (
    <FlatList
      data={items}
      renderItem={({ item }) => draw(item)}
      ListHeaderComponent={header && <View className="gap-3">{header}</View>}
      ListFooterComponent={<LoadState pages={pages} empty={empty} more={more} />}
      contentContainerStyle={CONTENT}
      keyboardShouldPersistTaps="handled"
      onEndReached={() => pages.error || pages.loadMore()}
      tabIndex={0}
      {...(!props.inverted && { refreshing: pulled, onRefresh })}
      {...props}
    />
  );
}
