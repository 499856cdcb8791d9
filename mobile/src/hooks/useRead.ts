import { PAGE_SIZE, type Db, type Page, type Store } from "@daybook/store";
import { useNavigation } from "@react-navigation/native";
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from "@tanstack/react-query";
import { useEffect, useId, useMemo, useRef } from "react";
import { useBook } from "./useBook";
import { useStore } from "./useStore";

export interface Query<T> {
  /** Undefined until the first answer. */
  data: T | undefined;
  error: unknown;
  refetch: () => unknown;
}

export interface Read<T> extends Query<T> {
  /** False while `data` is still the answer to earlier inputs. */
  isCurrent: boolean;
}

export interface PagedQuery<Row> extends Read<Row[]> {
  /** Whether `data` holds every row there is. */
  isWhole: boolean;
  /** Whether pages leave at one end as they come at the other. */
  isWindowed: boolean;
  loadNext: () => void;
  loadPrevious: () => void;
}

interface ReadOptions {
  enabled?: boolean;
  /** Shows the last answer until the next is in. For searching, not for figures under a new label. */
  keepPrevious?: boolean;
}

/** Reads again whatever is in sight and has no answer since the last write. */
const catchUp = (client: QueryClient, queryKey?: unknown[]): void =>
  void client.refetchQueries(
    { queryKey, type: "active", predicate: ({ state }) => state.isInvalidated || state.data === undefined },
    { cancelRefetch: false },
  );

function useQueryOptions(inputs: unknown[], enabled = true): { queryKey: unknown[]; enabled: () => boolean } {
  const [id, navigation, client] = [useId(), useNavigation(), useQueryClient()];
  // Screens out of sight catch up when they return, so that the one in sight never waits behind them.
  // Asking for the focus, and not following it, spares drawing the whole screen each time it comes and goes.
  useEffect(() => navigation.addListener("focus", () => catchUp(client, [id])), [id, navigation, client]);
  return { queryKey: [id, useBook().id, ...inputs], enabled: () => enabled && navigation.isFocused() };
}

/**
 * Reads the store, and again after each write. `inputs` is whatever `read` depends on besides the open book,
 * as JSON values. `read` gives null, never undefined, for nothing.
 */
export function useRead<T>(
  inputs: unknown[],
  read: (db: Db) => Promise<T>,
  options: ReadOptions = {},
): Read<T> {
  const store = useStore();
  const { data, error, refetch, isPlaceholderData } = useQuery<T>({
    ...useQueryOptions(inputs, options.enabled),
    placeholderData: options.keepPrevious ? keepPreviousData : undefined,
    // A read that was overtaken while it waited for its turn is skipped.
    queryFn: ({ signal }) => store.read((db) => (signal.aborted ? Promise.reject(signal.reason) : read(db))),
  });
  return { data, error, refetch, isCurrent: data !== undefined && !isPlaceholderData };
}

const PAGES_KEPT = 20;
const REREAD_DELAY_MS = 10;

type PagePlace = Page & { offset: number; previous?: PagePlace };

/** Reads a list a page at a time, and keeps only the pages around the reader. */
export function usePages<Row extends { id: string; date?: string }>(
  inputs: unknown[],
  read: (db: Db, page: Page & { offset: number }) => Promise<Row[]>,
  { enabled }: ReadOptions = {},
): PagedQuery<Row> {
  const store = useStore();
  const query = useInfiniteQuery({
    ...useQueryOptions(inputs, enabled),
    placeholderData: keepPreviousData,
    queryFn: ({ pageParam, signal }) =>
      store.read((db) => (signal.aborted ? Promise.reject(signal.reason) : read(db, pageParam))),
    initialPageParam: { offset: 0 } as PagePlace,
    getNextPageParam(rows, _, place): PagePlace | null {
      if (rows.length < PAGE_SIZE && !place.through) return null;
      const last = rows.at(-1);
      const after = place.through ?? { id: last!.id, date: last!.date ?? "" };
      return { after, offset: place.offset + PAGE_SIZE, previous: place };
    },
    getPreviousPageParam: (_, __, place) => place.previous && { ...place.previous, through: place.after },
    maxPages: PAGES_KEPT,
    structuralSharing: false,
  });
  const { data, hasNextPage, hasPreviousPage } = query;
  const shown = useRef<Row[]>([]);
  const rows = useMemo(() => {
    const all = data?.pages.flat();
    if (!all) return undefined;
    // FlashList holds the reader's place only if the number of rows changes, so a page swapped for a page gives
    // up one row, at an end that has more to come.
    const hasSlid =
      data!.pages.length === PAGES_KEPT &&
      all.length === shown.current.length &&
      all[0]!.id !== shown.current[0]!.id;
    const isAtTop = !(data!.pageParams[0] as PagePlace).previous;
    return (shown.current = !hasSlid ? all : isAtTop ? all.slice(0, -1) : all.slice(1));
  }, [data]);
  const isCurrent = query.isSuccess && !query.isPlaceholderData;
  return {
    data: rows,
    error: query.error,
    refetch: query.refetch,
    isCurrent,
    isWhole: isCurrent && !hasNextPage && !hasPreviousPage,
    isWindowed: data?.pages.length === PAGES_KEPT,
    loadNext: () => void (hasNextPage && query.fetchNextPage({ cancelRefetch: false })),
    loadPrevious: () => void (hasPreviousPage && query.fetchPreviousPage({ cancelRefetch: false })),
  };
}

/** Has every read answered again after a write. Returns the way to stop. */
export function followWrites(store: Store, client: QueryClient): () => void {
  return store.subscribe(() => {
    // A read under way is waiting behind the write, and will see it. But earlier pages of a list have not.
    void client.cancelQueries({
      predicate: ({ state }) => Boolean((state.data as InfiniteData<unknown> | undefined)?.pageParams),
    });
    void client.invalidateQueries({ refetchType: "none" });
    // A form that has saved closes first, so that only the screen under it reads.
    setTimeout(() => catchUp(client), REREAD_DELAY_MS);
  });
}
