import type { FlashListRef, ListRenderItemInfo } from "@shopify/flash-list";
import { useCallback, useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import type { PagedQuery } from "../hooks/useRead";
import { memoByValue } from "../lib/memoByValue";
import { useToday } from "../state/today";
import { useTranslator } from "../state/translator";
import { List } from "./List";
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

interface PlaceProps {
  row: never;
  previous: never;
  draw: { current: (row: never, previous: never) => ReactElement };
  drawsWith: string;
}

/** After a save the whole page is read again, and most of its rows are as they were. */
const Place = memoByValue(({ row, previous, draw }: PlaceProps) => draw.current(row, previous));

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
    ({ item, index, extraData }: ListRenderItemInfo<Row>) => (
      <Place row={item as never} previous={rows[index - 1] as never} draw={draw} drawsWith={extraData} />
    ),
    [rows],
  );
  return (
    <List
      ref={list}
      data={rows}
      keyExtractor={(row) => row.id}
      renderItem={renderItem}
      extraData={`${locale} ${today} ${drawsWith}`}
      onEndReached={query.loadNext}
      onEndReachedThreshold={1.5}
      onStartReached={query.loadPrevious}
      onStartReachedThreshold={1.5}
      // The reader's place is held only while pages leave above it.
      maintainVisibleContentPosition={{ disabled: !query.isWindowed }}
      ListHeaderComponent={header}
      ListEmptyComponent={<Loaded query={query}>{() => empty}</Loaded>}
      ListFooterComponent={<View className="h-24" />}
    />
  );
}
