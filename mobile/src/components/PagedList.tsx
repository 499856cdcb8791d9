import { FlashList, type FlashListRef, type ListRenderItemInfo } from "@shopify/flash-list";
import { useCallback, useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import type { PagedQuery } from "../hooks/useRead";
import { useToday } from "../state/today";
import { useTranslator } from "../state/translator";
import { Loaded } from "./Loaded";

interface PagedListProps<Row> {
  query: PagedQuery<Row>;
  /** `previous` is the row above, for headings. */
  renderRow: (row: Row, previous: Row | undefined) => ReactElement;
  header?: ReactElement;
  empty: ReactElement;
  /** A change scrolls back to the top. */
  resetKey?: string;
  /** Rows are drawn again when they change, or this does. Give what else `renderRow` reads. */
  drawsWith?: string | null;
}

const NO_ROWS: never[] = [];

export function PagedList<Row extends { id: string }>({
  query,
  renderRow,
  header,
  empty,
  resetKey,
  drawsWith,
}: PagedListProps<Row>): ReactNode {
  const [{ locale }, today] = [useTranslator(), useToday()];
  const list = useRef<FlashListRef<Row>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [resetKey]);
  const rows = (!query.error && query.data) || NO_ROWS;
  const draw = useRef(renderRow);
  draw.current = renderRow;
  const renderItem = useCallback(
    ({ item, index }: ListRenderItemInfo<Row>) => draw.current(item, rows[index - 1]),
    [rows],
  );
  return (
    <FlashList
      ref={list}
      tabIndex={0}
      data={rows}
      keyExtractor={(row) => row.id}
      renderItem={renderItem}
      extraData={`${locale} ${today} ${drawsWith}`}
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
