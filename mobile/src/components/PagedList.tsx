import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import type { PagedQuery } from "../hooks/useRead";
import { Loaded } from "./Loaded";

interface PagedListProps<Row> {
  query: PagedQuery<Row>;
  /** `previous` is the row above, for headings. */
  renderRow: (row: Row, previous: Row | undefined) => ReactElement;
  header?: ReactElement;
  empty: ReactElement;
  /** A change scrolls back to the top. */
  resetKey?: string;
}

export function PagedList<Row extends { id: string }>({
  query,
  renderRow,
  header,
  empty,
  resetKey,
}: PagedListProps<Row>): ReactNode {
  const list = useRef<FlashListRef<Row>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [resetKey]);
  const rows = query.error ? [] : (query.data ?? []);
  return (
    <FlashList
      ref={list}
      tabIndex={0}
      data={rows}
      keyExtractor={(row) => row.id}
      renderItem={({ item, index }) => renderRow(item, rows[index - 1])}
      onEndReached={query.loadNext}
      onEndReachedThreshold={1.5}
      onStartReached={query.loadPrevious}
      onStartReachedThreshold={1.5}
      // Holding the reader's place is for pages that leave above. At the top it would hide a new first row.
      maintainVisibleContentPosition={{ disabled: !query.isWindowed }}
      drawDistance={120}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={header}
      ListEmptyComponent={<Loaded query={query}>{() => empty}</Loaded>}
      ListFooterComponent={<View className="h-24" />}
    />
  );
}
