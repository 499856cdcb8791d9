import {
  checkPeriod,
  earlierOf,
  laterOf,
  monthOf,
  shiftPeriod,
  yearOf,
  type Book,
  type Day,
} from "@daybook/core";
import {
  entriesSheet,
  nameParts,
  partiesSheet,
  transactionsReport,
  transactionsSheet,
  type BookRecords,
  type Issue,
  type Paper,
} from "@daybook/documents";
import type { BookEntry, TransactionFilter } from "@daybook/store";
import { seesLedgers } from "../../navigation/tabs";
import { checkedDay, type PeriodChoice } from "./choices";
import type { Paperwork } from "./paperwork";

export const EXPORT_SPANS = ["thisMonth", "lastMonth", "thisYear", "everything", "custom"] as const;

/** Whole months and years, so that an entry dated later this month is not left out. */
export function rangeOf({ span, from, to }: PeriodChoice, book: Book, today: Day): TransactionFilter {
  if (span === "thisMonth") return monthOf(today);
  if (span === "lastMonth") return shiftPeriod(monthOf(today), "month", -1);
  if (span === "thisYear") return yearOf(today, book.yearStartMonth);
  if (span !== "custom") return {};
  checkPeriod({ from: checkedDay(from), to: checkedDay(to) });
  return { from, to };
}

/** Whether the filter leaves out more than what lies outside its dates. */
export const isNarrowed = ({ from, to, ...others }: TransactionFilter): boolean =>
  Object.values(others).some((value) => value !== undefined && value !== "" && value !== false);

export const exportsLedgers = (book: BookEntry, filter: TransactionFilter): boolean =>
  !isNarrowed(filter) && seesLedgers(book);

export function exportPaperwork(
  records: BookRecords,
  filter: TransactionFilter,
  withLedgers: boolean,
  issue: Issue,
  paper: Paper,
): Paperwork {
  const { book, translator, today } = issue;
  const ends = [records.transactions, records.entries]
    .flatMap((lines) => [lines[0]?.date ?? [], lines.at(-1)?.date ?? []])
    .flat();
  const period = {
    from: filter.from ?? ends.reduce(earlierOf, filter.to ?? today),
    to: filter.to ?? ends.reduce(laterOf, laterOf(today, filter.from ?? today)),
  };
  const title = translator.t(
    isNarrowed(filter) ? "documents.titles.filtered" : "documents.titles.transactions",
  );
  return {
    name: nameParts(book, title, period),
    direction: translator.direction,
    paper,
    report: () => transactionsReport(records, title, period, issue),
    sheets: () => [
      transactionsSheet(records, issue),
      ...(withLedgers ? [partiesSheet(records, issue), entriesSheet(records, issue)] : []),
    ],
  };
}
