import { countOf, flowsOf, may } from "@daybook/core";
import { listSubtotals, listTransactions, type TransactionFilter, type TransactionRow } from "@daybook/store";
import { useCallback, useRef, useState, type ReactNode, type RefObject } from "react";
import { View } from "react-native";
import { IconButton } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { Screen } from "../../components/layout/Screen";
import { TabScreen } from "../../components/layout/TabScreen";
import { PagedList } from "../../components/PagedList";
import { SearchBox } from "../../components/SearchBox";
import { Text } from "../../components/Text";
import { useBook } from "../../hooks/useBook";
import { usePages, useRead, type PagedQuery } from "../../hooks/useRead";
import { useNavigator } from "../../navigation/useNavigator";
import { useToday } from "../../state/today";
import { useTranslator } from "../../state/translator";
import { FilterChips } from "./FilterChips";
import { NoTransactions, useAddTransaction } from "./NoTransactions";
import { TransactionItem } from "./TransactionItem";

function Totals({
  filter,
  rows,
}: {
  filter: TransactionFilter;
  rows: PagedQuery<TransactionRow>;
}): ReactNode {
  const { t } = useTranslator();
  const book = useBook();
  // The rows come first, and a list that is all on hand needs no second pass over the book.
  const summed = useRead([filter], (db) => listSubtotals(db, book, filter), {
    enabled: rows.isCurrent && !rows.isWhole,
  }).data;
  const subtotals = rows.isWhole
    ? rows.data?.map((row) => ({ ...row, amount: BigInt(row.amountMinor), count: 1 }))
    : summed;
  const flows = subtotals && flowsOf(subtotals);
  return (
    <View role="status" className="min-h-8 flex-row flex-wrap items-center gap-x-3 pb-1">
      {subtotals && flows && (
        <>
          <Text look="small" tone="muted" className="grow">
            {t("transactions.count", { count: countOf(subtotals) })}
          </Text>
          {flows.moneyIn > 0n && (
            <Text look="label" tone="positive" tabular>
              {book.money(flows.moneyIn, { signed: true })}
            </Text>
          )}
          {flows.moneyOut > 0n && (
            <Text look="label" tone="negative" tabular>
              {book.money(-flows.moneyOut)}
            </Text>
          )}
        </>
      )}
    </View>
  );
}

/** The list keeps its filter here for the Export button, so that a keystroke does not draw the header again. */
interface Shown {
  shown: RefObject<TransactionFilter>;
}

function TransactionList({ shown }: Shown): ReactNode {
  const [filter, setFilter] = useState(shown.current);
  const show = useCallback((next: TransactionFilter) => setFilter((shown.current = next)), [shown]);
  const change = useCallback((part: TransactionFilter) => show({ ...shown.current, ...part }), [show, shown]);
  const { search = "", ...chosen } = filter;
  const { t, day } = useTranslator();
  const [book, today] = [useBook(), useToday()];
  const rows = usePages([filter], (db, page) => listTransactions(db, book, filter, page));
  const isFiltered = Object.values(filter).some((value) => value || value === null);
  const clear = { label: t("common.clearFilters"), onPress: () => show({}) };
  return (
    <>
      <View className="gap-1 border-b border-line px-4 pt-2">
        <SearchBox
          label={t("transactions.search")}
          value={search}
          onChange={(text) => change({ search: text })}
        />
        <FilterChips filter={chosen} onChange={change} />
        <Totals filter={filter} rows={rows} />
      </View>
      <PagedList
        query={rows}
        resetKey={JSON.stringify(filter)}
        empty={
          isFiltered ? (
            <EmptyState icon="search" title={t("common.noMatches")} action={clear} />
          ) : (
            <NoTransactions />
          )
        }
        renderRow={(row, previous) => (
          <>
            {row.date !== previous?.date && (
              <Text role="heading" aria-level={2} look="label" tone="muted" className="px-4 pb-1 pt-4">
                {row.date === today ? t("common.today") : day(row.date, "weekday")}
              </Text>
            )}
            <TransactionItem transaction={row} />
          </>
        )}
      />
    </>
  );
}

function ExportButton({ shown }: Shown): ReactNode {
  const { t } = useTranslator();
  const { navigate } = useNavigator();
  if (!may(useBook().access, "read", "transaction")) return null;
  return (
    <IconButton
      label={t("transactions.export")}
      icon="export"
      onPress={() => navigate("Export", { filter: shown.current })}
    />
  );
}

export function TransactionsTab(): ReactNode {
  const shown = useRef<TransactionFilter>({});
  return (
    <TabScreen scrolls={false} add={useAddTransaction()} actions={<ExportButton shown={shown} />}>
      <TransactionList shown={shown} />
    </TabScreen>
  );
}

/** The rows behind a figure. */
export function TransactionListScreen({ filter = {} }: { filter?: TransactionFilter }): ReactNode {
  const { t } = useTranslator();
  const shown = useRef(filter);
  return (
    <Screen title={t("tabs.transactions")} scrolls={false} actions={<ExportButton shown={shown} />}>
      <TransactionList shown={shown} />
    </Screen>
  );
}
